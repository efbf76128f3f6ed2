/** Steps from `from` up to, but not including, `to`. */
export interface Span {
  from: number;
  to: number;
}

export const sizeOf = ({from, to}: Span): number => to - from;

/** Below zero if they lie apart. */
export const overlapOf = (a: Span, b: Span): number =>
  Math.min(a.to, b.to) - Math.max(a.from, b.from);

/** The parts of a span, each of which but the first begins at a cut. */
export function cutSpan({from, to}: Span, isCut: (step: number) => boolean): Span[] {
  const parts: Span[] = [];
  for (let start = from, step = from + 1; step <= to; step++) {
    if (step === to || isCut(step)) {
      parts.push({from: start, to: step});
      start = step;
    }
  }
  return parts;
}

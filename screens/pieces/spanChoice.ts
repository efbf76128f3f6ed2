import type {TimeSpan} from '../../practice/pieces';

export const holds = (outer: TimeSpan, inner: TimeSpan): boolean =>
  outer.fromMs <= inner.fromMs && inner.toMs <= outer.toMs;

/**
 * A tap on a chosen part clears the choice, and a tap on another stretches the choice to it. Where
 * other music lies between the two, so that none of the piece's `spans` holds both, it starts anew.
 */
export function spanAfterTap(
  chosen: TimeSpan | null,
  part: TimeSpan,
  spans: readonly TimeSpan[],
): TimeSpan | null {
  if (!chosen) {
    return part;
  }
  if (holds(chosen, part)) {
    return null;
  }
  const stretched = {
    fromMs: Math.min(chosen.fromMs, part.fromMs),
    toMs: Math.max(chosen.toMs, part.toMs),
  };
  return spans.some(span => holds(span, stretched)) ? stretched : part;
}

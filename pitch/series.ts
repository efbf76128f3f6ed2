// Statistics of a stretch of hops, from `from` up to but not including `to`. None allocates.

export type Series = Float64Array;

/** The longest stretch, and so the most hops that any history keeps: 3 s. */
export const MOST_HOPS = 256;

const sorted = new Float64Array(MOST_HOPS);

export function sumOf(series: Series, from: number, to: number): number {
  let sum = 0;
  for (let i = from; i < to; i++) {
    sum += series[i];
  }
  return sum;
}

export const meanOf = (series: Series, from: number, to: number) =>
  sumOf(series, from, to) / (to - from);

export function highestOf(series: Series, from: number, to: number): number {
  let highest = -Infinity;
  for (let i = from; i < to; i++) {
    highest = series[i] > highest ? series[i] : highest;
  }
  return highest;
}

export function lowestOf(series: Series, from: number, to: number): number {
  let lowest = Infinity;
  for (let i = from; i < to; i++) {
    lowest = series[i] < lowest ? series[i] : lowest;
  }
  return lowest;
}

export const rangeOf = (series: Series, from: number, to: number) =>
  highestOf(series, from, to) - lowestOf(series, from, to);

/** The value that `share` of the stretch lies under. */
export function quantileOf(series: Series, from: number, to: number, share: number): number {
  const values = sorted;
  const count = to - from;
  for (let filled = 0; filled < count; filled++) {
    const value = series[from + filled];
    let at = filled;
    for (; at > 0 && values[at - 1] > value; at--) {
      values[at] = values[at - 1];
    }
    values[at] = value;
  }
  const place = share * (count - 1);
  const below = Math.floor(place);
  return values[below] + (place - below) * (values[Math.ceil(place)] - values[below]);
}

export const medianOf = (series: Series, from: number, to: number) =>
  quantileOf(series, from, to, 0.5);

/** The range of the middle three fifths; 0 for too few hops to tell. */
export const spreadOf = (series: Series, from: number, to: number) =>
  to - from < 3 ? 0 : quantileOf(series, from, to, 0.8) - quantileOf(series, from, to, 0.2);

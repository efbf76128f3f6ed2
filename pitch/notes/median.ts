/** Sorts `values` in place. By insertion: the lists are short, and on Hermes `sort` is slow. */
export function medianOf(values: number[]): number {
  const count = values.length;
  for (let next = 1; next < count; next++) {
    const value = values[next];
    let at = next;
    for (; at > 0 && values[at - 1] > value; at--) {
      values[at] = values[at - 1];
    }
    values[at] = value;
  }
  return (values[count >> 1] + values[(count - 1) >> 1]) / 2;
}

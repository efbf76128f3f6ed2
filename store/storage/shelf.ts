/** JSON values under keys, as the stored lists and records see them. */
export interface Shelf {
  /** Gives undefined if the value is missing, unreadable or not JSON. */
  read(key: string): Promise<unknown>;
  /** `valueOf` is called later, when the write goes out. */
  write(key: string, valueOf: () => unknown): void;
  remove(key: string): void;
}

/** A long value is split over numbered keys: `sessions`, `sessions:1`, `sessions:2`. */
export const numberedKey = (name: string, number: number): string =>
  number === 0 ? name : `${name}:${number}`;

/** The numbers under which `name` is stored, lowest first. */
export function numbersOf(name: string, keys: readonly string[]): number[] {
  const pattern = new RegExp(`^${name}(?::([1-9]\\d{0,8}))?$`);
  return keys
    .flatMap(key => {
      const match = pattern.exec(key);
      return match ? [Number(match[1] ?? 0)] : [];
    })
    .sort((a, b) => a - b);
}

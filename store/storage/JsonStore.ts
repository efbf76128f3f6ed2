import type {WriteQueue} from './WriteQueue';

/** A read that failed says nothing about the value, and may work another time. */
export const UNREAD = Symbol('unread');

/** JSON values under keys, as the stored lists and records see them. */
export class JsonStore {
  constructor(private readonly queue: WriteQueue) {}

  /** Gives null if the value is missing, and `UNREAD` if the disk failed. */
  readText(key: string): Promise<string | null | typeof UNREAD> {
    return this.queue.get(key).catch(() => UNREAD);
  }

  /** `valueOf` is called later, when the write goes out. */
  write(key: string, valueOf: () => unknown): void {
    this.queue.set(key, () => JSON.stringify(valueOf()));
  }

  remove(key: string): void {
    this.queue.remove(key);
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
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

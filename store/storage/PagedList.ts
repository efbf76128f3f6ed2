import * as v from 'valibot';
import {numberedKey, numbersOf, type Shelf} from './shelf';

/** Keeps a page of the largest sessions near 300 kB, and its reading short enough to listen on. */
const RECORDS_PER_PAGE = 100;

export interface RecordFormat<T> {
  /** Checks a stored record and unpacks it. */
  schema: v.GenericSchema<unknown, T>;
  pack?: (record: T) => unknown;
}

interface Page<T> {
  records: Map<string, T>;
  /** Entries that failed the schema, written back as they were when a neighbour changes. */
  damaged: unknown[];
}

/** A stored list of records, split into pages so that a change rewrites one small value. */
export class PagedList<T extends {id: string}> {
  damaged = false;

  /** A null page exists, but is unread or unreadable, and so is never written. */
  private pages = new Map<number, Page<T> | null>();

  constructor(
    private readonly shelf: Shelf,
    private readonly name: string,
    private readonly format: RecordFormat<T>,
  ) {}

  /** Forgets everything, and notes which pages exist. Records may be added before `load` ends. */
  reset(keys: readonly string[]): void {
    this.pages = new Map(numbersOf(this.name, keys).map(number => [number, null]));
    this.damaged = false;
  }

  /** One page at a time, so that sound and touches are handled in between. */
  async load(fromNumber = 0): Promise<void> {
    const {pages} = this;
    const unread = [...pages.keys()].filter(number => number >= fromNumber && !pages.get(number));
    const read = (index: number) =>
      index < unread.length ? this.shelf.read(numberedKey(this.name, unread[index])) : undefined;
    let reading = read(0);
    for (const [index, number] of unread.entries()) {
      const stored = await reading;
      // The disk fetches the next page while this one is checked.
      reading = read(index + 1);
      if (pages !== this.pages) {
        return;
      }
      const page = Array.isArray(stored) ? this.unpack(stored) : null;
      pages.set(number, page);
      this.damaged ||= !page || page.damaged.length > 0;
    }
  }

  /** Lets a record join the last page, where it would otherwise begin a new one. */
  loadLastPage(): Promise<void> {
    return this.load(this.lastNumber());
  }

  all(): T[] {
    const byId = new Map<string, T>();
    this.pages.forEach(page => page?.records.forEach((record, id) => byId.set(id, record)));
    return [...byId.values()];
  }

  /** Adds the record, or replaces the one with its id. */
  put(record: T): void {
    const holders = this.pagesWith(record.id);
    for (const [number, page] of holders.length > 0 ? holders : [this.pageWithRoom()]) {
      page.records.set(record.id, record);
      this.write(number, page);
    }
  }

  /** An emptied page stays as `[]`, because only writes are part of a transaction. */
  remove(id: string): void {
    for (const [number, page] of this.pagesWith(id)) {
      page.records.delete(id);
      this.write(number, page);
    }
  }

  private pagesWith(id: string) {
    return [...this.pages].filter(
      (entry): entry is [number, Page<T>] => !!entry[1]?.records.has(id),
    );
  }

  private lastNumber() {
    return Math.max(-1, ...this.pages.keys());
  }

  private pageWithRoom(): [number, Page<T>] {
    const lastNumber = this.lastNumber();
    const last = this.pages.get(lastNumber);
    if (last && last.damaged.length === 0 && last.records.size < RECORDS_PER_PAGE) {
      return [lastNumber, last];
    }
    const page: Page<T> = {records: new Map(), damaged: []};
    this.pages.set(lastNumber + 1, page);
    return [lastNumber + 1, page];
  }

  private unpack(stored: unknown[]): Page<T> {
    const page: Page<T> = {records: new Map(), damaged: []};
    for (const entry of stored) {
      const result = v.safeParse(this.format.schema, entry);
      if (result.success) {
        page.records.set(result.output.id, result.output);
      } else {
        page.damaged.push(entry);
      }
    }
    return page;
  }

  private write(number: number, {records, damaged}: Page<T>) {
    const {pack = (record: T) => record} = this.format;
    this.shelf.write(numberedKey(this.name, number), () => [
      ...Array.from(records.values(), pack),
      ...damaged,
    ]);
  }
}

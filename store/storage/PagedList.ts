import {numberedKey, numbersOf, UNREAD, type JsonStore} from './JsonStore';
import type {RecordFormat} from './recordFormat';

/** Keeps a page of the largest sessions under 1 MB, and its reading short enough to listen on. */
const RECORDS_PER_PAGE = 100;

interface Page<T> {
  number: number;
  records: Map<string, T>;
  /** Entries that failed the schema, written back as they were when a neighbour changes. */
  damaged: unknown[];
}

/** A stored list of records, split into pages so that a change rewrites one small value. */
export class PagedList<T extends {id: string}> {
  /** Some stored value is not what it should be. */
  damaged = false;

  /** Pages that exist and have not been read. They are never written. */
  private unread = new Set<number>();
  private lastNumber = -1;
  private lastPage: Page<T> | null = null;
  /** More than one only if a record was restored while its own page could not be read. */
  private pagesOf = new Map<string, Page<T>[]>();
  private loaded: T[] = [];
  private followed: readonly T[] = [];

  constructor(
    private readonly store: JsonStore,
    private readonly name: string,
    private readonly format: RecordFormat<T>,
  ) {}

  get hasUnread(): boolean {
    return this.unread.size > 0;
  }

  /** Forgets everything, and notes which pages exist. Records may be added before they are read. */
  reset(keys: readonly string[]): void {
    this.unread = new Set(numbersOf(this.name, keys));
    this.lastNumber = Math.max(-1, ...this.unread);
    this.lastPage = null;
    this.pagesOf = new Map();
    this.loaded = [];
    this.followed = [];
    this.damaged = false;
  }

  /** Reads the unread pages one at a time, so that sound and touches are handled in between. */
  async load(): Promise<void> {
    const {unread} = this;
    const numbers = [...unread];
    const read = (index: number) =>
      index < numbers.length ? this.store.read(numberedKey(this.name, numbers[index])) : undefined;
    let reading = read(0);
    for (const [index, number] of numbers.entries()) {
      const stored = await reading;
      // The disk fetches the next page while this one is checked.
      reading = read(index + 1);
      if (unread === this.unread && stored !== UNREAD && unread.delete(number)) {
        this.unpack(number, stored);
      }
    }
  }

  /** The records that have been read since this was last called. */
  takeLoaded(): T[] {
    return this.loaded.splice(0);
  }

  /**
   * Writes what differs from the list that was followed last. A record is removed only by leaving
   * that list, so one that was never loaded is never lost. An emptied page stays as `[]`, because
   * only writes are part of a transaction.
   */
  follow(records: readonly T[]): void {
    if (records === this.followed) {
      return;
    }
    const ids = new Set<string>();
    for (const record of records) {
      ids.add(record.id);
      for (const page of this.pagesOf.get(record.id) ?? this.place(record.id)) {
        if (page.records.get(record.id) !== record) {
          page.records.set(record.id, record);
          this.write(page);
        }
      }
    }
    for (const {id} of this.followed.filter(record => !ids.has(record.id))) {
      this.pagesOf.get(id)?.forEach(page => {
        page.records.delete(id);
        this.write(page);
      });
      this.pagesOf.delete(id);
    }
    this.followed = records;
  }

  /** The keys of all its pages. */
  keys(): string[] {
    const numbers = new Set([...this.pagesOf.values()].flat().map(({number}) => number));
    return [...numbers].map(number => numberedKey(this.name, number));
  }

  private place(id: string): Page<T>[] {
    if (!this.lastPage || this.lastPage.records.size >= RECORDS_PER_PAGE) {
      this.lastPage = {number: ++this.lastNumber, records: new Map(), damaged: []};
    }
    const pages = [this.lastPage];
    this.pagesOf.set(id, pages);
    return pages;
  }

  private unpack(number: number, stored: unknown) {
    if (!Array.isArray(stored)) {
      this.damaged = true;
      return;
    }
    const page: Page<T> = {number, records: new Map(), damaged: []};
    for (const entry of stored) {
      const record = this.format.unpack(entry);
      if (record) {
        page.records.set(record.id, record);
        this.pagesOf.set(record.id, [...(this.pagesOf.get(record.id) ?? []), page]);
        this.loaded.push(record);
      } else {
        page.damaged.push(entry);
      }
    }
    if (page.damaged.length > 0) {
      this.damaged = true;
    } else if (number === this.lastNumber) {
      this.lastPage = page;
    }
  }

  private write({number, records, damaged}: Page<T>) {
    this.store.write(numberedKey(this.name, number), () => [
      ...Array.from(records.values(), this.format.pack),
      ...damaged,
    ]);
  }
}

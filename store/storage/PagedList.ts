import {descending} from 'd3-array';
import type {Steps} from '../../practice/steps';
import {Slicer, whenIdle} from '../inSlices';
import {numberedKey, numbersOf, parseJson, UNREAD, type JsonStore} from './JsonStore';
import type {RecordFormat} from './recordFormat';

/** The disk fetches so many pages while an earlier one is checked. */
const PAGES_READ_AHEAD = 4;

/** Records are handed over in batches: first a few screenfuls, then what fits a short task. */
const BATCH_RECORDS = {first: 50, later: 500};

interface Page<T> {
  number: number;
  records: Map<string, T>;
  /** Entries that failed the schema, written back as they were when a neighbour changes. */
  damaged: unknown[];
}

/** Two lists without the start and the end that they share. */
function differingParts<T>(a: readonly T[], b: readonly T[]): [T[], T[]] {
  const shorter = Math.min(a.length, b.length);
  let [head, tail] = [0, 0];
  while (head < shorter && a[head] === b[head]) {
    head++;
  }
  while (head + tail < shorter && a[a.length - 1 - tail] === b[b.length - 1 - tail]) {
    tail++;
  }
  return [a.slice(head, a.length - tail), b.slice(head, b.length - tail)];
}

/** A stored list of records, split into pages so that a change rewrites one small value. */
export class PagedList<T extends {id: string}> {
  /** Some stored value is not what it should be. */
  damaged = false;
  /** Pages that exist and have not been read. They are never written. */
  unread = new Set<number>();
  /** Those that have been read or begun. */
  pages: Page<T>[] = [];
  lastNumber = -1;

  private lastPage: Page<T> | null = null;
  /** More than one only if a record was restored while its own page could not be read. */
  private pagesOf = new Map<string, Page<T>[]>();
  private loaded: T[] = [];
  private followed: readonly T[] = [];

  constructor(
    private readonly store: JsonStore,
    private readonly name: string,
    private readonly format: RecordFormat<T>,
    private readonly recordsPerPage = 100,
  ) {}

  get hasUnread(): boolean {
    return this.unread.size > 0;
  }

  /** Forgets everything, and notes which pages exist. Records may be added before they are read. */
  reset(keys: readonly string[]): void {
    this.unread = new Set(numbersOf(this.name, keys));
    this.lastNumber = Math.max(-1, ...this.unread);
    this.lastPage = null;
    this.pages = [];
    this.pagesOf = new Map();
    this.loaded = [];
    this.followed = [];
    this.damaged = false;
  }

  /** Reads the unread pages in slices, the highest ranked first. `onBatch` is told when to call `takeLoaded`. */
  async load(onBatch?: () => void, rankOf = (number: number) => number): Promise<void> {
    const {unread} = this;
    const slicer = new Slicer(onBatch && whenIdle);
    const numbers = [...unread].sort((a, b) => descending(rankOf(a), rankOf(b)) || b - a);
    let batchLength = BATCH_RECORDS.first;
    const read = (number: number) => this.store.readText(numberedKey(this.name, number));
    const reads = numbers.slice(0, PAGES_READ_AHEAD).map(read);
    for (const [index, number] of numbers.entries()) {
      const text = await reads.shift();
      if (index + PAGES_READ_AHEAD < numbers.length) {
        reads.push(read(numbers[index + PAGES_READ_AHEAD]));
      }
      if (text !== UNREAD) {
        const page = await slicer.run(this.unpack(number, text ?? ''));
        if (unread === this.unread && unread.delete(number)) {
          this.add(page);
        }
      }
      if (onBatch && this.loaded.length >= batchLength) {
        batchLength = BATCH_RECORDS.later;
        await slicer.pause();
        onBatch();
      }
    }
  }

  /** The records that have been read since this was last called, in their stored order. */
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
    const [before, now] = differingParts(this.followed, records);
    const changed = new Set<Page<T>>();
    const remove = (id: string) => {
      this.pagesOf.get(id)?.forEach(page => page.records.delete(id) && changed.add(page));
      this.pagesOf.delete(id);
    };
    // Earlier formats had smaller records and longer pages, which a record leaves as it grows.
    const mustLeave = (record: T, page: Page<T>) =>
      page.records.size > this.recordsPerPage && page.records.get(record.id) !== record;

    now.forEach(record => {
      if (this.pagesOf.get(record.id)?.some(page => mustLeave(record, page))) {
        remove(record.id);
      }
      (this.pagesOf.get(record.id) ?? this.place(record.id)).forEach(page => {
        if (page.records.get(record.id) !== record) {
          page.records.set(record.id, record);
          changed.add(page);
        }
      });
    });
    const ids = new Set(now.map(({id}) => id));
    before.forEach(({id}) => ids.has(id) || remove(id));
    changed.forEach(page => this.write(page));
    this.followed = records;
  }

  /** Later records go to a new page. */
  beginPage(): void {
    this.lastPage = null;
  }

  /** The keys of the pages that hold records. */
  keys(): string[] {
    const numbers = new Set([...this.pagesOf.values()].flat().map(({number}) => number));
    return [...numbers].map(number => numberedKey(this.name, number));
  }

  private place(id: string): Page<T>[] {
    if (!this.lastPage || this.lastPage.records.size >= this.recordsPerPage) {
      this.lastPage = {number: ++this.lastNumber, records: new Map(), damaged: []};
      this.pages.push(this.lastPage);
    }
    const pages = [this.lastPage];
    this.pagesOf.set(id, pages);
    return pages;
  }

  /** Gives null if the text is no list. */
  private *unpack(number: number, text: string): Steps<Page<T> | null> {
    const stored = parseJson(text);
    if (!Array.isArray(stored)) {
      return null;
    }
    const page: Page<T> = {number, records: new Map(), damaged: []};
    for (const entry of stored) {
      yield;
      const record = this.format.unpack(entry);
      if (record) {
        page.records.set(record.id, record);
      } else {
        page.damaged.push(entry);
      }
    }
    return page;
  }

  private add(page: Page<T> | null) {
    if (!page) {
      this.damaged = true;
      return;
    }
    this.pages.push(page);
    page.records.forEach(record => {
      this.pagesOf.set(record.id, (this.pagesOf.get(record.id) ?? []).concat(page));
    });
    this.loaded = Array.from(page.records.values()).concat(this.loaded);
    if (page.damaged.length > 0) {
      this.damaged = true;
    } else if (page.number === this.lastNumber) {
      this.lastPage = page;
    }
  }

  private write({number, records, damaged}: Page<T>) {
    const asOfNow = Array.from(records.values());
    this.store.write(numberedKey(this.name, number), () => [
      ...asOfNow.map(this.format.pack),
      ...damaged,
    ]);
  }
}

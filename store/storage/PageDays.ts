import {max} from 'd3-array';
import * as v from 'valibot';
import type {LocalDay} from '../../practice/calendar/localDay';
import type {Session} from '../../practice/sessions/session';
import {parseJson, type JsonStore} from './JsonStore';
import type {PagedList} from './PagedList';

const KEY = 'pageDays';

/** Fewer pages than this are read in a moment, and need no entry yet. */
const LEAST_NEW_PAGES = 20;

/** Covers the pages below `pageCount`. An empty one has no entry. */
const indexSchema = v.object({
  pageCount: v.number(),
  lastDays: v.array(v.tuple([v.number(), v.number()])),
});

/**
 * The last day on each page of sessions. A restore or an upgrade leaves the pages in any order, and
 * this lets the latest days be read first, and be known to be whole. Only the last page ever gains
 * a session, so the entry of any other stays true.
 */
export class PageDays {
  private pageCount = 0;
  private lastDays = new Map<number, LocalDay>();

  constructor(
    private readonly store: JsonStore,
    private readonly sessions: PagedList<Session>,
  ) {}

  /** A page that is not covered may hold any day. */
  lastDayOf = (page: number): LocalDay =>
    page < this.pageCount ? (this.lastDays.get(page) ?? -Infinity) : Infinity;

  reset(): void {
    this.pageCount = 0;
    this.lastDays = new Map();
  }

  /** An index that is unread, damaged, or of pages that are gone is passed over, and made again. */
  async load(): Promise<void> {
    const text = this.sessions.lastNumber >= LEAST_NEW_PAGES && (await this.store.readText(KEY));
    const index = typeof text === 'string' && parseJson(text);
    if (v.is(indexSchema, index) && index.pageCount <= this.sessions.lastNumber) {
      this.pageCount = index.pageCount;
      this.lastDays = new Map(index.lastDays);
    }
  }

  /** Queues a new index if one is due. */
  follow(): void {
    const {lastNumber, hasUnread, pages} = this.sessions;
    if (hasUnread || lastNumber < this.pageCount + LEAST_NEW_PAGES) {
      return;
    }
    for (const {number, records} of pages) {
      if (number >= this.pageCount && number < lastNumber && records.size > 0) {
        this.lastDays.set(number, max(records.values(), session => session.localDay) ?? 0);
      }
    }
    this.pageCount = lastNumber;
    const lastDays = Array.from(this.lastDays);
    this.store.write(KEY, () => ({pageCount: lastNumber, lastDays}));
  }
}

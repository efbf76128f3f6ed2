import * as v from 'valibot';

/** As `toISOString` writes it. Times are compared as text, which works for this one form only. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.regex(/T.{8}\.\d{3}Z$/));

/**
 * A place in the order of events: the clock's milliseconds, pushed past every earlier stamp. So a
 * clock that was wrong reorders nothing, and the stamps of two devices still compare by time.
 */
export type Stamp = number;

export const stampSchema = v.pipe(v.number(), v.finite());

export const stampAfter = (latest: Stamp, nowMs: number): Stamp => Math.max(latest + 1, nowMs);

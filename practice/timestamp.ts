import * as v from 'valibot';

/** As `toISOString` writes it. Times are compared as text, which works for this one form only. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.regex(/T.{8}\.\d{3}Z$/));

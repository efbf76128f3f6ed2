import * as v from 'valibot';
import {timestampSchema} from '../../practice/calendar/timestamp';

// A backup is gzipped lines of JSON: the header, the settings, each goal, each piece, and then each
// session followed by its blocks of notes. Records are as the database keeps them (docs/storage.md).

export const APP_MARK = 'violin-intonation-tracker';

/** Android's file reader counts positions in 31 bits. */
export const MOST_FILE_BYTES = 2_000_000_000;

/** Every record is held in memory, so a small file must not unpack into millions. */
export const MOST_RECORDS = 50_000;

/** Over twice the longest block of notes. */
export const MOST_LINE_BYTES = 128 * 1024;

/** Phones pass a file's bytes as base64, and Hermes takes about 7 ms over this many. */
export const FILE_CHUNK_BYTES = 32 * 1024;

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const headerSchema = v.object({
  app: v.literal(APP_MARK),
  schemaVersion: v.number(),
  savedAt: timestampSchema,
  goalCount: countSchema,
  pieceCount: v.optional(countSchema),
  sessionCount: countSchema,
});

export type Header = v.InferOutput<typeof headerSchema>;

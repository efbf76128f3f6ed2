import * as v from 'valibot';
import {timestampSchema} from '../../practice/calendar/timestamp';

// A backup is gzipped lines of JSON: the header, the settings, each goal, and then each session
// followed by its blocks of notes. Records are as the database keeps them (docs/storage.md).

export const APP_MARK = 'violin-intonation-tracker';

/** Android's file reader counts positions in 31 bits. */
export const MOST_FILE_BYTES = 2_000_000_000;

/** Every session and goal is held in memory, so a small file must not unpack into millions. */
export const MOST_RECORDS = 50_000;

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const headerSchema = v.object({
  app: v.literal(APP_MARK),
  schemaVersion: v.number(),
  savedAt: timestampSchema,
  goalCount: countSchema,
  sessionCount: countSchema,
});

export type Header = v.InferOutput<typeof headerSchema>;

import * as v from 'valibot';
import {HIGHEST_MIDI, LOWEST_MIDI} from '../../pitch';
import {keySchema} from '../../practice/music/key';
import type {NoteTotals} from '../../practice/statistics/noteTotals';
import {DIGEST_VERSION, digestSchema, packDigest} from '../../practice/analysis/digest';
import {measuresOf, type Session} from '../../practice/sessions/session';
import {a4Schema, toleranceSchema} from '../../practice/sessions/settings';
import {TEMPERAMENTS} from '../../practice/music/temperament';
import {stampSchema, timestampSchema} from '../../practice/calendar/timestamp';
import {isWholeWithin} from './isWholeWithin';
import {packPlayed, unpackPlayed} from './playedFormat';
import {recordFormat} from './recordFormat';

const NUMBERS_PER_ROW = 6;

/** The last day of the year 9999, as far as a timestamp goes. */
const LAST_DAY = 2_932_896;

const DAY_MINUTES = 24 * 60;

const packRow = (row: NoteTotals) => [
  row.midi,
  row.count,
  row.inTuneCount,
  row.sumCents,
  row.sumAbsCents,
  row.sumSquaredCents,
];

function unpackRows(flat: number[]): NoteTotals[] {
  const rows: NoteTotals[] = [];
  for (let at = 0; at < flat.length; at += NUMBERS_PER_ROW) {
    rows.push({
      midi: flat[at],
      count: flat[at + 1],
      inTuneCount: flat[at + 2],
      sumCents: flat[at + 3],
      sumAbsCents: flat[at + 4],
      sumSquaredCents: flat[at + 5],
    });
  }
  return rows;
}

const isPossible = (row: NoteTotals, index: number, rows: NoteTotals[]) =>
  isWholeWithin(row.midi, index === 0 ? LOWEST_MIDI : rows[index - 1].midi + 1, HIGHEST_MIDI) &&
  isWholeWithin(row.count, 1, Number.MAX_SAFE_INTEGER) &&
  isWholeWithin(row.inTuneCount, 0, row.count) &&
  Math.abs(row.sumCents) <= row.sumAbsCents &&
  row.sumSquaredCents >= 0;

// A long history holds a million of these numbers: too many to run a schema on each.
const totalsSchema = v.pipe(
  v.custom<number[]>(flat => Array.isArray(flat) && flat.length > 0 && flat.every(Number.isFinite)),
  v.transform(unpackRows),
  v.everyItem(isPossible),
);

const amountSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

/** A digest can be made again, so one that is damaged or out of date costs the session nothing. */
const currentDigestSchema = v.fallback(
  v.nullable(
    v.pipe(
      digestSchema,
      v.check(({version}) => version === DIGEST_VERSION),
    ),
  ),
  null,
);

const sessionSchema = v.pipe(
  v.object({
    id: v.string(),
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    localDay: v.pipe(v.number(), v.integer(), v.minValue(-LAST_DAY), v.maxValue(LAST_DAY)),
    stamp: stampSchema,
    utcOffsetMinutes: v.nullable(
      v.pipe(v.number(), v.minValue(-DAY_MINUTES), v.maxValue(DAY_MINUTES)),
    ),
    listenedMs: amountSchema,
    activeMs: amountSchema,
    soundingMs: amountSchema,
    faintMs: v.nullable(amountSchema),
    maskedMs: v.nullable(amountSchema),
    scoredMs: amountSchema,
    label: v.string(),
    toleranceCents: toleranceSchema,
    a4Hz: a4Schema,
    temperament: v.picklist(TEMPERAMENTS),
    key: v.nullable(keySchema),
    leftOut: v.boolean(),
    sharpCount: v.number(),
    noteTotals: totalsSchema,
    isScoreFinal: v.fallback(v.boolean(), false),
    digest: currentDigestSchema,
    pieces: v.optional(v.unknown()),
  }),
  v.transform((stored): Session => ({
    ...stored,
    state: 'completed',
    // Their figures are of the same analysis as the digest.
    pieces: stored.digest && unpackPlayed(stored.pieces),
    ...measuresOf(stored.noteTotals),
  })),
  v.check(({sharpCount, noteCount, inTuneCount}) =>
    isWholeWithin(sharpCount, 0, noteCount - inTuneCount),
  ),
);

/** Leaves out the state, which the list implies, and every figure that follows from the totals. */
export const sessionFormat = recordFormat('session', sessionSchema, session => ({
  id: session.id,
  startedAt: session.startedAt,
  endedAt: session.endedAt,
  localDay: session.localDay,
  stamp: session.stamp,
  utcOffsetMinutes: session.utcOffsetMinutes,
  listenedMs: session.listenedMs,
  activeMs: session.activeMs,
  soundingMs: session.soundingMs,
  faintMs: session.faintMs,
  maskedMs: session.maskedMs,
  scoredMs: session.scoredMs,
  label: session.label,
  toleranceCents: session.toleranceCents,
  a4Hz: session.a4Hz,
  temperament: session.temperament,
  key: session.key,
  leftOut: session.leftOut,
  sharpCount: session.sharpCount,
  noteTotals: session.noteTotals.flatMap(packRow),
  isScoreFinal: session.isScoreFinal,
  digest: session.digest && packDigest(session.digest),
  pieces: session.pieces && session.pieces.map(packPlayed),
}));

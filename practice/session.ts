import type {HeardNote} from '../pitch';
import {intonationOf} from './intonation';
import {localDayOf, type LocalDay} from './localDay';
import {
  accuracyPercent,
  meanAbsCents,
  meanCents,
  NO_TOTALS,
  sumTotals,
  type NoteTotals,
} from './noteTotals';
import type {Settings} from './settings';

/** Later notes count in the totals, but are not stored one by one. */
export const MAX_STORED_NOTES = 20_000;
export const MAX_ACTIVE_MS = 3 * 60 * 60 * 1000;

export interface Session {
  id: string;
  startedAt: string;
  endedAt: string | null;
  localDay: LocalDay;
  /** Length of the sound that was listened to. No clock is involved. */
  activeMs: number;
  /** The part of it in which something other than the room was heard. */
  soundingMs: number;
  /** The part of it that lies within scored notes. */
  scoredMs: number;
  label: string;
  state: 'recording' | 'paused' | 'completed';
  toleranceCents: number;
  a4Hz: number;
  noteCount: number;
  inTuneCount: number;
  /** Notes that are neither in tune nor sharp are flat. */
  sharpCount: number;
  meanAbsCents: number;
  meanSignedCents: number;
  /** One row for each note name played, lowest first. */
  noteTotals: NoteTotals[];
}

export function newSession(
  id: string,
  now: Date,
  {toleranceCents, a4Hz}: Pick<Settings, 'toleranceCents' | 'a4Hz'>,
): Session {
  return {
    id,
    startedAt: now.toISOString(),
    endedAt: null,
    localDay: localDayOf(now),
    activeMs: 0,
    soundingMs: 0,
    scoredMs: 0,
    label: '',
    state: 'recording',
    toleranceCents,
    a4Hz,
    sharpCount: 0,
    ...figuresOf([]),
  };
}

/** The fields of a session that follow from its totals. */
export function figuresOf(noteTotals: NoteTotals[]) {
  const all = sumTotals(noteTotals);
  return {
    noteTotals,
    noteCount: all.count,
    inTuneCount: all.inTuneCount,
    meanAbsCents: meanAbsCents(all),
    meanSignedCents: meanCents(all),
  };
}

/** Cents have one decimal, so two keep every sum exact, through storage too. */
const toHundredths = (value: number) => Math.round(value * 100) / 100 || 0;

export function withNote(session: Session, {midi, cents, durationMs}: HeardNote): Session {
  const intonation = intonationOf(cents, session.toleranceCents);
  const before = session.noteTotals.find(row => row.midi === midi) ?? NO_TOTALS;
  const after: NoteTotals = {
    midi,
    count: before.count + 1,
    inTuneCount: before.inTuneCount + (intonation === 'inTune' ? 1 : 0),
    sumCents: toHundredths(before.sumCents + cents),
    sumAbsCents: toHundredths(before.sumAbsCents + Math.abs(cents)),
    sumSquaredCents: toHundredths(before.sumSquaredCents + cents ** 2),
  };
  return {
    ...session,
    scoredMs: session.scoredMs + durationMs,
    sharpCount: session.sharpCount + (intonation === 'sharp' ? 1 : 0),
    ...figuresOf([
      ...session.noteTotals.filter(row => row.midi < midi),
      after,
      ...session.noteTotals.filter(row => row.midi > midi),
    ]),
  };
}

export const sessionAccuracy = ({
  inTuneCount,
  noteCount,
}: Pick<Session, 'inTuneCount' | 'noteCount'>): number => accuracyPercent(inTuneCount, noteCount);

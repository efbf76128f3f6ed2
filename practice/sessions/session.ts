import {ascending} from 'd3-array';
import {millisecondsInMinute} from 'date-fns/constants';
import type {HeardNote} from '../../pitch';
import type {Key} from '../music/key';
import {localDayOf, type LocalDay} from '../calendar/localDay';
import {
  accuracyPercent,
  countNote,
  meanAbsCents,
  meanCents,
  NO_TOTALS,
  roundSums,
  sumTotals,
  type NoteTotals,
} from '../statistics/noteTotals';
import type {Digest} from '../analysis/digest';
import type {PlayedPiece} from '../pieces/piece';
import type {Settings} from './settings';
import type {Temperament} from '../music/temperament';
import type {Stamp} from '../calendar/timestamp';

/** Later notes count in the totals, but are not stored one by one. */
export const MAX_STORED_NOTES = 20_000;
export const MAX_LISTENED_MS = 3 * 60 * 60 * 1000;

export interface Session {
  id: string;
  startedAt: string;
  endedAt: string | null;
  /** When it was completed, in the order of events. */
  stamp: Stamp;
  localDay: LocalDay;
  /** How far the player's clock was ahead of UTC. Null if that was not stored. */
  utcOffsetMinutes: number | null;
  /** Length of the sound that was listened to, on which the notes are timed. No clock is involved. */
  listenedMs: number;
  /** The part of it that was practice: all but the waits of over five minutes for a note. */
  activeMs: number;
  /** The part in which something other than the room was heard. */
  soundingMs: number;
  /** The part in which a pitch was too faint to score. Null if that was not measured. */
  faintMs: number | null;
  /** The part in which something louder hid the playing. Null if that was not measured. */
  maskedMs: number | null;
  /** The part that lies within scored notes. */
  scoredMs: number;
  label: string;
  state: 'recording' | 'paused' | 'completed';
  toleranceCents: number;
  a4Hz: number;
  temperament: Temperament;
  /** The key that the player chose. */
  key: Key | null;
  /** Trends and goals pass it over. */
  leftOut: boolean;
  noteCount: number;
  inTuneCount: number;
  /** Notes that are neither in tune nor sharp are flat. */
  sharpCount: number;
  meanAbsCents: number;
  meanSignedCents: number;
  /** One row for each note name played, lowest first. */
  noteTotals: NoteTotals[];
  /**
   * False until the score is counted in the finished session's keys, which move pure fifths'
   * targets.
   */
  isScoreFinal: boolean;
  /** Null until its notes have been analysed. */
  digest: Digest | null;
  /** In the order in which they began. Null until they have been recognised. */
  pieces: PlayedPiece[] | null;
}

export type ScoringSettings = Pick<Settings, 'toleranceCents' | 'a4Hz'> &
  Partial<Pick<Settings, 'temperament'>>;

export function newSession(
  id: string,
  now: Date,
  {toleranceCents, a4Hz, temperament = 'equal'}: ScoringSettings,
): Session {
  return {
    id,
    startedAt: now.toISOString(),
    endedAt: null,
    stamp: now.getTime(),
    localDay: localDayOf(now),
    utcOffsetMinutes: 0 - Math.round(now.getTimezoneOffset()),
    listenedMs: 0,
    activeMs: 0,
    soundingMs: 0,
    faintMs: 0,
    maskedMs: 0,
    scoredMs: 0,
    label: '',
    state: 'recording',
    toleranceCents,
    a4Hz,
    temperament,
    key: null,
    leftOut: false,
    sharpCount: 0,
    ...measuresOf([]),
    isScoreFinal: false,
    digest: null,
    pieces: null,
  };
}

export const oldestFirst = (a: Session, b: Session): number => ascending(a.startedAt, b.startedAt);

/** The fields of a session that follow from its totals. */
export function measuresOf(noteTotals: NoteTotals[]) {
  const all = sumTotals(noteTotals);
  return {
    noteTotals,
    noteCount: all.count,
    inTuneCount: all.inTuneCount,
    meanAbsCents: meanAbsCents(all),
    meanSignedCents: meanCents(all),
  };
}

/** The session with these notes counted too. */
export function withNotes(session: Session, notes: readonly HeardNote[]): Session {
  const byMidi: NoteTotals[] = [];
  session.noteTotals.forEach(row => (byMidi[row.midi] = {...row}));
  let {scoredMs, sharpCount} = session;
  for (const {midi, cents, durationMs} of notes) {
    countNote((byMidi[midi] ??= {midi, ...NO_TOTALS}), cents, session.toleranceCents);
    scoredMs += durationMs;
    sharpCount += cents > session.toleranceCents ? 1 : 0;
  }
  return {...session, scoredMs, sharpCount, ...measuresOf(byMidi.filter(Boolean).map(roundSums))};
}

/** The session with these notes counted in place of its own. */
export const recounted = (session: Session, notes: readonly HeardNote[]): Session =>
  withNotes({...session, noteTotals: [], scoredMs: 0, sharpCount: 0}, notes);

export const sessionAccuracy = ({
  inTuneCount,
  noteCount,
}: Pick<Session, 'inTuneCount' | 'noteCount'>): number => accuracyPercent(inTuneCount, noteCount);

/** Minutes as every screen shows them, and as goals judge them. Under a minute is none. */
export const wholeMinutes = (ms: number): number =>
  ms < millisecondsInMinute ? 0 : Math.round(ms / millisecondsInMinute);

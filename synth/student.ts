import {randomInt, randomNormal} from 'd3-random';
import {dateOfDay, localDayOf} from '../practice/calendar/localDay';
import {isOpenString} from '../practice/music/fingerboard';
import type {Repertoire} from '../practice/pieces';
import {recogniseSession, withCurrentPieces} from '../practice/sessions/recogniseSession';
import type {Session} from '../practice/sessions/session';
import {finish} from '../practice/steps';
import {playedSession} from './playedSession';
import {createRandom, type Random} from './random';
import {musicOn, playThrough} from './stand';

/** F♯5 is sharp and the C♯s are flat, less so with time. B4 is scattered. */
const LEANS_CENTS: Record<number, number> = {78: 18, 73: -15, 61: -11};
const SCATTERED_MIDI = 71;
/** A5 was flat, until a lesson so many sessions ago. */
const FORMER_HABIT = {midi: 81, cents: -17, sessionsAgo: 24};
/**
 * A finger that is given this long comes down further off, by this share of the scatter, and
 * corrects.
 */
const LANDING = {leastMs: 250, slip: 0.8};
/** The ear pulls the worst misses back towards the note. */
const FURTHEST_CENTS = 46;

const FIRST_SCATTER_CENTS = 11.5;
const LAST_SCATTER_CENTS = 7;
const DAY_TO_DAY_VARIATION = 0.05;
/** Half of the gain is made in the last this many sessions, so that every range shows some. */
const RECENT_SESSIONS = 70;
const SESSIONS_A_DAY = [0, 1, 1, 2, 2, 3];

/** The start of each session, oldest first. The last is today, an hour ago if the day is that old. */
function schedule(random: Random, sessionCount: number, now: Date): Date[] {
  const pick = randomInt.source(random);
  const today = localDayOf(now);
  const starts = [new Date(Math.max(dateOfDay(today).getTime(), now.getTime() - 3_600_000))];
  for (let day = today - 1; starts.length < sessionCount; day--) {
    for (let slot = SESSIONS_A_DAY[pick(SESSIONS_A_DAY.length)()]; slot > 0; slot--) {
      const start = dateOfDay(day);
      start.setHours(15 + slot, pick(30)());
      starts.push(start);
    }
  }
  return starts.slice(0, sessionCount).reverse();
}

function habitsAt(skill: number, stillToCome: number) {
  return (midi: number, errorCents: number): number => {
    if (isOpenString(midi)) {
      return 0.3 * errorCents;
    }
    const lean = (LEANS_CENTS[midi] ?? 0) * (1.2 - 0.4 * skill);
    const hasFormer = midi === FORMER_HABIT.midi && stillToCome >= FORMER_HABIT.sessionsAgo;
    const cents =
      (hasFormer ? FORMER_HABIT.cents : lean) + errorCents * (midi === SCATTERED_MIDI ? 2 : 1);
    return FURTHEST_CENTS * Math.tanh(cents / FURTHEST_CENTS);
  };
}

interface StudentOptions {
  sessionCount: number;
  now: Date;
  seed?: number;
  /** The length of the newest session, for trying a very long one. */
  lastNoteCount?: number;
}

/** Each session's start, the music on the stand, and its notes, which know their place in that music. */
export function* studentNotes({sessionCount, now, seed = 1, lastNoteCount}: StudentOptions) {
  const random = createRandom(seed);
  const normal = randomNormal.source(random)();

  for (const [index, start] of schedule(random, sessionCount, now).entries()) {
    const stillToCome = sessionCount - 1 - index;
    const skill = (index / sessionCount + Math.exp(-stillToCome / RECENT_SESSIONS)) / 2;
    const scatterCents = FIRST_SCATTER_CENTS + skill * (LAST_SCATTER_CENTS - FIRST_SCATTER_CENTS);
    const tuningCents = normal();
    const habits = habitsAt(skill, stillToCome);
    const music = musicOn(localDayOf(now) - localDayOf(start), seed);
    const notes = playThrough(random, music, {
      scatterCents: scatterCents * Math.exp(DAY_TO_DAY_VARIATION * normal()),
      centsOf: (midi, errorCents) => tuningCents + habits(midi, errorCents),
      noteCount: stillToCome === 0 ? lastNoteCount : undefined,
    });
    for (const note of notes.filter(({durationMs}) => durationMs >= LANDING.leastMs)) {
      note.landedCents = Math.round(note.cents + scatterCents * LANDING.slip * normal());
      note.settleMs = LANDING.leastMs / 2;
    }
    yield {start, music, notes};
  }
}

/**
 * The history of a student who mixes pieces, gets new ones, labels nothing and slowly improves.
 * It comes a session at a time, since the notes of thousands would not fit in memory at once.
 */
export function* studentPractice(options: StudentOptions) {
  let repertoire: Repertoire = [];
  for (const {start, music, notes} of studentNotes(options)) {
    const recognised = finish(recogniseSession(repertoire, playedSession(notes, {start}), notes));
    repertoire = recognised.repertoire;
    yield {session: recognised.session, notes, music, repertoire};
  }
}

export function simulateStudent(options: StudentOptions) {
  const played: Session[] = [];
  let pieces: Repertoire = [];
  for (const {session, repertoire} of studentPractice(options)) {
    played.push(session);
    pieces = repertoire;
  }
  return {sessions: played.map(session => withCurrentPieces(session, pieces)), pieces};
}

import {randomInt, randomNormal} from 'd3-random';
import {isOpenString} from '../practice/music/fingerboard';
import {dateOfDay, localDayOf} from '../practice/calendar/localDay';
import {concludeSession} from '../practice/sessions/conclude';
import type {Session} from '../practice/sessions/session';
import {playedSession} from './playedSession';
import {G_MAJOR_MIDIS, simulateNotes, type NoteInContext} from './player';
import {createRandom, type Random} from './random';

const D_MAJOR_MIDIS = [57, 59, 61, 62, 64, 66, 67, 69, 71, 73, 74, 76, 78, 79, 81];
const G_MINOR_MIDIS = [55, 57, 58, 60, 62, 63, 66, 67, 69, 70, 72, 74, 75, 78, 79, 81, 82, 86, 91];

/** Difficulty multiplies the student's scatter. */
const PIECES = [
  {label: 'Scales', midis: G_MAJOR_MIDIS, difficulty: 0.85},
  {label: 'Kreutzer 2', midis: D_MAJOR_MIDIS, difficulty: 1},
  {label: 'Bruch, 1st movement', midis: G_MINOR_MIDIS, difficulty: 1.25},
];
const UNLABELLED_CHANCE = 0.06;

/** F♯5 is sharp and the C♯s are flat, less so with time. B4 is scattered. */
const LEANS_CENTS: Record<number, number> = {78: 18, 73: -15, 61: -11};
const SCATTERED_MIDI = 71;
/** A5 was flat, until a lesson so many sessions ago. */
const FORMER_HABIT = {midi: 81, cents: -17, sessionsAgo: 24};
/** A finger that is given this long comes down further off, by this share of the scatter, and corrects. */
const LANDING = {leastMs: 250, slip: 0.8};
/** The ear pulls the worst misses back towards the note. */
const FURTHEST_CENTS = 46;

const FIRST_SCATTER_CENTS = 11.5;
const LAST_SCATTER_CENTS = 7;
/** Half of the gain is made in the last this many sessions, so that every range shows some. */
const RECENT_SESSIONS = 70;
const SESSIONS_A_DAY = [0, 1, 1, 2, 2, 3];
const NOTES_A_SESSION = {least: 150, most: 700};
/** Rests, page turns and thought slowdown the notes over a longer session. */
const ACTIVE_MS_A_NOTE = 2500;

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
  return ({midi, errorCents}: NoteInContext): number => {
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

/**
 * The history of a student who practises three pieces, has a few habits and slowly improves.
 * It comes a session at a time, since the notes of thousands would not fit in memory at once.
 */
export function* studentPractice({sessionCount, now, seed = 1, lastNoteCount}: StudentOptions) {
  const random = createRandom(seed);
  const anyLength = randomInt.source(random)(NOTES_A_SESSION.least, NOTES_A_SESSION.most);
  const normal = randomNormal.source(random)();
  const slip = randomNormal.source(createRandom(-seed))(0, LANDING.slip);

  for (const [index, start] of schedule(random, sessionCount, now).entries()) {
    const stillToCome = sessionCount - 1 - index;
    const skill = (index / sessionCount + Math.exp(-stillToCome / RECENT_SESSIONS)) / 2;
    const piece = PIECES[(stillToCome + 1) % PIECES.length];
    const scatterCents = FIRST_SCATTER_CENTS + skill * (LAST_SCATTER_CENTS - FIRST_SCATTER_CENTS);
    const usualCount = anyLength();
    const tuningCents = normal();
    const habits = habitsAt(skill, stillToCome);
    const notes = simulateNotes(random, {
      noteCount: stillToCome === 0 ? (lastNoteCount ?? usualCount) : usualCount,
      midis: piece.midis,
      scatterCents: scatterCents * piece.difficulty,
      habit: note => tuningCents + habits(note),
    });
    const playedMs = notes[notes.length - 1].startMs + notes[notes.length - 1].durationMs;
    const slowdown = Math.max(1, (usualCount * ACTIVE_MS_A_NOTE) / playedMs);
    for (const note of notes) {
      note.startMs = Math.round(note.startMs * slowdown);
      if (note.durationMs >= LANDING.leastMs) {
        note.landedCents = Math.round(note.cents + scatterCents * slip());
        note.settleMs = LANDING.leastMs / 2;
      }
    }
    const label = stillToCome > 0 && random() < UNLABELLED_CHANCE ? '' : piece.label;
    yield {session: concludeSession(playedSession(notes, {start, label}), notes), notes};
  }
}

export const simulateStudent = (options: StudentOptions): Session[] =>
  Array.from(studentPractice(options), ({session}) => session);

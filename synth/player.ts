import {randomInt, randomNormal} from 'd3-random';
import {HIGHEST_MIDI, LOWEST_MIDI, toTenths, type HeardNote} from '../pitch';
import type {Conditions} from '../practice/analysis';
import {isOpenString} from '../practice/music/fingerboard';
import {DEFAULT_SETTINGS} from '../practice/sessions/settings';
import type {Random} from './random';

/** The default settings, with no key chosen. */
export const PLAIN_TERMS: Conditions = {...DEFAULT_SETTINGS, key: null};

/** What a habit may depend on. */
export interface NoteInContext {
  midi: number;
  /** The note before, or the note itself for the first. */
  previousMidi: number;
  durationMs: number;
  /** From 0 at the first note towards 1 at the last. */
  progress: number;
  /** How far off chance alone puts this note. */
  errorCents: number;
}

export interface Player {
  noteCount: number;
  /** The note names of the piece, lowest first. */
  midis: readonly number[];
  /** A name that is played exactly this many times. */
  featured?: {midi: number; times: number};
  /** Standard deviation of a note's error. */
  scatterCents: number;
  /** The same for an open string, if that is steadier. */
  openScatterCents: number;
  /** Standard deviation of the scatter from one session to the next, as a share of it. */
  dayToDayVariation: number;
  /** The cents at which a note is played, such as `n => n.errorCents + (n.midi === 78 ? 12 : 0)`. */
  habit: (note: NoteInContext) => number;
}

/** G major from the open G string to E6: twenty names, the open strings among them. */
export const G_MAJOR_MIDIS: readonly number[] = [
  55, 57, 59, 60, 62, 64, 66, 67, 69, 71, 72, 74, 76, 78, 79, 81, 83, 84, 86, 88,
];

const PLAIN_PLAYER: Player = {
  noteCount: 300,
  midis: G_MAJOR_MIDIS,
  scatterCents: 8,
  openScatterCents: Infinity,
  dayToDayVariation: 0.05,
  habit: note => note.errorCents,
};

const LEAP_CHANCE = 0.25;
const TURN_CHANCE = 0.3;
const NOTE_LENGTHS_MS = [130, 130, 260, 260, 520, 900];
const NEW_LENGTH_CHANCE = 0.25;
export const GAP_MS = 20;

/** Mostly steps, in runs up and down, with a leap to anywhere now and then. */
function wander(random: Random, midis: readonly number[], noteCount: number): number[] {
  const anywhere = randomInt.source(random)(midis.length);
  let place = anywhere();
  let direction = 1;
  return Array.from({length: noteCount}, () => {
    if (random() < TURN_CHANCE || midis[place + direction] === undefined) {
      direction = -direction;
    }
    const leaps = random() < LEAP_CHANCE || midis[place + direction] === undefined;
    place = leaps ? anywhere() : place + direction;
    return midis[place];
  });
}

function composeMelody(random: Random, {midis, noteCount, featured}: Player): number[] {
  const others = midis.filter(midi => midi !== featured?.midi);
  const melody = wander(random, others, noteCount - (featured?.times ?? 0));
  while (featured && melody.length < noteCount) {
    melody.splice(Math.floor(random() * (melody.length + 1)), 0, featured.midi);
  }
  return melody;
}

/** Past a quarter tone, the listener names the neighbouring note. */
export function heardNote(
  midi: number,
  cents: number,
  startMs: number,
  durationMs: number,
): HeardNote {
  const semitonesOff = Math.round(cents / 100);
  return {
    startMs,
    durationMs,
    midi: Math.min(HIGHEST_MIDI, Math.max(LOWEST_MIDI, midi + semitonesOff)),
    cents: toTenths(cents - 100 * semitonesOff),
    confidence: 0.97,
  };
}

/** One session's notes, as the listener would report them. */
export function simulateNotes(random: Random, options: Partial<Player> = {}): HeardNote[] {
  const player = {...PLAIN_PLAYER, ...options};
  const normal = randomNormal.source(random)();
  const anyLength = randomInt.source(random)(NOTE_LENGTHS_MS.length);
  const scatterCents = player.scatterCents * Math.exp(player.dayToDayVariation * normal());
  let durationMs = NOTE_LENGTHS_MS[anyLength()];
  let nextStartMs = 0;

  return composeMelody(random, player).map((midi, index, melody) => {
    if (random() < NEW_LENGTH_CHANCE) {
      durationMs = NOTE_LENGTHS_MS[anyLength()];
    }
    const startMs = nextStartMs;
    nextStartMs += durationMs + GAP_MS;
    const cents = player.habit({
      midi,
      previousMidi: melody[Math.max(0, index - 1)],
      durationMs,
      progress: index / melody.length,
      errorCents:
        (isOpenString(midi) ? Math.min(player.openScatterCents, scatterCents) : scatterCents) *
        normal(),
    });
    return heardNote(midi, cents, startMs, durationMs);
  });
}

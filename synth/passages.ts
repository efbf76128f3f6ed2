import {between, createRandom} from './random';
import {noise, withEcho} from './room';
import type {PlayedNote} from './score';
import {mix, msOf, toPcm} from './sound';
import {playViolin} from './violin';

const [A4, B4, C_SHARP5, D5, E5, F_SHARP5, G5, A5] = [69, 71, 73, 74, 76, 78, 79, 81];

type Bar = [midi: number, beats: number][];
const crotchets = (...midis: number[]): Bar => midis.map(midi => [midi, 1]);
const cadence = (first: number, last: number): Bar => [
  [first, 1.5],
  [last, 0.5],
  [last, 2],
];
const turn: Bar = [
  [E5, 1],
  [F_SHARP5, 0.5],
  [G5, 0.5],
  [F_SHARP5, 1],
];
const theme = crotchets(F_SHARP5, F_SHARP5, G5, A5, A5, G5, F_SHARP5, E5, D5, D5, E5, F_SHARP5);

/** Beethoven's Ode to Joy in D, in first position, after a scale down to the open A and back. */
const PHRASES: Bar[] = [
  [...crotchets(D5, C_SHARP5, B4, A4, B4, C_SHARP5), [D5, 2]],
  [...theme, ...cadence(F_SHARP5, E5)],
  [...theme, ...cadence(E5, D5)],
  [
    ...crotchets(E5, E5, F_SHARP5, D5),
    ...turn,
    [D5, 1],
    ...turn,
    ...crotchets(E5, D5, E5),
    [A4, 2],
  ],
  [...theme, ...cadence(E5, D5)],
];
const BEAT_MS = 500;
const BREATH_MS = 200;

/** The student's habits: a first finger that reaches too far on the E string, a timid C♯. */
const HABIT_CENTS: Record<number, number> = {[F_SHARP5]: 17, [C_SHARP5]: -13, [G5]: 3, [A5]: -4};

/** About 37 seconds of a student's practice, for someone who has no violin at hand. */
export function demoPassage(): Int16Array {
  const random = createRandom(1824);
  const notes = PHRASES.flatMap(phrase =>
    phrase.map(([midi, beats], place): PlayedNote => {
      const isOpenString = midi === A4 || midi === E5;
      const slipCents = between(random, -7, 7) + between(random, -7, 7);
      return {
        midi,
        ms: beats * BEAT_MS,
        restMs: place === 0 ? BREATH_MS : 0,
        cents: isOpenString ? 1 : (HABIT_CENTS[midi] ?? 0) + slipCents,
        slurred: beats < 1 && midi !== phrase[place - 1][0],
        vibrato: beats > 1 && !isOpenString ? {cents: 16, hz: 5.6} : undefined,
      };
    }),
  );
  const playing = withEcho(playViolin(notes), 450, -18);
  return toPcm(mix(playing, noise(msOf(playing.length), -66)));
}

const G_MAJOR = [55, 57, 59, 60, 62, 64, 66, 67, 69, 71, 72, 74, 76, 78, 79, 81, 83, 84, 86];
const UP_AND_DOWN = [...G_MAJOR, ...G_MAJOR.slice(1, -1).reverse()];
const RUN_NOTES_PER_SECOND = 10;

/** Scales up and down at ten notes a second, four to a bow, each within 18 cents of true. */
export function fastRun(seconds: number): Int16Array {
  const random = createRandom(1);
  const notes = Array.from({length: Math.ceil(seconds * RUN_NOTES_PER_SECOND)}, (_, i) => ({
    midi: UP_AND_DOWN[i % UP_AND_DOWN.length],
    ms: 1000 / RUN_NOTES_PER_SECOND,
    cents: between(random, -18, 18),
    slurred: i % 4 > 0,
  }));
  return toPcm(playViolin(notes));
}

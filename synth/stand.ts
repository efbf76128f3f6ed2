// The music on a simulated pupil's stand as the weeks go by, and one session's work on it.
import {range} from 'd3-array';
import {randomInt} from 'd3-random';
import {isOpenString} from '../practice/music/fingerboard';
import {startSession, type PractisedNote} from './practiser';
import {between, createRandom, type Random} from './random';
import {composeStudy, exerciseOn} from './repertoire';

export interface Music {
  /** The truth that recognition is held to. The app is never told it. */
  name: string;
  kind: 'tuning' | 'scale' | 'study';
  midis: number[];
  /** It multiplies the pupil's scatter. */
  difficulty: number;
  /** These notes of it are off by so much, every time. */
  weakPlace?: {from: number; to: number; cents: number};
}

const TUNING: Music = {
  name: 'tuning',
  kind: 'tuning',
  midis: [69, 62, 69, 62, 55, 62, 69, 76],
  difficulty: 1,
};
const SCALE_TONICS = [57, 55, 62];
const DAYS_A_SCALE = 14;
/** Two studies are on the stand, and are replaced in turn. `age` is that of today's, in days. */
const STUDIES = [
  {days: 35, age: 20, tonics: [62, 55, 57, 60], isMinor: false},
  {days: 28, age: 10, tonics: [59, 64, 57, 55, 62], isMinor: true},
];
/** Each study is harder than the last, from the easiest long ago. */
const DIFFICULTY = {newest: 1.15, easiest: 0.85, halvedAfter: 2};
/** A new study is further off by this share, which halves in so many days. */
const NEWNESS = {share: 0.2, halfLifeDays: 2};
/** Today's study in D major goes up to D6, and the shift falls short. */
const SHIFT = {at: 40, midis: [78, 81, 79, 83, 86, 88, 86, 81], from: 4, to: 7, cents: -28};

/** What the pupil played so many days ago, in order. */
export function musicOn(daysAgo: number, seed: number): Music[] {
  const tonic = SCALE_TONICS[Math.floor(daysAgo / DAYS_A_SCALE) % SCALE_TONICS.length];
  const studies = STUDIES.map(({days, age, tonics, isMinor}, slot): Music => {
    const studiesAgo = Math.max(0, Math.ceil((daysAgo - age) / days));
    const daysKnown = age + studiesAgo * days - daysAgo;
    const random = createRandom(1e5 * seed + 2 * studiesAgo + slot);
    const length = Math.round(between(random, 110, 220));
    const midis = composeStudy(random, tonics[studiesAgo % tonics.length], isMinor, length);
    const {newest, easiest, halvedAfter} = DIFFICULTY;
    const difficulty =
      (easiest + (newest - easiest) * 2 ** (-studiesAgo / halvedAfter)) *
      (1 + NEWNESS.share * 2 ** (-daysKnown / NEWNESS.halfLifeDays));
    const study: Music = {name: `study ${slot}.${studiesAgo}`, kind: 'study', midis, difficulty};
    if (slot === 0 && studiesAgo === 0) {
      midis.splice(SHIFT.at, 0, ...SHIFT.midis);
      study.weakPlace = {from: SHIFT.at + SHIFT.from, to: SHIFT.at + SHIFT.to, cents: SHIFT.cents};
    }
    return study;
  });
  const midis = exerciseOn(tonic, 'scale');
  return [TUNING, {name: `scale ${tonic}`, kind: 'scale', midis, difficulty: 0.85}, ...studies];
}

const MISHAPS = {wrongChance: 0.01, missedChance: 0.03, restartChance: 0.3, haltChance: 0.3};
const PART_CHANCE = 0.25;

interface Hand {
  scatterCents: number;
  centsOf?: (midi: number, errorCents: number) => number;
  /**
   * The pupil goes round the music, with short rests, until there are so many. Once round, if it
   * is not given.
   */
  noteCount?: number;
}

const steadyOpenStrings = (midi: number, errorCents: number) =>
  errorCents * (isOpenString(midi) ? 0.3 : 1);

/**
 * Each piece once or twice, some studies only in part, and a few bars of them drilled before or
 * after.
 */
export function playThrough(random: Random, music: readonly Music[], hand: Hand): PractisedNote[] {
  const {scatterCents, noteCount, centsOf = steadyOpenStrings} = hand;
  const below = (bound: number) => randomInt.source(random)(bound)();
  const {notes, playTry, rest} = startSession(
    random,
    music.map(({midis}) => midis),
    {
      ...MISHAPS,
      tempoOctaves: 2,
      scatterCents,
      habit({passage, place, midi, errorCents}) {
        const {difficulty, weakPlace: weak} = music[passage];
        const isWeak = weak && weak.from <= place && place < weak.to;
        return centsOf(midi, difficulty * errorCents) + (isWeak ? weak.cents : 0);
      },
    },
  );

  function triesAt({kind, midis: {length}, weakPlace}: Music): number[][] {
    const isPart = kind === 'study' && !weakPlace && random() < PART_CHANCE;
    const size = isPart ? Math.round(length / 2) : length;
    const from = below(length - size + 1);
    const tries = range(kind === 'tuning' ? 1 : 1 + below(2)).map(() => [from, from + size]);
    for (let drills = kind === 'study' ? below(3) : 0; drills > 0; drills--) {
      const first = below(length - 30);
      const bars = [first, first + 10 + below(20)];
      tries[random() < 0.5 ? 'push' : 'unshift'](...range(2 + below(3)).map(() => bars));
    }
    return tries;
  }

  do {
    music.forEach((piece, index) => {
      triesAt(piece).forEach(([from, to]) => playTry(index, from, to));
      rest(between(random, 2000, noteCount ? 4000 : 40_000));
    });
  } while (notes.length < (noteCount ?? 0));
  return notes.slice(0, noteCount);
}

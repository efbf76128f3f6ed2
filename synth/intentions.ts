import {range} from 'd3-array';
import {randomInt, randomNormal, randomUniform} from 'd3-random';
import {HIGHEST_MIDI, LOWEST_MIDI, toTenths, type HeardNote} from '../pitch';
import {fingerOf, isOpenString, stringOf} from '../practice/music/fingerboard';
import {analyseSession} from '../practice/analysis';
import {finish} from '../practice/steps';
import {PLAIN_TERMS} from './player';
import {createRandom, type Random} from './random';

/** A note as it was meant, and how far from it the violin sounded. */
export interface Intended {
  midi: number;
  offCents: number;
}

/** A simulated player whose meant notes are known, built to mislead the analysis. */
export interface Intender {
  name: string;
  play: (random: Random) => Intended[];
}

const NOTE_MS = 300;

/** As the listener reports them: by the nearest semitone, and only within the scored range. */
export function asHeard(intended: readonly Intended[]): (HeardNote & {meantMidi: number})[] {
  return intended
    .map(({midi, offCents}, index) => {
      const semitones = Math.round(offCents / 100);
      return {
        startMs: (NOTE_MS + 20) * index,
        durationMs: NOTE_MS,
        midi: midi + semitones,
        cents: toTenths(offCents - 100 * semitones),
        confidence: 0.97,
        meantMidi: midi,
      };
    })
    .filter(({midi}) => midi >= LOWEST_MIDI && midi <= HIGHEST_MIDI);
}

const MAJOR = [0, 2, 4, 5, 7, 9, 11];
const PENTATONIC = [0, 2, 4, 7, 9];
const DORIAN = [0, 2, 3, 5, 7, 9, 10];
const CHROMATIC = range(12);
const [G, D, A] = [55, 62, 69];

const pick = <Item>(random: Random, items: readonly Item[]) =>
  items[randomInt.source(random)(items.length)()];

/** A tune that moves mostly by step, and repeats a note now and then. */
function tune(
  random: Random,
  tonic: number,
  degrees: number[],
  count: number,
  [low, high] = [55, 83],
) {
  const scale = range(low, high + 1).filter(midi => degrees.includes((midi - tonic + 120) % 12));
  let place = scale.findIndex(midi => midi > low + 4 && (midi - tonic) % 12 === 0);
  return range(count).map(index => {
    const move = index === 0 ? 0 : pick(random, [-1, -1, -1, 1, 1, 1, 0, -2, 2, 3, -4]);
    place += scale[place + move] === undefined ? -move : move;
    return scale[place];
  });
}

interface Manner {
  tuningCents?: number;
  scatterCents?: number;
  /** Of a fingered note. */
  biasOf?: (midi: number) => number;
}

/** Open strings sound where the pegs put them. Only the fingers scatter. */
export function played(random: Random, midis: readonly number[], manner: Manner = {}): Intended[] {
  const {tuningCents = 0, scatterCents = 8, biasOf = () => 0} = manner;
  const normal = randomNormal.source(random)();
  return midis.map(midi => ({
    midi,
    offCents:
      tuningCents + (isOpenString(midi) ? 1.5 * normal() : biasOf(midi) + scatterCents * normal()),
  }));
}

const between = (random: Random, from: number, to: number) =>
  randomUniform.source(random)(from, to)();
const easyTune = (random: Random, count = 100) =>
  tune(random, pick(random, [G, D, A]), MAJOR, count);
const anyTonic = (random: Random) => pick(random, range(60, 72));

export const INTENDERS: Intender[] = [
  {
    name: 'one finger 50 to 70 cents out',
    play(random) {
      const finger = pick(random, [1, 2, 3]);
      const cents = pick(random, [-1, 1]) * between(random, 50, 70);
      const biasOf = (midi: number) => (fingerOf(midi) === finger ? cents : 0);
      return played(random, easyTune(random), {
        biasOf,
        scatterCents: 10,
        tuningCents: between(random, -20, 10),
      });
    },
  },
  {
    name: 'a low 2nd finger 60 cents too high, in G major',
    play: random =>
      played(random, tune(random, G, MAJOR, 100), {
        biasOf: midi => (midi === 72 || midi === 79 ? 60 : 0),
        scatterCents: 10,
      }),
  },
  {
    name: 'the whole hand 45 cents flat',
    play: random => played(random, easyTune(random), {biasOf: () => -45, scatterCents: 12}),
  },
  {
    name: 'the whole violin 35 to 48 cents off',
    play: random =>
      played(random, easyTune(random), {
        tuningCents: pick(random, [-1, 1]) * between(random, 35, 48),
      }),
  },
  {
    name: 'the D string 45 cents flat, with its notes',
    play: random =>
      played(random, easyTune(random)).map(note => ({
        ...note,
        offCents: note.offCents - (stringOf(note.midi) === D ? 45 : 0),
      })),
  },
  {
    name: 'a beginner who scatters by 22 cents',
    play: random => played(random, easyTune(random), {scatterCents: 22, biasOf: () => -10}),
  },
  {
    name: 'one note in twenty wrong, and in tune',
    play: random =>
      played(
        random,
        easyTune(random).map(midi => (random() < 0.05 ? midi + 1 : midi)),
      ),
  },
  {
    name: 'leading notes 35 cents high',
    play(random) {
      const tonic = anyTonic(random);
      const biasOf = (midi: number) => ((midi - tonic + 121) % 12 === 0 ? 35 : 0);
      return played(random, tune(random, tonic, MAJOR, 100, [55, 93]), {biasOf, tuningCents: 8});
    },
  },
  {
    name: 'a new key every 30 notes',
    play: random =>
      played(
        random,
        range(8).flatMap(() => tune(random, anyTonic(random), MAJOR, 30)),
        {scatterCents: 12},
      ),
  },
  {
    name: 'chromatic, scattered by 15 cents',
    play: random => played(random, tune(random, G, CHROMATIC, 120), {scatterCents: 15}),
  },
  {
    name: 'pentatonic or Dorian',
    play: random =>
      played(random, tune(random, anyTonic(random), pick(random, [PENTATONIC, DORIAN]), 80), {
        scatterCents: 14,
      }),
  },
  {
    name: 'high up in any key, 20 cents sharp',
    play: random =>
      played(random, tune(random, anyTonic(random), MAJOR, 100, [77, 98]), {
        biasOf: () => 20,
        scatterCents: 12,
      }),
  },
  {
    name: 'only 12 notes, scattered by 15 cents',
    play: random => played(random, easyTune(random, 12), {scatterCents: 15}),
  },
];

/** The shares of notes that get their meant name, and that get another one for sure. */
export function namingRatesOf({play}: Intender, sessionCount: number, seed: number) {
  const random = createRandom(seed);
  const notes = range(sessionCount).flatMap(() => {
    const heard = asHeard(play(random));
    return finish(analyseSession(PLAIN_TERMS, heard)).notes.map(({midi, isSure}, i) => ({
      isRight: midi === heard[i].meantMidi,
      wasRight: heard[i].midi === heard[i].meantMidi,
      isSure,
    }));
  });
  const shareOf = (counts: (note: (typeof notes)[number]) => boolean) =>
    notes.filter(counts).length / notes.length;
  return {
    nearest: shareOf(note => note.wasRight),
    right: shareOf(note => note.isRight),
    surelyWrong: shareOf(note => note.isSure && !note.isRight),
  };
}

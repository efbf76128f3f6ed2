import {range} from 'd3-array';
import {randomNormal} from 'd3-random';
import type {HeardNote} from '../pitch';
import {badLandingsOf, type BadLanding} from '../practice/findings/badLandings';
import {placesOf, type WeakPlace} from '../practice/places';
import {isOpenString} from '../practice/music/fingerboard';
import {analyseSession} from '../practice/analysis';
import {LEAP_SEMITONES} from '../practice/analysis/leaps';
import {finish} from '../practice/steps';
import {GAP_MS, heardNote, PLAIN_TERMS} from './player';
import {MESSY, simulatePractice, type Practiser} from './practiser';
import {between, createRandom, type Random} from './random';

type PlaceFinding = WeakPlace | BadLanding;

export function placeFindingsIn(notes: readonly HeardNote[]): PlaceFinding[] {
  const analysis = finish(analyseSession(PLAIN_TERMS, notes));
  return [...finish(placesOf([], analysis)).weak, ...badLandingsOf(analysis)];
}

export interface PlacePupil {
  name: string;
  play: (random: Random) => HeardNote[];
  /** Whether a finding names this pupil's fault. Absent if there is none to name. */
  isRight?: (finding: PlaceFinding) => boolean;
}

const [B5, D6, F_SHARP5] = [83, 86, 78];
/** Up to B5, a shift to D6 and four notes there, and home. */
const SHIFT_PASSAGE = [74, 78, 81, 79, 81, B5, D6, 85, 86, 88, 81, 78];
const SHIFT_PLACE = SHIFT_PASSAGE.indexOf(D6);
const NOTE_MS = 550;
const TRY_MS = 11_000;

/** Tries at a passage with a shift, each with the four notes after it off by so many cents. */
export function playShiftTries(random: Random, shiftsCents: number[], scatterCents: number) {
  const error = randomNormal.source(random)(0, scatterCents);
  return shiftsCents.flatMap((shiftCents, round) =>
    SHIFT_PASSAGE.map((midi, place): HeardNote => {
      const isShifted = place >= SHIFT_PLACE && place < SHIFT_PLACE + 4;
      const startMs = 1800 + round * TRY_MS + place * NOTE_MS;
      return heardNote(midi, error() + (isShifted ? shiftCents : 0), startMs, NOTE_MS - GAP_MS);
    }),
  );
}

const LONG_ENOUGH_MS = 250;
const isLeap = (midi: number, before: number) => Math.abs(midi - before) >= LEAP_SEMITONES;

type Slide = (midi: number, previousMidi: number, chanceCents: number) => number;

interface Ways extends Partial<Practiser> {
  /** How far from its end a note lands. */
  slide?: Slide;
}

function practise(random: Random, {slide = (_, __, chance) => chance, ...ways}: Ways): HeardNote[] {
  const normal = randomNormal.source(random)(0, 6);
  const {habit = note => note.errorCents} = ways;
  const {notes} = simulatePractice(random, {
    ...MESSY,
    scatterCents: 8,
    ...ways,
    habit: note => (isOpenString(note.midi) ? note.errorCents / 4 : habit(note)),
  });
  return notes.map((note, index) => {
    const slideCents = slide(note.midi, notes[Math.max(0, index - 1)].midi, normal());
    return note.durationMs < LONG_ENOUGH_MS
      ? note
      : {...note, landedCents: note.cents + slideCents};
  });
}

const pupil = (name: string, ways: (random: Random) => Ways): PlacePupil => ({
  name,
  play: random => practise(random, ways(random)),
});

function wanderingHand(): Practiser['habit'] {
  let handCents = 0;
  return ({errorCents}) => (handCents = 0.8 * handCents + 0.6 * errorCents);
}

export const PUPILS_WITH_NO_PLACE: PlacePupil[] = [
  pupil('even scatter', () => ({})),
  pupil('one short passage', () => ({passageCount: 1, mostTries: 4})),
  pupil('a long session', () => ({passageCount: 20, exerciseShare: 0.1, mostTries: 10})),
  pupil('a scatter of 18 cents', () => ({scatterCents: 18})),
  pupil('one note in ten 3 times as wild', random => ({
    habit: ({errorCents}) => errorCents * (random() < 0.1 ? 3 : 1),
  })),
  pupil('a wandering hand', () => ({scatterCents: 10, habit: wanderingHand()})),
  pupil('leaps twice as scattered', () => ({
    habit: note => note.errorCents * (isLeap(note.midi, note.previousMidi) ? 2 : 1),
  })),
  pupil('first tries twice as scattered', () => ({
    habit: ({errorCents, round}) => errorCents * (round === 0 ? 2 : 1),
  })),
  pupil('a hand 20 cents sharp', () => ({habit: ({errorCents}) => errorCents + 20})),
  pupil('a habit of its own for every note', random => {
    const habitsCents = range(128).map(randomNormal.source(random)(0, 3));
    return {habit: ({errorCents, midi}) => errorCents + habitsCents[midi]};
  }),
  pupil('one short passage, with wild notes', random => ({
    passageCount: 1,
    habit: ({errorCents}) => errorCents * (random() < 0.1 ? 3 : 1),
  })),
  pupil('one short passage, with a wandering hand', () => ({
    passageCount: 1,
    scatterCents: 12,
    habit: wanderingHand(),
  })),
  pupil('one landing in ten wild', random => ({
    slide: (_, __, chance) => chance * (random() < 0.1 ? 5 : 1),
  })),
  {name: 'three clean tries at a shift', play: random => playShiftTries(random, [0, 0, 0], 8)},
];

const namesTheShift = (finding: PlaceFinding) =>
  finding.kind === 'place' && finding.midi === D6 && finding.from?.midi === B5 && finding.cents < 0;

/** The first passage is the shift, and the rest is other practice. */
function shiftAmongOthers(random: Random): HeardNote[] {
  const tries = playShiftTries(
    random,
    [0, 0, 0, 0, 0].map(() => between(random, -35, -10)),
    8,
  );
  const rest = practise(random, {}).map(note => ({...note, startMs: note.startMs + 6 * TRY_MS}));
  return [...tries, ...rest];
}

const landsBadly = (name: string, slide: Slide, isRight: PlacePupil['isRight']): PlacePupil => ({
  name,
  isRight,
  play: random => practise(random, {scatterCents: 4, slide, passageCount: 10, exerciseShare: 0.1}),
});

export const PUPILS_WITH_PLACE: PlacePupil[] = [
  ...[3, 6, 9].map(scatterCents => ({
    name: `three tries at −34, −20 and −3, scatter ${scatterCents}`,
    play: (random: Random) => playShiftTries(random, [-34, -20, -3], scatterCents),
    isRight: namesTheShift,
  })),
  {name: 'five short shifts in a whole session', play: shiftAmongOthers, isRight: namesTheShift},
  landsBadly(
    'every finger lands 35 cents flat',
    (_, __, chance) => chance - 35,
    finding => finding.kind === 'landing' && finding.scope === 'all' && finding.side === 'flat',
  ),
  landsBadly(
    'leaps land 25 cents short',
    (midi, before, chance) => chance - (isLeap(midi, before) ? 25 * Math.sign(midi - before) : 0),
    finding => finding.kind === 'landing' && finding.scope === 'leaps',
  ),
  landsBadly(
    'F5 and F♯5 land 25 cents sharp',
    (midi, _, chance) => chance + (midi === F_SHARP5 || midi === F_SHARP5 - 1 ? 25 : 0),
    finding => finding.kind === 'landing' && finding.scope === 'note' && finding.side === 'sharp',
  ),
];

/** The share of sessions in which the fault is named, and in which anything else is. */
export function placeRatesOf({play, isRight}: PlacePupil, sessions: number, firstSeed: number) {
  let [named, extra] = [0, 0];
  for (let seed = firstSeed; seed < firstSeed + sessions; seed++) {
    const findings = placeFindingsIn(play(createRandom(seed)));
    named += Number(findings.some(finding => isRight?.(finding)));
    extra += Number(findings.some(finding => !isRight?.(finding)));
  }
  return {named: named / sessions, extra: extra / sessions};
}

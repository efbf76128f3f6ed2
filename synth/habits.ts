import {randomNormal} from 'd3-random';
import {findingsOf, type Finding} from '../practice/findings';
import {fingerOf, isOpenString, stringOf} from '../practice/music/fingerboard';
import {analyseSession} from '../practice/analysis';
import {LEAP_SEMITONES} from '../practice/analysis/leaps';
import {finish} from '../practice/steps';
import {G_MAJOR_MIDIS, PLAIN_TERMS, simulateNotes, type NoteInContext, type Player} from './player';
import {createRandom, type Random} from './random';

/** A simulated player, and all that should be said to them. */
export interface Pupil {
  name: string;
  play: (random: Random) => Partial<Player>;
  /** Each as `kind`, `kind midi` or `finger number`, in alphabetical order. */
  expected: string[];
}

const F_SHARP_5 = 78;
const ONE_NOTE = {midi: F_SHARP_5, times: 15};
const E_FLAT_MAJOR = [
  55, 56, 58, 60, 62, 63, 65, 67, 68, 70, 72, 74, 75, 77, 79, 80, 82, 84, 86, 87,
];
const FIRST_POSITION = {midis: G_MAJOR_MIDIS.filter(midi => midi <= 83)};
const CHAIN_FROM_C = [0, 7, 2, 9, 4, 11, 6];
const CHAIN_FROM_A_FLAT = [8, 3, 10, 5, 0, 7, 2];

const offsetBy =
  (offsetOf: (note: NoteInContext) => number, more: Partial<Player> = {}) =>
  () => ({
    habit: (note: NoteInContext) => note.errorCents + offsetOf(note),
    ...more,
  });
const wider = (
  factor: number,
  when: (note: NoteInContext) => boolean,
  more: Partial<Player> = {},
) => offsetBy(note => (when(note) ? (factor - 1) * note.errorCents : 0), more);
const isFeatured = ({midi}: NoteInContext) => midi === F_SHARP_5;
const isLeap = ({midi, previousMidi}: NoteInContext) =>
  Math.abs(midi - previousMidi) >= LEAP_SEMITONES;
const pureFifths = (chain: number[], firstFromA: number) => (note: NoteInContext) =>
  1.955 * (firstFromA + chain.indexOf(note.midi % 12));

/** Half of the variance comes from a hand that wanders, and remembers about ten notes. */
function wandering(random: Random): Partial<Player> {
  const normal = randomNormal.source(random)(0, 8);
  let hand = normal();
  return {
    habit: ({errorCents}) => {
      hand = 0.9 * hand + Math.sqrt(1 - 0.9 ** 2) * normal();
      return Math.SQRT1_2 * (errorCents + hand);
    },
  };
}

export const PUPILS_WITHOUT_HABIT: Pupil[] = [
  {name: 'no habit', play: () => ({})},
  {name: 'no habit, 30 notes', play: () => ({noteCount: 30})},
  {name: 'no habit, 3,000 notes', play: () => ({noteCount: 3000})},
  {name: 'no habit, a scatter of 20 cents', play: () => ({scatterCents: 20})},
  {
    name: 'one note in ten is 3 times as wild',
    play: (random: Random) => wider(3, () => random() < 0.1)(),
  },
  {name: 'open strings as unsteady as the fingers', play: () => ({openScatterCents: Infinity})},
  {name: 'a wandering hand', play: wandering},
  {name: 'no habit, in first position', play: () => FIRST_POSITION},
  {name: 'no habit, 60 notes in first position', play: () => ({...FIRST_POSITION, noteCount: 60})},
].map(pupil => ({...pupil, expected: []}));

export const PUPILS_WITH_HABIT: Pupil[] = [
  {
    name: 'one note, played 15 times, 12 cents sharp',
    play: offsetBy(note => (isFeatured(note) ? 12 : 0), {featured: ONE_NOTE}),
    expected: ['biasedNote 78'],
  },
  {
    name: 'one note, played 30 times, 2.5 times as scattered',
    play: wider(2.5, isFeatured, {featured: {...ONE_NOTE, times: 30}}),
    expected: ['scatteredNote 78'],
  },
  {
    name: 'one note, played 40 times, 18 cents flat from above',
    play: offsetBy(note => (isFeatured(note) && note.previousMidi > note.midi ? -18 : 0), {
      featured: {...ONE_NOTE, times: 40},
    }),
    expected: ['approach 78'],
  },
  {
    name: 'leaps twice as scattered',
    play: wider(2, isLeap),
    expected: ['leaps'],
  },
  {
    name: 'quick notes twice as scattered',
    play: wider(2, note => note.durationMs < 200),
    expected: ['quickNotes'],
  },
  {
    name: 'a scatter that doubles through 1,000 notes',
    play: offsetBy(note => note.progress * note.errorCents, {noteCount: 1000}),
    expected: ['tiring'],
  },
  {name: 'a drift of 15 cents', play: offsetBy(note => 15 * note.progress), expected: ['drift']},
  {
    name: '10 cents flat coming down',
    play: offsetBy(note => (note.previousMidi > note.midi && !isOpenString(note.midi) ? -10 : 0)),
    expected: ['descending'],
  },
  {name: 'tuned 8 cents sharp', play: offsetBy(() => 8), expected: ['tuningOffset']},
  {
    name: 'tuned 8 cents sharp, and one note 14 flat of that',
    play: offsetBy(note => (isFeatured(note) ? -6 : 8), {featured: ONE_NOTE}),
    expected: ['biasedNote 78', 'tuningOffset'],
  },
  {
    name: 'true strings, and fingers 12 cents sharp',
    play: offsetBy(({midi}) => (stringOf(midi) === midi ? 0 : 12)),
    expected: ['handPosition'],
  },
  {
    name: 'the 1st finger 15 cents flat, in 100 notes',
    play: offsetBy(({midi}) => (fingerOf(midi) === 1 ? -15 : 0), {
      ...FIRST_POSITION,
      noteCount: 100,
    }),
    expected: ['finger 1'],
  },
  {
    name: 'the 3rd finger 60 cents sharp',
    play: offsetBy(({midi}) => (fingerOf(midi) === 3 ? 60 : 0), FIRST_POSITION),
    expected: ['finger 3'],
  },
  {
    name: 'the D string and its notes 15 cents flat',
    play: offsetBy(({midi}) => (stringOf(midi) === 62 ? -15 : 0)),
    expected: ['openString 62'],
  },
  {
    name: 'pure fifths in G major',
    play: offsetBy(pureFifths(CHAIN_FROM_C, -3)),
    expected: ['pythagorean'],
  },
  {
    name: 'pure fifths in E♭ major',
    play: offsetBy(pureFifths(CHAIN_FROM_A_FLAT, -7), {midis: E_FLAT_MAJOR}),
    expected: ['pythagorean'],
  },
];

export const tagOf = (finding: Finding): string =>
  finding.kind === 'finger'
    ? `finger ${finding.finger}`
    : 'midi' in finding
      ? `${finding.kind} ${finding.midi}`
      : finding.kind;

/** The shares of sessions in which all that is expected is said, and in which anything else is. */
export function ratesOf({play, expected}: Pupil, sessionCount: number, seed: number) {
  const random = createRandom(seed);
  let named = 0;
  let extra = 0;
  for (let session = 0; session < sessionCount; session++) {
    const tags = finish(
      findingsOf(
        finish(
          analyseSession(
            PLAIN_TERMS,
            simulateNotes(random, {openScatterCents: 2.5, ...play(random)}),
          ),
        ),
      ),
    ).map(tagOf);
    named += Number(expected.every(tag => tags.includes(tag)));
    extra += Number(tags.some(tag => !expected.includes(tag)));
  }
  return {named: named / sessionCount, extra: extra / sessionCount};
}

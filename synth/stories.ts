import {range} from 'd3-array';
import {randomNormal} from 'd3-random';
import {normal} from 'jstat';
import {heightOf} from '../practice/trends/regression';
import type {VerdictKind} from '../practice/trends/verdict';
import type {Plan} from './progress';
import type {Random} from './random';

/** A history whose truth is known, against which the verdict of Trends is measured. */
export interface Story {
  name: string;
  /** The verdicts that tell the change rightly, the best first. None, if nothing changed. */
  truth: VerdictKind[];
  plans: (random: Random) => Plan[];
  /** Its truth lies in the tuning or the settings, so every note has to be played and read. */
  needsNotes?: boolean;
}

/** The scatter that puts this percentage of notes within 10 cents. */
export const scatterFor = (accuracy: number): number => 10 / normal.inv(0.5 + accuracy / 200, 0, 1);

export const times = (count: number, planOf: (index: number) => Plan): Plan[] =>
  range(count).map(index => ({label: 'Scales', ...planOf(index)}));

/** The accuracy on each of so many days. */
type Shape = (day: number) => number;

const playing = (days: number, shape: Shape, more: (day: number) => Plan = () => ({})) =>
  times(days, day => ({scatterCents: scatterFor(shape(day)), ...more(day)}));

/** From 0 until the first day to 1 from the second. */
const rise = (day: number, from: number, to: number) => heightOf({from, to}, day);
const learning = (day: number, days: number) => 1 - Math.exp(-day / days);

const THREE_PIECES = [
  {label: 'Scales', difficulty: 0.8},
  {label: 'Etude', difficulty: 1},
  {label: 'Concerto', difficulty: 1.3},
];

const inTurn = (plans: Plan[]): Plan[] =>
  plans.map(({scatterCents = 8, ...plan}, index) => {
    const {label, difficulty} = THREE_PIECES[index % THREE_PIECES.length];
    return {...plan, label, scatterCents: scatterCents * difficulty};
  });

/** Gives each day a form, of which `carriedOver` lasts into the next. All its sessions share it. */
function inSpells(random: Random, plans: Plan[], carriedOver: number, variation = 0.05): Plan[] {
  const anyForm = randomNormal.source(random)(0, variation);
  let form = anyForm();
  return plans.map(({scatterCents = 8, ...plan}, index) => {
    if (plan.day === undefined || plan.day !== plans[index - 1]?.day) {
      form = carriedOver * form + Math.sqrt(1 - carriedOver ** 2) * anyForm();
    }
    return {...plan, scatterCents: scatterCents * Math.exp(form), dayToDayVariation: 0};
  });
}

const story = (truth: VerdictKind[], name: string, plans: Story['plans']): Story => ({
  name,
  truth,
  plans,
});
const ONGOING_GAIN: VerdictKind[] = ['improving', 'improved'];
const PAST_GAIN: VerdictKind[] = ['improved', 'improving'];
const ONGOING_LOSS: VerdictKind[] = ['slipping', 'slipped'];
const PAST_LOSS: VerdictKind[] = ['slipped', 'slipping'];

/** The method's constants were chosen on these. */
export const STORIES: Story[] = [
  ...[79, 69].map(from =>
    story(ONGOING_GAIN, `gains 10 points in 20 sessions, from ${from} %`, () =>
      playing(20, day => from + 10 * rise(day, 0, 19)),
    ),
  ),
  story(ONGOING_GAIN, 'gains 10 points in 20 sessions, on three pieces in turn', () =>
    inTurn(playing(20, day => 79 + 10 * rise(day, 0, 19))),
  ),
  story(ONGOING_LOSS, 'loses 10 points in 20 sessions', () =>
    playing(20, day => 79 - 10 * rise(day, 0, 19)),
  ),
  story(ONGOING_GAIN, 'gains 10 points evenly over 90 days', () =>
    playing(90, day => 60 + 10 * rise(day, 0, 89)),
  ),
  story(PAST_GAIN, 'gains 10 points in two weeks, and holds them to day 90', () =>
    playing(90, day => 60 + 10 * rise(day, 0, 14)),
  ),
  story(PAST_GAIN, 'learns 10 points, half of them in the first week, of 90 days', () =>
    playing(90, day => 70 + 10 * learning(day, 10)),
  ),
  story(PAST_GAIN, 'steps up 10 points on day 45 of 90', () =>
    playing(90, day => (day < 45 ? 50 : 60)),
  ),
  story(ONGOING_GAIN, 'steps up 10 points for the last 15 of 90 days', () =>
    playing(90, day => (day < 75 ? 65 : 75)),
  ),
  story(ONGOING_LOSS, 'steps down 10 points for the last 7 of 45 days', () =>
    playing(45, day => (day < 38 ? 75 : 65)),
  ),
  story(['relapsed', 'slipping'], 'gains 10 points, and loses them in the last 15 of 90 days', () =>
    playing(90, day => 65 + 10 * (rise(day, 10, 40) - rise(day, 74, 75))),
  ),
  story(['relapsed', 'slipping'], 'learns 40 points, and loses 10 in the last 10 of 90 days', () =>
    playing(90, day => 43 + 42 * learning(day, 12) - 10 * rise(day, 79, 80)),
  ),
  story(
    ['recovered', 'improving'],
    'rises, falls, and wins 10 points in the last 12 of 90 days',
    () =>
      playing(
        90,
        day => 50 + 30 * (rise(day, 20, 21) - rise(day, 45, 46)) + 10 * rise(day, 77, 78),
      ),
  ),
  story(PAST_LOSS, 'is 10 points worse after a month off, for 30 days', () =>
    playing(
      60,
      day => (day < 30 ? 75 : 65),
      day => ({day: day < 30 ? day : day + 30}),
    ),
  ),
  story(PAST_GAIN, 'steps up 10 points on day 30 of 90, amid good and bad spells', random =>
    inSpells(
      random,
      playing(90, day => (day < 30 ? 65 : 75)),
      0.5,
    ),
  ),
  ...[6, 20, 90, 400].map(days =>
    story([], `stays the same for ${days} sessions`, () => times(days, () => ({}))),
  ),
  story(ONGOING_LOSS, 'steps down 10 points for the last 12 days of a year', () =>
    playing(365, day => (day < 353 ? 75 : 65)),
  ),
  story(ONGOING_GAIN, 'gains 10 points evenly over a year', () =>
    playing(365, day => 60 + 10 * rise(day, 0, 364)),
  ),
  story([], 'has strong spells over a year', random =>
    inSpells(
      random,
      times(365, () => ({})),
      0.5,
      0.1,
    ),
  ),
  story([], 'switches to an easier piece', () =>
    times(20, index => (index < 10 ? {label: 'Concerto', scatterCents: 12} : {})),
  ),
  story([], 'mixes sessions of 5 and 600 notes', random =>
    times(20, () => ({noteCount: random() < 0.4 ? 5 : 600})),
  ),
  story([], 'varies by 20 % from day to day', () => times(20, () => ({dayToDayVariation: 0.2}))),
  story([], "plays three pieces a day for 10 days, all in that day's form", random =>
    inSpells(random, inTurn(times(30, index => ({day: Math.floor(index / 3)}))), 0),
  ),
  story([], 'has good and bad spells over 60 days', random =>
    inSpells(
      random,
      times(60, () => ({})),
      0.5,
    ),
  ),
  story([], 'has a dreadful day now and then, over 45 days', random =>
    times(45, () => ({scatterCents: random() < 0.06 ? 16 : 8})),
  ),
  story([], 'has long, strong spells over 90 days', random =>
    inSpells(
      random,
      times(90, () => ({})),
      0.7,
      0.08,
    ),
  ),
  story([], 'ends 30 days on one dreadful day', () =>
    times(30, day => ({scatterCents: day === 29 ? 18 : 8})),
  ),
  ...[
    story([], 'widens the tolerance from 10 to 20', () =>
      times(20, index => ({toleranceCents: index < 10 ? 10 : 20})),
    ),
    story([], 'sets A4 to the 442 that the violin was tuned to all along', () =>
      times(20, index => (index < 10 ? {habit: note => note.errorCents + 7.9} : {a4Hz: 442})),
    ),
    story([], 'tunes the violin better and better', () =>
      times(20, index => ({habit: note => note.errorCents + index - 20})),
    ),
  ].map(each => ({...each, needsNotes: true})),
];

/** No constant of the method was chosen on these. */
export const STORIES_KEPT_ASIDE: Story[] = [
  story(PAST_GAIN, 'gains 10 points along an S-curve, in 60 days', () =>
    playing(60, day => 55 + 10 / (1 + Math.exp((22 - day) / 4))),
  ),
  story(ONGOING_GAIN, 'climbs 10 points in three steps, over 75 days', () =>
    playing(75, day => 72 + (10 / 3) * Math.floor(day / 21)),
  ),
  story(ONGOING_GAIN, 'rests on a plateau for 60 days, then gains 10 points in 30', () =>
    playing(90, day => 45 + 10 * rise(day, 59, 89)),
  ),
  story(PAST_GAIN, 'steps up 10 points on day 12 of 30', () =>
    playing(30, day => (day < 12 ? 70 : 80)),
  ),
  story(ONGOING_LOSS, 'fades by 10 points over the last 20 of 60 days', () =>
    playing(60, day => 85 - 10 * rise(day, 39, 59)),
  ),
  story(['recovered', 'improving'], 'drops 10 points for 25 of 80 days, and wins them back', () =>
    playing(80, day => 78 - 10 * (rise(day, 24, 25) - rise(day, 50, 56))),
  ),
  story(['relapsed', 'slipping'], 'gains 10 points and loses them evenly, over 90 days', () =>
    playing(90, day => 70 + 10 * (rise(day, 0, 45) - rise(day, 45, 89))),
  ),
  story(PAST_GAIN, 'learns 10 points on three pieces in turn, in 90 days', () =>
    inTurn(playing(90, day => 68 + 10 * learning(day, 15))),
  ),
  story(PAST_GAIN, 'steps up 10 points half-way, playing twice a week for 20 weeks', random =>
    playing(
      40,
      index => (index < 20 ? 60 : 70),
      index => ({day: Math.floor(3.5 * index), noteCount: 100 + Math.floor(600 * random())}),
    ),
  ),
  story(PAST_GAIN, 'learns 10 points in the first months of two years', () =>
    playing(730, day => 60 + 10 * learning(day, 40)),
  ),
  story([], 'has spells on three pieces in turn, over 50 days', random =>
    inSpells(random, inTurn(times(50, () => ({}))), 0.55, 0.06),
  ),
  story([], 'is wildly uneven for 14 days of short sessions', () =>
    times(14, () => ({noteCount: 60, dayToDayVariation: 0.15})),
  ),
  story([], 'plays worse at weekends, for 8 weeks', () =>
    times(56, day => ({scatterCents: day % 7 > 4 ? 10 : 8})),
  ),
  story([], 'takes up a new piece of any difficulty every 10 days', random => {
    const scatters = range(6).map(() => 6 + 8 * random());
    return times(60, day => {
      const piece = Math.floor(day / 10);
      return {label: `Study ${piece}`, scatterCents: scatters[piece]};
    });
  }),
  story([], 'plays ever shorter sessions, from 600 notes to 20', () =>
    times(30, day => ({noteCount: 600 - 20 * day})),
  ),
  story([], 'mixes three pieces at random without labels, for 60 days', random =>
    times(60, () => ({
      label: '',
      scatterCents: 8 * THREE_PIECES[Math.floor(3 * random())].difficulty,
    })),
  ),
];

/** Here a change and a spell look too much alike for both targets to be met. */
export const STORIES_PAST_THE_LIMIT: Story[] = [
  story(PAST_GAIN, 'learns 10 points, half of them in the first 4 of 30 days', () =>
    playing(30, day => 60 + 10 * learning(day, 5)),
  ),
  story(PAST_GAIN, 'gains 10 points in two weeks of 90 days that vary by 10 %', () =>
    playing(
      90,
      day => 60 + 10 * rise(day, 0, 14),
      () => ({dayToDayVariation: 0.1}),
    ),
  ),
  story([], 'has strong spells over 30 days', random =>
    inSpells(
      random,
      times(30, () => ({})),
      0.4,
      0.1,
    ),
  ),
  story([], 'begins 25 days with two dreadful ones', () =>
    times(25, day => ({scatterCents: day < 2 ? 14 : 8})),
  ),
];

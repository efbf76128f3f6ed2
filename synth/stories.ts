import {range} from 'd3-array';
import {randomNormal} from 'd3-random';
import {normal} from 'jstat';
import type {HeardNote} from '../pitch';
import {clamp} from '../practice/statistics/clamp';
import type {VerdictKind} from '../practice/trends/verdict';
import type {Occasion} from './playedSession';
import type {Player} from './player';
import type {Random} from './random';

/** A session of one piece, whose id is taken as known. There is one a day, unless `day` says otherwise. */
export type Plan = Partial<Player> &
  Omit<Occasion, 'id' | 'start'> & {day?: number; piece?: string; notes?: HeardNote[]};

/** A history whose truth is known, against which the verdict of Trends is measured. */
export interface Story {
  name: string;
  /** The verdicts that tell the change rightly, the best first. None, if nothing changed. */
  truth: VerdictKind[];
  plans: (random: Random) => Plan[];
}

/** The scatter that puts this percentage of notes within 10 cents. */
const scatterFor = (accuracy: number): number => 10 / normal.inv(0.5 + accuracy / 200, 0, 1);

export const times = (count: number, planOf: (index: number) => Plan): Plan[] =>
  range(count).map(index => ({piece: 'Scales', ...planOf(index)}));

/** The accuracy on each of so many days. */
type Shape = (day: number) => number;

export const playing = (days: number, shape: Shape, more: (day: number) => Plan = () => ({})) =>
  times(days, day => ({scatterCents: scatterFor(shape(day)), ...more(day)}));

/** From 0 until the first day to 1 from the second. */
export const rise = (day: number, from: number, to: number) =>
  clamp((day - from) / (to - from), 0, 1);
export const learning = (day: number, days: number) => 1 - Math.exp(-day / days);

const THREE_PIECES = [
  {piece: 'Scales', difficulty: 0.8},
  {piece: 'Etude', difficulty: 1},
  {piece: 'Concerto', difficulty: 1.3},
];

export const inTurn = (plans: Plan[]): Plan[] =>
  plans.map(({scatterCents = 8, ...plan}, index) => {
    const {piece, difficulty} = THREE_PIECES[index % THREE_PIECES.length];
    return {...plan, piece, scatterCents: scatterCents * difficulty};
  });

/** Every piece is played every day, and each fortnight brings a harder one. */
export const growing = (plans: Plan[]): Plan[] =>
  plans.flatMap(({scatterCents = 8, ...plan}, day) =>
    range(1 + Math.floor(day / 15)).map(piece => ({
      ...plan,
      day,
      piece: `Study ${piece}`,
      noteCount: 150,
      scatterCents: scatterCents * (1 + piece / 10),
    })),
  );

/** Gives each day a form, of which `carriedOver` lasts into the next. All its sessions share it. */
export function inSpells(
  random: Random,
  plans: Plan[],
  carriedOver: number,
  variation = 0.05,
): Plan[] {
  const anyForm = randomNormal.source(random)(0, variation);
  let form = anyForm();
  return plans.map(({scatterCents = 8, ...plan}, index) => {
    if (plan.day === undefined || plan.day !== plans[index - 1]?.day) {
      form = carriedOver * form + Math.sqrt(1 - carriedOver ** 2) * anyForm();
    }
    return {...plan, scatterCents: scatterCents * Math.exp(form), dayToDayVariation: 0};
  });
}

export const story = (truth: VerdictKind[], name: string, plans: Story['plans']): Story => ({
  name,
  truth,
  plans,
});

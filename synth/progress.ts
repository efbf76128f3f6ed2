import {randomNormal} from 'd3-random';
import type {Session} from '../practice/session';
import {pointsOf} from '../practice/trends/points';
import {verdictOf, type Verdict} from '../practice/trends/verdict';
import {playedSession, type Occasion} from './playedSession';
import {simulateNotes, type Player} from './player';
import {createRandom, type Random} from './random';

/** What a player does in each of a run of sessions: one a day, unless `day` says otherwise. */
type Plan = Partial<Player> & Omit<Occasion, 'id' | 'start'> & {day?: number};

export function simulateSessions(random: Random, plans: readonly Plan[]): Session[] {
  return plans.map((plan, index) => {
    const start = new Date(2026, 0, 5 + (plan.day ?? index), 8, 0, index);
    return playedSession(simulateNotes(random, plan), {...plan, start});
  });
}

const times = (count: number, planOf: (index: number) => Plan): Plan[] =>
  Array.from({length: count}, (_, index) => ({label: 'Scales', ...planOf(index)}));

/** At ±10 cents, these scatters put 68.9, 78.9 and 88.9 % of the notes in tune. */
const SCATTER_CENTS = {worse: 9.87, plain: 8, better: 6.28};
const PIECES = [
  {label: 'Scales', difficulty: 0.8},
  {label: 'Etude', difficulty: 1},
  {label: 'Concerto', difficulty: 1.3},
];

const steadily = (from: number, to: number) => (index: number) => from + ((to - from) * index) / 19;
const gaining = steadily(SCATTER_CENTS.plain, SCATTER_CENTS.better);
const catchingUp = steadily(SCATTER_CENTS.worse, SCATTER_CENTS.plain);

/** A day's form, as a factor on the scatter, of which `carriedOver` lasts into the next day. */
function forms(random: Random, days: number, carriedOver: number): number[] {
  const normal = randomNormal.source(random)(0, 0.05);
  let form = normal();
  return Array.from({length: days}, () => {
    form = carriedOver * form + Math.sqrt(1 - carriedOver ** 2) * normal();
    return Math.exp(form);
  });
}

interface Story {
  name: string;
  truth: 'improving' | 'slipping' | 'unchanged';
  plans: (random: Random) => Plan[];
}

/** Histories whose truth is known, against which the verdict of Trends is measured. */
export const STORIES: Story[] = [
  {
    name: 'gains 10 points in 20 sessions, from 79 %',
    truth: 'improving',
    plans: () => times(20, index => ({scatterCents: gaining(index)})),
  },
  {
    name: 'gains 10 points in 20 sessions, from 69 %',
    truth: 'improving',
    plans: () => times(20, index => ({scatterCents: catchingUp(index)})),
  },
  {
    name: 'gains 10 points in 20 sessions, on three pieces in turn',
    truth: 'improving',
    plans: () =>
      times(20, index => {
        const {label, difficulty} = PIECES[index % 3];
        return {label, scatterCents: gaining(index) * difficulty};
      }),
  },
  {
    name: 'loses 10 points in 20 sessions',
    truth: 'slipping',
    plans: () => times(20, index => ({scatterCents: catchingUp(19 - index)})),
  },
  {name: 'stays the same for 20 sessions', truth: 'unchanged', plans: () => times(20, () => ({}))},
  {name: 'stays the same for 6 sessions', truth: 'unchanged', plans: () => times(6, () => ({}))},
  {
    name: 'switches to an easier piece',
    truth: 'unchanged',
    plans: () => times(20, index => (index < 10 ? {label: 'Concerto', scatterCents: 12} : {})),
  },
  {
    name: 'widens the tolerance from 10 to 20',
    truth: 'unchanged',
    plans: () => times(20, index => ({toleranceCents: index < 10 ? 10 : 20})),
  },
  {
    name: 'sets A4 to the 442 that the violin was tuned to all along',
    truth: 'unchanged',
    plans: () =>
      times(20, index => (index < 10 ? {habit: note => note.errorCents + 7.9} : {a4Hz: 442})),
  },
  {
    name: 'mixes sessions of 5 and 600 notes',
    truth: 'unchanged',
    plans: random => times(20, () => ({noteCount: random() < 0.4 ? 5 : 600})),
  },
  {
    name: 'varies by 20 % from day to day',
    truth: 'unchanged',
    plans: () => times(20, () => ({dayToDayVariation: 0.2})),
  },
  {
    name: "plays three pieces a day for 10 days, all in that day's form",
    truth: 'unchanged',
    plans: random => {
      const form = forms(random, 10, 0);
      return times(30, index => {
        const {label, difficulty} = PIECES[index % 3];
        const day = Math.floor(index / 3);
        return {label, day, scatterCents: 8 * difficulty * form[day], dayToDayVariation: 0};
      });
    },
  },
  {
    name: 'has good and bad spells over 60 days',
    truth: 'unchanged',
    plans: random => {
      const form = forms(random, 60, 0.5);
      return times(60, index => ({scatterCents: 8 * form[index], dayToDayVariation: 0}));
    },
  },
];

/** The percentage of so many tellings of a story that gets each verdict. */
export function verdictShares(story: Story, histories: number, seed: number) {
  const random = createRandom(seed);
  const verdicts = Array.from({length: histories}, () =>
    verdictOf(pointsOf(simulateSessions(random, story.plans(random)))),
  );
  const shareOf = (kind: Verdict['kind']) =>
    (100 * verdicts.filter(verdict => verdict.kind === kind).length) / histories;
  return {
    improving: shareOf('improving'),
    steady: shareOf('steady'),
    slipping: shareOf('slipping'),
    tooEarly: shareOf('tooEarly'),
  };
}

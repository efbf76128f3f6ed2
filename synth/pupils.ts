import {mean, range, sum} from 'd3-array';
import {randomNormal} from 'd3-random';
import {clamp} from '../practice/statistics/clamp';
import type {Plan} from './progress';
import {between, createRandom, type Random} from './random';
import {scatterFor, type Story} from './stories';

/** Points of accuracy won, from the start of the period (0) to its end (1). */
interface Course {
  name: string;
  pointsAt: (time: number) => number;
  /** Where the last change is measured from, if another came before it. */
  turn?: number;
  /** Nothing is played for three weeks here. */
  breakAt?: number;
}

const rise = (time: number, from: number, length: number) => clamp((time - from) / length, 0, 1);
const percent = (share: number) => `${Math.round(100 * share)} %`;

/** Each is a change of ten points. `at` and `pace` lie between 0 and 1. */
const COURSES: ((at: number, pace: number) => Course)[] = [
  () => ({name: 'evenly', pointsAt: time => 10 * time}),
  at => ({name: `in a step at ${percent(at)}`, pointsAt: time => (time < at ? 0 : 10)}),
  (at, pace) => ({
    name: `from ${percent(at * (1 - pace))} for ${percent(pace)}`,
    pointsAt: time => 10 * rise(time, at * (1 - pace), pace),
  }),
  (_, pace) => ({
    name: `along a learning curve, half by ${percent(pace / 3)}`,
    pointsAt: time => (10 * (1 - 2 ** ((-3 * time) / pace))) / (1 - 2 ** (-3 / pace)),
  }),
  () => ({name: 'by a power law', pointsAt: time => (10 * Math.log1p(15 * time)) / Math.log(16)}),
  at => ({
    name: `along an S-curve round ${percent(0.2 + 0.6 * at)}`,
    pointsAt: time => 10 / (1 + Math.exp(25 * (0.2 + 0.6 * at - time))),
  }),
  () => ({name: 'ever faster', pointsAt: time => 10 * time ** 3}),
  at => ({name: 'over a break', breakAt: at, pointsAt: time => (time < at ? 0 : 10)}),
  (at, pace) => ({
    name: `at ${percent(0.55 + at / 3)}, after ${Math.round(10 + 20 * pace)} the other way`,
    turn: 0.35,
    pointsAt: time =>
      (time < 0.55 + at / 3 ? 0 : 10) + (10 + 20 * pace) * (1 - rise(time, 0.1, 0.25)),
  }),
  at => ({
    name: 'back, after a break that undid them',
    turn: 0.2 + at / 3,
    breakAt: 0.2 + at / 3,
    pointsAt: time => (time < 0.2 + at / 3 ? 10 : 10 * rise(time, 0.3 + at / 3, 0.25)),
  }),
];

/** A day's form scales its scatter. `carriedOver` of it lasts into the next day of practice. */
const FORMS = [
  {name: 'even days', variation: 0.02},
  {name: 'usual days', variation: 0.05},
  {name: 'usual days', variation: 0.05},
  {name: 'uneven days', variation: 0.1},
  {name: 'spells', variation: 0.06, carriedOver: 0.5},
  {name: 'heavy-tailed days', variation: 0.07, isHeavyTailed: true},
  {name: 'dreadful days', variation: 0.05, dreadfulShare: 0.05},
];

/** What is judged: the difficulty of each piece played on a day, and its share of the notes. */
const SUBJECTS = [
  {name: 'one piece', piecesOn: () => [1]},
  {name: 'one piece', piecesOn: () => [1]},
  {name: 'three pieces in turn', piecesOn: (index: number) => [[0.8, 1, 1.3][index % 3]]},
  {name: 'three pieces a day', piecesOn: () => [0.8, 1, 1.3]},
  {
    name: 'a harder piece joining',
    piecesOn: (_: number, time: number) => (time < 0.5 ? [1] : [1, 1.4]),
  },
  {name: 'one note', piecesOn: () => [1], noteShare: 0.1},
];

const PERIODS_DAYS = [14, 21, 30, 30, 45, 60, 90, 90, 180, 365];
const DAYS_A_WEEK = [7, 7, 5, 2];
const NOTE_COUNTS = [100, 300, 300, 1000];
const BREAK_DAYS = 21;
/** The relative variance of the size of a normally scattered error, for each note played. */
const NOTE_VARIANCE = (Math.PI / 2 - 1) / 0.8;

export interface Pupil extends Story {
  /** The last change in standard errors, for someone who knows its shape and the noise. */
  clarity: number;
}

function pupilOf(design: Random, changes: boolean): Pupil {
  const pick = <Each>(all: readonly Each[]) => all[Math.floor(design() * all.length)];
  const course = pick(COURSES)(between(design, 0.1, 0.9), between(design, 0.15, 0.8));
  const [form, subject, notes] = [pick(FORMS), pick(SUBJECTS), pick(NOTE_COUNTS)];
  const period = pick(PERIODS_DAYS);
  const daysAWeek = period < 45 ? 7 : pick(DAYS_A_WEEK);
  const sign = changes ? pick([1, 1, -1]) : 0;
  const accuracy = Math.round(between(design, 40, course.turn ? 62 : 82));
  const {variation, carriedOver = 0, isHeavyTailed, dreadfulShare = 0} = form;

  const count = Math.round((period * daysAWeek) / 7);
  const days = range(count).map(index => {
    const time = index / (count - 1);
    const pause = time < (course.breakAt ?? Infinity) ? 0 : BREAK_DAYS;
    return {
      time,
      day: Math.floor((7 * index) / daysAWeek) + pause,
      scatterCents: scatterFor(accuracy + sign * course.pointsAt(time)),
      noteCount: notes * (subject.noteShare ?? 1) * between(design, 0.5, 1.5),
    };
  });

  function plans(random: Random): Plan[] {
    const normal = randomNormal.source(random)();
    let today = normal();
    return days.flatMap(({time, day, scatterCents, noteCount}, index) => {
      today = carriedOver * today + Math.sqrt(1 - carriedOver ** 2) * normal();
      // Student's t with three degrees of freedom, at unit variance.
      const tail = isHeavyTailed ? 1 / Math.hypot(normal(), normal(), normal()) : 1;
      const dread = random() < dreadfulShare ? between(random, 1.4, 2) : 1;
      return subject.piecesOn(index, time).map((difficulty, _, all) => ({
        day,
        label: `Piece ${difficulty}`,
        noteCount: noteCount / all.length,
        scatterCents: scatterCents * difficulty * dread * Math.exp(variation * today * tail),
        dayToDayVariation: 0,
      }));
    });
  }

  const since = days
    .filter(({time}) => time >= (course.turn ?? 0))
    .map(({scatterCents, noteCount}) => ({
      level: Math.log(scatterCents),
      variance: NOTE_VARIANCE / noteCount + variation ** 2,
    }));
  const usual = mean(since, each => each.level) ?? 0;
  const contrast = since.map(({level, variance}) => (level - usual) / variance);
  const signal = sum(since, ({level}, at) => contrast[at] * (level - usual));
  const ofSpells = sum(contrast, (one, at) =>
    sum(contrast.slice(0, at), (other, before) => one * other * carriedOver ** (at - before)),
  );

  const [plain, turned]: Story['truth'][] =
    sign > 0 ? [['improving', 'improved'], ['recovered']] : [['slipping', 'slipped'], ['relapsed']];
  const change = changes ? `${sign > 0 ? 'gains' : 'loses'} ${course.name}` : 'stays the same';
  return {
    name: `${change}: ${period} days, ${daysAWeek} a week, ${notes} notes, ${subject.name}, ${accuracy} %, ${form.name}`,
    truth: changes ? [...(course.turn ? turned : []), ...plain] : [],
    plans,
    clarity: changes ? signal / Math.sqrt(signal + 2 * variation ** 2 * ofSpells) : 0,
  };
}

/** Pupils drawn by lot, so that nobody picks easy ones. Two in three change by ten points. */
export function pupilsOf(count: number, seed: number): Pupil[] {
  const design = createRandom(seed);
  return range(count).map(index => pupilOf(design, index % 3 > 0));
}

/** The method was made on the first lot, and the second was drawn only when it was done. */
export const PUPIL_SEEDS = {seen: 2701, keptAside: 5583};

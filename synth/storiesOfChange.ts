import type {VerdictKind} from '../practice/trends/verdict';
import {growing, inSpells, inTurn, learning, playing, rise, story, type Story} from './stories';

const ONGOING_GAIN: VerdictKind[] = ['improving', 'improved'];
const PAST_GAIN: VerdictKind[] = ['improved', 'improving'];
const ONGOING_LOSS: VerdictKind[] = ['slipping', 'slipped'];
const PAST_LOSS: VerdictKind[] = ['slipped', 'slipping'];

export const STORIES_OF_CHANGE: Story[] = [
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
  story(ONGOING_LOSS, 'steps down 10 points for the last 12 days of a year', () =>
    playing(365, day => (day < 353 ? 75 : 65)),
  ),
  story(ONGOING_GAIN, 'gains 10 points evenly over a year', () =>
    playing(365, day => 60 + 10 * rise(day, 0, 364)),
  ),
  story(ONGOING_GAIN, 'gains 10 points in 60 days, and adds a piece every 15', random =>
    inSpells(random, growing(playing(60, day => 60 + 10 * rise(day, 0, 59))), 0),
  ),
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
];

/** These look too much like spells or dreadful days to be named nine times in ten. */
export const STORIES_OF_FAINT_CHANGE: Story[] = [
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
];

import {range} from 'd3-array';
import {growing, inSpells, inTurn, story, times, type Story} from './stories';

export const STORIES_OF_NO_CHANGE: Story[] = [
  ...[6, 20, 90, 400].map(days =>
    story([], `stays the same for ${days} sessions`, () => times(days, () => ({}))),
  ),
  story([], 'has strong spells over a year', random =>
    inSpells(
      random,
      times(365, () => ({})),
      0.5,
      0.1,
    ),
  ),
  story([], 'adds a piece every 15 of 60 days, amid spells', random =>
    inSpells(random, growing(times(60, () => ({}))), 0.5),
  ),
  story([], 'adds a piece every 15 of 60 days, and each has days of its own', () =>
    growing(times(60, () => ({dayToDayVariation: 0.1}))),
  ),
  ...[5, 7].map(days =>
    story([], `varies by 20 % over only ${days} days`, () =>
      times(days, () => ({dayToDayVariation: 0.2})),
    ),
  ),
  story([], 'switches to an easier piece', () =>
    times(20, index => (index < 10 ? {piece: 'Concerto', scatterCents: 12} : {})),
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
      return {piece: `Study ${piece}`, scatterCents: scatters[piece]};
    });
  }),
  story([], 'plays ever shorter sessions, from 600 notes to 20', () =>
    times(30, day => ({noteCount: 600 - 20 * day})),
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

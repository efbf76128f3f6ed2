import fc from 'fast-check';
import {pointsOf} from '../../practice/trends/points';
import {verdictOf} from '../../practice/trends/verdict';
import {simulateSessions} from '../../synth/progress';
import {createRandom} from '../../synth/random';

/** Every note is exactly so many cents off, so that the truth needs no statistics. */
const off = (cents, more = {}) => ({label: 'Scales', habit: () => cents, ...more});
const times = (count, planOf) => Array.from({length: count}, (_, index) => planOf(index));
const verdictFor = (plans, seed = 1) =>
  verdictOf(pointsOf(simulateSessions(createRandom(seed), plans)));

test.each([0, 1, 2, 4])('%i days are too few, however large the gain', days => {
  expect(verdictFor(times(days, day => off(30 - 8 * day)))).toMatchObject({reason: 'fewDays'});
});

test('many sessions in one day are still one day', () => {
  const plans = times(20, index => off(25 - index, {day: 0}));
  expect(verdictFor(plans)).toMatchObject({kind: 'tooEarly', reason: 'fewDays'});
});

test('a new piece every day gives nothing to compare', () => {
  const plans = times(20, day => off(25 - day, {label: `Study ${day}`}));
  expect(verdictFor(plans)).toMatchObject({kind: 'tooEarly', reason: 'fewDays'});
});

test('a gain is reported with where it began and ended', () => {
  const verdict = verdictFor(times(11, day => off(12 * 0.5 ** (day / 10))));
  expect(verdict).toMatchObject({kind: 'improving', sessionCount: 11, unlabelled: 'none'});
  expect(verdict.fromCents).toBeCloseTo(12, 0.8);
  expect(verdict.toCents).toBeCloseTo(6, 0.8);
});

test.each([0, 0.5, 7, 49])('equal sessions, %f cents off, are steady and say so', cents => {
  const verdict = verdictFor(times(10, () => off(cents)));
  expect(verdict.kind).toBe('steady');
  expect(verdict.toCents).toBeCloseTo(cents, 0.8);
});

test('a gain of 2 % is steady, however many sessions show it', () => {
  expect(verdictFor(times(400, day => off(20 - day / 1000))).kind).toBe('steady');
});

test('a five-note session at the end does not decide the verdict', () => {
  const plans = [...times(9, () => off(8, {noteCount: 1000})), off(1, {noteCount: 5})];
  expect(verdictFor(plans).kind).not.toBe('improving');
});

test('progress on each piece is seen though the pieces get harder', () => {
  const plans = times(20, day =>
    day < 10 ? off(9 - 0.3 * day) : off(20 - 0.5 * day, {label: 'Bruch'}),
  );
  expect(verdictFor(plans).kind).toBe('improving');
});

test('one label in two spellings is one piece', () => {
  const plans = times(6, day => off(20 - 2 * day, {label: day < 3 ? 'scales' : 'Scales'}));
  expect(verdictFor(plans).fromCents / verdictFor(plans).toCents).toBeGreaterThan(1.8);
});

describe('sessions without a label', () => {
  test('are judged, with the warning that pieces cannot be told apart', () => {
    const plans = times(10, day => off(20 - day, {label: ''}));
    expect(verdictFor(plans)).toMatchObject({kind: 'improving', unlabelled: 'mixedIn'});
    expect(verdictFor(plans.slice(0, 2))).toMatchObject({kind: 'tooEarly', unlabelled: 'mixedIn'});
  });

  test('are left out when most sessions have one', () => {
    const plans = times(30, day => (day % 3 ? off(8) : off(40 - day, {label: ''})));
    expect(verdictFor(plans)).toMatchObject({
      kind: 'steady',
      sessionCount: 20,
      unlabelled: 'leftOut',
    });
  });
});

describe('for any history', () => {
  const anyPlans = fc
    .array(
      fc.record({
        day: fc.nat(40),
        label: fc.constantFrom('', 'Scales', 'Bruch'),
        noteCount: fc.constantFrom(1, 5, 100),
        scatterCents: fc.constantFrom(0, 5, 9, 30),
        toleranceCents: fc.integer({min: 5, max: 25}),
        a4Hz: fc.constantFrom(440, 440, 442),
      }),
      {maxLength: 40, size: 'max'},
    )
    .map(plans => plans.sort((a, b) => a.day - b.day));
  const check = predicate =>
    fc.assert(fc.property(anyPlans, fc.nat(), predicate), {seed: 1, numRuns: 200});

  test('the tolerance has no bearing on the verdict', () =>
    check((plans, seed) => {
      const alike = plans.map(plan => ({...plan, toleranceCents: 10}));
      expect(verdictFor(plans, seed)).toEqual(verdictFor(alike, seed));
    }));

  test('the figures are possible ones, and agree with the word', () =>
    check((plans, seed) => {
      const {kind, fromCents = 0, toCents = 0} = verdictFor(plans, seed);
      expect(Math.min(fromCents, toCents)).toBeGreaterThanOrEqual(0);
      expect(Math.max(fromCents, toCents)).toBeLessThanOrEqual(50);
      expect(kind).not.toBe(toCents < fromCents ? 'slipping' : 'improving');
    }));
});

import {sum} from 'd3-array';
import fc from 'fast-check';
import {trendVerdictInWords} from '../../format/trends';
import {meanAbsCents} from '../../practice/statistics/noteTotals';
import {staleSince} from '../../practice/trends';
import {between, createRandom} from '../../synth/random';
import {scatterFor, times} from '../../synth/stories';
import {english, off, played, trendsOver} from '../support/practiceHistories';

const trendsFor = (plans, seed?) => trendsOver(played(plans, seed));
const verdictFor = (plans, seed?) => trendsFor(plans, seed).verdict;
const measuresOf = ({averages}) => averages.map(({totals}) => +meanAbsCents(totals).toFixed(1));
const at = (accuracy, more = {}) => ({scatterCents: scatterFor(accuracy), ...more});

test.each([0, 1, 2, 4])('%i days are too few, however large the gain', days => {
  expect(verdictFor(times(days, day => off(30 - 8 * day))).kind).toBe('tooEarly');
});

test('many sessions in one day are still one day', () => {
  expect(verdictFor(times(20, index => off(25 - index, {day: 0}))).kind).toBe('tooEarly');
});

test('a new piece every day gives nothing to compare', () => {
  const plans = times(20, day => off(25 - day, {label: `Study ${day}`}));
  expect(verdictFor(plans).kind).toBe('tooEarly');
});

describe('shapes, over 90 days', () => {
  const random = createRandom(5);
  const low = () => at(between(random, 44, 59));
  const high = () => at(between(random, 78, 90));

  test.each([
    ['43 % rising to 85 % in two weeks', day => at(43 + 3 * Math.min(day, 14)), 'improved'],
    ['75 low days, then 15 high ones', day => (day < 75 ? low() : high()), 'improving'],
    ['75 high days, then 15 low ones', day => (day < 75 ? high() : low()), 'slipping'],
    ['15 high days, then 75 low ones', day => (day < 15 ? high() : low()), 'slipped'],
    ['low, high and low again', day => (day < 30 || day > 70 ? low() : high()), 'relapsed'],
    ['high, low and high again', day => (day < 30 || day > 70 ? high() : low()), 'recovered'],
    [
      'two steps up, and a fall in the last week',
      day => at(day > 82 ? 65 : day > 50 ? 85 : day > 20 ? 65 : 45),
      'relapsed',
    ],
    ['an even rise', day => at(50 + day / 3), 'improving'],
  ])('%s', (_, planOf, kind) => {
    expect(verdictFor(times(90, day => ({noteCount: 150, ...planOf(day)}))).kind).toBe(kind);
  });
});

describe('the figures', () => {
  test('of a clean slope are those of its first and last day', () => {
    const verdict = verdictFor(times(11, day => off(12 - 0.6 * day)));
    expect(verdict.kind).toBe('improving');
    expect(measuresOf(verdict)).toEqual([12, 6]);
  });

  test('of two plateaus are two weeks of each, and are named with their days', () => {
    const {verdict, today, fingers} = trendsFor(times(60, day => off(day < 20 ? 13.3 : 5.8)));
    expect(trendVerdictInWords({...verdict, measure: 'distance'}, today, english)).toMatchObject({
      title: 'Improved, and holding',
      averages: [
        {days: expect.stringMatching(/^5 Jan.* – 18 Jan/), figure: '13.3 cents off'},
        {days: expect.stringMatching(/^20 Feb.* – 5 Mar/), figure: '5.8 cents off'},
      ],
    });
    expect(fingers.marks.map(mark => +mark.value.toFixed(1))).toEqual([13.3, 5.8]);
  });

  test.each([0, 0.5, 7, 18, 24])('of equal sessions, %f cents off, are just that', cents => {
    const verdict = verdictFor(times(10, () => off(cents)));
    expect(verdict.kind).toBe('steady');
    expect(measuresOf(verdict)).toEqual([cents]);
  });

  test("are one piece's where the pieces got harder, so that all together show no gain", () => {
    const verdict = verdictFor(
      times(20, day => (day < 10 ? off(9 - 0.3 * day) : off(20 - 0.5 * day, {label: 'Bruch'}))),
    );
    expect(verdict).toMatchObject({kind: 'improving', pieceLabel: 'Scales'});
    expect(measuresOf(verdict)).toEqual([9, 6.3]);
  });
});

test('a gain of 2 % is steady, however many sessions show it', () => {
  expect(verdictFor(times(400, day => off(20 - day / 1000, {noteCount: 60}))).kind).toBe('steady');
});

test('a five-note session at the end does not decide the verdict', () => {
  const plans = times(10, day => off(day < 9 ? 8 : 1, {noteCount: day < 9 ? 1000 : 5}));
  expect(verdictFor(plans).kind).toBe('steady');
});

test('one label in two spellings is one piece', () => {
  const plans = times(6, day => off(20 - 2 * day, {label: day < 3 ? 'sevcik' : 'Ševčík'}));
  expect(measuresOf(verdictFor(plans))).toEqual([20, 10]);
});

test('a violin that is tuned better and better is no progress, though the accuracy rises', () => {
  const {verdict, accuracy} = trendsFor(
    times(20, day => ({habit: note => off(6).habit(note) + 20 - day})),
  );
  expect(accuracy.points.at(-1).value - accuracy.points[0].value).toBeGreaterThan(80);
  expect(verdict.kind).toBe('steady');
  expect(measuresOf(verdict)).toEqual([6]);
});

test('sessions that are left out have no bearing on anything', () => {
  const sessions = played(times(20, day => off(day < 12 ? 8 : 2, {leftOut: day >= 12})));
  const {verdict, dated, weeks} = trendsOver(sessions);
  expect(verdict.kind).toBe('steady');
  expect(dated).toHaveLength(12);
  expect(sum(weeks, week => week.activeMs)).toBe(sum(sessions.slice(0, 12), s => s.activeMs));
});

describe('an old gain', () => {
  const gain = day => at(45 + (35 * day) / 46, {noteCount: 150});
  const after = planOf =>
    times(90, day => (day < 46 ? gain(day) : {noteCount: 150, ...planOf(day)}));

  test.each([
    ['unlabelled days that fall', day => at(126 - day, {label: ''}), 'slipping'],
    ['unlabelled days that stay low', () => at(45, {label: ''}), 'steady'],
    ['another piece', () => at(45, {label: 'Bruch'}), 'steady'],
    ['a new label every day', day => at(126 - day, {label: `Study ${day}`}), 'tooEarly'],
  ])('says nothing of six weeks of %s', (_, planOf, kind) => {
    expect(verdictFor(after(planOf)).kind).toBe(kind);
  });

  test('is dated after a break', () => {
    const sessions = played(times(46, gain));
    const {verdict, today} = trendsOver(sessions, 45);
    expect(staleSince(verdict, today)).toBe(sessions.at(-1).localDay);
    expect(trendVerdictInWords({...verdict, measure: 'distance'}, today, english).title).toMatch(
      /^Improving \(up to 19 Feb/,
    );
  });
});

describe('sessions without a label', () => {
  test('are judged, with the warning that pieces cannot be told apart', () => {
    const plans = times(10, day => off(20 - day, {label: ''}));
    expect(trendsFor(plans)).toMatchObject({verdict: {kind: 'improving'}, unlabelled: 'mixedIn'});
    expect(trendsFor(plans.slice(0, 2))).toMatchObject({
      verdict: {kind: 'tooEarly'},
      unlabelled: 'mixedIn',
    });
  });

  test('are passed over when most sessions have one', () => {
    const {verdict, unlabelled} = trendsFor(
      times(30, day => (day % 3 ? off(8) : off(35 - day, {label: ''}))),
    );
    expect([verdict.kind, verdict.points.length, unlabelled]).toEqual(['steady', 20, 'leftOut']);
  });
});

describe('for any history', () => {
  const anyPlans = fc
    .tuple(
      fc.array(
        fc.record({
          day: fc.nat(40),
          label: fc.constantFrom('', 'Scales', 'Bruch'),
          noteCount: fc.constantFrom(1, 5, 40),
          scatterCents: fc.constantFrom(0, 5, 6, 7, 20),
          toleranceCents: fc.integer({min: 5, max: 25}),
          a4Hz: fc.constantFrom(440, 440, 442),
        }),
        {maxLength: 40, size: 'max'},
      ),
      fc.array(fc.constantFrom(0.2, 1, 3), {minLength: 3, maxLength: 3}),
    )
    .map(([plans, phases]) =>
      plans
        .map(plan => ({
          ...plan,
          scatterCents: plan.scatterCents * phases[Math.floor(plan.day / 14)],
        }))
        .sort((a, b) => a.day - b.day),
    );
  const check = predicate =>
    fc.assert(fc.property(anyPlans, fc.nat(), predicate), {seed: 1, numRuns: 100});

  test('the tolerance has no bearing on the verdict', () =>
    check((plans, seed) => {
      const [own, alike] = [plans, plans.map(plan => ({...plan, toleranceCents: 10}))].map(each =>
        verdictFor(each, seed),
      );
      expect([own.kind, measuresOf(own)]).toEqual([alike.kind, measuresOf(alike)]);
    }));

  test("each figure is the average of the chart's dots on its days, and agrees with the word", () =>
    check((plans, seed) => {
      const {verdict, fingers} = trendsFor(plans, seed);
      for (const {firstDay, lastDay, value} of fingers.marks) {
        const dots = fingers.points.filter(({time}) => time >= firstDay && time < lastDay + 1);
        const count = sum(dots, dot => dot.count);
        expect(value).toBeCloseTo(sum(dots, dot => dot.count * dot.value) / count, 6);
      }
      const [before, now] = fingers.marks.slice(-2).map(mark => mark.value);
      const contradicted =
        now < before ? ['slipping', 'slipped', 'relapsed'] : ['improving', 'improved', 'recovered'];
      expect(contradicted).not.toContain(verdict.kind);
    }));
});

import fc from 'fast-check';
import {verdictInWords} from '../../format/trends';
import {pythagoreanCents} from '../../practice/music/temperament';
import {finish} from '../../practice/steps';
import {besideLastTime, gainsSinceLastTime} from '../../practice/trends/lastTime';
import {noteReportOf} from '../../practice/trends/noteReport';
import {simulateNotes} from '../../synth/player';
import {drawSessions, verdictOver} from '../../synth/progress';
import {pupilPlans} from '../../synth/pupils';
import {createRandom} from '../../synth/random';
import {times} from '../../synth/stories';
import {
  D_MAJOR_MIDIS,
  english,
  leaning,
  off,
  played,
  trendsOver,
} from '../support/practiceHistories';

/** Sessions that are exactly `cents` off, so that the truth needs no statistics. */
const exactly = (days, planOf) => {
  const plans = times(days, planOf);
  return drawSessions(createRandom(1), plans).map((session, index) => {
    const {cents, leftOut = false} = plans[index];
    const {all} = session.pieces[0].figures;
    Object.assign(all, {
      sumAbsCents: all.count * cents,
      sumSquaredCents: 1.5 * all.count * cents ** 2,
    });
    return {...session, leftOut};
  });
};
const verdictFor = (days, planOf) => verdictOver(exactly(days, planOf));
const figuresOf = ({series}) => series.marks.map(({value}) => Math.round(value));

test.each([
  ['no days', 0, () => ({})],
  ['four days, however large the gain', 4, day => ({cents: 30 - 8 * day})],
  ['many sessions on one day', 20, index => ({cents: 25 - index, day: 0})],
  ['a new piece every day', 20, day => ({cents: 5 + day, piece: `Study ${day}`})],
])('it is too early to say after %s', (_, days, planOf) => {
  expect(verdictFor(days, planOf).kind).toBe('tooEarly');
});

test.each([
  ['improved', day => Math.max(6, 14 - 0.6 * day), [14, 6]],
  ['improving', day => (day < 80 ? 14 : 6), [14, 6]],
  ['improving', day => 12 * 0.5 ** (day / 89), [12, 6]],
  ['slipping', day => (day < 80 ? 6 : 14), [6, 14]],
  ['slipped', day => (day < 18 ? 6 : 14), [6, 14]],
  ['relapsed', day => (day < 30 || day > 70 ? 12 : 6), [12, 6, 12]],
  ['recovered', day => (day < 30 || day > 70 ? 6 : 12), [6, 12, 6]],
  ['relapsed', day => (day > 80 ? 9 : day > 50 ? 6 : day > 20 ? 9 : 14), [14, 6, 9]],
  ['steady', day => 20 - day / 200, [20]],
])('ninety days are told as %s, case %#', (kind, centsOn, figures) => {
  const verdict = verdictFor(90, day => ({cents: centsOn(day)}));
  expect(verdict.kind).toBe(kind);
  expect(verdict.series.marks.map(({value}) => Math.log(value))).toEqual(
    figures.map(cents => expect.closeTo(Math.log(cents), 0.8)),
  );
});

test('the sentence says how much closer, and since when', () => {
  const verdict = verdictFor(30, day => ({cents: 12 * 0.75 ** (day / 29)}));
  expect(verdictInWords(verdict, 29, english)).toEqual({
    title: 'Improving',
    sentence: expect.stringMatching(
      /^On the same music, your notes are 25.% closer than on 1 Jan 1970/,
    ),
  });
  expect(verdictInWords(verdict, 75, english).title).toBe('Improving (up to 30 Jan 1970)');
});

test('the chart shows every session at the level of the latest music', () => {
  const {series} = verdictFor(60, day => (day < 30 ? {cents: 6} : {cents: 15, piece: 'Bruch'}));
  expect(series.points.map(({value}) => Math.round(value))).toEqual(Array(60).fill(15));
});

test('the chart leaves out what a piece adds for being new', () => {
  const {kind, series} = verdictFor(80, index => {
    const day = Math.floor(index / 2);
    return index % 2 && day >= 20
      ? {day, piece: 'Bruch', cents: 8 * 1.5 ** (2 ** ((20 - day) / 2))}
      : {day, cents: 8};
  });
  expect(kind).toBe('steady');
  expect(Math.max(...series.points.map(({value}) => value))).toBeLessThan(9);
});

test('pieces that are each learnt over weeks, with no scale beside them, are no gain', () => {
  const verdict = verdictFor(2 * 84, index => {
    const [day, stand] = [Math.floor(index / 2), index % 2];
    const age = day + 7 + 14 * stand;
    return {
      day,
      piece: `${stand}.${Math.floor(age / 28)}`,
      cents: 8 * 1.4 ** (2 ** (-(age % 28) / 7)),
    };
  });
  expect(verdict.kind).toMatch(/steady|unclear/);
});

test.each([
  ['days that differ wildly', 8, day => ({cents: [8, 14, 6, 12, 7, 15, 8, 10][day]})],
  ['pieces that no day links', 30, day => ({cents: 8, piece: `Study ${Math.floor(day / 3)}`})],
])('%s are neither steady nor a change', (_, days, planOf) => {
  expect(verdictFor(days, planOf).kind).toBe('unclear');
});

test('one good week is a spell, for a player whose weeks differ', () => {
  const weeks = [1, 1.08, 0.93, 1.07, 0.94, 1.08, 1, 0.92, 1.07, 0.95, 1.08, 1, 0.87];
  const planOf = day => ({cents: 8 * weeks[Math.floor(day / 7)], noteCount: 3000});
  expect(verdictFor(90, planOf).kind).toBe('steady');
});

test('a gain on a piece that was put aside still counts', () => {
  const verdict = verdictFor(90, day =>
    day < 45 ? {cents: 16 * 0.5 ** (day / 44)} : {cents: 20, piece: 'Bruch'},
  );
  expect(verdict.kind).toMatch(/^improv/);
});

test.each([
  ['a five-note session', {cents: 1, noteCount: 5}],
  ['one dreadful day', {cents: 30}],
])('%s at the end decides nothing', (_, last) => {
  expect(verdictFor(20, day => (day < 19 ? {cents: 8} : last)).kind).toBe('steady');
});

test('sessions that are left out have no bearing', () => {
  const verdict = verdictFor(30, day => ({cents: day < 20 ? 8 : 2, leftOut: day >= 20}));
  expect([verdict.kind, verdict.series.points.length]).toEqual(['steady', 20]);
});

test.each([
  [
    'a violin that is tuned better and better',
    day => ({habit: note => off(6).habit(note) + 20 - day}),
  ],
  ['a wider tolerance', day => off(6, {toleranceCents: day < 10 ? 5 : 20})],
  ['another label every day', day => off(6, {label: `Day ${day}`})],
  [
    'a change of temperament',
    day =>
      day < 10
        ? off(6)
        : {
            temperament: 'pythagorean',
            habit: note => off(6).habit(note) + pythagoreanCents(note.midi),
          },
  ],
])('%s is no change in the player', (_, planOf) => {
  const {verdict} = trendsOver(played(times(20, planOf)));
  expect([verdict.kind, verdict.series.points.length, ...figuresOf(verdict)]).toEqual([
    expect.stringMatching(/steady|unclear/),
    20,
    6,
  ]);
});

test('a fine player who only changes the setting is not slipping', () => {
  const plans = times(20, day =>
    off(2, {key: {signature: 1, mode: 'major'}, temperament: day < 10 ? 'equal' : 'pythagorean'}),
  );
  expect(trendsOver(played(plans)).verdict.kind).toMatch(/steady|unclear/);
});

test('a gain before a change of temperament still counts', () => {
  const plans = times(24, day =>
    day < 16 ? off(12 - 0.4 * day) : off(6, {temperament: 'pythagorean'}),
  );
  expect(trendsOver(played(plans)).verdict.kind).toMatch(/^improv/);
});

describe('the same playing in another guise', () => {
  const toldOf = sessions => {
    const trends = trendsOver(sessions);
    const firstAfter = sessions[6];
    return [
      trends.verdict.kind,
      besideLastTime(firstAfter, firstAfter.pieces[0], sessions).change,
      ...[...finish(noteReportOf(trends)).changes, ...gainsSinceLastTime(firstAfter, sessions)].map(
        ({outcome}) => outcome,
      ),
    ].filter(word => !['steady', 'unclear', 'persists'].includes(word));
  };
  const A_FLAT_MAJOR = [56, 58, 60, 61, 63, 65, 67, 68, 70, 72, 73, 75, 77];

  test.each([12, 18, -20])(
    'a hand %i cents off, then with 4th fingers or in A♭, is no news',
    cents => {
      const withOpen = leaning(Object.fromEntries(D_MAJOR_MIDIS.map(midi => [midi, cents])), {
        dayToDayVariation: 0,
      });
      for (const midis of [D_MAJOR_MIDIS, A_FLAT_MAJOR]) {
        const stopped = {...withOpen, midis, habit: note => note.errorCents + cents};
        expect(toldOf(played(times(12, day => (day < 6 ? withOpen : stopped))))).toEqual([]);
      }
    },
  );

  test('double stops at ±10 and then at ±20 are no news', () => {
    const notes = simulateNotes(createRandom(1), leaning({73: -16})).map((note, at) => ({
      ...note,
      partnerCents: (at % 2 ? -400 : 900) - note.cents,
    }));
    const plans = times(12, day => ({notes, toleranceCents: day < 6 ? 10 : 20}));
    expect(toldOf(played(plans))).toEqual([]);
  });
});

test('however hard a piece is, the change stays the same', () => {
  const ratioAt = (harder, seed) => {
    const random = createRandom(seed);
    const {line} = verdictOver(drawSessions(random, pupilPlans({change: 0.5, harder})(random)))
      .series.runs[0];
    return line.at(-1).value / line[0].value;
  };
  fc.assert(
    fc.property(fc.double({min: 0.7, max: 1.4, noNaN: true}), fc.nat(), (harder, seed) => {
      expect(ratioAt(harder, seed)).toBeCloseTo(ratioAt(1, seed), 1);
    }),
    {seed: 1, numRuns: 15},
  );
});

test('for any history the figures are finite, and agree with the word', () => {
  const anyPlan = fc.record({
    day: fc.nat(40),
    piece: fc.constantFrom('Scales', 'Bruch', 'Bach'),
    noteCount: fc.constantFrom(1, 5, 400),
    cents: fc.constantFrom(0, 5, 6, 7, 20),
  });
  const anyPhases = fc.array(fc.constantFrom(0.2, 1, 3), {minLength: 3, maxLength: 3});
  fc.assert(
    fc.property(fc.array(anyPlan, {maxLength: 50, size: 'max'}), anyPhases, (plans, phases) => {
      const {kind, series} = verdictFor(plans.length, at => ({
        ...plans[at],
        cents: plans[at].cents * phases[Math.floor(plans[at].day / 14)],
      }));
      expect([...series.points, ...series.marks].every(({value}) => Number.isFinite(value))).toBe(
        true,
      );
      const [before, now = before] = series.marks.slice(-2).map(mark => mark.value);
      const side = /^(improv|recover)/.test(kind) ? -1 : /^(slip|relaps)/.test(kind) ? 1 : 0;
      expect(Math.sign(now - before) || 0).toBe(side);
    }),
    {seed: 1, numRuns: 150},
  );
});

import {findingSentences} from '../../format/findings';
import {subjectInWords, trendVerdictInWords} from '../../format/trends';
import {meanCents} from '../../practice/statistics/noteTotals';
import {landedPercent} from '../../practice/trends/landingTrend';
import {noteReportOf} from '../../practice/trends/noteReport';
import {verdictOfSubject} from '../../practice/trends/subjectVerdict';
import {times} from '../../synth/stories';
import {simulateStudent} from '../../synth/student';
import {C_SHARP_5, english, leaning, played, trendsOver} from '../support/practiceHistories';

const reportFor = (plans, seed?) => noteReportOf(trendsOver(played(plans, seed)).dated);
const listOf = ({changes, rows}) =>
  changes.map(({subject, outcome}) => `${subjectInWords(subject, rows, english)} ${outcome}`);
const adviceOf = ({advice}) =>
  advice.flatMap(finding => Object.values(findingSentences(finding, english))).join(' ');

function saidOfCSharp(plans) {
  const {dated, today} = trendsOver(played(plans));
  const verdict = verdictOfSubject(dated, {kind: 'note', midi: C_SHARP_5}, 10);
  const {title, averages} = trendVerdictInWords(verdict, today, english);
  return [title, ...averages.map(({figure}) => figure.split(' ')[0])];
}
const exactly = cents => leaning({[C_SHARP_5]: cents}, {scatterCents: 0, noteCount: 120});

describe("one note's verdict", () => {
  test('−18 for 38 sessions, then −3 for 7, is fixed', () => {
    expect(saidOfCSharp(times(45, day => exactly(day < 38 ? -18 : -3)))).toEqual([
      'Fixed',
      '−18.0',
      '−3.0',
    ]);
  });

  test('evenly from 18.0 to 4.3 cents off gives those figures', () => {
    expect(saidOfCSharp(times(90, day => exactly(-18 + (13.7 * day) / 89)))).toEqual([
      'Fixed',
      '−18.0',
      '−4.3',
    ]);
  });

  test('exactly −18.0 throughout gives that figure', () => {
    expect(saidOfCSharp(times(90, () => exactly(-18)))).toEqual(['Still flat', '−18.0', '−18.0']);
  });

  test('a scattered note that steadies is improving, by its distance', () => {
    const plans = times(30, day => ({
      ...leaning({}),
      habit: ({midi, errorCents}) => Math.sign(errorCents) * (midi === C_SHARP_5 ? 9 - day / 5 : 0),
    }));
    expect(saidOfCSharp(plans)).toEqual(['Improving', '9.0', '3.2']);
  });
});

test('each outcome is told, with then and now', () => {
  const [C_SHARP_4, E4, G5, B4, F_SHARP_4] = [61, 64, 79, 71, 66];
  const then = {[C_SHARP_4]: -18, [E4]: 30, [G5]: 14, [B4]: -13, [F_SHARP_4]: 0};
  const now = {[C_SHARP_4]: -3, [E4]: 16, [G5]: 14, [B4]: -26, [F_SHARP_4]: -15};
  const report = reportFor(times(45, day => leaning(day < 38 ? then : now)));
  expect(listOf(report)).toEqual(['C♯4 fixed', 'E4 better', 'G5 persists', 'B4 worse', 'F♯4 new']);
  for (const change of report.changes) {
    expect(Math.abs(meanCents(change.before.totals) - then[change.subject.midi])).toBeLessThan(2);
    expect(Math.abs(meanCents(change.now.totals) - now[change.subject.midi])).toBeLessThan(2);
  }
});

test('a note that overshoots is not fixed, and one that came back is new again', () => {
  const outcomes = leanOn =>
    listOf(reportFor(times(45, day => leaning({[C_SHARP_5]: leanOn(day)}))));
  expect(outcomes(day => (day < 30 ? -18 : 16))).toEqual(['C♯5 new']);
  expect(outcomes(day => (day < 15 || day > 35 ? -18 : 0))).toEqual(['C♯5 new']);
});

test('a note that was fixed ten days ago is fixed, however long the history', () => {
  const plans = times(400, day => leaning({[C_SHARP_5]: day < 390 ? -18 : 0}, {noteCount: 80}));
  expect(listOf(reportFor(plans))).toEqual(['C♯5 fixed']);
});

test('a finger stands for its notes', () => {
  const firstFinger = cents => Object.fromEntries([57, 64, 71, 78].map(midi => [midi, cents]));
  const report = reportFor(times(30, day => leaning(firstFinger(day < 15 ? -32 : -18))));
  expect(listOf(report)).toEqual(['1st finger better']);
});

test('a leap is listed when its note is right by step', () => {
  const midis = [62, 69, 71, 74, 76, 81];
  const plans = times(30, day => ({
    midis,
    scatterCents: 3,
    habit: ({midi, previousMidi, errorCents}) =>
      errorCents + (midi === 81 && previousMidi === 74 && day < 15 ? -25 : 0),
  }));
  expect(listOf(reportFor(plans))).toContain('Leap D5–A5 fixed');
});

test('giving up the piece in which a note was flat does not fix it', () => {
  const plans = times(24, day =>
    day < 12 ? leaning({[C_SHARP_5]: -18}) : leaning({}, {label: 'Easy'}),
  );
  expect(listOf(reportFor(plans))).toEqual([]);
});

test.each([4, 8, 15])('a violin that was %i cents flat, then tuned, fixes nothing', cents => {
  const plans = times(30, day => {
    const plan = leaning({[C_SHARP_5]: -13});
    return {...plan, habit: note => plan.habit(note) - (day < 20 ? cents : 0)};
  });
  expect(listOf(reportFor(plans))).toEqual(['C♯5 persists']);
});

test('a player without habits is told of one in at most 5 % of periods', () => {
  const plans = times(20, () => leaning({}, {scatterCents: 12, noteCount: 100}));
  const told = times(60, () => ({})).filter((_, seed) => reportFor(plans, seed).changes.length > 0);
  expect(told.length).toBeLessThanOrEqual(3);
});

describe('advice', () => {
  test('names a habit that persists, and not one that is fixed', () => {
    const advice = adviceOf(
      reportFor(times(45, day => leaning({[C_SHARP_5]: day < 40 ? -25 : 0, 64: 16}))),
    );
    expect(advice).toContain('E4');
    expect(advice).not.toContain('C♯5');
  });

  test('leaves a note alone that has been right for the last days, too few to call it fixed', () => {
    const leans = [-37, -10, -25, -9, -1, -2];
    const report = reportFor(times(6, day => leaning({[C_SHARP_5]: leans[day], 64: 16})));
    expect(listOf(report)).toEqual(['E4 persists']);
    expect(adviceOf(report)).not.toContain('C♯5');
  });

  test.each([
    ['the A was set to 442', {a4Hz: 442}],
    ['the violin was tuned', {}],
  ])('says nothing of tuning after 23 days 8 cents sharp, once %s', (_, later) => {
    const plans = times(30, day => (day < 23 ? {habit: note => note.errorCents + 8} : later));
    expect(reportFor(plans).advice).toEqual([]);
  });
});

describe('landings', () => {
  const sessions = simulateStudent({sessionCount: 120, now: new Date(2027, 0, 6)});

  test('are told for the first and the last days', () => {
    const [before, now] = noteReportOf(trendsOver(sessions).dated).landings;
    expect([before.firstDay, now.lastDay]).toEqual([
      sessions[0].localDay,
      sessions.at(-1).localDay,
    ]);
    expect(landedPercent(now) - landedPercent(before)).toBeGreaterThan(5);
  });

  test('are not compared across tolerances, nor made up for sessions that never measured them', () => {
    const widened = [...sessions.slice(0, -1), {...sessions.at(-1), toleranceCents: 20}];
    expect(noteReportOf(trendsOver(widened).dated).landings).toBeNull();
    expect(reportFor(times(10, () => ({}))).landings).toBeNull();
  });
});

import {findingSentences} from '../../format/findings';
import {subjectInWords, verdictInWords} from '../../format/trends';
import {finish} from '../../practice/steps';
import {landedPercent} from '../../practice/trends/landingTrend';
import {noteReportOf} from '../../practice/trends/noteReport';
import {verdictOfSubject} from '../../practice/trends/subjectVerdict';
import {times} from '../../synth/stories';
import {
  C_SHARP_5,
  D_MAJOR_MIDIS,
  english,
  leaning,
  played,
  trendsOver,
  withoutHand,
} from '../support/practiceHistories';

const reportOf = sessions => finish(noteReportOf(trendsOver(sessions)));
const reportFor = (plans, seed?) => reportOf(played(plans, seed));
const listOf = ({changes, rows}) =>
  changes.map(({subject, outcome}) => `${subjectInWords(subject, rows, english)} ${outcome}`);
const adviceOf = ({advice}) =>
  advice.flatMap(finding => Object.values(findingSentences(finding, english))).join(' ');

function saidOfCSharp(plans) {
  const trends = trendsOver(played(plans));
  const verdict = finish(verdictOfSubject(trends, {kind: 'note', midi: C_SHARP_5}, 10));
  const {title} = verdictInWords(verdict, trends.today, english);
  return [title, ...verdict.series.marks.map(({value}) => Math.round(value))];
}
const exactly = cents => leaning({[C_SHARP_5]: cents}, {scatterCents: 0, noteCount: 120});
const scattered = (cents, more?) => ({
  ...leaning({}, more),
  habit: ({midi, errorCents}) => Math.sign(errorCents) * (midi === C_SHARP_5 ? cents : 0),
});

test.each([
  ['steps from −18 to −3', day => exactly(day < 38 ? -18 : -3), ['Fixed', -18, -3]],
  ['goes evenly from −18 to −4', day => exactly(-18 + (14 * day) / 44), ['Fixed', -18, -4]],
  ['stays at −18', () => exactly(-18), ['Still flat', -18, -18]],
  ['scatters less and less', day => scattered(9 * (1 / 3) ** (day / 44)), ['Improving', 9, 3]],
  [
    'scatters more in harder music',
    day => (day < 25 ? scattered(4) : scattered(8, {piece: 'Bruch'})),
    [expect.stringMatching(/Steady|No clear/), 8],
  ],
])('the verdict of a note that %s', (_, planOf, said) => {
  expect(saidOfCSharp(times(45, planOf))).toEqual(said);
});

test('each outcome is told, with then and now', () => {
  const [C_SHARP_4, E4, G5, B4, F_SHARP_4] = [61, 64, 79, 71, 66];
  const then = {[C_SHARP_4]: -18, [E4]: 30, [G5]: 14, [B4]: -13, [F_SHARP_4]: 0};
  const now = {[C_SHARP_4]: -3, [E4]: 16, [G5]: 14, [B4]: -26, [F_SHARP_4]: -15};
  const report = reportFor(times(45, day => leaning(day < 38 ? then : now)));
  expect(listOf(report)).toEqual(['C♯4 fixed', 'E4 better', 'G5 persists', 'B4 worse', 'F♯4 new']);
  for (const change of report.changes) {
    expect(Math.abs(change.before.cents - then[change.subject.midi])).toBeLessThan(2);
    expect(Math.abs(change.now.cents - now[change.subject.midi])).toBeLessThan(2);
  }
});

test('a note that overshoots is not fixed, and one that came back is new again', () => {
  const outcomes = leanOn =>
    listOf(reportFor(times(45, day => leaning({[C_SHARP_5]: leanOn(day)}))));
  expect(outcomes(day => (day < 30 ? -18 : 16))).toEqual(['C♯5 new']);
  expect(outcomes(day => (day < 15 || day > 35 ? -18 : 0))).toEqual(['C♯5 new']);
});

test('a lean that came back within days is compared with the good ones, and advised on as it is now', () => {
  const report = reportFor(times(16, day => exactly(day < 6 || day > 11 ? -25 : 0)));
  expect(listOf(report)).toEqual(['C♯5 new']);
  expect(adviceOf(report)).toMatch(/25.cents flat/);
});

test('a note that was fixed ten days ago is fixed, however long the history', () => {
  const plans = times(200, day => leaning({[C_SHARP_5]: day < 190 ? -18 : 0}, {noteCount: 80}));
  expect(listOf(reportFor(plans))).toEqual(['C♯5 fixed']);
});

test('a finger stands for its notes', () => {
  const firstFinger = cents => Object.fromEntries([57, 64, 71, 78].map(midi => [midi, cents]));
  const report = reportFor(times(30, day => leaning(firstFinger(day < 15 ? -32 : -18))));
  expect(listOf(report)).toEqual(['1st finger better']);
});

test('the high 2nd finger is named as a teacher would, and advised on', () => {
  const report = reportFor(times(12, day => leaning(day < 8 ? {} : {59: -18, 66: -18, 73: -18})));
  expect(listOf(report)).toEqual(['High 2nd finger new']);
  expect(report.advice).toMatchObject([{kind: 'finger', finger: 2}]);
});

test('a leap is listed when its note is right by step', () => {
  const midis = [62, 69, 71, 74, 76, 81];
  const reportWhere = isShortOn =>
    reportFor(
      times(20, day => ({
        midis,
        scatterCents: 3,
        habit: ({midi, previousMidi, errorCents}) =>
          errorCents + (midi === 81 && previousMidi === 74 && isShortOn(day) ? -25 : 0),
      })),
    );
  expect(listOf(reportWhere(day => day < 10))).toContain('Leap D5–A5 fixed');
  expect(adviceOf(reportWhere(day => day >= 10))).toContain('The jump from D5 to A5 falls short');
});

test.each([
  ['evenly', day => day / 39, 10],
  ['with each new piece', day => Math.floor(day / 10) / 3, 10],
  ['in a new piece every day', day => day / 39, 1],
])(
  'a note that goes from −24 to −2 over several pieces, %s, is fixed',
  (_, shareOn, daysAPiece) => {
    const plans = times(40, day =>
      leaning(
        {[C_SHARP_5]: -24 + 22 * shareOn(day)},
        {piece: `Study ${Math.floor(day / daysAPiece)}`},
      ),
    );
    expect(listOf(reportFor(plans))).toEqual(['C♯5 fixed']);
  },
);

describe('a hand that lay 18 cents sharp', () => {
  const sessions = played(
    times(24, day =>
      leaning(Object.fromEntries(D_MAJOR_MIDIS.map(midi => [midi, day < 12 ? 18 : 0]))),
    ),
  );

  test('stands for all its notes when it is fixed', () => {
    expect(listOf(reportOf(sessions))).toEqual(['The whole hand fixed']);
  });

  test('is neither fixed nor improving once it cannot be told from the pegs', () => {
    const same = sessions.map((session, day) =>
      day < 12 ? session : {...withoutHand(sessions[day - 12]), localDay: session.localDay},
    );
    expect(listOf(reportOf(same)).join()).not.toMatch(/fixed|better/);
    expect(['steady', 'unclear']).toContain(trendsOver(same).verdict.kind);
  });
});

test('giving up the one piece in which a note was flat does not fix it', () => {
  const plans = times(48, at => {
    const day = Math.floor(at / 2);
    return at % 2
      ? leaning({}, {day, noteCount: 60})
      : day < 12
        ? leaning({[C_SHARP_5]: -28}, {day, piece: 'Hard'})
        : leaning({}, {day, piece: 'Easy'});
  });
  expect(listOf(reportFor(plans))).toEqual([]);
});

test.each([4, 8, 15])('a violin that was %i cents flat, then tuned, fixes nothing', cents => {
  const plans = times(30, day => {
    const plan = leaning({[C_SHARP_5]: -13});
    return {...plan, habit: note => plan.habit(note) - (day < 20 ? cents : 0)};
  });
  expect(listOf(reportFor(plans))).toEqual(['C♯5 persists']);
});

test('an A4 that is mostly open gets no lean from the tries that were not', () => {
  const sessions = played(times(8, () => leaning({[C_SHARP_5]: 25})));
  sessions.forEach(({pieces: [{figures}]}) => {
    figures.notes = figures.notes.map(row => (row.midi === C_SHARP_5 ? {...row, midi: 69} : row));
  });
  expect(listOf(reportOf(sessions))).toEqual([]);
});

test('a player without habits is seldom told of one', () => {
  const plans = times(20, () => leaning({}, {scatterCents: 12, noteCount: 100}));
  const told = times(20, () => ({})).filter((_, seed) => reportFor(plans, seed).changes.length > 0);
  expect(told.length).toBeLessThanOrEqual(4);
});

describe('advice', () => {
  test('names a habit that persists, and not one that is fixed', () => {
    const advice = adviceOf(
      reportFor(times(45, day => leaning({[C_SHARP_5]: day < 40 ? -25 : 0, 64: 16}))),
    );
    expect(advice).toContain('E4');
    expect(advice).not.toContain('C♯5');
  });

  test('is given for a note that is now flat', () => {
    const report = reportFor(times(30, day => leaning({[C_SHARP_5]: day < 26 ? 2 : -17})));
    expect(listOf(report)).toEqual(['C♯5 new']);
    expect(adviceOf(report)).toContain('C♯5');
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
  const sessions = played(times(9, () => ({}))).map((session, day) => ({
    ...session,
    digest: {...session.digest, landings: {landed: 10 + day, corrected: 10 - day, stayedOff: 0}},
  }));

  test('are told for the first and the last days', () => {
    const [before, now] = reportOf(sessions).landings;
    expect([before.firstDay, now.lastDay]).toEqual([
      sessions[0].localDay,
      sessions.at(-1).localDay,
    ]);
    expect([before, now].map(landedPercent)).toEqual([55, 85]);
  });

  test('are not compared across tolerances, nor made up for sessions that never measured them', () => {
    const widened = [...sessions.slice(0, -1), {...sessions.at(-1), toleranceCents: 20}];
    expect(reportOf(widened).landings).toBeNull();
    expect(reportFor(times(10, () => ({}))).landings).toBeNull();
  });
});

import {mean, range} from 'd3-array';
import {randomNormal} from 'd3-random';
import {taskResultSentence, taskSentences} from '../../format/task';
import {isOpenString, stringOf} from '../../practice/music/fingerboard';
import {placesOf} from '../../practice/places';
import {recogniseSession} from '../../practice/sessions/recogniseSession';
import {finish} from '../../practice/steps';
import {taskFor, taskReportOf} from '../../practice/task';
import {playedSession} from '../../synth/playedSession';
import {simulateSessions} from '../../synth/progress';
import {createRandom} from '../../synth/random';
import {musicOn, playThrough} from '../../synth/stand';
import {english} from '../support/advice';
import {mostByLuck} from '../support/rates';

const G_MAJOR = [55, 57, 59, 60, 62, 64, 66, 67, 69, 71, 72, 74, 76, 78, 79, 81, 83];
const A_MAJOR = [57, 59, 61, 62, 64, 66, 68, 69, 71, 73, 74, 76, 78, 80, 81];
const A_FLAT_MAJOR = [56, 58, 60, 61, 63, 65, 67, 68, 70, 72, 73, 75, 77, 79, 80];
const [C5, G5] = [72, 79];
const FIRST_FINGER = [57, 64, 71, 78];
const NO_PLACES = {weak: [], followed: [], fixed: []};

/** A session in which the stopped notes lean so, on strings that are off so. */
const plan = (leanOf = (_midi: number) => 0, {pegOf = (_midi: number) => 0, ...more} = {}) => ({
  midis: G_MAJOR,
  noteCount: 250,
  scatterCents: 7,
  openScatterCents: 1.5,
  habit: ({midi, errorCents}) => errorCents + pegOf(midi) + (isOpenString(midi) ? 0 : leanOf(midi)),
  ...more,
});
const leaning = (midis: number[], cents: number, more = {}) =>
  plan(midi => (midis.includes(midi) ? cents : 0), more);
const days = (count: number, each) => Array(count).fill(each);

const played = (plans, seed = 1) => simulateSessions(createRandom(seed), plans);
const taskAfter = (sessions, daysLater = 1, toleranceCents = 10) =>
  finish(taskFor(sessions, {localDay: sessions.at(-1).localDay + daysLater, toleranceCents}));
const reportOn = sessions => finish(taskReportOf(sessions, NO_PLACES));
const lineOn = sessions => taskResultSentence(reportOn(sessions), english, id => id);

describe('the task', () => {
  test('names the finger and its string, a remedy and the evidence', () => {
    const task = taskAfter(played([plan(), ...days(5, leaning([C5], 20))]));
    expect(taskSentences(task, english, id => id)).toEqual({
      heading: 'Today',
      instruction: 'Place your 2nd finger lower on A',
      advice: 'Let it touch your 1st finger. Check C5 against the open G.',
      evidence: 'Sharp on 5 of your last 6 days',
    });
  });

  test('is the fault that costs most', () => {
    const both = plan(midi => (FIRST_FINGER.includes(midi) ? -20 : midi === C5 ? 18 : 0));
    expect(taskAfter(played(days(3, both))).fault).toMatchObject({kind: 'finger', finger: 1});
  });

  test('can be a fault of the last three days', () => {
    const sessions = played([...days(5, plan()), ...days(3, leaning([C5], 18))]);
    expect(taskAfter(sessions)).toMatchObject({fault: {midi: C5}, missCount: 3, dayCount: 3});
  });

  const sharp = leaning([C5], 25);
  test.each([
    ['one day', [sharp]],
    ['three sessions of one day', days(3, {...sharp, day: 0})],
    ['one very bad day in a good week', [...days(5, plan()), leaning([C5], 45)]],
    ['a few notes a day', days(2, {...sharp, noteCount: 12})],
    ['a fault that has gone', [...days(5, sharp), ...days(2, plan())]],
    [
      'a note that has left the music',
      [...days(5, sharp), ...days(2, plan(undefined, {midis: A_MAJOR}))],
    ],
    ['sessions that are left out', days(4, {...sharp, leftOut: true})],
    ['a violin at 444', days(4, plan(undefined, {pegOf: () => 16}))],
    [
      'a flat A string',
      days(4, plan(undefined, {pegOf: midi => (stringOf(midi) === 69 ? -20 : 0)})),
    ],
  ])('is none after %s', (_, plans) => {
    expect(taskAfter(played(plans))).toBeNull();
  });

  test('is none after a month away, or for a lean within the tolerance', () => {
    const sessions = played(days(4, leaning([C5], 14)));
    expect(taskAfter(sessions, 7)).not.toBeNull();
    expect(taskAfter(sessions, 30)).toBeNull();
    expect(taskAfter(sessions, 1, 25)).toBeNull();
  });

  test('stays all day though another fault overtakes it, and gives way once it is fixed', () => {
    const withG = (cCents, gCents, day?) =>
      plan(midi => ({[C5]: cCents, 67: gCents})[midi] ?? 0, {day, noteCount: 400});
    const week = days(3, withG(24, -17));
    const worse = [...week, withG(22, -42, 3), withG(22, -42, 3)];
    expect(taskAfter(played(worse), 0).fault.midi).toBe(C5);
    expect(taskAfter(played(worse), 1).fault.midi).toBe(67);
    expect(taskAfter(played([...week, withG(0, -17, 3)]), 0).fault.midi).toBe(67);
  });

  test('is seldom given to a player whose every note has another lean each day', () => {
    const hasTask = seed => {
      const normal = randomNormal.source(createRandom(seed))(0, 4);
      const ofDay = leans => plan(midi => leans[midi], {scatterCents: 12, noteCount: 150});
      const plans = range(5).map(() => ofDay(range(128).map(normal)));
      return Number(taskAfter(played(plans, seed)) !== null);
    };
    expect(mean(range(20), hasTask)).toBeLessThan(mostByLuck(0.03, 20));
  });
});

describe('the next Summary', () => {
  const week = days(4, leaning([C5, G5], 26));
  const swinging = factor => ({
    ...plan(),
    habit: ({midi, errorCents}) => ([C5, G5].includes(midi) ? factor * errorCents : errorCents),
    noteCount: 600,
  });
  const flatTop = midi => (midi >= 69 ? -24 : 0);

  test.each([
    ['In tune now!', 'it is mended', plan()],
    ['In tune now!', 'it is mended, on a violin at 443', plan(undefined, {pegOf: () => 12})],
    ['Closer than before.', 'it is half mended', leaning([C5, G5], 13)],
    ['Not steady yet.', 'it misses as far, to both sides', swinging(4.5)],
    ['Closer than before.', 'it misses by less, to both sides', swinging(2.5)],
    ['Still sharp.', 'nothing changed', week[0]],
    ['Still sharp.', 'it got worse', leaning([C5, G5], 38)],
    ['Too far: now it is flat.', 'it was overdone', leaning([C5, G5], -18)],
    [
      'Hardly played this time.',
      'the key has only high 2nd fingers',
      plan(undefined, {midis: A_MAJOR}),
    ],
  ])('says "%s" when %s', (result, _, today) => {
    expect(lineOn(played([...week, today]))).toBe(`Task: low 2nd finger on A and E. ${result}`);
  });

  test.each([
    ['the whole violin is flat', leaning([C5, G5], 26, {pegOf: () => -24})],
    ['its two strings are flat', leaning([C5, G5], 26, {pegOf: flatTop})],
    ['the tolerance is wider', leaning([C5, G5], 26, {toleranceCents: 20})],
  ])('has no praise because %s', (_, today) => {
    expect(['persists', 'unclear']).toContain(reportOn(played([...week, today])).result);
  });

  test('does not say "in tune" of a note that a sharp string leaves sharp in the table', () => {
    const sharpA = plan(undefined, {pegOf: midi => (stringOf(midi) === 69 ? 20 : 0)});
    expect(reportOn(played([...days(4, leaning([C5], 26)), sharpA])).result).toBe('better');
  });

  test('does not judge the whole hand without open strings', () => {
    const sharpHand = days(
      4,
      plan(() => 18),
    );
    expect(lineOn(played([...sharpHand, plan(() => 18, {midis: A_FLAT_MAJOR})]))).toBe(
      'Task: the whole hand. Play the open strings too, to find out.',
    );
    expect(reportOn(played([...sharpHand, plan()])).result).toBe('fixed');
  });

  test('says nothing of a session that is left out', () => {
    expect(reportOn(played([...week, plan(undefined, {leftOut: true})]))).toBeNull();
  });

  test('seldom praises a lean that only varies from day to day', () => {
    const isPraised = seed => {
      const lean = randomNormal.source(createRandom(seed))(20, 5);
      const plans = range(5).map(() => leaning(FIRST_FINGER, lean(), {noteCount: 150}));
      return Number(['fixed', 'better'].includes(reportOn(played(plans, seed))?.result));
    };
    expect(mean(range(20), isPraised)).toBeLessThan(mostByLuck(0.05, 20));
  });
});

test('a shift that falls short every day is the task, until a session finds it in tune', () => {
  const random = createRandom(1);
  const study = musicOn(0, 1).find(({weakPlace}) => weakPlace);
  const sessions = [];
  let repertoire = [];
  function practise(day: number, cents: number, midis = study.midis) {
    const music = [{...study, midis, weakPlace: {...study.weakPlace, cents}}];
    const notes = playThrough(random, music, {scatterCents: 4});
    const start = new Date(2026, 2, day, 8 + sessions.length);
    const known = finish(recogniseSession(repertoire, playedSession(notes, {start}), notes));
    repertoire = known.repertoire;
    sessions.push(known.session);
    const report = finish(taskReportOf(sessions, finish(placesOf(sessions, known.analysis))));
    return report && taskResultSentence(report, english, () => 'Kayser 9');
  }

  [1, 2, 3, 4].forEach(day => practise(day, -30));
  expect(taskSentences(taskAfter(sessions), english, () => 'Kayser 9')).toEqual({
    heading: 'Today · Kayser 9',
    instruction: 'Land the shift up to D6',
    advice: 'Shift slowly on the old finger, and stop to listen.',
    evidence: 'Flat on each of your last 4 days',
  });
  expect(practise(5, -30)).toBe('Task: Kayser 9, the hard place. Still flat.');
  expect(practise(5, 0, study.midis.slice(0, 90))).toBe(
    'Task: Kayser 9, the hard place. In tune now!',
  );
  expect(taskAfter(sessions, 0)).toBeNull();
});

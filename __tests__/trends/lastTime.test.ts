import {range} from 'd3-array';
import {followUp} from '../../practice/trends/followUp';
import {besideLastTime, gainsSinceLastTime} from '../../practice/trends/lastTime';
import {outcomeOf} from '../../practice/trends/outcome';
import {drawSessions} from '../../synth/progress';
import {createRandom} from '../../synth/random';
import {
  C_SHARP_5,
  D_MAJOR_MIDIS,
  leaning,
  off,
  played,
  withoutHand,
} from '../support/practiceHistories';

const besideLast = sessions => besideLastTime(sessions.at(-1), sessions.at(-1).pieces[0], sessions);
const changeOf = plans => besideLast(played(plans)).change;
const gainsOf = sessions =>
  gainsSinceLastTime(sessions.at(-1), sessions).map(({subject, outcome}) => [subject, outcome]);

describe('a piece beside its last time', () => {
  test('goes by the piece, whatever the label, and passes over what is left out', () => {
    const sessions = played([
      {},
      {label: 'a'},
      {piece: 'Bruch', label: 'b'},
      {leftOut: true},
      {label: 'b'},
    ]);
    expect(besideLast(sessions).last).toBe(sessions[1]);
    expect(besideLast(sessions.slice(0, 3))).toBeNull();
  });

  test('names a real change', () => {
    expect(changeOf([{scatterCents: 16}, {}])).toBe('closer');
    expect(changeOf([{}, {scatterCents: 16, toleranceCents: 25}])).toBe('further');
  });

  test.each([
    ['a wider tolerance', off(6), off(6, {toleranceCents: 20})],
    ['a retuned violin', {habit: note => off(6).habit(note) + 12}, off(6)],
    ['too few notes', off(20), off(2, {noteCount: 10})],
  ])('%s is no change', (_, before, now) => {
    expect(changeOf([before, now])).toBe('unclear');
  });

  test.each([30, 300, 2000])('luck in %i notes seldom reads as a change', noteCount => {
    const random = createRandom(2);
    const told = range(1000).filter(
      () => besideLast(drawSessions(random, [{noteCount}, {noteCount}])).change !== 'unclear',
    );
    expect(told.length).toBeLessThan(50);
  });

  test('needs a larger change of a player whose days differ widely', () => {
    const days = all => all.map(cents => off(cents));
    expect(changeOf(days([9, 9, 9, 9, 9, 6]))).toBe('closer');
    expect(changeOf(days([9, 6, 9, 6, 9, 6]))).toBe('unclear');
  });
});

describe('what was named last time', () => {
  const cSharp = (cents, more?) => leaning({[C_SHARP_5]: cents}, more);
  const note = {kind: 'note', midi: C_SHARP_5};

  test('is fixed, or better while it is still out of tune', () => {
    expect(gainsOf(played([cSharp(-18), cSharp(-2)]))).toEqual([[note, 'fixed']]);
    expect(gainsOf(played([cSharp(-30), cSharp(-15)]))).toEqual([[note, 'better']]);
  });

  test('a low 2nd finger is not fixed by a day of high ones', () => {
    const lowSeconds = [58, 65, 72, 79];
    const inF = cents =>
      leaning(Object.fromEntries(lowSeconds.map(midi => [midi, cents])), {
        midis: [55, 57, 58, 60, 62, 64, 65, 67, 69, 70, 72, 74, 76, 77, 79, 81],
      });
    const inA = leaning({}, {midis: [57, 59, 61, 62, 64, 66, 68, 69, 71, 73, 74, 76, 78, 80, 81]});
    expect(gainsOf(played([inF(20), inF(0)]))).toEqual([
      [{kind: 'finger', finger: 2, midis: lowSeconds}, 'fixed'],
    ]);
    expect(gainsOf(played([inF(20), inA]))).toEqual([]);
  });

  test('is only better while the table still has it flat', () => {
    const sessions = played([cSharp(-25), cSharp(-2)]);
    const row = sessions[1].digest.rows.find(({midi}) => midi === C_SHARP_5);
    Object.assign(row, {
      inTuneCount: 0,
      sumCents: -14 * row.count,
      sumAbsCents: 14 * row.count,
      sumSquaredCents: 200 * row.count,
    });
    expect(gainsOf(sessions)).toEqual([[note, 'better']]);
  });

  test('is followed up when its piece is next played', () => {
    const other = cSharp(0, {piece: 'Bruch', featured: {midi: C_SHARP_5, times: 0}});
    expect(gainsOf(played([cSharp(-18), other, cSharp(0)]))).toEqual([[note, 'fixed']]);
  });

  test.each([
    ['overshooting', cSharp(18)],
    ['not being played', cSharp(0, {featured: {midi: C_SHARP_5, times: 0}})],
    ['a wider tolerance', cSharp(-18, {toleranceCents: 25})],
  ])('is not fixed by %s', (_, now) => {
    expect(gainsOf(played([cSharp(-18), now]))).toEqual([]);
  });
});

describe('a hand that lies 18 cents sharp', () => {
  const sharp = leaning(Object.fromEntries(D_MAJOR_MIDIS.map(midi => [midi, 18])), {
    dayToDayVariation: 0,
  });
  const allStopped = {...sharp, habit: note => note.errorCents + 18};

  test('does not make a note better by dropping out of its lean', () => {
    const plan = {...sharp, habit: note => sharp.habit(note) + (note.midi === C_SHARP_5 ? 20 : 0)};
    const [before, now] = played([plan, plan]);
    const told = followUp({kind: 'note', midi: C_SHARP_5}, [before], withoutHand(now));
    expect(told.outcome).toBe('persists');
  });

  test('is fixed when it comes down', () => {
    const sessions = played([sharp, leaning({})]);
    expect([gainsOf(sessions), besideLast(sessions).change]).toEqual([
      [[{kind: 'hand'}, 'fixed']],
      'closer',
    ]);
  });

  test.each([
    [
      'when it cannot be told from the pegs',
      played([sharp, sharp]).map((one, at) => (at ? withoutHand(one) : one)),
    ],
    ['with 4th fingers for open strings', played([sharp, allStopped])],
    [
      'in A♭ major',
      played([sharp, {...allStopped, midis: [56, 58, 60, 61, 63, 65, 67, 68, 70, 72, 73, 75, 77]}]),
    ],
  ])('has not changed %s', (_, sessions) => {
    expect([gainsOf(sessions), besideLast(sessions).change]).toEqual([[], 'unclear']);
  });
});

test.each([
  [-18, -3, 1, 'fixed'],
  [-18, -9, 1, 'better'],
  [-30, -15, 1, 'better'],
  [-18, -3, 6, null],
  [-18, -15, 0.1, 'persists'],
  [-12, -25, 1, 'worse'],
  [-18, 18, 1, 'new'],
  [-9, 6, 1, null],
  [-6, 0, 1, null],
])('a lean from %d to %d cents, give or take %d, is %s', (from, to, standardError, outcome) => {
  expect(outcomeOf({cents: from, standardError}, {cents: to, standardError}, 10)).toBe(outcome);
});

import {changeSinceLast} from '../../practice/trends/sessionChange';
import {simulateSessions} from '../../synth/progress';
import {createRandom} from '../../synth/random';
import {C_SHARP_5, leaning, off} from '../support/practiceHistories';

/** A history, oldest first. Each entry holds both the player's options and the session's. */
const historyOf = (entries, random = createRandom(1)) =>
  simulateSessions(
    random,
    entries.map(entry => ({label: 'Kreutzer 2', ...entry})),
  );

function lastChange(entries, random?) {
  const sessions = historyOf(entries, random);
  return changeSinceLast(sessions.at(-1), sessions);
}
const lastVerdict = (entries, random?) => lastChange(entries, random).fingers.verdict;

function shareOf(isTold, entries) {
  const random = createRandom(2);
  return Array.from({length: 120}, () => lastChange(entries, random)).filter(isTold).length / 120;
}

test('compares with the last earlier session of the same label, however it was typed', () => {
  const sessions = historyOf([{}, {label: 'kreutzer 2 '}, {label: 'Scales'}, {}, {}]);
  expect(changeSinceLast(sessions[3], sessions).fingers.before).toBe(sessions[1].digest.fingered);
  expect(changeSinceLast(sessions[2], sessions)).toBeNull();
});

test('sessions without a label are not compared as a whole', () => {
  expect(lastChange([{label: '', scatterCents: 13}, {label: ''}]).fingers).toBeNull();
});

test('a session that is left out is neither compared, nor "last time"', () => {
  expect(lastChange([{}, {leftOut: true}])).toBeNull();
  expect(lastVerdict([off(8), off(2, {leftOut: true}), off(8)])).toBe('unclear');
});

test('a real change is named', () => {
  expect(lastVerdict([{scatterCents: 13}, {}])).toBe('better');
  expect(lastVerdict([{}, {scatterCents: 13}])).toBe('worse');
});

test('a wider tolerance is no gain', () => {
  expect(lastVerdict([off(12), off(12, {toleranceCents: 25})])).toBe('unclear');
  expect(lastVerdict([{}, {toleranceCents: 25, scatterCents: 13}])).toBe('worse');
});

test.each([
  ['a change of A', {a4Hz: 443}],
  ['a retuned violin', {}],
])('%s is no gain', (_, later) => {
  const sharp = {habit: note => off(6).habit(note) + 12};
  expect(lastChange([sharp, off(6, later)])).toMatchObject({
    fingers: {verdict: 'unclear'},
    gains: [],
  });
});

test.each([8, 21])('%i notes that went much worse are never "no clear change"', noteCount => {
  const entries = [{scatterCents: 14}, {noteCount, scatterCents: 26}];
  const deniesAPlainChange = ({fingers: {verdict, before, now}}) =>
    verdict === 'unclear' &&
    now.sumAbsCents / now.count > (1.25 * before.sumAbsCents) / before.count;
  expect(shareOf(deniesAPlainChange, entries)).toBe(0);
  expect(shareOf(({fingers}) => fingers.verdict === 'tooFew', entries)).toBeGreaterThan(0.2);
});

test.each([
  ['300 notes', [{}, {}]],
  ['5 notes after 300', [{}, {noteCount: 5}]],
  ['30 notes after 300', [{}, {noteCount: 30}]],
  ['2,000 notes, where the day matters more', [{noteCount: 2000}, {noteCount: 2000}]],
])('no change reads as one at most 5 %% of the time: %s', (_, entries) => {
  const isAChange = ({fingers}) => ['better', 'worse'].includes(fingers.verdict);
  expect(shareOf(isAChange, entries)).toBeLessThanOrEqual(0.05);
});

test('a player whose days differ widely needs a larger change', () => {
  const days = scatters => scatters.map(scatterCents => ({scatterCents, dayToDayVariation: 0}));
  expect(lastVerdict(days([12, 12, 12, 12, 12, 8]))).toBe('better');
  expect(lastVerdict(days([12, 8, 12, 8, 12, 8]))).toBe('unclear');
});

describe('what was named last time', () => {
  const cSharp = (cents, more?) => leaning({[C_SHARP_5]: cents}, more);
  const outcomesOf = entries =>
    lastChange(entries).gains.map(({subject, outcome}) => [subject, outcome]);
  const note = {kind: 'note', midi: C_SHARP_5};

  test('is fixed when C♯5 goes from −18 to −4, with a label or without', () => {
    expect(outcomesOf([cSharp(-18), cSharp(-4)])).toEqual([[note, 'fixed']]);
    expect(outcomesOf([cSharp(-18), cSharp(-4, {label: ''})])).toEqual([[note, 'fixed']]);
  });

  test('is better while it is still out of tune', () => {
    expect(outcomesOf([cSharp(-30), cSharp(-15)])).toEqual([[note, 'better']]);
  });

  test('is not fixed by overshooting, by not being played, or by a wider tolerance', () => {
    expect(outcomesOf([cSharp(-18), cSharp(18)])).toEqual([]);
    expect(outcomesOf([cSharp(-18), cSharp(0, {featured: {midi: C_SHARP_5, times: 0}})])).toEqual(
      [],
    );
    expect(outcomesOf([cSharp(-18), cSharp(-18, {toleranceCents: 25})])).toEqual([]);
  });

  test('is told at least 90 % of the time when fixed, and at most 5 % when not', () => {
    const hasGain = ({gains}) => gains.length > 0;
    const usual = {scatterCents: 7, noteCount: 200};
    expect(shareOf(hasGain, [cSharp(-18, usual), cSharp(-4, usual)])).toBeGreaterThanOrEqual(0.9);
    expect(shareOf(hasGain, [cSharp(-14, usual), cSharp(-14, usual)])).toBeLessThanOrEqual(0.05);
  });
});

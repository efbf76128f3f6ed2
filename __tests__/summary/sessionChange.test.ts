import {changeSinceLast} from '../../practice/sessionChange';
import {playedSession} from '../../synth/playedSession';
import {simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';

/** A history, oldest first. Each entry holds both the player's options and the session's. */
const historyOf = (entries, random = createRandom(1)) =>
  entries.map((entry, index) =>
    playedSession(simulateNotes(random, entry), {id: `s${index}`, label: 'Kreutzer 2', ...entry}),
  );

function lastChange(entries, random?) {
  const sessions = historyOf(entries, random);
  return changeSinceLast(sessions.at(-1), sessions);
}

function shareCalledAChange(entries) {
  const random = createRandom(2);
  const verdicts = Array.from({length: 200}, () => lastChange(entries, random).verdict);
  return verdicts.filter(verdict => verdict !== 'unclear').length / verdicts.length;
}

test('compares with the last earlier session of the same label, however it was typed', () => {
  const sessions = historyOf([{}, {label: 'kreutzer 2 '}, {label: 'Scales'}, {}, {}]);
  expect(changeSinceLast(sessions[3], sessions).previous.id).toBe('s1');
  expect(changeSinceLast(sessions[2], sessions)).toBeNull();
});

test('sessions without a label are not compared', () => {
  expect(lastChange([{label: ''}, {label: ''}])).toBeNull();
});

test('a real change is named', () => {
  expect(lastChange([{scatterCents: 13}, {}])).toMatchObject({
    verdict: 'better',
    measure: 'accuracy',
  });
  expect(lastChange([{}, {scatterCents: 13}]).verdict).toBe('worse');
});

test('a wider tolerance is no gain, and its accuracy is not set beside the old one', () => {
  const notes = simulateNotes(createRandom(1));
  const sessions = [10, 25].map(toleranceCents =>
    playedSession(notes, {id: `s${toleranceCents}`, label: 'Scales', toleranceCents}),
  );
  expect(changeSinceLast(sessions[1], sessions)).toMatchObject({
    verdict: 'unclear',
    measure: 'cents',
  });
  expect(lastChange([{}, {toleranceCents: 25, scatterCents: 13}]).verdict).toBe('worse');
});

test('a change of A is no gain', () => {
  const sharp = {habit: note => note.errorCents + 12};
  expect(lastChange([sharp, {a4Hz: 443}]).verdict).toBe('otherA4');
});

test.each([
  ['300 notes', [{}, {}]],
  ['5 notes after 300', [{}, {noteCount: 5}]],
  [
    '3,000 notes, where the day matters more than the count',
    [{noteCount: 3000}, {noteCount: 3000}],
  ],
])('no change reads as one at most 5 %% of the time: %s', (_, entries) => {
  expect(shareCalledAChange(entries)).toBeLessThanOrEqual(0.05);
});

test('a player whose days differ widely needs a larger change', () => {
  const days = scatters => scatters.map(scatterCents => ({scatterCents, dayToDayVariation: 0}));
  expect(lastChange(days([12, 12, 12, 12, 12, 8])).verdict).toBe('better');
  expect(lastChange(days([12, 8, 12, 8, 12, 8])).verdict).toBe('unclear');
});

import {leanOf, tendencyOf} from '../../practice/report/tendency';
import {playedSession} from '../../synth/playedSession';
import {simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';
import {G_MAJOR_OCTAVE, heardFrom, read} from '../support/advice';
import {notesAt, times} from '../support/melodies';

const leanOfNotes = notes => leanOf(playedSession(notes).noteTotals);

function tendency(manner, findings = []) {
  const notes = heardFrom(times(6, G_MAJOR_OCTAVE), {scatterCents: 1, ...manner});
  const analysis = read(notes, {key: {signature: 1, mode: 'major'}});
  return tendencyOf(playedSession(notes), {analysis, findings});
}

test.each([
  [times(5, [10, 14]), 'sharp'],
  [times(5, [-10, -14]), 'flat'],
  [[30], 'none'],
  [[30, -10, 12], 'none'],
  [times(10, [45]), 'none'],
  [times(5000, [-7, 9]), 'none'],
])('the lean of case %#', (cents, lean) => {
  expect(leanOfNotes(notesAt(cents))).toBe(lean);
});

test.each([10, 300])('a lean is seldom named by chance in %i notes', noteCount => {
  const random = createRandom(1);
  const leans = Array.from({length: 300}, () => leanOfNotes(simulateNotes(random, {noteCount})));
  expect(leans.filter(lean => lean !== 'none').length).toBeLessThanOrEqual(15);
});

test.each([-65, 65])('two notes in eight at %i cents give the mean as they were meant', cents => {
  const manner = {biasOf: midi => (midi === 57 || midi === 64 ? cents : 0)};
  expect(tendency(manner, [{kind: 'handPosition', cents: -cents}]).meantCents).toBeNull();
  expect(tendency(manner)).toEqual({
    lean: 'none',
    meantCents: expect.closeTo(cents / 4, -0.5),
  });
});

test.each([
  [[], 'sharp'],
  [[['handPosition', 9]], 'sharp'],
  [[['biasedNote', -15]], 'none'],
  [
    [
      ['biasedNote', -15],
      ['finger', 15],
    ],
    'sharp',
  ],
  [
    [
      ['handPosition', -9],
      ['finger', 15],
    ],
    'none',
  ],
])('beside the advice %j, a sharp violin leans %s', (advice, lean) => {
  const findings = advice.map(([kind, cents]) => ({kind, cents}));
  expect(tendency({tuningCents: 15}, findings)).toEqual({lean, meantCents: null});
});

import {createFollower} from '../../practice/analysis';
import {keyStillPlayed} from '../../practice/sessions/sessionKey';
import {displayOf} from '../../screens/live/display';

const G_MAJOR = {signature: 1, mode: 'major'};
const [G3, A3, B_FLAT_3, C4, C_SHARP_4, D4] = [55, 57, 58, 60, 61, 62];
const UP = [0, 2, 4, 5, 7, 9, 11, 12, 14, 16, 17, 19, 21, 23, 24];
const scaleFrom = (tonic: number) => [...UP, ...[...UP].reverse()].map(step => tonic + step);

/** A player who has accepted G major after two of its scales. */
function acceptG(centsOf = (_midi: number) => 0) {
  const follower = createFollower({a4Hz: 440, toleranceCents: 10, temperament: 'equal', key: null});
  const notes = [];
  let key = null;

  /** Gives what Live showed while each note sounded. */
  const play = (midis: number[]) =>
    midis.map(meant => {
      const pitch = 100 * meant + centsOf(meant);
      const midi = Math.round(pitch / 100);
      const note = {midi, cents: pitch - 100 * midi, startMs: 500 * notes.length, durationMs: 480};
      const reading = {...note, kind: 'pitch', second: null, hint: null};
      const shown = displayOf(reading, {follower, toleranceCents: 10, key}).pitch;
      notes.push({...note, confidence: 1});
      follower.add(notes.at(-1));
      key = keyStillPlayed(key, {follower, notes});
      return shown;
    });

  play([...scaleFrom(G3), ...scaleFrom(G3)]);
  key = follower.key();
  expect(key).toEqual(G_MAJOR);
  return {play, key: () => key};
}

test.each([-20, -32, -40])('even the first C♯ of A major, at %d, is shown as a C♯', cents => {
  const {play} = acceptG(midi => (midi === C_SHARP_4 ? cents : 0));
  expect(play(scaleFrom(A3)).map(({midi}) => midi)).toEqual(scaleFrom(A3));
});

test.each([A3, B_FLAT_3, C4, D4])('the key lapses within a scale from note %d', tonic => {
  const {play, key} = acceptG();
  play(scaleFrom(tonic));
  expect(key()).toBeNull();
});

test('it outlasts an accidental, which is marked', () => {
  const {play, key} = acceptG();
  expect(play([67, 71, 74, 73, 74, 72, 71, 69, 67]).filter(({isInKey}) => !isInKey)).toHaveLength(
    1,
  );
  expect(key()).toEqual(G_MAJOR);
});

test('it outlasts a 1st finger that is nearer to the note below, and names it as meant', () => {
  const {play, key} = acceptG(midi => ([57, 64, 71, 78].includes(midi) ? -60 : 0));
  expect(play(scaleFrom(G3))[1]).toMatchObject({midi: A3, cents: -60});
  expect(key()).toEqual(G_MAJOR);
});

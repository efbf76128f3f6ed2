import {withPart} from '../../pitch/notes/longNote';
import {createReporter} from '../../pitch/notes/reporter';
import {createTranscriber} from '../../pitch/notes/transcriber';
import {onset, segment, series, trackOf} from './made';

function reported(segments, then = reporter => reporter.release()) {
  const notes = [];
  const reporter = createReporter(note => notes.push(note));
  segments.forEach(reporter.add);
  then(reporter);
  return notes;
}

const timesOf = notes => notes.map(({startMs, durationMs}) => [startMs, startMs + durationMs]);

test.each([
  [300, 300, 1],
  [150, 250, 0],
  [150, 350, 1],
])('of a note of %d ms, at %d ms, %d is reported', (ms, atMs, count) => {
  expect(reported([segment(6400, 0, ms)], reporter => reporter.pass(atMs))).toHaveLength(count);
});

test('a double stop waits too, as its other string may outlast it', () => {
  expect(reported([segment(6400, 0, 600, {pairedHops: 40})], () => {})).toEqual([]);
});

test('a note begins where the last one ended', () => {
  expect(timesOf(reported([segment(6400, 0, 400), segment(6600, 380, 400)]))).toEqual([
    [0, 400],
    [400, 780],
  ]);
});

test('a note is given 80 ms, out of the next one but never out of the future', () => {
  expect(timesOf(reported([segment(6400, 0, 70), segment(6600, 70, 230)]))).toEqual([
    [0, 80],
    [80, 300],
  ]);
  expect(reported([segment(6400, 0, 70)], reporter => reporter.release(75))).toEqual([]);
});

test('an attack and an echo leave the note between them', () => {
  const sounds = [segment(7600, 0, 100), segment(6400, 100, 700), segment(7600, 800, 100)];
  expect(timesOf(reported(sounds))).toEqual([[100, 800]]);
});

test('only G3 to E7 is reported', () => {
  const scale = [5400, 5500, 10000, 10100].map((pitch, i) => segment(pitch, 500 * i, 300));
  expect(reported(scale).map(({midi}) => midi)).toEqual([55, 100]);
});

test('a note in parts has the pitch of their median', () => {
  const parts = [6430, 6402, 6400].map((centre, i) => segment(centre, 2000 * i, 2000));
  expect(parts.reduce(withPart, null).whole).toMatchObject({centre: 6402, startMs: 0, endMs: 6000});
});

test.each([
  [600, 30, 386],
  [600, 20, undefined],
  [150, 10, undefined],
])('a note of %d ms, paired for %d hops, has a partner at %s', (ms, pairedHops, cents) => {
  expect(reported([segment(6400, 0, ms, {pairedHops, interval: 386})])[0].partnerCents).toBe(cents);
});

const never = () => false;
const NO_MACHINES = {
  a4Hz: 440,
  drone: {wasFoundAt: never, wasHeardAt: never, mayBeAt: never},
  metronome: {hasBeepedAt: never, isGoing: never},
};

/** Writes down a path: each track from its first hop to its last, and a number as a rest. */
function written(...path) {
  const priors = {piano: 0, speech: 0};
  const midis = [];
  const transcriber = createTranscriber(priors, NO_MACHINES, note => midis.push(note.midi));
  path.forEach(each =>
    series(each.count ?? each, i => transcriber.add(each.count ? each : null, i)),
  );
  const midisSoFar = [...midis];
  transcriber.finish();
  return {priors, midis, midisSoFar};
}

const stroke = (hops: number, pitch) => trackOf([hops, {pitch, novelty: onset}]);

test.each([
  ['a rest', [64, 64], [stroke(20, 6400), 3, stroke(20, 6400)]],
  ['a change of track on one pitch', [64], [stroke(20, 6400), stroke(20, 6410)]],
])('across %s the notes are %j', (_, midis, path) => {
  expect(written(...path).midis).toEqual(midis);
});

test.each([
  ['at once after a leap', stroke(1, 6600)],
  ['while the next, a semitone away, still sounds', stroke(50, 6500)],
])('a note is reported %s', (_, next) => {
  expect(written(stroke(30, 6400), next).midisSoFar).toEqual([64]);
});

test.each([
  ['a low glide', 1, trackOf([16, {pitch: i => 6000 + 10 * i}])],
  ['a steady note', -1, trackOf([16])],
  ['a glide under the gate', 0, trackOf([16, {pitch: i => 6000 + 10 * i, db: -60}])],
])('%s moves the belief in talk by the sign %d', (_, sign, track) => {
  expect(Math.sign(written(track).priors.speech)).toBe(sign);
});

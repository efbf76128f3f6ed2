import {shareTextOf} from '../../format/shareText';
import {createWords} from '../../format/words';
import {DEFAULT_SETTINGS} from '../../practice/settings';
import {playedSession} from '../../synth/playedSession';
import {notesAt, times} from '../support/melodies';

const words = createWords('en', DEFAULT_SETTINGS);

test('tells a teacher all that is needed to read it, and leaves out the label', () => {
  const notes = [
    ...notesAt(times(5, [16]), 78),
    ...notesAt([-14, -14, -14, -14, -9], 72),
    ...notesAt([25, -25, 25, -25, 0, 0], 71),
    ...notesAt(times(8, [0]), 69),
  ];
  const session = playedSession(notes, {
    start: new Date(2027, 0, 6, 18, 5),
    label: 'For Anna',
    toleranceCents: 12,
    a4Hz: 442,
    activeMs: 24 * 60_000,
  });
  expect(
    shareTextOf(session, [], words)
      .replace(/\u00a0/g, ' ')
      .split('\n'),
  ).toEqual([
    'Violin practice, Wed 6 Jan 2027, 18:05',
    'Duration: 24 min',
    'Notes: 24',
    'In tune: 45.8 % (within ±12 cents, A = 442 Hz)',
    'Cents off, on average: 10.2',
    'Tendency in cents: +0.6 (no clear lean)',
    '',
    'Weakest notes, with their mean in cents:',
    'F♯5/G♭5: +16 (sharp), 0.0 % in tune, 5 notes',
    'C5: −13 (flat), 20.0 % in tune, 5 notes',
    'B4: 0 (unsteady), 33.3 % in tune, 6 notes',
  ]);
});

test('a note halfway to its neighbour is given no direction', () => {
  expect(shareTextOf(playedSession(notesAt([45])), [], words)).toMatch(
    /\+45 \(between two notes\).*1\snote$/,
  );
});

test('a tuning offset is passed on, so that the fingers are not blamed for it', () => {
  const offset = {kind: 'tuningOffset', cents: 13, suggestedA4Hz: 443, heardStrings: true, cost: 1};
  expect(shareTextOf(playedSession(notesAt([13])), [offset], words)).toContain(
    'Everything is about 13 cents sharp.',
  );
});

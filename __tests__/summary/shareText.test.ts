import {shareTextOf} from '../../format/shareText';
import {findingsOf} from '../../practice/findings';
import {analyseSession} from '../../practice/analysis';
import {finish} from '../../practice/steps';
import {playedSession} from '../../synth/playedSession';
import {english, G_MAJOR_FIRST_POSITION, heardFrom} from '../support/advice';
import {notesAt, times} from '../support/melodies';

function shared(notes, occasion = {}, withFindings = true) {
  const session = playedSession(notes, occasion);
  const analysis = finish(analyseSession(session, notes));
  const findings = withFindings ? finish(findingsOf(analysis)) : [];
  return shareTextOf(session, {analysis, findings}, english).replace(/\u00a0/g, ' ');
}

test('tells a teacher all that is needed to read it, and leaves out the label', () => {
  const notes = [
    ...notesAt(times(5, [16]), 78),
    ...notesAt([-14, -14, -14, -14, -9], 72),
    ...notesAt([25, -25, 25, -25, 0, 0], 71),
    ...notesAt(times(8, [0]), 69),
  ];
  const occasion = {
    start: new Date(2027, 0, 6, 18, 5),
    label: 'For Anna',
    toleranceCents: 12,
    a4Hz: 442,
    activeMs: 24 * 60_000,
  };
  expect(shared(notes, occasion, false).split('\n')).toEqual([
    'Violin practice, Wed 6 Jan 2027, 18:05',
    'Duration: 24 min',
    'Notes: 24',
    'In tune: 45.8 % (within ±12 cents, A = 442 Hz)',
    'Cents off, on average: 10.2',
    'Tendency in cents: +0.6',
    '',
    'Weakest notes, with their mean in cents:',
    'F♯5: +16 (sharp), 0.0 % in tune, 5 notes',
    'C5: −13 (flat), 20.0 % in tune, 5 notes',
    'B4: 0 (unsteady), 33.3 % in tune, 6 notes',
  ]);
});

test('a note halfway to its neighbour is given no direction', () => {
  expect(shared(notesAt([45]))).toMatch(/\+45 \(between two notes\).*1\snote$/);
});

test('an ordinary tuning comes before the score, and is not among the advice', () => {
  const text = shared(
    heardFrom(times(3, G_MAJOR_FIRST_POSITION), {tuningCents: 13, scatterCents: 0}),
  );
  expect(text).toContain(
    'Your violin is tuned to A = 443.\n100.0 % in tune with your violin\nIn tune: 0.0 %',
  );
  expect(text).not.toMatch(/What to practise|Weakest/);
});

test('a tuning that nobody chooses stays among the advice', () => {
  const text = shared(
    heardFrom(times(3, G_MAJOR_FIRST_POSITION), {tuningCents: -25, scatterCents: 0}),
  );
  expect(text).toMatch(/What to practise\n• .*2[45] cents flat/);
});

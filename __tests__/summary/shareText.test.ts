import {shareTextOf} from '../../format/shareText';
import {findingsOf} from '../../practice/findings';
import {analyseSession} from '../../practice/analysis';
import {finish} from '../../practice/steps';
import {asHeard} from '../../synth/intentions';
import {playedSession} from '../../synth/playedSession';
import {english, G_MAJOR_FIRST_POSITION, G_MAJOR_OCTAVE, heardFrom, read} from '../support/advice';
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

test('flat strings and flatter fingers are called flat throughout', () => {
  const notes = heardFrom(times(4, G_MAJOR_OCTAVE), {
    tuningCents: -25,
    biasOf: midi => (midi === 55 || midi === 62 ? 0 : -28),
  });
  const text = shared(notes);
  expect(text).toMatch(/Tendency in cents: \+[\d.]+\n.*you were really 4\d cents flat/);
  expect(text).not.toMatch(/sharp|higher/);
});

test.each([14, -25])(
  "a pitch %i cents off with no open string is not called the violin's",
  cents => {
    const aFlatMajor = [56, 58, 60, 61, 63, 65, 67, 68, 70, 72];
    const text = shared(heardFrom(times(6, aFlatMajor), {tuningCents: cents, scatterCents: 8}));
    expect(text).toMatch(/You played at A = 4\d\d\..*open strings[^]*Weakest[^]*your own A/);
    expect(text).not.toMatch(/violin's|your violin/i);
  },
);

test('strokes played while tuning are not among the weakest notes', () => {
  const peg = (midi: number) => [-40, -30, -20, -12, 0, 0].map(offCents => ({midi, offCents}));
  const music = times(6, [71, 72, 74, 78]).map(midi => ({midi, offCents: midi === 72 ? 14 : 0}));
  const text = shared(asHeard([...[69, 62, 55, 76].flatMap(peg), ...music]));
  expect(text.match(/^[A-G]♯?\d(?=:)/gm)).toEqual(['C5']);
});

test.each([
  ['maskedMs', /^.*\nA louder sound hid/],
  ['faintMs', /^.*\nMost of the playing was too faint/],
])('with more %s than was scored, the text begins with a warning', (field, warning) => {
  const notes = notesAt([0, 0, 0]);
  const advised = {analysis: read(notes), findings: []};
  const textAt = (ms: number) =>
    shareTextOf({...playedSession(notes), [field]: ms}, advised, english);
  expect(textAt(60_000)).toMatch(warning);
  expect(textAt(100)).not.toMatch(warning);
});

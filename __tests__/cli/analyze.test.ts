import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {findingSentences} from '../../format/findings';
import {demoPassage} from '../../synth/passages';
import {hzOf, silence} from '../../synth/sound';
import {sineTones} from '../../synth/tones';
import {english, found, G_MAJOR_OCTAVE} from '../support/advice';
import {BIN, linesOf, reportsOf, ROOT, scratchFolder} from '../support/commandLine';
import {hearChunks} from '../support/hearing';
import {times} from '../support/melodies';
import {wavFile} from '../support/wavFiles';

const {folder, write, run} = scratchFolder();
const reportOf = (...args: string[]) => reportsOf(run(['analyze', '--json', ...args]).stdout)[0];

const TEN_TONES = [
  ...[2, -4, 0, 6, 1].map(cents => ({midi: 71, cents})),
  ...[18, 22, 7, 8, 30].map(cents => ({midi: 78, cents})),
];
write(
  'ten.wav',
  wavFile([
    sineTones(TEN_TONES.map(({midi, cents}) => ({hz: hzOf(midi, cents), ms: 400, restMs: 150}))),
  ]),
);

test('prints the Summary’s figures and its table, worst first', () => {
  const lines = linesOf(run(['analyze', 'ten.wav']).stdout);
  expect(lines.slice(0, 5)).toEqual([
    'ten.wav',
    '0:05 · 10 notes · A = 440 · ±10',
    '',
    '70.0 % in tune',
    '9.8 cents off',
  ]);
  expect(lines[5]).toMatch(/^\+9\.0 cents on average/);
  expect(lines.slice(-3, -1).map(row => row.split(/\s+/))).toEqual([
    ['F♯5', '5', '40.0', '%', '+17'],
    ['B4', '5', '100.0', '%', '+1'],
  ]);
});

test('--json holds the same figures', () => {
  expect(reportOf('ten.wav')).toMatchObject({
    file: 'ten.wav',
    durationMs: 5500,
    noteCount: 10,
    inTuneCount: 7,
    accuracy: 70,
    meanAbsCents: expect.closeTo(9.8, 1),
    meanSignedCents: expect.closeTo(9, 1),
    noteTable: [
      {midi: 78, count: 5, accuracy: 40, meanCents: expect.closeTo(17, 1)},
      {midi: 71, count: 5, accuracy: 100, meanCents: expect.closeTo(1, 1)},
    ],
  });
});

test('--tolerance and --a4 change the score', () => {
  expect(reportOf('--tolerance', '25', 'ten.wav')).toMatchObject({
    toleranceCents: 25,
    accuracy: 90,
  });
  // 442.5 Hz is 9.8 cents above 440.
  expect(reportOf('--a4=442.5', 'ten.wav')).toMatchObject({
    a4Hz: 442.5,
    meanSignedCents: expect.closeTo(-0.8, 1),
  });
});

test('a silent file is no error', () => {
  const {status, stdout} = run(['analyze', write('silent.wav', wavFile([silence(1000)]))]);
  expect({status, stdout}).toEqual({
    status: 0,
    stdout: expect.stringMatching(
      /^silent.wav\n0:01 · 0 notes · A = 440 · ±10\nNo notes: .+silent/,
    ),
  });
});

test('a file with no notes says why, beside its JSON', () => {
  const tone = sineTones([{hz: 440, ms: 1000, restMs: 200}]);
  const files = [
    write('faint.wav', wavFile([tone.map(sample => sample / 300)])),
    write('cello.wav', wavFile([sineTones([{hz: 110, ms: 1000, restMs: 200}])])),
  ];
  const {status, stdout, stderr} = run(['analyze', '--json', ...files]);
  expect(status).toBe(0);
  expect(reportsOf(stdout).map(report => report.noteCount)).toEqual([0, 0]);
  expect(linesOf(stderr)).toEqual([
    expect.stringMatching(/^faint.wav: no notes: .+too faint/),
    expect.stringMatching(/^cello.wav: no notes: .+outside G3 to E7/),
  ]);
});

test('--temperament and --key score a Pythagorean A♭ major scale as in tune', () => {
  const fifthsFromA = {68: -7, 70: -5, 72: -3, 73: -8, 75: -6, 77: -4, 79: -2, 80: -7};
  const scale = Object.entries(fifthsFromA).map(([midi, fifths]) => ({
    hz: hzOf(Number(midi), 1.955 * fifths),
    ms: 250,
    restMs: 100,
  }));
  const file = write('scale.wav', wavFile([sineTones(scale)]));
  expect(reportOf(file).accuracy).toBe(50);
  expect(reportOf('--temperament', 'Pythagorean', '--key', 'Ab', file).accuracy).toBe(100);
});

test('a beginner’s flat first finger is named, apart from the violin’s own tuning', () => {
  const centsOf = midi => -20 + (midi === 57 || midi === 64 ? -42 : 0);
  const scales = times(4, G_MAJOR_OCTAVE);
  const tones = scales.map(midi => ({hz: hzOf(midi, centsOf(midi)), ms: 200, restMs: 80}));
  const report = reportOf(write('beginner.wav', wavFile([sineTones(tones)])));
  expect(report.notes.map(note => note.meantMidi)).toEqual(scales);
  expect(report).toMatchObject({
    accuracy: 0,
    key: 'G major',
    ownTuning: {a4Hz: expect.closeTo(435, 0), accuracy: 75},
  });
  expect(report.findings).toContainEqual({
    kind: 'finger',
    finger: 1,
    // G and D alone leave it open whether the fifths are pure, and so the A by a cent or two.
    cents: expect.closeTo(-42, -0.5),
  });
});

describe('on the demo passage', () => {
  const samples = demoPassage();
  const {notes, readings} = hearChunks([samples]);
  write(
    'demo.wav',
    wavFile([Float32Array.from(samples, sample => sample / 32768)], {bits: 32, float: true}),
  );
  const report = reportOf('demo.wav');

  test('the notes and live readings are exactly the engine’s', () => {
    expect(JSON.stringify(report.notes)).toBe(
      JSON.stringify(notes.map(note => ({...note, meantMidi: note.midi}))),
    );
    const shown = readings.filter(reading => reading.kind === 'pitch');
    expect(report.live).toEqual(
      shown.map(({atMs, midi, cents}) => ({ms: expect.closeTo(atMs, 1), midi, cents: cents || 0})),
    );
  });

  test('the sharp F♯5 is a finding, in the app’s words', () => {
    expect(report.findings).toContainEqual(expect.objectContaining({kind: 'biasedNote', midi: 78}));
    const [finding] = found(notes);
    const {observation, advice} = findingSentences(finding, english);
    expect(run(['analyze', 'demo.wav']).stdout).toContain(
      `- ${observation}\n  ${advice}\n`.replace(/\u00a0/g, ' '),
    );
  });

  test('a reader that leaves early causes no crash', async () => {
    const child = spawn(process.execPath, [BIN, 'analyze', '--json', 'demo.wav', 'demo.wav'], {
      cwd: folder,
    });
    child.stdout.destroy();
    const [stderr, [status]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
    expect({status, stderr}).toEqual({status: 0, stderr: ''});
  });
});

test('through npm, a path starts from the folder that the user is in', () => {
  const command = `npm --prefix "${ROOT}" run --silent --ignore-scripts analyze -- --json ten.wav`;
  const {stdout} = spawnSync(command, {cwd: folder, shell: true, encoding: 'utf8'});
  expect(reportsOf(stdout).map(report => report.noteCount)).toEqual([10]);
});

test.each([
  ['--help', 'web [--port N]'],
  ['analyze --help', '--tolerance CENTS'],
  ['web --help', '--port N'],
])('`%s` explains itself', (typed, mention) => {
  expect(run(typed.split(' '))).toEqual({
    status: 0,
    stdout: expect.stringContaining(mention),
    stderr: '',
  });
});

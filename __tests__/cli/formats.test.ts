import {Buffer} from 'node:buffer';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {hzOf, silence} from '../../synth/sound';
import {reportsOf, scratchFolder} from '../support/commandLine';
import {chunk, rf64File, wavFile} from '../support/wavFiles';

const PLAYED = [
  {midi: 55, cents: -14},
  {midi: 69, cents: 35},
  {midi: 78, cents: 0},
  {midi: 91, cents: 8},
];
const SLOT_MS = 400;
const REST_MS = 150;

/** The same notes at any rate, worked out from their formula. The last one ends with the file. */
function soundAt(rateHz: number): Float32Array {
  const {floor, sin, PI} = Math;
  const pitches = PLAYED.map(({midi, cents}) => hzOf(midi, cents));
  return new Float32Array((PLAYED.length * SLOT_MS * rateHz) / 1000).map((_, i) => {
    const ms = (1000 * i) / rateHz;
    const angle = (2 * PI * pitches[floor(ms / SLOT_MS)] * i) / rateHz;
    return ms % SLOT_MS < REST_MS ? 0 : 0.3 * sin(angle) + 0.15 * sin(2 * angle);
  });
}

const sound = soundAt(44_100);
const scaled = (gain: number) => sound.map(sample => gain * sample);
const RATES_HZ = [8000, 11_025, 16_000, 22_050, 32_000, 48_000, 88_200, 96_000, 192_000];

const FILES = {
  '16 bits': wavFile([sound]),
  '8 bits': wavFile([sound], {bits: 8}),
  '24 bits': wavFile([sound], {bits: 24}),
  '32 bits': wavFile([sound], {bits: 32}),
  float: wavFile([sound], {bits: 32, float: true}),
  'double float': wavFile([sound], {bits: 64, float: true}),
  'float beyond full scale': wavFile([scaled(2.8)], {bits: 32, float: true}),
  'extensible 24 bits': wavFile([sound], {bits: 24, extensible: true}),
  'extensible float': wavFile([sound], {bits: 32, float: true, extensible: true}),
  stereo: wavFile([sound, sound]),
  'a silent left channel': wavFile([scaled(0), sound]),
  'a silent right channel': wavFile([sound, scaled(0)]),
  'opposite polarity': wavFile([sound, scaled(-1)]),
  'one channel of six': wavFile([0, 0, 0.001, 1, 0, 0].map(scaled), {extensible: true}),
  'extra chunks of odd length': wavFile([sound], {
    before: [chunk('JUNK', Buffer.alloc(27)), chunk('bext', Buffer.alloc(603, 'data'))],
    after: [chunk('iXML', Buffer.alloc(30_001, '<take/>'))],
  }),
  'streamed with sizes of 0': wavFile([sound], {claimedSize: 0}),
  'streamed with sizes of 2 GB': wavFile([sound], {claimedSize: 0x7fff_f000}),
  'streamed with sizes of 4 GB': wavFile([sound], {claimedSize: 0xffff_ffff}),
  'a header written before the sound': Buffer.concat([
    wavFile([silence(0)]),
    wavFile([sound]).subarray(44),
  ]),
  RF64: rf64File(wavFile([sound], {claimedSize: 0xffff_ffff}), sound.length),
  'cut off inside a sample': wavFile([sound], {bits: 24}).subarray(0, -1),
  '48000 Hz 24 bits stereo': wavFile([soundAt(48_000), soundAt(48_000)], {
    rateHz: 48_000,
    bits: 24,
  }),
  ...Object.fromEntries(
    RATES_HZ.map(rateHz => [`${rateHz} Hz`, wavFile([soundAt(rateHz)], {rateHz})]),
  ),
};

const {write, run} = scratchFolder();
const names = Object.entries(FILES).map(([name, content]) => write(name, content));
const {status, stdout, stderr} = run(['analyze', '--json', ...names]);
const reports = reportsOf(stdout);

// Each is `soundAt(44_100)` as FFmpeg encodes it, at various rates.
const ENCODED = join(__dirname, 'encoded');

describe('an encoded file', () => {
  const files = readdirSync(ENCODED);
  // Named as a mail program might leave them: the content tells the format.
  const renamed = files.map(file => write(`${file}.wav`, readFileSync(join(ENCODED, file))));
  const analysis = run(['analyze', '--json', ...renamed]);

  test('is read without a word', () => {
    expect(files).toHaveLength(14);
    expect(analysis).toMatchObject({status: 0, stderr: ''});
  });

  test.each(files)('%s gives the notes that were played', file => {
    const {notes, durationMs} = reportsOf(analysis.stdout)[files.indexOf(file)];
    // An encoder may pad the sound to a whole frame.
    expect(Math.abs(durationMs - PLAYED.length * SLOT_MS)).toBeLessThan(25);
    expect(notes.map(note => note.midi)).toEqual(PLAYED.map(note => note.midi));
    notes.forEach(({cents, startMs}, i) => {
      expect(Math.abs(cents - PLAYED[i].cents)).toBeLessThanOrEqual(0.5);
      expect(Math.abs(startMs - reports[0].notes[i].startMs)).toBeLessThan(25);
    });
  });
});

test('every file gets one line of JSON, in order', () => {
  expect({status, stderr}).toEqual({status: 0, stderr: ''});
  expect(reports.map(report => report.file)).toEqual(names);
});

test.each(names)('%s gives the same notes at the same times', name => {
  const {notes, durationMs} = reports.find(report => report.file === name);
  expect(durationMs).toBe(PLAYED.length * SLOT_MS);
  expect(notes.map(note => note.midi)).toEqual(PLAYED.map(note => note.midi));
  notes.forEach(({cents, startMs}, i) => {
    expect(Math.abs(cents - PLAYED[i].cents)).toBeLessThanOrEqual(0.5);
    expect(Math.abs(startMs - reports[0].notes[i].startMs)).toBeLessThanOrEqual(12);
  });
});

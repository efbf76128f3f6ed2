import {Buffer} from 'node:buffer';
import {mkdirSync, readFileSync, truncateSync} from 'node:fs';
import {join} from 'node:path';
import {sineTones} from '../../synth/tones';
import {linesOf, reportsOf, scratchFolder} from '../support/commandLine';
import {chunk, wavFile} from '../support/wavFiles';

const {folder, write, run} = scratchFolder();
const tone = sineTones([{hz: 440, ms: 300, restMs: 100}]);
const good = wavFile([tone]);
write('good.wav', good);
const encoded = (name: string) => readFileSync(join(__dirname, 'encoded', name));
const altered = (name: string, from: string, to: string) =>
  Buffer.from(encoded(name).toString('latin1').replace(from, to), 'latin1');

describe('a file that cannot be analysed', () => {
  const compressed = Buffer.from(good);
  compressed.writeUInt16LE(0x55, 20);
  mkdirSync(join(folder, 'folder.wav'));
  write('long.wav', wavFile([tone], {rateHz: 8000, bits: 8, claimedSize: 0xffff_ffff}));
  truncateSync(join(folder, 'long.wav'), 8000 * (3 * 3600 + 1));

  const CASES = [
    ['missing.wav', 'no such file'],
    ['folder.wav', 'is a folder'],
    [write('empty.wav', ''), 'is empty'],
    [write('text.wav', 'Kreutzer 2, bars 1 to 8\n'), 'is not a WAV, M4A'],
    [write('film.wav', chunk('RIFF', Buffer.from('AVI LIST'))), 'is not a WAV, M4A'],
    [write('cut-at-5.wav', good.subarray(0, 5)), 'is not a WAV, M4A'],
    [write('cut-at-30.wav', good.subarray(0, 30)), 'missing "fmt " chunk'],
    [write('cut-at-40.wav', good.subarray(0, 40)), 'missing "data" chunk'],
    [write('header-only.wav', good.subarray(0, 44)), 'holds no sound'],
    [write('mp3-inside.wav', compressed), 'Unsupported WAVE codec'],
    [write('rifx.wav', Buffer.concat([Buffer.from('RIFX'), good.subarray(4)])), 'is big-endian'],
    [write('old.aiff', encoded('../../fixtures/8-bit.aiff')), 'is an 8-bit AIFF'],
    [write('slow.wav', wavFile([tone], {rateHz: 10})), 'sample rate of 10 Hz'],
    [write('cut.m4a', encoded('memo.m4a').subarray(0, 4000)), 'invalid or incomplete'],
    [write('dolby.mp4', encoded('../../fixtures/ac-3.mp4')), 'has AC3 sound; convert it'],
    [write('bad.m4a', altered('lossless.m4a', '$alac', '$junk')), 'damaged Apple Lossless header'],
    [write('lossless.caf', altered('take.caf', 'lpcm', 'alac')), 'is a CAF with ALAC sound'],
    [write('padded.caf', altered('take.caf', '\0\0\0\x10', '\0\0\0\x0c')), 'with padded samples'],
    [write('cut.caf', encoded('take.caf').subarray(0, 24)), 'holds no sound'],
    [write('cut.ogg', encoded('take.ogg').subarray(0, 50)), 'holds no sound'],
    ['long.wav', 'is longer than 3 hours'],
  ];
  const {status, stdout, stderr} = run([
    'analyze',
    '--json',
    'good.wav',
    ...CASES.map(([name]) => name),
    'good.wav',
  ]);

  test.each(CASES)('%s: %s', (name, reason) => {
    expect(linesOf(stderr).filter(line => line.startsWith(`${name}: `))).toEqual([
      expect.stringContaining(reason),
    ]);
  });

  test('takes one line, fails the command, and leaves the other files analysed', () => {
    expect(linesOf(stderr)).toHaveLength(CASES.length);
    expect(status).toBe(1);
    expect(reportsOf(stdout).map(report => report.noteCount)).toEqual([1, 1]);
  });

  test('cannot steer the terminal with its name', () => {
    expect(run(['analyze', 'a\n\u001b[2J.wav']).stderr).toBe(
      'a\\x0a\\x1b[2J.wav: no such file or directory\n',
    );
  });
});

test.each([
  ['analyze', 'at least one sound file'],
  ['analyze --a4 415 good.wav', "from 430 to 446, not '415'"],
  ['analyze --a4 442kHz good.wav', "not '442kHz'"],
  ['analyze --a4 0x1b8 good.wav', "not '0x1b8'"],
  ['analyze --temperament just good.wav', "equal or pythagorean, not 'just'"],
  ['analyze --key H good.wav', "not 'H'"],
  ['analyze --key G# good.wav', 'up to six sharps or flats'],
  ['analyze --tolerance 7.5 good.wav', "whole cents from 5 to 25, not '7.5'"],
  ['analyze --tolerance= good.wav', "not ''"],
  ['analyze good.wav --a4', '--a4'],
  ['analyze --loud good.wav', "'--loud'"],
  ['tune', "unknown command 'tune'"],
  ['web --port 70000', "not '70000'"],
  ['web --host', "'--host'"],
])('`%s` is refused in one line', (typed, reason) => {
  const {status, stdout, stderr} = run(typed.split(' '));
  expect({status, stdout}).toEqual({status: 2, stdout: ''});
  expect(linesOf(stderr)).toEqual([expect.stringContaining(reason)]);
});

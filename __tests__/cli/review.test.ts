import {readFileSync} from 'node:fs';
import {gunzipSync, gzipSync} from 'node:zlib';
import {createRandom} from '../../synth/random';
import {simulateNotes} from '../../synth/player';
import {backupOf} from '../support/backups';
import {linesOf, reportsOf, scratchFolder} from '../support/commandLine';
import {sessionOf} from '../support/storedSessions';

const {write, run} = scratchFolder();

const DAY_COUNT = 24;
const music = simulateNotes(createRandom(1), {noteCount: 150});

/** The same music each day, ever closer to the pitch. */
const history = Array.from({length: DAY_COUNT}, (_, day) => {
  const notes = music.map((note, index) => ({
    ...note,
    cents: Math.round((36 - day) * Math.sin((index + 1) ** 2 * (day + 1))),
  }));
  const start = new Date(Date.now() - (DAY_COUNT - day) * 86_400_000);
  return {session: sessionOf(`s${day}`, start, notes, {label: 'Bach\u001b[2J'}), notes};
});

let file: Buffer;
beforeAll(async () => write('pupil.backup', (file = await backupOf([...history].reverse()))));

test('--json gives the verdict, and each session, oldest first', () => {
  const {status, stdout} = run(['review', '--json', 'pupil.backup']);
  const [{verdict, sessions}, ...others] = reportsOf(stdout);
  expect([status, others]).toEqual([0, []]);
  expect(verdict).toMatch(/^improv/);
  expect(sessions).toMatchObject(
    history.map(({session: {id, inTuneCount}, notes}) => ({
      id,
      inTuneCount,
      ownTuning: {a4Hz: expect.any(Number)},
      notes: notes.map(({midi}) => ({midi, meantMidi: expect.any(Number)})),
      pieces: expect.any(Array),
      places: expect.any(Array),
    })),
  );
});

test('the text has the verdict and every Summary, and obeys no escape in a label', () => {
  const {stdout} = run(['review', 'pupil.backup']);
  expect(stdout).toMatch(/^Improv/m);
  expect(stdout.match(/150 notes · A = 440/g)).toHaveLength(DAY_COUNT);
  expect(stdout).toContain('Bach\\x1b[2J');
  expect(stdout).not.toContain('\u001b');
});

test('a backup of release 2.1.0 is read, also unpacked, and its labels name its pieces', () => {
  const path = require.resolve('../fixtures/release-2.1.0.backup');
  const [{sessions, pieceNames}] = reportsOf(run(['review', '--json', path]).stdout);
  const names = sessions.at(-1).pieces.map(({piece}) => pieceNames[piece]);
  expect([...new Set(names)]).toEqual(['Kreutzer 2', 'Ševčík 音階 🎻']);
  const {stdout} = run(['review', write('unpacked', gunzipSync(readFileSync(path)))]);
  expect(stdout).toMatch(/Kreutzer 2.*last time/);
});

test('a backup without sessions has no verdict yet', async () => {
  const {stdout} = run(['review', '--json', write('new.backup', await backupOf([]))]);
  expect(reportsOf(stdout)).toMatchObject([{verdict: 'tooEarly', sessions: []}]);
});

test.each([
  ['no such file', () => 'absent.backup'],
  ['is not a backup', () => write('other.gz', gzipSync('{}\n'))],
  ['is a zip', () => write('pupil.zip', Buffer.concat([Buffer.from('PK\x03\x04'), file]))],
  ['is cut off', () => write('half.backup', file.subarray(0, file.length / 2))],
])('a bad file gets one line, and nothing else is printed: %s', (cause, nameOf) => {
  const {status, stdout, stderr} = run(['review', '--json', nameOf()]);
  expect([status, stdout, linesOf(stderr)]).toEqual([1, '', [expect.stringContaining(cause)]]);
});

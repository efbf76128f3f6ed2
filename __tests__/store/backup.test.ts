import {historyIds, practise} from '../support/scriptedSessions';
import {DAY_MS, launch, phone, restore, saved, settle} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import {noteOf, sessionOf, storageWith} from '../support/storedSessions';
import fc from 'fast-check';
import {gunzipSync, gzipSync} from 'node:zlib';
import formatOne from '../fixtures/format-1.json';
import {
  addGoal,
  cancelBackup,
  changeSettings,
  deleteSession,
  labelSession,
  loadNotes,
  openBackup,
  restoreBackup,
  saveBackup,
  selectIsBackupDue,
  startSession,
} from '../../store';
import {simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';

const GOAL = {metric: 'accuracy', target: 100, noteScope: null, deadline: null} as const;
const LABEL = 'Ševčík "op. 1"\\ 🎻 音階 %41\u2028';

const history = (count: number, noteCount: number) =>
  Array.from({length: count}, (_, index) => {
    const notes = simulateNotes(createRandom(index), {noteCount});
    return {
      session: sessionOf(`s${index}`, new Date(2026, 0, 1 + index), notes, {label: LABEL}),
      notes,
    };
  });

async function oldPhone(count = 3, noteCount = 1500) {
  const app = await launch(await storageWith(history(count, noteCount)));
  await app.dispatch(changeSettings({a4Hz: 442, language: 'de'}));
  await app.dispatch(addGoal(GOAL));
  await app.dispatch(saveBackup());
  return {old: app, file: phone.savedBackup};
}

const linesOf = (file: Buffer) => gunzipSync(file).toString().trimEnd().split('\n');
const fileOf = (lines: string[]) => gzipSync(lines.map(line => `${line}\n`).join(''));
const withLine = (file: Buffer, index: number, change: (line: string) => string) =>
  fileOf(linesOf(file).map((line, at) => (at === index ? change(line) : line)));

test('a new phone gets every stored value, and restoring twice changes nothing', async () => {
  const {old, file} = await oldPhone();
  const lastBackupAt = new Date().toISOString();
  expect(old.getState()).toMatchObject({
    backup: {outcome: {kind: 'saved'}},
    settings: {lastBackupAt},
  });

  const app = await launch();
  phone.fileToPick = file;
  await app.dispatch(openBackup());
  expect(app.getState().backup).toMatchObject({
    step: 'confirming',
    contents: {savedAt: lastBackupAt, sessionCount: 3, newSessionCount: 3, goalCount: 1},
  });
  expect(app.storage.snapshot()).toEqual({});
  await app.dispatch(restoreBackup());
  const restored = app.storage.snapshot();
  expect({...restored, settings: null}).toEqual({
    ...old.storage.snapshot(),
    settings: null,
    deleted: '[]',
  });
  expect(app.getState().settings).toEqual(old.getState().settings);
  expect(phone.askedToKeepStorage).toBe(true);

  const writes = app.storage.writeAttempts;
  expect(await restore(app, file)).toEqual({
    kind: 'restored',
    added: {sessionCount: 0, goalCount: 0},
  });
  expect(app.storage.writeAttempts).toBe(writes);
});

test.each([
  ['as it is', text => text],
  ['with a byte order mark and CRLF', text => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ['without its last line break', text => text.slice(0, -1)],
])('a backup that was unpacked on its way restores alike: %s', async (_, change) => {
  const {old, file} = await oldPhone();
  const app = await launch();
  await restore(app, Buffer.from(change(gunzipSync(file).toString())));
  expect(app.storage.snapshot()).toEqual({...old.storage.snapshot(), deleted: '[]'});
});

test('a restore changes no setting that scores, unless the device has no sessions', async () => {
  const scoring = {a4Hz: 442, toleranceCents: 6, temperament: 'pythagorean'} as const;
  const old = await launch(await storageWith(1));
  await old.dispatch(changeSettings({...scoring, theme: 'light'}));
  const file = await saved(old);

  const used = await launch();
  await practise(used, [0]);
  const before = used.getState().settings;
  await restore(used, file);
  expect(used.getState().settings).toEqual({...before, theme: 'light'});

  const fresh = await launch();
  await fresh.dispatch(changeSettings({a4Hz: 435}));
  await restore(fresh, file);
  expect(fresh.getState().settings).toMatchObject({...scoring, theme: 'light'});
});

describe('a backup is due', () => {
  async function daysLater(days: number, {storage}) {
    jest.setSystemTime(Date.now() + days * DAY_MS);
    return launch(storage);
  }
  const isDue = app => selectIsBackupDue(app.getState());

  test('a month after the first session that none holds, and never during a session', async () => {
    let app = await launch();
    await practise(app, [0]);
    expect(isDue((app = await daysLater(30, app)))).toBe(false);
    expect(isDue((app = await daysLater(1, app)))).toBe(true);
    await saved(app);
    expect(isDue((app = await daysLater(100, app)))).toBe(false);
    await practise(app, [0]);
    expect(isDue(app)).toBe(false);
    expect(isDue((app = await daysLater(31, app)))).toBe(true);
    await app.dispatch(startSession());
    expect(isDue(app)).toBe(false);
  });

  test('although a wrong clock dated the last one ahead', async () => {
    const app = await daysLater(1000, await launch());
    await saved(app);
    await practise(await daysLater(-1000, app), [0]);
    expect(isDue(await daysLater(31, app))).toBe(true);
  });
});

test('what is on the device stays, and what it lacks or has damaged comes back', async () => {
  const {old: app, file} = await oldPhone();
  await app.dispatch(changeSettings({a4Hz: 443}));
  await app.dispatch(labelSession('s0', 'Newer label'));
  await app.dispatch(deleteSession('s1'));
  await app.dispatch(addGoal(GOAL));
  const id = await practise(app, [30]);
  app.storage.values.set('notes:s2:1', '[[0,');

  expect(await restore(app, file)).toEqual({
    kind: 'restored',
    added: {sessionCount: 1, goalCount: 0},
  });
  jest.advanceTimersByTime(120_000);
  await settle();
  const next = await launch(app.storage);
  expect(next.getState()).toMatchObject({
    settings: {a4Hz: 443},
    goals: [GOAL, GOAL],
    history: {sessions: [{label: 'Newer label'}, {id: 's1', label: LABEL}, {id: 's2'}, {id}]},
  });
  for (const one of historyIds(next)) {
    expect((await next.dispatch(loadNotes(one))).damaged).toBe(false);
  }
});

test('a backup says so if some notes could not be read, and the rest of it restores', async () => {
  const {old} = await oldPhone();
  old.storage.unreadableKeys.add('notes:s0');
  old.storage.values.set('notes:s1:1', 'two\nlines');
  await old.dispatch(saveBackup());
  expect(old.getState().backup.outcome).toEqual({kind: 'savedInPart'});
  const app = await launch();
  expect(await restore(app, phone.savedBackup)).toMatchObject({added: {sessionCount: 3}});
  expect((await app.dispatch(loadNotes('s0'))).notes).toHaveLength(500);
});

test('a restored session that was played with the clock ahead meets no goal made here', async () => {
  const notes = [noteOf(69, 0)];
  const old = await launch(
    await storageWith([{session: sessionOf('ahead', new Date(2028, 2, 1), notes), notes}]),
  );
  await old.dispatch(saveBackup());
  const app = await launch();
  await app.dispatch(addGoal(GOAL));
  await restore(app, phone.savedBackup);
  expect(app.getState().goals).toMatchObject([{status: 'active'}]);
  const id = await practise(app, [0]);
  expect(app.getState().goals).toMatchObject([{metBySessionId: id}]);
});

test('records of format 1 pass the same upgrades as in the database', async () => {
  const {settings, goals, sessions} = formatOne;
  const savedAt = '2027-03-10T00:00:00.000Z';
  const header = {
    app: 'violin-intonation-tracker',
    schemaVersion: 1,
    savedAt,
    goalCount: 2,
    sessionCount: 1,
  };
  const records = [header, settings, ...goals, ...sessions, formatOne[`notes:${sessions[0].id}`]];
  const app = await launch();
  await restore(app, fileOf(records.map(record => JSON.stringify(record))));
  expect(app.getState()).toMatchObject({
    settings: {a4Hz: 442, temperament: 'equal'},
    goals: [{status: 'met'}, {status: 'active'}],
    history: {sessions: [{noteCount: 3, utcOffsetMinutes: null, faintMs: null}]},
  });
});

describe('a file that is refused changes nothing', () => {
  async function expectRefused(file: Buffer, kinds: string[]) {
    const app = await launch();
    expect(kinds).toContain((await restore(app, file)).kind);
    expect([app.storage.writeAttempts, historyIds(app)]).toEqual([0, []]);
  }
  const inHeader = change => file =>
    withLine(file, 0, line => JSON.stringify({...JSON.parse(line), ...change}));

  test.each([
    ['foreign', 'text', () => Buffer.from('Dear violinist')],
    ['foreign', 'JSON', () => gzipSync('{"app":"another"}\n')],
    ['foreign', 'a gzipped archive', () => gzipSync(Buffer.alloc(20_000_000))],
    ['foreign', 'bytes that are no text', () => gzipSync(Buffer.from([0xff, 0xfe, 10]))],
    ['archive', 'a zip', file => Buffer.concat([Buffer.from('PK\x03\x04\x14\0'), file])],
    ['archive', 'a second gzip', file => gzipSync(file)],
    ['archive', 'a tar.gz', () => gzipSync(`${'my.backup'.padEnd(257, '\0')}ustar\0`)],
    ['cutOff', 'unpacked, and then cut', file => gunzipSync(file).subarray(0, -9)],
    ['damaged', 'a spoilt header', file => withLine(file, 0, line => line.slice(3))],
    ['cutOff', 'nothing', () => Buffer.alloc(0)],
    ['cutOff', 'all but the last byte', file => file.subarray(0, -1)],
    ['cutOff', 'all but the last line', file => fileOf(linesOf(file).slice(0, -1))],
    ['newer', 'a later version', inHeader({schemaVersion: 4, sessionCount: 'many'})],
    ['oversized', 'too many sessions', inHeader({sessionCount: 50_001})],
    ['damaged', 'an endless line', file => withLine(file, 4, () => '1'.repeat(20_000_000))],
    ['oversized', '3 GB', () => ({length: 3e9})],
    [
      'damaged',
      'an impossible note',
      file => withLine(file, 4, line => line.replace('[[', '[[-1')),
    ],
    ['damaged', 'a session twice', file => withLine(file, 6, line => line.replace('s1', 's0'))],
    [
      'damaged',
      'an id that is a key',
      file => withLine(file, 6, line => line.replace('s1', 's0:1')),
    ],
    ['damaged', 'more than it says', inHeader({sessionCount: 2})],
  ])('%s: %s', async (kind, _, spoil) => {
    await expectRefused(spoil((await oldPhone()).file), [kind]);
  });

  test('cut anywhere, or with any bit flipped', async () => {
    const {file} = await oldPhone(2, 50);
    // The first 11 bytes are gzip's header and padding, which hold nothing of the backup.
    const place = fc.integer({min: 11, max: file.length - 1});
    await fc.assert(
      fc.asyncProperty(place, fc.nat(7), async (at, bit) => {
        await expectRefused(file.subarray(0, at), ['cutOff']);
        const flipped = Buffer.from(file);
        flipped[at] = (flipped[at] + 2 ** bit) % 256;
        await expectRefused(flipped, ['damaged', 'cutOff']);
      }),
      {seed: 1, numRuns: 100, endOnFailure: true},
    );
  });
});

describe('a restore that does not finish', () => {
  async function expectWholeSessions(storage, ownId: string) {
    const app = await launch(storage);
    const ids = historyIds(app);
    expect(ids).toContain(ownId);
    const noteKeys = [...storage.values.keys()].filter(key => key.startsWith('notes:'));
    expect(noteKeys.sort()).toEqual(ids.map(id => `notes:${id}`).sort());
    return app;
  }

  test('for lack of room keeps whole sessions, holds up no later save, and can be finished', async () => {
    const {old, file} = await oldPhone(250, 20);
    const app = await launch();
    const ownId = await practise(app, [0]);
    app.storage.room = old.storage.size() / 2;
    expect(await restore(app, file)).toEqual({
      kind: 'storageFull',
      added: {sessionCount: 100, goalCount: 0},
    });
    expect(await app.dispatch(changeSettings({theme: 'light'}))).toBe(true);

    const next = await expectWholeSessions(app.storage, ownId);
    next.storage.room = Infinity;
    expect(await restore(next, file)).toEqual({
      kind: 'restored',
      added: {sessionCount: 150, goalCount: 1},
    });
  });

  test('because of a kill after any write keeps whole sessions', async () => {
    const {file} = await oldPhone(250, 20);
    const app = await launch();
    const ownId = await practise(app, [0]);
    const snapshots = [];
    const {setMany} = app.storage;
    app.storage.setMany = entries =>
      setMany(entries).then(() => snapshots.push(app.storage.snapshot()));
    await restore(app, file);
    expect(snapshots.length).toBeGreaterThan(2);
    for (const snapshot of snapshots.filter((_, index) => index % 25 < 2)) {
      await expectWholeSessions(createMemoryStorage(snapshot), ownId);
    }
  });

  test('because of Cancel says how far it came', async () => {
    const {file} = await oldPhone(250, 20);
    const app = await launch();
    app.subscribe(() => {
      if (historyIds(app).length > 0 && !app.getState().backup.isCancelled) {
        app.dispatch(cancelBackup());
      }
    });
    expect(await restore(app, file)).toEqual({
      kind: 'stopped',
      added: {sessionCount: 100, goalCount: 0},
    });
  });
});

test('data of a newer version is neither saved as a backup nor restored into', async () => {
  const {file} = await oldPhone();
  const app = await launch(createMemoryStorage({settings: '{"schemaVersion":4}'}));
  await app.dispatch(saveBackup());
  expect(app.getState().backup.outcome).toEqual({kind: 'storageClosed'});
  expect(await restore(app, file)).toEqual({kind: 'storageClosed'});
});

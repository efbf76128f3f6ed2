import {catchUp, launch, restore} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import {readFileSync} from 'node:fs';
import first from '../fixtures/release-1.0.0.json';
import second from '../fixtures/release-2.1.0.json';
import {DIGEST_VERSION} from '../../practice/analysis';
import {loadNotes, retryStorage} from '../../store';

// Each fixture holds what that release had stored when it was killed during a session, soon after
// a delete, and what it showed at its next launch. Release 2.1.0 saved its backup just before.

async function expectShownAsBefore(release, app) {
  expect(app.getState()).toMatchObject({...release.shown, app: {storageProblem: null}});
  for (const [index, {id}] of release.shown.history.sessions.entries()) {
    expect(await app.dispatch(loadNotes(id))).toEqual({
      notes: release.notes[index],
      damaged: false,
    });
  }
}

/** Calls `onWrite` before each write, and keeps what the disk holds after each. */
function watched(release, onWrite = (_count: number) => {}) {
  const disk = createMemoryStorage(release.stored);
  const snapshots = [];
  let count = 0;
  const watch = name => async argument => {
    onWrite(count++);
    await disk[name](argument);
    snapshots.push(disk.snapshot());
  };
  return {
    snapshots,
    storage: {...disk, setMany: watch('setMany'), removeMany: watch('removeMany')},
  };
}

test('nothing is claimed that release 1.0.0 never measured', async () => {
  const app = await catchUp(await launch(createMemoryStorage(first.stored)));
  for (const session of app.getState().history.sessions) {
    expect(session).toMatchObject({
      utcOffsetMinutes: null,
      faintMs: null,
      maskedMs: null,
      digest: {landings: null},
    });
  }
});

test('a backup of release 2.1.0 restores whole, and its labels name its pieces', async () => {
  jest.setSystemTime(new Date(second.killedAt));
  const app = await launch();
  await restore(app, readFileSync(require.resolve('../fixtures/release-2.1.0.backup')));
  await catchUp(app);
  await expectShownAsBefore({...second, shown: {...second.shown, live: {session: null}}}, app);
  const {history, pieces} = app.getState();
  const nameOf = ({pieceId}) => pieces.find(({id}) => id === pieceId).name;
  const unlabelled = history.sessions.find(({label}) => !label);
  expect(unlabelled.pieces.map(nameOf)).toEqual(['Kreutzer 2', 'Ševčík 音階 🎻']);
});

test('a score in pure fifths stays, although today’s analysis would count it otherwise', async () => {
  const sessions = second.stored.sessions.replaceAll('"equal"', '"pythagorean"');
  const app = await catchUp(
    await launch(createMemoryStorage({...second.stored, sessions, running: '[]'})),
  );
  expect(app.getState().history.sessions).toMatchObject(
    second.shown.history.sessions.map(({noteTotals}) => ({noteTotals})),
  );
});

test('the long pages of format 2 are broken up, and no kill loses or doubles a session', async () => {
  const [session] = JSON.parse(second.stored.running);
  const ids = Array.from({length: 130}, (_, index) => `s${1000 + index}`);
  const page = (some: string[]) => JSON.stringify(some.map(id => ({...session, id})));
  const {storage, snapshots} = watched({
    stored: {
      ...Object.fromEntries(ids.map(id => [`notes:${id}`, second.stored[`notes:${session.id}`]])),
      sessions: page(ids.slice(0, 100)),
      'sessions:1': page(ids.slice(100)),
    },
  });
  await catchUp(await launch(storage));
  const pagesOf = values =>
    Object.keys(values)
      .filter(key => key.startsWith('sessions'))
      .map(key => JSON.parse(values[key]));
  for (const snapshot of snapshots) {
    expect(
      pagesOf(snapshot)
        .flat()
        .map(({id}) => id)
        .sort(),
    ).toEqual(ids);
  }
  expect(Math.max(...pagesOf(snapshots.at(-1)).map(({length}) => length))).toBe(10);
});

describe.each([
  ['1.0.0', first],
  ['2.1.0', second],
])('a store of release %s', (_, release) => {
  beforeEach(() => jest.setSystemTime(new Date(release.killedAt)));

  test('gets digests and pieces, and every figure is unchanged', async () => {
    const app = await launch(createMemoryStorage(release.stored));
    await expectShownAsBefore(release, app);
    await catchUp(app);
    const next = await launch(app.storage);
    await expectShownAsBefore(release, next);
    for (const session of next.getState().history.sessions) {
      expect(session).toMatchObject({digest: {version: DIGEST_VERSION}, pieces: expect.any(Array)});
    }
  });

  test('after a kill at any write, it opens whole, and that release would leave it alone', async () => {
    const {storage, snapshots} = watched(release);
    await catchUp(await launch(storage));
    expect(snapshots.length).toBeGreaterThan(2);
    for (const snapshot of snapshots) {
      expect(JSON.parse(snapshot.settings).schemaVersion).toBe(3);
      const app = await launch(createMemoryStorage(snapshot));
      await expectShownAsBefore(release, app);
      await catchUp(app);
      await expectShownAsBefore(release, await launch(app.storage));
    }
  });

  test.each([0, 1, 2, 3])(
    'when writes fail from number %d on, it opens whole',
    async firstFailing => {
      let isFailing = true;
      const {storage} = watched(release, count => {
        if (isFailing && count >= firstFailing) {
          throw new Error('The disk is full');
        }
      });
      const app = await launch(storage);
      await catchUp(app);
      await expectShownAsBefore(release, app);
      const afterKill = createMemoryStorage(storage.snapshot());
      isFailing = false;
      expect(await app.dispatch(retryStorage())).toBe(true);
      await expectShownAsBefore(release, await launch(storage));
      await expectShownAsBefore(release, await launch(afterKill));
    },
  );
});

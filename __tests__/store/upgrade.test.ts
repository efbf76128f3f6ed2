import {launch, settle} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import release from '../fixtures/release-1.0.0.json';
import {loadNotes, retryStorage, selectPendingDigests} from '../../store';

// The fixture holds what release 1.0.0 had stored when it was killed during a session, soon after
// a delete, and what it showed at its next launch.

beforeEach(() => jest.setSystemTime(new Date(release.killedAt)));

async function finishUpgrade(app) {
  while (selectPendingDigests(app.getState()) > 0) {
    jest.advanceTimersToNextTimer();
    await settle();
  }
}

async function expectShownAsBefore(app) {
  expect(app.getState()).toMatchObject({...release.shown, app: {storageProblem: null}});
  for (const [index, {id}] of release.shown.history.sessions.entries()) {
    expect(await app.dispatch(loadNotes(id))).toEqual({
      notes: release.notes[index],
      damaged: false,
    });
  }
}

/** Calls `onWrite` before each write, and keeps what the disk holds after each. */
function watched(onWrite = (_count: number) => {}) {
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

test('every figure is unchanged, and nothing is claimed that was never measured', async () => {
  const app = await launch(createMemoryStorage(release.stored));
  await expectShownAsBefore(app);
  await finishUpgrade(app);
  const next = await launch(app.storage);
  await expectShownAsBefore(next);
  for (const session of next.getState().history.sessions) {
    expect(session).toMatchObject({
      utcOffsetMinutes: null,
      faintMs: null,
      maskedMs: null,
      digest: {landings: null},
    });
  }
});

test('after a kill at any write, it opens whole, and release 1.0.0 would leave it alone', async () => {
  const {storage, snapshots} = watched();
  await finishUpgrade(await launch(storage));
  expect(snapshots.length).toBeGreaterThan(2);
  for (const snapshot of snapshots) {
    expect(JSON.parse(snapshot.settings).schemaVersion).toBe(3);
    const app = await launch(createMemoryStorage(snapshot));
    await expectShownAsBefore(app);
    await finishUpgrade(app);
    await expectShownAsBefore(await launch(app.storage));
  }
});

test.each([0, 1, 2, 3])('when writes fail from number %d on, it opens whole', async first => {
  let isFailing = true;
  const {storage} = watched(count => {
    if (isFailing && count >= first) {
      throw new Error('The disk is full');
    }
  });
  const app = await launch(storage);
  await finishUpgrade(app);
  await expectShownAsBefore(app);
  const afterKill = createMemoryStorage(storage.snapshot());
  isFailing = false;
  expect(await app.dispatch(retryStorage())).toBe(true);
  await expectShownAsBefore(await launch(storage));
  await expectShownAsBefore(await launch(afterKill));
});

import {historyIds, play, practise} from '../support/scriptedSessions';
import {catchUp, launch, MINUTE_MS, settle, startLaunch} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import {shortHistory, storageWith} from '../support/storedSessions';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {
  addGoal,
  changeSettings,
  deleteAllData,
  deleteSession,
  dismissStorageNotice,
  labelSession,
  loadNotes,
  pauseSession,
  selectStorageNotice,
  startSession,
  subscribeToNotices,
  createAppStore,
  openApp,
} from '../../store';

const GOAL = {metric: 'accuracy', target: 80, noteScope: null, deadline: null};

const failureCount = app => app.notices.filter(({kind}) => kind === 'saveFailed').length;

describe('a failed write', () => {
  test('is retried once, quietly', async () => {
    const app = await launch();
    app.storage.failingWrites = 1;
    const id = await practise(app, [0]);
    expect(failureCount(app)).toBe(0);
    expect(historyIds(await launch(app.storage))).toEqual([id]);
  });

  test('is then reported, kept in memory, and written with the next success', async () => {
    const app = await launch();
    app.storage.failingWrites = 2;
    const id = await practise(app, [4]);
    expect([app.storage.writeAttempts, failureCount(app), app.getState().app.unsaved]).toEqual([
      2,
      1,
      true,
    ]);
    expect((await app.dispatch(loadNotes(id))).notes).toMatchObject([{cents: 4}]);

    await app.dispatch(changeSettings({theme: 'light'}));
    expect(app.getState().app.unsaved).toBe(false);
    const next = await launch(app.storage);
    expect((await next.dispatch(loadNotes(id))).notes).toMatchObject([{cents: 4}]);
  });

  test('is reported once while the player plays on', async () => {
    const app = await launch();
    app.storage.failingWrites = Infinity;
    await app.dispatch(startSession());
    for (let count = 0; count < 5; count++) {
      await play([0], 4000);
    }
    expect(failureCount(app)).toBe(1);
    expect(app.getState().live.session.state).toBe('recording');
  });

  test('of "delete all" is reported, and changes nothing on screen or on disk', async () => {
    const app = await launch(await storageWith(3));
    await app.dispatch(changeSettings({a4Hz: 442}));
    await app.dispatch(startSession());
    const [state, stored] = [app.getState(), app.storage.snapshot()];
    app.storage.failingWrites = 2;
    expect(await app.dispatch(deleteAllData())).toBe(false);
    expect(app.getState()).toBe(state);
    await app.dispatch(changeSettings({a4Hz: 442}));
    expect(app.storage.snapshot()).toEqual(stored);
  });

  test('is shown again after a banner was dismissed and a write succeeded', async () => {
    const app = await launch();
    const noticeAfter = async (failingWrites: number, toleranceCents: number) => {
      app.storage.failingWrites = failingWrites;
      await app.dispatch(changeSettings({toleranceCents}));
      return selectStorageNotice(app.getState());
    };
    expect(await noticeAfter(2, 11)).toBe('unsaved');
    app.dispatch(dismissStorageNotice('unsaved'));
    expect(await noticeAfter(2, 12)).toBeNull();
    expect(await noticeAfter(0, 13)).toBeNull();
    expect(await noticeAfter(2, 14)).toBe('unsaved');
  });
});

describe('a damaged value', () => {
  const keys = ['settings', 'goals', 'running', 'deleted', 'sessions:1'];
  const damages = ['{"cut off', '', 'null', '{}', '[{"id":7}]', 'unreadable'];

  test.each(keys.flatMap(key => damages.map(damage => [key, damage])))(
    '%s holding %j is reported and left alone, and the rest works',
    async (key, damage) => {
      const storage = await storageWith(11);
      storage.values.set(key, damage);
      if (damage === 'unreadable') {
        storage.unreadableKeys.add(key);
      }
      const app = await launch(storage);
      expect(app.getState().app.storageProblem).toBe('damaged');
      await app.dispatch(changeSettings({toleranceCents: 20}));
      await app.dispatch(addGoal(GOAL));
      const id = await practise(app, [0], 5000);
      await app.dispatch(deleteSession('s0'));

      const next = await launch(storage);
      expect(storage.values.get(key)).toBe(damage);
      expect(next.getState()).toMatchObject({
        settings: {toleranceCents: 20},
        goals: [{status: 'met'}],
      });
      expect(historyIds(next)).toHaveLength(key === 'sessions:1' ? 10 : 11);
      expect(historyIds(next).at(-1)).toBe(id);
    },
  );

  test.each([
    {noteTotals: [69, 1, 2, 3, 3, 9]},
    {noteTotals: [69, 1, 1, 3, 3]},
    {noteTotals: [69, 1, 1, null, 3, 9]},
    {noteTotals: [200, 1, 1, 3, 3, 9]},
    {noteTotals: []},
    {startedAt: 'yesterday'},
    {localDay: 1e15},
    {activeMs: -1},
  ])('a session with %j is carried along while its neighbours change', async damage => {
    const storage = await storageWith(3);
    const page = storage.json('sessions');
    Object.assign(page[1], damage);
    storage.values.set('sessions', JSON.stringify(page));

    const app = await launch(storage);
    expect(historyIds(app)).toEqual(['s0', 's2']);
    await app.dispatch(labelSession('s0', 'Ševčík'));
    await app.dispatch(deleteSession('s2'));
    expect(storage.json('sessions')).toEqual([{...page[0], label: 'Ševčík'}, page[1]]);
  });

  test('among the notes leaves the other blocks readable, and ends a restored session', async () => {
    const first = await launch();
    await first.dispatch(startSession());
    await play(Array(1005).fill(0));
    await first.dispatch(pauseSession());
    const {id} = first.getState().live.session;
    first.storage.values.set(`notes:${id}:1`, '[[0,100,69');

    const app = await launch(first.storage);
    const {notes, damaged} = await app.dispatch(loadNotes(id));
    expect([notes.length, damaged, app.getState().live.session]).toEqual([1000, true, null]);
    expect(app.notices).toMatchObject([{kind: 'completed', cause: 'unreadable'}]);
    expect(app.storage.values.get(`notes:${id}:1`)).toBe('[[0,100,69');
  });

  test('that reads again later brings its session back', async () => {
    const storage = createMemoryStorage();
    for (const cents of [1, 2]) {
      const app = await launch(storage);
      await app.dispatch(startSession());
      await play([cents], 4000);
      storage.unreadableKeys.add('running');
    }
    storage.unreadableKeys.clear();
    expect((await launch(storage)).getState()).toMatchObject({
      live: {session: {meanSignedCents: 2}},
      history: {sessions: [{meanSignedCents: 1}]},
    });
  });
});

test.each([
  [
    'newerVersion',
    storage =>
      storage.values.set('settings', JSON.stringify({...DEFAULT_SETTINGS, schemaVersion: 4})),
  ],
  ['newerVersion', storage => storage.values.set('settings', '{"schemaVersion":7}')],
  ['unavailable', storage => (storage.isListable = false)],
])(
  '%s: practice goes on, and nothing is written until all data is deleted',
  async (problem, cause) => {
    const storage = await storageWith(2);
    cause(storage);
    const before = storage.snapshot();
    const app = await launch(storage);
    const id = await practise(app, [0]);
    await app.dispatch(changeSettings({theme: 'light'}));
    expect(app.getState().app).toMatchObject({ready: true, storageProblem: problem, unsaved: true});
    expect(historyIds(app)).toContain(id);
    expect(storage.snapshot()).toEqual(before);

    await app.dispatch(deleteAllData());
    expect(app.getState().app).toMatchObject({ready: true, storageProblem: null, unsaved: false});
    expect(storage.snapshot()).toEqual({});
  },
);

describe('while the history is still loading', () => {
  async function launchSlowly() {
    const storage = await storageWith(150);
    await (await launch(storage)).dispatch(addGoal(GOAL));
    let finishLoading;
    const slowDisk = new Promise(resolve => (finishLoading = resolve));
    const app = startLaunch({
      ...storage,
      getItem: async key => {
        const text = await storage.getItem(key);
        return key.startsWith('sessions') ? slowDisk.then(() => text) : text;
      },
    });
    await settle();
    expect(app.getState()).toMatchObject({app: {ready: true}, history: {loaded: false}});
    return {app, storage, finishLoading};
  }

  test('Stop is on disk at once, and meets its goals when the history is in', async () => {
    const {app, storage, finishLoading} = await launchSlowly();
    const id = await practise(app, [0]);
    const afterKill = createMemoryStorage(storage.snapshot());
    finishLoading();
    await Promise.all([app.opened, catchUp(app)]);

    for (const run of [app, await launch(afterKill)]) {
      expect(historyIds(run)).toEqual([...shortHistory(150).map(({session}) => session.id), id]);
      expect(run.getState().goals).toMatchObject([{status: 'met', metBySessionId: id}]);
    }
  });

  test('the latest sessions come first', async () => {
    const app = startLaunch(await storageWith(150));
    let first = [];
    app.subscribe(() => (first = first.length > 0 ? first : historyIds(app)));
    await app.opened;
    expect(first).toEqual(historyIds(app).slice(100));
  });

  test('"delete all" is not undone by the pages that arrive after it', async () => {
    const {app, storage, finishLoading} = await launchSlowly();
    await app.dispatch(deleteAllData());
    finishLoading();
    await app.opened;
    expect([historyIds(app), app.getState().app.storageProblem, storage.snapshot()]).toEqual([
      [],
      null,
      {},
    ]);
  });
});

test('a session completed at launch is announced to a screen that mounts later', async () => {
  const first = await launch();
  await first.dispatch(startSession());
  await play([0], 4000);
  jest.advanceTimersByTime(31 * MINUTE_MS);
  first.stopHearingNotices();

  await createAppStore(first.storage).dispatch(openApp());
  const heard = [];
  subscribeToNotices(notice => heard.push(notice))();
  expect(heard).toMatchObject([{kind: 'completed', cause: 'leftPaused'}]);
});

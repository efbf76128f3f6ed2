import {historyIds, play, practise} from '../support/scriptedSessions';
import {launch, setAppState} from '../support/storeHarness';
import {storageWith} from '../support/storedSessions';
import {
  changeSettings,
  deleteSession,
  loadNotes,
  retryStorage,
  selectStorageNotice,
  startSession,
} from '../../store';

const CHOSEN = {a4Hz: 442, language: 'de'} as const;

async function storageWithSettings() {
  const storage = await storageWith(2);
  await (await launch(storage)).dispatch(changeSettings(CHOSEN));
  return storage;
}

test.each([0, 1, 2])('one failure, at read %d of a launch, goes unnoticed', async skipped => {
  const storage = await storageWithSettings();
  let reads = 0;
  const flaky = name => key =>
    reads++ === skipped ? Promise.reject(new Error('Busy')) : storage[name](key);
  const app = await launch({
    ...storage,
    getItem: flaky('getItem'),
    getAllKeys: flaky('getAllKeys'),
  });
  expect(reads).toBe(4);
  expect(app.getState()).toMatchObject({app: {storageProblem: null}, settings: CHOSEN});
  expect(historyIds(app)).toEqual(['s0', 's1']);
});

describe.each([
  ['settings', (storage, fails) => storage.unreadableKeys[fails ? 'add' : 'delete']('settings')],
  ['keys', (storage, fails) => (storage.isListable = !fails)],
])('when the %s cannot be read at launch', (_, setFailing) => {
  async function launchFailing() {
    const storage = await storageWithSettings();
    setFailing(storage, true);
    const app = await launch(storage);
    await app.dispatch(changeSettings({keepAwake: false}));
    expect(selectStorageNotice(app.getState())).not.toBeNull();
    return app;
  }

  test.each([
    ['Try again', app => app.dispatch(retryStorage())],
    ['a return to the app', () => setAppState('active')],
    ['Start', app => app.dispatch(startSession())],
  ])('%s finds them, and keeps what was changed meanwhile', async (__, act) => {
    const app = await launchFailing();
    setFailing(app.storage, false);
    await act(app);
    expect(app.getState().live.session?.a4Hz ?? 442).toBe(442);
    for (const run of [app, await launch(app.storage)]) {
      expect(run.getState().settings).toMatchObject({...CHOSEN, keepAwake: false});
      expect([selectStorageNotice(run.getState()), historyIds(run)]).toEqual([null, ['s0', 's1']]);
    }
  });

  test('a session played meanwhile joins the others', async () => {
    const app = await launchFailing();
    const id = await practise(app, [5]);
    setFailing(app.storage, false);
    await app.dispatch(retryStorage());
    const next = await launch(app.storage);
    expect(historyIds(next)).toEqual(['s0', 's1', id]);
    expect((await next.dispatch(loadNotes(id))).notes).toMatchObject([{cents: 5}]);
  });
});

test('settings that stay unread for a whole launch are back at the next, with its changes', async () => {
  const storage = await storageWithSettings();
  storage.unreadableKeys.add('settings');
  const app = await launch(storage);
  await app.dispatch(changeSettings({keepAwake: false}));
  await practise(app, [0]);
  storage.unreadableKeys.clear();
  expect((await launch(storage)).getState()).toMatchObject({
    app: {storageProblem: null},
    settings: {...CHOSEN, keepAwake: false},
  });
});

test('a page that could not be read is untouched by changes to the others', async () => {
  const storage = await storageWith(150);
  storage.unreadableKeys.add('sessions:1');
  const app = await launch(storage);
  await app.dispatch(deleteSession('s0'));
  await practise(app, [0]);
  storage.unreadableKeys.clear();
  await app.dispatch(retryStorage());
  expect(historyIds(app)).toHaveLength(150);
  expect(historyIds(await launch(storage))).toEqual(historyIds(app));
});

test('a left session whose notes cannot be read is completed, says why, and keeps them', async () => {
  const first = await launch();
  await first.dispatch(startSession());
  await play([4], 4000);
  const {id} = first.getState().live.session;
  first.storage.unreadableKeys.add(`notes:${id}`);
  const app = await launch(first.storage);
  expect(app.notices).toEqual([{kind: 'completed', sessionId: id, cause: 'unreadable'}]);
  first.storage.unreadableKeys.clear();
  expect(await app.dispatch(loadNotes(id))).toMatchObject({notes: [{cents: 4}], damaged: false});
});

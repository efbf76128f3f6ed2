import {play, practise} from '../support/scriptedSessions';
import {catchUp, launch, settle} from '../support/storeHarness';
import {storageWith} from '../support/storedSessions';
import {DIGEST_VERSION} from '../../practice/analysis';
import {
  analyseFirst,
  changeSettings,
  chooseKey,
  deleteSession,
  labelSession,
  loadNotes,
  pauseSession,
  retuneRunning,
  runningMeter,
  selectPendingDigests,
  selectSession,
  setSessionKey,
  startSession,
  stopSession,
} from '../../store';

const A_MAJOR = {signature: 3, mode: 'major'} as const;
const D_MINOR = {signature: -1, mode: 'minor'} as const;

test('a key and label chosen before Start survive a kill, and end with the session', async () => {
  const first = await launch();
  await first.dispatch(chooseKey(A_MAJOR, ' Scale '));
  await first.dispatch(startSession());
  await play([0], 4000);
  const app = await launch(first.storage);
  expect(app.getState().live).toMatchObject({key: A_MAJOR, label: 'Scale'});
  await app.dispatch(chooseKey(D_MINOR));
  await app.dispatch(stopSession());
  await catchUp(app);
  expect(app.getState()).toMatchObject({
    live: {key: null, label: ''},
    history: {sessions: [{key: D_MINOR, label: 'Scale', digest: {key: D_MINOR}}]},
  });
});

test('a label brings no key, so it changes no score', async () => {
  const app = await launch();
  await app.dispatch(changeSettings({temperament: 'pythagorean'}));
  const [first, second] = [await practise(app, [0]), await practise(app, [0])];
  await app.dispatch(setSessionKey(first, {signature: -6, mode: 'major'}));
  await app.dispatch(labelSession(first, 'Scales'));
  const before = selectSession(app.getState(), second);
  await app.dispatch(labelSession(second, 'Scales'));
  expect(selectSession(app.getState(), second)).toEqual({...before, label: 'Scales'});
});

test('Stop in silence keeps the key and the piece that were chosen', async () => {
  const app = await launch();
  await app.dispatch(chooseKey(A_MAJOR, 'Scale'));
  await practise(app, []);
  expect(app.getState().live).toMatchObject({session: null, key: A_MAJOR, label: 'Scale'});
});

test('another A measures the running session again, on disk too', async () => {
  const first = await launch();
  await first.dispatch(startSession());
  await play(Array(1200).fill(11.8), 4000);
  const before = first.dispatch(runningMeter()).notes;
  await first.dispatch(retuneRunning(443));
  expect(first.dispatch(runningMeter()).notes).not.toBe(before);
  const measured = {a4Hz: 443, noteCount: 1200, inTuneCount: 1200, sharpCount: 0, listenedMs: 4000};
  expect(first.getState().live).toMatchObject({phase: 'listening', session: measured});

  const app = await launch(first.storage);
  expect(app.getState()).toMatchObject({settings: {a4Hz: 443}, live: {session: measured}});
  await app.dispatch(stopSession());
  const {notes} = await app.dispatch(loadNotes(first.getState().live.session.id));
  expect([...new Set(notes.map(({cents}) => cents))]).toEqual([0]);
});

test('a session keeps the temperament that it began with', async () => {
  const app = await launch();
  await app.dispatch(changeSettings({temperament: 'pythagorean'}));
  await practise(app, [0]);
  await app.dispatch(changeSettings({temperament: 'equal'}));
  const {sessions} = (await launch(app.storage)).getState().history;
  expect(sessions).toMatchObject([{temperament: 'pythagorean'}]);
});

describe('missing digests', () => {
  async function round() {
    jest.advanceTimersToNextTimer();
    await settle();
  }

  test('are made after launch, newest first, and stored', async () => {
    const app = await launch(await storageWith(130));
    expect(selectPendingDigests(app.getState())).toBe(130);
    await round();
    const {sessions} = app.getState().history;
    expect(sessions.findIndex(({digest}) => digest)).toBe(30);
    await round();
    expect(selectPendingDigests((await launch(app.storage)).getState())).toBe(0);
  });

  test('are made only after Stop has saved the session', async () => {
    const app = await launch();
    await practise(app, [0]);
    expect(app.storage.json('sessions')).toMatchObject([{digest: null}]);
    await round();
    expect(app.storage.json('sessions')).toMatchObject([{digest: {version: DIGEST_VERSION}}]);
  });

  test('begin with the session that is being looked at', async () => {
    const app = await launch(await storageWith(3));
    app.dispatch(analyseFirst('s0'));
    await round();
    expect(app.getState().history.sessions.filter(({digest}) => digest)).toMatchObject([
      {id: 's0'},
    ]);
  });

  test('give way as soon as the app listens', async () => {
    const storage = await storageWith(5);
    const getItem = async key => {
      await (key === 'notes:s2' && app.dispatch(startSession()));
      return storage.getItem(key);
    };
    const app = await launch({...storage, getItem});
    await round();
    expect(selectPendingDigests(app.getState())).toBe(3);
  });

  test('wait while the app listens', async () => {
    const app = await launch(await storageWith(2));
    await app.dispatch(startSession());
    await round();
    expect(selectPendingDigests(app.getState())).toBe(2);
    await app.dispatch(pauseSession());
    await round();
    expect(selectPendingDigests(app.getState())).toBe(0);
  });

  test('stay missing where the notes cannot be read, until a launch that can', async () => {
    const storage = await storageWith(2);
    storage.unreadableKeys.add('notes:s0');
    const app = await launch(storage);
    await round();
    expect(selectPendingDigests(app.getState())).toBe(0);
    expect(selectSession(app.getState(), 's0').digest).toBeNull();
    storage.unreadableKeys.clear();
    const next = await launch(storage);
    await round();
    expect(selectSession(next.getState(), 's0').digest.version).toBe(DIGEST_VERSION);
  });

  test('include those of another version', async () => {
    const app = await launch();
    await practise(app, [0]);
    await catchUp(app);
    const [stored] = app.storage.json('sessions');
    stored.digest.version -= 1;
    app.storage.values.set('sessions', JSON.stringify([stored]));
    expect(selectPendingDigests((await launch(app.storage)).getState())).toBe(1);
  });

  test('undo no change that was made while they were being read', async () => {
    const app = await launch(await storageWith(3));
    jest.advanceTimersToNextTimer();
    app.dispatch(labelSession('s2', 'Bach'));
    app.dispatch(deleteSession('s1'));
    await settle();
    await round();
    expect(app.getState().history.sessions).toMatchObject([
      {id: 's0', digest: {version: DIGEST_VERSION}},
      {id: 's2', label: 'Bach', digest: {version: DIGEST_VERSION}},
    ]);
  });
});

import {practise} from '../support/scriptedSessions';
import {launch} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import {shortHistory} from '../support/storedSessions';
import {addGoal, changeSettings, loadNotes} from '../../store';
import {writeHistory} from '../../store/storage/writeHistory';

/** One session, `s0`, and one goal, with the first entry under `key` changed. */
async function launchWithChanged(key: string, change) {
  const storage = createMemoryStorage();
  await writeHistory(storage, shortHistory(1));
  const first = await launch(storage);
  await first.dispatch(addGoal({metric: 'accuracy', target: 80, noteScope: null, deadline: null}));
  storage.values.set(key, JSON.stringify([Object.assign(storage.json(key)[0], change)]));
  return launch(storage);
}

test('settings that could not be read once are back at the next launch', async () => {
  const {dispatch, storage} = await launch();
  await dispatch(changeSettings({a4Hz: 442}));
  storage.unreadableKeys.add('settings');
  await practise(await launch(storage), [0]);
  storage.unreadableKeys.clear();
  expect((await launch(storage)).getState().settings.a4Hz).toBe(442);
});

test.each([
  ['sessions', {startedAt: '2026-01-01T00:00:00+01'}],
  ['sessions', {endedAt: '2026-01-01 00:00:00 +01:00'}],
  ['sessions', {sharpCount: 1}],
  ['goals', {createdAt: '2026-01-01T00:00:00+01'}],
  ['goals', {deadline: '2027-02-31'}],
])('%s with %j, which no screen could show, are reported as damaged', async (key, change) => {
  const app = await launchWithChanged(key, change);
  const {history, goals} = app.getState();
  expect(app.getState().app.storageProblem).toBe('damaged');
  expect(key === 'goals' ? goals : history.sessions).toEqual([]);
});

test.each([{0: -1}, {0: 0.5}, {1: 0}, {2: 101}, {3: -501}, {3: '7'}, {4: null}, {5: 0}])(
  'a packed note changed by %j is left out, and reported',
  async change => {
    const app = await launchWithChanged('notes:s0', change);
    expect(await app.dispatch(loadNotes('s0'))).toEqual({notes: [], damaged: true});
  },
);

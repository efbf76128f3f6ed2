import {launch} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import {shortHistory} from '../support/storedSessions';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {addGoal, changeSettings, loadNotes} from '../../store';
import {writeHistory} from '../../dev/writeHistory';

/** One session, `s0`, and one goal, with the first entry under `key` changed. */
async function launchWithChanged(key: string, change) {
  const storage = createMemoryStorage();
  await writeHistory(storage, shortHistory(1));
  const first = await launch(storage);
  await first.dispatch(addGoal({metric: 'accuracy', target: 80, noteScope: null, deadline: null}));
  storage.values.set(key, JSON.stringify([Object.assign(storage.json(key)[0], change)]));
  return launch(storage);
}

test.each([
  ['one bad setting', {...DEFAULT_SETTINGS, a4Hz: 442, theme: 'plaid', schemaVersion: 2}, 442],
  ['no settings at all', 'plaid', 440],
])('after %s, the rest is kept, and a change repairs it for good', async (_, stored, a4Hz) => {
  const app = await launch(createMemoryStorage({settings: JSON.stringify(stored)}));
  expect(app.getState()).toMatchObject({app: {storageProblem: 'damaged'}, settings: {a4Hz}});
  await app.dispatch(changeSettings({theme: 'light'}));
  for (const run of [app, await launch(app.storage)]) {
    expect(run.getState()).toMatchObject({
      app: {storageProblem: null},
      settings: {a4Hz, theme: 'light'},
    });
  }
});

test('a damaged digest costs its session nothing', async () => {
  const app = await launchWithChanged('sessions', {digest: {rows: 'plaid'}});
  expect(app.getState()).toMatchObject({
    app: {storageProblem: null},
    history: {sessions: [{id: 's0', digest: null}]},
  });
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

test.each([
  {0: -1},
  {0: 0.5},
  {1: 0},
  {2: 101},
  {3: -501},
  {3: '7'},
  {4: null},
  {5: 0.5},
  {8: 0.5},
  {9: 0},
])('a packed note changed by %j is left out, and reported', async change => {
  const app = await launchWithChanged('notes:s0', change);
  expect(await app.dispatch(loadNotes('s0'))).toEqual({notes: [], damaged: true});
});

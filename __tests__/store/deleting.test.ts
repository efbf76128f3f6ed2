import {historyIds, practise} from '../support/scriptedSessions';
import {launch, MINUTE_MS, settle} from '../support/storeHarness';
import {storageWith} from '../support/storedSessions';
import {
  addGoal,
  deleteSession,
  endUndo,
  loadNotes,
  retryStorage,
  selectUndoCount,
  undoDelete,
} from '../../store';

const CENTS = Array(200).fill(3);
const noteKeys = ({storage}) => [...storage.values.keys()].filter(key => key.startsWith('notes:'));

async function withSessions(count: number) {
  const app = await launch();
  while (historyIds(app).length < count) {
    await practise(app, CENTS);
  }
  return {app, ids: historyIds(app)};
}

async function expectWhole(app, ids: string[]) {
  expect(historyIds(app)).toEqual(ids);
  for (const id of ids) {
    expect((await app.dispatch(loadNotes(id))).notes).toHaveLength(CENTS.length);
  }
}

test('Undo restores every delete of a run, however long it goes on', async () => {
  const {app, ids} = await withSessions(3);
  for (const id of ids) {
    await app.dispatch(deleteSession(id));
    jest.advanceTimersByTime(50_000);
  }
  expect(app.notices.slice(-3).map(({count}) => count)).toEqual([1, 2, 3]);
  await app.dispatch(undoDelete());
  await expectWhole(await launch(app.storage), ids);
});

test.each([
  ['the offer is ended', app => app.dispatch(endUndo())],
  ['a minute has passed', () => jest.advanceTimersByTime(MINUTE_MS)],
])('once %s, a delete is final and its notes go', async (_, end) => {
  const {app, ids} = await withSessions(2);
  await app.dispatch(deleteSession(ids[0]));
  end(app);
  await app.dispatch(undoDelete());
  await settle();
  expect([historyIds(app), selectUndoCount(app.getState())]).toEqual([[ids[1]], 0]);
  expect([noteKeys(app), app.storage.json('deleted')]).toEqual([[`notes:${ids[1]}`], []]);
});

describe.each([0, 2000])('on a store with room for %d more characters', spare => {
  async function playAndDelete() {
    const {app, ids} = await withSessions(10);
    app.storage.room = app.storage.size() + spare;
    const newId = await practise(app, CENTS);
    expect(app.getState().app.unsaved).toBe(true);
    for (const id of ids.slice(0, 9)) {
      await app.dispatch(deleteSession(id));
    }
    return {app, ids, newId};
  }

  test('deleting sessions saves the one that did not fit', async () => {
    const {app, ids, newId} = await playAndDelete();
    expect(app.getState().app.unsaved).toBe(false);
    await expectWhole(await launch(app.storage), [ids[9], newId]);
  });

  test('Undo still brings them back whole', async () => {
    const {app, ids, newId} = await playAndDelete();
    await app.dispatch(undoDelete());
    await expectWhole(app, [...ids, newId]);
    app.storage.room = Infinity;
    await app.dispatch(retryStorage());
    await expectWhole(await launch(app.storage), [...ids, newId]);
  });
});

test('a delete that is written ahead of what does not fit holds after a kill', async () => {
  const app = await launch();
  await app.dispatch(addGoal({metric: 'accuracy', target: 80, noteScope: null, deadline: null}));
  const id = await practise(app, [0]);
  app.storage.room = app.storage.size() + 1000;
  await practise(app, CENTS);
  await app.dispatch(deleteSession(id));
  expect(app.storage.json('sessions')).toMatchObject([{id}]);

  const next = await launch(app.storage);
  expect([historyIds(next), noteKeys(next), next.storage.json('sessions')]).toEqual([[], [], []]);
  expect(next.getState().goals).toMatchObject([{status: 'active'}]);
});

test('an Undo that finds no room, and then another delete, leave no notes without an owner', async () => {
  const app = await launch(await storageWith(2));
  await app.dispatch(deleteSession('s0'));
  const {setMany} = app.storage;
  app.storage.setMany = entries => (entries.sessions ? Promise.reject() : setMany(entries));
  await app.dispatch(undoDelete());
  await app.dispatch(deleteSession('s1'));
  app.storage.setMany = setMany;
  expect(historyIds(await launch(app.storage))).toEqual([]);
  expect([...app.storage.values.keys()].filter(key => key.startsWith('notes:'))).toEqual([]);
});

import {catchUp, launch, phone, restore, saved, settle} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import {sessionOf, storageWith} from '../support/storedSessions';
import fc from 'fast-check';
import {
  deleteAllData,
  deleteSession,
  endUndo,
  joinPieces,
  labelSession,
  renamePiece,
  retryStorage,
  selectSession,
  setSessionKey,
  splitPiece,
  undoDelete,
} from '../../store';
import {Slicer} from '../../store/inSlices';
import {commitRepertoire} from '../../store/repertoire';
import {createRandom} from '../../synth/random';
import {musicOn, playThrough} from '../../synth/stand';

const [A, B] = musicOn(0, 1).filter(({kind}) => kind === 'study');

/** The session `s<day>`, in which this music is played. */
function day(number: number, ...music) {
  const notes = playThrough(createRandom(number), music, {scatterCents: 6});
  return {session: sessionOf(`s${number}`, new Date(2027, 1, number), notes), notes};
}

const DAYS = [day(1, A), day(2, B), day(3, A), day(4, B)];

const opened = async storage => catchUp(await launch(storage));
const withDays = async (days = DAYS) => opened(await storageWith(days));

const playedIn = (app, id: string) => selectSession(app.getState(), id).pieces;
const pieceIn = (app, id: string) => playedIn(app, id)[0].pieceId;

/** The names of each session's pieces. It throws if a session holds a piece that is not known. */
function names(app) {
  const {history, pieces} = app.getState();
  return history.sessions.map(session =>
    session.pieces.map(({pieceId}) => pieces.find(({id}) => id === pieceId).name).join(' + '),
  );
}

/** As a release with another analysis finds them. */
function withOldDigests(storage) {
  const copy = createMemoryStorage(storage.snapshot());
  const sessions = copy
    .json('sessions')
    .map(one => ({...one, digest: {...one.digest, version: 0}}));
  copy.values.set('sessions', JSON.stringify(sessions));
  return copy;
}

async function splitSecondHalf(app) {
  const {notes} = DAYS[0];
  const span = {fromMs: notes[Math.floor(notes.length / 2)].startMs, toMs: notes.at(-1).startMs};
  await app.dispatch(renamePiece(pieceIn(app, 's1'), 'Minuet'));
  await app.dispatch(splitPiece('s1', pieceIn(app, 's1'), span));
  await app.dispatch(renamePiece(playedIn(app, 's1')[1].pieceId, 'Trio'));
}

async function joinBoth(app) {
  await app.dispatch(renamePiece(pieceIn(app, 's1'), 'Both'));
  await app.dispatch(joinPieces(pieceIn(app, 's1'), pieceIn(app, 's2')));
}

const rename = app => app.dispatch(renamePiece(pieceIn(app, 's1'), ' Ševčík  🎻 '));

test('stored sessions get their pieces, and the next launch has nothing left to do', async () => {
  const app = await withDays();
  const ids = DAYS.map(({session}) => pieceIn(app, session.id));
  expect(ids.map(id => ids.indexOf(id))).toEqual([0, 1, 0, 1]);
  const writes = app.storage.writeAttempts;
  const next = await opened(app.storage);
  expect(next.getState().history).toEqual(app.getState().history);
  expect(next.getState().pieces).toEqual(app.getState().pieces);
  expect(app.storage.writeAttempts).toBe(writes);
});

describe.each([
  ['a name', rename, ['Ševčík 🎻', '', 'Ševčík 🎻', '']],
  ['a join', joinBoth, ['Both', 'Both', 'Both', 'Both']],
  ['a split', splitSecondHalf, ['Minuet + Trio', '', 'Minuet + Trio', '']],
])('%s', (_, choose, expected) => {
  async function chosen() {
    const app = await withDays();
    const before = {file: await saved(app), values: app.storage.snapshot()};
    await choose(app);
    return {app: await catchUp(app), before};
  }

  test('outlasts a launch, and a new analysis of every session', async () => {
    const {app} = await chosen();
    expect(names(app)).toEqual(expected);
    expect(names(await launch(app.storage))).toEqual(expected);
    expect(names(await opened(withOldDigests(app.storage)))).toEqual(expected);
  });

  test('is not undone by an older backup', async () => {
    const {app, before} = await chosen();
    await app.dispatch(deleteSession('s3'));
    await restore(app, before.file);
    expect(names(await catchUp(app))).toEqual(expected);
  });

  test('reaches a new phone, and one that has the sessions from before it', async () => {
    const {app, before} = await chosen();
    const file = await saved(app);
    for (const values of [{}, before.values]) {
      const other = await opened(createMemoryStorage(values));
      await restore(other, file);
      expect(names(await catchUp(other))).toEqual(expected);
    }
  });

  test('reaches the same music on a phone that learnt it by itself', async () => {
    const file = await saved((await chosen()).app);
    const other = await withDays([day(5, A), day(6, B)]);
    await restore(other, file);
    expect(names(await catchUp(other))).toEqual([...expected, ...expected.slice(0, 2)]);
  });

  test('reaches a session that Undo brings back', async () => {
    const app = await withDays();
    await app.dispatch(deleteSession('s3'));
    await choose(app);
    await app.dispatch(undoDelete());
    expect(names(await catchUp(app))).toEqual(expected);
  });

  test.each(['pieces', 'sessions'])(
    'outlasts a launch in which the %s could not be read',
    async key => {
      const storage = withOldDigests((await chosen()).app.storage);
      storage.unreadableKeys.add(key);
      const app = await opened(storage);
      storage.unreadableKeys.clear();
      await app.dispatch(retryStorage());
      expect(names(await catchUp(app))).toEqual(expected);
    },
  );
});

test('where both phones named a piece, this one’s name stays', async () => {
  const old = await withDays();
  await rename(old);
  const file = await saved(old);
  const app = await withDays([day(5, A)]);
  await app.dispatch(renamePiece(pieceIn(app, 's5'), 'Mine'));
  await restore(app, file);
  expect(names(await catchUp(app))).toEqual(['Mine', '', 'Mine', '', 'Mine']);
});

test('a piece goes with its last session, but not while Undo is on offer', async () => {
  const app = await withDays(DAYS.slice(0, 2));
  await rename(app);
  await app.dispatch(deleteSession('s1'));
  await catchUp(app);
  await app.dispatch(undoDelete());
  expect(names(await catchUp(app))).toEqual(['Ševčík 🎻', '']);
  await app.dispatch(deleteSession('s2'));
  app.dispatch(endUndo());
  await catchUp(app);
  expect(app.storage.json('pieces')).toHaveLength(1);
});

test.each([
  ['the known pieces', 'pieces', () => '[{"cut'],
  ['a session’s pieces', 'sessions', text => text.replace('"spans":[', '"spans":[null,')],
])('if %s are damaged, the sessions are recognised again', async (_, key, spoil) => {
  const {storage} = await withDays();
  storage.values.set(key, spoil(storage.values.get(key)));
  const app = await opened(storage);
  expect(names(app)).toEqual(['', '', '', '']);
  expect(pieceIn(app, 's1')).toBe(pieceIn(app, 's3'));
});

test('a piece stays while its only session is on a page that could not be read', async () => {
  const {storage} = await withDays(DAYS.slice(0, 2));
  const [first, second] = storage.json('sessions');
  storage.values.set('sessions', JSON.stringify([first]));
  storage.values.set('sessions:1', JSON.stringify([second]));
  storage.unreadableKeys.add('sessions');
  await opened(storage);
  expect(storage.json('pieces')).toHaveLength(2);
});

test('a delete is not undone by a change of pieces that was under way', async () => {
  const app = await withDays(DAYS.slice(0, 1));
  const {pieces} = app.getState();
  const committing = app.dispatch(commitRepertoire(pieces, {repertoire: pieces}, new Slicer()));
  app.dispatch(deleteSession('s1'));
  expect([await committing, app.getState().history.sessions]).toEqual([true, []]);
});

test('"delete all" is not undone by an analysis that was under way', async () => {
  const app = await launch(await storageWith(DAYS));
  jest.advanceTimersToNextTimer();
  await app.dispatch(deleteAllData());
  await catchUp(app);
  expect([app.getState().pieces, app.storage.snapshot()]).toEqual([[], {}]);
});

test('whatever is done at once, every session ends up with known pieces, and on disk', async () => {
  const short = DAYS.map(({session, notes: all}) => {
    const notes = all.slice(0, 40);
    return {session: sessionOf(session.id, new Date(session.startedAt), notes), notes};
  });
  const values = (await storageWith(short)).snapshot();
  await saved(await withDays(short));
  const pieceAt = (app, pick: number) => app.getState().pieces[pick % 2]?.id ?? 'none';
  const actions = {
    rename: (app, pick) => app.dispatch(renamePiece(pieceAt(app, pick), `Name ${pick}`)),
    join: (app, pick) => app.dispatch(joinPieces(pieceAt(app, pick), pieceAt(app, pick + 1))),
    split: (app, pick) =>
      app.dispatch(splitPiece(`s${pick}`, pieceAt(app, pick), {fromMs: 8000, toMs: 99_000})),
    label: (app, pick) => app.dispatch(labelSession(`s${pick}`, 'Bach')),
    key: (app, pick) => app.dispatch(setSessionKey(`s${pick}`, {signature: 2, mode: 'major'})),
    delete: (app, pick) => app.dispatch(deleteSession(`s${pick}`)),
    undo: app => app.dispatch(undoDelete()),
    background: () => jest.advanceTimersByTime(1),
  };
  const kinds = [...Object.keys(actions), 'background', 'wait', 'wait', 'restore', 'kill'];
  const step = fc.tuple(fc.constantFrom(...kinds), fc.integer({min: 1, max: 4}));
  await fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 20, size: 'max'}), async steps => {
      let app = await launch(createMemoryStorage(values));
      for (const [kind, pick] of steps) {
        if (kind === 'kill') {
          app = await launch(createMemoryStorage(app.storage.snapshot()));
        } else if (kind in actions) {
          actions[kind](app, pick);
        } else {
          await (kind === 'wait' ? settle() : restore(app, phone.savedBackup));
        }
      }
      await catchUp(app);
      const next = await launch(app.storage);
      expect(names(next)).toEqual(names(app));
      expect(next.getState().pieces).toEqual(app.getState().pieces);
    }),
    {seed: 1, numRuns: 60, endOnFailure: true},
  );
});

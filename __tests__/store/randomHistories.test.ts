import {range} from 'd3-array';
import fc from 'fast-check';
import {isDeepStrictEqual} from 'node:util';
import {scriptNotes} from '../support/scriptedEngine';
import {hear, launch, settle, silence} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import {
  changeSettings,
  deleteSession,
  endUndo,
  labelSession,
  loadNotes,
  pauseSession,
  retryStorage,
  startSession,
  stopSession,
  undoDelete,
} from '../../store';

// The model is what the player has done. After a kill the app must show a state that the model
// was really in, and none older than the last moment at which the app said that all was saved.
// One thing may be ahead of that state: a delete, which is written first when writes fail.

const [MOMENT, CHECKPOINT_INTERVAL] = [silence(10), silence(4000)];
const never = () => new Promise(() => {});

/** A link to the disk that a kill cuts at a chosen write, just before or just after it lands. */
function connect(disk) {
  const link = {isCut: false, writesLeft: Infinity, lastWriteLands: false, hasFailed: false};
  const guard = name => async argument => {
    await Promise.resolve();
    if (link.isCut) {
      return never();
    }
    if (link.writesLeft-- > 0) {
      return disk[name](argument).catch(error => {
        link.hasFailed = true;
        throw error;
      });
    }
    link.isCut = true;
    return link.lastWriteLands ? disk[name](argument).then(never, never) : never();
  };
  return {link, storage: {...disk, setMany: guard('setMany'), removeMany: guard('removeMany')}};
}

/** A launch in which these reads fail, counted from its listing of the keys, and which saves a setting. */
async function launchWithFailingReads(disk, failing: number[]) {
  let count = 0;
  const flaky = name => key =>
    failing.includes(count++) ? Promise.reject(new Error('Busy')) : disk[name](key);
  const app = await launch({...disk, getItem: flaky('getItem'), getAllKeys: flaky('getAllKeys')});
  await app.dispatch(changeSettings({keepAwake: false}));
  await settle();
}

async function sessionsShownBy(app, unsavedDeletes = new Set()) {
  const sessions = [];
  for (const {id, label, noteCount} of app.getState().history.sessions) {
    if (unsavedDeletes.has(id)) {
      continue;
    }
    const {notes, damaged} = await app.dispatch(loadNotes(id));
    expect([damaged, noteCount]).toEqual([false, notes.length]);
    sessions.push({id, label, cents: notes.map(({cents}) => cents)});
  }
  return sessions;
}

async function runHistory(steps) {
  const disk = createMemoryStorage();
  let {link, storage} = connect(disk);
  let app = await launch(storage);
  await app.dispatch(changeSettings({a4Hz: 442}));
  let model = {sessions: [], checkpoint: null};
  let mayBeOnDisk = [model];
  let running = null;
  let isListening = false;
  let undoable = [];
  let readsToFail = [];
  const startOrder = [];
  const unsavedDeletes = new Set();

  const change = fields => mayBeOnDisk.push((model = {...model, ...fields}));
  const checkpoint = () => running.cents.length > 0 && change({checkpoint: running});
  const picked = pick => model.sessions[pick % model.sessions.length];
  const withSessions = (...more) =>
    [...model.sessions, ...more].sort(
      (a, b) => startOrder.indexOf(a.id) - startOrder.indexOf(b.id),
    );

  const actions = {
    async start() {
      jest.advanceTimersByTime(1);
      await app.dispatch(startSession());
      running ??= {id: app.getState().live.session.id, label: '', cents: []};
      startOrder.push(running.id);
      isListening = true;
    },
    async play(pick) {
      await actions.start();
      scriptNotes([pick]);
      running = {...running, cents: [...running.cents, pick]};
      hear(pick % 2 ? CHECKPOINT_INTERVAL : MOMENT);
      if (pick % 2) {
        checkpoint();
      }
    },
    pause() {
      app.dispatch(pauseSession());
      if (isListening) {
        checkpoint();
      }
      isListening = false;
    },
    stop() {
      app.dispatch(stopSession());
      if (running?.cents.length) {
        change({sessions: withSessions(running), checkpoint: null});
      }
      [running, isListening] = [null, false];
    },
    label(pick) {
      const [target, label] = [picked(pick), `Étude ${pick}`];
      app.dispatch(labelSession(target?.id, label));
      change({
        sessions: model.sessions.map(session =>
          session === target ? {...session, label} : session,
        ),
      });
    },
    delete(pick) {
      const target = picked(pick);
      app.dispatch(deleteSession(target?.id));
      if (target) {
        undoable.push(target);
        unsavedDeletes.add(target.id);
      }
      change({sessions: model.sessions.filter(session => session !== target)});
    },
    undo() {
      app.dispatch(undoDelete());
      change({sessions: withSessions(...undoable.splice(0))});
    },
    waitOutUndo() {
      jest.advanceTimersByTime(60_000);
      undoable = [];
      app.dispatch(undoDelete());
    },
    failWrites: pick => (disk.failingWrites = pick),
    fillStore: pick => (disk.room = disk.size() + 150 * pick),
    freeStore() {
      disk.room = Infinity;
      app.dispatch(retryStorage());
    },
    failReads: pick => (readsToFail = range(pick, 2 * pick + 2)),
    killAtWrite: pick =>
      Object.assign(link, {writesLeft: Math.floor(pick / 2), lastWriteLands: pick % 2 === 1}),
    async kill() {
      link.isCut = true;
      await settle();
      if (!link.hasFailed) {
        unsavedDeletes.clear();
      }
      Object.assign(disk, {failingWrites: 0, room: Infinity});
      const hadFailedReads = readsToFail.length > 0;
      if (hadFailedReads) {
        await launchWithFailingReads(disk, readsToFail.splice(0));
      }
      ({link, storage} = connect(disk));
      app = await launch(storage);
      expect(app.getState()).toMatchObject({app: {storageProblem: null}, settings: {a4Hz: 442}});

      // A session that could not be resumed because of a failed read is completed instead.
      const isSettled = session => Boolean(session) && !unsavedDeletes.has(session.id);
      const restored = app.getState().live.session;
      const shown = await sessionsShownBy(app, unsavedDeletes);
      const match = mayBeOnDisk
        .flatMap(state => {
          const completed = {sessions: [...state.sessions, state.checkpoint], checkpoint: null};
          return hadFailedReads && state.checkpoint ? [state, completed] : [state];
        })
        .find(({sessions, checkpoint: saved}) => {
          const expected = [
            sessions.filter(isSettled),
            isSettled(saved) && [saved.id, saved.cents.length],
          ];
          return isDeepStrictEqual(expected, [
            shown,
            isSettled(restored) && [restored.id, restored.noteCount],
          ]);
        });
      expect(match).toBeDefined();

      // The deletes that had not been saved are made again.
      if (unsavedDeletes.has(restored?.id)) {
        await app.dispatch(stopSession());
      }
      for (const id of unsavedDeletes) {
        await app.dispatch(deleteSession(id));
      }
      app.dispatch(endUndo());
      await settle();
      model = {sessions: shown, checkpoint: isSettled(match.checkpoint) ? match.checkpoint : null};
      [mayBeOnDisk, running, isListening, undoable] = [[model], model.checkpoint, false, []];
      unsavedDeletes.clear();

      const noteKeys = [...disk.values.keys()].filter(key => key.startsWith('notes:'));
      const owners = running ? [...model.sessions, running] : model.sessions;
      expect(noteKeys.sort()).toEqual(owners.map(({id}) => `notes:${id}`).sort());
    },
  };

  for (const {kind, pick, waitsForWrites} of steps) {
    await actions[kind](pick);
    if (waitsForWrites) {
      await settle();
      if (!link.isCut && !app.getState().app.unsaved) {
        mayBeOnDisk = [model];
        link.hasFailed = false;
        unsavedDeletes.clear();
      }
      expect(await sessionsShownBy(app)).toEqual(model.sessions);
    }
    if (link.isCut) {
      await actions.kill();
    }
  }
  await actions.kill();
}

const kinds = [
  'play',
  'play',
  'play',
  'play',
  'stop',
  'stop',
  'stop',
  'delete',
  'delete',
  'start',
  'pause',
  'label',
  'undo',
  'waitOutUndo',
  'failWrites',
  'failReads',
  'fillStore',
  'freeStore',
  'killAtWrite',
  'kill',
];
const step = fc.record({
  kind: fc.constantFrom(...kinds),
  pick: fc.nat(5),
  waitsForWrites: fc.boolean(),
});

test('no completed session is lost, doubled or half-deleted in 1,000 random histories', async () => {
  // 29 steps of a minute stay within the half hour after which a restored session is completed.
  const history = fc.array(step, {maxLength: 29, size: 'max'});
  await fc.assert(fc.asyncProperty(history, runHistory), {
    seed: 4,
    numRuns: 1000,
    endOnFailure: true,
  });
});

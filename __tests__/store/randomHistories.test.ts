import fc from 'fast-check';
import {scriptNotes} from '../support/scriptedEngine';
import {hear, launch, settle, silence} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import {
  deleteSession,
  labelSession,
  loadNotes,
  pauseSession,
  startSession,
  stopSession,
  undoDelete,
} from '../../store';

// The model is what the player has done. After a kill the app must show a state that the model
// was really in, and none older than the last moment at which the app said that all was saved.

const [MOMENT, CHECKPOINT_INTERVAL] = [silence(10), silence(4000)];
const never = () => new Promise(() => {});

/** A link to the disk that a kill cuts at a chosen write, just before or just after it lands. */
function connect(disk) {
  const link = {isCut: false, writesLeft: Infinity, lastWriteLands: false};
  const guard = name => async argument => {
    await Promise.resolve();
    if (link.isCut) {
      return never();
    }
    if (link.writesLeft-- > 0) {
      return disk[name](argument);
    }
    link.isCut = true;
    return link.lastWriteLands ? disk[name](argument).then(never, never) : never();
  };
  return {link, storage: {...disk, setMany: guard('setMany'), removeMany: guard('removeMany')}};
}

async function sessionsShownBy(app) {
  const sessions = [];
  for (const {id, label, noteCount} of app.getState().history.sessions) {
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
  let model = {sessions: [], checkpoint: null};
  let mayBeOnDisk = [model];
  let running = null;
  let isListening = false;
  let undoable = [];
  const startOrder = [];

  const change = fields => mayBeOnDisk.push((model = {...model, ...fields}));
  const checkpoint = () => running.cents.length > 0 && change({checkpoint: running});
  const picked = pick => model.sessions[pick % model.sessions.length];
  const withSession = session =>
    [...model.sessions, session].sort(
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
        change({sessions: withSession(running), checkpoint: null});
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
      undoable.push(...(target ? [target] : []));
      change({sessions: model.sessions.filter(session => session !== target)});
    },
    undo() {
      const target = undoable.pop();
      app.dispatch(undoDelete(target?.id));
      if (target) {
        change({sessions: withSession(target)});
      }
    },
    waitOutUndo() {
      jest.advanceTimersByTime(60_000);
      undoable.splice(0).forEach(({id}) => app.dispatch(undoDelete(id)));
    },
    failWrites: pick => (disk.failingWrites = pick),
    killAtWrite: pick =>
      Object.assign(link, {writesLeft: Math.floor(pick / 2), lastWriteLands: pick % 2 === 1}),
    async kill() {
      link.isCut = true;
      await settle();
      disk.failingWrites = 0;
      ({link, storage} = connect(disk));
      app = await launch(storage);

      const restored = app.getState().live.session;
      const shown = [await sessionsShownBy(app), restored?.id, restored?.noteCount];
      const allowed = mayBeOnDisk.map(({sessions, checkpoint: saved}) => [
        sessions,
        saved?.id,
        saved?.cents.length,
      ]);
      expect(allowed).toContainEqual(shown);
      expect(app.getState().app.storageProblem).toBeNull();
      model =
        mayBeOnDisk[allowed.findIndex(state => JSON.stringify(state) === JSON.stringify(shown))];
      [mayBeOnDisk, running, isListening, undoable] = [[model], model.checkpoint, false, []];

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
  await fc.assert(fc.asyncProperty(history, runHistory), {seed: 4, numRuns: 1000});
});

import {scriptSoundingNote} from '../support/scriptedEngine';
import {historyIds, play, practise} from '../support/scriptedSessions';
import {
  hear,
  interrupt,
  launch,
  MINUTE_MS,
  phone,
  setAppState,
  settle,
  silence,
} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import {MAX_LISTENED_MS} from '../../practice/sessions/session';
import {
  changeSettings,
  deleteAllData,
  loadNotes,
  pauseSession,
  startSession,
  stopSession,
} from '../../store';

async function listening() {
  const app = await launch();
  await app.dispatch(startSession());
  return app;
}

test('a session with no notes is discarded, and stores nothing', async () => {
  const app = await listening();
  await play([], 10_000);
  await app.dispatch(stopSession());
  expect(app.notices).toEqual([{kind: 'nothingHeard'}]);
  expect(app.storage.snapshot()).toEqual({});
});

test('double taps start, pause and stop once', async () => {
  const app = await launch();
  const twice = action => Promise.all([app.dispatch(action()), app.dispatch(action())]);
  await twice(startSession);
  expect(phone.microphones).toHaveLength(1);
  await play([]);
  scriptSoundingNote(0);
  await twice(pauseSession);
  await twice(startSession);
  expect(phone.microphones).toHaveLength(1);
  await twice(stopSession);
  expect(app.notices).toEqual([{kind: 'completed', sessionId: historyIds(app)[0], cause: 'stop'}]);
  expect(app.getState().history.sessions).toMatchObject([{noteCount: 1}]);
});

test('Stop straight after Resume leaves the microphone off', async () => {
  const app = await listening();
  await app.dispatch(pauseSession());
  await Promise.all([app.dispatch(startSession()), app.dispatch(stopSession())]);
  expect(app.getState().live.session).toBeNull();
  expect(phone.microphones).toEqual([]);
});

test.each(['otherApp', 'stalled', 'muted', 'failed'])('%s pauses, and says why', async reason => {
  const app = await listening();
  await interrupt(reason);
  expect(app.getState().live).toMatchObject({
    session: {state: 'paused'},
    pauseReason: reason,
    phase: 'paused',
  });
  await app.dispatch(startSession());
  expect(app.getState().live).toMatchObject({session: {state: 'recording'}, pauseReason: null});
});

test('the background pauses, and the control centre does not', async () => {
  const app = await listening();
  await setAppState('inactive');
  expect(phone.microphones).toHaveLength(1);
  await setAppState('background');
  await setAppState('active');
  expect(phone.microphones).toEqual([]);
  expect(app.getState().live.pauseReason).toBe('background');
});

test('the screen stays awake only while listening with the setting on', async () => {
  const app = await launch();
  const steps = [
    [startSession(), true],
    [pauseSession(), false],
    [startSession(), true],
    [changeSettings({keepAwake: false}), false],
    [changeSettings({keepAwake: true}), true],
    [stopSession(), false],
  ];
  for (const [action, isAwake] of steps) {
    await app.dispatch(action);
    expect(phone.isAwake).toBe(isAwake);
  }
});

describe('the 30-minute rule', () => {
  async function awayFor(ms: number) {
    const app = await listening();
    await play([0]);
    await app.dispatch(pauseSession());
    // Time paused in the foreground does not count.
    jest.advanceTimersByTime(45 * MINUTE_MS);
    const leftAt = new Date().toISOString();
    await setAppState('background');
    jest.advanceTimersByTime(ms);
    return {app, leftAt};
  }
  const returns = [
    ['on return', app => setAppState('active').then(() => app)],
    ['after a kill', app => launch(app.storage)],
  ];

  test.each(returns)('%s, 30 minutes leave the session paused', async (_, comeBack) => {
    const app = await comeBack((await awayFor(30 * MINUTE_MS)).app);
    expect(app.getState().live.session).toMatchObject({
      state: 'paused',
      endedAt: null,
      noteCount: 1,
    });
    expect(historyIds(app)).toEqual([]);
  });

  test.each(returns)('%s, any longer completes it as of leaving', async (_, comeBack) => {
    const away = await awayFor(30 * MINUTE_MS + 1);
    const app = await comeBack(away.app);
    expect(app.getState().live.session).toBeNull();
    expect(app.getState().history.sessions).toMatchObject([
      {state: 'completed', endedAt: away.leftAt},
    ]);
    expect(app.notices).toMatchObject([{kind: 'completed', cause: 'leftPaused'}]);
  });
});

test('a kill loses under five seconds, and the session plays on', async () => {
  const first = await listening();
  for (let second = 0; second < 15; second++) {
    await play([second], 1000);
    expect(
      second +
        1 -
        (first.storage.values.has('running')
          ? first.storage.json('running')[0].activeMs / 1000
          : 0),
    ).toBeLessThan(5);
  }
  const app = await launch(first.storage);
  expect(app.getState().live).toMatchObject({
    pauseReason: 'restored',
    session: {activeMs: 12_000, noteCount: 12},
  });
  expect(phone.microphones).toEqual([]);

  await app.dispatch(startSession());
  await play([-7]);
  expect(app.getState().live.recentNotes.map(({ordinal}) => ordinal)).toEqual([
    2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13,
  ]);
  await app.dispatch(stopSession());
  const {notes} = await app.dispatch(loadNotes(historyIds(app)[0]));
  expect(notes.slice(-2)).toMatchObject([
    {cents: 11, startMs: 11_000},
    {cents: -7, startMs: 12_000},
  ]);
});

test('three hours of listening stop the session, to the millisecond', async () => {
  const app = await listening();
  await play([0], 700);
  await app.dispatch(pauseSession());
  await app.dispatch(startSession());
  const minute = silence(MINUTE_MS);
  for (let count = 0; count < 179; count++) {
    hear(minute);
  }
  expect(app.notices).toEqual([]);
  hear(minute);
  expect(app.getState().history.sessions).toMatchObject([{listenedMs: MAX_LISTENED_MS}]);
  expect(app.notices).toMatchObject([{kind: 'completed', cause: 'timeLimit'}]);
  expect(phone.microphones).toEqual([]);
});

test('notes past 20,000 count but are not stored, and checkpoints do not grow', async () => {
  const first = await listening();
  const setMany = jest.spyOn(first.storage, 'setMany');
  for (let count = 0; count < 67; count++) {
    await play(Array(300).fill(20), 4000);
  }
  const sizes = setMany.mock.calls.map(([entries]) => Object.values(entries).join('').length);
  expect(sizes).toHaveLength(67);
  expect(Math.max(...sizes)).toBeLessThan(35_000);

  const app = await launch(first.storage);
  await app.dispatch(startSession());
  await play([0]);
  await app.dispatch(stopSession());
  const [session] = app.getState().history.sessions;
  expect(session).toMatchObject({noteCount: 20_101, inTuneCount: 1, sharpCount: 20_100});
  const {notes, damaged} = await app.dispatch(loadNotes(session.id));
  expect([notes.length, damaged]).toEqual([20_000, false]);
});

test('deleting all data ends the running session and leaves no key', async () => {
  const app = await launch();
  await practise(app, [0]);
  await app.dispatch(changeSettings({theme: 'light'}));
  await app.dispatch(startSession());
  await play([0]);
  scriptSoundingNote(0);
  app.dispatch(pauseSession());
  await Promise.resolve();
  expect(await app.dispatch(deleteAllData())).toBe(true);
  await setAppState('background');

  expect(app.storage.snapshot()).toEqual({});
  expect(app.getState()).toMatchObject({
    live: {session: null},
    history: {sessions: []},
    settings: {theme: 'dark'},
  });
  expect(phone.microphones).toEqual([]);
});

test('a session is opening until its microphone gives sound, and can be stopped there', async () => {
  const app = await launch();
  const phases = [];
  app.subscribe(() => phases.push(app.getState().live.phase));
  await app.dispatch(startSession());
  await play([0]);
  await app.dispatch(pauseSession());
  await app.dispatch(startSession());
  await app.dispatch(stopSession());
  expect(phases.filter((phase, index) => phase !== phases[index - 1]).join(' ')).toBe(
    'checking opening listening paused checking opening idle',
  );
  expect(phone.microphones).toEqual([]);
});

describe('a checkpoint', () => {
  test('holds the note that is sounding, and does not count it twice', async () => {
    const app = await listening();
    await play(Array(1000).fill(0));
    scriptSoundingNote(7);
    await play([], 4000);
    const afterKill = createMemoryStorage(app.storage.snapshot());
    await play([], 4000);
    await app.dispatch(stopSession());
    expect(app.getState().history.sessions).toMatchObject([{noteCount: 1001}]);

    const {live} = (await launch(afterKill)).getState();
    expect(live).toMatchObject({pauseReason: 'restored', session: {noteCount: 1001}});
    expect(live.recentNotes.at(-1)).toMatchObject({cents: 7, ordinal: 1001});
  });

  test('is taken back if that sound turns out to be no note', async () => {
    const app = await listening();
    scriptSoundingNote(7);
    await play([], 4000);
    scriptSoundingNote(null);
    await app.dispatch(stopSession());
    await settle();
    expect([...app.storage.values.keys()].filter(key => key.startsWith('notes'))).toEqual([]);
    expect((await launch(app.storage)).getState().live.session).toBeNull();
  });
});

test.each([
  ['rests of five minutes are practice', [5, 5], 10],
  ['a longer wait for the first note is not', [6, 2], 2],
  ['nor one between two notes', [1, 40, 2], 3],
  ['nor one after the last', [1, 170], 1],
])('%s, with or without a kill in it', async (_, waits, activeMinutes) => {
  for (const isKilled of [false, true]) {
    let app = await listening();
    for (const [index, minutes] of waits.entries()) {
      await play(index > 0 ? [0] : [], (minutes * MINUTE_MS) / 2);
      if (isKilled && index > 0) {
        app = await launch(app.storage);
        await app.dispatch(startSession());
      }
      await play([], (minutes * MINUTE_MS) / 2);
    }
    await app.dispatch(stopSession());
    const [{activeMs, listenedMs}] = app.getState().history.sessions;
    expect(activeMs / MINUTE_MS).toBeCloseTo(activeMinutes, 2);
    expect(listenedMs / MINUTE_MS).toBe(waits.reduce((sum, minutes) => sum + minutes));
  }
});

import {practise} from '../support/scriptedSessions';
import {DAY_MS, launch, MINUTE_MS, setAppState} from '../support/storeHarness';
import {
  addGoal,
  archiveGoal,
  deleteGoal,
  deleteSession,
  editGoal,
  leaveOut,
  reopenGoal,
  selectGoalsMetBy,
  unarchiveGoal,
  undoDelete,
} from '../../store';

const EIGHTY = {metric: 'accuracy', target: 80, noteScope: null, deadline: null};
const THREE_OF_FOUR = [0, 0, 0, 30];

const SIX_MINUTES_A_WEEK = {...EIGHTY, metric: 'weeklyMinutes', target: 6};

const statusOf = app => app.getState().goals[0].status;

async function launchWith(terms) {
  const app = await launch();
  await app.dispatch(addGoal(terms));
  return {app, id: app.getState().goals[0].id};
}

test('a session meets a goal in the write that saves it', async () => {
  const {app} = await launchWith(EIGHTY);
  const tooLow = await practise(app, THREE_OF_FOUR);
  const setMany = jest.spyOn(app.storage, 'setMany');
  const sessionId = await practise(app, [0]);
  expect(setMany).toHaveBeenCalledTimes(1);
  expect(selectGoalsMetBy(app.getState(), tooLow)).toEqual([]);
  expect(selectGoalsMetBy(app.getState(), sessionId)).toMatchObject([
    {metAt: new Date().toISOString()},
  ]);
  expect((await launch(app.storage)).getState().goals).toMatchObject([{status: 'met'}]);
});

test.each([
  ['opens', app => launch(app.storage)],
  ['returns to the front', app => setAppState('active').then(() => app)],
])('a deadline that has passed is noticed when the app %s', async (_, comeBack) => {
  const {app} = await launchWith({...EIGHTY, deadline: '2027-03-10'});
  jest.setSystemTime(Date.now() + DAY_MS);
  expect((await comeBack(app)).getState().goals).toMatchObject([{status: 'missed'}]);
});

test('midnight is noticed while the app stays open', async () => {
  const {app} = await launchWith({...EIGHTY, deadline: '2027-03-10'});
  const {today} = app.getState().app;
  jest.advanceTimersByTime(DAY_MS / 4 + 10_000);
  expect([app.getState().app.today, statusOf(app)]).toEqual([today + 1, 'missed']);
});

test('an edit reopens a missed goal, and only later sessions count', async () => {
  const {app, id} = await launchWith({...EIGHTY, deadline: '2027-03-10'});
  await practise(app, THREE_OF_FOUR);
  jest.advanceTimersByTime(DAY_MS);
  await app.dispatch(editGoal(id, {...EIGHTY, target: 8}));
  expect(statusOf(await launch(app.storage))).toBe('active');
  const next = await launch(app.storage);
  await practise(next, THREE_OF_FOUR);
  expect(statusOf(next)).toBe('met');
});

test('an edit of a goal that was met meanwhile is kept, unless it changes nothing', async () => {
  const {app, id} = await launchWith(EIGHTY);
  await practise(app, [0]);
  await app.dispatch(editGoal(id, {...EIGHTY}));
  expect(statusOf(app)).toBe('met');
  await app.dispatch(editGoal(id, {...EIGHTY, target: 90}));
  expect(app.getState().goals).toMatchObject([{status: 'active', target: 90, metAt: null}]);
});

test('a reopened goal waits for a new session', async () => {
  const {app, id} = await launchWith(EIGHTY);
  await practise(app, [0]);
  await app.dispatch(reopenGoal(id));
  const next = await launch(app.storage);
  expect(next.getState().goals).toMatchObject([{status: 'active', metAt: null}]);
  const sessionId = await practise(next, [0]);
  expect(next.getState().goals).toMatchObject([{status: 'met', metBySessionId: sessionId}]);
});

test('what is played while a goal is archived never counts, and a deleted one stays gone', async () => {
  const {app, id} = await launchWith(EIGHTY);
  await app.dispatch(archiveGoal(id));
  await practise(app, [0]);
  await app.dispatch(unarchiveGoal(id));
  const next = await launch(app.storage);
  expect(next.getState().goals).toMatchObject([{status: 'active', metAt: null}]);
  await practise(next, [0]);
  expect(statusOf(next)).toBe('met');
  await next.dispatch(deleteGoal(id));
  expect((await launch(app.storage)).getState().goals).toEqual([]);
});

describe.each([
  ['deleted', deleteSession, undoDelete],
  ['left out', id => leaveOut(id, true), id => leaveOut(id, false)],
])('when a session is %s', (_, remove, bringBack) => {
  test('the goal that it met reopens, until it is brought back', async () => {
    const {app} = await launchWith(EIGHTY);
    const sessionId = await practise(app, [0]);
    const [met] = app.getState().goals;
    await app.dispatch(remove(sessionId));
    expect(app.storage.json('goals')).toMatchObject([{status: 'active', metAt: null}]);
    await app.dispatch(bringBack(sessionId));
    expect(app.getState().goals).toEqual([met]);
  });

  test('an archived goal forgets that it was met, and stays archived', async () => {
    const {app, id} = await launchWith(EIGHTY);
    const sessionId = await practise(app, [0]);
    await app.dispatch(archiveGoal(id));
    await app.dispatch(remove(sessionId));
    expect(app.getState().goals).toMatchObject([{status: 'archived', metAt: null}]);
    await app.dispatch(bringBack(sessionId));
    expect(app.getState().goals).toMatchObject([{status: 'archived', metBySessionId: sessionId}]);
  });

  test.each([
    [3, 'active'],
    [1, 'met'],
  ])('a week that loses %d of its 7 minutes leaves a goal of 6 %s', async (minutes, status) => {
    const {app} = await launchWith(SIX_MINUTES_A_WEEK);
    const sessionId = await practise(app, [0], minutes * MINUTE_MS);
    await practise(app, [0], (4 - minutes) * MINUTE_MS);
    await practise(app, [0], 3 * MINUTE_MS);
    await app.dispatch(remove(sessionId));
    expect(statusOf(app)).toBe(status);
    await app.dispatch(bringBack(sessionId));
    expect(statusOf(app)).toBe('met');
  });
});

test('one note and a long silence are no practice', async () => {
  const {app} = await launchWith(SIX_MINUTES_A_WEEK);
  await practise(app, [0], 10 * MINUTE_MS);
  expect(statusOf(app)).toBe('active');
});

describe('with the clock a year ahead', () => {
  async function whileAhead(act: () => Promise<unknown>) {
    const now = Date.now();
    jest.setSystemTime(now + 365 * DAY_MS);
    await act();
    jest.setSystemTime(now + MINUTE_MS);
  }

  test('a session meets no goal that is made after it', async () => {
    const first = await launch();
    await whileAhead(() => practise(first, [0]));
    const second = await launch(first.storage);
    await second.dispatch(addGoal(EIGHTY));
    const third = await launch(first.storage);
    expect(statusOf(third)).toBe('active');
    await practise(third, [0]);
    expect(statusOf(third)).toBe('met');
  });

  test('a goal is met by a session that is played after it', async () => {
    const first = await launch();
    await whileAhead(() => first.dispatch(addGoal(EIGHTY)));
    const second = await launch(first.storage);
    await practise(second, [0]);
    expect(statusOf(second)).toBe('met');
  });
});

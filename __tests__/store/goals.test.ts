import {practise} from '../support/scriptedSessions';
import {DAY_MS, launch, setAppState} from '../support/storeHarness';
import {
  addGoal,
  archiveGoal,
  deleteGoal,
  deleteSession,
  editGoal,
  selectGoalsMetBy,
  unarchiveGoal,
  undoDelete,
} from '../../store';

const EIGHTY = {metric: 'accuracy', target: 80, noteScope: null, deadline: null};
const THREE_OF_FOUR = [0, 0, 0, 30];

async function launchWith(terms) {
  const app = await launch();
  await app.dispatch(addGoal(terms));
  return {app, id: app.getState().goals[0].id};
}

test('a session meets a goal in the write that saves it, and for good', async () => {
  const {app} = await launchWith(EIGHTY);
  const tooLow = await practise(app, THREE_OF_FOUR);
  const setMany = jest.spyOn(app.storage, 'setMany');
  const sessionId = await practise(app, [0]);
  expect(setMany).toHaveBeenCalledTimes(1);
  expect(selectGoalsMetBy(app.getState(), tooLow)).toEqual([]);
  expect(selectGoalsMetBy(app.getState(), sessionId)).toMatchObject([
    {metAt: new Date().toISOString()},
  ]);

  await app.dispatch(deleteSession(sessionId));
  expect((await launch(app.storage)).getState().goals).toMatchObject([{status: 'met'}]);
});

test.each([
  ['opens', app => launch(app.storage)],
  ['returns to the front', app => setAppState('active').then(() => app)],
])('a deadline that has passed is noticed when the app %s', async (_, comeBack) => {
  const {app} = await launchWith({...EIGHTY, deadline: '2027-03-10'});
  jest.advanceTimersByTime(DAY_MS);
  expect((await comeBack(app)).getState().goals).toMatchObject([{status: 'missed'}]);
});

test('an edit reopens a missed goal, and judges its sessions again', async () => {
  const {app, id} = await launchWith({...EIGHTY, deadline: '2027-03-10'});
  jest.advanceTimersByTime(DAY_MS);
  await practise(app, THREE_OF_FOUR);
  await app.dispatch(editGoal(id, EIGHTY));
  expect(app.getState().goals).toMatchObject([{status: 'active'}]);
  await app.dispatch(editGoal(id, {...EIGHTY, target: 75}));
  await app.dispatch(editGoal(id, {...EIGHTY, target: 99}));
  expect(app.getState().goals).toMatchObject([{status: 'met', target: 75}]);
});

test('a goal is not judged while it is archived, and a deleted one stays gone', async () => {
  const {app, id} = await launchWith(EIGHTY);
  await app.dispatch(archiveGoal(id));
  await practise(app, [0]);
  expect(app.getState().goals).toMatchObject([{status: 'archived', metAt: null}]);
  await app.dispatch(unarchiveGoal(id));
  expect(app.getState().goals).toMatchObject([{status: 'met'}]);
  await app.dispatch(deleteGoal(id));
  expect((await launch(app.storage)).getState().goals).toEqual([]);
});

test('a session that Undo brings back meets the goals that it would have met', async () => {
  const {app, id} = await launchWith(EIGHTY);
  const sessionId = await practise(app, THREE_OF_FOUR);
  await app.dispatch(deleteSession(sessionId));
  await app.dispatch(editGoal(id, {...EIGHTY, target: 75}));
  await app.dispatch(undoDelete(sessionId));
  expect(app.getState().goals).toMatchObject([{status: 'met', metBySessionId: sessionId}]);
});

import {interrupt, launch, MINUTE_MS, phone, setAppState, settle} from '../support/storeHarness';
import {allowMicrophone, dismissPermission, startSession} from '../../store';

async function tapStartWith(access: string) {
  const app = await launch();
  phone.access = access;
  app.dispatch(startSession());
  app.dispatch(startSession());
  await settle();
  return app;
}

async function answerPrompt(answer: string) {
  phone.answerPrompt(answer);
  await settle();
}

function expectListening(app) {
  expect(app.getState().live).toMatchObject({
    phase: 'opening',
    access: 'granted',
    session: {state: 'recording'},
  });
  expect(phone.microphones).toHaveLength(1);
}

test('the permission screen and one prompt appear at once', async () => {
  const app = await tapStartWith('undetermined');
  expect(app.getState().live).toMatchObject({
    phase: 'prompting',
    access: 'undetermined',
    session: null,
  });
  expect(phone.prompts).toBe(1);
});

test.each([
  ['inactive', 'answer', 'active'],
  ['inactive', 'active', 'answer'],
  ['background', 'answer', 'active'],
  ['background', 'active', 'answer'],
])('allowing starts the session: %s, %s, %s', async (...events) => {
  const app = await tapStartWith('undetermined');
  for (const event of events) {
    await (event === 'answer' ? answerPrompt('granted') : setAppState(event));
  }
  expectListening(app);
});

test('the microphone never opens in the background', async () => {
  await tapStartWith('undetermined');
  await setAppState('background');
  await answerPrompt('granted');
  expect(phone.microphones).toEqual([]);
});

test.each(['denied', 'undetermined'])(
  'a refusal that leaves access %s is not nagged',
  async answer => {
    const app = await tapStartWith('undetermined');
    await setAppState('background');
    await answerPrompt(answer);
    await setAppState('active');
    expect(app.getState().live).toMatchObject({phase: 'asking', access: answer, session: null});
    expect(phone).toMatchObject({prompts: 1, settingsOpened: 0});
  },
);

test('once denied, the button opens the settings, and access given there starts the session', async () => {
  const app = await tapStartWith('denied');
  expect(phone).toMatchObject({prompts: 0, settingsOpened: 0});
  await app.dispatch(allowMicrophone());
  expect(phone.settingsOpened).toBe(1);
  await setAppState('background');
  phone.access = 'granted';
  await setAppState('active');
  expectListening(app);
});

test('leaving the permission screen gives up that Start, but not the next', async () => {
  const app = await tapStartWith('undetermined');
  app.dispatch(dismissPermission());
  await answerPrompt('granted');
  expect(phone.microphones).toEqual([]);
  await app.dispatch(startSession());
  expectListening(app);
});

test('revoking pauses and asks again; the same session then goes on', async () => {
  const app = await tapStartWith('granted');
  const {id} = app.getState().live.session;
  phone.access = 'denied';
  await interrupt('revoked');
  expect(app.getState().live).toMatchObject({
    phase: 'asking',
    access: 'denied',
    pauseReason: 'revoked',
  });
  phone.access = 'granted';
  await app.dispatch(allowMicrophone());
  expectListening(app);
  expect(app.getState().live.session.id).toBe(id);
});

test('a session that ended while the player was in the settings does not start another', async () => {
  const app = await tapStartWith('granted');
  phone.access = 'denied';
  await interrupt('revoked');
  await setAppState('background');
  jest.advanceTimersByTime(31 * MINUTE_MS);
  phone.access = 'granted';
  await setAppState('active');
  expect(app.getState().live).toMatchObject({phase: 'idle', session: null});
});

import {hear, launch, settle, silence} from '../support/storeHarness';
import {SAMPLE_RATE_HZ} from '../../pitch';
import {
  changeSettings,
  loadNotes,
  pauseSession,
  startSession,
  stopSession,
  subscribeToReadings,
} from '../../store';

// These run the real engine; the other store tests script it.

const sine = (hz: number, ms: number) =>
  silence(ms).map((_, index) => 8000 * Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE_HZ));

function hearInChunks(samples: Int16Array, size = 512) {
  for (let at = 0; at < samples.length; at += size) {
    hear(samples.subarray(at, at + size));
  }
}

test('the note sounding at Pause and at Stop counts, timed by the sound alone', async () => {
  const app = await launch();
  await app.dispatch(startSession());
  hearInChunks(silence(1000));
  hearInChunks(sine(440, 500));
  await app.dispatch(pauseSession());
  jest.setSystemTime(new Date(2020, 0, 1));
  await app.dispatch(startSession());
  hearInChunks(silence(500));
  hearInChunks(sine(449, 500));
  await app.dispatch(stopSession());

  const [session] = app.getState().history.sessions;
  expect(session).toMatchObject({activeMs: 2500, noteCount: 2, inTuneCount: 1, sharpCount: 1});
  expect(Math.abs(session.soundingMs - 1000)).toBeLessThan(100);
  const {notes} = await app.dispatch(loadNotes(session.id));
  expect(notes.map(({startMs}) => Math.round(startMs / 100))).toEqual([10, 20]);
});

test('a session keeps its own tolerance and A4, also after a pause', async () => {
  const app = await launch();
  await app.dispatch(startSession());
  await app.dispatch(changeSettings({a4Hz: 446, toleranceCents: 25}));
  await app.dispatch(pauseSession());
  await app.dispatch(startSession());
  hearInChunks(sine(444, 500));
  await app.dispatch(stopSession());

  const [session] = app.getState().history.sessions;
  expect(session).toMatchObject({a4Hz: 440, toleranceCents: 10, inTuneCount: 0});
  expect(session.meanSignedCents).toBeCloseTo(15.7, 0);
});

test('a held note changes Redux once a second, not once a hop', async () => {
  const app = await launch();
  await app.dispatch(startSession());
  const seconds = [];
  app.subscribe(() => seconds.push(Math.floor(app.getState().live.session.listenedMs / 1000)));
  hearInChunks(sine(440, 3500));
  expect(seconds).toEqual([0, 1, 2, 3]);
});

test('a backlog shows only its newest reading, and loses no note', async () => {
  const app = await launch();
  const readings = [];
  const unsubscribe = subscribeToReadings(reading => readings.push(reading));
  await app.dispatch(startSession());
  hear(Int16Array.from([440, 494, 523, 587].flatMap(hz => [...sine(hz, 300)])));
  await app.dispatch(pauseSession());
  unsubscribe();

  expect(readings).toMatchObject([{kind: 'pitch', midi: 74}, {kind: 'silent'}]);
  expect(app.getState().live.recentNotes.map(({midi}) => midi)).toEqual([69, 71, 72, 74]);
});

test('a note held for 14 seconds survives a kill, at most 5 seconds short', async () => {
  const first = await launch();
  await first.dispatch(startSession());
  hearInChunks(sine(440, 14_000));
  await settle();
  const {live} = (await launch(first.storage)).getState();
  expect(live).toMatchObject({phase: 'paused', session: {noteCount: 1}, recentNotes: [{midi: 69}]});
  expect(live.recentNotes[0].durationMs).toBeGreaterThan(9000);
});

test("a phone's make-up gain lets a note at −56 dBFS be scored", async () => {
  const app = await launch();
  await app.dispatch(startSession());
  hearInChunks(silence(500));
  hearInChunks(sine(440, 1000).map(sample => sample / 110));
  await app.dispatch(stopSession());
  expect(app.getState().history.sessions).toMatchObject([{noteCount: 1}]);
});

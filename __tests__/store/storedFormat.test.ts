import fc from 'fast-check';
import {play} from '../support/scriptedSessions';
import {launch, MINUTE_MS} from '../support/storeHarness';
import {createMemoryStorage} from '../support/memoryStorage';
import {noteOf, sessionOf, shortHistory} from '../support/storedSessions';
import example from '../fixtures/format-1.json';
import formatTwo from '../fixtures/format-2.json';
import currentExample from '../fixtures/format-3.json';
import {HIGHEST_MIDI, LOWEST_MIDI} from '../../pitch';
import {figuresOf} from '../../practice/analysis/figures';
import {conclusionOf} from '../../practice/sessions/conclude';
import {concludeSession} from '../../synth/concludeSession';
import {MAX_LISTENED_MS, MAX_STORED_NOTES} from '../../practice/sessions/session';
import {finish} from '../../practice/steps';
import {deleteSession, labelSession, loadNotes, startSession, undoDelete} from '../../store';
import {MOST_LINE_BYTES} from '../../store/backup/backupFormat';
import {Database} from '../../store/storage/Database';
import {sessionFormat} from '../../store/storage/sessionFormat';
import {writeHistory} from '../../dev/writeHistory';

const exampleStorage = (values: object = example) =>
  createMemoryStorage(
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])),
  );

async function opened(storage) {
  const database = new Database(storage);
  await database.loadFirstPart();
  await database.loadHistory();
  return {database, records: database.takeLoaded()};
}

describe('the stored example', () => {
  test.each([
    [1, example],
    [2, formatTwo],
    [3, currentExample],
  ])('of format %d opens', async (_, values) => {
    jest.setSystemTime(new Date('2027-03-10T18:10:00Z'));
    const app = await launch(exampleStorage(values));
    expect(app.getState()).toMatchObject({
      app: {storageProblem: null},
      settings: {toleranceCents: 12, a4Hz: 442, language: 'de'},
      goals: [{metric: 'accuracy', status: 'met'}, {noteScope: {minMidi: 81, maxMidi: 88}}],
      history: {
        sessions: [
          {label: 'Kreutzer 2', noteCount: 3, inTuneCount: 2, meanSignedCents: 4, meanAbsCents: 7},
        ],
      },
      live: {session: {state: 'paused', activeMs: 4005}, recentNotes: [{midi: 62, cents: -1.2}]},
    });
    const {notes} = await app.dispatch(loadNotes(example.sessions[0].id));
    expect(notes[1]).toMatchObject({
      startMs: 1650,
      durationMs: 380,
      midi: 73,
      cents: 14.5,
      confidence: 0.96,
    });
    expect([...app.storage.values.keys()]).not.toContain(`notes:${example.deleted[0].id}`);
  });

  test('of format 3 is what the app writes', async () => {
    const {database: source, records} = await opened(exampleStorage(currentExample));
    const storage = createMemoryStorage();
    const {database: copy} = await opened(storage);
    copy.follow(records);
    for (const record of [...records.sessions, ...records.checkpoints, ...records.deletions]) {
      copy.notes.write(record.id, (await source.notes.read(record)).notes);
    }
    await copy.flush();
    expect(
      Object.fromEntries([...storage.values.keys()].map(key => [key, storage.json(key)])),
    ).toEqual(currentExample);
  });
});

test('any session and its notes come back exactly', async () => {
  const note = fc.record(
    {
      startMs: fc.nat(MAX_LISTENED_MS),
      durationMs: fc.integer({min: 80, max: 60_000}),
      midi: fc.integer({min: LOWEST_MIDI, max: HIGHEST_MIDI}),
      cents: fc.integer({min: -500, max: 500}).map(tenths => tenths / 10),
      confidence: fc.nat(100).map(percent => percent / 100),
      landedCents: fc.integer({min: -1500, max: 1500}).map(tenths => tenths / 10),
      settleMs: fc.nat(2000),
      partnerCents: fc.integer({min: -2400, max: 2400}),
    },
    {requiredKeys: ['startMs', 'durationMs', 'midi', 'cents', 'confidence']},
  );
  const notesArbitrary = fc.array(note, {minLength: 1, maxLength: 2100, size: 'max'});
  await fc.assert(
    fc.asyncProperty(
      notesArbitrary,
      fc.string({unit: 'binary', maxLength: 60}),
      async (notes, label) => {
        const session = concludeSession(
          sessionOf('one', new Date(2027, 0, 1), notes, {label}),
          notes,
        );
        const storage = createMemoryStorage();
        await writeHistory(storage, [{session, notes}]);
        const {database, records} = await opened(storage);
        expect(records.sessions).toEqual([session]);
        expect(await database.notes.read(session)).toEqual({notes, damaged: false});
      },
    ),
    {seed: 1, numRuns: 25, endOnFailure: true},
  );
});

test('whatever a key holds, the app opens and leaves it as it is', async () => {
  const key = fc.constantFrom('settings', 'goals', 'sessions', 'running', 'deleted');
  await fc.assert(
    fc.asyncProperty(key, fc.oneof(fc.json(), fc.string()), async (name, text) => {
      const storage = exampleStorage();
      storage.values.set(name, text);
      const app = await launch(storage);
      expect(app.getState()).toMatchObject({app: {ready: true}, history: {loaded: true}});
      // An empty list is no damage, and may be added to.
      expect(text === '[]' || storage.values.get(name) === text).toBe(true);
    }),
    {seed: 2, numRuns: 200},
  );
});

test('a change rewrites one page, and order survives Undo across pages', async () => {
  const storage = createMemoryStorage();
  const history = shortHistory(1150);
  await writeHistory(storage, history);
  const app = await launch(storage);
  const setMany = jest.spyOn(storage, 'setMany');
  await app.dispatch(labelSession('s1001', '  Bach   Partita '));
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([['sessions:100']]);

  await app.dispatch(deleteSession('s5'));
  await app.dispatch(undoDelete());
  history[1001].session.label = 'Bach Partita';
  expect((await launch(storage)).getState().history.sessions).toEqual(
    history.map(({session}) => session),
  );
});

test('sessions that are left running, and completed at the next launch, share a page', async () => {
  let app = await launch();
  for (let day = 0; day < 3; day++) {
    await app.dispatch(startSession());
    await play([0], 4000);
    jest.advanceTimersByTime(31 * MINUTE_MS);
    app = await launch(app.storage);
  }
  expect(app.storage.json('sessions')).toHaveLength(3);
});

test('no value exceeds 1 MB with the largest sessions', async () => {
  const noteTotals = Array.from({length: HIGHEST_MIDI - LOWEST_MIDI + 1}, (_, index) => ({
    midi: LOWEST_MIDI + index,
    count: 135_000,
    inTuneCount: 135_000,
    sumCents: -6_749_999.9,
    sumAbsCents: 6_749_999.9,
    sumSquaredCents: 337_499_999.99,
  }));
  const everyLeap = Array.from({length: MAX_STORED_NOTES}, (_, index) =>
    noteOf(LOWEST_MIDI + (((index * index) % 97) % 46), (index % 997) / 10 - 49.9, 500 * index),
  );
  const {session, analysis} = finish(conclusionOf(sessionOf('', new Date(), everyLeap), everyLeap));
  // The most that recognition keeps: 24 pieces, 200 spans and 6,000 characters of trace.
  const played = {
    pieceId: 'x'.repeat(50),
    spans: Array(9).fill({fromMs: MAX_LISTENED_MS, toMs: MAX_LISTENED_MS}),
    figures: figuresOf(analysis, analysis.notes),
    tries: 1000,
    trace: '\u0080'.repeat(250),
  };
  // JSON spells each of these characters with six bytes.
  const largest = sessionOf('', new Date(), [], {
    noteTotals,
    digest: session.digest,
    pieces: Array(24).fill(played),
    label: '\u0001'.repeat(60),
    activeMs: MAX_LISTENED_MS,
  });
  expect(Buffer.byteLength(JSON.stringify(sessionFormat.pack(largest)))).toBeLessThan(
    MOST_LINE_BYTES,
  );
  const notes = Array(MAX_STORED_NOTES).fill({
    ...noteOf(100, -49.9, MAX_LISTENED_MS),
    durationMs: MAX_LISTENED_MS,
    landedCents: -149.9,
    settleMs: 10_000,
    partnerCents: -2399.9,
  });
  const storage = createMemoryStorage();
  await writeHistory(
    storage,
    Array.from({length: 120}, (_, index) => ({
      session: {...largest, id: String(index).padStart(36, '0')},
      notes: index === 0 ? notes : [],
    })),
  );
  expect((await opened(storage)).records.sessions).toHaveLength(120);
  expect(
    Math.max(...[...storage.values.values()].map(text => Buffer.byteLength(text))),
  ).toBeLessThan(1_000_000);
});

import {range, shuffler} from 'd3-array';
import fc from 'fast-check';
import {writeHistory} from '../../dev/writeHistory';
import {Database} from '../../store/storage/Database';
import {createRandom} from '../../synth/random';
import {createMemoryStorage} from '../support/memoryStorage';
import {noteOf, sessionOf, storageWith} from '../support/storedSessions';

const DAILY = range(800).map(day => {
  const notes = [noteOf(69, 3)];
  return {session: sessionOf(`s${day}`, new Date(2024, 0, 1 + day, 18), notes), notes};
});

/** Checks each batch's claim, and gives how many days were whole before the last page was read. */
async function daysWholeEarly(storage) {
  const database = new Database(storage);
  const loaded = new Set<string>();
  const take = () => database.takeLoaded().sessions.forEach(({id}) => loaded.add(id));
  let claimed = [];
  await database.loadFirstPart();
  await database.loadHistory(() => {
    take();
    claimed = DAILY.filter(({session}) => session.localDay > database.lastUnreadDay);
    expect(claimed.filter(({session}) => !loaded.has(session.id))).toEqual([]);
  });
  take();
  expect([loaded.size, database.problem()]).toEqual([DAILY.length, null]);
  return claimed.length;
}

test.each([
  ['played', DAILY],
  ['upgraded, the newest first', [...DAILY].reverse()],
  ['restored under later ones', [...DAILY.slice(700), ...DAILY.slice(0, 700)]],
])('the last half year of sessions that were %s is whole before the rest', async (_, history) => {
  expect(await daysWholeEarly(await storageWith(history))).toBeGreaterThan(180);
});

test('in whatever order and sittings they were written, no day is called whole too soon', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(DAILY.length), async (seed, cut) => {
      const weeks = range(0, DAILY.length, 7).map(from => DAILY.slice(from, from + 7));
      const history = shuffler(createRandom(seed))(weeks).flat();
      const storage = createMemoryStorage();
      await writeHistory(storage, history.slice(0, cut));
      await writeHistory(storage, history.slice(cut));
      await daysWholeEarly(storage);
    }),
    {seed: 1, numRuns: 8},
  ));

test.each(['{"pageCount":', '{"pageCount":500,"lastDays":[]}'])(
  'with the index %s every page is awaited, until the next save mends it',
  async text => {
    const storage = await storageWith(DAILY);
    storage.values.set('pageDays', text);
    expect(await daysWholeEarly(storage)).toBe(0);
    await writeHistory(storage, DAILY.slice(-1));
    expect(await daysWholeEarly(storage)).toBeGreaterThan(180);
  },
);

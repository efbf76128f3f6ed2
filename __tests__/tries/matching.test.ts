import fc from 'fast-check';
import {finish} from '../../practice/steps';
import {createTryTracker, REST_MS, triesOf} from '../../practice/tries';
import {MESSY, PRACTISERS, simulatePractice} from '../../synth/practiser';
import {simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';
import {tryRatesOf} from '../../synth/tryRates';
import {played} from '../support/takes';

const TUNE = '67 71 74 72 71 69 66 62 64 66 67 79';
const OTHER = '67 69 71 67 74 73 74 78 76 72 71 69';
const SCALE = '55 57 59 60 62 64 66 67';

const spansOf = notes =>
  finish(triesOf(notes, 10))
    .passages.map(tries => tries.map(({fromNote, toNote}) => `${fromNote}-${toNote}`).join(' '))
    .join(', ');

/** What Live is told in each rest. */
function resultsOf(notes) {
  const tracker = createTryTracker(10);
  return notes.flatMap((note, index) => {
    tracker.add(note);
    const gapMs = (notes[index + 1]?.startMs ?? Infinity) - note.startMs - note.durationMs;
    return gapMs >= REST_MS ? [tracker.atRest()] : [];
  });
}

test.each([
  ['a plain repeat', `${TUNE} | ${TUNE}`, '0-12 12-24'],
  ['a wrong note', `${TUNE} | ${TUNE.replace('72', '73')}`, '0-12 12-24'],
  ['a wrong first note', `${TUNE} | ${TUNE.replace('67', '69')}`, '0-12 12-24'],
  ['a wrong last note', `${TUNE} | ${TUNE.replace('79', '77')}`, '0-12 12-24'],
  ['a missed note and an extra one', `${TUNE} | 67 71 74 71 69 81 66 62 64 66 67 79`, '0-12 12-24'],
  ['strokes added on one note', `${TUNE} | ${TUNE.replace('74', '74 74 74')}`, '0-12 12-26'],
  ['a halt', `${TUNE} | ${TUNE.replace('66', ': 66')}`, '0-12 12-24'],
  ['a restart in the middle', `${TUNE} | ${TUNE.replace('62', '62 : 71 69 66 62')}`, '0-12 12-28'],
  ['a restart in the first try', `${TUNE.replace('62', '62 69 66 62')} | ${TUNE}`, '0-15 15-27'],
  ['a false start', `${TUNE} | 67 71 74 72 ${TUNE}`, '0-12 12-28'],
  ['a try that is given up', `${TUNE} | ${TUNE.slice(0, -6)} : ${TUNE}`, '0-12 12-22 22-34'],
  ['a loop with no rest', `${TUNE} ${TUNE} ${TUNE} ${TUNE}`, '0-12 12-24 24-36 36-48'],
  ['other music between', `${TUNE} | ${OTHER} | ${TUNE} | ${OTHER}`, '0-12 24-36, 12-24 36-48'],
  ['a phrase that returns after a breath', `${TUNE} , ${OTHER} , ${TUNE}`, '0-12 24-36'],
  ['three notes of a shift', '81 83 86 | 81 83 86 | 81 83 86', '0-3 3-6 6-9'],
  [
    'notes that fall on either side of a quarter tone',
    `${SCALE} | 55 56+45 58+48 60-45 62 63+40 66 67`,
    '0-8 8-16',
  ],
])('tries are found through %s', (_, text, spans) => {
  expect(spansOf(played(text))).toBe(spans);
});

test.each([
  ['two tunes', `${TUNE} | ${OTHER}`],
  ['a scale in another key', `${SCALE} | 57 59 61 62 64 66 68 69`],
  ['tuning', '69 62 69 76 62 55 | 69 62 69 76 62 55'],
  ['a trill', '71 72 71 72 71 72 71 72 71 72 71 72 71 72 71 72'],
  ['one note again and again', '71 | 71 | 71 | 71'],
])('%s is no repeat', (_, text) => {
  expect(spansOf(played(text))).toBe('');
});

test('a try at a third of the tempo is the same passage', () => {
  const slow = played(TUNE, 1200).map(note => ({...note, startMs: note.startMs + 9000}));
  expect(spansOf([...played(TUNE), ...slow])).toBe('0-12 12-24');
});

test('a beginner who stops after every note rests only between the tries', () => {
  const notes = played(`${TUNE} | | ${TUNE} | | ${TUNE}`, 2200);
  const halting = notes.map(note => ({...note, durationMs: 1000}));
  expect(spansOf(halting).split(' ')).toHaveLength(3);
  expect(resultsOf(halting).at(-1)).toMatchObject({number: 3});
});

test('a passage is known again after 5,000 other notes', () => {
  const between = simulateNotes(createRandom(1), {noteCount: 5000});
  const from = (notes, fromMs) => notes.map(note => ({...note, startMs: note.startMs + fromMs}));
  const notes = [...played(TUNE), ...from(between, 9000), ...from(played(TUNE), 9_000_000)];
  expect(spansOf(notes)).toBe('0-12 5012-5024');
});

describe('in each rest', () => {
  const offBy = cents => TUNE.replace(/\d+/g, midi => `${midi}${cents}`);

  test('the try stands beside the last three', () => {
    const results = resultsOf(played(['-13', '+9', '-4', '+5', '-20'].map(offBy).join(' | ')));
    expect(results).toEqual([
      null,
      {number: 2, centsOff: 9, earlierCentsOff: [13], change: 'closer', isInTune: true},
      {number: 3, centsOff: 4, earlierCentsOff: [13, 9], change: 'closer', isInTune: true},
      {number: 4, centsOff: 5, earlierCentsOff: [13, 9, 4], change: 'same', isInTune: true},
      {number: 5, centsOff: 20, earlierCentsOff: [9, 4, 5], change: 'further', isInTune: false},
    ]);
  });

  test('new music gives nothing, though a try came before it', () => {
    expect(resultsOf(played(`${TUNE} | ${TUNE} | ${OTHER}`))[2]).toBeNull();
  });

  test('a few notes are compared with those same notes of the whole', () => {
    const whole = `${OTHER} 67-30 71-30 74-30 72-30 71-30 69-30 66-30 62 64 66 67 79`;
    const results = resultsOf(played(`${whole} | ${whole} | 67 71 74 72 71 69 66 | ${whole}`));
    expect(results[2]).toMatchObject({number: 3, centsOff: 0, earlierCentsOff: [30, 30]});
    expect(results[3]).toMatchObject({number: 3, centsOff: 9, earlierCentsOff: [9, 9]});
  });

  test('asking twice changes nothing', () => {
    const tracker = createTryTracker(10);
    played(`${TUNE} | ${TUNE}`).forEach(tracker.add);
    expect([tracker.atRest()?.number, tracker.atRest()?.number]).toEqual([2, 2]);
  });

  test('the last result is the last try of the Summary', () => {
    fc.assert(
      fc.property(fc.nat(), seed => {
        const {notes} = simulatePractice(createRandom(seed), {...MESSY, passageCount: 2});
        const last = finish(triesOf(notes, 10))
          .passages.flat()
          .find(({toNote}) => toNote === notes.length);
        const result = resultsOf(notes).at(-1);
        expect([result?.number, result?.centsOff]).toEqual([last?.number, last?.centsOff]);
      }),
      {seed: 1, numRuns: 60},
    );
  });
});

test('any notes give tries in order, and places that hold each note once', () => {
  const word = fc.oneof(
    {weight: 8, arbitrary: fc.constantFrom('67', '69', '71', '72-49', '74')},
    fc.constantFrom('|', ':', ',', TUNE, SCALE),
  );
  fc.assert(
    fc.property(fc.array(word, {minLength: 1, maxLength: 200, size: 'max'}), words => {
      const notes = played(words.join(' '));
      const {passages, places} = finish(triesOf(notes, 10));
      const isSound = ({fromNote, toNote, centsOff}, index, tries) =>
        fromNote >= (tries[index - 1]?.toNote ?? 0) &&
        fromNote < toNote &&
        toNote <= notes.length &&
        centsOff >= 0;
      expect(passages.filter(tries => tries.length < 2 || !tries.every(isSound))).toEqual([]);
      expect(new Set(places.flat()).size).toBe(places.flat().length);
    }),
    {seed: 1, numRuns: 150},
  );
});

test.each(Object.entries(PRACTISERS).filter(([, practiser]) => practiser !== MESSY))(
  'for a player who %s, 95 %% of repeats are matched',
  (_, practiser) => {
    expect(tryRatesOf(practiser, 15, 5000).matchedShare).toBeGreaterThanOrEqual(0.95);
  },
);

test('under 2 % of the matches of all those players are false', () => {
  const shares = Object.values(PRACTISERS).map(player => tryRatesOf(player, 15, 6000).falseShare);
  expect(shares.reduce((sum, share) => sum + share) / shares.length).toBeLessThan(0.02);
});

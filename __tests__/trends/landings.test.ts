import * as v from 'valibot';
import {findingSentences} from '../../format/findings';
import {changeInWords, subjectInWords, verdictInWords} from '../../format/trends';
import {digestSchema, packDigest} from '../../practice/analysis';
import {concludeSession} from '../../synth/concludeSession';
import {finish} from '../../practice/steps';
import {trendsOf} from '../../practice/trends';
import {gainsSinceLastTime} from '../../practice/trends/lastTime';
import {noteReportOf} from '../../practice/trends/noteReport';
import {verdictOfSubject} from '../../practice/trends/subjectVerdict';
import {playedSession} from '../../synth/playedSession';
import {heardNote} from '../../synth/player';
import {english} from '../support/practiceHistories';

/** G5 is reached once by a leap from B4, and twice by step. */
const PHRASE = [69, 71, 79, 78, 79, 81, 79, 78, 76, 74, 73, 71];

/** Each day's `missOf(place in the phrase, try)` is how far the finger lands from where it ends. */
const sessionsOf = (...days) =>
  days.map((missOf, day) => {
    const notes = Array.from({length: 8 * PHRASE.length}, (_, at) => {
      const place = at % PHRASE.length;
      const note = heardNote(PHRASE[place], 2 * Math.sin(at + day), 600 * at, 580);
      return {...note, landedCents: note.cents + missOf(place, Math.floor(at / PHRASE.length))};
    });
    return concludeSession(playedSession(notes, {start: new Date(2026, 0, 5 + day, 8)}), notes);
  });

function toldOf(sessions) {
  const last = sessions.at(-1);
  const trends = finish(
    trendsOf(sessions, [], {range: 'all', pieceId: null, today: last.localDay}),
  );
  const {changes, advice, rows} = finish(noteReportOf(trends));
  const line = change =>
    `${subjectInWords(change.subject, rows, english)}: ${changeInWords(change, english)}`;
  return {
    summary: gainsSinceLastTime(last, sessions).map(line),
    changed: changes.map(line),
    charts: changes.map(
      ({subject}) =>
        verdictInWords(finish(verdictOfSubject(trends, subject, 10)), trends.today, english).title,
    ),
    advice: advice.map(finding => findingSentences(finding, english).observation),
  };
}

const clean = () => 0;
const shortLeap = place => (place === 2 ? -30 : 0);
const anywhere = (place, attempt) => ((place + attempt) % 2 ? 30 : -30);

test.each([
  ['Landing on G5 from B4', shortLeap],
  ['Landing on F♯5', place => (PHRASE[place] === 78 ? 30 : 0)],
  ['Landing your fingers', anywhere],
])('“%s” is fixed in the next Summary, under What changed and on its chart', (name, fault) => {
  const lines = [`${name}: fixed`];
  expect(toldOf(sessionsOf(fault, clean))).toEqual({
    summary: lines,
    changed: lines,
    charts: ['Fixed'],
    advice: [],
  });
});

test('a landing that stays bad is advised on', () => {
  expect(toldOf(sessionsOf(shortLeap, shortLeap, shortLeap))).toEqual({
    summary: [],
    changed: ['Landing on G5 from B4: still flat'],
    charts: ['Still flat'],
    advice: ['B4 → G5 lands 29 cents flat before you correct it (8 of 8).'],
  });
});

test('misses to either side do not cancel', () => {
  expect(toldOf(sessionsOf(anywhere, anywhere)).changed).toEqual([
    'Landing your fingers: still off',
  ]);
  const spread = (place, attempt) => (place === 2 ? anywhere(place, attempt) : 0);
  expect(JSON.stringify(toldOf(sessionsOf(shortLeap, spread)))).not.toMatch(/fixed|better/i);
});

test('a landing that came back is not fixed', () => {
  expect(toldOf(sessionsOf(shortLeap, clean, clean, clean, clean, shortLeap)).changed).toEqual([
    'Landing on G5 from B4: still flat',
  ]);
});

test('what follows a landing up survives being stored', () => {
  const [{digest}] = sessionsOf(shortLeap);
  const stored = v.parse(digestSchema, JSON.parse(JSON.stringify(packDigest(digest))));
  expect([stored.named, stored.landedSums['71,79']]).toEqual([
    digest.named,
    digest.landedSums['71,79'],
  ]);
});

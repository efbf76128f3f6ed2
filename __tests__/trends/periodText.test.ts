import {periodTextOf} from '../../format/periodText';
import {createWords} from '../../format/words';
import {DEFAULT_SETTINGS, LANGUAGES} from '../../practice/sessions/settings';
import {finish} from '../../practice/steps';
import {noteReportOf} from '../../practice/trends/noteReport';
import {piecesIn} from '../../synth/progress';
import {times} from '../../synth/stories';
import {C_SHARP_5, english, leaning, off, played, trendsOver} from '../support/practiceHistories';

function textOf(sessions, filter = {}, words = english) {
  const trends = trendsOver(sessions, 0, filter);
  return periodTextOf(trends, finish(noteReportOf(trends)), piecesIn(sessions), words).replaceAll(
    '\u00a0',
    ' ',
  );
}

const twoPieces = played(
  times(40, day =>
    leaning(
      {[C_SHARP_5]: day < 20 ? -18 : -3, 64: 15},
      {piece: day % 4 || day > 30 ? 'Kreutzer 2' : 'For Anna', scatterCents: 0, activeMs: 600_000},
    ),
  ),
);

test('it tells the days, the verdict, what to practise, what changed and each piece', () => {
  const [heading, verdict, advice, changed, pieces] = textOf(twoPieces).split('\n\n');
  expect(heading).toBe('Violin practice, 5 Jan 2026 – 13 Feb 2026\n40 days · 6 h 40 min');
  expect(verdict).toMatch(/^Improv.*\nOn the same music, your notes are \d+ % closer/);
  expect(advice).toMatch(/^What to practise\n• .*E4/);
  expect(changed).toBe(
    'What changed\n• C♯5: −18 → −3 cents, fixed\n• E4: +15 → +15 cents, still sharp',
  );
  expect(pieces).toMatch(/\n• Kreutzer 2 \(since 6 Jan.*\): \d+ → \d+ % in tune/);
  expect(pieces).toMatch(/\n• For Anna \(5 Jan.* – 2 Feb.*\): \d+ → \d+ % in tune/);
});

test('it says which filters are on', () => {
  const text = textOf(twoPieces, {range: 30, pieceId: 'For Anna'});
  expect(text).toContain('\nOnly the last 30 days\nOnly one piece: For Anna\n');
  expect(text).not.toContain('Kreutzer');
});

test.each(LANGUAGES)('it is whole in %s', language => {
  const text = textOf(twoPieces, {range: 90}, createWords(language, DEFAULT_SETTINGS));
  expect(text).not.toMatch(/{{|trends\.|undefined|NaN/);
});

test('a name stays as it was typed', () => {
  const piece = '{{days}} $t(common.done) <b> & "x"';
  expect(textOf(played(times(2, () => off(5, {piece}))))).toContain(`• ${piece} (since`);
});

test('many pieces are cut short', () => {
  const text = textOf(played(times(12, day => off(5, {piece: `Study ${day}`}))));
  expect(text).toMatch(/• Study 4 \(9 Jan.*\): \d+ % in tune\n• Other pieces: 4/);
});

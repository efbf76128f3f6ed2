import {periodTextOf} from '../../format/periodText';
import {createWords} from '../../format/words';
import {DEFAULT_SETTINGS, LANGUAGES} from '../../practice/sessions/settings';
import {noteReportOf} from '../../practice/trends/noteReport';
import {times} from '../../synth/stories';
import {C_SHARP_5, english, leaning, off, played, trendsOver} from '../support/practiceHistories';

function textOf(plans, withLabels, words = english) {
  const trends = trendsOver(played(plans));
  return periodTextOf(trends, noteReportOf(trends.dated), withLabels, words);
}

const twoPieces = times(40, day =>
  leaning(
    {[C_SHARP_5]: day < 20 ? -18 : -3, 64: 15},
    {label: day % 4 ? 'Kreutzer 2' : 'For Anna', scatterCents: 0, activeMs: 600_000},
  ),
);

test('it tells the days, the minutes, each piece, what changed and what to practise', () => {
  const [heading, verdict, pieces, changed, advice] = textOf(twoPieces, true).split('\n\n');
  expect(heading).toBe(
    'Violin practice, 5 Jan 2026 – 13 Feb 2026\n40 days · 6 h 40 min'.replace(
      / (h|min)/g,
      '\u00a0$1',
    ),
  );
  expect(verdict).toMatch(
    /^Improved, and holding\n5 Jan.*: \d\.\d cents off\n.*13 Feb.*cents off$/,
  );
  expect(pieces).toMatch(/\n• Kreutzer 2 \(30 days\): \d\.\d → \d\.\d cents off\. Improved/);
  expect(pieces).toMatch(/\n• For Anna \(10 days\): \d\.\d → \d\.\d cents off/);
  expect(changed).toBe(
    'What changed\n• C♯5: −18 → −3 cents, fixed\n• E4: +15 → +15 cents, still sharp',
  );
  expect(advice).toMatch(/^What to practise\n• E4 .*sharp/);
});

test.each(LANGUAGES)('in %s it holds no label unless they are switched on', language => {
  const words = createWords(language, DEFAULT_SETTINGS);
  // The verdict names a piece too, when the pieces get harder.
  const harder = times(20, day =>
    off(day < 10 ? 9 - 0.3 * day : 20 - 0.5 * day, {label: day < 10 ? 'For Anna' : 'Kreutzer 2'}),
  );
  expect(textOf(harder, false, words)).not.toMatch(/Anna|Kreutzer|{{|trends\.|undefined|NaN/);
  expect(textOf(harder, true, words).match(/For Anna|Kreutzer 2/g)).toHaveLength(3);
});

test('a label stays as it was typed', () => {
  const label = '{{days}} $t(common.done) <b> & "x"';
  expect(
    textOf(
      times(2, () => off(5, {label})),
      true,
    ),
  ).toContain(`• ${label} (2 days): 5.0 → 5.0`);
});

test('the verdict on a piece that was put aside is dated', () => {
  const plans = times(40, day => (day < 15 ? off(20 - day) : off(8, {label: 'Bruch'})));
  const text = textOf(plans, true);
  expect(text).toMatch(/• Scales \(15 days\): .* Improving \(up to 19 Jan/);
  expect(text).toMatch(/• Bruch \(25 days\): .* Steady\.\n/);
});

test('a verdict on sessions without labels carries its warning', () => {
  const plans = times(10, day => off(20 - day, {label: ''}));
  expect(textOf(plans, false).split('\n\n')[1]).toMatch(/^Improving.*easier music could pass/s);
});

test('many pieces are cut short', () => {
  const text = textOf(
    times(12, day => off(5, {label: `Study ${day}`})),
    false,
  );
  expect(text).toContain('• Piece 8 (1 day): 5.0 cents off\n• Other pieces: 4');
});

import {findingSentences, notesInWords} from '../format/findings';
import type {Finding} from '../practice/findings';
import {A4_MIDI} from '../practice/music/fingerboard';
import {accuracyPercent} from '../practice/statistics/noteTotals';
import type {Analysis} from '../practice/analysis';
import type {Conclusion} from '../practice/sessions/conclude';
import {sessionAccuracy, type Session} from '../practice/sessions/session';
import {
  fingeredAccuracy,
  tendencyOf,
  roundedMeanCents,
  unscoredPercent,
  wasMostlyFaint,
} from '../practice/report/sessionFigures';
import {isRare, MIN_RANKED_COUNT, worstFirst} from '../practice/report/weakestNotes';
import {printable} from './printable';
import {words} from './words';

const {t, number, percent, signed} = words;

function tuningLines({tuning}: Analysis): string[] {
  const {differs, a4Hz, accuracy, strings} = tuning;
  const own = {a: words.pitchName(A4_MIDI), hz: number(a4Hz), accuracy: percent(accuracy)};
  const levels = strings.map(({midi, cents}) => `${words.pitchName(midi)} ${signed(cents)}`);
  return [
    ...(differs ? [t('share.ownTuning', own)] : []),
    ...(levels.length > 0
      ? [`Open strings, in cents${differs ? ' from that' : ''}: ${levels.join(', ')}`]
      : []),
  ];
}

function figureLines(session: Session, analysis: Analysis): string[] {
  const fingered = fingeredAccuracy(session);
  const unscored = unscoredPercent(session);
  const aside =
    fingered === null ? '' : ` (${t('summary.fingered', {accuracy: percent(fingered)})})`;
  return [
    ...(wasMostlyFaint(session) ? [t('summary.faint.title')] : []),
    `${percent(sessionAccuracy(session))} ${t('intonation.inTune')}${aside}`,
    `${number(session.meanAbsCents, 1)} ${t('summary.centsOff')}`,
    `${signed(session.meanSignedCents, 1)} cents on average: ${t(`summary.lean.${tendencyOf(session)}`)}`,
    ...(unscored === null ? [] : [t('summary.unscored', {share: percent(unscored, 0)})]),
    ...tuningLines(analysis),
  ];
}

function findingLines(findings: Finding[]): string[] {
  const sentences = findings.map(finding => findingSentences(finding, words));
  return [
    t('summary.findings.title'),
    ...sentences.flatMap(({observation, advice}) => [`- ${observation}`, `  ${advice}`]),
  ];
}

function tableLines({rows: totals, referenceCents, conditions}: Analysis): string[] {
  const header = (['note', 'count', 'inTune', 'cents'] as const).map(key =>
    t(`charts.table.${key}`),
  );
  const rows = worstFirst(totals).map(row => [
    words.noteName(row.midi, row.spelled) + (isRare(row) ? ' *' : ''),
    number(row.count),
    percent(accuracyPercent(row.inTuneCount, row.count)),
    signed(roundedMeanCents(row, conditions.toleranceCents)),
  ]);
  return [
    t('summary.table.title') + (referenceCents === 0 ? '' : ", at the violin's own tuning"),
    ...[header, ...rows].map(
      ([name, ...figures]) => name.padEnd(5) + figures.map(figure => figure.padStart(9)).join(''),
    ),
    ...(totals.some(isRare) ? [`* played fewer than ${MIN_RANKED_COUNT} times`] : []),
  ];
}

/** The app's text for a terminal, where its no-break spaces would only defeat grep. */
export const plainText = (text: string): string =>
  text
    .replace(/[\u00a0\u202f]/g, ' ')
    .split('\n')
    .map(printable)
    .join('\n');

/** The app's Summary, in its own English words. */
export function textReport(title: string, {session, analysis, findings}: Conclusion): string {
  const facts = [
    words.clock(session.listenedMs),
    notesInWords(session.noteCount, words),
    words.tuning(session),
    ...(analysis.key ? [words.keyName(analysis.key)] : []),
  ];
  const sections = [
    [facts.join(' · ')],
    ...(session.noteCount > 0 ? [figureLines(session, analysis)] : []),
    ...(findings.length > 0 ? [findingLines(findings)] : []),
    ...(session.noteCount > 0 ? [tableLines(analysis)] : []),
  ];
  const report = sections.map(lines => `${lines.join('\n')}\n`).join('\n');
  return `${printable(title)}\n${plainText(report)}`;
}

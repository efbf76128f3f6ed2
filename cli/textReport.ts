import {findingSentences, notesInWords} from '../format/findings';
import {doubtLines, meantLines} from '../format/shareText';
import {atA, ownTuningLines, referenceLines} from '../format/tuning';
import type {Finding} from '../practice/findings';
import {adviceOf, ownTuningOf} from '../practice/report/advice';
import {accuracyPercent} from '../practice/statistics/noteTotals';
import type {Analysis} from '../practice/analysis';
import {sessionAccuracy} from '../practice/sessions/session';
import {
  fingeredAccuracy,
  roundedMeanCents,
  unscoredPercent,
} from '../practice/report/sessionFigures';
import {tendencyOf} from '../practice/report/tendency';
import {isRare, MIN_RANKED_COUNT, worstFirst} from '../practice/report/weakestNotes';
import type {AdvisedSession} from './jsonReport';
import {printable} from './printable';
import {words} from './words';

const {t, number, percent, signed} = words;

function stringLines({tuning: {differs, strings}}: Analysis): string[] {
  const levels = strings.map(({midi, cents}) => `${words.pitchName(midi)} ${signed(cents)}`);
  const unit = differs ? "cents from the violin's own tuning" : 'cents';
  return levels.length > 0 ? [`Open strings, in ${unit}: ${levels.join(', ')}`] : [];
}

function figureLines({session, ...advised}: AdvisedSession): string[] {
  const own = ownTuningOf(advised.analysis);
  const fingered = own ? null : fingeredAccuracy(session);
  const unscored = unscoredPercent(session);
  const tendency = tendencyOf(session, advised);
  const {lean} = tendency;
  const inTune = own ? t('summary.inTuneAt', atA(session.a4Hz, words)) : t('intonation.inTune');
  const aside =
    fingered === null ? '' : ` (${t('summary.fingered', {accuracy: percent(fingered)})})`;
  const mean = `${signed(session.meanSignedCents, 1)} cents on average`;
  return [
    ...doubtLines(session, words),
    ...ownTuningLines(own, words),
    `${percent(sessionAccuracy(session))} ${inTune}${aside}`,
    `${number(session.meanAbsCents, 1)} ${t('summary.centsOff')}`,
    lean === 'none' ? mean : `${mean}: ${t(`summary.lean.${lean}`)}`,
    ...meantLines(tendency, words),
    ...(unscored === null ? [] : [t('summary.unscored', {share: percent(unscored, 0)})]),
    ...stringLines(advised.analysis),
  ];
}

function findingLines(findings: readonly Finding[], history?: FromHistory): string[] {
  const sentences = findings.map(finding =>
    findingSentences(finding, words, undefined, history?.nameOfPiece),
  );
  return [
    t('summary.findings.title'),
    ...sentences.flatMap(({observation, advice}) => [`- ${observation}`, `  ${advice}`]),
  ];
}

function tableLines(analysis: Analysis): string[] {
  const {rows: totals, conditions} = analysis;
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
    t('summary.table.title'),
    ...referenceLines(analysis, words),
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

/** What a Summary can say only where the earlier sessions are known. */
interface FromHistory {
  progressLines: string[];
  pieceLines: string[];
  nameOfPiece: (pieceId: string) => string;
}

/** The app's Summary, in its own English words. */
export function textReport(title: string, advised: AdvisedSession, history?: FromHistory): string {
  const {session, analysis} = advised;
  const findings = adviceOf(advised);
  const facts = [
    words.clock(session.listenedMs),
    notesInWords(session.noteCount, words),
    words.tuning(session),
    ...(analysis.key ? [words.keyName(analysis.key)] : []),
  ];
  const sections = [
    [facts.join(' · ')],
    session.noteCount > 0 ? figureLines(advised) : [],
    history?.progressLines ?? [],
    findings.length > 0 ? findingLines(findings, history) : [],
    history?.pieceLines ?? [],
    session.noteCount > 0 ? tableLines(analysis) : [],
  ].filter(lines => lines.length > 0);
  const report = sections.map(lines => `${lines.join('\n')}\n`).join('\n');
  return `${printable(title)}\n${plainText(report)}`;
}

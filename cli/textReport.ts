import {findingSentences, notesInWords} from '../format/findings';
import {createWords} from '../format/words';
import type {Finding} from '../practice/findings';
import {accuracyPercent} from '../practice/noteTotals';
import {sessionAccuracy, type Session} from '../practice/session';
import {
  fingeredAccuracy,
  leanOf,
  roundedMeanCents,
  unscoredPercent,
} from '../practice/sessionFigures';
import {DEFAULT_SETTINGS} from '../practice/settings';
import {isRare, MIN_RANKED_COUNT, worstFirst} from '../practice/weakestNotes';
import type {Hearing} from './hearFile';
import {printable} from './printable';

const words = createWords('en', DEFAULT_SETTINGS);
const {t, number, percent, signed} = words;

function figureLines(session: Session): string[] {
  const fingered = fingeredAccuracy(session);
  const unscored = unscoredPercent(session);
  const aside =
    fingered === null ? '' : ` (${t('summary.fingered', {accuracy: percent(fingered)})})`;
  return [
    `${percent(sessionAccuracy(session))} ${t('intonation.inTune')}${aside}`,
    `${number(session.meanAbsCents, 1)} ${t('summary.centsOff')}`,
    `${signed(session.meanSignedCents, 1)} cents on average: ${t(`summary.lean.${leanOf(session.noteTotals)}`)}`,
    ...(unscored === null ? [] : [t('summary.unscored', {share: percent(unscored, 0)})]),
  ];
}

function findingLines(findings: Finding[]): string[] {
  const sentences = findings.map(finding => findingSentences(finding, words));
  return [
    t('summary.findings.title'),
    ...sentences.flatMap(({observation, advice}) => [`- ${observation}`, `  ${advice}`]),
  ];
}

function tableLines({noteTotals}: Session): string[] {
  const header = (['note', 'count', 'inTune', 'cents'] as const).map(key =>
    t(`charts.table.${key}`),
  );
  const rows = worstFirst(noteTotals).map(row => [
    words.noteName(row.midi) + (isRare(row) ? ' *' : ''),
    number(row.count),
    percent(accuracyPercent(row.inTuneCount, row.count)),
    signed(roundedMeanCents(row)),
  ]);
  return [
    t('summary.table.title'),
    ...[header, ...rows].map(
      ([name, ...figures]) => name.padEnd(5) + figures.map(figure => figure.padStart(9)).join(''),
    ),
    ...(noteTotals.some(isRare) ? [`* played fewer than ${MIN_RANKED_COUNT} times`] : []),
  ];
}

/** The app's Summary, in its own English words. */
export function textReport(file: string, {session, findings}: Hearing): string {
  const facts = [
    words.clock(session.listenedMs),
    notesInWords(session.noteCount, words),
    words.tuning(session),
  ];
  const sections = [
    [facts.join(' · ')],
    ...(session.noteCount > 0 ? [figureLines(session)] : []),
    ...(findings.length > 0 ? [findingLines(findings)] : []),
    ...(session.noteCount > 0 ? [tableLines(session)] : []),
  ];
  const report = sections.map(lines => `${lines.join('\n')}\n`).join('\n');
  // The app's no-break spaces would only defeat grep here.
  return `${printable(file)}\n${report.replace(/[\u00a0\u202f]/g, ' ')}`;
}

import {labelKey} from '../practice/sessions/label';
import {meanAbsCents} from '../practice/statistics/noteTotals';
import type {Trends} from '../practice/trends';
import {landedPercent} from '../practice/trends/landingTrend';
import type {NoteReport} from '../practice/trends/noteReport';
import {progressOfPieces} from '../practice/trends/pieceProgress';
import {findingSentences} from './findings';
import {
  caveatOf,
  datedVerdict,
  dayCountInWords,
  outcomeInWords,
  leansInWords,
  practiceInWords,
  subjectInWords,
  trendVerdictInWords,
} from './trends';
import type {Words} from './words';

/** More would not be read in a chat. */
const MOST_PIECES = 8;

const inTurn = (figures: readonly string[]) => figures.join(' → ');

/** A heading and its list. An empty list needs neither. */
const listOf = (heading: string, items: readonly string[]): string[] =>
  items.length > 0 ? [heading, ...items.map(item => `• ${item}`)] : [];

/** A period as a teacher can read it. Labels are the player's own text: without them, pieces are numbered. */
export function periodTextOf(
  trends: Trends,
  report: NoteReport,
  withLabels: boolean,
  words: Words,
): string {
  const {t, day, number, percent} = words;
  const {dated, verdict, today} = trends;
  const {pieces, otherCount} = progressOfPieces(dated, MOST_PIECES);

  const numbered: string[] = [];
  function nameOf(label: string): string {
    if (withLabels || label === '') {
      return label || t('common.noLabel');
    }
    const key = labelKey(label);
    const place = numbered.includes(key) ? numbered.indexOf(key) + 1 : numbered.push(key);
    return t('trends.share.piece', {number: place});
  }

  const pieceLines = pieces.map(({label, dayCount, kind, averages}) =>
    t(kind === 'tooEarly' ? 'trends.share.pieceLine' : 'trends.share.pieceVerdict', {
      piece: nameOf(label),
      days: dayCountInWords(dayCount, words),
      cents: inTurn(averages.map(({totals}) => number(meanAbsCents(totals), 1))),
      verdict: datedVerdict(t(`trends.verdict.${kind}`), {averages}, today, words),
    }),
  );
  if (otherCount > 0) {
    pieceLines.push(t('trends.share.otherPieces', {number: otherCount}));
  }
  const {title, piece, averages, remark} = trendVerdictInWords(
    {...verdict, measure: 'distance'},
    today,
    words,
    verdict.pieceLabel && nameOf(verdict.pieceLabel),
  );
  const changeLines = report.changes.map(({subject, outcome, before, now}) =>
    t('trends.share.change', {
      subject: subjectInWords(subject, report.rows, words, words.bothSpellings),
      cents: inTurn(leansInWords([before.totals, now.totals], report.toleranceCents, words)),
      outcome: outcomeInWords(outcome, now.totals, words),
    }),
  );
  if (report.landings) {
    const shares = inTurn(report.landings.map(average => percent(landedPercent(average), 0)));
    changeLines.push(t('trends.share.landed', {shares}));
  }
  const adviceLines = report.advice.map(finding => {
    const {observation, advice} = findingSentences(finding, words);
    return `${observation} ${advice}`;
  });

  const [from, to] = [dated[0], dated[dated.length - 1]].map(each =>
    day(each.session.localDay, true),
  );
  return [
    [
      t('share.heading', {date: from === to ? to : t('history.week.span', {from, to})}),
      practiceInWords(dated, words),
    ],
    [
      title,
      piece,
      ...averages.map(average => t('trends.share.average', average)),
      remark,
      trends.unlabelled === 'none' ? null : caveatOf(trends, words),
    ],
    listOf(t('trends.share.pieces'), pieceLines),
    listOf(t('trends.changed.title'), changeLines),
    listOf(t('summary.findings.title'), adviceLines),
    [t('trends.share.key')],
  ]
    .filter(paragraph => paragraph.length > 0)
    .map(paragraph => paragraph.filter(Boolean).join('\n'))
    .join('\n\n');
}

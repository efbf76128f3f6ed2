import {sum} from 'd3-array';
import {wholeCents} from '../practice/music/intonation';
import {localDayOf, type LocalDay} from '../practice/calendar/localDay';
import {meanCents, type Totals} from '../practice/statistics/noteTotals';
import {piecesOf} from '../practice/history/labels';
import type {MeantTotals, Subject} from '../practice/analysis';
import {staleSince, type Trends} from '../practice/trends';
import type {Average} from '../practice/trends/attempts';
import {MIN_PRACTICE_DAYS} from '../practice/trends/likeWithLike';
import {practiceDaysOf, type Dated} from '../practice/trends/points';
import {CENTS_OF, type Measure} from '../practice/trends/series';
import type {Outcome, SubjectVerdict} from '../practice/trends/subjectVerdict';
import type {Words} from './words';

/** Within this many days of today, a date is clear without its year. */
const CLEAR_DAYS = 300;

export const needsYear = (day: LocalDay): boolean =>
  Math.abs(localDayOf(new Date()) - day) > CLEAR_DAYS;

/** "9 Oct – 22 Oct", or one day. */
export function daysInWords(days: Pick<Average, 'firstDay' | 'lastDay'>, {t, day}: Words): string {
  const [from, to] = [days.firstDay, days.lastDay].map(each => day(each, needsYear(each)));
  return from === to ? to : t('history.week.span', {from, to});
}

export const dayCountInWords = (count: number, {t}: Words): string =>
  t('history.range.days', {count});

/** "41 days · 9 h 20 min" */
export const practiceInWords = (dated: readonly Dated[], words: Words): string =>
  words.t('trends.practice.totals', {
    days: dayCountInWords(practiceDaysOf(dated).length, words),
    duration: words.duration(sum(dated, ({session}) => session.activeMs)),
  });

/** "7.2" or "−18.0", as the chart marks it. */
export const centsFigure = (cents: number, measure: Measure, words: Words): string =>
  (measure === 'lean' ? words.signed : words.number)(cents, 1);

/** "−18 → −3", each rounded to the side of the tolerance that it lies on. */
export const leansInWords = (
  averages: readonly Totals[],
  toleranceCents: number,
  {signed}: Words,
): string[] => averages.map(totals => signed(wholeCents(meanCents(totals), toleranceCents)));

export type NameOf = Words['spokenNote'];

/** "C♯5", "1st finger" or "B5–D6", spelled as in these rows. */
export function subjectInWords(
  subject: Subject,
  rows: readonly MeantTotals[],
  words: Words,
  nameOf: NameOf = words.noteName,
): string {
  const name = (midi: number) => nameOf(midi, rows.find(row => row.midi === midi)?.spelled);
  switch (subject.kind) {
    case 'note':
      return name(subject.midi);
    case 'finger':
      return words.fingerName(subject.finger);
    case 'leap':
      return words.t('trends.subject.leap', {from: name(subject.fromMidi), to: name(subject.midi)});
    case 'hand':
      return words.t('trends.subject.hand');
  }
}

/** "fixed", "still flat" */
export const outcomeInWords = (outcome: Outcome, now: Totals, {t}: Words): string =>
  outcome === 'fixed' || outcome === 'better'
    ? t(`trends.outcome.${outcome}`)
    : t(`trends.outcome.${outcome}.${now.sumCents > 0 ? 'sharp' : 'flat'}`);

const isOutcome = (kind: SubjectVerdict['kind']): kind is Outcome =>
  ['fixed', 'better', 'persists', 'worse', 'new'].includes(kind);

/** "Improving", or "Improving (up to 19 Feb)" if that no longer speaks of the present. */
export function datedVerdict(
  name: string,
  verdict: Pick<SubjectVerdict, 'averages'>,
  today: LocalDay,
  {t, day}: Words,
): string {
  const lastDay = staleSince(verdict, today);
  return lastDay === null
    ? name
    : t('trends.verdict.upTo', {verdict: name, day: day(lastDay, needsYear(lastDay))});
}

/**
 * A verdict's name, and the averages that it rests on. `pieceName` stands for the label
 * where the averages are one piece's.
 */
export function trendVerdictInWords(
  verdict: SubjectVerdict,
  today: LocalDay,
  words: Words,
  pieceName = verdict.pieceLabel,
) {
  const {t, language} = words;
  const {kind, averages, measure} = verdict;
  const name = isOutcome(kind)
    ? outcomeInWords(kind, averages[averages.length - 1].totals, words).replace(/^./, first =>
        first.toLocaleUpperCase(language),
      )
    : t(`trends.verdict.${kind}`);
  const remarks: Partial<Record<typeof kind, string>> = {
    tooEarly: t('trends.verdict.fewDays', {count: MIN_PRACTICE_DAYS}),
    unclear: t('trends.verdict.couldBeChance'),
  };
  return {
    title: datedVerdict(name, verdict, today, words),
    piece:
      pieceName === null
        ? undefined
        : t('trends.verdict.inPiece', {piece: pieceName || t('common.noLabel')}),
    averages: averages.map(average => ({
      days: daysInWords(average, words),
      figure: t(`trends.verdict.average.${measure}`, {
        cents: centsFigure(CENTS_OF[measure](average.totals), measure, words),
      }),
    })),
    remark: remarks[kind],
  };
}

/** What the reader must know of the sessions behind the main verdict, if anything. */
export function caveatOf({unlabelled, verdict, dated}: Trends, {t}: Words): string | null {
  if (unlabelled === 'mixedIn') {
    return t('trends.verdict.mixedIn');
  }
  if (unlabelled === 'leftOut') {
    return t('trends.verdict.labelledOnly');
  }
  const manyPieces = piecesOf(dated.map(({session}) => session)).length > 1;
  return manyPieces && verdict.kind !== 'tooEarly' ? t('trends.verdict.withinPieces') : null;
}

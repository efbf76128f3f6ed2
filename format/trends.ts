import {sum} from 'd3-array';
import type {Estimate, MeantTotals, Subject} from '../practice/analysis';
import {localDayOf, type LocalDay} from '../practice/calendar/localDay';
import {wholeCents} from '../practice/music/intonation';
import {isGoodNews, OUTCOMES, type Outcome} from '../practice/trends/outcome';
import {MIN_PRACTICE_DAYS, practiceDaysOf, type Dated, type Days} from '../practice/trends/period';
import {ON_THE_STAND_DAYS, type PieceProgress} from '../practice/trends/pieceProgress';
import type {Measure} from '../practice/trends/series';
import {isSigned} from '../practice/trends/subjects';
import type {SubjectVerdict} from '../practice/trends/subjectVerdict';
import {staleSince} from '../practice/trends/verdict';
import type {SubjectChange} from '../practice/trends/whatChanged';
import {fingerInWords} from './fingers';
import type {Words} from './words';

/** Within this many days of today, a date is clear without its year. */
const CLEAR_DAYS = 300;

export const needsYear = (day: LocalDay): boolean =>
  Math.abs(localDayOf(new Date()) - day) > CLEAR_DAYS;

const dayInWords = (localDay: LocalDay, {day}: Words) => day(localDay, needsYear(localDay));

/** "9 Oct – 22 Oct", or one day. */
export function daysInWords({firstDay, lastDay}: Days, words: Words): string {
  const [from, to] = [firstDay, lastDay].map(day => dayInWords(day, words));
  return from === to ? to : words.t('history.week.span', {from, to});
}

/** "41 days · 9 h 20 min" */
export const practiceInWords = (dated: readonly Dated[], {t, duration}: Words): string =>
  t('trends.practice.totals', {
    days: t('history.range.days', {count: practiceDaysOf(dated).length}),
    duration: duration(sum(dated, ({session}) => session.activeMs)),
  });

/** "7.2" or "−18.0", as the chart marks it. */
export const centsFigure = (cents: number, measure: Measure, words: Words): string =>
  (measure === 'lean' ? words.signed : words.number)(cents, 1);

const inTurn = (figures: readonly string[]) => figures.join(' → ');

type Leans = {subject: Subject; before: Estimate; now: Estimate};

/** "−18" and "−3", each rounded to the side of the tolerance that it lies on. */
export function leanFigures({subject, before, now}: Leans, toleranceCents: number, words: Words) {
  const figureOf = isSigned(subject) ? words.signed : words.number;
  const [from, to] = [before, now].map(({cents}) => figureOf(wholeCents(cents, toleranceCents)));
  return {from, to};
}

/** "−18 → −3" */
export const leansInWords = (leans: Leans, toleranceCents: number, words: Words): string =>
  inTurn(Object.values(leanFigures(leans, toleranceCents, words)));

/** "52 → 66 %" */
export const percentsInWords = (percents: readonly number[], {number, percent}: Words): string =>
  inTurn(percents.map((each, place) => (place < percents.length - 1 ? number : percent)(each, 0)));

/** "since 12 Dec", or "23 Nov – 2 Jan" for a piece that was put aside. */
export const pieceDaysInWords = (piece: PieceProgress, today: LocalDay, words: Words): string =>
  today - piece.lastDay <= ON_THE_STAND_DAYS && piece.firstDay < piece.lastDay
    ? words.t('trends.pieces.since', {day: dayInWords(piece.firstDay, words)})
    : daysInWords(piece, words);

const capitalised = (text: string, {language}: Words) =>
  text.replace(/^./, first => first.toLocaleUpperCase(language));

export type NameOf = Words['spokenNote'];

/** "C♯5", "Low 2nd finger" or "Leap B5–D6", spelled as in these rows. */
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
      return capitalised(fingerInWords(subject.finger, subject.midis, words), words);
    case 'leap':
      return words.t('trends.subject.leap', {from: name(subject.fromMidi), to: name(subject.midi)});
    case 'hand':
      return words.t('trends.subject.hand');
    case 'landing': {
      if (typeof subject.on === 'string') {
        return words.t(`trends.landing.${subject.on}`);
      }
      const [note, from] = subject.on.map(name).reverse();
      return from
        ? words.t('trends.landing.move', {note, from})
        : words.t('trends.landing.note', {note});
    }
  }
}

/** "fixed", "still flat". `nowCents` is null for what is off to no one side. */
function outcomeInWords(outcome: Outcome, nowCents: number | null, {t}: Words): string {
  if (isGoodNews(outcome)) {
    return t(`trends.outcome.${outcome}`);
  }
  return nowCents === null
    ? t('trends.outcome.stillOff')
    : t(`trends.outcome.${outcome}.${nowCents > 0 ? 'sharp' : 'flat'}`);
}

export const changeInWords = ({subject, outcome, now}: SubjectChange, words: Words): string =>
  outcomeInWords(outcome, isSigned(subject) ? now.cents : null, words);

const isOutcome = (kind: SubjectVerdict['kind']): kind is Outcome =>
  OUTCOMES.some(outcome => outcome === kind);

/** A change is known no more exactly than this. */
const PERCENT_STEP = 5;

function sentenceOf({kind, series}: SubjectVerdict, words: Words): string {
  const {t} = words;
  if (kind === 'tooEarly') {
    return t('trends.verdict.fewDays', {count: MIN_PRACTICE_DAYS});
  }
  if (kind === 'unclear') {
    return t('trends.verdict.cannotTell');
  }
  if (kind === 'steady') {
    return t('trends.verdict.asClose', {day: dayInWords(series.points[0].session.localDay, words)});
  }
  const [before, now] = series.marks.slice(-2);
  if (isOutcome(kind)) {
    const [from, to] = [before, now].map(({value}) => centsFigure(value, series.measure, words));
    return t('trends.verdict.lean', {from, to});
  }
  const steps = Math.round((100 * Math.abs(now.value / before.value - 1)) / PERCENT_STEP);
  return t(now.value < before.value ? 'trends.verdict.closer' : 'trends.verdict.further', {
    share: words.percent(PERCENT_STEP * steps, 0),
    day: dayInWords(Math.floor(before.time), words),
  });
}

/** "Improving", dated if it no longer speaks of the present, and one sentence that says how much. */
export function verdictInWords(verdict: SubjectVerdict, today: LocalDay, words: Words) {
  const {t} = words;
  const {kind, series} = verdict;
  const name = isOutcome(kind)
    ? capitalised(
        outcomeInWords(kind, series.measure === 'lean' ? series.marks[1].value : null, words),
        words,
      )
    : t(`trends.verdict.${kind}`);
  const lastDay = staleSince(series, today);
  return {
    title:
      lastDay === null
        ? name
        : t('trends.verdict.upTo', {verdict: name, day: dayInWords(lastDay, words)}),
    sentence: sentenceOf(verdict, words),
  };
}

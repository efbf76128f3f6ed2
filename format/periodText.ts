import type {Piece} from '../practice/pieces/piece';
import type {Trends} from '../practice/trends';
import {landedPercent} from '../practice/trends/landingTrend';
import type {NoteReport} from '../practice/trends/noteReport';
import {daysOf} from '../practice/trends/period';
import {findingSentences} from './findings';
import {pieceNamer} from './pieces';
import {fixedPlaceSentence} from './places';
import {
  changeInWords,
  leansInWords,
  percentsInWords,
  pieceDaysInWords,
  practiceInWords,
  subjectInWords,
  verdictInWords,
} from './trends';
import type {Words} from './words';

/** More would not be read in a chat. */
const MOST_PIECES = 8;

/** A heading and its list. An empty list needs neither. */
const listOf = (heading: string, items: readonly string[]): string[] =>
  items.length > 0 ? [heading, ...items.map(item => `• ${item}`)] : [];

type PieceName = (id: string) => string;

function headingLines({dated, range, pieceId}: Trends, nameOf: PieceName, words: Words) {
  const {t, day} = words;
  const [from, to] = Object.values(daysOf(dated)).map(each => day(each, true));
  return [
    t('share.heading', {date: from === to ? to : t('history.week.span', {from, to})}),
    range === 'all' ? [] : t('trends.share.onlyDays', {days: range}),
    pieceId === null ? [] : t('trends.share.onlyPiece', {piece: nameOf(pieceId)}),
    practiceInWords(dated, words),
  ].flat();
}

function pieceLines({pieces, today}: Trends, nameOf: PieceName, words: Words) {
  const lines = pieces.slice(0, MOST_PIECES).map(piece =>
    words.t('trends.share.pieceInTune', {
      piece: nameOf(piece.pieceId),
      days: pieceDaysInWords(piece, today, words),
      shares: percentsInWords(piece.accuracies, words),
    }),
  );
  const number = pieces.length - lines.length;
  return number > 0 ? [...lines, words.t('trends.share.otherPieces', {number})] : lines;
}

export const fixedPlaceLines = (
  {fixedPlaces}: NoteReport,
  nameOf: PieceName,
  words: Words,
): string[] =>
  fixedPlaces.map(place =>
    fixedPlaceSentence(place, words, words.noteName, nameOf(place.pieceId ?? '')),
  );

function changeLines({changes, landings, rows, toleranceCents}: NoteReport, words: Words) {
  const lines = changes.map(change =>
    words.t('trends.share.change', {
      subject: subjectInWords(change.subject, rows, words, words.bothSpellings),
      cents: leansInWords(change, toleranceCents, words),
      outcome: changeInWords(change, words),
    }),
  );
  const shares = landings && percentsInWords(landings.map(landedPercent), words);
  return shares ? [...lines, words.t('trends.share.landed', {shares})] : lines;
}

/** A period as a teacher can read it. Pass the pieces without their names to keep the player's own text out. */
export function periodTextOf(
  trends: Trends,
  report: NoteReport,
  pieces: readonly Piece[],
  words: Words,
): string {
  const {t} = words;
  const nameOf = pieceNamer(pieces, words);
  const {title, sentence} = verdictInWords(trends.verdict, trends.today, words);
  const adviceLines = report.advice.map(finding => {
    const {observation, advice} = findingSentences(finding, words, words.bothSpellings, nameOf);
    return `${observation} ${advice}`;
  });
  const fixedPlaces = fixedPlaceLines(report, nameOf, words);
  return [
    headingLines(trends, nameOf, words),
    [title, sentence],
    listOf(t('summary.findings.title'), adviceLines),
    listOf(t('trends.changed.title'), [...fixedPlaces, ...changeLines(report, words)]),
    listOf(t('trends.share.pieces'), pieceLines(trends, nameOf, words)),
    [t('trends.share.key')],
  ]
    .filter(paragraph => paragraph.length > 0)
    .map(paragraph => paragraph.join('\n'))
    .join('\n\n');
}

import type {Finding} from '../practice/findings';
import {accuracyPercent} from '../practice/statistics/noteTotals';
import type {MeantTotals, Analysis} from '../practice/analysis';
import {adviceOf, ownTuningOf, type Advised} from '../practice/report/advice';
import type {PieceResult} from '../practice/report/pieceResults';
import {sessionAccuracy, type Session} from '../practice/sessions/session';
import {roundedMeanCents, intonationOfNote, doubtOf} from '../practice/report/sessionFigures';
import {tendencyOf, type Tendency} from '../practice/report/tendency';
import {weakestNotes} from '../practice/report/weakestNotes';
import {centsInWords, findingSentences, notesInWords, intonationInWords} from './findings';
import {lastTimeInWords, playingInWords} from './pieces';
import {atA, ownTuningLines, referenceLines} from './tuning';
import type {Words} from './words';

const WEAKEST_COUNT = 3;

/** Why the score says little, if it does. */
export function doubtLines(session: Session, {t}: Words): string[] {
  const doubt = doubtOf(session);
  return doubt ? [t(`summary.${doubt}.title`), t(`summary.${doubt}.advice`)] : [];
}

/** Follows the session's means, where they would mislead. */
export const meantLines = ({meantCents}: Tendency, words: Words): string[] =>
  meantCents === null
    ? []
    : [
        words.t(`summary.meant.${meantCents > 0 ? 'sharp' : 'flat'}`, {
          cents: centsInWords(meantCents, words),
        }),
      ];

function figureLines(session: Session, advised: Advised, words: Words): string[] {
  const {t, number, percent} = words;
  const cents = words.signed(session.meanSignedCents, 1);
  const tendency = tendencyOf(session, advised);
  const {lean} = tendency;
  return [
    t('share.heading', {date: words.moment(session, true)}),
    ...doubtLines(session, words),
    t('share.duration', {duration: words.duration(session.activeMs)}),
    t('share.notes', {notes: number(session.noteCount)}),
    ...ownTuningLines(ownTuningOf(advised.analysis), words),
    t('share.accuracy', {
      accuracy: percent(sessionAccuracy(session)),
      tolerance: centsInWords(session.toleranceCents, words),
      ...atA(session.a4Hz, words),
    }),
    t('share.meanCents', {cents: number(session.meanAbsCents, 1)}),
    lean === 'none'
      ? t('share.tendency', {cents})
      : t('share.lean', {cents, lean: t(`summary.lean.${lean}`)}),
    ...meantLines(tendency, words),
  ];
}

/** How a session's pieces went, and what they are called. */
export interface NamedResults {
  results: readonly PieceResult[];
  nameOf: (pieceId: string) => string;
}

export function pieceLines({results, nameOf}: NamedResults, words: Words): string[] {
  const lines = results.map(result =>
    words.t('share.piece', {
      name: nameOf(result.played.pieceId),
      accuracy: words.percent(result.accuracy, 0),
      details:
        playingInWords(result, words) + (result.last ? ` · ${lastTimeInWords(result, words)}` : ''),
    }),
  );
  return lines.length === 0 ? [] : [words.t('pieces.title'), ...lines];
}

function findingLines(findings: readonly Finding[], words: Words, pieces?: NamedResults): string[] {
  const lines = findings
    .map(finding => findingSentences(finding, words, words.bothSpellings, pieces?.nameOf))
    .map(({observation, advice}) => `• ${observation} ${advice}`);
  return lines.length === 0 ? [] : [words.t('summary.findings.title'), ...lines];
}

function weakestLines(analysis: Analysis, words: Words): string[] {
  const {rows, conditions} = analysis;
  const {t} = words;
  const line = (row: MeantTotals) =>
    t('share.note', {
      note: words.bothSpellings(row.midi, row.spelled),
      cents: words.signed(roundedMeanCents(row, conditions.toleranceCents)),
      direction: intonationInWords(intonationOfNote(row, conditions.toleranceCents), words),
      accuracy: words.percent(accuracyPercent(row.inTuneCount, row.count)),
      notes: notesInWords(row.count, words),
    });
  const lines = weakestNotes(rows, WEAKEST_COUNT).map(line);
  return lines.length === 0
    ? []
    : [t('share.weakest'), ...lines, ...referenceLines(analysis, words)];
}

/**
 * A session as a teacher can read it, with the same findings as its screen. The label is the
 * player's own text, and is left out.
 */
export function shareTextOf(
  session: Session,
  advised: Advised,
  words: Words,
  pieces?: NamedResults,
): string {
  return [
    figureLines(session, advised, words),
    findingLines(adviceOf(advised), words, pieces),
    pieces ? pieceLines(pieces, words) : [],
    weakestLines(advised.analysis, words),
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

import {least, range} from 'd3-array';
import type {PlayedPiece} from '../pieces/piece';
import {stoppedCentsOf, unpackTrace} from '../pieces/trace';
import type {Session} from '../sessions/session';
import {lineOfPhrases} from '../tries/melodicLine';
import type {SessionLine} from '../tries/SessionLine';
import type {JudgedTake} from './describe';

export type PlayedSession = Pick<
  Session,
  'id' | 'localDay' | 'toleranceCents' | 'leftOut' | 'pieces'
>;

/** All of a session. One that is not stored has no id and no pieces. */
export const takeOfSession = (
  line: SessionLine,
  toleranceCents: number,
  session: PlayedSession | undefined,
): JudgedTake => ({
  line,
  midis: line.midis,
  cents: line.firstNotes.map(at => stoppedCentsOf(line.notes[at])),
  isSure: line.firstNotes.map(at => line.notes[at].isSure),
  sessionId: session?.id ?? null,
  toleranceCents,
  pieceIdAt(step) {
    const {startMs} = line.noteOf(step).heard;
    const holdsIt = ({spans}: PlayedPiece) =>
      spans.some(({fromMs, toMs}) => fromMs <= startMs && startMs <= toMs);
    return session?.pieces?.find(holdsIt)?.pieceId ?? null;
  },
  spelledNear(midi, step) {
    const steps = [line.midis.lastIndexOf(midi, step), line.midis.indexOf(midi, step)];
    const nearest = least(
      steps.filter(other => other >= 0),
      (other: number) => Math.abs(other - step),
    );
    return nearest === undefined ? null : line.noteOf(nearest).spelled;
  },
  timesOf: span => [line.timesOf(span)],
});

/** Several times through a long étude. Each step is aligned with nine earlier days, so more is slow. */
const MOST_COMPARED_STEPS = 2500;

/** The part of a session's take that is of one piece. */
export function takeOfPiece(whole: JudgedTake, line: SessionLine, piece: PlayedPiece): JudgedTake {
  const spans = piece.spans.map(({fromMs, toMs}) => line.stepsBetween(fromMs, toMs));
  let stepsLeft = MOST_COMPARED_STEPS;
  const phrases = line.phrasesIn(spans).flatMap(({from, to}) => {
    const count = Math.min(to - from, stepsLeft);
    stepsLeft -= count;
    return count > 0 ? {from, to: from + count} : [];
  });
  const steps = phrases.flatMap(({from, to}) => range(from, to));
  return {
    ...whole,
    line: lineOfPhrases(phrases.map(({from, to}) => line.pitches.slice(from, to))),
    midis: steps.map(step => whole.midis[step]),
    cents: steps.map(step => whole.cents[step]),
    isSure: steps.map(step => whole.isSure[step]),
    pieceIdAt: () => piece.pieceId,
    spelledNear: (midi, step) => whole.spelledNear(midi, steps[step]),
    timesOf: ({from, to}) => whole.timesOf({from: steps[from], to: steps[to - 1] + 1}),
  };
}

/** A piece of a session whose notes are not loaded. */
export const takeOfTrace = (
  {id, toleranceCents}: PlayedSession,
  {pieceId, trace, figures}: PlayedPiece,
): JudgedTake => ({
  ...unpackTrace(trace),
  sessionId: id,
  toleranceCents,
  pieceIdAt: () => pieceId,
  spelledNear: midi => figures.notes.find(row => row.midi === midi)?.spelled ?? null,
  timesOf: () => [],
});

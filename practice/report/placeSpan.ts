import {greatest, mean} from 'd3-array';
import type {MeantNote} from '../analysis/types';
import type {TimeSpan} from '../pieces/piece';
import type {WeakPlace} from '../places';
import type {Session} from '../sessions/session';
import type {Advice} from './advice';

/** A place as Trends and the day's task know it, without the session's notes. */
export type NamedPlace = Pick<WeakPlace, 'pieceId' | 'midis' | 'cents'>;

/**
 * When a place was played in a session. If it is not among the session's own weak places, this is
 * where its notes lay furthest to its side within its piece.
 */
export function spanOfPlace(
  named: NamedPlace,
  {analysis: {notes}, places: {weak}}: Advice,
  {pieces}: Pick<Session, 'pieces'>,
): TimeSpan | undefined {
  const {pieceId, midis, cents} = named;
  const same =
    weak.find(place => place === named) ??
    weak.find(place => place.pieceId === pieceId && `${place.midis}` === `${midis}`);
  if (same) {
    return same.spans[0];
  }
  const spans = pieces?.find(piece => piece.pieceId === pieceId)?.spans ?? [];
  // A place counts several strokes on one pitch as one note.
  const steps = notes.filter(
    ({midi, heard: {startMs}}, at) =>
      midi !== notes[at - 1]?.midi &&
      spans.some(({fromMs, toMs}) => fromMs <= startMs && startMs <= toMs),
  );
  const runs = steps.flatMap((_, at) =>
    midis.every((midi, offset) => steps[at + offset]?.midi === midi)
      ? [steps.slice(at, at + midis.length)]
      : [],
  );
  const worst = greatest(runs, (run: MeantNote[]) => mean(run, note => cents * note.fingerCents));
  return worst && {fromMs: worst[0].heard.startMs, toMs: worst[worst.length - 1].heard.startMs};
}

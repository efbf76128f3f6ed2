import {groups, max, rollups, sort} from 'd3-array';
import type {Figures} from '../analysis/figures';
import {mergeRows} from '../analysis/rows';
import {roundSums, sumTotals, type Totals} from '../statistics/noteTotals';
import type {PlayedPiece, TimeSpan} from './piece';
import {findPiece, type Repertoire} from './repertoire';

const total = (parts: readonly Totals[]) => roundSums(sumTotals(parts));

function sumFigures(parts: Figures[]): Figures {
  const fromStrings = parts.flatMap(part => part.fromStrings ?? []);
  return {
    all: total(parts.map(part => part.all)),
    fromStrings: fromStrings.length > 0 ? total(fromStrings) : null,
    fromHand: total(parts.map(part => part.fromHand)),
    notes: mergeRows(parts.map(part => part.notes)),
    leaps: rollups(
      parts.flatMap(part => part.leaps),
      same => ({...same[0], ...total(same)}),
      ({fromMidi, midi}) => `${fromMidi} ${midi}`,
    ).map(([, leap]) => leap),
  };
}

/** A session's pieces under the ids that they have now, with those that were joined as one. */
export function rejoined(played: PlayedPiece[], repertoire: Repertoire): PlayedPiece[] {
  const idOf = ({pieceId}: PlayedPiece) => findPiece(repertoire, pieceId)?.id ?? pieceId;
  if (played.every(piece => idOf(piece) === piece.pieceId)) {
    return played;
  }
  const runs: (TimeSpan & {id: string})[] = [];
  const spans = played.flatMap(piece => piece.spans.map(span => ({...span, id: idOf(piece)})));
  for (const span of sort(spans, ({fromMs}) => fromMs)) {
    if (runs[runs.length - 1]?.id === span.id) {
      runs[runs.length - 1].toMs = span.toMs;
    } else {
      runs.push(span);
    }
  }
  return groups(played, idOf).map(([pieceId, parts]) => ({
    pieceId,
    spans: runs.filter(({id}) => id === pieceId).map(({fromMs, toMs}) => ({fromMs, toMs})),
    figures: sumFigures(parts.map(part => part.figures)),
    tries: max(parts, part => part.tries) ?? 1,
    trace: parts.map(part => part.trace).join(' '),
  }));
}

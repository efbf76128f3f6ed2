import {sort, sum} from 'd3-array';
import {attemptsOf, slotsOf, type Average} from './attempts';
import {endsOf} from './averages';
import {runsOf} from './likeWithLike';
import {fingerPointsOf, practiceDaysOf, type Dated} from './points';
import {verdictOf, type VerdictKind} from './verdict';

export interface PieceProgress {
  label: string;
  dayCount: number;
  kind: VerdictKind;
  /** Then and now, or one average for a piece that was played on one day. */
  averages: Average[];
}

/** How each piece went, the most played first. Only the first so many are worked out. */
export function progressOfPieces(dated: readonly Dated[], most: number) {
  const runs = sort(runsOf(fingerPointsOf(dated)), run => -sum(run, each => each.session.activeMs));
  const pieces = runs.slice(0, most).map((run): PieceProgress => {
    const {kind, averages} = verdictOf(run);
    const attempts = attemptsOf(run, slotsOf(run));
    return {
      label: run[run.length - 1].session.label,
      dayCount: practiceDaysOf(run).length,
      kind,
      averages: averages.length > 1 ? averages : attempts.length > 1 ? endsOf(attempts) : attempts,
    };
  });
  return {pieces, otherCount: runs.length - pieces.length};
}

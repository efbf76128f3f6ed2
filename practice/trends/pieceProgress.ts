import {sort, sum} from 'd3-array';
import {attemptsOf, slotsOf, type Level} from './attempts';
import {endsOf} from './levels';
import {runsOf} from './likeWithLike';
import {fingerPointsOf, practiceDaysOf, type Dated} from './points';
import {verdictOf, type VerdictKind} from './verdict';

export interface PieceProgress {
  label: string;
  dayCount: number;
  kind: VerdictKind;
  /** Then and now, or one level for a piece that was played on one day. */
  levels: Level[];
}

/** How each piece went, the most played first. Only the first so many are worked out. */
export function progressOfPieces(dated: readonly Dated[], most: number) {
  const runs = sort(runsOf(fingerPointsOf(dated)), run => -sum(run, each => each.session.activeMs));
  const pieces = runs.slice(0, most).map((run): PieceProgress => {
    const {kind, levels} = verdictOf(run);
    const attempts = attemptsOf(run, slotsOf(run));
    return {
      label: run[run.length - 1].session.label,
      dayCount: practiceDaysOf(run).length,
      kind,
      levels: levels.length > 1 ? levels : attempts.length > 1 ? endsOf(attempts) : attempts,
    };
  });
  return {pieces, otherCount: runs.length - pieces.length};
}

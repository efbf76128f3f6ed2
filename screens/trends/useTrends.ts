import {useMemo} from 'react';
import type {Piece} from '../../practice/pieces/piece';
import type {Session} from '../../practice/sessions/session';
import {trendsOf, type Trends} from '../../practice/trends';
import {noteReportOf} from '../../practice/trends/noteReport';
import type {Filter} from '../../practice/trends/period';
import {useInSlices} from '../shell/useInSlices';

function* trendsFor(...question: Parameters<typeof trendsOf>) {
  return {question, trends: yield* trendsOf(...question), report: null};
}

function* withReport<Made extends {trends: Trends}>(made: Made) {
  return {made, trends: made.trends, report: yield* noteReportOf(made.trends)};
}

/**
 * What Trends shows, worked out in slices. The first verdict is shown before its report is ready.
 * Later ones wait for theirs, so that the page changes once. `isCurrent` is false until then.
 */
export function useTrends(
  history: readonly Session[],
  pieces: readonly Piece[],
  filter: Filter | null,
) {
  const first = useInSlices(
    useMemo(() => filter && (() => trendsFor(history, pieces, filter)), [history, pieces, filter]),
  );
  const whole = useInSlices(useMemo(() => first && (() => withReport(first)), [first]));
  const asked = [history, pieces, filter];
  return {
    shown: filter && (whole ?? first),
    isCurrent: whole?.made.question.every((part, place) => part === asked[place]) ?? false,
  };
}

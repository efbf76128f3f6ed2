import type {Finding} from '../findings';
import {mergeRows, type MeantTotals} from '../analysis';
import {adviceOf, digestsOf} from './advice';
import {landingTrendOf, type LandingAverage} from './landingTrend';
import type {Dated} from './points';
import {whatChanged, type SubjectChange} from './whatChanged';

/** What the sessions' digests say about single notes, fingers and leaps. */
export interface NoteReport {
  /** The latest session's. */
  toleranceCents: number;
  /** The meant notes of the whole period, lowest first. */
  rows: MeantTotals[];
  changes: SubjectChange[];
  landings: LandingAverage[] | null;
  advice: Finding[];
}

/** Takes one session or more. */
export function noteReportOf(dated: readonly Dated[]): NoteReport {
  const {toleranceCents} = dated[dated.length - 1].session;
  const rows = mergeRows(digestsOf(dated).map(digest => digest.rows));
  const changes = whatChanged(dated, rows, toleranceCents);
  return {
    toleranceCents,
    rows,
    changes,
    landings: landingTrendOf(dated, toleranceCents),
    advice: adviceOf(dated, changes, toleranceCents),
  };
}

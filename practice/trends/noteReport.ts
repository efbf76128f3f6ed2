import {noteHabitsOf, type Finding} from '../findings';
import {mergeRows, type Digest, type MeantTotals} from '../reading';
import {landingTrendOf, type LandingLevel} from './landingTrend';
import {firstRecentDay} from './likeWithLike';
import type {Dated} from './points';
import {isFixed, whatChanged, type SubjectChange} from './whatChanged';

/** What the sessions' digests say about single notes, fingers and leaps. */
export interface NoteReport {
  /** The latest session's. */
  toleranceCents: number;
  /** The meant notes of the whole period, lowest first. */
  rows: MeantTotals[];
  changes: SubjectChange[];
  landings: LandingLevel[] | null;
  advice: Finding[];
}

const digestsOf = (dated: readonly Dated[]): Digest[] =>
  dated.flatMap(({session}) => session.digest ?? []);

/** Advice is about the present: the latest days at the present A, and nothing that is fixed. */
function adviceOf(dated: readonly Dated[], changes: readonly SubjectChange[]): Finding[] {
  const recentFrom = firstRecentDay(dated);
  const {a4Hz} = dated[dated.length - 1].session;
  const recent = dated.filter(
    ({session}) => session.localDay >= recentFrom && session.a4Hz === a4Hz,
  );
  return noteHabitsOf(mergeRows(digestsOf(recent).map(digest => digest.rows))).filter(
    finding => !('midi' in finding && isFixed(changes, finding)),
  );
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
    advice: adviceOf(dated, changes),
  };
}

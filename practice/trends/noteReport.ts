import {mergeRows, type MeantTotals} from '../analysis';
import type {Finding} from '../findings';
import {placesOf, type WeakPlace} from '../places';
import type {Steps} from '../steps';
import {adviceOver} from './advice';
import {landingTrendOf, type LandingAverage} from './landingTrend';
import type {Period} from './period';
import {whatChanged, type SubjectChange} from './whatChanged';

/** What a period says about single notes, fingers, leaps and places. */
export interface NoteReport {
  /** The latest session's. */
  toleranceCents: number;
  /** The meant notes of the whole period, lowest first. Of one piece, only the stopped ones. */
  rows: MeantTotals[];
  changes: SubjectChange[];
  landings: LandingAverage[] | null;
  advice: Finding[];
  /** They went wrong day after day, and were in tune when last played. */
  fixedPlaces: WeakPlace[];
}

const SESSIONS_A_STEP = 100;

function* rowsOfPeriod({dated, pieceId}: Period): Steps<MeantTotals[]> {
  let rows: MeantTotals[] = [];
  for (let from = 0; from < dated.length; from += SESSIONS_A_STEP) {
    const tables = dated
      .slice(from, from + SESSIONS_A_STEP)
      .map(
        ({session}) => (pieceId ? session.pieces?.[0].figures.notes : session.digest?.rows) ?? [],
      );
    rows = mergeRows([rows, ...tables]);
    yield;
  }
  return rows;
}

/** Takes a period of one session or more. */
export function* noteReportOf(period: Period): Steps<NoteReport> {
  const {dated, pieceId} = period;
  const {toleranceCents} = dated[dated.length - 1].session;
  const rows = yield* rowsOfPeriod(period);
  const evidence = {
    toleranceCents,
    rows,
    changes: yield* whatChanged(period, rows, toleranceCents),
  };
  const places = yield* placesOf(period.withLeadUp);
  return {
    ...evidence,
    landings: pieceId === null ? landingTrendOf(dated, toleranceCents) : null,
    advice: yield* adviceOver(period, evidence, places.weak),
    fixedPlaces: places.fixed,
  };
}

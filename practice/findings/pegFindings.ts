import {max, sum} from 'd3-array';
import {stringOf} from '../music/fingerboard';
import {meanCents} from '../statistics/noteTotals';
import {usualA4Of} from '../analysis/tuningOffer';
import type {Analysis} from '../analysis/types';
import type {Finding} from './finding';
import type {Table} from './shownTable';
import {LEAST_CENTS} from './thresholds';

/** Beside a fault of the hand, a violin this near the session's A is not worth a sentence. */
const SLIGHT_CENTS = 8;
/** Once the whole violin is to be retuned, a string is singled out only if it is this far from the rest. */
const APART_FROM_MISTUNED_CENTS = 15;

const blamesFingers = ({kind}: Finding) => kind === 'handPosition' || kind === 'finger';

/** A drift, or a hand that is flat coming down, moves the notes that the strings are read from by up to its own size. */
const tiltCents = (faults: readonly Finding[]) =>
  max(faults, fault =>
    fault.kind === 'drift' || fault.kind === 'descending' ? Math.abs(fault.cents) : 0,
  ) ?? 0;

function violinFindings(analysis: Analysis, faults: readonly Finding[]): Finding[] {
  const {tuning, notes, fingered} = analysis;
  const {cents} = tuning;
  const isExplained =
    Math.abs(cents) < (faults.some(blamesFingers) ? SLIGHT_CENTS : 0) ||
    Math.abs(cents) < Math.min(tiltCents(faults), APART_FROM_MISTUNED_CENTS);
  if (!tuning.differs || isExplained) {
    return [];
  }
  const mistuning = {cents, suggestedA4Hz: usualA4Of(tuning), cost: notes.length * cents ** 2};
  const heardStrings = tuning.source === 'strings';
  const fingersGoAlong =
    fingered.count > 0 &&
    Math.abs(meanCents(fingered)) < LEAST_CENTS.note &&
    !faults.some(blamesFingers) &&
    !tuning.strings.some(string => string.isOff);
  return [
    heardStrings && !fingersGoAlong
      ? {kind: 'openStrings', ...mistuning}
      : {kind: 'tuningOffset', heardStrings, ...mistuning},
  ];
}

function stringFindings(
  {tuning, rows, referenceCents}: Analysis,
  faults: readonly Finding[],
  table: Table,
): Finding[] {
  const least = Math.max(tiltCents(faults), tuning.differs ? APART_FROM_MISTUNED_CENTS : 0);
  return tuning.strings
    .filter(
      ({midi, cents, isOff}) => isOff && Math.abs(cents) >= least && table.agrees(midi, cents),
    )
    .map(({midi, cents, count}) => ({
      kind: 'openString',
      midi,
      spelled: null,
      count,
      cents,
      allowsForTuning: referenceCents !== 0 || tuning.differs,
      cost: cents ** 2 * sum(rows, row => (stringOf(row.midi) === midi ? row.count : 0)),
    }));
}

/** What is to be said of the pegs, beside these `faults` of the fingers. */
export function pegFindingsOf(
  analysis: Analysis,
  faults: readonly Finding[],
  table: Table,
): Finding[] {
  const {retunedAtMs} = analysis.tuning;
  return [
    ...violinFindings(analysis, faults),
    ...stringFindings(analysis, faults, table),
    ...(retunedAtMs === null ? [] : [{kind: 'retuned', retunedAtMs, cost: 0} as const]),
  ];
}

import {sum} from 'd3-array';
import {stringOf} from '../fingerboard';
import {meanCents} from '../noteTotals';
import {usualA4Of} from '../reading/tuningOffer';
import type {SessionReading} from '../reading/types';
import type {Finding} from './finding';
import type {Table} from './table';
import {LEAST_CENTS} from './thresholds';

/** Beside a fault of the hand, a violin this near the session's A is not worth a sentence. */
const SLIGHT_CENTS = 8;
/** A drift, or a hand that is flat coming down, moves the mean of all notes by up to this part of itself. */
const TILT_PART = 0.7;
/** Once the whole violin is to be retuned, a string is singled out only if it is this far from the rest. */
const APART_FROM_MISTUNED_CENTS = 15;

const blamesFingers = ({kind}: Finding) => kind === 'handPosition' || kind === 'finger';

function violinFindings(reading: SessionReading, faults: readonly Finding[]): Finding[] {
  const {tuning, notes, fingered} = reading;
  const {cents} = tuning;
  const isExplained = faults.some(fault =>
    fault.kind === 'drift' || fault.kind === 'descending'
      ? Math.abs(cents) <= TILT_PART * Math.abs(fault.cents)
      : fault.kind === 'handPosition' && Math.abs(cents) < SLIGHT_CENTS,
  );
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

function stringFindings({tuning, rows, referenceCents}: SessionReading, table: Table): Finding[] {
  const least = tuning.differs ? APART_FROM_MISTUNED_CENTS : 0;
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
  reading: SessionReading,
  faults: readonly Finding[],
  table: Table,
): Finding[] {
  const {retunedAtMs} = reading.tuning;
  return [
    ...violinFindings(reading, faults),
    ...stringFindings(reading, table),
    ...(retunedAtMs === null ? [] : [{kind: 'retuned', retunedAtMs, cost: 0} as const]),
  ];
}

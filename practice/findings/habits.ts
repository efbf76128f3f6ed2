import {isOpenString} from '../music/fingerboard';
import {meanCents} from '../statistics/noteTotals';
import {carriedCents} from '../analysis/allowances';
import type {Digest} from '../analysis/digest';
import {levelsOf} from '../analysis/noteLevels';
import {mergeRows} from '../analysis/rows';
import {styleCentsOf} from '../analysis/style';
import {oneForEachNote, shortlist, type Finding} from './finding';
import {estimatesOf} from './noteEstimates';
import {noteFaultsOf, styleFindings} from './noteFaults';
import {samplesOfTotals} from './noteSamples';
import {tableOf} from './shownTable';
import {LEAST_CENTS} from './thresholds';

/** Playing is in first position when this share of its sessions was. */
const FIRST_POSITION_SHARE = 0.8;

/**
 * The habits of the fingers over many sessions, which agree with the table of their merged rows at
 * that tolerance. Nothing is said of the pegs, since those have been turned since.
 */
export function habitsOf(digests: readonly Digest[], toleranceCents: number): Finding[] {
  const rows = mergeRows(digests.map(digest => digest.rows));
  const inFirstPosition =
    digests.filter(digest => digest.inFirstPosition).length >=
    FIRST_POSITION_SHARE * digests.length;
  const levels = levelsOf(rows);
  const styleCents = styleCentsOf(levels);
  const offStrings = levels.filter(
    ({midi, cents}) => isOpenString(midi) && Math.abs(cents) >= LEAST_CENTS.finger,
  );
  const carried = carriedCents(levels, offStrings);
  const samples = samplesOfTotals(
    rows,
    row => meanCents(row) - (styleCents[row.midi] ?? 0) - (carried[row.midi] ?? 0),
  );
  const {ofHand, ofNotes} = noteFaultsOf(estimatesOf(samples.notes), {
    table: tableOf(rows, toleranceCents),
    inFirstPosition,
    allowsForTuning: false,
    stringCents: 0,
    stringsAreOff: true,
    dependence: samples.dependence,
  });
  const faults = oneForEachNote([...ofHand, ...ofNotes]);
  return shortlist([...faults, ...styleFindings(styleCents, faults)]);
}

import {max, mean, sum} from 'd3-array';
import {usualA4Of} from '../analysis/tuningOffer';
import type {Analysis} from '../analysis/types';
import {stringOf} from '../music/fingerboard';
import type {Finding} from './finding';
import {handFindings} from './noteFindings';
import type {Table} from './shownTable';

/** Once the whole violin is to be retuned, a string is singled out only if it is this far from the rest, and from true. */
const APART_FROM_MISTUNED_CENTS = 15;

/** "Everything" is off only if the fingers are within this part of the strings' offset from them. */
const MOST_HAND_PART = 0.4;

/** How far a drift, or being off when descending, moves the mean of all notes: 0.65 of its size. */
const slopeCents = (faults: readonly Finding[]) =>
  max(faults, fault =>
    fault.kind === 'drift' || fault.kind === 'descending' ? 0.65 * Math.abs(fault.cents) : 0,
  ) ?? 0;

/**
 * Pure fifths lower every stopped note of a flat key, so a flat hand can pass for that style. The
 * open strings don't move, so a strength over 0.5 is put down to the hand.
 */
function judgedHand({hand, style, stopped}: Analysis['fit']) {
  const keyCents = mean(stopped, note => note.pureFifthsCents) ?? 0;
  return hand && {...hand, cents: hand.cents + Math.max(0, style.strength - 0.5) * keyCents};
}

/** What is to be said of the pegs and the whole hand, beside these other `faults`. */
export function pegAndHandFindings(
  analysis: Analysis,
  faults: readonly Finding[],
  table: Table,
): Finding[] {
  const {tuning, notes, rows, referenceCents} = analysis;
  const {cents, differs, retunedAtMs} = tuning;
  const hand = judgedHand(analysis.fit);
  const suggestedA4Hz = usualA4Of(tuning);
  const explainedCents = slopeCents(faults);
  const findings = [
    ...(hand && Math.abs(hand.cents) > explainedCents
      ? handFindings(hand, analysis.fit, table)
      : []),
    ...tuning.strings
      .filter(
        string =>
          string.isOff &&
          Math.abs(string.cents) > analysis.conditions.toleranceCents &&
          (differs && suggestedA4Hz === null
            ? Math.min(Math.abs(string.cents), Math.abs(string.cents + cents)) >=
              APART_FROM_MISTUNED_CENTS
            : Math.abs(string.cents) >= explainedCents),
      )
      .map((string): Finding => ({
        kind: 'openString',
        midi: string.midi,
        spelled: null,
        count: string.count,
        cents: string.cents,
        cost:
          string.cents ** 2 *
          sum(rows, row => (stringOf(row.midi) === string.midi ? row.count : 0)),
      })),
  ];
  if (differs && Math.abs(cents) > explainedCents) {
    const mistuning = {cents, suggestedA4Hz, cost: notes.length * cents ** 2};
    const heardStrings = tuning.source === 'strings';
    const fingersGoAlong =
      hand !== null &&
      referenceCents !== 0 &&
      findings.length === 0 &&
      Math.abs(hand.cents / cents) < MOST_HAND_PART &&
      faults.every(({kind}) => kind !== 'finger');
    findings.push(
      heardStrings && !fingersGoAlong
        ? {kind: 'openStrings', ...mistuning}
        : {kind: 'tuningOffset', heardStrings, ...mistuning},
    );
  }
  return retunedAtMs === null ? findings : [...findings, {kind: 'retuned', retunedAtMs, cost: 0}];
}

import {greatest, sum} from 'd3-array';
import type {OpenString, Analysis, Tuning} from './types';

export type TuningOffer =
  /** The strings agree on an A that people tune to. */
  | {kind: 'a4'; a4Hz: number}
  /** One string is off from the others. */
  | {kind: 'string'; midi: number; cents: number}
  /** The strings are off together, but not at such an A. */
  | {kind: 'violin'; cents: number};

const USUAL_A4_HZ = {min: 438, max: 446};

/** Strings agree when none is further from the violin's A: pure fifths put the G 4 cents low. */
const AGREEING_CENTS = 10;

/** Less is not worth stopping for. */
const RETUNE_CENTS = 12;

/** Fewer may all have been stopped notes. */
const LEAST_OPEN_NOTES = 4;

const isUsual = (hz: number) =>
  Math.round(hz) >= USUAL_A4_HZ.min && Math.round(hz) <= USUAL_A4_HZ.max;

/** The whole-number A to set in place of retuning, if people tune to it and no string disagrees. */
export function usualA4Of({a4Hz, differs, strings}: Tuning): number | null {
  const agree = strings.every(({cents}) => Math.abs(cents) <= AGREEING_CENTS);
  return differs && agree && isUsual(a4Hz) ? Math.round(a4Hz) : null;
}

export function tuningOfferOf({tuning, notes}: Analysis): TuningOffer | null {
  const {strings, cents, differs} = tuning;
  const wereOpen =
    notes.some(note => note.isTuning) || sum(strings, string => string.count) >= LEAST_OPEN_NOTES;
  if (strings.length < 2 || !wereOpen) {
    return null;
  }
  const fromOthers = (string: OpenString) => string.cents - (differs ? 0 : cents);
  const off = strings.filter(
    string => string.isOff && Math.abs(fromOthers(string)) >= RETUNE_CENTS,
  );
  const worst = greatest(off, (string: OpenString) => Math.abs(string.cents));
  const a4Hz = usualA4Of(tuning);
  if (worst) {
    return {kind: 'string', midi: worst.midi, cents: worst.cents};
  }
  if (a4Hz !== null) {
    return {kind: 'a4', a4Hz};
  }
  return differs && !isUsual(tuning.a4Hz) && Math.abs(cents) >= RETUNE_CENTS
    ? {kind: 'violin', cents}
    : null;
}

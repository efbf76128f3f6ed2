import {greatest} from 'd3-array';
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

const isUsual = (hz: number) =>
  Math.round(hz) >= USUAL_A4_HZ.min && Math.round(hz) <= USUAL_A4_HZ.max;

/** The whole-number A to set in place of retuning, if people tune to it and no string disagrees. */
export function usualA4Of({a4Hz, differs, strings}: Tuning): number | null {
  const agree = strings.every(({cents}) => Math.abs(cents) <= AGREEING_CENTS);
  return differs && agree && isUsual(a4Hz) ? Math.round(a4Hz) : null;
}

/** What to suggest in a rest: another A, or a peg to turn. Null if the strings call for nothing. */
export function tuningOfferOf({tuning, notes, referenceCents}: Analysis): TuningOffer | null {
  const {strings, cents, differs} = tuning;
  if (strings.length < 2 || tuning.source !== 'strings') {
    return null;
  }
  // No string should be tuned to others that are off themselves.
  if (differs && !isUsual(tuning.a4Hz) && Math.abs(cents) >= RETUNE_CENTS) {
    return {kind: 'violin', cents};
  }
  const fromOthers = (string: OpenString) => string.cents - (differs ? 0 : cents);
  // The fit lags behind a peg just turned, so the string's last note must still be half as far off.
  function isStillOff(string: OpenString) {
    const [last] = notes.filter(({midi}) => midi === string.midi).slice(-1);
    return (last.cents + referenceCents - cents) / fromOthers(string) > 1 / 2;
  }
  const off = strings.filter(
    string => string.isOff && Math.abs(fromOthers(string)) >= RETUNE_CENTS && isStillOff(string),
  );
  const worst = greatest(off, (string: OpenString) => Math.abs(string.cents));
  if (worst) {
    return {kind: 'string', midi: worst.midi, cents: worst.cents};
  }
  const a4Hz = usualA4Of(tuning);
  return a4Hz === null ? null : {kind: 'a4', a4Hz};
}

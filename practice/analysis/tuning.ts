import {sum} from 'd3-array';
import {targetCents} from '../music/temperament';
import {passes} from './falseAlarms';
import type {Fit} from './fit';
import {LEAST_NAMES_FOR_HAND} from './model';
import type {Conditions, Tuning} from './types';

/** A stray note or two, with nothing else, say nothing of the violin. */
const LEAST_NOTES = 3;

/** What the fit says of the pegs. */
export function tuningOf(fit: Fit, {a4Hz, temperament}: Conditions): Omit<Tuning, 'accuracy'> {
  const {tuning, hand, open, stopped} = fit;
  const showsHand = stopped.length >= LEAST_NAMES_FOR_HAND;
  const source = showsHand ? (hand ? 'strings' : 'notes') : open.length > 0 ? 'strings' : 'setting';
  // The fit settles on one half of notes that are half sharp and half flat.
  const agreeing = stopped.filter(({cents}) => cents * tuning.cents > 0);
  const differs =
    (source !== 'notes' || 3 * agreeing.length >= 2 * stopped.length) &&
    sum([...open, ...stopped], ({count}) => count) >= LEAST_NOTES &&
    passes('tuning', tuning);
  return {
    source,
    cents: tuning.cents,
    a4Hz: a4Hz * 2 ** (tuning.cents / 1200),
    differs,
    retunedAtMs: fit.retunedAtMs,
    strings: fit.strings.map(string => {
      const {midi, count} = string;
      const heardCents = sum(open, one => (one.midi === midi ? one.count * one.cents : 0)) / count;
      return {
        midi,
        count,
        cents: heardCents - targetCents(midi, temperament, null) - (differs ? tuning.cents : 0),
        isOff: fit.strings.length > 1 && passes('string', string, fit.strings.length),
      };
    }),
  };
}

/** Fingers this near the session's A, and further from their strings, followed the app and not the violin. */
const FOLLOWING_CENTS = 5;

/** What notes are counted from: the violin's tuning if the fingers clearly followed it, or else 0. */
export function referenceOf(
  {hand, stopped}: Fit,
  {cents, differs}: Omit<Tuning, 'accuracy'>,
): number {
  const followsSetting =
    hand &&
    Math.abs(cents + hand.cents) < FOLLOWING_CENTS &&
    Math.abs(hand.cents) > FOLLOWING_CENTS;
  return differs && stopped.length >= LEAST_NAMES_FOR_HAND && !followsSetting ? cents : 0;
}

import {ease} from './oscillator';
import {between, type Random} from './random';
import type {Stroke, TimedNote} from './score';

/** A finger that drops on a sounding string changes its pitch this fast. */
const FINGER_DROP_MS = 8;

/** A finger that rolls into tune takes this long, unless given. */
export const CORRECTION_MS = 40;

const VIBRATO_GROWTH_MS = 80;

/** No hand is perfectly still. */
const TREMOR_CENTS = 0.8;

const {exp, sin, PI} = Math;

function fingeredCents({midi, cents = 0, correction, vibrato}: TimedNote, intoMs: number): number {
  const corrected = correction
    ? (correction.cents - cents) *
      ease(intoMs - correction.atMs, correction.overMs ?? CORRECTION_MS)
    : 0;
  const swing = vibrato
    ? vibrato.cents * ease(intoMs, VIBRATO_GROWTH_MS) * sin((2 * PI * vibrato.hz * intoMs) / 1000)
    : 0;
  return 100 * midi + cents + corrected + swing;
}

/** The pitch during a stroke, as a fractional midi number, by the time since the stroke began. */
export function pitchCurveOf(stroke: Stroke, random: Random): (ms: number) => number {
  // The bow's first bite pulls the string off pitch for a few periods.
  const biteCents = between(random, -15, 15);
  const tremorPerMs = (2 * PI * between(random, 7, 11)) / 1000;
  let index = 0;
  return ms => {
    const atMs = stroke[0].startMs + ms;
    while (index + 1 < stroke.length && atMs >= stroke[index + 1].startMs) {
      index++;
    }
    const note = stroke[index];
    const intoMs = atMs - note.startMs;
    const target = fingeredCents(note, intoMs);
    const origin = index > 0 ? fingeredCents(stroke[index - 1], stroke[index - 1].ms) : target;
    const fingered = origin + (target - origin) * ease(intoMs, note.slideMs ?? FINGER_DROP_MS);
    return (fingered + biteCents * exp(-ms / 7) + TREMOR_CENTS * sin(tremorPerMs * ms)) / 100;
  };
}

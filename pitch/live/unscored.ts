import type {Candidate} from '../frames/candidate';
import {fromDb, hopsIn, LONGEST_BOW_HOPS} from '../units';
import {HOLD_HOPS} from './needle';

const MAINS_HZ = [50, 60];

/** The grid holds its frequency to well within 0.5 %, and its hum lies mostly under 300 Hz. */
const MAINS_SLACK = 0.005;
const HIGHEST_HUM_HZ = 310;

/** Nobody practises in a louder hum, so that is a tone being played. */
const LOUDEST_HUM_POWER = fromDb(-20);

/** A tone is one that stays within 15 cents, or 60 if it may be a soft violin with vibrato. */
const STEADY_SHARE = {faint: 0.035, outOfRange: 0.009};
const LEAST_HOPS = {faint: hopsIn(45), outOfRange: hopsIn(140)};

type Kind = keyof typeof STEADY_SHARE;

const isNearMultiple = (hz: number, mainsHz: number) =>
  Math.abs(Math.round(hz / mainsHz) * mainsHz - hz) < MAINS_SLACK * hz;

const isMainsHum = ({hz, power}: Candidate) =>
  power < LOUDEST_HUM_POWER &&
  hz < HIGHEST_HUM_HZ &&
  (isNearMultiple(hz, MAINS_HZ[0]) || isNearMultiple(hz, MAINS_HZ[1]));

/** Follows a tone that misses a gate, to tell the player why it is not shown. */
export function createUnscoredTone() {
  const tone = {
    /** Why it is not shown; null when there is no such tone. */
    kind: null as Kind | null,
    /** Its frequency, which the noise floor must not learn while the tone may be a bow stroke; or 0. */
    hz: 0,
    hear,
  };
  let runHz = 0;
  let runHops = 0;
  let idleHops = 0;

  /** Call it every hop, with the gate that `candidate` missed, if any. */
  function hear(kind: Kind | null, candidate: Candidate) {
    tone.hz = 0;
    idleHops++;
    if (kind !== null && !isMainsHum(candidate)) {
      if (Math.abs(candidate.hz / runHz - 1) > STEADY_SHARE[kind]) {
        runHz = candidate.hz;
        runHops = 0;
      }
      tone.hz = ++runHops < LONGEST_BOW_HOPS ? candidate.hz : 0;
      if (runHops >= LEAST_HOPS[kind]) {
        tone.kind = kind;
        idleHops = 0;
      }
    } else if (runHops < LONGEST_BOW_HOPS) {
      runHops = 0;
    }
    tone.kind = idleHops > HOLD_HOPS ? null : tone.kind;
  }

  return tone;
}

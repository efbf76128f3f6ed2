import {centsFrom, toTenths} from '../cents';
import type {Frame} from '../frames/frame';
import {isInRange} from '../frames/candidates';
import {GATE_CONFIDENCE, GATE_DB, HOP_MS} from '../limits';
import {medianOf} from '../series';
import {LEAST_PRIOR, type Priors} from '../tracks/priors';
import {hasStayed, ONSET_NOVELTY, REACH_CENTS, type Track} from '../tracks/tracks';
import type {Reading} from '../types';
import {fromDb, hopsIn} from '../units';
import {createHints} from './hints';
import {createMasking} from './masking';
import {createNeedle} from './needle';
import {createSecondNote} from './secondNote';
import {createHysteresis} from './hysteresis';
import {createUnscoredTone} from './unscored';

/** This far under its peak the bow has let go, and the pitch is no longer the player's to correct. */
const RELEASED_DB = 9;

/** Under −80 dBFS a pitch is too distant to be the player's. */
const AUDIBLE_DB = -80;

/** A pitch under the gate that has fallen this far from its peak is a note dying away. */
const DYING_DB = 6;

/** Beside a piano, a sound must first show for this long the exact harmonics that a bow gives. */
const PROOF_HOPS = hopsIn(35);
const PROOF_CENTS = 3.2;

/** Amid talk, a sound must first hold still for a moment, or stay in a vibrato's reach for longer. */
const STILL_HOPS = hopsIn(90);
const STILL_CENTS = 12;
const PLACE_HOPS = hopsIn(350);

const mayBeSpeech = (track: Track) =>
  !hasStayed(track, STILL_HOPS, STILL_CENTS) && !hasStayed(track, PLACE_HOPS, REACH_CENTS);

const mayBePiano = ({inharmonicity, count, ageHops}: Track) =>
  ageHops < PROOF_HOPS || medianOf(inharmonicity, count - PROOF_HOPS, count) > PROOF_CENTS;

const isReleased = ({power, peakPower, novelty, count}: Track) =>
  power[count - 1] < peakPower - RELEASED_DB && novelty[count - 1] < ONSET_NOVELTY;

/** Decides what Live shows. */
export function createDisplay(frame: Frame, priors: Priors, a4Hz: number, toleranceCents: number) {
  const needle = createNeedle(frame.window, a4Hz);
  const steady = createHysteresis(toleranceCents);
  const unscored = createUnscoredTone();
  const secondNote = createSecondNote();
  const masking = createMasking(frame);
  const hintFor = createHints();
  let shownAtHop = -Infinity;
  let wasShown = false;
  let cents = 0;

  const isBelievable = (track: Track) =>
    !(priors.speech > LEAST_PRIOR && mayBeSpeech(track)) &&
    !(priors.piano > LEAST_PRIOR && mayBePiano(track));

  function isFaint(hop: number, {power, peakPower, count, ageHops}: Track): boolean {
    const now = power[count - 1];
    const isOfShownNote = hop - ageHops + 1 <= shownAtHop;
    return (
      now > AUDIBLE_DB &&
      !(isOfShownNote && now < peakPower - DYING_DB) &&
      peakPower - now < 2 * DYING_DB
    );
  }

  function isOutOfRange(): boolean {
    const {candidates, isTooHigh} = frame;
    const {loudest} = candidates;
    return (
      candidates.count > 0 &&
      !isInRange(loudest) &&
      (isTooHigh || loudest.power > fromDb(GATE_DB)) &&
      loudest.inharmonicity < PROOF_CENTS &&
      candidates.confidence >= GATE_CONFIDENCE
    );
  }

  function readingAt(hop: number, second: Track | null): Reading {
    const atMs = hop * HOP_MS;
    if (!needle.isUp(hop)) {
      const kind = unscored.kind ?? (frame.standsOut() ? 'unclear' : 'silent');
      return {kind: masking.isMasked ? 'masked' : kind, atMs, hint: null};
    }
    const {midi, pitch, rawPitch, ageHops} = needle;
    if (needle.movedAtHop === hop) {
      cents = toTenths(
        steady(atMs, midi, centsFrom(midi, pitch), ageHops, wasShown, rawPitch - pitch),
      );
    }
    return {
      kind: 'pitch',
      atMs,
      midi,
      cents,
      rawCents: toTenths(rawPitch - 100 * midi),
      second: secondNote(hop, midi, second),
      hint: null,
    };
  }

  return {
    unscored,
    masking,

    /** Call it every hop, with the lead and the other string of a double stop. */
    read(hop: number, lead: Track | null, second: Track | null): Reading {
      const track = lead && isBelievable(lead) ? lead : null;
      const isLoud = track !== null && track.power[track.count - 1] >= GATE_DB;
      if (isLoud) {
        shownAtHop = hop;
      }
      if (isLoud && !isReleased(track)) {
        needle.follow(hop, track);
      }
      const isTooSoft =
        track !== null &&
        !isLoud &&
        track.confidence[track.count - 1] >= GATE_CONFIDENCE &&
        isFaint(hop, track);
      const missedGate = isTooSoft ? 'faint' : !isLoud && isOutOfRange() ? 'outOfRange' : null;
      unscored.hear(missedGate, frame.candidates.loudest);
      masking.update(needle.isUp(hop), lead);
      const reading = readingAt(hop, second);
      wasShown = reading.kind === 'pitch';
      reading.hint = hintFor(reading, masking.isTooLoud);
      return reading;
    },
  };
}

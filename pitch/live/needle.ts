import {midiOf, pitchOf} from '../cents';
import type {SoundWindow} from '../frames/window';
import {measurePeriod, preferShorterPeriod} from '../frames/yin';
import {GATE_CONFIDENCE} from '../limits';
import {hasStayed, type Track} from '../tracks/tracks';
import {hopsIn, WINDOW_HOPS} from '../units';
import {createRunningCentre, VIBRATO_HOPS} from './runningCentre';

/** A pitch this far from the centre, and beyond its swing, is another note. */
const JUMP_CENTS = 45;
const SWING_SHARE = 0.7;

/**
 * A player's vibrato goes on into the next note, so its swing is forgotten only over half a
 * second.
 */
const SWING_KEPT = 0.98;

/** Until a vibrato has shown its swing, a pitch that moves no faster than one gets more room. */
const UNKNOWN_SWING_HOPS = hopsIn(130);
const UNKNOWN_SWING_CENTS = 35;
const MOST_VIBRATO_MOTION_CENTS = 32;

/** The bow's first bite is off pitch, and is left out of the note's centre. */
const ATTACK_HOPS = hopsIn(25);

/**
 * YIN is trusted from this confidence. Less will do just after a still note, and more is needed
 * during a vibrato.
 */
const YIN_TRUSTED = 0.9;
const YIN_AFTER_CALM = 0.8;
const YIN_AFTER_VIBRATO = 0.95;

/**
 * A new note that YIN is unsure of is shown once it has moved less than this a hop, for as long as
 * an attack lasts. After a vibrato it takes over a window, since the end of a swing is still too.
 */
const STILL_CENTS = 5.5;

/** A pitch that goes up and down by less than this has no vibrato. */
const LEAST_SWING_CENTS = 4;

/** A name is kept until the pitch is 8 cents past the line to the next one. */
const NAME_REACH_CENTS = 58;

/** The first name may come from one swing of a vibrato, so it is checked when the centre is known. */
const NAMING_REACH_CENTS = 52;

/** The last pitch stays up this long, through a change of bow or a click. */
export const HOLD_HOPS = hopsIn(100);

/**
 * The needle is the pitch on show. It follows the track being played (the lead) as promptly as the
 * sound allows: until a note fills the window, YIN reads it on the newest samples, unsmoothed.
 */
export function createNeedle(window: SoundWindow, a4Hz: number) {
  const centre = createRunningCentre();
  const yin = {hz: 0, confidence: 0};
  const needle = {midi: 0, pitch: 0, rawPitch: 0, ageHops: 0, movedAtHop: -Infinity, isUp, follow};
  let swingCents = 0;

  /** Whether a pitch is on show. */
  function isUp(hop: number): boolean {
    return hop - needle.movedAtHop < HOLD_HOPS;
  }

  const isSwinging = (hop: number) =>
    isUp(hop) && needle.ageHops > WINDOW_HOPS + VIBRATO_HOPS && centre.swing > LEAST_SWING_CENTS;

  function isJump(pitch: number, motion: number): boolean {
    const isSwingUnknown =
      needle.ageHops > WINDOW_HOPS &&
      motion < MOST_VIBRATO_MOTION_CENTS &&
      centre.count < UNKNOWN_SWING_HOPS;
    const roomCents = SWING_SHARE * swingCents + (isSwingUnknown ? UNKNOWN_SWING_CENTS : 0);
    return Math.abs(pitch - needle.pitch) > JUMP_CENTS + roomCents;
  }

  function hasHeldStill(hop: number, track: Track): boolean {
    const hops = isSwinging(hop) ? WINDOW_HOPS + 1 : ATTACK_HOPS;
    return hasStayed(track, hops, (hops - 1) * STILL_CENTS);
  }

  function trustedConfidence(hop: number, track: Track): number {
    const isStep = Math.min(track.ageHops, needle.ageHops) > UNKNOWN_SWING_HOPS;
    return isSwinging(hop) ? YIN_AFTER_VIBRATO : isStep ? YIN_AFTER_CALM : YIN_TRUSTED;
  }

  /** YIN's pitch near a track's, on the newest samples; 0 if it is unsure. */
  function newestPitch(hop: number, track: Track): number {
    measurePeriod(window, track.hz, yin);
    if (yin.confidence <= trustedConfidence(hop, track)) {
      return 0;
    }
    if (track.ageHops <= ATTACK_HOPS) {
      preferShorterPeriod(window, yin);
    }
    return pitchOf(yin.hz, a4Hz);
  }

  /** The pitch to show for the lead, or 0 while it is in doubt. */
  function pitchOfLead(hop: number, track: Track): number {
    const i = track.count - 1;
    const pitch = track.pitch[i];
    const isNew = !isUp(hop) || isJump(pitch, track.motion[i]);
    const isBelieved =
      track.confidence[i] >= GATE_CONFIDENCE && (!isNew || hasHeldStill(hop, track));
    const isYinWanted = !isBelieved || isNew || needle.ageHops < WINDOW_HOPS;
    return (isYinWanted && newestPitch(hop, track)) || (isBelieved ? pitch : 0);
  }

  function follow(hop: number, track: Track) {
    const i = track.count - 1;
    const pitch = pitchOfLead(hop, track);
    if (pitch === 0) {
      return;
    }
    const isNew = !isUp(hop) || isJump(pitch, track.motion[i]);
    needle.ageHops = isNew ? 1 : needle.ageHops + 1;
    if (needle.ageHops <= ATTACK_HOPS) {
      centre.count = 0;
    }
    centre.add(pitch);
    swingCents = Math.max(centre.swing, swingCents * SWING_KEPT);
    const isFilling = needle.ageHops <= WINDOW_HOPS;
    const reachCents = needle.ageHops === VIBRATO_HOPS ? NAMING_REACH_CENTS : NAME_REACH_CENTS;
    needle.rawPitch = pitch;
    needle.pitch = isFilling ? pitch : centre.pitch;
    if (isFilling || Math.abs(needle.pitch - 100 * needle.midi) > reachCents) {
      needle.midi = midiOf(needle.pitch);
    }
    needle.movedAtHop = hop;
  }

  return needle;
}

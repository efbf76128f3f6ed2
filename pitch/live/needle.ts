import {midiOf, pitchOf} from '../cents';
import type {SoundWindow} from '../frames/window';
import {measurePeriod, preferShorterPeriod} from '../frames/yin';
import {GATE_CONFIDENCE} from '../limits';
import {hasStayed, type Track} from '../tracks/tracks';
import {hopsIn} from '../units';
import {createCentre, VIBRATO_HOPS} from './centre';

/** A pitch this far from the centre, and beyond its swing, is another note. */
const JUMP_CENTS = 45;
const SWING_SHARE = 0.7;

/** Until a vibrato has shown its swing, a pitch that moves no faster than one gets more room. */
const UNKNOWN_SWING_HOPS = hopsIn(150);
const UNKNOWN_SWING_CENTS = 40;
const MOST_VIBRATO_MOTION_CENTS = 32;

/** Until a note fills the window, YIN reads it on the newest samples, and it is shown as it comes. */
const FILLING_HOPS = hopsIn(45);
const ATTACK_HOPS = hopsIn(25);
const YIN_TRUSTED = 0.86;

/** A new note that YIN is unsure of waits until it holds still; longer after a vibrato, whose ends slip. */
const STILL_CENTS = 8;
const STILL_HOPS = hopsIn(25);
const STILL_AFTER_VIBRATO_HOPS = hopsIn(60);
const LEAST_SWING_CENTS = 4;

/** A name is kept until the pitch is 8 cents past the line to the next one. */
const NAME_REACH_CENTS = 58;

/** The first name may come from one swing of a vibrato, so it is checked when the centre is known. */
const NAMING_REACH_CENTS = 52;

/** The last pitch stays up this long, through a change of bow or a click. */
const HOLD_HOPS = hopsIn(100);

/** Follows the lead's pitch, as promptly as the sound allows. */
export function createNeedle(window: SoundWindow, a4Hz: number) {
  const centre = createCentre();
  const yin = {hz: 0, confidence: 0};
  const needle = {midi: 0, pitch: 0, rawPitch: 0, ageHops: 0, isUp, follow};
  let lastHop = -Infinity;

  function isUp(hop: number): boolean {
    return hop - lastHop < HOLD_HOPS;
  }

  const isSwinging = () => needle.ageHops > VIBRATO_HOPS && centre.swing > LEAST_SWING_CENTS;

  function isJump(pitch: number, motion: number): boolean {
    const isSwingUnknown =
      needle.ageHops > FILLING_HOPS &&
      motion < MOST_VIBRATO_MOTION_CENTS &&
      centre.count < UNKNOWN_SWING_HOPS;
    const roomCents = SWING_SHARE * centre.swing + (isSwingUnknown ? UNKNOWN_SWING_CENTS : 0);
    return Math.abs(pitch - needle.pitch) > JUMP_CENTS + roomCents;
  }

  const hasHeldStill = (track: Track) =>
    hasStayed(track, isSwinging() ? STILL_AFTER_VIBRATO_HOPS : STILL_HOPS, STILL_CENTS);

  /** YIN's pitch near a track's, on the newest samples; 0 if it is unsure. */
  function newestPitch(track: Track): number {
    measurePeriod(window, track.hz, yin);
    if (track.ageHops <= ATTACK_HOPS && yin.confidence > YIN_TRUSTED) {
      preferShorterPeriod(window, yin);
    }
    return yin.confidence > YIN_TRUSTED ? pitchOf(yin.hz, a4Hz) : 0;
  }

  /** The pitch to show for the lead, or 0 while it is in doubt. */
  function pitchOfLead(hop: number, track: Track): number {
    const i = track.count - 1;
    const pitch = track.pitch[i];
    const isNew = !isUp(hop) || isJump(pitch, track.motion[i]);
    const isBelieved = track.confidence[i] >= GATE_CONFIDENCE && (!isNew || hasHeldStill(track));
    const isYinWanted = !isBelieved || isNew || needle.ageHops < FILLING_HOPS;
    return (isYinWanted && newestPitch(track)) || (isBelieved ? pitch : 0);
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
    const isFilling = needle.ageHops <= FILLING_HOPS;
    const reachCents = needle.ageHops === VIBRATO_HOPS ? NAMING_REACH_CENTS : NAME_REACH_CENTS;
    needle.rawPitch = pitch;
    needle.pitch = isFilling ? pitch : centre.pitch;
    if (isFilling || Math.abs(needle.pitch - 100 * needle.midi) > reachCents) {
      needle.midi = midiOf(needle.pitch);
    }
    lastHop = hop;
  }

  return needle;
}

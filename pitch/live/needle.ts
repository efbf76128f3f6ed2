import {midiOf, pitchOf} from '../cents';
import type {SoundWindow} from '../frames/window';
import {measurePeriod, preferShorterPeriod} from '../frames/yin';
import {GATE_CONFIDENCE} from '../limits';
import {rangeOf} from '../series';
import type {Track} from '../tracks/track';
import {createCentre} from './centre';

/** A pitch this far from the centre, and beyond its swing, is another note. */
const JUMP_CENTS = 45;
const SWING_SHARE = 0.7;

/** Until a vibrato has had time to show its swing, it gets this much more room. */
const UNKNOWN_SWING_CENTS = 40;
const UNKNOWN_SWING_HOPS = 16;
const MOST_VIBRATO_MOTION_CENTS = 32;

/** Until a note fills the window, YIN reads it on the newest samples, and it is shown as it comes. */
const FILLING_HOPS = 4;
const ATTACK_HOPS = 2;
const YIN_TRUSTED = 0.9;

/** A new note that YIN is less sure of waits until its pitch has held still from hop to hop. */
const YIN_PROMPT = 0.91;

/** Less will do for a semitone from a still note, and more is needed after a vibrato. */
const YIN_PROMPT_AFTER_CALM = 0.8;
const YIN_PROMPT_AMID_VIBRATO = 0.97;
const CALM_CENTS = 4;
const CALM_HOPS = 12;
const LONG_NOTE_HOPS = 26;
const STILL_CENTS = 8;
const DOUBTED_HOPS = 6;

/** After a vibrato, whose ends slip and scratch, it must hold for longer. */
const STILL_HOPS = 4;
const STILL_RANGE_CENTS = 20;

/** It waits less if it is the loudest voice, came with a clear onset and is no one's overtone. */
const PLAIN_STILL_CENTS = 15;
const PLAIN_HOPS = 2;
const PLAIN_ONSET = 0.6;
const HIGHEST_OVERTONE = 4;
const OVERTONE_SLACK = 0.03;

/** A name is kept until the pitch is 8 cents past the line to the next one. */
const NAME_REACH_CENTS = 58;

/** The first name may come from one swing of a vibrato, so it is checked when the centre is known. */
const NAMING_HOPS = 20;
const NAMING_REACH_CENTS = 52;

/** The last pitch stays up for 100 ms, through a change of bow or a click. */
const HOLD_HOPS = 9;

/** Follows the lead's pitch, as promptly as the sound allows. */
export function createNeedle(window: SoundWindow, tracks: Track[], a4Hz: number) {
  const centre = createCentre();
  const yin = {hz: 0, confidence: 0};
  const needle = {midi: 0, pitch: 0, rawPitch: 0, ageHops: 0, isUp, follow};
  let lastHop = -Infinity;

  function isUp(hop: number): boolean {
    return hop - lastHop < HOLD_HOPS;
  }

  const isSwinging = () => needle.ageHops > LONG_NOTE_HOPS && centre.swing > CALM_CENTS;

  function isJump(pitch: number, motion: number): boolean {
    const isSwingUnknown =
      needle.ageHops > FILLING_HOPS &&
      motion < MOST_VIBRATO_MOTION_CENTS &&
      centre.count < UNKNOWN_SWING_HOPS;
    const roomCents = SWING_SHARE * centre.swing + (isSwingUnknown ? UNKNOWN_SWING_CENTS : 0);
    return Math.abs(pitch - needle.pitch) > JUMP_CENTS + roomCents;
  }

  function isOvertone({hz}: Track): boolean {
    for (let t = 0; t < tracks.length; t++) {
      const ratio = hz / tracks[t].hz;
      const multiple = Math.round(ratio);
      if (
        tracks[t].count > 0 &&
        multiple > 1 &&
        multiple <= HIGHEST_OVERTONE &&
        Math.abs(ratio / multiple - 1) < OVERTONE_SLACK
      ) {
        return true;
      }
    }
    return false;
  }

  function hasHeldStill(track: Track): boolean {
    const {count, ageHops, heard, motion, margin, onset} = track;
    const isPlain = onset > PLAIN_ONSET && margin[count - 1] === 0 && !isOvertone(track);
    return (
      ageHops >= (isPlain ? PLAIN_HOPS : DOUBTED_HOPS) &&
      (!isSwinging() ||
        (count > STILL_HOPS &&
          rangeOf(track.pitch, count - STILL_HOPS, count) < STILL_RANGE_CENTS)) &&
      heard[count - 2] === 1 &&
      motion[count - 1] < (ageHops > DOUBTED_HOPS ? STILL_CENTS : PLAIN_STILL_CENTS)
    );
  }

  /** YIN's pitch near a track's, on the newest samples; 0 unless it is this confident. */
  function newestPitch(track: Track, leastConfidence: number): number {
    measurePeriod(window, track.hz, yin);
    if (yin.confidence > leastConfidence && track.ageHops <= PLAIN_HOPS) {
      preferShorterPeriod(window, yin);
    }
    return yin.confidence > leastConfidence ? pitchOf(yin.hz, a4Hz) : 0;
  }

  function promptConfidence(track: Track): number {
    const isCalm =
      track.ageHops > DOUBTED_HOPS && centre.count >= CALM_HOPS && centre.swing <= CALM_CENTS;
    return isSwinging() ? YIN_PROMPT_AMID_VIBRATO : isCalm ? YIN_PROMPT_AFTER_CALM : YIN_PROMPT;
  }

  /** The pitch to show for the lead, or 0 while it is in doubt. */
  function pitchOfLead(hop: number, track: Track): number {
    const i = track.count - 1;
    const pitch = track.pitch[i];
    const isNew = !isUp(hop) || isJump(pitch, track.motion[i]);
    const isBelieved = track.confidence[i] >= GATE_CONFIDENCE && (!isNew || hasHeldStill(track));
    if (!isBelieved) {
      return newestPitch(track, promptConfidence(track));
    }
    return ((isNew || needle.ageHops < FILLING_HOPS) && newestPitch(track, YIN_TRUSTED)) || pitch;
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
    const reachCents = needle.ageHops === NAMING_HOPS ? NAMING_REACH_CENTS : NAME_REACH_CENTS;
    needle.rawPitch = pitch;
    needle.pitch = isFilling ? pitch : centre.pitch;
    if (isFilling || Math.abs(needle.pitch - 100 * needle.midi) > reachCents) {
      needle.midi = midiOf(needle.pitch);
    }
    lastHop = hop;
  }

  return needle;
}

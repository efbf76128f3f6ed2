import {overtoneOf, type Voice} from './voices';

/** 70 cents a hop is more than any vibrato moves, and less than the step to the next note. */
const SAME_VOICE_RATIO = 1.04;

/** A voice is remembered through a gap this long. */
const MEMORY_HOPS = 4;

/** For its first 50 ms a voice has no claim: the louder string of a double stop may speak second. */
const SETTLING_HOPS = 5;

/** Longer than a metronome's beep stays in the window. */
const BEEP_HOPS = 8;

/** A string has overtones, and a beep has next to none. */
const BEEP_TOP_SHARE = 0.9;

/** Against 60 to 90 ms earlier: a voice that has just begun, and one that is dying away. */
const RISEN = 2;
const ENTERED = 3;
const FALLEN = 0.7;

/** A voice 9 dB softer than another is in its background. */
const BACKGROUND_SHARE = 0.125;

/** 20 dB under its own peak, a voice is its echo. */
const ECHO_SHARE = 0.01;

/** Peaks are forgotten at 11 dB a second, which is faster than a diminuendo. */
const FORGETTING = 0.97;

const isSameVoice = (aHz: number, bHz: number) =>
  aHz < bHz * SAME_VOICE_RATIO && bHz < aHz * SAME_VOICE_RATIO;

/**
 * Follows the voice that is being played. Of two voices it keeps to the one it holds, so that a
 * double stop is one note and a beep is none, until a newer one takes over.
 */
export function createLead() {
  const held = {hz: 0, hops: 0, missedHops: 0, peakPower: 0};
  const rival = {hz: 0, hops: 0, hasEntered: false};
  let recentPeakPower = 0;

  function takesOver(challenger: Voice, holder: Voice): boolean {
    const ratio = challenger.power / holder.power;
    const isString = challenger.topPower < BEEP_TOP_SHARE * challenger.power;
    const isNoBeep = isString || rival.hops > BEEP_HOPS;
    const isNewer = challenger.earlierPower < 2 * ratio * holder.earlierPower;
    if (held.hops < SETTLING_HOPS && ratio > 1 && isNewer) {
      return true;
    }
    if (ratio * BACKGROUND_SHARE > 1 && isNoBeep) {
      return true;
    }
    if (!rival.hasEntered) {
      return false;
    }
    // An open string rings on under the next note, and may at first be the louder of the two.
    if (holder.power < FALLEN * holder.earlierPower) {
      return ratio > (isString ? 0.5 : 2);
    }
    return ratio > 1 && rival.hops > 2 && isNoBeep;
  }

  return {
    held: held as Readonly<typeof held>,

    choose(first: Voice, second: Voice): Voice {
      const holder = isSameVoice(first.hz, held.hz) ? first : second;
      const challenger = holder === first ? second : first;
      if (!isSameVoice(holder.hz, held.hz) || challenger.hz === 0) {
        rival.hops = 0;
        return first;
      }
      if (rival.hops === 0 || !isSameVoice(challenger.hz, rival.hz)) {
        rival.hops = 0;
        rival.hasEntered = false;
      }
      rival.hz = challenger.hz;
      rival.hops++;
      rival.hasEntered ||=
        held.hops > SETTLING_HOPS + 1 && challenger.power > ENTERED * challenger.earlierPower;
      return takesOver(challenger, holder) ? challenger : holder;
    },

    /** For how many hops `voice` had sounded beside the held one before it took over. */
    waitedHops: (voice: Voice) =>
      rival.hasEntered && rival.hops > 0 && isSameVoice(voice.hz, rival.hz)
        ? Math.min(rival.hops - 1, BEEP_HOPS)
        : 0,

    isHeld: (voice: Voice) => isSameVoice(voice.hz, held.hz),

    /** Whether `voice` only comes to light as the playing stops: an echo, a ringing string. */
    isLeftOver(voice: Voice): boolean {
      const isEcho = voice.power < ECHO_SHARE * held.peakPower;
      if (overtoneOf(voice.hz, held.hz) && voice.power < 2 * ECHO_SHARE * held.peakPower) {
        return true;
      }
      if (
        voice.power > RISEN * voice.earlierPower ||
        (rival.hasEntered && isSameVoice(voice.hz, rival.hz))
      ) {
        return false;
      }
      return isSameVoice(voice.hz, held.hz)
        ? isEcho
        : voice.power < BACKGROUND_SHARE * recentPeakPower;
    },

    /** Ends the hop, with the voice that was taken for a note, if any. */
    follow(voice: Voice | null) {
      held.peakPower *= FORGETTING;
      recentPeakPower *= FORGETTING;
      if (voice === null) {
        held.hz = ++held.missedHops > MEMORY_HOPS ? 0 : held.hz;
        return;
      }
      if (!isSameVoice(voice.hz, held.hz)) {
        held.hops = 0;
        held.peakPower = 0;
        rival.hops = 0;
        rival.hasEntered = false;
      }
      held.hz = voice.hz;
      held.hops++;
      held.missedHops = 0;
      held.peakPower = Math.max(held.peakPower, voice.power);
      recentPeakPower = Math.max(recentPeakPower, voice.power);
    },
  };
}

import {hasOvertones, hasRisen, isDying, isSameVoice, overtoneOf, type Voice} from './voice';

/** A voice is remembered for the length of a window, as at a change of bow. */
const MEMORY_HOPS = 4;

/** For 50 ms a voice has no claim: the louder string of a double stop may speak second. */
const SETTLING_HOPS = 5;

/** How long a metronome's click, and its beep, can pass for a voice. */
const CLICK_HOPS = 2;
const BEEP_HOPS = 8;

/** A second voice has entered if two thirds of its power are new within its first 90 ms. */
const ENTERED_SHARE = 0.67;
const ENTRY_HOPS = 8;

/** 3 dB, the least that sounds clearly louder. */
const LOUDER = 2;

/** A voice 9 dB softer than another is in its background. */
const BACKGROUND_SHARE = 0.125;

/** 17 dB under its own peak a voice is its echo, unless it still holds its level after 230 ms. */
const ECHO_HOPS = 20;
const ECHO_SHARE = 0.02;

/** Peaks are forgotten at 11 dB a second, which is faster than a diminuendo. */
const FORGETTING = 0.97;

/** 13 dB under its peak and still dying, a voice is no longer being bowed. */
const FADED_SHARE = 0.05;

/**
 * Follows the voice that is being played. Of two voices it keeps to the one it holds, so that a
 * double stop is one note and a beep is none, until a newer one takes over.
 */
export function createLead() {
  const held = {hz: 0, hops: 0, missedHops: 0, peakPower: 0};
  const rival = {hz: 0, hops: 0, hasEntered: false};
  /** The held voice's pitch, also after it has been lost. */
  let lastHz = 0;
  let recentPeakPower = 0;

  function takesOver(challenger: Voice, holder: Voice): boolean {
    const ratio = challenger.power / holder.power;
    const isNoBeep = hasOvertones(challenger) || rival.hops > BEEP_HOPS;
    const isNoOlder = challenger.earlierPower < LOUDER * ratio * holder.earlierPower;
    if (held.hops < SETTLING_HOPS && ratio > 1 && isNoOlder) {
      return true;
    }
    const wasHidden = challenger.hiddenHops > 0;
    if (wasHidden || (ratio * BACKGROUND_SHARE > 1 && isNoBeep)) {
      return true;
    }
    if (!rival.hasEntered) {
      return false;
    }
    // An open string rings on under the next note, and may at first be the louder of the two.
    if (isDying(holder)) {
      return ratio > (hasOvertones(challenger) ? 1 / LOUDER : LOUDER);
    }
    return ratio > 1 && rival.hops > CLICK_HOPS && isNoBeep;
  }

  const hasEntered = (voice: Voice) => rival.hasEntered && isSameVoice(voice.hz, rival.hz);

  return {
    held,

    /** `first` is the stronger voice, and `second` may be none. */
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
        held.hops > SETTLING_HOPS + 1 &&
        rival.hops <= ENTRY_HOPS &&
        challenger.gainedPower > ENTERED_SHARE * challenger.power;
      return takesOver(challenger, holder) ? challenger : holder;
    },

    /** For how many hops `voice` had sounded beside the held one before it took over. */
    waitedHops: (voice: Voice) =>
      rival.hops > 0 && hasEntered(voice) ? Math.min(rival.hops - 1, BEEP_HOPS) : voice.hiddenHops,

    isFading: (voice: Voice) =>
      isSameVoice(voice.hz, held.hz) &&
      voice.power < FADED_SHARE * held.peakPower &&
      (isDying(voice) || voice.power < ECHO_SHARE * held.peakPower),

    /** Whether `voice` only comes to light as the playing stops: an echo, a ringing string. */
    isLeftOver(voice: Voice): boolean {
      if (isSameVoice(voice.hz, held.hz)) {
        return false;
      }
      const isLastAgain = isSameVoice(voice.hz, lastHz);
      if (isLastAgain && held.missedHops > ECHO_HOPS && !isDying(voice)) {
        return false;
      }
      const isOfLast = isLastAgain || overtoneOf(voice.hz, lastHz) > 0;
      if (isOfLast && held.missedHops <= ECHO_HOPS && voice.power < ECHO_SHARE * held.peakPower) {
        return true;
      }
      const isInBackground = voice.power < BACKGROUND_SHARE * recentPeakPower;
      return isInBackground && !hasRisen(voice) && !hasEntered(voice);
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
        held.hops = voice.hiddenHops;
        held.peakPower = 0;
        rival.hops = 0;
        rival.hasEntered = false;
      }
      held.hz = lastHz = voice.hz;
      held.hops++;
      held.missedHops = 0;
      held.peakPower = Math.max(held.peakPower, voice.power);
      recentPeakPower = Math.max(recentPeakPower, voice.power);
    },
  };
}

/** One harmonic series: a string, a beep, a speaker. Powers are shares of full scale. */
export interface Voice {
  hz: number;
  power: number;
  /** What is not the echo of earlier sound. */
  freshPower: number;
  /** At its harmonics, 60 to 90 ms ago. */
  earlierPower: number;
  /** What its harmonics have gained since then, each for itself. */
  gainedPower: number;
  /** Of its strongest harmonic. */
  topPower: number;
  /** For how long it had passed for an overtone of the held note, which was only ringing. */
  hiddenHops: number;
}

export const NO_VOICE: Voice = {
  hz: 0,
  power: 0,
  freshPower: 0,
  earlierPower: 0,
  gainedPower: 0,
  topPower: 0,
  hiddenHops: 0,
};

/** 70 cents a hop is more than any vibrato moves, and less than the step to the next note. */
const SAME_VOICE_RATIO = 1.04;

/** A quarter tone, which covers two notes that are both out of tune. */
const OVERTONE_SLACK = 0.025;
export const HIGHEST_OVERTONE = 4;

/** A string has overtones, and a beep has next to none. */
const BEEP_TOP_SHARE = 0.9;

/** A string left to ring loses more than 1.5 dB in 90 ms. */
export const DYING_SHARE = 0.7;

/** A new note gains this much of its power, even when it shares harmonics with the last one. */
const RISEN_SHARE = 0.4;

export const isSameVoice = (aHz: number, bHz: number) =>
  aHz < bHz * SAME_VOICE_RATIO && bHz < aHz * SAME_VOICE_RATIO;

/** 2 if `hz` is the octave of `baseHz`, 3 if the twelfth, 4 if the double octave; otherwise 0. */
export function overtoneOf(hz: number, baseHz: number): number {
  const multiple = (hz / baseHz + 0.5) | 0;
  const isOvertone = multiple > 1 && multiple <= HIGHEST_OVERTONE;
  return isOvertone && Math.abs(hz / multiple / baseHz - 1) < OVERTONE_SLACK ? multiple : 0;
}

export const hasOvertones = (voice: Voice) => voice.topPower < BEEP_TOP_SHARE * voice.power;

export const isDying = (voice: Voice) => voice.power < DYING_SHARE * voice.earlierPower;

export const hasRisen = (voice: Voice) => voice.gainedPower > RISEN_SHARE * voice.power;

import {hopsIn} from '../units';
import {isStrike} from './struck';
import type {Track} from './tracks';

/** One sound moves a prior by this share of the way. */
const STRIKE_SHIFT = 0.7;
const SPEECH_SHIFT = 0.3;

/** A pianist's rests are longer than a speaker's. */
const PIANO_FORGETTING_HOPS = hopsIn(8000);
const SPEECH_FORGETTING_HOPS = hopsIn(3000);

/** From this prior on, the piano or the speaker is taken to be there. */
export const LEAST_PRIOR = 0.1;

/** What has lately been heard in the room. A sound that could be either is judged by its priors. */
export interface Priors {
  /** From 0, to 1 while a piano is playing. */
  piano: number;
  /** From −1 amid playing, to 1 amid talk. */
  speech: number;
}

/** Call it every hop. */
export function updatePriors(priors: Priors, tracks: Track[]) {
  priors.piano -= priors.piano / PIANO_FORGETTING_HOPS;
  priors.speech -= priors.speech / SPEECH_FORGETTING_HOPS;
  for (let t = 0; t < tracks.length; t++) {
    if (tracks[t].ageHops > 0 && isStrike(tracks[t])) {
      priors.piano += STRIKE_SHIFT * (1 - priors.piano);
    }
  }
}

/** `speechScore` is above 0 for a finished sound that was more like speech than like playing. */
export function updateSpeechPrior(priors: Priors, speechScore: number) {
  priors.speech += SPEECH_SHIFT * (Math.max(-1, Math.min(1, speechScore)) - priors.speech);
}

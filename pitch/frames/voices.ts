import {HIGHEST_HZ, LOWEST_HZ} from '../limits';
import type {Partials} from './partials';
import {createPeriodSearch} from './period';
import {createVoice, createVoiceTaker, type Voice} from './voice';

const MOST_VOICES = 3;

/** What is left when voices explain all but 2 % is bow noise, and not worth a search. */
const LEAST_LEFT_SHARE = 0.02;

/** A search starts from the loudest partial, with those under 800 Hz marked down as rumble or bass. */
const BASS_HZ = 800;

export const isInRange = ({hz}: Voice) => hz >= LOWEST_HZ && hz <= HIGHEST_HZ;

export type Voices = ReturnType<typeof createVoices>;

/** Sorts the partials into the strongest voices. */
export function createVoices(partials: Partials) {
  const unclaimed = new Float64Array(partials.hz.length);
  const findFundamentalHz = createPeriodSearch(partials, unclaimed);
  const take = createVoiceTaker(partials, unclaimed);
  const all = Array.from({length: MOST_VOICES}, createVoice);
  const voices = {
    all,
    count: 0,
    loudest: all[0],
    /**
     * The share of the sound that is periodic: up to two strings, and partials that were there
     * before. Noise is what is new in every window.
     */
    confidence: 0,
    update,
  };

  function topHz(): number {
    const {hz, count} = partials;
    let top = 0;
    let most = 0;
    for (let i = 0; i < count; i++) {
      const loudness = unclaimed[i];
      if (loudness > most) {
        const partialHz = hz[i];
        const weight = partialHz < BASS_HZ ? (loudness * (1 + partialHz / BASS_HZ)) / 2 : loudness;
        top = weight > most ? partialHz : top;
        most = weight > most ? weight : most;
      }
    }
    return top;
  }

  function update() {
    const heldHz = voices.count > 0 ? all[0].hz : 0;
    const leastLeft = LEAST_LEFT_SHARE * partials.totalPower;
    let left = partials.totalPower;
    let noisePower = partials.novelPower;
    let count = 0;
    unclaimed.set(partials.loudness);
    voices.loudest = all[0];
    while (count < MOST_VOICES && left > leastLeft) {
      const voice = all[count];
      const fromHz = topHz();
      const roughHz = fromHz && findFundamentalHz(fromHz, count === 0 ? heldHz : 0);
      if (roughHz === 0 || !take(voice, roughHz)) {
        break;
      }
      voices.loudest = voice.loudness > voices.loudest.loudness ? voice : voices.loudest;
      left -= voice.power;
      noisePower -= count < 2 && isInRange(voice) ? voice.novelPower : 0;
      count++;
    }
    voices.count = count;
    voices.confidence = count > 0 ? Math.min(1, 1 - noisePower / partials.totalPower) : 0;
  }

  return voices;
}

import {HIGHEST_HZ, LOWEST_HZ} from '../limits';
import type {Partials} from './partials';
import {createPeriodSearch} from './period';
import {createCandidate, createHarmonicFit, type Candidate} from './candidate';

const MOST_CANDIDATES = 3;

/** What is left when candidates explain all but 2 % is bow noise, and not worth a search. */
const LEAST_LEFT_SHARE = 0.02;

/** A search starts from the loudest partial, with those under 800 Hz marked down as rumble or bass. */
const BASS_HZ = 800;

export const isInRange = ({hz}: Candidate) => hz >= LOWEST_HZ && hz <= HIGHEST_HZ;

/** Sorts the partials into the strongest candidates. */
export function createCandidates(partials: Partials) {
  const unclaimed = new Float64Array(partials.hz.length);
  const findFundamentalHz = createPeriodSearch(partials, unclaimed);
  const take = createHarmonicFit(partials, unclaimed);
  const all = Array.from({length: MOST_CANDIDATES}, createCandidate);
  const candidates = {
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
    const heldHz = candidates.count > 0 ? all[0].hz : 0;
    const leastLeft = LEAST_LEFT_SHARE * partials.totalPower;
    let left = partials.totalPower;
    let noisePower = partials.novelPower;
    let count = 0;
    unclaimed.set(partials.loudness);
    candidates.loudest = all[0];
    while (count < MOST_CANDIDATES && left > leastLeft) {
      const candidate = all[count];
      const fromHz = topHz();
      const roughHz = fromHz && findFundamentalHz(fromHz, count === 0 ? heldHz : 0);
      if (roughHz === 0 || !take(candidate, roughHz)) {
        break;
      }
      candidates.loudest =
        candidate.loudness > candidates.loudest.loudness ? candidate : candidates.loudest;
      left -= candidate.power;
      noisePower -= count < 2 && isInRange(candidate) ? candidate.novelPower : 0;
      count++;
    }
    candidates.count = count;
    candidates.confidence = count > 0 ? Math.min(1, 1 - noisePower / partials.totalPower) : 0;
  }

  return candidates;
}

import {BINS} from '../frames/spectrum';
import {medianOf} from '../series';
import {LONGEST_BOW_HOPS} from '../units';

/** The search for a drone looks at one spectrum in this many. Each such look is a review. */
export const REVIEW_HOPS = 8;

export type Spectrogram = ReturnType<typeof createSpectrogram>;

/** The reviewed power spectra of the last three seconds. */
export function createSpectrogram() {
  const length = Math.floor(LONGEST_BOW_HOPS / REVIEW_HOPS);
  const spectra = Array.from({length}, () => new Float64Array(BINS));
  let newest = 0;

  return {
    add(spectrum: Float64Array) {
      newest = (newest + 1) % length;
      spectra[newest].set(spectrum);
    },

    ago: (hops: number) => spectra[(newest + length - Math.round(hops / REVIEW_HOPS)) % length],

    /** The median of each bin keeps what went on throughout, and loses the notes that passed. */
    median(): Float64Array {
      const powers = new Float64Array(length);
      return spectra[0].map((_, bin) => {
        for (let i = 0; i < length; i++) {
          powers[i] = spectra[i][bin];
        }
        return medianOf(powers, 0, length);
      });
    },
  };
}

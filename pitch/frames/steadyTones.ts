// Keeps a list of the spectrum's peaks that don't change, as a drone's don't.
import {GATE_DB} from '../limits';
import {fromDb, hopsIn} from '../units';
import {createSinusoid} from './canceller';
import {BINS, FIRST_BIN} from './spectrum';

/** The tones are reviewed this often. */
export const REVIEW_HOPS = 8;

/** A steady peak's three bins change by less than this share of their power. */
const MOST_CHANGE = 0.2;

/** From this age on, a tone outlives being disturbed by another, and as long a gap. */
export const ESTABLISHED_HOPS = hopsIn(280);

function createTone(spectrum: Float64Array, bin: number) {
  const below = spectrum[bin - 1];
  const top = spectrum[bin];
  const above = spectrum[bin + 1];
  const left = Math.sqrt(Math.abs(below / top));
  const right = Math.sqrt(Math.abs(above / top));
  return {
    sinusoid: createSinusoid(bin, bin + (2 * (right - left)) / (left + 2 + right)),
    below,
    top,
    above,
    steadyHops: 0,
    missedHops: 0,
    /** When it proved to be a drone's; 0 until then. */
    droneFromMs: 0,
  };
}
export type SteadyTone = ReturnType<typeof createTone>;

export const isSounding = ({sinusoid: {bin}, top}: SteadyTone, spectrum: Float64Array, earlier: Float64Array) =>
  spectrum[bin] > top / 4 || earlier[bin] > top / 4;

export function createSteadyTones() {
  const all: SteadyTone[] = [];
  /** For each bin, 1 more than the steady hops of the tone that covers it; or 0. */
  const ages = new Float64Array(BINS);
  const tones = {
    all,
    /** What sounds beside the established tones, or disturbs them. */
    otherPower: 0,
    /** The part of that which has appeared since the last review. */
    novelPower: 0,
    review,
  };

  /** Says whether the tone lives on. */
  function reviewTone(tone: SteadyTone, spectrum: Float64Array, earlier: Float64Array): boolean {
    const {bin} = tone.sinusoid;
    const below = spectrum[bin - 1] - tone.below;
    const top = spectrum[bin] - tone.top;
    const above = spectrum[bin + 1] - tone.above;
    const change = Math.abs(below) + Math.abs(top) + Math.abs(above);
    tone.missedHops = isSounding(tone, spectrum, earlier) ? 0 : tone.missedHops + REVIEW_HOPS;
    if (change < MOST_CHANGE * (tone.below + tone.top + tone.above)) {
      tone.steadyHops += REVIEW_HOPS;
      tone.below += MOST_CHANGE * below;
      tone.top += MOST_CHANGE * top;
      tone.above += MOST_CHANGE * above;
      return true;
    }
    const isEstablished = tone.steadyHops >= ESTABLISHED_HOPS;
    tones.otherPower += isEstablished && tone.droneFromMs === 0 ? change / 4 : 0;
    return isEstablished && tone.missedHops <= ESTABLISHED_HOPS;
  }

  function review(spectrum: Float64Array, earlier: Float64Array) {
    let count = 0;
    tones.otherPower = tones.novelPower = 0;
    ages.fill(0);
    for (let i = 0; i < all.length; i++) {
      const tone = all[i];
      if (reviewTone(tone, spectrum, earlier)) {
        const {bin} = tone.sinusoid;
        ages[bin - 1] = ages[bin] = ages[bin + 1] = tone.steadyHops + 1;
        all[count++] = tone;
      }
    }
    all.length = count;
    // Several partials this weak could pass the level gate together.
    const weakest = fromDb(GATE_DB) / 8;
    for (let bin = FIRST_BIN + 1, end = BINS - FIRST_BIN; bin < end; bin++) {
      const top = spectrum[bin];
      if (top > weakest && top > spectrum[bin - 1] && top >= spectrum[bin + 1]) {
        const isOther = ages[bin] < 2 * ESTABLISHED_HOPS;
        tones.otherPower += isOther ? top : 0;
        tones.novelPower += isOther && earlier[bin] < top / 4 ? top : 0;
        if (ages[bin] === 0 && Math.abs(top - earlier[bin]) < MOST_CHANGE * top) {
          all.push(createTone(spectrum, bin));
        }
      }
    }
  }

  return tones;
}

// A loudspeaker's tone keeps its phase, so its next frame can be predicted and subtracted. That
// uncovers a violin's partial even in the same bins (adaptive noise cancelling).
import {fromDb, hopsIn, LONGEST_BOW_HOPS} from '../units';
import {BINS, FIRST_BIN, type Transform} from '../frames/spectrum';

/** A sinusoid is locked in a hop if subtracting it leaves less than this. A larger error is another sound. */
export const RESIDUAL_SHARE = fromDb(-20);

/** `benefit` and `phaseNoise` are averaged over one slow beat between two nearly equal pitches. */
const BEAT_HOPS = hopsIn(400);

/** `place` is its frequency, in bins. */
export const createSinusoid = (bin: number, place: number) => ({
  bin,
  place,
  /** Its complex value at `bin` in the newest frame. */
  re: 0,
  im: 0,
  fittedHops: 0,
  /** Hops in which the prediction was right, less those in which subtracting it did harm. */
  lockedHops: 0,
  /** The power that subtracting it lately took away, as a share of its own: 1 at best. */
  benefit: 0,
  /** The share that subtracting it usually leaves: more when it wavers, or the player moves about. */
  residual: 0,
  /** The mean square of the recent errors of phase, in radians. */
  phaseNoise: 0,
  /** The lowest `residual` since it has been locked for long. */
  leastResidual: 1,
});
export type Sinusoid = ReturnType<typeof createSinusoid>;

/** No bow holds a string's phase for this long. */
export const ELECTRONIC_HOPS = hopsIn(700);

export const isLocked = ({lockedHops}: Sinusoid) => lockedHops >= ELECTRONIC_HOPS / 2;
/** A partial within 10 dB of it sounds in its bin. */
export const isBeating = ({phaseNoise}: Sinusoid) => phaseNoise > 5 * RESIDUAL_SHARE;
/** It was once predicted to within −35 dB, and is still there at the same level. */
export const isElectronic = ({leastResidual, benefit}: Sinusoid) =>
  leastResidual < RESIDUAL_SHARE / 30 && Math.abs(benefit - 1) < 0.5;

export function createCanceller({writeBins}: Transform) {
  const binsRe = new Float64Array(BINS);
  const binsIm = new Float64Array(BINS);

  /** One hop of a phase-locked loop, with the gains of a least-squares line through the phases. */
  function follow(sinusoid: Sinusoid) {
    const {bin} = sinusoid;
    writeBins(bin, bin, binsRe, binsIm);
    if (sinusoid.fittedHops++ === 0) {
      sinusoid.re = binsRe[bin];
      sinusoid.im = binsIm[bin];
      return;
    }
    // A hop is a quarter of the window, so each bin of frequency is a quarter of a turn.
    const cos = Math.cos((sinusoid.place * Math.PI) / 2);
    const sin = Math.sin((sinusoid.place * Math.PI) / 2);
    const re = sinusoid.re * cos - sinusoid.im * sin;
    const im = sinusoid.re * sin + sinusoid.im * cos;
    const power = re * re + im * im + 1e-20;
    // The error as a share of the prediction: along it, and across it.
    const gainError = (binsRe[bin] * re + binsIm[bin] * im) / power - 1;
    const phaseError = (binsIm[bin] * re - binsRe[bin] * im) / power;
    const error = gainError * gainError + phaseError * phaseError;
    // The fit remembers more than a bow stroke, so that a note beside the sinusoid hardly moves it.
    const hops = Math.min(LONGEST_BOW_HOPS, sinusoid.fittedHops + 3);
    const step = (4 / hops) * (error < RESIDUAL_SHARE ? 1 : RESIDUAL_SHARE / error);
    sinusoid.re = re + step * (binsRe[bin] - re);
    sinusoid.im = im + step * (binsIm[bin] - im);
    sinusoid.place += (step * phaseError) / hops;
    sinusoid.benefit += (1 + 2 * gainError - sinusoid.benefit) / Math.min(hops, BEAT_HOPS);
    sinusoid.phaseNoise += (phaseError * phaseError - sinusoid.phaseNoise) / BEAT_HOPS;
    sinusoid.residual += error < 10 * RESIDUAL_SHARE ? (error - sinusoid.residual) / hops : 0;
    if (error < RESIDUAL_SHARE) {
      sinusoid.lockedHops = Math.min(LONGEST_BOW_HOPS, sinusoid.lockedHops + 1);
      if (sinusoid.lockedHops >= ELECTRONIC_HOPS && sinusoid.residual < sinusoid.leastResidual) {
        sinusoid.leastResidual = sinusoid.residual;
      }
    } else if (sinusoid.benefit < 0 && --sinusoid.lockedHops <= 0) {
      sinusoid.fittedHops = sinusoid.lockedHops = sinusoid.benefit = sinusoid.phaseNoise = 0;
      sinusoid.leastResidual = 1;
    }
  }

  /** Takes the sinusoids out of the newest spectrum, up to their first side lobes. Gives the power taken. */
  function subtract(sinusoids: Sinusoid[], spectrum: Float64Array): number {
    const reach = FIRST_BIN;
    let taken = 0;
    for (let i = 0; i < sinusoids.length; i++) {
      writeBins(sinusoids[i].bin - reach, sinusoids[i].bin + reach, binsRe, binsIm);
    }
    for (let i = 0; i < sinusoids.length; i++) {
      const {bin, place, re, im} = sinusoids[i];
      // Under a Hann window, a sine's value d bins away goes as 1 / (d − d³).
      const offset = place - bin || 1e-6;
      const scale = offset - offset * offset * offset;
      for (let at = bin - reach, away = offset + reach; at <= bin + reach; at++, away--) {
        const share = scale / (away - away * away * away);
        const leftRe = (binsRe[at] -= share * re);
        const leftIm = (binsIm[at] -= share * im);
        taken += spectrum[at] - (spectrum[at] = leftRe * leftRe + leftIm * leftIm);
      }
    }
    return taken;
  }

  return {follow, subtract};
}

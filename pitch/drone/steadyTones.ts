// Keeps a list of the spectrum's peaks that don't change, as a drone's don't.
import {BINS, FIRST_BIN, shiftOf, SWAY_SHARE} from '../frames/spectrum';
import {GATE_DB} from '../limits';
import {highestOf} from '../series';
import {fromDb, hopsIn} from '../units';
import {createSinusoid, ELECTRONIC_HOPS, isBeating, isElectronic} from './canceller';
import {REVIEW_HOPS, type Spectrogram} from './spectrogram';

/** From one review to the next, a steady peak's three bins change by less than this share. */
const MOST_CHANGE = 0.2;

/** A tone that was steady for this long stays listed when disturbed, and through a gap of this length. */
export const ESTABLISHED_HOPS = hopsIn(280);

/** A partial has come, or gone, when its power has changed by this factor. */
export const CLEAR_CHANGE = fromDb(6);

function createTone(spectrum: Float64Array, bin: number) {
  const below = spectrum[bin - 1];
  const top = spectrum[bin];
  const above = spectrum[bin + 1];
  const shift = shiftOf(Math.sqrt(Math.abs(below / top)), Math.sqrt(Math.abs(above / top)));
  return {
    sinusoid: createSinusoid(bin, bin + shift),
    /** The usual power of its three bins. */
    below,
    top,
    above,
    ageHops: 0,
    steadyHops: 0,
    missedHops: 0,
    /** For how long a note in unison has beaten with it. Only an electronic tone can tell. */
    beatingHops: 0,
    /** For how long new notes have sounded beside it. One note counts for 370 ms at most. */
    playedOverHops: 0,
    /** When it proved to be a drone's; 0 until then. */
    droneFromMs: 0,
    /** That drone is electronic. */
    isPredictable: false,
  };
}
export type SteadyTone = ReturnType<typeof createTone>;

/** A note in unison beats with the tone, and can all but empty its bin for a moment. */
export const isSounding = ({sinusoid, top}: SteadyTone, spectrum: Float64Array) =>
  spectrum[sinusoid.bin] > top / (isBeating(sinusoid) ? CLEAR_CHANGE ** 5 : CLEAR_CHANGE);

/**
 * Whether a partial that began with the tone, and is not far weaker, has stopped. The tone's source
 * has then stopped too, and what sounds in its bin is a partial of the next note.
 */
export const hasLostSibling = (tone: SteadyTone, all: SteadyTone[]) =>
  all.some(
    ({missedHops, ageHops, top}) =>
      missedHops > 0 &&
      Math.abs(ageHops - tone.ageHops) <= 2 * ESTABLISHED_HOPS &&
      2 * CLEAR_CHANGE * top > tone.top,
  );

export function createSteadyTones(spectrogram: Spectrogram) {
  /** Oldest first. */
  const all: SteadyTone[] = [];
  const isTaken = new Uint8Array(BINS);
  const tones = {
    all,
    /** The power of the peaks that have come in the last half second. */
    enteredPower: 0,
    /** The part of that which keeps its pitch and level, as a note does and a syllable does not. */
    notePower: 0,
    review,
  };

  /** Says whether the tone lives on. */
  function reviewTone(tone: SteadyTone, spectrum: Float64Array): boolean {
    const {sinusoid} = tone;
    const {bin} = sinusoid;
    const below = spectrum[bin - 1] - tone.below;
    const top = spectrum[bin] - tone.top;
    const above = spectrum[bin + 1] - tone.above;
    const change = Math.abs(below) + Math.abs(top) + Math.abs(above);
    tone.ageHops += REVIEW_HOPS;
    tone.missedHops = isSounding(tone, spectrum) ? 0 : tone.missedHops + REVIEW_HOPS;
    tone.beatingHops = isBeating(sinusoid) ? tone.beatingHops : 0;
    const mostChange = MOST_CHANGE * (tone.below + tone.top + tone.above);
    if (change < mostChange) {
      tone.steadyHops += REVIEW_HOPS;
      tone.below += MOST_CHANGE * below;
      tone.top += MOST_CHANGE * top;
      tone.above += MOST_CHANGE * above;
      return true;
    }
    // A beat moves both level and phase. A tone that is turned up, or retuned, moves only one.
    if (
      isElectronic(sinusoid) &&
      isBeating(sinusoid) &&
      Math.abs(below + top + above) > 2 * mostChange
    ) {
      tone.beatingHops += REVIEW_HOPS;
    }
    return tone.steadyHops >= ESTABLISHED_HOPS && tone.missedHops <= ESTABLISHED_HOPS;
  }

  function reviewPeaks(spectrum: Float64Array) {
    const last = spectrogram.ago(REVIEW_HOPS);
    const lastButOne = spectrogram.ago(2 * REVIEW_HOPS);
    const old = spectrogram.ago(2 * ESTABLISHED_HOPS);
    const older = spectrogram.ago(3 * ESTABLISHED_HOPS);
    // Several partials this weak could pass the level gate together.
    const weakest = fromDb(GATE_DB - 9);
    for (let bin = FIRST_BIN + 1, end = BINS - FIRST_BIN; bin < end; bin++) {
      const top = spectrum[bin];
      if (top > weakest && top > spectrum[bin - 1] && top >= spectrum[bin + 1]) {
        // A partial that has moved by 35 cents belongs to a note that was corrected.
        const reach = 1 + ((bin * SWAY_SHARE + 0.5) | 0);
        const before = highestOf(old, bin - reach, Math.min(BINS, bin + reach + 1));
        if (top > 2 * CLEAR_CHANGE * before) {
          const change = Math.abs(top - last[bin]) + Math.abs(top - lastButOne[bin]);
          tones.enteredPower += top;
          // A partial that two strings share comes and goes as they beat, and is no new note.
          const isNew = top > CLEAR_CHANGE * older[bin];
          tones.notePower += isNew && change < 3 * MOST_CHANGE * top ? top : 0;
        }
        if (isTaken[bin] === 0 && Math.abs(top - last[bin]) < MOST_CHANGE * top) {
          all.push(createTone(spectrum, bin));
        }
      }
    }
  }

  function restartSiblingsOf(ended: SteadyTone) {
    all
      .filter(tone => tone.droneFromMs === 0 && hasLostSibling(tone, [ended]))
      .forEach(tone => {
        tone.ageHops = tone.playedOverHops = tone.sinusoid.lockedHops = 0;
        tone.sinusoid.leastResidual = 1;
      });
  }

  function review(spectrum: Float64Array) {
    let count = 0;
    tones.enteredPower = tones.notePower = 0;
    isTaken.fill(0);
    for (let i = 0; i < all.length; i++) {
      const tone = all[i];
      if (reviewTone(tone, spectrum)) {
        const {bin} = tone.sinusoid;
        isTaken[bin - 1] = isTaken[bin] = isTaken[bin + 1] = 1;
        all[count++] = tone;
      } else if (tone.ageHops > ELECTRONIC_HOPS) {
        restartSiblingsOf(tone);
      }
    }
    all.length = count;
    reviewPeaks(spectrum);
  }

  return tones;
}

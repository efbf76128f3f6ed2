// Playing that is hidden can't be heard, so it is inferred: a note was scored, and from then on
// there has been a sound without a pitch that is louder than the player's notes.
import type {Frame} from '../frames/frame';
import {BIN_HZ, BINS, FIRST_BIN} from '../frames/spectrum';
import {GATE_CONFIDENCE, LOWEST_HZ} from '../limits';
import {sumOf} from '../series';
import type {Track} from '../tracks/tracks';
import {fromDb, hopsIn, LONGEST_BOW_HOPS} from '../units';

/** A violin on a music stand, in dBFS, until the player's own level is known. */
const USUAL_PLAYING_DB = -30;

/** The other sound is averaged over more than a click or a syllable. */
const AVERAGING_HOPS = hopsIn(300);

/** This long after the last note, the player may as well have stopped. */
const PHRASE_HOPS = hopsIn(10_000);

/** Rumble and hum lie under the violin's range, and hide nothing. */
const rumbleOf = (spectrum: Float64Array) => sumOf(spectrum, FIRST_BIN, LOWEST_HZ / BIN_HZ);

export function createMasking({partials, floor, candidates}: Frame) {
  const masking = {
    /** The playing is hidden. */
    isMasked: false,
    /** A lasting sound would hide any playing, but there may be none. */
    isTooLoud: false,
    addNote,
    update,
  };
  let playingDb: number | null = null;
  let otherPower = 0;
  /** For how long the other sound has gone on without a break. */
  let loudHops = 0;
  let hopsSinceNote = Infinity;

  /** Takes the level of each scored note at its loudest, which is about 3 dB over its mean. */
  function addNote(peakDb: number) {
    const db = peakDb - 3;
    playingDb = playingDb === null ? db : (playingDb + db) / 2;
    hopsSinceNote = 0;
  }

  /** One held pitch that is nearly all of the sound may be the violin, even while it is not shown. */
  const isAlone = ({ageHops, power, count}: Track) =>
    ageHops > AVERAGING_HOPS / 2 &&
    fromDb(power[count - 1]) > GATE_CONFIDENCE * partials.totalPower;

  /** Call it every hop. */
  function update(hasPitch: boolean, lead: Track | null) {
    hopsSinceNote++;
    masking.isMasked = masking.isTooLoud = false;
    if (hasPitch || (lead !== null && isAlone(lead))) {
      otherPower = Math.min(otherPower, partials.windowPower - candidates.loudest.power);
      return;
    }
    const playingPower = fromDb(playingDb ?? USUAL_PLAYING_DB);
    const quietPower = playingPower / 4;
    const power =
      partials.windowPower -
      rumbleOf(partials.spectrum) -
      (floor.drone ? sumOf(floor.drone, 0, BINS) - rumbleOf(floor.drone) : 0);
    otherPower += (power - otherPower) / AVERAGING_HOPS;
    loudHops = power < quietPower ? 0 : loudHops + 1;
    if (loudHops === 0 && otherPower < quietPower) {
      // A violin would have been heard now, so the player is resting.
      hopsSinceNote = Infinity;
    }
    if (otherPower > playingPower && loudHops > 0) {
      masking.isMasked = hopsSinceNote < PHRASE_HOPS;
      masking.isTooLoud = loudHops > LONGEST_BOW_HOPS;
    }
  }

  return masking;
}

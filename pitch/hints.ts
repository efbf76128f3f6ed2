import type {Frame, NoFrame} from './frames/frame';
import type {NoPitchReading} from './types';

/** A hint needs one pitch for 190 ms, or for 46 ms when it is already up, and then stays 350 ms. */
const RAISE_HOPS = 16;
const RENEW_HOPS = 4;
const STAY_HOPS = 30;

/** A faint violin may have vibrato. A man's voice is out of range, but glides more than this. */
const STEADY_CENTS = {faint: 60, outOfRange: 15};

/** A faint pitch this soon after a note is that note dying away. */
const TAIL_HOPS = 6;

/** Makes a function that says why a hop has no pitch, calmly enough to be put into words. */
export function createHints() {
  const run = {pitch: 0, hops: 0};
  let hint: NoPitchReading['kind'] = 'silent';
  let hintUntilHop = 0;
  let lastNoteHop = -Infinity;

  return function reasonFor({kind, pitch, hop}: Frame | NoFrame): NoPitchReading['kind'] {
    if (kind === 'pitch' || (kind === 'faint' && hop - lastNoteHop < TAIL_HOPS)) {
      lastNoteHop = hop;
      hintUntilHop = 0;
      run.hops = 0;
    } else if (kind === 'faint' || kind === 'outOfRange') {
      if (run.hops === 0 || Math.abs(pitch - run.pitch) > STEADY_CENTS[kind]) {
        run.pitch = pitch;
        run.hops = 0;
      }
      if (++run.hops >= (hop < hintUntilHop ? RENEW_HOPS : RAISE_HOPS)) {
        hint = kind;
        hintUntilHop = hop + STAY_HOPS;
      }
    } else {
      run.hops = 0;
    }
    if (hop < hintUntilHop) {
      return hint;
    }
    return kind === 'unclear' || kind === 'outOfRange' ? 'unclear' : 'silent';
  };
}

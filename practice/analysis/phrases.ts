import type {HeardNote} from '../../pitch';
import {isOpenString} from '../music/fingerboard';

/** After a longer silence the hand starts afresh. */
const PHRASE_GAP_MS = 1500;

/** A melody seldom stays on open strings for so many notes, or so long. */
const TUNING_NOTES = 4;
const TUNING_MS = 4000;

export const follows = (note: HeardNote, before: HeardNote): boolean =>
  note.startMs - before.startMs - before.durationMs <= PHRASE_GAP_MS;

/** 1 for each note in a run of open strings alone, as when the player tunes. */
export function tuningRunsOf(heard: readonly HeardNote[], midis: ArrayLike<number>): Uint8Array {
  const isTuning = new Uint8Array(heard.length);
  let from = 0;
  let openMs = 0;
  for (let i = 0; i <= heard.length; i++) {
    if (i < heard.length && isOpenString(midis[i])) {
      openMs += heard[i].durationMs;
      continue;
    }
    if (i - from >= TUNING_NOTES || openMs >= TUNING_MS) {
      isTuning.fill(1, from, i);
    }
    from = i + 1;
    openMs = 0;
  }
  return isTuning;
}

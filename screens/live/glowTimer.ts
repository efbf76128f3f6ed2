import type {Intonation} from '../../practice/music/intonation';
import type {ShownPitch} from './display';
import {feedbackOf} from './wording';

/** Each lighting takes this long, so the glow can't flash more than three times a second (WCAG 2.3.1). */
const LIGHTS_AFTER_MS = 1000 / 3;

/** It stays lit through a change of bow, and from one note to the next that is off the same way. */
const GOES_OUT_AFTER_MS = 150;

export type Side = Exclude<Intonation, 'inTune'>;

/** Takes every reading, with null for no pitch, and gives the side that glows. */
export function createGlowTimer() {
  let held: {midi: number; intonation: Intonation; sinceMs: number} | null = null;
  let lit: {side: Side; confirmedMs: number} | null = null;

  return (atMs: number, pitch: ShownPitch | null): Side | null => {
    // A player who sees only the glow can't tell that it speaks of another note than the meant one.
    const note =
      pitch && !pitch.isInDoubt ? {midi: pitch.midi, intonation: feedbackOf(pitch)} : null;
    if (note?.midi !== held?.midi || note?.intonation !== held?.intonation) {
      held = note && {...note, sinceMs: atMs};
    }
    if (
      held &&
      held.intonation !== 'inTune' &&
      (held.intonation === lit?.side || atMs - held.sinceMs >= LIGHTS_AFTER_MS)
    ) {
      lit = {side: held.intonation, confirmedMs: atMs};
    } else if (lit && atMs - lit.confirmedMs >= GOES_OUT_AFTER_MS) {
      lit = null;
    }
    return lit?.side ?? null;
  };
}

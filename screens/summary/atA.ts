import type {Words} from '../../format/words';
import {A4_MIDI} from '../../practice/music/fingerboard';

/** What a sentence needs to say "A = 443". */
export const atA = (a4Hz: number, {pitchName, hertz}: Words) => ({
  a: pitchName(A4_MIDI),
  hz: hertz(a4Hz),
});

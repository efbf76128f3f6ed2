import {midiOf} from './notes/naming';

/** G3, D4, A4 and E5. */
const OPEN_MIDIS = [55, 62, 69, 76];

/** An open string rings on after the bow has left it. A lifted finger stops any other note. */
export const isOpenString = (pitch: number) => OPEN_MIDIS.includes(midiOf(pitch));

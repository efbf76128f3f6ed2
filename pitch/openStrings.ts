import {OPEN_STRING_MIDIS} from './limits';
import {midiOf} from './notes/naming';

/** An open string rings on after the bow has left it. A lifted finger stops any other note. */
export const isOpenString = (pitch: number) => OPEN_STRING_MIDIS.includes(midiOf(pitch));

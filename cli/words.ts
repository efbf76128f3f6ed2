import {createWords} from '../format/words';
import {DEFAULT_SETTINGS} from '../practice/sessions/settings';

/** The command line speaks English. */
export const words = createWords('en', DEFAULT_SETTINGS);

export const FORMAT_NAMES = 'WAV, M4A, MP3, FLAC, Ogg or AIFF';

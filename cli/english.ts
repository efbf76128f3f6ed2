import {createWords} from '../format/words';
import {DEFAULT_SETTINGS} from '../practice/settings';

/** The command line speaks the app's own English. */
export const ENGLISH = createWords('en', DEFAULT_SETTINGS);

import {createContext, useContext} from 'react';
import {DEFAULT_SETTINGS} from '../practice/sessions/settings';
import {createWords} from './words';

export const WordsContext = createContext(createWords('en', DEFAULT_SETTINGS));

/** The words of the language and note names in force. */
export const useWords = () => useContext(WordsContext);

import {OPEN_STRING_MIDIS} from './intonation';

export const A4_MIDI = 69;

export const isOpenString = (midi: number): boolean => OPEN_STRING_MIDIS.includes(midi);

/** The string is not heard, so a note is placed at its lowest position: on the nearest string below. */
export const stringOf = (midi: number): number =>
  OPEN_STRING_MIDIS.reduce((below, open) => (open <= midi ? open : below));

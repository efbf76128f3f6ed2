// The words and colours of a display.
import {weakMapMemoize} from '@reduxjs/toolkit';
import {range} from 'd3-array';
import type {Tone} from '../../controls/Text';
import type {Words} from '../../format/words';
import {HIGHEST_MIDI, LOWEST_MIDI} from '../../pitch';
import type {Intonation} from '../../practice/music/intonation';
import type {Key} from '../../practice/music/key';
import type {Display, DoubleStop, SpelledNote, ShownPitch} from './display';

/** Live needs the same few words many times a second, and translating one costs more than drawing it. */
export const memoizeWords = (words: Words): Words => ({
  ...words,
  t: weakMapMemoize(words.t),
  signed: weakMapMemoize(words.signed),
  spokenNote: weakMapMemoize(words.spokenNote),
});

/** An octave in every spelling from C♭ to B♯, for sizes that must fit any note. */
export const EVERY_NAME: readonly SpelledNote[] = range(-7, 13).map(spelled => ({
  midi: 72 + ((7 * spelled + 84) % 12),
  spelled,
}));

export const nameOf = ({midi, spelled}: SpelledNote, {noteName}: Words): string =>
  noteName(midi, spelled);

/** What the player should take from the note. */
export const feedbackOf = ({farOff, isTunedPure, intonation}: ShownPitch): Intonation =>
  farOff?.direction ?? (isTunedPure ? 'inTune' : intonation);

/** For the note, the number and the needle. They lose a colour that would send the finger the wrong way. */
export function toneOf(pitch: ShownPitch | null): Tone {
  if (!pitch) {
    return 'detail';
  }
  const {intonation} = pitch;
  return intonation === 'inTune' || intonation === feedbackOf(pitch) ? intonation : 'text';
}

/** The word under the number. */
export function wordFor(pitch: ShownPitch, words: Words): string {
  const {t} = words;
  const {farOff, isTunedPure, intonation} = pitch;
  if (!farOff) {
    return t(isTunedPure ? 'live.pure' : `intonation.${intonation}`);
  }
  return farOff.midi === pitch.midi
    ? t(`live.very.${farOff.direction}`)
    : t(`live.meant.${farOff.direction}`, {note: nameOf(farOff, words)});
}

function describe({lower, upper, widerThanPureCents: wider}: DoubleStop, words: Words): string {
  const notes = `${nameOf(lower, words)} + ${nameOf(upper, words)}`;
  if (wider === null) {
    return notes;
  }
  const width = wider === 0 ? 'pure' : wider > 0 ? 'wide' : 'narrow';
  return words.t(`live.doubleStop.${width}`, {notes, cents: Math.abs(wider)});
}

/** The line under the word. */
export function remarkOn({pitch, hint}: Display, key: Key | null, words: Words): string {
  const {t, noteName, pitchName, keyName, fingerName} = words;
  // No finger can play below the open G.
  if (pitch?.farOff?.midi === LOWEST_MIDI && pitch.farOff.direction === 'flat') {
    return t('live.hint.tuneUp', {string: pitchName(LOWEST_MIDI)});
  }
  if (typeof hint === 'string') {
    return t(`live.hint.${hint}`, {lowest: noteName(LOWEST_MIDI), highest: noteName(HIGHEST_MIDI)});
  }
  if (pitch?.doubleStop) {
    return describe(pitch.doubleStop, words);
  }
  if (hint !== null) {
    return t('live.hint.between', {lower: pitchName(hint), upper: pitchName(hint + 1)});
  }
  if (key && pitch?.isInKey === false) {
    return t('live.key.outside', {key: keyName(key)});
  }
  const farOff = pitch?.farOff;
  return farOff?.finger
    ? t(`live.aim.${farOff.direction}`, {finger: fingerName(farOff.finger)})
    : '';
}

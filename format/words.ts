import {i18n} from '../locales';
import {A4_MIDI, type Finger} from '../practice/music/fingerboard';
import type {Key, Spelled} from '../practice/music/key';
import type {Language, Settings} from '../practice/sessions/settings';
import {createDates} from './dates';
import {createNoteNames} from './noteNames';
import {createNumbers} from './numbers';

/** All that turns figures into one language's words. It needs no React, so the command line shares it. */
export function createWords(language: Language, naming: Pick<Settings, 'noteNaming' | 'spelling'>) {
  const t = i18n.getFixedT(language);
  const names = createNoteNames(language, naming);
  const numbers = createNumbers(language, t);

  /** "F sharp 5": screen readers skip or misread ♯ and ♭. */
  function spokenNote(midi: number, spelled: Spelled | null = null): string {
    const {step, accidental, octave} = names.noteParts(midi, spelled);
    return accidental
      ? t(accidental === '♯' ? 'format.spokenSharp' : 'format.spokenFlat', {step, octave})
      : `${step} ${octave}`;
  }

  /** "G major" */
  const keyName = (key: Key): string => t(`format.${key.mode}`, {tonic: names.tonicName(key)});

  /** "1st finger" */
  const fingerName = (finger: Finger): string => t(`format.finger${finger}`);

  /** "G, D and A". Hermes has no Intl.ListFormat. */
  const list = (items: readonly string[]): string =>
    items.length < 2
      ? items.join('')
      : t('format.and', {
          first: items.slice(0, -1).join(t('format.comma')),
          last: items[items.length - 1],
        });

  /** "440", "441.5" */
  const hertz = (hz: number): string => numbers.number(hz, Number.isInteger(hz) ? 0 : 1);

  /** "A = 440 · ±10" */
  const tuning = ({a4Hz, toleranceCents}: Pick<Settings, 'a4Hz' | 'toleranceCents'>): string =>
    t('format.tuning', {a: names.pitchName(A4_MIDI), hz: hertz(a4Hz), tolerance: toleranceCents});

  return {
    language,
    t,
    ...names,
    ...numbers,
    ...createDates(language, t),
    spokenNote,
    keyName,
    fingerName,
    list,
    hertz,
    tuning,
  };
}

export type Words = ReturnType<typeof createWords>;

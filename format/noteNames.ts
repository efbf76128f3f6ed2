import {
  alterationOf,
  spellFrom,
  stepOf,
  tonicOf,
  type Key,
  type Spelled,
} from '../practice/music/key';
import {
  SPELLINGS,
  type Language,
  type NoteNaming,
  type Settings,
  type Spelling,
} from '../practice/sessions/settings';

type HowSpelled = Spelled | Spelling | null;

interface NoteParts {
  step: string;
  /** German names carry their accidental in the step: Fis, Es. */
  accidental: '' | '♯' | '♭';
  /** A4 is in octave 4 in every language. */
  octave: number;
}

const NAMING_OF_LANGUAGE: Partial<Record<Language, NoteNaming>> = {
  de: 'german',
  es: 'solfege',
  fr: 'solfege',
  it: 'solfege',
  'pt-BR': 'solfege',
  ru: 'russian',
};

const STEPS = {
  letters: 'C D E F G A B',
  solfege: 'Do Re Mi Fa Sol La Si',
  russian: 'до ре ми фа соль ля си',
};
const ACCENTED_SOLFEGE: Partial<Record<Language, string>> = {
  fr: 'Do Ré Mi Fa Sol La Si',
  'pt-BR': 'Dó Ré Mi Fá Sol Lá Si',
};
/** Flat, natural and sharp, for each letter. */
const GERMAN = 'Ces C Cis|Des D Dis|Es E Eis|Fes F Fis|Ges G Gis|As A Ais|B H His'
  .split('|')
  .map(names => names.split(' '));
const ACCIDENTALS = ['♭', '', '♯'] as const;

/** Where the twelve plain names begin on the line of fifths: at F, or at G♭. */
const FLATTEST: Record<Spelling, Spelled> = {sharps: -1, flats: -6};

export function createNoteNames(
  language: Language,
  {noteNaming, spelling}: Pick<Settings, 'noteNaming' | 'spelling'>,
) {
  const naming =
    noteNaming === 'language' ? (NAMING_OF_LANGUAGE[language] ?? 'letters') : noteNaming;
  const steps =
    naming === 'german'
      ? null
      : ((naming === 'solfege' && ACCENTED_SOLFEGE[language]) || STEPS[naming]).split(' ');

  /** Without a key's spelling, the one in Settings applies. */
  function noteParts(midi: number, spelled: HowSpelled = null): NoteParts {
    const name =
      typeof spelled === 'number' ? spelled : spellFrom(midi, FLATTEST[spelled ?? spelling]);
    const alteration = alterationOf(name);
    // The octave goes with the letter: B♯3 sounds as C4.
    const octave = Math.floor((midi - alteration) / 12) - 1;
    return steps
      ? {step: steps[stepOf(name)], accidental: ACCIDENTALS[alteration + 1], octave}
      : {step: GERMAN[stepOf(name)][alteration + 1], accidental: '', octave};
  }

  /** "F♯" */
  function pitchName(midi: number, spelled: HowSpelled = null): string {
    const {step, accidental} = noteParts(midi, spelled);
    return step + accidental;
  }

  /** "F♯5" */
  const noteName = (midi: number, spelled: HowSpelled = null): string =>
    pitchName(midi, spelled) + noteParts(midi, spelled).octave;

  /** As the key spells it. With no key "A♯4/B♭4", unless the player chose flats. */
  function bothSpellings(midi: number, spelled: Spelled | null = null): string {
    const spellings = spelling === 'flats' ? [spelling] : SPELLINGS;
    return [...new Set(spellings.map(plain => noteName(midi, spelled ?? plain)))].join('/');
  }

  /** "F♯". German writes the tonic of a minor key in lower case. */
  function tonicName(key: Key): string {
    const name = pitchName(0, tonicOf(key));
    return language === 'de' && key.mode === 'minor' ? name.toLowerCase() : name;
  }

  return {noteParts, pitchName, noteName, bothSpellings, tonicName};
}

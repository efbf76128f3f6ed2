import type {Language, NoteNaming, Settings, Spelling} from '../practice/settings';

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
const GERMAN = {
  sharps: 'C Cis D Dis E F Fis G Gis A Ais H',
  flats: 'C Des D Es E F Ges G As A B H',
};
const SEMITONES_OF_STEPS = [0, 2, 4, 5, 7, 9, 11];

/** The twelve names from C up. */
function namesInOctave(
  naming: NoteNaming,
  language: Language,
  spelling: Spelling,
): Omit<NoteParts, 'octave'>[] {
  if (naming === 'german') {
    return GERMAN[spelling].split(' ').map(step => ({step, accidental: ''}));
  }
  const steps = ((naming === 'solfege' && ACCENTED_SOLFEGE[language]) || STEPS[naming]).split(' ');
  const stepAt = (semitone: number) => steps[SEMITONES_OF_STEPS.indexOf(semitone)];
  return Array.from({length: 12}, (_, semitone) => {
    if (SEMITONES_OF_STEPS.includes(semitone)) {
      return {step: stepAt(semitone), accidental: ''};
    }
    return spelling === 'sharps'
      ? {step: stepAt(semitone - 1), accidental: '♯'}
      : {step: stepAt(semitone + 1), accidental: '♭'};
  });
}

export function createNoteNames(
  language: Language,
  {noteNaming, spelling}: Pick<Settings, 'noteNaming' | 'spelling'>,
) {
  const naming =
    noteNaming === 'language' ? (NAMING_OF_LANGUAGE[language] ?? 'letters') : noteNaming;
  const names = {
    sharps: namesInOctave(naming, language, 'sharps'),
    flats: namesInOctave(naming, language, 'flats'),
  };

  const noteParts = (midi: number, spelled = spelling): NoteParts => ({
    ...names[spelled][midi % 12],
    octave: Math.floor(midi / 12) - 1,
  });

  /** "F♯" */
  function pitchName(midi: number, spelled = spelling): string {
    const {step, accidental} = noteParts(midi, spelled);
    return step + accidental;
  }

  /** "F♯5" */
  const noteName = (midi: number, spelled = spelling): string =>
    pitchName(midi, spelled) + noteParts(midi).octave;

  /** "A♯4/B♭4", since one piece may need either; a natural has one name. */
  const bothSpellings = (midi: number): string =>
    [...new Set([noteName(midi, 'sharps'), noteName(midi, 'flats')])].join('/');

  return {noteParts, pitchName, noteName, bothSpellings};
}

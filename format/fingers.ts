import {OPEN_STRING_MIDIS} from '../pitch';
import type {SpelledNote} from '../practice/findings/namedNote';
import {isOpenString, stoppedStringOf, type Finger} from '../practice/music/fingerboard';
import type {Words} from './words';

interface FingerFault {
  notes: readonly SpelledNote[];
  finger: Finger | null;
  touches: Finger | null;
  cents: number;
}

/** What teachers call a finger that stands so many semitones above its string. */
const PLACES = [
  {finger: 1, semitones: 1, name: 'low1'},
  {finger: 2, semitones: 3, name: 'low2'},
  {finger: 2, semitones: 4, name: 'high2'},
  {finger: 3, semitones: 6, name: 'high3'},
  {finger: 4, semitones: 6, name: 'low4'},
] as const;

const placeOf = ({finger, notes}: {finger: Finger | null; notes: readonly {midi: number}[]}) =>
  PLACES.find(
    place =>
      place.finger === finger &&
      notes.every(({midi}) => midi - stoppedStringOf(midi) === place.semitones),
  )?.name;

/** "low 2nd finger" where all its notes tell that, and otherwise "2nd finger". */
export function fingerInWords(
  finger: Finger,
  midis: readonly number[],
  {t, fingerName}: Words,
): string {
  const place = placeOf({finger, notes: midis.map(midi => ({midi}))});
  return place ? t(`findings.fingerPlace.${place}`) : fingerName(finger);
}

function remedyByHand(fault: FingerFault, {t, fingerName}: Words): string | null {
  const place = placeOf(fault);
  if (fault.touches) {
    return t('findings.remedy.touch', {finger: fingerName(fault.touches)});
  }
  if (fault.cents > 0) {
    return place === 'low1' ? t('findings.remedy.nut') : null;
  }
  const isStretched = place === 'high2' || place === 'high3';
  return fault.finger === 4
    ? t('findings.remedy.elbow')
    : isStretched
      ? t('findings.remedy.gap')
      : null;
}

/** A note rings with an open string of its name, and a fourth or fifth from one it stops beating. */
function remedyByEar(
  {notes, finger}: FingerFault,
  names: readonly string[],
  {t, pitchName}: Words,
) {
  for (const [remedy, intervals] of [
    ['ring', [0]],
    ['against', [5, 7]],
  ] as const) {
    for (const [i, {midi}] of notes.entries()) {
      const open = OPEN_STRING_MIDIS.find(string =>
        intervals.some(size => (midi - string - size) % 12 === 0),
      );
      if (open !== undefined) {
        const key = !isOpenString(midi) ? remedy : finger ? 'against' : 'pegOrFingers';
        return t(`findings.remedy.${key}`, {note: names[i], string: pitchName(open)});
      }
    }
  }
  return null;
}

/** A note or a finger that is off to one side, with the remedies that fit it. */
export function fingerWords(fault: FingerFault, names: string[], cents: string, words: Words) {
  const {t, list, pitchName, fingerName} = words;
  const side = fault.cents > 0 ? 'sharp' : 'flat';
  const note = list(names);
  const remedies = [remedyByHand(fault, words), remedyByEar(fault, names, words)];
  const advice = remedies.filter(Boolean).join(' ') || t('findings.remedy.sing');
  if (fault.finger === null) {
    return {
      subject: note,
      observation: t(`findings.note.${side}`, {note, cents}),
      advice,
      instruction: t(`findings.note.${side}Task`, {note}),
    };
  }
  const finger = fingerInWords(
    fault.finger,
    fault.notes.map(({midi}) => midi),
    words,
  );
  const strings = list([...new Set(fault.notes.map(({midi}) => pitchName(stoppedStringOf(midi))))]);
  return {
    subject: finger,
    observation: t(`findings.onString.${side}`, {finger, strings, note, cents}),
    advice,
    instruction: t(`findings.onString.${side}Task`, {finger: fingerName(fault.finger), strings}),
  };
}

import {isOpenString} from '../music/fingerboard';
import {biasedNotesOf} from './biasedNotes';
import {byCost, midisOf, type Finding} from './finding';
import {handFindingsOf, type Circumstances} from './handFaults';
import type {NoteEstimate} from './noteEstimates';
import {scatteredNotesOf} from './unsteadyNotes';

export const fingeredOf = (notes: readonly NoteEstimate[]): NoteEstimate[] =>
  notes.filter(({midi}) => !isOpenString(midi));

/** The faults that each note's mean and spread show: of the hand and the fingers, and of single notes. */
export function noteFaultsOf(estimates: readonly NoteEstimate[], circumstances: Circumstances) {
  const notes = fingeredOf(estimates);
  const {aim, findings: ofHand} = handFindingsOf(notes, circumstances);
  const isItsFinger = (note: Finding) =>
    note.kind === 'biasedNote' &&
    ofHand.some(
      one => one.kind === 'finger' && one.finger === note.finger && one.cents * note.cents > 0,
    );
  const ofNotes = [
    ...biasedNotesOf(notes, aim, circumstances).filter(note => !isItsFinger(note)),
    ...scatteredNotesOf(notes, circumstances.table),
  ];
  return {ofHand, ofNotes: ofNotes.sort(byCost)};
}

/** The style raises or lowers a note audibly from here. */
const STYLED_CENTS = 3;

/** "High leading notes are no fault" is left unsaid beside a fault in a note that the style moves. */
export function styleFindings(
  styleCents: readonly number[],
  faults: readonly Finding[],
): Finding[] {
  const isFaulted = faults.some(
    fault =>
      'cents' in fault &&
      midisOf(fault).some(midi => Math.abs(styleCents[midi] ?? 0) >= STYLED_CENTS),
  );
  return styleCents.length > 0 && !isFaulted ? [{kind: 'pythagorean', cost: 0}] : [];
}

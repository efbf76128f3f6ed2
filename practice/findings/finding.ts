import type {Finger} from '../music/fingerboard';
import type {Subject} from '../analysis/digest';
import type {WeakPlace} from '../places/place';
import {landedOn, type BadLanding} from './badLandings';
import type {SpelledNote} from './namedNote';

interface OfNote extends SpelledNote {
  /** How many notes the finding rests on. */
  count: number;
}

interface OffBy {
  /** Above zero is sharp. */
  cents: number;
}

interface Mistuning extends OffBy {
  /** The A to set in place of retuning, if people tune to it. */
  suggestedA4Hz: number | null;
}

interface Spacing {
  /** The finger a semitone away, on the side to which this one must move. */
  touches: Finger | null;
}

interface OfNotes extends OffBy {
  notes: SpelledNote[];
  count: number;
}

type FitFinding =
  /** Everything is off by one amount. With no open string heard, it may be the hand. */
  | ({kind: 'tuningOffset'; heardStrings: boolean} & Mistuning)
  /** The strings are off, and the fingers don't simply go with them. */
  | ({kind: 'openStrings'} & Mistuning)
  | ({kind: 'openString'} & OfNote & OffBy)
  | {kind: 'retuned'; retunedAtMs: number}
  /** Most notes lie about halfway between two semitones. */
  | {kind: 'tuningUnclear'}
  | {kind: 'pythagorean'}
  /** The fingered notes are all off by one amount, which the open strings don't share. */
  | ({kind: 'handPosition'; inFirstPosition: boolean} & OffBy)
  /** One finger is off on several notes, in first position. */
  | ({kind: 'finger'; finger: Finger} & OfNotes & Spacing)
  /** The notes from one open string up to the next are off. If that was not heard, it may be the peg. */
  | ({kind: 'notesOnString'; string: number; heardString: boolean} & OfNotes)
  | ({kind: 'biasedNote'; finger: Finger | null} & OfNote & OffBy & Spacing)
  | ({kind: 'scatteredNote'; spreadCents: number; usualSpreadCents: number} & OfNote)
  /** The note often lies about halfway to a neighbour. */
  | ({kind: 'betweenNotes'} & OfNote)
  /** `from` is the side from which the note is further off, by `cents`. */
  | ({kind: 'approach'; from: 'above' | 'below'; otherCents: number} & OfNote & OffBy)
  /** drift: the end against the start. descending: notes reached from above against the rest. */
  | ({kind: 'drift' | 'descending'} & OffBy)
  /** How much further off than steps, than held notes, or than at the start. */
  | {kind: 'leaps' | 'quickNotes' | 'tiring'; furtherCents: number};

export type Finding =
  | WeakPlace
  | BadLanding
  | (FitFinding & {
      /** The squared cents of error that it accounts for, over all its notes. */
      cost: number;
    });

const MAX_FINDINGS = 3;

/** Fewer placings of one note show no habit. */
export const LEAST_PLACINGS = 5;

/** Findings that say what the other findings and the table are counted from. */
const REFERENCE_KINDS: readonly Finding['kind'][] = [
  'tuningOffset',
  'openStrings',
  'retuned',
  'handPosition',
  'pythagorean',
];

export const isReference = ({kind}: Finding): boolean => REFERENCE_KINDS.includes(kind);

export const byCost = (a: Finding, b: Finding): number => b.cost - a.cost;

/** The notes that a finding names. */
export function midisOf(finding: Finding): number[] {
  if ('notes' in finding) {
    return finding.notes.map(note => note.midi);
  }
  return finding.kind === 'place' ? finding.midis : 'midi' in finding ? [finding.midi] : [];
}

/** Drops a finding whose notes an earlier one names, so one cause gives one finding. */
export function oneForEachNote(findings: readonly Finding[]): Finding[] {
  const named = new Set<number>();
  return findings.filter(finding => {
    const midis = midisOf(finding);
    const shown = finding.kind === 'place' ? [finding.midi] : midis;
    const isNew = !shown.some(midi => named.has(midi));
    midis.forEach(midi => isNew && named.add(midi));
    return isNew;
  });
}

/** A violin at an A that people tune to needs no advice, only a setting. */
export const isOrdinaryTuning = (finding: Finding): boolean =>
  'suggestedA4Hz' in finding && finding.suggestedA4Hz !== null;

/** Three pieces of advice, costliest first, and an ordinary tuning. The costliest fault always has a place. */
export function shortlist(findings: readonly Finding[]): Finding[] {
  const advice = findings.filter(finding => !isOrdinaryTuning(finding)).sort(byCost);
  const [worst, ...faults] = advice.filter(finding => !isReference(finding));
  const chosen = [worst ?? [], advice.filter(isReference), faults].flat().slice(0, MAX_FINDINGS);
  return [...chosen, ...findings.filter(isOrdinaryTuning)].sort(byCost);
}

/** What the finding asks the player to work on, if a later session can show that it was mended. */
export function subjectsOf(finding: Finding): Subject[] {
  switch (finding.kind) {
    case 'handPosition':
      return [{kind: 'hand'}];
    case 'finger':
      return [{kind: 'finger', finger: finding.finger, midis: midisOf(finding)}];
    case 'place':
      return [
        finding.from
          ? {kind: 'leap', fromMidi: finding.from.midi, midi: finding.midi}
          : {kind: 'note', midi: finding.midi},
      ];
    case 'landing':
      return [{kind: 'landing', on: landedOn(finding), side: finding.side}];
    case 'biasedNote':
      return [{kind: 'note', midi: finding.midi}];
    default:
      return [];
  }
}

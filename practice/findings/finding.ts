interface OfNote {
  midi: number;
  /** How many notes the finding rests on. */
  count: number;
}

interface OffBy {
  /** Above zero is sharp. */
  cents: number;
}

interface Mistuning extends OffBy {
  /** The A that takes the offset away, if Settings has it. */
  suggestedA4Hz: number | null;
}

interface Allowing {
  /** The cents are counted from the player's own tuning, so they differ from the table's. */
  allowsForTuning: boolean;
}

type Observation =
  /** Everything is off by one amount. With no open string heard, it may be the hand. */
  | ({kind: 'tuningOffset'; heardStrings: boolean} & Mistuning)
  | ({kind: 'openStrings'} & Mistuning)
  /** The fingered notes are all off by one amount, which the open strings don't share. */
  | ({kind: 'handPosition'} & OffBy & Allowing)
  /** Most notes lie about halfway between two semitones. */
  | {kind: 'tuningUnclear'}
  | {kind: 'pythagorean'}
  | ({kind: 'openString' | 'biasedNote'} & OfNote & OffBy & Allowing)
  | ({kind: 'scatteredNote'; spreadCents: number; usualSpreadCents: number} & OfNote)
  /** The note often lies about halfway to a neighbour. */
  | ({kind: 'betweenNotes'} & OfNote)
  /** `from` is the side from which the note is further off, by `cents`. */
  | ({kind: 'approach'; from: 'above' | 'below'; otherCents: number} & OfNote & OffBy)
  /** drift: the end against the start. descending: notes reached from above against the rest. */
  | ({kind: 'drift' | 'descending'} & OffBy)
  /** How much further off than steps, than held notes, or than at the start. */
  | {kind: 'leaps' | 'quickNotes' | 'tiring'; furtherCents: number};

export type Finding = Observation & {
  /** The squared cents of error that it accounts for, over all its notes. */
  cost: number;
};

const MAX_FINDINGS = 3;

/** The other findings are counted from these, and can't be read without them. */
const REFERENCE_KINDS: readonly Finding['kind'][] = [
  'tuningOffset',
  'openStrings',
  'handPosition',
  'pythagorean',
];

export const isReference = ({kind}: Finding): boolean => REFERENCE_KINDS.includes(kind);

export const byCost = (a: Finding, b: Finding): number => b.cost - a.cost;

/** Keeps the first finding about each note, and all that are about no one note. */
export const oneForEachNote = (findings: readonly Finding[]): Finding[] =>
  findings.filter(
    finding =>
      !('midi' in finding) ||
      finding === findings.find(other => 'midi' in other && other.midi === finding.midi),
  );

/** The three findings to show, costliest first. */
export function shortlist(findings: readonly Finding[]): Finding[] {
  const faults = findings.filter(finding => !isReference(finding)).sort(byCost);
  return [...findings.filter(isReference), ...faults].slice(0, MAX_FINDINGS).sort(byCost);
}

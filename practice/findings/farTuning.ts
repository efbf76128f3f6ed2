import {HIGHEST_MIDI, LOWEST_MIDI, type HeardNote} from '../../pitch';

const RADIANS_A_CENT = (2 * Math.PI) / 100;
/** A nearer tuning pushes hardly any note over the line between two names. */
const FAR_CENTS = 20;
/** The length of the mean vector when notes spread by 16 cents. Shorter shows no one centre. */
const LEAST_AGREEMENT = 0.6;
const LEAST_NOTES = 12;

/**
 * Where the notes gather if that is far from the reference, and otherwise 0. Cents wrap round
 * at ±50, so this is a circular mean.
 */
export function farCentreCents(notes: readonly HeardNote[]): number {
  let x = 0;
  let y = 0;
  for (const {cents} of notes) {
    x += Math.cos(cents * RADIANS_A_CENT);
    y += Math.sin(cents * RADIANS_A_CENT);
  }
  const centre = Math.atan2(y, x) / RADIANS_A_CENT;
  const gathers = notes.length >= LEAST_NOTES && Math.hypot(x, y) >= LEAST_AGREEMENT * notes.length;
  return gathers && Math.abs(centre) >= FAR_CENTS ? centre : 0;
}

function renamed(note: HeardNote): HeardNote {
  const semitones = Math.sign(note.cents);
  return {...note, midi: note.midi + semitones, cents: note.cents - 100 * semitones};
}

/** On a violin tuned 35 cents sharp, a B♭ at −48 was an A at +52. */
export function namedFromCentre(
  notes: readonly HeardNote[],
  centreCents: number,
): readonly HeardNote[] {
  if (centreCents === 0) {
    return notes;
  }
  return notes
    .map(note => (Math.abs(note.cents - centreCents) <= 50 ? note : renamed(note)))
    .filter(({midi}) => midi >= LOWEST_MIDI && midi <= HIGHEST_MIDI);
}

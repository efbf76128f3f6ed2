import {intonationOf} from '../music/intonation';
import type {LandingCounts} from './digest';
import type {MeantNote, Analysis} from './types';

export const LANDINGS = ['landed', 'corrected', 'stayedOff'] as const;
export type Landing = (typeof LANDINGS)[number];

/** Where the finger ended, counted like `cents`. A note stored without that ended at its centre. */
export const endedCentsOf = ({cents, heard}: MeantNote): number =>
  heard.endedCents === undefined ? cents : cents + heard.endedCents - heard.cents;

/** How a note began. Null for one too short to tell, and for an open string, where no finger lands. */
export function landingOf(note: MeantNote, toleranceCents: number): Landing | null {
  if (note.landedCents === null || note.isOpen) {
    return null;
  }
  if (intonationOf(note.landedCents, toleranceCents) === 'inTune') {
    return 'landed';
  }
  return intonationOf(endedCentsOf(note), toleranceCents) === 'inTune' ? 'corrected' : 'stayedOff';
}

/** Null if no note's landing was measured. */
export function landingsOf({
  notes,
  conditions,
}: Pick<Analysis, 'notes' | 'conditions'>): LandingCounts | null {
  const counts = {landed: 0, corrected: 0, stayedOff: 0};
  for (const note of notes) {
    const landing = landingOf(note, conditions.toleranceCents);
    if (landing) {
      counts[landing] += 1;
    }
  }
  return LANDINGS.some(landing => counts[landing] > 0) ? counts : null;
}

/** Whole percentages that add up to 100: the edges between them are rounded. */
export function landingPercents({landed, corrected, stayedOff}: LandingCounts): LandingCounts {
  const percentOf = (count: number) => Math.round((100 * count) / (landed + corrected + stayedOff));
  const [first, second] = [percentOf(landed), percentOf(landed + corrected)];
  return {landed: first, corrected: second - first, stayedOff: 100 - second};
}

import type {HeardNote} from '../../pitch';

/** Back-to-back notes of 300 ms. A note more than 50 cents off is heard as its neighbour. */
export function melody(
  midis: readonly number[],
  centsOf: (midi: number, index: number) => number,
): HeardNote[] {
  return midis.map((midi, index) => {
    const cents = centsOf(midi, index);
    const semitones = Math.round(cents / 100);
    return {
      startMs: 320 * index,
      durationMs: 300,
      midi: midi + semitones,
      cents: Math.round(10 * (cents - 100 * semitones)) / 10,
      confidence: 0.97,
    };
  });
}

export const times = <Item>(count: number, items: readonly Item[]): Item[] =>
  Array.from({length: count}, () => items).flat();

/** Notes of one name, at these cents. */
export const notesAt = (cents: readonly number[], midi = 78): HeardNote[] =>
  melody(times(cents.length, [midi]), (_, index) => cents[index]);

import {nearerZero} from '../statistics/clamp';
import {spell, type Key, type Spelled} from './key';

export const TEMPERAMENTS = ['equal', 'pythagorean'] as const;
export type Temperament = (typeof TEMPERAMENTS)[number];

const centsOfRatio = (ratio: number) => 1200 * Math.log2(ratio);

const PURE_FIFTH_EXCESS_CENTS = centsOfRatio(3 / 2) - 700;
const A: Spelled = 3;

/** With no key, the chain of fifths lies evenly around the open strings, from B♭ to D♯. */
const KEY_OF_STRINGS: Key = {signature: 1, mode: 'major'};

/** Where a chain of pure fifths through A puts the note, from equal temperament. */
export const pythagoreanCents = (midi: number, spelled: Spelled | null = null): number =>
  PURE_FIFTH_EXCESS_CENTS * ((spelled ?? spell(midi, KEY_OF_STRINGS)) - A);

/** Where the note is in tune, in cents from equal temperament. */
export const targetCents = (midi: number, temperament: Temperament, key: Key | null): number =>
  temperament === 'equal' ? 0 : pythagoreanCents(midi, key && spell(midi, key));

/** The consonances, by their semitones: an ear tunes these until they stop beating. */
const PURE_RATIOS: Partial<Record<number, number>> = {
  0: 1,
  3: 6 / 5,
  4: 5 / 4,
  5: 4 / 3,
  7: 3 / 2,
  8: 8 / 5,
  9: 5 / 3,
};

/** The size of the pure interval nearest to this one. Null for seconds, sevenths and the tritone. */
export function pureIntervalCents(intervalCents: number): number | null {
  const semitones = Math.round(Math.abs(intervalCents) / 100);
  const ratio = PURE_RATIOS[semitones % 12];
  return ratio === undefined ? null : centsOfRatio(ratio) + 1200 * Math.floor(semitones / 12);
}

/** A natural harmonic at the fifth partial lies this far from its equal-tempered note. */
export const FIFTH_PARTIAL_CENTS = centsOfRatio(5) - 2800;

/** A double stop this near to pure was meant so. Equal thirds and sixths lie 14 to 16 cents away. */
const MEANT_PURE_CENTS = 10;

/** How much of a note's offset it needed to make its double stop pure, if that was pure. */
export function pureIntervalPart(cents: number, partnerCents: number): number {
  const size = Math.abs(partnerCents);
  const pure = pureIntervalCents(size);
  if (pure === null || Math.abs(size - pure) > MEANT_PURE_CENTS) {
    return 0;
  }
  const widening = pure - 100 * Math.round(size / 100);
  return nearerZero(cents, partnerCents < 0 ? widening : -widening);
}

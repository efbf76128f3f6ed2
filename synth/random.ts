/** Gives a number from 0 up to, but not including, 1. */
export type Random = () => number;

/** The same seed always gives the same numbers: a counter put through MurmurHash3's finaliser. */
export function createRandom(seed: number): Random {
  const {imul} = Math;
  let counter = imul(seed, 0x2545f491);
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    let bits = imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 0x100000000;
  };
}

export const between = (random: Random, low: number, high: number): number =>
  low + (high - low) * random();

import {binomial} from 'jstat';

/** The largest share of `count` draws that a true `rate` gives, on all but one seed in 10,000. */
export function mostByLuck(rate: number, count: number): number {
  let hits = 0;
  while (binomial.cdf(hits, count, rate) < 0.9999) {
    hits += 1;
  }
  return (hits + 0.5) / count;
}

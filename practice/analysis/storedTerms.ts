import {sum} from 'd3-array';
import {toTenths} from '../../pitch';
import {stoppedStringOf} from '../music/fingerboard';
import type {Estimate} from '../statistics/RobustFit';
import type {Digest, Term} from './digest';
import type {Analysis} from './types';

const rounded = ({cents, standardError}: Estimate): Estimate => ({
  cents: toTenths(cents),
  standardError: Math.ceil(10 * standardError) / 10,
});

/** The mean of independent estimates, each weighted by how exact it is. */
export function pooled(estimates: readonly Estimate[]): Estimate {
  const weight = sum(estimates, one => one.standardError ** -2);
  return {
    cents: sum(estimates, one => one.cents / one.standardError ** 2) / weight,
    standardError: weight ** -0.5,
  };
}

/**
 * The terms as a digest keeps them. A note's term includes its finger's, since two days' fits may
 * split the same error differently between the two.
 */
export function termsOf({fit}: Analysis): Pick<Digest, 'hand' | 'terms'> {
  const {hand, tuning, style, stopped} = fit;
  const notes = stopped
    .filter(note => note.isSurelyStopped)
    .map(note => ({
      ...note,
      cents:
        note.cents -
        tuning.cents -
        fit.carriedCents(stoppedStringOf(note.midi)) -
        (hand?.cents ?? 0) -
        style.strength * note.pureFifthsCents,
    }));
  const terms = notes.map((note): Term => ({midi: note.midi, ...rounded(note)}));
  return {hand: hand && rounded(hand), terms};
}

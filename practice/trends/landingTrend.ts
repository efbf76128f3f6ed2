import {sum} from 'd3-array';
import type {LandingCounts} from '../analysis';
import {daysOf, endsOf, type Dated, type Days} from './period';

export interface LandingAverage extends Days {
  counts: LandingCounts;
}

/** A share of fewer notes is mostly chance. */
const LEAST_NOTES = 20;

const totalOf = ({landed, corrected, stayedOff}: LandingCounts) => landed + corrected + stayedOff;

export const landedPercent = ({counts}: LandingAverage): number =>
  (100 * counts.landed) / totalOf(counts);

/** How notes began on the first and on the last days, among the sessions at this tolerance. */
export function landingTrendOf(
  dated: readonly Dated[],
  toleranceCents: number,
): LandingAverage[] | null {
  const measured = dated.filter(
    ({session}) => session.digest?.landings && session.toleranceCents === toleranceCents,
  );
  const averages = endsOf(measured).map(within => {
    const countOf = (kind: keyof LandingCounts) =>
      sum(within, ({session}) => session.digest?.landings?.[kind]);
    const counts = {
      landed: countOf('landed'),
      corrected: countOf('corrected'),
      stayedOff: countOf('stayedOff'),
    };
    return {...daysOf(within), counts};
  });
  return averages.length > 1 && averages.every(({counts}) => totalOf(counts) >= LEAST_NOTES)
    ? averages
    : null;
}

import {sum} from 'd3-array';
import type {LocalDay} from '../calendar/localDay';
import type {LandingCounts} from '../analysis';
import {endLength} from './averages';
import {practiceDaysOf, type Dated} from './points';

export interface LandingAverage {
  firstDay: LocalDay;
  lastDay: LocalDay;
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
  const days = practiceDaysOf(measured);
  if (days.length < 2) {
    return null;
  }
  const length = endLength(days.length);
  const averages = [days.slice(0, length), days.slice(-length)].map(own => {
    const [firstDay, lastDay] = [own[0], own[length - 1]];
    const within = measured.filter(
      ({session}) => session.localDay >= firstDay && session.localDay <= lastDay,
    );
    const countOf = (kind: keyof LandingCounts) =>
      sum(within, ({session}) => session.digest?.landings?.[kind]);
    const counts = {
      landed: countOf('landed'),
      corrected: countOf('corrected'),
      stayedOff: countOf('stayedOff'),
    };
    return {firstDay, lastDay, counts};
  });
  return averages.every(({counts}) => totalOf(counts) >= LEAST_NOTES) ? averages : null;
}

import type {LocalDay} from '../localDay';
import {addTotals, NO_TOTALS, sumTotals, type Totals} from '../noteTotals';
import {practiceDaysOf, type TrendPoint} from './points';

/** All the notes of some named days. Its averages are real ones, which a chart can show. */
export interface Level {
  firstDay: LocalDay;
  lastDay: LocalDay;
  totals: Totals;
}

/** What was played in one slot: a day of practice, or in a long history a few. */
export interface Attempt extends Level {
  slot: number;
}

/** Past this many days of practice they share slots, so that ten years cost no more than four months. */
const MOST_SLOTS = 120;

export interface Slots {
  count: number;
  of: (day: LocalDay) => number;
}

/** Days without practice take no slot, so a break is a step and not a slope. */
export function slotsOf(points: readonly TrendPoint[]): Slots {
  const days = practiceDaysOf(points);
  const daysEach = Math.ceil(days.length / MOST_SLOTS);
  const count = Math.ceil(days.length / daysEach);
  const slots: number[] = [];
  days.forEach((day, place) => {
    slots[day - days[0]] = Math.floor((place * count) / days.length);
  });
  return {count, of: day => slots[day - days[0]]};
}

/** Sessions of one slot share its form, so they are merged. Takes points in calendar order. */
export function attemptsOf(points: readonly TrendPoint[], slots: Slots): Attempt[] {
  const attempts: Attempt[] = [];
  let last: Attempt | undefined;
  for (const {session, totals} of points) {
    const day = session.localDay;
    const slot = slots.of(day);
    if (last?.slot !== slot) {
      last = {slot, firstDay: day, lastDay: day, totals: {...NO_TOTALS}};
      attempts.push(last);
    }
    last.lastDay = day;
    addTotals(last.totals, totals);
  }
  return attempts;
}

export const levelOf = (attempts: readonly Level[]): Level => ({
  firstDay: attempts[0].firstDay,
  lastDay: attempts[attempts.length - 1].lastDay,
  totals: sumTotals(attempts.map(attempt => attempt.totals)),
});

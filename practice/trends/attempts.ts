import type {LocalDay} from '../calendar/localDay';
import {addTotals, NO_TOTALS, sumTotals, type Totals} from '../statistics/noteTotals';
import {practiceDaysOf, type TrendPoint} from './points';

/** All the notes of some named days. Its averages are real ones, which a chart can show. */
export interface Average {
  firstDay: LocalDay;
  lastDay: LocalDay;
  totals: Totals;
}

/** What was played in one slot: a day of practice, or in a long history a few. */
export interface Attempt extends Average {
  slot: number;
  dayCount: number;
}

/** Past this many days of practice they share slots, so that ten years cost no more than four months. */
const MOST_SLOTS = 120;
/** The latest days keep a slot each, so that "now" means now. */
const UNSHARED_DAYS = 21;

export interface Slots {
  /** The days of practice in each. */
  dayCounts: number[];
  of: (day: LocalDay) => number;
}

/** Days without practice take no slot, so a break is a step and not a slope. */
export function slotsOf(points: readonly TrendPoint[]): Slots {
  const days = practiceDaysOf(points);
  const sharedDays = days.length > MOST_SLOTS ? days.length - UNSHARED_DAYS : 0;
  const sharedSlots = Math.min(sharedDays, MOST_SLOTS - UNSHARED_DAYS);
  const dayCounts: number[] = [];
  const slotOnDay = new Uint8Array(days.length > 0 ? days[days.length - 1] - days[0] + 1 : 0);
  days.forEach((day, place) => {
    const slot =
      place < sharedDays
        ? Math.floor((place * sharedSlots) / sharedDays)
        : sharedSlots + place - sharedDays;
    slotOnDay[day - days[0]] = slot;
    dayCounts[slot] = (dayCounts[slot] ?? 0) + 1;
  });
  return {dayCounts, of: day => slotOnDay[day - days[0]]};
}

/** Sessions of one slot share its form, so they are merged. Takes points in calendar order. */
export function attemptsOf(points: readonly TrendPoint[], slots: Slots): Attempt[] {
  const attempts: Attempt[] = [];
  let last: Attempt | undefined;
  for (const {time, totals} of points) {
    const day = Math.floor(time);
    const slot = slots.of(day);
    if (last?.slot !== slot) {
      last = {slot, dayCount: 1, firstDay: day, lastDay: day, totals: {...NO_TOTALS}};
      attempts.push(last);
    }
    last.dayCount += day > last.lastDay ? 1 : 0;
    last.lastDay = day;
    addTotals(last.totals, totals);
  }
  return attempts;
}

/** The attempts at several pieces, as those at one. */
export function together(runs: readonly Attempt[][]): Attempt[] {
  const bySlot: Attempt[] = [];
  for (const attempt of runs.flat()) {
    const all = (bySlot[attempt.slot] ??= {...attempt, totals: {...NO_TOTALS}});
    all.firstDay = Math.min(all.firstDay, attempt.firstDay);
    all.lastDay = Math.max(all.lastDay, attempt.lastDay);
    addTotals(all.totals, attempt.totals);
  }
  return bySlot;
}

export const averageOf = (attempts: readonly Average[]): Average => ({
  firstDay: attempts[0].firstDay,
  lastDay: attempts[attempts.length - 1].lastDay,
  totals: sumTotals(attempts.map(attempt => attempt.totals)),
});

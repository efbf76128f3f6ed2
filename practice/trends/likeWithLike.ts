import type {LocalDay} from '../calendar/localDay';
import {practiceDaysOf, type Dated} from './points';

/** With fewer days of practice, one good day would pass for progress. */
export const MIN_PRACTICE_DAYS = 5;
/** What has not been played for longer than this says nothing about the present. */
export const RECENT_DAYS = 14;

/** The first of the latest days: two weeks, or more if they hold too little practice. */
export function firstRecentDay(dated: readonly Dated[]): LocalDay {
  const days = practiceDaysOf(dated);
  const enoughFrom = days[Math.max(0, days.length - MIN_PRACTICE_DAYS)];
  return Math.min(enoughFrom, days[days.length - 1] - RECENT_DAYS + 1);
}

export function runsOf<Point extends Dated>(points: readonly Point[]): Point[][] {
  const runs: Point[][] = [];
  points.forEach(point => (runs[point.run] ??= []).push(point));
  return runs.filter(Boolean);
}

export interface Comparable<Point> {
  points: Point[];
  /**
   * none: every session has a label. leftOut: only the labelled ones are compared.
   * mixedIn: the unlabelled ones count as one piece, which they may not be.
   */
  unlabelled: 'none' | 'leftOut' | 'mixedIn';
}

const isLabelled = ({session}: Dated) => session.label !== '';
const isMostlyLabelled = (points: readonly Dated[]) =>
  2 * points.filter(isLabelled).length >= points.length;

/**
 * The sessions that can speak for the present: those of the pieces that are still played, and
 * were played on more than one day.
 */
export function comparableOf<Point extends Dated>(all: readonly Point[]): Comparable<Point> {
  const recentFrom = firstRecentDay(all);
  const current = runsOf(all).filter(run => {
    const lastDay = run[run.length - 1].session.localDay;
    return lastDay >= recentFrom && lastDay > run[0].session.localDay;
  });
  const kept = new Set(current.map(([first]) => first.run));
  const points = all.filter(point => kept.has(point.run));
  if (all.every(isLabelled)) {
    return {points, unlabelled: 'none'};
  }
  const labelled = points.filter(isLabelled);
  const labelledSuffice =
    practiceDaysOf(labelled).length >= MIN_PRACTICE_DAYS &&
    isMostlyLabelled(points) &&
    isMostlyLabelled(points.filter(({session}) => session.localDay >= recentFrom));
  return labelledSuffice
    ? {points: labelled, unlabelled: 'leftOut'}
    : {points, unlabelled: 'mixedIn'};
}

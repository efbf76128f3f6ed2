import {millisecondsInDay} from 'date-fns/constants';

/**
 * A date on the player's own calendar, as days since 1 January 1970. A session keeps the day
 * it was played on, whatever the time zone does later, and ranges need no date parsing.
 */
export type LocalDay = number;

const DAYS_FROM_MONDAY_TO_EPOCH = 3;

export const localDayOf = (date: Date): LocalDay =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;

/** The start of that day in the current time zone. */
export const dateOfDay = (day: LocalDay): Date => new Date(1970, 0, 1 + day);

/** The Monday that begins the day's ISO week. */
export const weekStartOf = (day: LocalDay): LocalDay =>
  7 * Math.floor((day + DAYS_FROM_MONDAY_TO_EPOCH) / 7) - DAYS_FROM_MONDAY_TO_EPOCH;

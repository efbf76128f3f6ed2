import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';
import {localDayOf, type LocalDay} from '../calendar/localDay';

export const deadlineOn = (date: Date): string => formatISO(date, {representation: 'date'});

/** The last day on which a session counts. Without a deadline, every day does. */
export const lastDayOf = (deadline: string | null): LocalDay =>
  deadline === null ? Infinity : localDayOf(parseISO(deadline));

export const hasPassed = (deadline: string | null, today: LocalDay): boolean =>
  today > lastDayOf(deadline);

/** `isoDate` alone accepts 31 February. */
export const deadlineSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(deadline => Number.isFinite(lastDayOf(deadline))),
);

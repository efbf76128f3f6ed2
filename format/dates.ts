import {UTCDateMini} from '@date-fns/utc';
import {millisecondsInMinute} from 'date-fns/constants';
import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import {de} from 'date-fns/locale/de';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {fr} from 'date-fns/locale/fr';
import {it} from 'date-fns/locale/it';
import {ja} from 'date-fns/locale/ja';
import {ko} from 'date-fns/locale/ko';
import {ptBR} from 'date-fns/locale/pt-BR';
import {ru} from 'date-fns/locale/ru';
import {zhCN} from 'date-fns/locale/zh-CN';
import {zhTW} from 'date-fns/locale/zh-TW';
import type {TFunction} from 'i18next';
import {dateOfDay, localDayOf, type LocalDay} from '../practice/calendar/localDay';
import type {Session} from '../practice/sessions/session';
import type {Language} from '../practice/sessions/settings';

const DATE_LOCALES = {
  en: enUS,
  'zh-Hans': zhCN,
  'zh-Hant': zhTW,
  ja,
  ko,
  es,
  fr,
  de,
  'pt-BR': ptBR,
  it,
  ru,
};

type Start = Pick<Session, 'startedAt' | 'localDay' | 'utcOffsetMinutes'>;

/** The player's clock at the start. With no stored offset, today's zone serves if its day agrees. */
function clockAt({startedAt, localDay, utcOffsetMinutes}: Start): Date | null {
  if (utcOffsetMinutes !== null) {
    return new UTCDateMini(Date.parse(startedAt) + millisecondsInMinute * utcOffsetMinutes);
  }
  const here = new Date(startedAt);
  return localDayOf(here) === localDay ? here : null;
}

const isOfAnotherYear = (day: LocalDay) => !isThisYear(dateOfDay(day));

/** The year is left out while it is this one, unless `withYear` says otherwise. */
export function createDates(language: Language, t: TFunction) {
  const options = {locale: DATE_LOCALES[language]};

  /** "6 Jan" */
  const day = (localDay: LocalDay, withYear = isOfAnotherYear(localDay)): string =>
    format(
      dateOfDay(localDay),
      t(withYear ? 'format.dayYearPattern' : 'format.dayPattern'),
      options,
    );

  /** "Wed 6 Jan, 18:05", where the session was played. Only the day, if that time is not known. */
  function moment(start: Start, withYear = isOfAnotherYear(start.localDay)): string {
    const clock = clockAt(start);
    return clock
      ? format(clock, t(withYear ? 'format.momentYearPattern' : 'format.momentPattern'), options)
      : day(start.localDay, withYear);
  }

  return {day, moment};
}

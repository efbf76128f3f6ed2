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
import {dateOfDay, type LocalDay} from '../practice/localDay';
import type {Language} from '../practice/settings';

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

/** The year is left out while it is this one, unless `withYear` says otherwise. */
export function createDates(language: Language, t: TFunction) {
  const options = {locale: DATE_LOCALES[language]};
  return {
    /** "6 Jan" */
    day: (day: LocalDay, withYear = !isThisYear(dateOfDay(day))): string =>
      format(dateOfDay(day), t(withYear ? 'format.dayYearPattern' : 'format.dayPattern'), options),

    /** "Wed 6 Jan, 18:05" */
    moment: (isoTime: string, withYear = !isThisYear(isoTime)): string =>
      format(isoTime, t(withYear ? 'format.momentYearPattern' : 'format.momentPattern'), options),
  };
}

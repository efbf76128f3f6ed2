import {millisecondsInMinute} from 'date-fns/constants';
import type {TFunction} from 'i18next';
import {wholeMinutes} from '../practice/sessions/session';
import type {Language} from '../practice/sessions/settings';

export function createNumbers(language: Language, t: TFunction) {
  // Building an Intl format is slow on Hermes, so each is built once, when first needed.
  const formats: Intl.NumberFormat[] = [];

  /** "2,310", "7.2", "−3", with a true minus sign and never "−0". */
  function number(value: number, decimals = 0): string {
    formats[decimals] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    // Rounded here as goals round it, since Intl may send a half the other way.
    const scale = 10 ** decimals;
    const size = formats[decimals].format(Math.round(scale * Math.abs(value)) / scale);
    return value < 0 && /[1-9]/.test(size) ? `−${size}` : size;
  }

  /** "+17", "−4", "0" */
  function signed(value: number, decimals = 0): string {
    const text = number(value, decimals);
    return value > 0 && /[1-9]/.test(text) ? `+${text}` : text;
  }

  /** "78.4 %" */
  const percent = (value: number, decimals = 1): string =>
    t('format.percent', {value: number(value, decimals)});

  /** "45 s", "24 min", "1 h 12 min" */
  function duration(ms: number): string {
    if (ms < millisecondsInMinute) {
      return t('format.seconds', {seconds: Math.floor(ms / 1000)});
    }
    const minutes = wholeMinutes(ms);
    return minutes < 60
      ? t('format.minutes', {minutes})
      : t('format.hoursMinutes', {hours: Math.floor(minutes / 60), minutes: minutes % 60});
  }

  /** "12:41", "1:02:05" */
  const clock = (ms: number): string =>
    new Date(ms)
      .toISOString()
      .slice(11, 19)
      .replace(/^(00:)?0?/, '');

  return {number, signed, percent, duration, clock};
}

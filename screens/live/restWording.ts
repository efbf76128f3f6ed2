import type {Words} from '../../format/words';
import {A4_MIDI} from '../../practice/music/fingerboard';
import type {TryResult} from '../../practice/tries';
import type {Offer, RestNews} from './coach';

/** What an offer says, and its button if the app can do something about it. */
export function wordOffer(offer: Offer, words: Words): {text: string; label?: string} {
  const {t, keyName, pitchName, hertz, number} = words;
  if (offer.kind === 'key') {
    const key = keyName(offer.key);
    return {text: t('live.offer.key', {key}), label: t('live.offer.useKey', {key})};
  }
  if ('a4Hz' in offer) {
    const hz = hertz(offer.a4Hz);
    return {
      text: t(`live.offer.${offer.kind}`, {a: pitchName(A4_MIDI), hz}),
      label: t('live.offer.useA', {hz}),
    };
  }
  const direction = offer.cents > 0 ? 'sharp' : 'flat';
  const count = Math.round(Math.abs(offer.cents));
  const cents = t('findings.cents', {count, shown: number(count)});
  return {
    text:
      offer.kind === 'string'
        ? t(`live.offer.string.${direction}`, {string: pitchName(offer.midi), cents})
        : t(`live.offer.violin.${direction}`, {cents}),
  };
}

export const wordTry = (result: TryResult, {t, number}: Words) => ({
  title: t('live.try.title', {number: result.number}),
  figure: number(result.centsOff),
  unit: t('live.try.centsOff'),
  change: t(`live.try.${result.change}`),
  history: [...result.earlierCentsOff, result.centsOff].map(cents => number(cents)).join(' → '),
});

/** For a screen reader. */
export function spokenNews({lastTry, offer}: RestNews, words: Words): string {
  const said = lastTry && wordTry(lastTry, words);
  return [
    said && `${said.title}: ${said.figure} ${said.unit}, ${said.change}.`,
    offer && wordOffer(offer, words).text,
  ]
    .filter(Boolean)
    .join(' ');
}

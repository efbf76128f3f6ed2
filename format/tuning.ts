import type {Analysis} from '../practice/analysis';
import {A4_MIDI} from '../practice/music/fingerboard';
import type {OwnTuning} from '../practice/report/advice';
import type {Words} from './words';

/** What a sentence needs to say "A = 443". */
export const atA = (a4Hz: number, {pitchName, hertz}: Words) => ({
  a: pitchName(A4_MIDI),
  hz: hertz(a4Hz),
});

/** "Your violin is tuned to A = 443." */
export const tuningSentence = ({source, a4Hz}: OwnTuning, words: Words): string =>
  words.t(`summary.tuning.line.${source}`, atA(a4Hz, words));

/** For plain text: the tuning, and the accuracy at it. */
export const ownTuningLines = (own: OwnTuning | null, words: Words): string[] =>
  own
    ? [
        tuningSentence(own, words),
        `${words.percent(own.accuracy)} ${words.t(`summary.tuning.caption.${own.source}`)}`,
      ]
    : [];

/** For the table of notes, if it is not counted from the session's A. */
export const referenceLines = ({referenceCents, tuning}: Analysis, words: Words): string[] =>
  referenceCents === 0 ? [] : [words.t('summary.countedAt', atA(Math.round(tuning.a4Hz), words))];

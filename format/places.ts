import type {NamedNote} from '../practice/findings/namedNote';
import type {PlaceFinding} from '../practice/findings/placeFindings';
import type {Words} from './words';

type NameOf = Words['spokenNote'];

/** "D6", or "B5 → D6". */
export const moveInWords = ({midi, spelled, from}: NamedNote, nameOf: NameOf): string =>
  (from ? `${nameOf(from.midi, from.spelled)} → ` : '') + nameOf(midi, spelled);

function timesInWords(atMs: readonly number[], {t, clock}: Words): string {
  const [first, second, third] = atMs.slice(0, 3).map(clock);
  const form = atMs.length === 2 ? 'two' : atMs.length === 3 ? 'three' : 'more';
  return t(`passages.times.${form}`, {first, second, third});
}

/** `subject` is the part of the observation that names the place, if any does. */
export function placeSentences(finding: PlaceFinding, words: Words, nameOf: NameOf) {
  const {t, number} = words;
  const counted = (unit: 'cents' | 'notes', size: number) => {
    const count = Math.round(Math.abs(size));
    return t(`findings.${unit}`, {count, shown: number(count)});
  };
  const subject = 'midi' in finding ? moveInWords(finding, nameOf) : '';

  if (finding.kind === 'landing') {
    return {
      subject,
      observation: t(`passages.landing.${finding.scope}`, {
        subject,
        miss: t(`passages.miss.${finding.side}`, {cents: counted('cents', finding.missCents)}),
        hits: number(finding.hits),
        of: number(finding.count),
      }),
      advice: t('passages.landing.advice'),
    };
  }

  const {from, midi, midis, cents, atMs, count} = finding;
  const side = cents > 0 ? 'sharp' : 'flat';
  const fault = !from ? side : cents * (midi - from.midi) < 0 ? 'short' : 'far';
  return {
    subject,
    observation: t(`passages.place.${fault}`, {
      subject,
      inTries: t('passages.inTries', {misses: atMs.length, count}),
      times: timesInWords(atMs, words),
    }),
    advice: t(`passages.place.${midis.length > 1 ? 'run' : 'one'}`, {
      notes: counted('notes', midis.length),
      miss: t(`passages.miss.${side}`, {cents: counted('cents', cents)}),
      advice: t(`passages.place.${finding.lastWasInTune ? 'mended' : 'advice'}`),
    }),
  };
}

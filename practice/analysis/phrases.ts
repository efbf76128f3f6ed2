import {sum} from 'd3-array';
import {OPEN_STRING_MIDIS, type HeardNote} from '../../pitch';
import {isOpenString} from '../music/fingerboard';
import {clamp} from '../statistics/clamp';

/** After a longer silence the hand starts afresh. */
const PHRASE_GAP_MS = 1500;

export const follows = (note: HeardNote, before: HeardNote): boolean =>
  note.startMs - before.startMs - before.durationMs <= PHRASE_GAP_MS;

/** Music has runs of D, A and E too, but seldom this long and slow, or twice as long at any speed. */
const TUNING_MS = {run: 4000, stroke: 600};

/** A peg that slips takes its string to another note, so a phrase of tuning may hold a few. */
const WITH_STRAYS = {openShare: 0.7, mostNotes: 40};

/**
 * 1 for each stroke of tuning: open strings alone, as phrases of their own or in long bows on
 * several strings, or all four in a row.
 */
export function tuningStrokesOf(heard: readonly HeardNote[], midis: Uint8Array): Uint8Array {
  const {length} = heard;
  const isTuning = new Uint8Array(length);
  const beginsPhrase = (i: number) => i === 0 || i === length || !follows(heard[i], heard[i - 1]);
  function soundsLikeTuning(from: number, to: number) {
    const ms = sum(heard.slice(from, to), note => note.durationMs);
    const isSlow = ms >= clamp((to - from) * TUNING_MS.stroke, TUNING_MS.run, 2 * TUNING_MS.run);
    return new Set(midis.subarray(from, to)).size >= (isSlow ? 2 : OPEN_STRING_MIDIS.length);
  }
  /** Music that adjoins the strokes may begin or end on a stopped D, A or E. Its string was then bowed apart from it, or it has the music's pace. */
  function isOfMusic(edge: number, inMusic: number, from: number, to: number) {
    const unlike = (i: number) => Math.abs(Math.log(heard[edge].durationMs / heard[i].durationMs));
    return (
      midis.subarray(from, to).includes(midis[edge]) ||
      2 * unlike(inMusic) < unlike(2 * edge - inMusic)
    );
  }
  for (let from = 0, to = 1; from < length; from = to++) {
    if (isOpenString(midis[from])) {
      while (isOpenString(midis[to]) && !beginsPhrase(to)) {
        to += 1;
      }
      // One note between rests may be a stopped long tone, unless more open strings stand beside it.
      const isAlone = to - from === 1 && !isOpenString(midis[from - 1]) && !isOpenString(midis[to]);
      if (!isAlone && ((beginsPhrase(from) && beginsPhrase(to)) || soundsLikeTuning(from, to))) {
        const first =
          !beginsPhrase(from) && isOfMusic(from, from - 1, from + 1, to) ? from + 1 : from;
        isTuning.fill(
          1,
          first,
          !beginsPhrase(to) && isOfMusic(to - 1, to, first, to - 1) ? to - 1 : to,
        );
      }
    }
  }
  // Then short phrases that are mostly open strings, on three or four of them.
  for (let from = 0, to = 1; from < length; from = to++) {
    while (!beginsPhrase(to)) {
      to += 1;
    }
    const phrase = midis.subarray(from, to);
    const open = phrase.length <= WITH_STRAYS.mostNotes ? phrase.filter(isOpenString) : [];
    if (open.length >= WITH_STRAYS.openShare * phrase.length && new Set(open).size > 2) {
      isTuning.set(
        phrase.map(midi => Number(isOpenString(midi))),
        from,
      );
    }
  }
  return isTuning;
}

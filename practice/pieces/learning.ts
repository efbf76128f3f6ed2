// Adds what a session played to a piece's stored melody, and gives the piece its opening and key.
import {greatest, max, median, sort} from 'd3-array';
import type {Line} from '../tries/melodicLine';
import {cutSpan, sizeOf, type Span} from '../tries/spans';
import type {Quote} from './quotes';
import {
  melodyOf,
  OPENING_STEPS,
  packMidis,
  stretchesOf,
  unpackMidis,
  type KnownPiece,
} from './repertoire';
import {keyOf, styleOf} from './style';

/** Fewer new steps in a known piece are slips. */
const LEAST_NEW_STEPS = 16;
const LEAST_KNOWN_BITS = 24;
/** New steps are stored with so many around them, so that the way into them is known too. */
const CONTEXT_STEPS = 12;
/** A new piece with no stretch of that many new steps is known by so many of its phrases. */
const FIRST_PHRASES = 4;

/**
 * What need not be learnt. Of music that two phrases share, that is the later copy, or the one in
 * a drill.
 */
function knownSteps(line: Line, phrases: Span[], quotes: readonly Quote[]): Uint8Array {
  const phraseSizes = line.phraseSizesIn(phrases);
  const isKnown = new Uint8Array(line.length);
  for (const {own, source, piece, bits} of quotes) {
    const isDrillFirst = !piece && phraseSizes[source.from] < phraseSizes[own.from] / 2;
    const copy = isDrillFirst ? source : own;
    // A few bars of a long phrase may be only like the others.
    if (bits >= LEAST_KNOWN_BITS || 2 * sizeOf(copy) > phraseSizes[copy.from]) {
      isKnown.fill(1, copy.from, copy.to);
    }
  }
  return isKnown;
}

function newStretchesIn(phrase: Span, isKnown: Uint8Array): Span[] {
  const stretches: Span[] = [];
  for (const run of cutSpan(phrase, step => isKnown[step] !== isKnown[step - 1])) {
    if (!isKnown[run.from] && sizeOf(run) >= LEAST_NEW_STEPS) {
      const from = Math.max(phrase.from, run.from - CONTEXT_STEPS);
      const to = Math.min(phrase.to, run.to + CONTEXT_STEPS);
      const last = stretches[stretches.length - 1];
      if (last && last.to >= from) {
        last.to = to;
      } else {
        stretches.push({from, to});
      }
    }
  }
  return stretches;
}

/** A drill may come first, so the opening is taken from the first phrase that is not short. */
function firstLongOf(phrases: Span[]): Span {
  const leastSteps = Math.min(3 * OPENING_STEPS, (max(phrases, sizeOf) ?? 0) / 2);
  return phrases.find(phrase => sizeOf(phrase) >= leastSteps) ?? phrases[0];
}

/** An exercise is drawn whole, up and down. */
function outlineOf({midis}: Line, {from, to}: Span): number[] {
  const steps = midis.slice(from, Math.min(to, from + 3 * OPENING_STEPS));
  return steps.filter((_, at) => at % Math.ceil(steps.length / OPENING_STEPS) === 0);
}

/**
 * The piece with what these spans add to it, or the same object. `quotes` are those of the piece
 * itself.
 */
export function learnt(
  piece: KnownPiece,
  line: Line,
  spans: readonly Span[],
  quotes: readonly Quote[],
): KnownPiece {
  if (piece.kind !== 'music') {
    const tries = cutSpan(spans[0], step => line.restsMs[step] > 0);
    return piece.opening.length > 0
      ? piece
      : {...piece, opening: outlineOf(line, greatest(tries, sizeOf) ?? spans[0])};
  }
  const phrases = line.phrasesIn(spans);
  const isKnown = knownSteps(line, phrases, quotes);
  const added = phrases.flatMap(phrase => newStretchesIn(phrase, isKnown));
  if (piece.melody === '' && added.length === 0) {
    added.push(...sort(phrases, phrase => -sizeOf(phrase)).slice(0, FIRST_PHRASES));
  }
  const texts = added.map(({from, to}) => packMidis(line.midis.slice(from, to)));
  const melody = melodyOf([piece.melody, ...texts.filter(text => !piece.melody.includes(text))]);
  if (melody === piece.melody && piece.opening.length > 0) {
    return piece;
  }
  const {from, to} = firstLongOf(phrases);
  // Music that was met in the middle gets its true opening when new music leads up to the old one.
  const leadsIn =
    added.some(stretch => stretch.from === from) &&
    packMidis(line.midis).indexOf(packMidis(piece.opening.slice(0, OPENING_STEPS / 2)), from) >
      from + OPENING_STEPS;
  const opening =
    piece.opening.length === 0 || leadsIn
      ? line.midis.slice(from, Math.min(to, from + OPENING_STEPS))
      : piece.opening;
  // The key is part of its name, which a few more bars should not change.
  const keepsKey = opening === piece.opening && melody.length < 2 * piece.melody.length;
  const key = keepsKey
    ? piece.key
    : keyOf(styleOf(stretchesOf(melody).map(unpackMidis)), opening[0]);
  return {...piece, melody, opening, key};
}

/** How many times the usual step of these spans was played. */
export function triesIn(line: Line, spans: readonly Span[], quotes: readonly Quote[]): number {
  const counts = new Map<Line, Uint16Array>([[line, new Uint16Array(line.length)]]);
  spans.forEach(({from, to}) => counts.get(line)?.fill(1, from, to));
  quotes.forEach(({own}) => counts.get(line)?.fill(0, own.from, own.to));
  for (const {source, sourceLine} of quotes) {
    const ofSource = counts.get(sourceLine) ?? new Uint16Array(sourceLine.length);
    counts.set(sourceLine, ofSource);
    for (let step = source.from; step < source.to; step++) {
      ofSource[step] += 1;
    }
  }
  const played = Array.from(counts.values()).flatMap(steps => Array.from(steps.filter(Boolean)));
  return Math.floor(median(played) ?? 1);
}

import type {Steps} from '../steps';
import {alignBackward, extendForward, type Alignment} from './alignment';
import {EarlierMusic} from './EarlierMusic';
import type {Span} from './spans';
import {pairOf, type Line, type LinePair} from './melodicLine';

/** A stretch of a line that is like a stretch of other music, or of the same line before it. */
export interface Likeness {
  alignment: Alignment;
  own: Span;
  source: Span;
  sourceLine: Line;
  bits: number;
}

/** A seed is extended only if the exact run from it has this many bits. */
const TELLING_BITS = 10;
const LEAST_BITS = 16;
/**
 * Two études on the same chords can be aligned for long, a few notes at a time. So a fault costs
 * this much more here than it does while an alignment is extended.
 */
const FAULT_BITS = 2;
/** A weaker likeness may be chance, and gives way to a better one that reaches back over it. */
const FIRM_BITS = 60;
/** Music with a repeat has several sources, and the longest alignment is the true one. */
const MOST_FIRM_SOURCES = 3;
const STEPS_A_PAUSE = 128;

function hasTellingRun({own, agree}: LinePair, step: number, place: number): boolean {
  let bits = 0;
  for (let run = 0; bits < TELLING_BITS && agree(step + run, place + run); run++) {
    bits += own.bits[step + run];
  }
  return bits >= TELLING_BITS;
}

const spanOf = (steps: number[]): Span => ({from: steps[0], to: steps[steps.length - 1] + 1});

interface Source {
  lines: LinePair;
  seeds: EarlierMusic;
}

function bestAt(sources: Source[], step: number, seed: number, floor: number) {
  let best: Likeness | undefined;
  let firmCount = 0;
  for (let index = 0; index < sources.length && firmCount === 0; index++) {
    const {lines, seeds} = sources[index];
    const places = seeds.placesOf(seed);
    for (let at = 0; at < places.length && firmCount < MOST_FIRM_SOURCES; at++) {
      if (hasTellingRun(lines, step, places[at])) {
        const alignment = alignBackward(lines, step, places[at], floor);
        extendForward(lines, alignment, step, places[at]);
        const bits = alignment.bits - FAULT_BITS * alignment.faults;
        const own = spanOf(alignment.own);
        if (bits > (best?.bits ?? LEAST_BITS) && own.to > step) {
          best = {alignment, own, source: spanOf(alignment.source), sourceLine: lines.source, bits};
        }
        firmCount += bits >= FIRM_BITS ? 1 : 0;
      }
    }
  }
  return best;
}

/**
 * Covers a line with likenesses to the source lines, from left to right. Earlier sources are
 * preferred. The line itself may be one: what is new in it is then a source for what follows.
 */
export function* likenessesOf(line: Line, sourceLines: readonly Line[]): Steps<Likeness[]> {
  const sources = sourceLines.map(source => ({
    lines: pairOf(line, source),
    seeds: new EarlierMusic(source),
  }));
  for (const {lines, seeds} of sources) {
    for (let step = 0; lines.source !== line && step < lines.source.length; step++) {
      seeds.remember(step);
      if (step % (16 * STEPS_A_PAUSE) === 0) {
        yield;
      }
    }
  }
  const ownSeeds = sources.find(({lines}) => lines.source === line)?.seeds;
  const found: Likeness[] = [];
  for (let step = 0, floor = 0, pausedAt = 0; step < line.length;) {
    const best = bestAt(sources, step, line.seedAt(step), floor);
    if (best) {
      while (found.length > 0 && found[found.length - 1].own.from >= best.own.from) {
        found.pop();
      }
      found.push(best);
    }
    if (best && best.bits >= FIRM_BITS) {
      step = floor = best.own.to;
    }
    for (const end = best ? best.own.to : step + 1; step < end; step++) {
      ownSeeds?.remember(step);
    }
    if (step - pausedAt >= STEPS_A_PAUSE) {
      pausedAt = step;
      yield;
    }
  }
  return found;
}

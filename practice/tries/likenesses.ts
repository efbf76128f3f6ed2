// Aligns a whole line at once, with stored music or with itself. `Matcher` does the same note by
// note for tries, with the same seeds and the same extension.
import type {Steps} from '../steps';
import {alignBackward, extendForward, type Alignment} from './alignment';
import {EarlierMusic} from './EarlierMusic';
import type {Span} from './spans';
import {pairOf, SEED_STEPS, type Line, type LinePair} from './melodicLine';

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
/**
 * Music with a repeat has several sources. Preferred is one that begins at a rest on both sides, or
 * continues the last likeness to within so many steps.
 */
const GOING_ON_STEPS = 24;
/** A lost note spoils the true source's seed, so a likeness has rivals from the seeds this far on. */
const RIVAL_STEPS = 12;
/** Of the places that have a seed, so many are remembered and so many tried. */
const PLACES_A_SEED = {kept: 24, tried: 4};
/** A later source line must give this many times the bits of an earlier one. */
const LATER_SOURCE_RATIO = 1.5;
const STEPS_A_PAUSE = 128;

function hasTellingRun({own, agree}: LinePair, step: number, place: number): boolean {
  let bits = 0;
  for (let run = 0; bits < TELLING_BITS && agree(step + run, place + run); run++) {
    bits += own.bits[step + run];
  }
  return bits >= TELLING_BITS;
}

const spanOf = (steps: number[]): Span => ({from: steps[0], to: steps[steps.length - 1] + 1});

const nearestOf = (steps: readonly number[], to: number) =>
  steps
    .slice()
    .sort((a, b) => Math.abs(a - to) - Math.abs(b - to))
    .slice(0, PLACES_A_SEED.tried);

const isWholeTry = ({restsMs}: Line, {from, to}: Span) => restsMs[from] !== 0 && restsMs[to] !== 0;

interface Source {
  lines: LinePair;
  seeds: EarlierMusic;
}

function likenessAt(lines: LinePair, step: number, place: number, floor: number): Likeness {
  const alignment = alignBackward(lines, step, place, floor);
  extendForward(lines, alignment, step, place);
  const bits = alignment.bits - FAULT_BITS * alignment.faults;
  const [own, source] = [spanOf(alignment.own), spanOf(alignment.source)];
  return {alignment, own, source, sourceLine: lines.source, bits};
}

/** The best likeness from this step on. None reaches back over `lastFirm`. */
function bestIn({lines, seeds}: Source, first: number, lastFirm: Likeness | undefined) {
  const last = lastFirm?.sourceLine === lines.source ? lastFirm : undefined;
  const lastOffset = last ? last.source.to - last.own.to : 0;
  const triedOffsets: number[] = [];
  let best: Likeness | undefined;
  for (
    let step = first;
    step <= first + (best && best.bits >= FIRM_BITS / 2 ? RIVAL_STEPS : 0);
    step += SEED_STEPS
  ) {
    const places = seeds
      .placesOf(lines.own.seedAt(step))
      .filter(place => hasTellingRun(lines, step, place));
    for (const place of nearestOf(places, step + lastOffset)) {
      const offset = place - step;
      const isTried =
        step > first && triedOffsets.some(tried => Math.abs(offset - tried) < SEED_STEPS);
      if (!isTried) {
        triedOffsets.push(offset);
        const likeness = likenessAt(lines, step, place, lastFirm?.own.to ?? 0);
        const {own, source, bits} = likeness;
        const isExpected =
          (last && Math.abs(offset - lastOffset) <= GOING_ON_STEPS) ||
          (lines.own.isNearRest(own.from) && lines.source.isNearRest(source.from));
        const isHere = own.from < first + SEED_STEPS && own.to > step;
        const isPerfect = likeness.alignment.faults === 0 && isWholeTry(lines.own, own);
        if (isHere && ((isExpected && bits >= FIRM_BITS / 2) || (isPerfect && bits > LEAST_BITS))) {
          return likeness;
        }
        best = isHere && bits > (best?.bits ?? LEAST_BITS) ? likeness : best;
      }
    }
  }
  return best;
}

function bestAt(sources: Source[], step: number, seed: number, lastFirm: Likeness | undefined) {
  let best: Likeness | undefined;
  for (let index = 0; index < sources.length && (best?.bits ?? 0) < FIRM_BITS; index++) {
    if (sources[index].seeds.placesOf(seed).length > 0) {
      const found = bestIn(sources[index], step, lastFirm);
      best = found && found.bits > LATER_SOURCE_RATIO * (best?.bits ?? 0) ? found : best;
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
    seeds: new EarlierMusic(source, PLACES_A_SEED.kept),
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
  let lastFirm: Likeness | undefined;
  for (let step = 0, pausedAt = 0; step < line.length;) {
    const best = bestAt(sources, step, line.seedAt(step), lastFirm);
    if (best) {
      while (found.length > 0 && found[found.length - 1].own.from >= best.own.from) {
        found.pop();
      }
      found.push(best);
    }
    if (best && best.bits >= FIRM_BITS) {
      lastFirm = best;
      step = best.own.to;
    }
    // Further copies of a drill would crowd the sources, and add nothing.
    if (best && best.alignment.faults === 0 && isWholeTry(line, best.own)) {
      step = best.own.to;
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

import {cross, range} from 'd3-array';
import {BREAK_MS, type LinePair} from './melodicLine';

/**
 * Steps of a line paired with those of its source, as in a seed-and-extend search of a
 * sequence: a pair that agrees earns its surprise in bits, and a fault costs some.
 */
export interface Alignment {
  /** The paired steps, both ascending. A step played again after a restart has no pair. */
  own: number[];
  source: number[];
  bits: number;
  faults: number;
}

/** A way past a fault: so many steps are passed over on each side, and then `run` must agree. */
interface Move {
  own: number;
  source: number;
  costBits: number;
  run: number;
}

/** The cost of passing over so many steps, on both sides together. */
export const slipBitsOf = (steps: number): number => 1 + steps;

/** From a wrong, an extra or a missing note up to four together, which need a longer run after them. */
const SLIPS = cross(range(5), range(5), (own, source): Move => ({
  own,
  source,
  costBits: slipBitsOf(own + source),
  run: Math.max(own, source),
}))
  .slice(1)
  .sort((a, b) => a.costBits - b.costBits);
const SINGLE_SLIPS = SLIPS.filter(move => move.run === 1).reverse();
const SHORT_SLIPS = [...SINGLE_SLIPS, ...SLIPS.filter(move => move.run === 2)];
/** The ways in which a new try may begin: cleanly, or with a slip in its first notes. */
const OPENINGS = [0, 1, 2].map(skip => ({own: skip, source: skip})).concat(SINGLE_SLIPS);
export const JUMP_BITS = 4;
/** So many agreeing steps confirm a jump, a restart, or going on after a rest. */
const SURE_RUN = 3;
/** A player who stumbles goes back a bar or two, or else to the start. */
const LONGEST_JUMP = 12;
/** Moves are compared by how well this many steps after them agree. */
const LOOKAHEAD = 8;
/** What an agreeing step is worth when ways through the same music are compared. */
export const RUN_STEP_BITS = 1.5;
/** The search ends once it has lost this much since its best. */
const GIVE_UP_BITS = 14;
/** Playing on to a rest makes up for a fault just before it. */
const REST_BITS = 4;
const LONGEST_HALT_MS = 4000;

/** How many steps agree from these two on. A run that ends at a rest on both sides is complete. */
function runFrom(lines: LinePair, own: number, source: number, sourceEnd: number): number {
  let run = 0;
  while (run < LOOKAHEAD && source + run < sourceEnd && lines.agree(own + run, source + run)) {
    run += 1;
    if (lines.own.restsMs[own + run] !== 0 && lines.source.restsMs[source + run] !== 0) {
      return Math.max(run, SURE_RUN);
    }
  }
  return run;
}

/** The steps of the source that an alignment may use. */
interface Reach {
  origin: number;
  end: number;
}

/** The best way on from a pair that disagrees. */
function recover(lines: LinePair, own: number, source: number, {origin, end}: Reach) {
  let best: Move | undefined;
  let bestWorth = -Infinity;
  // What follows a rest may be other music, so more must agree, and no fault reaches over one.
  const leastRun = lines.own.restsMs[own] > 0 && source > origin ? SURE_RUN : 1;
  let room = 0;
  while (room < LOOKAHEAD && lines.own.restsMs[own + room + 1] === 0) {
    room += 1;
  }
  const consider = (ownSteps: number, sourceSteps: number, costBits: number, needed: number) => {
    const run = ownSteps > room ? 0 : runFrom(lines, own + ownSteps, source + sourceSteps, end);
    if (run >= needed && run >= leastRun && RUN_STEP_BITS * run - costBits > bestWorth) {
      bestWorth = RUN_STEP_BITS * run - costBits;
      best = {own: ownSteps, source: sourceSteps, costBits, run};
    }
  };
  // Most moves fail on their first pair, which is cheaper to see than a run.
  for (let index = 0; index < SLIPS.length; index++) {
    const move = SLIPS[index];
    if (lines.agree(own + move.own, source + move.source)) {
      consider(move.own, move.source, move.costBits, move.run);
      if (best?.run === LOOKAHEAD) {
        return best;
      }
    }
  }
  for (let stumbled = 0; source >= origin + 2 && stumbled <= 1; stumbled++) {
    for (let jump = Math.max(-LONGEST_JUMP, origin - source); jump <= LONGEST_JUMP; jump++) {
      if (lines.agree(own + stumbled, source + jump)) {
        consider(stumbled, jump, JUMP_BITS + stumbled, SURE_RUN);
      }
    }
    consider(stumbled, origin - source, JUMP_BITS + stumbled, SURE_RUN);
  }
  return best;
}

/** Whether a rest before `own` ends the try: it is long, or the player starts again after it. */
function endsAtRest(lines: LinePair, own: number, source: number, {origin, end}: Reach): boolean {
  const restMs = lines.own.restsMs[own];
  if (restMs >= LONGEST_HALT_MS || (restMs >= BREAK_MS && lines.source.restsMs[source] > 0)) {
    return true;
  }
  const needed = Math.max(SURE_RUN, runFrom(lines, own, source, end) + 1);
  return OPENINGS.some(skip => runFrom(lines, own + skip.own, origin + skip.source, end) >= needed);
}

interface Limits {
  /** No step of the line is paired from this one on. */
  ownEnd?: number;
  /** Says where the source only goes on to repeat itself. */
  isLoopEnd?: (origin: number, step: number) => boolean;
}

/** Pairs steps from `own` and `source` on, for as long as that pays. */
export function extendForward(
  lines: LinePair,
  alignment: Alignment,
  own: number,
  source: number,
  {ownEnd = lines.own.length, isLoopEnd}: Limits = {},
): void {
  const end = lines.source === lines.own ? (alignment.own[0] ?? own) : lines.source.length;
  const reach = {origin: alignment.source[0] ?? source, end};
  let {bits, faults} = alignment;
  let kept = alignment.own.length;
  let keptWorth = bits;
  let furthest = source - 1;
  let scouted = Math.max(reach.origin, furthest);
  const pair = () => {
    alignment.own.push(own);
    alignment.source.push((furthest = source));
  };
  while (own < ownEnd && bits > keptWorth - GIVE_UP_BITS) {
    while (scouted < reach.end && scouted <= source + LONGEST_JUMP) {
      scouted += 1;
      if (lines.source.restsMs[scouted] >= BREAK_MS || isLoopEnd?.(reach.origin, scouted)) {
        reach.end = scouted;
      }
    }
    const hasRested = lines.own.restsMs[own] > 0 && alignment.own.length > 0;
    if (source >= reach.end || (hasRested && endsAtRest(lines, own, source, reach))) {
      break;
    }
    if (hasRested ? runFrom(lines, own, source, reach.end) > 1 : lines.agree(own, source)) {
      if (source > furthest) {
        pair();
        bits += lines.own.bits[own];
        const worth = bits + (lines.own.restsMs[own + 1] === 0 ? 0 : REST_BITS);
        if (worth > keptWorth || bits > alignment.bits) {
          kept = alignment.own.length;
          keptWorth = worth;
          alignment.bits = bits;
          alignment.faults = faults;
        }
      }
      own += 1;
      source += 1;
      continue;
    }
    const isHopeless = 2 * faults > alignment.own.length + 1;
    const move = isHopeless ? undefined : recover(lines, own, source, reach);
    if (!move) {
      break;
    }
    if (move.own === 1 && move.source === 1 && source > furthest) {
      pair();
    }
    own += move.own;
    source += move.source;
    bits -= move.costBits;
    faults += 1;
  }
  alignment.own.splice(kept);
  alignment.source.splice(kept);
}

/** Pairs the steps before `own` and `source`, back to `floor` at most, past short slips. */
export function alignBackward(
  lines: LinePair,
  own: number,
  source: number,
  floor: number,
): Alignment {
  const alignment: Alignment = {own: [], source: [], bits: 0, faults: 0};
  const first = lines.source === lines.own ? Math.max(floor, source + 1) : floor;
  let [bits, faults, kept] = [0, 0, 0];
  const agreesAfter = (move: Move) => {
    let run = 0;
    while (
      run < move.run &&
      lines.agree(own - move.own - run - 1, source - move.source - run - 1)
    ) {
      run += 1;
    }
    return run === move.run && own - move.own - run >= first;
  };
  while (own > first && source > 0 && bits > alignment.bits - GIVE_UP_BITS) {
    const ownRestMs = lines.own.restsMs[own];
    const sourceRestMs = lines.source.restsMs[source];
    if ((ownRestMs > 0 && sourceRestMs > 0) || ownRestMs >= BREAK_MS || sourceRestMs >= BREAK_MS) {
      break;
    }
    if (lines.agree(own - 1, source - 1)) {
      alignment.own.push(--own);
      alignment.source.push(--source);
      bits += lines.own.bits[own];
      if (bits > alignment.bits) {
        kept = alignment.own.length;
        alignment.bits = bits;
        alignment.faults = faults;
      }
      continue;
    }
    const move = SHORT_SLIPS.find(agreesAfter);
    if (!move) {
      break;
    }
    own -= move.own;
    source -= move.source;
    bits -= move.costBits;
    faults += 1;
  }
  alignment.own = alignment.own.slice(0, kept).reverse();
  alignment.source = alignment.source.slice(0, kept).reverse();
  return alignment;
}

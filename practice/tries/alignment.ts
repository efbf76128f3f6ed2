import type {Line} from './line';

/**
 * Steps of the line paired with earlier ones, its source, as in a seed-and-extend search of a
 * sequence: a pair that agrees earns its surprise in bits, and a fault costs some.
 */
export interface Alignment {
  /** Both rise. A step that was played again after a restart has no pair. */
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

const slip = (own: number, source: number, costBits: number, run: number): Move => ({
  own,
  source,
  costBits,
  run,
});

/** A wrong note, an extra one, a missing one, and two or three of them together. */
const SLIPS = [
  slip(1, 1, 3, 1),
  slip(1, 0, 2, 1),
  slip(0, 1, 2, 1),
  slip(2, 2, 5, 2),
  slip(2, 1, 4, 2),
  slip(1, 2, 4, 2),
  slip(2, 0, 4, 2),
  slip(0, 2, 4, 2),
  slip(3, 3, 7, 3),
];
const JUMP_BITS = 4;
const JUMP_RUN = 3;
/** A player who stumbles goes back a bar or two, or else to the start. */
const LONGEST_JUMP = 12;
/** Moves are compared by how well this many steps after them agree. */
const LOOKAHEAD = 8;
/** The search ends once it has lost this much since its best. */
const GIVE_UP_BITS = 10;
/** Playing on to a rest makes up for a fault just before it. */
const REST_BITS = 4;
/** A rest this long ends a try if the source rests there too, and one twice as long in any case. */
const BREAK_MS = 2000;

/** How many steps agree from these two on. A run that ends at a rest on both sides is complete. */
function runFrom(line: Line, own: number, source: number, sourceEnd: number): number {
  let run = 0;
  while (run < LOOKAHEAD && source + run < sourceEnd && line.agree(own + run, source + run)) {
    run += 1;
    if (line.restsMs[own + run] !== 0 && line.restsMs[source + run] !== 0) {
      return Math.max(run, JUMP_RUN);
    }
  }
  return run;
}

function endsAt({restsMs}: Line, own: number, source: number): boolean {
  const [ownMs, sourceMs] = [restsMs[own], restsMs[source]];
  return (
    ownMs >= 2 * BREAK_MS || (ownMs > 0 && sourceMs > 0 && Math.max(ownMs, sourceMs) >= BREAK_MS)
  );
}

/** The best way on from a pair that disagrees. `origin` and `end` bound the source. */
function recover(line: Line, own: number, source: number, origin: number, end: number) {
  let best: Move | undefined;
  let bestWorth = -Infinity;
  const consider = (ownSteps: number, sourceSteps: number, costBits: number, needed: number) => {
    const run = runFrom(line, own + ownSteps, source + sourceSteps, end);
    if (run >= needed && 1.5 * run - costBits > bestWorth) {
      bestWorth = 1.5 * run - costBits;
      best = slip(ownSteps, sourceSteps, costBits, run);
    }
  };
  // Faults are not passed over across a rest: what follows it may be other music.
  const within = (steps: number) => line.restsMs.slice(own + 1, own + steps + 1).every(ms => !ms);
  for (const move of SLIPS) {
    if (within(move.own)) {
      consider(move.own, move.source, move.costBits, move.run);
    }
  }
  const isFinished = source >= end || line.restsMs[source] > 0;
  // To start again after a rest is a new try.
  const earliest = line.restsMs[own] > 0 ? origin + 1 : origin;
  for (let stumbled = 0; stumbled <= 1 && !isFinished && within(stumbled); stumbled++) {
    for (let jump = -LONGEST_JUMP; jump <= LONGEST_JUMP; jump++) {
      const to = jump === -LONGEST_JUMP ? earliest : source + jump;
      if (to >= earliest) {
        consider(stumbled, to - source, JUMP_BITS + stumbled, JUMP_RUN);
      }
    }
  }
  return best;
}

/**
 * Pairs steps from `own` and `source` on, for as long as that pays. `isLoopEnd` says where the
 * source only goes on to repeat itself.
 */
export function extendForward(
  line: Line,
  alignment: Alignment,
  own: number,
  source: number,
  isLoopEnd: (origin: number, step: number) => boolean,
): void {
  const origin = alignment.source[0] ?? source;
  let end = alignment.own[0] ?? own;
  let {bits, faults} = alignment;
  let kept = alignment.own.length;
  let keptWorth = bits;
  let furthest = source - 1;
  const pair = () => {
    alignment.own.push(own);
    alignment.source.push((furthest = source));
  };
  while (own < line.length && bits > keptWorth - GIVE_UP_BITS - REST_BITS) {
    if (source > origin && isLoopEnd(origin, source)) {
      end = source;
    }
    if (alignment.own.length > 0 && endsAt(line, own, source)) {
      break;
    }
    if (source < end && line.agree(own, source)) {
      if (source > furthest) {
        pair();
        bits += line.bits[own];
        const worth = bits + (line.restsMs[own + 1] === 0 ? 0 : REST_BITS);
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
    const move = source < end ? recover(line, own, source, origin, end) : undefined;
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
  alignment.own.length = alignment.source.length = kept;
}

/** Pairs the steps before `own` and `source`, back to `floor` at most, past single slips. */
export function alignBackward(line: Line, own: number, source: number, floor: number): Alignment {
  const alignment: Alignment = {own: [], source: [], bits: 0, faults: 0};
  const first = Math.max(floor, source + 1);
  let [bits, faults, kept] = [0, 0, 0];
  const agreesAfter = (move: Move) =>
    own - move.own > first && line.agree(own - move.own - 1, source - move.source - 1);
  while (own > first && source > 0 && bits > alignment.bits - GIVE_UP_BITS) {
    if (line.restsMs[own] > 0 && (line.restsMs[source] > 0 || line.restsMs[own] >= BREAK_MS)) {
      break;
    }
    if (line.agree(own - 1, source - 1)) {
      alignment.own.push(--own);
      alignment.source.push(--source);
      bits += line.bits[own];
      if (bits > alignment.bits) {
        kept = alignment.own.length;
        alignment.bits = bits;
        alignment.faults = faults;
      }
      continue;
    }
    const move = SLIPS.find(other => other.run === 1 && agreesAfter(other));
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

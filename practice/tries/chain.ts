// Chooses which seeds to extend. In music with a repeat a seed fits every copy, and only the playing
// as a whole tells which is meant. So seeds are chained, at the prices that an extension pays.
import {bisector} from 'd3-array';
import {eachInSteps, type Steps} from '../steps';
import {JUMP_BITS, RUN_STEP_BITS, slipBitsOf} from './alignment';
import {EarlierMusic} from './EarlierMusic';
import {SEED_STEPS, type LinePair} from './melodicLine';
import type {Span} from './spans';

/** The steps around a seed that agree with the source, `offset` steps on, with no fault or rest. */
interface Anchor extends Span {
  offset: number;
}

/** Anchors in the line's order, known by the last. In the source they may lie in any order. */
interface Chain extends Anchor {
  bits: number;
  before?: Chain;
}

/** Both bound the work for a step. */
const PLACES_A_SEED = 12;
const MOST_CHAINS = 16;
const STEPS_A_PAUSE = 64;

function anchorAt({own, source, agree}: LinePair, step: number, offset: number): Anchor {
  const isJoined = (at: number) => own.restsMs[at] === 0 && source.restsMs[at + offset] === 0;
  let from = step;
  let to = step + 1;
  while (isJoined(from) && agree(from - 1, from - 1 + offset)) {
    from -= 1;
  }
  while (isJoined(to) && agree(to, to + offset)) {
    to += 1;
  }
  return {from, to, offset};
}

/**
 * The first step that may be paired at this offset after an anchor. The source's steps are paired
 * again only if they are enough for a restart: fewer agree by chance, beside a lost note.
 */
export function firstStepAfter(anchor: Anchor, offset: number): number {
  const backSteps = anchor.offset - offset;
  return anchor.to + (backSteps > 0 && backSteps < SEED_STEPS ? backSteps : 0);
}

/**
 * The cost of getting from a chain to the step `from` at this offset, by a slip or by a jump. Each
 * doubling of a jump's distance costs more, but little after a rest, when a player may start anywhere.
 */
function gapBitsOf(chain: Chain, from: number, offset: number, hasRested: boolean): number {
  const drift = Math.abs(offset - chain.offset);
  // After music that the source lacks, the source goes on from where it was left.
  const distance = Math.min(drift, Math.abs(from + offset - (chain.to + chain.offset)));
  const doublings = Math.log2(1 + distance);
  const jumpBits = hasRested ? RUN_STEP_BITS * doublings : JUMP_BITS * (1 + doublings);
  return Math.min(slipBitsOf(drift), jumpBits);
}

const rankOf = bisector((chain: Chain) => -chain.bits).right;

/** Adds the best chain that ends with this anchor to `chains`, which are kept best first. */
function addAnchor(chains: Chain[], anchor: Anchor, phraseStart: number): void {
  const {to, offset} = anchor;
  let best: Chain | undefined;
  for (let index = 0; index < chains.length; index++) {
    const before = chains[index];
    const from = Math.max(anchor.from, firstStepAfter(before, offset));
    if (from < to) {
      const gapBits = gapBitsOf(before, from, offset, before.to <= phraseStart);
      const bits = before.bits + RUN_STEP_BITS * (to - from) - gapBits;
      best = best && best.bits >= bits ? best : {from, to, offset, bits, before};
    }
  }
  if (best) {
    chains.splice(rankOf(chains, -best.bits), 0, best);
    chains.splice(MOST_CHAINS);
  }
}

/** The anchors that earn most together, in the line's order. None overlaps the next. */
export function* bestChainOf(lines: LinePair): Steps<Anchor[]> {
  const {own, source} = lines;
  const seeds = new EarlierMusic(source, Infinity);
  yield* eachInSteps(source.midis, (_, step) => seeds.remember(step));
  const chains: Chain[] = [{from: 0, to: 0, offset: 0, bits: 0}];
  // The further seeds within an anchor would only give it again.
  const anchorEndsByOffset = new Map<number, number>();
  let phraseStart = 0;
  function read(step: number) {
    phraseStart = own.restsMs[step] > 0 ? step : phraseStart;
    const places = seeds.placesAround(own.seedAt(step), step + chains[0].offset, PLACES_A_SEED);
    for (let index = 0; index < places.length; index++) {
      const offset = places[index] - step;
      if (step >= (anchorEndsByOffset.get(offset) ?? 0) && lines.agree(step, step + offset)) {
        const anchor = anchorAt(lines, step, offset);
        anchorEndsByOffset.set(offset, anchor.to);
        addAnchor(chains, anchor, phraseStart);
      }
    }
  }
  for (let step = 0; step < own.length; step++) {
    read(step);
    if (step % STEPS_A_PAUSE === 0) {
      yield;
    }
  }
  const anchors: Anchor[] = [];
  for (let [chain] = chains; chain.before; chain = chain.before) {
    anchors.push(chain);
  }
  return anchors.reverse();
}

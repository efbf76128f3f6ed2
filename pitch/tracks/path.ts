// A room holds several sounds, but the player makes one note at a time. The path is the cheapest
// way through the tracks and rests, found with Viterbi's algorithm (1967). Its costs choose
// between the bow and whatever sounds beside it: an echo, a click or a piano.
import {hopsIn} from '../units';
import {REST, type Costs} from './costs';
import type {Track} from './tracks';

const STATES = REST + 1;

/** A hop's track is final (settled) once this much later sound is known: over a cycle of vibrato. */
export const HINDSIGHT_HOPS = hopsIn(280);

/** Hops are settled this many at a time, to trace the path less often. */
const BATCH_HOPS = 8;

/**
 * The path changes track only once the gain outweighs the cost of changing, which is too late for a
 * live reading. So in choosing the lead, the newest hop's cost and an onset count extra.
 */
const NEWEST_HOP_WEIGHT = 9;
const ONSET_BONUS = 13;

/** Takes each hop in turn: the track that was played, or null in a rest, and the hop's index. */
type OnHop = (track: Track | null, index: number) => void;

export function createPath(
  tracks: Track[],
  {ofHop, ofEntry}: Pick<Costs, 'ofHop' | 'ofEntry'>,
  onSettled: OnHop,
) {
  const mostOpenHops = HINDSIGHT_HOPS + BATCH_HOPS;
  /** The cost of the cheapest way to each state. */
  const totals = new Float64Array(STATES);
  /** For each open hop and state, the state that it was reached from. */
  const origins = new Uint8Array(mostOpenHops * STATES);
  const states = new Uint8Array(mostOpenHops);
  let best = REST;
  let openHops = 0;

  function trace(hops: number, onHop: OnHop) {
    for (let hop = openHops - 1, state = best; hop >= 0; hop--) {
      states[hop] = state;
      state = origins[hop * STATES + state];
    }
    for (let hop = 0, oldest = tracks[0].count - openHops; hop < hops; hop++) {
      onHop(states[hop] === REST ? null : tracks[states[hop]], oldest + hop);
    }
  }

  function settle(hops: number) {
    trace(hops, onSettled);
    origins.copyWithin(0, hops * STATES);
    openHops -= hops;
  }

  /** Call it every hop. It gives the lead: the track that the path seems to be on, or going to. */
  function update(): Track | null {
    const row = openHops++ * STATES;
    const from = best;
    const least = totals[from];
    origins[row + REST] = from;
    totals[REST] = ofHop[REST];
    best = REST;
    let isSilent = true;
    let lead = null;
    let leadCost = (1 + NEWEST_HOP_WEIGHT) * ofHop[REST];
    for (let t = 0; t < REST; t++) {
      const track = tracks[t];
      if (track.ageHops > 0) {
        isSilent = false;
        const staying = track.ageHops > 1 ? totals[t] - least : Infinity;
        const isEntered = ofEntry[t] < staying;
        origins[row + t] = isEntered ? from : t;
        totals[t] = (isEntered ? ofEntry[t] : staying) + ofHop[t];
        best = totals[t] < totals[best] ? t : best;
        const cost =
          totals[t] + NEWEST_HOP_WEIGHT * ofHop[t] - ONSET_BONUS * track.novelty[track.count - 1];
        if (cost < leadCost && track.missedHops === 0) {
          leadCost = cost;
          lead = track;
        }
      }
    }
    // With no track left, nothing later can change the way here.
    if (isSilent || openHops === mostOpenHops) {
      settle(isSilent ? openHops : BATCH_HOPS);
    }
    return lead;
  }

  return {
    update,
    /** Gives the hops that are not settled yet, as they stand. It changes nothing. */
    traceOpenHops: (onHop: OnHop) => trace(openHops, onHop),
    settleAll: () => settle(openHops),
  };
}

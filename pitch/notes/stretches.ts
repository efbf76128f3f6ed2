import {MOST_HOPS} from '../series';
import type {Opening, Track} from '../tracks/track';
import {entryOverOpenString} from './openStrings';
import type {Stretch} from './segment';
import {stepsOf} from './steps';
import {strokesOf} from './strokes';

/** A sounding track is looked at every 190 ms. */
export const REVIEW_HOPS = 16;

/** A cut is made only with 280 ms of hindsight, which is more than a cycle of vibrato. */
const HINDSIGHT_HOPS = 24;

/** A note that is about to outlast the memory is measured in parts of this length. */
const PART_HOPS = MOST_HOPS - 80;

function cutsOf(track: Track, count: number): {at: number; opening: Opening}[] {
  const strokes = strokesOf(track, count);
  return [0, ...strokes].flatMap((from, i) => [
    {at: from, opening: i === 0 ? track.opening : 'stroke'},
    ...stepsOf(track, from, strokes[i] ?? count).map(at => ({at, opening: 'step' as const})),
  ]);
}

/**
 * Cuts what a track remembers at each new stroke and each step of the finger. The last stretch is
 * the one that may still be sounding.
 */
export function stretchesOf(track: Track, isOver: boolean): Stretch[] {
  const count = track.count - track.missedHops;
  const cuts = cutsOf(track, count).filter(
    ({at}) => at === 0 || isOver || at <= count - HINDSIGHT_HOPS,
  );
  if (!isOver && track.count - cuts[cuts.length - 1].at >= MOST_HOPS - REVIEW_HOPS) {
    cuts.push({at: PART_HOPS, opening: 'held'});
  }
  return cuts
    .map(({at, opening}, i) => ({
      from: at,
      to: cuts[i + 1]?.at ?? count,
      opening,
      isCut: i + 1 < cuts.length,
      raisedCents: 0,
    }))
    .flatMap((stretch): Stretch[] => {
      const entry =
        (isOver || stretch.isCut) && entryOverOpenString(track, stretch.from, stretch.to);
      return entry
        ? [
            {...stretch, to: entry.at, isCut: true},
            {...stretch, from: entry.at, opening: 'stroke', raisedCents: entry.raisedCents},
          ]
        : [stretch];
    });
}

export const hasHindsight = (track: Track) => track.count > HINDSIGHT_HOPS + REVIEW_HOPS / 2;

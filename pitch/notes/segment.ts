import {highestOf, medianOf, quantileOf, sumOf, type Series} from '../series';
import {isStruck} from '../tracks/struck';
import type {Opening, Track} from '../tracks/track';
import {contourOf} from './contour';
import {msAt, spanOf} from './span';

/**
 * The attack is left out: a pitch is found some 20 ms into a stroke, and read from 8 ms after that.
 * So are the release, and hops that have sunk 22 dB.
 */
const ATTACK_MS = 8;
const RELEASE_MS = 10;
const SUNK_DB = 22;
const SINKING_DB = 0.3;

/** A track that has led for less than this is not worth measuring. */
const LEAST_HOPS = 2;

/** An onset shows within the first 90 ms. */
const ONSET_HOPS = 8;

/** A stretch of one track between two cuts: a sound that may be a note. */
export type Segment = NonNullable<ReturnType<typeof segmentOf>>;

export interface Stretch {
  from: number;
  to: number;
  opening: Opening;
  /** The track goes on after it. */
  isCut: boolean;
  /** The note lies this far above the track's pitch. */
  raisedCents: number;
}

function readHopsOf(track: Track, {first, last, startMs, endMs}: ReturnType<typeof spanOf>) {
  const hops = [];
  for (let i = first, peak = -Infinity; i <= last; i++) {
    const atMs = msAt(track, i);
    peak = Math.max(peak - SINKING_DB, track.power[i]);
    if (
      atMs > startMs + ATTACK_MS &&
      atMs < endMs - RELEASE_MS &&
      track.power[i] > peak - SUNK_DB
    ) {
      hops.push(i);
    }
  }
  return hops;
}

/** Measures a stretch. `piano` is the belief that one is playing. */
export function segmentOf(
  track: Track,
  {from, to, opening, isCut, raisedCents}: Stretch,
  piano: number,
) {
  const ledHops = sumOf(track.led, from, to);
  if (ledHops < LEAST_HOPS) {
    return null;
  }
  const span = spanOf(track, from, to, opening !== 'entry', isCut);
  const hops = readHopsOf(track, span);
  if (hops.length < LEAST_HOPS) {
    return null;
  }
  const read = (column: Series) => new Float64Array(hops.map(i => column[i]));
  const typical = (column: Series, share: number) =>
    quantileOf(read(column), 0, hops.length, share);
  const contour = contourOf(read(track.pitch).map(pitch => pitch + raisedCents));
  const intervals = read(track.partner).filter(interval => interval !== 0);
  const {first, last, ...times} = span;
  return {
    ...times,
    ...contour,
    opening,
    /** The centre of each stretch that the note was put together from, and its length. */
    parts: [{centre: contour.centre, hops: hops.length}],
    readFromMs: msAt(track, hops[0]),
    hops: last + 1 - first,
    heardHops: sumOf(track.heard, first, last + 1),
    ledHops,
    /** Hops with a second string, and the interval to it. */
    pairedHops: intervals.length,
    interval: intervals.length > 0 ? medianOf(intervals, 0, intervals.length) : 0,
    peakPower: highestOf(track.power, from, to),
    power: typical(track.power, 0.75),
    margin: typical(track.margin, 0.6),
    confidence: typical(track.confidence, 0.6),
    onset: highestOf(track.novelty, from, Math.min(to, first + ONSET_HOPS)),
    /** From its first quarter to its last. */
    fallDb: track.comb[hops[hops.length >> 2]] - track.comb[hops[(3 * hops.length) >> 2]],
    isStruck: isStruck(track, first, first, last + 1, piano),
    misfit: typical(track.misfit, 0.3),
  };
}

import {highestOf, lowestOf, MOST_HOPS, spreadOf, sumOf} from '../series';
import type {Track} from '../tracks/track';

/** The bow stops the string for a moment: the level falls by over 4 dB, and comes back. */
const LEAST_DEPTH_DB = 4.3;

/** The room fills such a dip, so the level without its echo has a say. */
const FRESH_SHARE = 0.35;
const MOST_ECHO_DB = 20;

/** It must still show with the echo in it, or it is only the pitch that was lost. */
const LEAST_COMB_DEPTH_DB = 3;

/** The fall may take 230 ms, and the rise 160 ms. */
const FALL_HOPS = 20;
const RISE_HOPS = 14;
const EDGE_HOPS = 4;

/**
 * Vibrato makes dips too, as it sweeps the harmonics across the resonances of body and room. Under
 * it a stroke must be deeper by the depth of the dips around it, and by more on a high note, whose
 * few harmonics don't even each other out.
 */
const VIBRATO_CENTS = 5;
const VIBRATO_HOPS = 14;
const RIPPLE_HOPS = 30;
const RIPPLE_DB_AT_500_HZ = 2.6;
const RIPPLE_DB_PER_CENT = 0.03;

/** A return follows 70 ms of other notes, with an onset and 6 dB of growth. */
const AWAY_HOPS = 6;
const RETURN_ONSET = 0.6;
const RETURN_DB = 8;

/** Zeros for up to 35 ms are a buffer that the phone dropped. */
const MOST_DROPPED_HOPS = 3;

const curve = new Float64Array(MOST_HOPS);
const depths = new Float64Array(MOST_HOPS);

function drawCurve({comb, level}: Track, count: number) {
  for (let i = 0; i < count; i++) {
    // A single hop without the voice is a slip of the search.
    const fresh = i > 0 && level[i - 1] > level[i] ? level[i - 1] : level[i];
    const echo = comb[i] - fresh;
    curve[i] = comb[i] - FRESH_SHARE * (echo < MOST_ECHO_DB ? echo : MOST_ECHO_DB);
  }
}

function depthAt(series: Float64Array, at: number, count: number, bottom: number): number {
  let after = bottom;
  for (let i = at + 1; i < count && i <= at + RISE_HOPS && series[i] >= bottom; i++) {
    after = Math.max(after, series[i]);
  }
  return Math.min(highestOf(series, Math.max(0, at - FALL_HOPS), at), after) - bottom;
}

function measureDips(count: number) {
  depths.fill(0);
  for (let i = EDGE_HOPS + 1; i <= count - EDGE_HOPS; i++) {
    const level = curve[i];
    if (level <= curve[i - 1] && level < curve[i + 1]) {
      const isBottom = level <= lowestOf(curve, i - EDGE_HOPS, Math.min(count, i + EDGE_HOPS + 1));
      depths[i] = isBottom ? depthAt(curve, i, count, level) : 0;
    }
  }
}

function rippleDbAround({pitch, hz}: Track, at: number, count: number): number {
  let sum = 0;
  let dips = 0;
  for (let i = Math.max(0, at - RIPPLE_HOPS); i < count && i < at + RIPPLE_HOPS; i++) {
    sum += i === at ? 0 : depths[i];
    dips += i !== at && depths[i] > 0 ? 1 : 0;
  }
  const swingCents = Math.min(
    spreadOf(pitch, Math.max(2, at - 2 - VIBRATO_HOPS), at - 2),
    spreadOf(pitch, at + 3, Math.min(count, at + 3 + VIBRATO_HOPS)),
  );
  const rippleDb = sum / Math.max(1, dips) + RIPPLE_DB_AT_500_HZ * Math.sqrt(hz / 500);
  return (
    Math.min(1, (swingCents / VIBRATO_CENTS) ** 2) * rippleDb + swingCents * RIPPLE_DB_PER_CENT
  );
}

function isStroke(track: Track, at: number, count: number): boolean {
  const combDepth = depthAt(track.comb, at, count, lowestOf(track.comb, at - 2, at + 2));
  const blankHops = sumOf(track.blank, Math.max(0, at - 2 * EDGE_HOPS), at + EDGE_HOPS);
  const soundDepth = depthAt(track.sound, at, count, lowestOf(track.sound, at - 2, at + 2));
  // A finger that touches another note, or a click, takes the lead with no dip in the whole sound.
  const isInterrupted =
    lowestOf(track.led, at - 1, at + 2) === 0 &&
    soundDepth < LEAST_COMB_DEPTH_DB &&
    sumOf(track.led, at - EDGE_HOPS, at + EDGE_HOPS) > EDGE_HOPS;
  return (
    !isInterrupted &&
    combDepth > LEAST_COMB_DEPTH_DB &&
    (blankHops === 0 || blankHops > MOST_DROPPED_HOPS) &&
    depths[at] > LEAST_DEPTH_DB + rippleDbAround(track, at, count)
  );
}

/** A note that comes back after others has no one dip: it lay low for as long as they led. */
function isReturn({led, comb, novelty}: Track, at: number, count: number): boolean {
  const soon = Math.min(count, at + EDGE_HOPS);
  return (
    at > 2 * AWAY_HOPS &&
    led[at] === 1 &&
    sumOf(led, at - AWAY_HOPS, at) === 0 &&
    highestOf(novelty, at, soon) > RETURN_ONSET &&
    highestOf(comb, at, soon) - lowestOf(comb, at - AWAY_HOPS, at) > RETURN_DB
  );
}

/** The hops, among a track's first `count`, at which the bow begins a new stroke. */
export function strokesOf(track: Track, count: number): number[] {
  drawCurve(track, count);
  measureDips(count);
  const strokes: number[] = [];
  for (let at = 0; at < count; at++) {
    if (depths[at] > LEAST_DEPTH_DB && isStroke(track, at, count)) {
      strokes.push(at);
    } else if (isReturn(track, at, count) && at - (strokes[strokes.length - 1] ?? 0) > AWAY_HOPS) {
      strokes.push(at - 1);
    }
  }
  return strokes;
}

// A change of bow stops the string for a moment. Its level dips under what it was before and after,
// and its partials scatter as it starts again.
import {highestOf, lowestOf, medianOf, MOST_HOPS, sumOf} from '../series';
import {hopsIn, WINDOW_HOPS} from '../units';
import type {Contour} from './contour';

/** A dip is the lowest point within a window on each side, and is measured against the level over this long. */
const SIDE_HOPS = hopsIn(395);

/** The room fills a dip, so the level without its echo has a share in the curve. */
const FRESH_SHARE = 0.16;
const MOST_ECHO_DB = 20;

/** A shallower dip is no stroke, however the partials scatter: a click scatters them too. */
const LEAST_DEPTH_DB = 3;

/** The evidence for a stroke is its depth, and this much for each cent of inharmonicity at the scratch. */
const SCRATCH_DB = 0.7;

/**
 * Vibrato makes dips and inharmonicity too, as it sweeps the harmonics across the resonances of body and room.
 * So more evidence is needed, the more motion and inharmonicity there is around the dip.
 */
const NEEDED_DB = 2.6;
const MOTION_DB = 5;
const INHARMONICITY_DB = 2.3;

/** Zeros for no longer than this are a buffer that the phone dropped. */
const MOST_DROPPED_HOPS = hopsIn(35);

/** For each hop, the level in dB in which dips are looked for. */
const curve = new Float64Array(MOST_HOPS);

function drawCurve({comb, level, loudest, count}: Contour) {
  for (let i = 0; i < count; i++) {
    // A single hop without the candidate is a slip of the search.
    const fresh = i > 0 && level[i - 1] > level[i] ? level[i - 1] : level[i];
    const echo = comb[i] - fresh;
    const own = comb[i] - FRESH_SHARE * (echo < MOST_ECHO_DB ? echo : MOST_ECHO_DB);
    // While another candidate is as loud, the bow has not stopped.
    curve[i] = own > loudest[i] ? own : loudest[i];
  }
}

function isStroke({motion, inharmonicity, blank, count}: Contour, at: number): boolean {
  const from = Math.max(0, at - SIDE_HOPS);
  const to = Math.min(count, at + SIDE_HOPS);
  if (highestOf(curve, from, to) - curve[at] < LEAST_DEPTH_DB) {
    return false;
  }
  const depthDb = Math.min(medianOf(curve, from, at - 2), medianOf(curve, at + 3, to)) - curve[at];
  const blankHops = sumOf(blank, Math.max(0, at - 2 * WINDOW_HOPS), at + WINDOW_HOPS);
  if (depthDb < LEAST_DEPTH_DB || (blankHops > 0 && blankHops <= MOST_DROPPED_HOPS)) {
    return false;
  }
  const scratchCents = highestOf(inharmonicity, at - 3, at + WINDOW_HOPS + 1);
  const unrestDb =
    MOTION_DB * Math.log1p(medianOf(motion, from, to)) +
    INHARMONICITY_DB * medianOf(inharmonicity, from, to);
  return depthDb + SCRATCH_DB * scratchCents > NEEDED_DB + unrestDb;
}

/** The first hop at which the bow begins a new stroke, or 0. */
export function firstStrokeOf(contour: Contour): number {
  drawCurve(contour);
  for (let at = WINDOW_HOPS + 1, end = contour.count - WINDOW_HOPS; at < end; at++) {
    const level = curve[at];
    const isBottom =
      level < curve[at + 1] &&
      level <= curve[at - 1] &&
      level <= lowestOf(curve, at - WINDOW_HOPS, at + WINDOW_HOPS + 1);
    if (isBottom && isStroke(contour, at)) {
      return at;
    }
  }
  return 0;
}

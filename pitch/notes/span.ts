// A sound's true start and end. As an edge passes through the Hann window, the amplitude heard
// goes from none to all, and is half when the edge is in the middle. So the amplitude of a first or
// last hop tells where in its window the edge lay.
import {highestOf, type Series} from '../series';
import {BEEP_OVER_DB, BEEP_PURITY} from '../tracks/metronome';
import {FORGETTING_DB} from '../tracks/tracks';
import {hopsIn, WINDOW_HOPS} from '../units';
import {msAt, type Contour} from './contour';

/** That rise from none to all is taken as a straight line of this length. */
const RISE_MS = 30;

/** By then a bowed note has spoken, and fills the window. */
const SPEAKING_HOPS = hopsIn(70);

/** A sound has not begun, or is over, this far under its peak. */
const OVER_DB = 20;

/** How far the sound reaches past the middle of a window that is `underDb` short of its full level. */
const overhangMs = (underDb: number) => (10 ** (-underDb / 20) - 0.5) * RISE_MS;

/** The last hop, going from `from` towards `to`, that is not `overDb` under the peak before it. */
function edgeOf(power: Series, from: number, to: number, overDb: number): number {
  let edge = from;
  for (let i = from, peak = -Infinity; i !== to; i += from < to ? 1 : -1) {
    peak = Math.max(peak - FORGETTING_DB, power[i]);
    edge = peak - power[i] < overDb ? i : edge;
  }
  return edge;
}

/** Where the sound lies in a contour's hops before `to`. An edge that was cut lies at the cut. */
export function spanOf(contour: Contour, to: number) {
  const {power, purity} = contour;
  const top = power.indexOf(highestOf(power, 0, to));
  const isBeep = Math.min(purity[top], purity[Math.max(0, top - 1)]) > BEEP_PURITY;
  const first = edgeOf(power, top, -1, OVER_DB);
  const last = edgeOf(power, top, to, isBeep ? BEEP_OVER_DB : OVER_DB);
  const firstUnderDb = highestOf(power, first, Math.min(to, first + SPEAKING_HOPS)) - power[first];
  const lastUnderDb =
    highestOf(power, Math.max(0, last + 1 - SPEAKING_HOPS), last + 1) - power[last];
  return {
    first,
    last,
    isBeep,
    // Straight after another note, the hops between the two are this one's scratchy attack.
    startMs:
      contour.restHops < WINDOW_HOPS && first === 0
        ? msAt(contour, -0.5 - contour.restHops)
        : msAt(contour, first) - overhangMs(firstUnderDb),
    endMs:
      to < contour.count && last === to - 1
        ? msAt(contour, to - 0.5)
        : msAt(contour, last) + overhangMs(lastUnderDb),
  };
}

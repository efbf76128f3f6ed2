import {midiOf} from '../cents';
import {medianOf, MOST_HOPS, quantileOf, rangeOf} from '../series';
import type {Track} from '../tracks/track';

/** No correction goes this far. A smaller move makes a new note if it clearly changes the name. */
const FAR_CENTS = 62;
const NEAR_CENTS = 22;
const CLEAR_NAME_CENTS = 44;

/** A step is looked for between stretches of these lengths, the shortest first. */
const WIDTHS_HOPS = [6, 12, 18, 32];
const SHORTEST_HOPS = 5;

/**
 * A pitch that moves m cents a hop, as vibrato does, can by itself put the means of two stretches
 * of w hops up to about 50 m / w cents apart, and twice that in an echo. A step is more.
 */
const CHANCE_HOPS = 120;
const MOTION_HOPS = 14;

/** Steps themselves are motion too, so its calmer part counts. */
const CALM_SHARE = 0.4;

const hasClearName = (pitch: number) => Math.abs(pitch - 100 * midiOf(pitch)) < CLEAR_NAME_CENTS;

export function areTwoNotes(a: number, b: number): boolean {
  const apart = Math.abs(a - b);
  const areRenamed = midiOf(a) !== midiOf(b) && hasClearName(a) && hasClearName(b);
  return apart > (areRenamed ? NEAR_CENTS : FAR_CENTS);
}

/** The sum of the pitches before each hop. */
const sums = new Float64Array(MOST_HOPS + 1);

/** How far apart the means are on each side of `at`; less when a side is cut short. */
function stepAt(at: number, from: number, to: number, width: number): number {
  const before = at - from < width ? at - from : width;
  const after = to - at < width ? to - at : width;
  const here = sums[at];
  const step = (sums[at + after] - here) / after - (here - sums[at - before]) / before;
  const size = step < 0 ? -step : step;
  const filled = (2 * before * after) / (before + after) / width;
  return filled < 1 ? size * Math.sqrt(filled) : size;
}

function chanceAt({motion}: Track, at: number, from: number, to: number, width: number): number {
  const reach = Math.max(MOTION_HOPS, width);
  const restless = Math.max(
    quantileOf(motion, Math.max(from + 1, at - reach), at - 1, CALM_SHARE),
    quantileOf(motion, at + 2, Math.min(to, at + 2 + reach), CALM_SHARE),
  );
  return (CHANCE_HOPS * restless) / Math.min(width, at - from, to - at);
}

function largestStep(track: Track, from: number, to: number, width: number): number {
  let largest = 0.8 * NEAR_CENTS;
  let largestAt = 0;
  let last = stepAt(from + SHORTEST_HOPS - 1, from, to, width);
  let size = stepAt(from + SHORTEST_HOPS, from, to, width);
  for (let at = from + SHORTEST_HOPS; at <= to - SHORTEST_HOPS; at++) {
    const next = stepAt(at + 1, from, to, width);
    const isPeak = size > largest && size >= last && size >= next;
    if (isPeak && size > chanceAt(track, at, from, to, width)) {
      largest = size;
      largestAt = at;
    }
    last = size;
    size = next;
  }
  return largestAt;
}

function split(track: Track, from: number, to: number, steps: number[]) {
  for (let i = 0; i < WIDTHS_HOPS.length && to - from >= 2 * SHORTEST_HOPS; i++) {
    const at = largestStep(track, from, to, WIDTHS_HOPS[i]);
    if (at > 0) {
      split(track, from, at, steps);
      steps.push(at);
      split(track, at, to, steps);
      return;
    }
  }
}

/** Takes back the smallest step that leaves the note the same, until there is none. */
function withoutCorrections(pitch: Float64Array, edges: number[]): number[] {
  const centres = edges.slice(1).map((to, i) => medianOf(pitch, edges[i], to));
  const sizes = centres.map((centre, i) =>
    i === 0 || areTwoNotes(centre, centres[i - 1]) ? Infinity : Math.abs(centre - centres[i - 1]),
  );
  const smallest = sizes.indexOf(Math.min(...sizes));
  return smallest === 0
    ? edges
    : withoutCorrections(
        pitch,
        edges.filter((_, i) => i !== smallest),
      );
}

/** The hops, within one stroke, at which the finger goes to another note. */
export function stepsOf(track: Track, from: number, to: number): number[] {
  const {pitch} = track;
  const steps: number[] = [];
  if (rangeOf(pitch, from, to) > NEAR_CENTS) {
    sums[from] = 0;
    for (let i = from, sum = 0; i < to; i++) {
      sums[i + 1] = sum += pitch[i];
    }
    split(track, from, to, steps);
  }
  return steps.length === 0 ? steps : withoutCorrections(pitch, [from, ...steps, to]).slice(1, -1);
}

export interface Sample {
  time: number;
  value: number;
}

export interface CountedSample extends Sample {
  /** The notes behind the value, which are its weight. */
  count: number;
}

/** Two points have a line already, and nothing to smooth. */
const LEAST_SAMPLES = 3;
/** Samples are first pooled into this many slices of time, so a long history costs no more. */
const SLICES = 60;
/** The kernel's standard deviation where sessions are dense, as a share of the time they span. */
const LEAST_WIDTH = 0.08;
/** Where they are sparse it widens, until this share of all the notes lies within its reach. */
const LEAST_SHARE_OF_NOTES = 0.25;
const WIDTHS_OF_REACH = 1.5;

function pool(samples: readonly CountedSample[], start: number, span: number): CountedSample[] {
  const slices: CountedSample[] = [];
  for (const {time, value, count} of samples) {
    const slice = (slices[Math.floor((SLICES * (time - start)) / span)] ??= {
      time: 0,
      value: 0,
      count: 0,
    });
    slice.count += count;
    slice.time += ((time - slice.time) * count) / slice.count;
    slice.value += ((value - slice.value) * count) / slice.count;
  }
  return slices.filter(Boolean);
}

/** How far from a time one has to reach to gather so many notes. */
function reachFor(slices: readonly CountedSample[], time: number, noteCount: number): number {
  let after = slices.filter(slice => slice.time < time).length;
  let before = after - 1;
  let reach = 0;
  for (let gathered = 0; gathered < noteCount;) {
    const back = time - (slices[before]?.time ?? -Infinity);
    const ahead = (slices[after]?.time ?? Infinity) - time;
    reach = Math.min(back, ahead);
    gathered += slices[back < ahead ? before-- : after++].count;
  }
  return reach;
}

/**
 * A Gaussian moving average of samples given in time order, at `steps` even steps from the first
 * to the last. Every note has the same weight, and the line never leaves the range of the values.
 */
export function smooth(samples: readonly CountedSample[], steps: number): Sample[] {
  if (samples.length < LEAST_SAMPLES) {
    return [];
  }
  const start = samples[0].time;
  const span = samples[samples.length - 1].time - start;
  const slices = pool(samples, start, span);
  // Narrower than the usual gap between sessions, it would trace each of them.
  const leastWidth = span * Math.max(LEAST_WIDTH, 1 / samples.length);
  const leastNotes = LEAST_SHARE_OF_NOTES * slices.reduce((sum, slice) => sum + slice.count, 0);

  return Array.from({length: steps + 1}, (_, step) => {
    const time = start + (span * step) / steps;
    const width = Math.max(leastWidth, reachFor(slices, time, leastNotes) / WIDTHS_OF_REACH);
    let weights = 0;
    let sum = 0;
    for (const slice of slices) {
      const weight = slice.count * Math.exp(-0.5 * ((slice.time - time) / width) ** 2);
      weights += weight;
      sum += weight * slice.value;
    }
    return {time, value: sum / weights};
  });
}

import type {Steps} from '../steps';
import type {Line} from '../tries/melodicLine';
import type {Span} from '../tries/spans';

/** A stretch that goes one way, like a scale's way up. The step at a turn is in both legs. */
export interface Leg extends Span {
  isRising: boolean;
  low: number;
  high: number;
  midis: Set<number>;
}

/** Going back by less is a wrong note, or a stumble. */
const TURN_SEMITONES = 5;
/** An arpeggio with a note lost leaps a sixth. */
const WIDEST_SEMITONES = 9;
/** A shorter silence may be a slow note that was lost. */
export const LONGEST_HALT_MS = 1900;
const STEPS_A_PAUSE = 2048;

/** The legs of a line that cover at least so many semitones. */
export function* legsOf({midis, restsMs, length}: Line, leastSemitones: number): Steps<Leg[]> {
  const legs: Leg[] = [];
  const isWide = (a: number, b: number) => Math.abs(midis[a] - midis[b]) > WIDEST_SEMITONES;
  let [start, peak, before] = [0, 0, 0];
  function close(): void {
    const [first, last] = [midis[start], midis[peak]];
    if (Math.abs(last - first) >= leastSemitones) {
      legs.push({
        from: start,
        to: peak + 1,
        isRising: last > first,
        low: Math.min(first, last),
        high: Math.max(first, last),
        midis: new Set(midis.slice(start, peak + 1)),
      });
    }
  }
  for (let step = 1; step < length; step++) {
    if (step % STEPS_A_PAUSE === 0) {
      yield;
    }
    const hasRested = restsMs[step] > LONGEST_HALT_MS;
    if (hasRested || isWide(step, before)) {
      const isStray = !hasRested && Math.abs(midis[step + 1] - midis[before]) <= TURN_SEMITONES;
      if (isStray) {
        continue;
      }
      close();
      start = peak = step;
    } else {
      const covered = midis[peak] - midis[start];
      const onward = (midis[step] - midis[peak]) * Math.sign(covered);
      if (covered === 0 || onward > 0) {
        peak = step;
      } else if (-onward >= Math.min(TURN_SEMITONES, Math.abs(covered) + 1)) {
        close();
        // A turning note that is played again after a breath begins the next leg.
        start = midis[peak + 1] === midis[peak] || restsMs[peak + 1] > 0 ? peak + 1 : peak;
        peak = step;
      }
    }
    before = step;
  }
  close();
  return legs;
}

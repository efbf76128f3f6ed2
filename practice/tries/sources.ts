import {range, sort, union} from 'd3-array';
import type {Line} from './line';

/** So many steps in a row find an earlier playing, however long ago it was. */
export const SEED_STEPS = 4;
/** What lies this near is likely to be played again, or to have a part of it drilled. */
export const FRESH_STEPS = 64;
/** Both bound the work for a note. */
const PLACES_A_SEED = 6;
const RECENT_STARTS = 10;
/** Further into a stretch of playing a match must be long, so it has a telling exact run in it. */
const OPENING_STEPS = 8;
const INNER_RUN_BITS = 11;

const NONE: readonly number[] = [];

export function keepLatest<Item>(list: Item[], item: Item, most: number): void {
  if (list.push(item) > most) {
    list.shift();
  }
}

/** Remembers where music was played, and says where a step may have been played before. */
export class Sources {
  private readonly placesBySeed = new Map<number, number[]>();
  private readonly starts: number[] = [];

  constructor(private readonly line: Line) {}

  private seedAt(step: number): number {
    const {midis} = this.line;
    let seed = 0;
    for (let ahead = 0; ahead < SEED_STEPS; ahead++) {
      seed = 128 * seed + midis[step + ahead];
    }
    return seed;
  }

  /** Takes the steps in order. */
  remember(step: number): void {
    if (this.line.restsMs[step] > 0) {
      keepLatest(this.starts, step, RECENT_STARTS);
    }
    const first = step - SEED_STEPS + 1;
    if (first >= 0) {
      const seed = this.seedAt(first);
      const places = this.placesBySeed.get(seed);
      if (places) {
        keepLatest(places, first, PLACES_A_SEED);
      } else {
        this.placesBySeed.set(seed, [first]);
      }
    }
  }

  private hasTellingRun(step: number, place: number): boolean {
    const {line} = this;
    let bits = 0;
    for (let run = 0; bits < INNER_RUN_BITS && line.agree(step + run, place + run); run++) {
      bits += line.bits[step + run];
    }
    return bits >= INNER_RUN_BITS;
  }

  /** Oldest first. `stepsIn` counts from the last rest or try. */
  candidatesFor(step: number, stepsIn: number): readonly number[] {
    const places =
      step + SEED_STEPS > this.line.length ? NONE : this.placesBySeed.get(this.seedAt(step));
    const seeded = (places ?? NONE).filter(
      place => place < step && (stepsIn < OPENING_STEPS || this.hasTellingRun(step, place)),
    );
    if (stepsIn > 0) {
      return seeded;
    }
    // A short try with a slip in it has no seed, so an opening is held against more.
    const {line} = this;
    const fresh = range(Math.max(0, step - FRESH_STEPS), step).filter(
      place => line.agree(step, place) && line.agree(step + 1, place + 1),
    );
    return sort(union(seeded, fresh, this.starts)).filter(place => place < step);
  }
}

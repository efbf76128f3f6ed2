import type {Line} from './line';

/** So many steps in a row find an earlier playing, however long ago it was. */
export const SEED_STEPS = 4;
/** Both bound the work for a note. */
const PLACES_A_SEED = 6;
const RECENT_STARTS = 10;
/** Further into a stretch of playing, a match must be long, so it has a longer exact run in it. */
const OPENING_STEPS = 8;
const INNER_RUN = 7;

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

  private hasRun(step: number, place: number): boolean {
    let run = SEED_STEPS;
    while (run < INNER_RUN && this.line.agree(step + run, place + run)) {
      run += 1;
    }
    return run === INNER_RUN;
  }

  /** Oldest first. `stepsIn` counts from the last rest or try. */
  candidatesFor(step: number, stepsIn: number): number[] {
    const seeded = (this.placesBySeed.get(this.seedAt(step)) ?? []).filter(
      place => place < step && (stepsIn < OPENING_STEPS || this.hasRun(step, place)),
    );
    // A short try with a slip in it has no seed, so an opening is also held against recent ones.
    return stepsIn > 0
      ? seeded
      : Array.from(new Set([...seeded, ...this.starts]))
          .filter(place => place < step)
          .sort((a, b) => a - b);
  }
}

import {bisectLeft} from 'd3-array';
import {clamp} from '../statistics/clamp';
import {SEED_STEPS, type Line} from './melodicLine';

/** What lies this near is likely to be played again, or to have a part of it drilled. */
export const FRESH_STEPS = 64;
/** Both bound the work for a note. */
const PLACES_A_SEED = 6;
const RECENT_STARTS = 10;
/** Past so many steps from a rest or a try, a candidate needs an exact run of `INNER_RUN_BITS`. */
const OPENING_STEPS = 8;
const INNER_RUN_BITS = {fresh: 11, old: 18};

const NONE: readonly number[] = [];

export function keepLatest<Item>(list: Item[], item: Item, most: number): void {
  if (list.push(item) > most) {
    list.shift();
  }
}

/**
 * An index of a line's seeds (`SEED_STEPS` pitches in a row): where a step may have been played
 * before.
 */
export class EarlierMusic {
  private readonly placesBySeed = new Map<number, number[]>();
  private readonly starts: number[] = [];

  constructor(
    private readonly line: Line,
    private readonly placesASeed = PLACES_A_SEED,
  ) {}

  /** Takes the steps in order. */
  remember(step: number): void {
    if (this.line.restsMs[step] > 0) {
      keepLatest(this.starts, step, RECENT_STARTS);
    }
    const first = step - SEED_STEPS + 1;
    if (first >= 0) {
      const seed = this.line.seedAt(first);
      const places = this.placesBySeed.get(seed);
      if (places) {
        keepLatest(places, first, this.placesASeed);
      } else {
        this.placesBySeed.set(seed, [first]);
      }
    }
  }

  /** Where these few notes were played, oldest first. */
  placesOf(seed: number): readonly number[] {
    return this.placesBySeed.get(seed) ?? NONE;
  }

  /** At most `count` of those places, from both sides of a step. */
  placesAround(seed: number, step: number, count: number): readonly number[] {
    const places = this.placesOf(seed);
    if (places.length <= count) {
      return places;
    }
    const first = clamp(bisectLeft(places, step) - Math.floor(count / 2), 0, places.length - count);
    return places.slice(first, first + count);
  }

  private hasTellingRun(step: number, place: number): boolean {
    const {line} = this;
    let wanted = step - place <= FRESH_STEPS ? INNER_RUN_BITS.fresh : INNER_RUN_BITS.old;
    for (let run = 0; run < SEED_STEPS || line.agree(step + run, place + run); run++) {
      wanted -= line.bits[step + run];
      if (wanted <= 0) {
        return true;
      }
    }
    return false;
  }

  /**
   * Whether most of the first few steps from `step` agree with those from `start`, give or take
   * one.
   */
  private opensAlike(step: number, start: number): boolean {
    const {line} = this;
    let alike = 0;
    for (let ahead = 0; ahead <= SEED_STEPS; ahead++) {
      const own = step + ahead;
      const other = start + ahead;
      const isAlike =
        line.agree(own, other) || line.agree(own, other + 1) || line.agree(own, other - 1);
      alike += isAlike ? 1 : 0;
    }
    return start < step && 2 * alike > SEED_STEPS;
  }

  /**
   * Newest first. `stepsIn` counts from the last rest or try. Plain loops, as this runs for every
   * note.
   */
  candidatesFor(step: number, stepsIn: number): readonly number[] {
    const {line} = this;
    const places = this.placesOf(line.seedAt(step));
    const found = stepsIn === 0 ? this.starts.filter(start => this.opensAlike(step, start)) : [];
    for (let index = 0; index < places.length; index++) {
      const place = places[index];
      if (place < step && (stepsIn < OPENING_STEPS || this.hasTellingRun(step, place))) {
        found.push(place);
      }
    }
    if (stepsIn > 0) {
      return found.reverse();
    }
    // A short try with a slip in it has no seed, so an opening is also held against what is fresh.
    for (let place = Math.max(0, step - FRESH_STEPS); place < step; place++) {
      if (line.agree(step, place) && line.agree(step + 1, place + 1)) {
        found.push(place);
      }
    }
    return Array.from(new Set(found)).sort((a, b) => b - a);
  }
}

import type {Match} from './match';
import type {Span} from './spans';
import {keepLatest} from './EarlierMusic';

export interface Passage {
  /** How many places the source of its last try had. */
  size: number;
  /** Oldest first. Those of a part of a longer passage begin with its last few tries at that part. */
  tries: Span[];
  /** How many tries came before those in the list. */
  unlisted: number;
}

/** Two tries are of one passage if each has this much of the other. */
const SAME_SHARE = 0.7;
/** Bounds the work for a note. */
const PASSAGES_A_PLACE = 4;
export const TRIES_COMPARED = 3;

/** Sorts tries into passages. A place is a note of the music, named by the step that first played it. */
export class Passages {
  readonly all = new Set<Passage>();
  private readonly places = new Map<number, number>();
  private readonly lastPlayings = new Map<number, number>();
  private readonly passagesAt = new Map<number, Passage[]>();

  placeOf(step: number): number {
    return this.places.get(step) ?? step;
  }

  /** The last step to play the same place as this one. */
  lastPlayingOf(step: number): number {
    return this.lastPlayings.get(this.placeOf(step)) ?? step;
  }

  private placesIn({from, to}: Span): Set<number> {
    const places = new Set<number>();
    for (let step = from; step < to; step++) {
      places.add(this.placeOf(step));
    }
    return places;
  }

  /** The part of a try that plays these places, if it plays most of them. */
  private partOf({from, to}: Span, places: Set<number>): Span[] {
    const steps: number[] = [];
    for (let step = from; step < to; step++) {
      if (places.has(this.placeOf(step))) {
        steps.push(step);
      }
    }
    return steps.length < SAME_SHARE * places.size
      ? []
      : [{from: steps[0], to: steps[steps.length - 1] + 1}];
  }

  /** The passage that a match is the next try at. A new one is not kept until `add`. */
  passageOf({source}: Match): Passage {
    const places = this.placesIn(source);
    const shared = new Map<Passage, number>();
    places.forEach(place =>
      this.passagesAt.get(place)?.forEach(at => shared.set(at, (shared.get(at) ?? 0) + 1)),
    );
    let holder: Passage | undefined;
    let bestShare = 0;
    shared.forEach((count, passage) => {
      const common = Math.min(count, passage.size);
      const share = common / Math.max(passage.size, places.size);
      if (common >= SAME_SHARE * places.size && share >= bestShare) {
        holder = passage;
        bestShare = share;
      }
    });
    if (holder && bestShare >= SAME_SHARE) {
      return holder;
    }
    const parts = holder?.tries.slice(-TRIES_COMPARED).flatMap(at => this.partOf(at, places));
    return holder && parts?.length
      ? {
          size: places.size,
          tries: parts,
          unlisted: holder.unlisted + Math.max(0, holder.tries.length - TRIES_COMPARED),
        }
      : {size: places.size, tries: [source], unlisted: 0};
  }

  /** Gives the passage that it went to, and whether that is new. */
  add(match: Match): {passage: Passage; isNew: boolean} {
    const passage = this.passageOf(match);
    const {own, source} = match.alignment;
    own.forEach((step, index) => {
      const place = this.placeOf(source[index]);
      this.places.set(step, place);
      this.lastPlayings.set(place, step);
    });
    for (const span of [match.source, match.own]) {
      this.placesIn(span).forEach(place => {
        const passages = this.passagesAt.get(place) ?? [];
        if (!passages.includes(passage)) {
          keepLatest(passages, passage, PASSAGES_A_PLACE);
          this.passagesAt.set(place, passages);
        }
      });
    }
    const isNew = !this.all.has(passage);
    this.all.add(passage);
    passage.tries.push(match.own);
    passage.size = this.placesIn(match.source).size;
    return {passage, isNew};
  }
}

import {alignBackward, extendForward, type Alignment} from './alignment';
import {BREAK_MS, Line, pairOf, REST_MS, SEED_STEPS, type TrackedNote} from './melodicLine';
import {matchOf, NEEDED_BITS, type Match} from './match';
import {Passages} from './passages';
import {FRESH_STEPS, EarlierMusic} from './EarlierMusic';

/** Playing with no rest is read in batches of this many steps, so that no one note pays for it all. */
const BATCH_STEPS = 128;
/** The end of a batch waits for the next, since a match is judged by what follows its start. */
const UNREAD_STEPS = 64;
/** A try with more faults than this differs enough from its source to be a source itself. */
const CLEAN_FAULT_SHARE = 0.08;
/** A shorter try is withdrawn if the rest that made it one turns out to be a halt. */
const SURE_STEPS = 12;
/** Tries at one passage begin within this many steps of each other. */
const START_STEPS = 3;

/** Cuts a growing line into tries and new music, from left to right. */
export class Matcher {
  readonly line = new Line();
  readonly passages = new Passages();
  /** The last try, while the player may still be only halting in it. */
  open: Match | undefined;
  private readonly lines = pairOf(this.line, this.line);
  private readonly earlierMusic = new EarlierMusic(this.line);
  private readonly tryEdges = new Set<number>();
  /** For a step that begins a try, where the try before it at that passage began. */
  private readonly earlierStarts = new Map<number, number>();
  /** Where the last try ended. No match reaches back before it. */
  private floor = 0;
  private readTo = 0;
  private rememberedTo = 0;
  private openingAt = 0;
  private foundAt = 0;

  add(note: TrackedNote): void {
    const {line} = this;
    const isResting = line.silenceMsBefore(note) >= REST_MS;
    if (isResting || line.length - this.readTo >= BATCH_STEPS) {
      this.read(isResting);
    }
    line.add(note);
  }

  /** Whether a try begins here that repeats most of what lies between `origin` and it. */
  private readonly isLoopEnd = (origin: number, step: number) => {
    const earlier = this.earlierStarts.get(step);
    return (
      earlier !== undefined && earlier >= origin - START_STEPS && earlier - origin < step - earlier
    );
  };

  private readonly isTryEdge = (step: number) => this.tryEdges.has(step);

  private readonly isFresh = (step: number) =>
    this.openingAt - this.passages.lastPlayingOf(step) <= FRESH_STEPS;

  private extend(alignment: Alignment, own: number, source: number, isResting: boolean) {
    const {line, floor, isTryEdge, isFresh} = this;
    extendForward(this.lines, alignment, own, source, {isLoopEnd: this.isLoopEnd});
    return alignment.own.length > 0
      ? matchOf(alignment, {line, floor, isResting, isTryEdge, isFresh})
      : undefined;
  }

  /** Whether a try follows its source closely, up to a rest. */
  private isClean({alignment, own}: Match): boolean {
    const pairs = alignment.own.length;
    return (
      alignment.faults <= CLEAN_FAULT_SHARE * pairs &&
      pairs >= (1 - CLEAN_FAULT_SHARE) * (own.to - own.from) &&
      this.line.restsMs[own.to] !== 0
    );
  }

  private bestMatchAt(step: number, isResting: boolean): Match | undefined {
    let best: Match | undefined;
    const places = this.earlierMusic.candidatesFor(step, step - this.openingAt);
    for (let index = 0; index < places.length; index++) {
      const place = places[index];
      const before = alignBackward(this.lines, step, place, this.floor);
      const match = this.extend(before, step, place, isResting);
      const isGood = match && match.own.to > step && match.evidenceBits >= NEEDED_BITS;
      if (isGood && match.evidenceBits > (best?.evidenceBits ?? 0)) {
        best = match;
        if (match.isWhole && this.isClean(match)) {
          break;
        }
      }
    }
    return best;
  }

  private rememberUpTo(end: number): void {
    while (this.rememberedTo < end) {
      this.earlierMusic.remember(this.rememberedTo++);
    }
  }

  /** Files the open try with its passage. */
  close(): void {
    const match = this.open;
    if (!match) {
      return;
    }
    const {own} = match;
    const {passage, isNew} = this.passages.add(match);
    const before = passage.tries[passage.tries.length - 2];
    this.earlierStarts.set(own.from, before.from);
    [before.from, before.to, own.from, own.to].forEach(step => this.tryEdges.add(step));
    // Clean copies would crowd other music out of the sources, and add nothing.
    const isCopy = !isNew && this.isClean(match);
    this.rememberedTo = isCopy ? own.to : this.rememberedTo;
    this.floor = this.openingAt = own.to;
    this.open = undefined;
  }

  /** The open try, with what was played since. A halt may have hidden its best source. */
  private resume({alignment, own}: Match, isResting: boolean): Match | undefined {
    const last = alignment.own.length - 1;
    const [step, place] = [alignment.own[last] + 1, alignment.source[last] + 1];
    const resumed = this.extend(alignment, step, place, isResting);
    const {line} = this;
    const mayChange =
      own.to - own.from < FRESH_STEPS &&
      line.restsMs[own.to] < BREAK_MS &&
      resumed?.own.to !== line.length &&
      !(line.agree(own.to, own.from) && line.agree(own.to + 1, own.from + 1));
    const other = mayChange ? this.bestMatchAt(this.foundAt, isResting) : undefined;
    if (!resumed || (other && other.own.to > resumed.own.to)) {
      return other;
    }
    return resumed.evidenceBits >= NEEDED_BITS || own.to - own.from >= SURE_STEPS
      ? resumed
      : undefined;
  }

  /** Reads the steps that were added since it last did. */
  read(isResting: boolean): void {
    const {line} = this;
    const end = line.length - (isResting ? 0 : UNREAD_STEPS);
    this.open &&= this.resume(this.open, isResting);
    // The last few steps had no whole seed when they were read.
    let step = this.open?.own.to ?? Math.max(this.floor, this.readTo - SEED_STEPS + 1);
    while (step < end) {
      this.close();
      this.rememberUpTo(step);
      this.openingAt = line.restsMs[step] > 0 || step < this.openingAt ? step : this.openingAt;
      this.open = this.bestMatchAt(step, isResting);
      this.foundAt = step;
      step = this.open?.own.to ?? step + 1;
    }
    this.readTo = end;
  }
}

import {mode} from 'd3-array';
import type {Take} from '../pieces/trace';
import {clamp} from '../statistics/clamp';
import type {Steps} from '../steps';

/**
 * The hand's level (its overall offset) is judged from so many steps, too many for one bad place to
 * move.
 */
const LEVEL_STEPS = 64;
/**
 * In a drill, weak notes may be the majority and move the median. So the level is the value nearest
 * to zero from this quantile to its mirror (35 % to 65 %).
 */
const LEVEL_QUANTILE = 0.35;
/** A finger that misses by more has played another note. */
const FURTHEST_MISS_CENTS = 65;
/** After a longer silence the hand starts afresh. */
const LONGEST_GAP_MS = 1500;

/** The steps of several takes, end to end. A step is known by its index here. */
export class Evidence {
  readonly midis: number[] = [];
  /** NaN for an open string, and for a note whose name is in doubt. */
  readonly cents: number[] = [];
  /** The cents from the hand's level around the step. */
  readonly residuals: number[] = [];
  /** Whether the step counts towards the player's usual scatter and habits. */
  readonly isBackground: boolean[] = [];
  /** From the step before. NaN at the start of a phrase. */
  readonly semitones: number[] = [];
  private readonly heardCents: number[] = [];
  private readonly levelsCents: number[] = [];

  /** Gives the index of the take's first step. */
  *add({line, midis, cents, isSure}: Take): Steps<number> {
    const first = this.midis.length;
    const blocks = Math.max(1, Math.round(midis.length / LEVEL_STEPS));
    for (let block = 0, from = 0; block < blocks; block++) {
      const to = Math.round(((block + 1) * midis.length) / blocks);
      const sorted = new Float64Array(cents.slice(from, to).filter(Number.isFinite)).sort();
      const margin = Math.floor(LEVEL_QUANTILE * sorted.length);
      const levelCents = clamp(0, sorted[margin], sorted[sorted.length - 1 - margin]);
      for (; from < to; from++) {
        const index = first + from;
        this.midis[index] = midis[from];
        this.heardCents[index] = cents[from];
        this.isBackground[index] = true;
        this.levelsCents[index] = levelCents;
        this.cents[index] = isSure[from] ? cents[from] : NaN;
        this.residuals[index] = this.cents[index] - levelCents;
        this.semitones[index] =
          line.restsMs[from] > LONGEST_GAP_MS ? NaN : midis[from] - midis[from - 1];
      }
      yield;
    }
    return first;
  }

  /**
   * Of the steps that play one note of the music, those that aimed at its usual pitch. A wide miss
   * that was in doubt, or was taken for the neighbour, is renamed to that pitch in the evidence.
   * Another note loses its cents, which would count towards the run around it.
   */
  atUsualNote(playings: number[]): number[] {
    const {midis, cents, residuals, heardCents} = this;
    const sure = playings.filter(index => Number.isFinite(cents[index]));
    const isAgreed = () => sure.every(index => midis[index] === midis[sure[0]]);
    if (sure.length === 0 || (sure.length === playings.length && isAgreed())) {
      return sure;
    }
    // A note in doubt has half a vote.
    const usual = mode([...sure, ...playings], index => midis[index]);
    return playings.filter(index => {
      const usualCents = heardCents[index] + 100 * (midis[index] - usual);
      if (!(Math.abs(usualCents) < FURTHEST_MISS_CENTS)) {
        cents[index] = residuals[index] = NaN;
        return false;
      }
      midis[index] = usual;
      cents[index] = heardCents[index] = usualCents;
      residuals[index] = usualCents - this.levelsCents[index];
      return true;
    });
  }
}

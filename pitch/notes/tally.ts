import type {Frame} from '../frames/frame';
import {withoutVibrato} from './vibrato';

export type Tally = ReturnType<typeof createTally>;

/** A note's pitches, counted to a tenth of a cent, so that a long note takes no more memory. */
export function createTally() {
  const counts = new Map<number, number>();
  let votes = 0;
  let frameCount = 0;
  let confidenceSum = 0;

  function vote(pitch: number) {
    const tenths = Math.round(10 * pitch);
    counts.set(tenths, (counts.get(tenths) ?? 0) + 1);
    votes++;
  }

  return {
    /**
     * Both the pitches and their centre line vote. The centre line holds the median in the middle
     * of an even vibrato, and the pitches draw it to where an uneven one dwells.
     */
    add(frames: Frame[]) {
      const pitches = frames.map(frame => frame.pitch);
      pitches.forEach(vote);
      withoutVibrato(withoutVibrato(pitches)).forEach(vote);
      frameCount += frames.length;
      confidenceSum += frames.reduce((sum, frame) => sum + frame.confidence, 0);
    },

    medianPitch(): number {
      const tenths = Array.from(counts.keys()).sort((a, b) => a - b);
      let seen = 0;
      return tenths.find(value => (seen += counts.get(value)!) >= votes / 2)! / 10;
    },

    meanConfidence: () => confidenceSum / frameCount,
  };
}

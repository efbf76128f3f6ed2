import type {Frame} from '../frames/frame';
import {withoutVibrato} from './vibrato';

export type Tally = ReturnType<typeof createTally>;

/**
 * YIN's pitch is about a hop newer than the whole window's, so it is put back by one. Otherwise a
 * vibrato that changes between the two at the same point of each cycle would lean to one side.
 */
const inStep = (frames: Frame[]) =>
  frames.map(({pitch, isPrompt}, i) => {
    if (!isPrompt || i === 0) {
      return pitch;
    }
    const last = frames[i - 1];
    return last.isPrompt ? last.pitch : (last.pitch + pitch) / 2;
  });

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
      const pitches = inStep(frames);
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

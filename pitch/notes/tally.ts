export type Tally = ReturnType<typeof createTally>;

/** A note's pitches, counted to a tenth of a cent: a median in memory that does not grow with time. */
export function createTally() {
  const counts = new Map<number, number>();
  let total = 0;
  let confidenceSum = 0;

  return {
    add(pitch: number, confidence: number) {
      const tenths = Math.round(10 * pitch);
      counts.set(tenths, (counts.get(tenths) ?? 0) + 1);
      confidenceSum += confidence;
      total++;
    },

    medianPitch(): number {
      const tenths = Array.from(counts.keys()).sort((a, b) => a - b);
      let seen = 0;
      return tenths.find(value => (seen += counts.get(value)!) >= total / 2)! / 10;
    },

    meanConfidence: () => confidenceSum / total,
  };
}

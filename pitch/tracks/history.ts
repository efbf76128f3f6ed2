import {MOST_HOPS} from '../series';

/** What is remembered of a candidate: one value for each hop, oldest first. Levels are in dB. */
export function createHistory() {
  const column = () => new Float64Array(MOST_HOPS);
  const columns = {
    /** In a hop without the candidate, the last one heard. */
    pitch: column(),
    /** The size of the pitch's move since the hop before. */
    motion: column(),
    /** From full scale; −Infinity in a hop without the candidate. */
    power: column(),
    /** The candidate's loudness, without the room's echo. */
    level: column(),
    /** The level of that hop's loudest candidate. */
    loudest: column(),
    /** The loudness of all that sounds at its harmonics. */
    comb: column(),
    /** These two are explained in frames/comb.ts. */
    evenShare: column(),
    thirdShare: column(),
    /** These three are explained in frames/candidate.ts. */
    novelty: column(),
    purity: column(),
    inharmonicity: column(),
    /** The share of that hop's whole sound that is periodic. */
    confidence: column(),
    /** 1 if the microphone gave zeros. */
    blank: column(),
    /** The interval to the other string of a double stop, in cents; 0 without one. */
    partner: column(),
  };
  return {...columns, columns: Object.values(columns), count: 0};
}
export type History = ReturnType<typeof createHistory>;

/** Drops the oldest hops. */
export function forget(history: History, hops: number) {
  const {columns, count} = history;
  for (let c = 0; c < columns.length && hops < count; c++) {
    columns[c].copyWithin(0, hops, count);
  }
  history.count -= hops;
}

/** Adds one of `source`'s hops to the end of `history`. */
export function copyHop(source: History, index: number, history: History) {
  const from = source.columns;
  const to = history.columns;
  const at = history.count++;
  for (let c = 0, end = to.length; c < end; c++) {
    to[c][at] = from[c][index];
  }
}

/* eslint-disable no-bitwise */
import {range, sum} from 'd3-array';
import {degreeOf, KEYS, type Key} from '../music/key';

/**
 * How often a key uses each degree, from the tonic up. They are nearly level, so that a melody's
 * taste for one note never outweighs the signature. A minor key shares out its sixth and seventh.
 */
const DEGREE_WEIGHTS = {
  major: [1.2, 0, 0.95, 0, 1.05, 0.9, 0, 1.1, 0, 0.9, 0, 0.9],
  minor: [1.2, 0, 0.95, 1.05, 0, 0.9, 0, 1.1, 0.65, 0.25, 0.35, 0.55],
};

// Costs and gains are natural logarithms of odds.
/** Violinists play most in G major, and each fifth further from it is rarer. */
const HOME_SIGNATURE = 1;
const COST_PER_FIFTH = 0.45;
const MINOR_COST = 0.5;
const NO_KEY_COST = 1;
const CHANGE_COST = 8;
/** A phrase tends to begin and end on the tonic. */
const TONIC_END_GAIN = 0.8;

/** The key is judged for so many notes at a time, or up to the end of a phrase. */
const BLOCK_NOTES = 8;

/** A key, as a state of the hidden Markov model. */
export interface KeyState {
  /** Null for music in no key, in which all twelve notes are alike. */
  key: Key | null;
  /** Minus its log prior. */
  cost: number;
  /** Each pitch class's share of the notes within the key; 0 for an accidental. */
  shares: number[];
  /** How many of the twelve pitch classes lie outside the key. */
  accidentalCount: number;
  tonicClass: number;
}

function stateOf(key: Key): KeyState {
  const weights = range(12).map(pitchClass => DEGREE_WEIGHTS[key.mode][degreeOf(pitchClass, key)]);
  const total = sum(weights);
  return {
    key,
    cost:
      COST_PER_FIFTH * Math.abs(key.signature - HOME_SIGNATURE) +
      (key.mode === 'minor' ? MINOR_COST : 0),
    shares: weights.map(weight => weight / total),
    accidentalCount: weights.filter(weight => weight === 0).length,
    tonicClass: (12 - degreeOf(0, key)) % 12,
  };
}

const NO_KEY: KeyState = {
  key: null,
  cost: NO_KEY_COST,
  shares: range(12).map(() => 1 / 12),
  accidentalCount: 0,
  tonicClass: -1,
};

/** Six flats sound as six sharps. */
const ALL_STATES = [NO_KEY, ...KEYS.filter(({signature}) => signature > -6).map(stateOf)];

export const statesFor = (chosen: Key | null): KeyState[] =>
  chosen ? [stateOf(chosen)] : ALL_STATES;

/** How likely the note is in that key, when `accidentalShare` of all notes lie outside theirs. */
export function probabilityInKey(midi: number, state: KeyState, accidentalShare: number): number {
  const share = state.shares[midi % 12];
  if (state.key === null) {
    return share;
  }
  return share > 0 ? (1 - accidentalShare) * share : accidentalShare / state.accidentalCount;
}

const tables = new WeakMap<readonly KeyState[], number[][][]>();

/** For each pitch class, its log probability in each state. The search asks often, so it is kept for each whole percentage. */
function logProbabilities(states: readonly KeyState[], accidentalShare: number): number[][] {
  const percent = Math.round(100 * accidentalShare);
  const byPercent = tables.get(states) ?? [];
  tables.set(states, byPercent);
  return (byPercent[percent] ??= range(12).map(midi =>
    states.map(state => Math.log(probabilityInKey(midi, state, percent / 100))),
  ));
}

export interface KeyPath {
  /** The state in force at each note. */
  states: KeyState[];
  logLikelihood: number;
}

interface NamedMelody {
  midis: Uint8Array;
  breaks: Uint8Array;
}

const NO_EVIDENCE = ALL_STATES.map(() => 0);

/** Adds to each state's score the log probability of the notes from `from` up to `to`. */
function addEvidence(
  scores: number[],
  states: readonly KeyState[],
  table: number[][],
  {midis, breaks}: NamedMelody,
  from: number,
  to: number,
) {
  // Four notes at a time, since on Hermes this loop is much of the whole analysis.
  for (let i = from; i < to; i += 4) {
    const a = table[midis[i] % 12];
    const b = i + 1 < to ? table[midis[i + 1] % 12] : NO_EVIDENCE;
    const c = i + 2 < to ? table[midis[i + 2] % 12] : NO_EVIDENCE;
    const d = i + 3 < to ? table[midis[i + 3] % 12] : NO_EVIDENCE;
    for (let s = 0, {length} = states; s < length; s++) {
      scores[s] += a[s] + b[s] + c[s] + d[s];
    }
  }
  for (let i = from; i < to; i++) {
    for (let s = 0; (breaks[i] || breaks[i + 1]) && s < states.length; s++) {
      scores[s] += states[s].tonicClass === midis[i] % 12 ? TONIC_END_GAIN : 0;
    }
  }
}

function bestOf(scores: number[]): number {
  let best = 0;
  for (let s = 1, most = scores[0], {length} = scores; s < length; s++) {
    if (scores[s] > most) {
      most = scores[s];
      best = s;
    }
  }
  return best;
}

/** The likeliest run of keys under these notes (Viterbi's algorithm). */
export function keyPathOf(
  notes: NamedMelody,
  states: readonly KeyState[],
  accidentalShare: number,
): KeyPath {
  const {length} = notes.midis;
  const table = logProbabilities(states, accidentalShare);
  const scores = states.map(state => -state.cost);
  // To trace back, a block keeps the best state before it, from which every change of key comes, and
  // one bit for each state that was reached by a change.
  const blocks: {from: number; best: number; changed: number}[] = [];
  const costs = states.map(state => state.cost);
  for (let from = 0, to = 1; from < length; from = to++) {
    while (to - from < BLOCK_NOTES && !notes.breaks[to]) {
      to += 1;
    }
    const best = bestOf(scores);
    const afterChange = scores[best] - CHANGE_COST;
    let changed = 0;
    for (let s = 0, count = costs.length; s < count; s++) {
      if (afterChange - costs[s] > scores[s]) {
        scores[s] = afterChange - costs[s];
        changed |= 1 << s;
      }
    }
    blocks.push({from, best, changed});
    addEvidence(scores, states, table, notes, from, to);
  }

  let state = bestOf(scores);
  const path = {states: new Array<KeyState>(length), logLikelihood: scores[state]};
  blocks.reduceRight((to, {from, best, changed}) => {
    path.states.fill(states[state], from, to);
    state = changed & (1 << state) ? best : state;
    return from;
  }, length);
  return path;
}

/** A key is clear with `leastNotes`, if its last `mostNotes` put it `logOdds` ahead of any other. */
const CLEAR_KEY = {leastNotes: 12, mostNotes: 200, logOdds: 2.5};

/** Each key on the path, and how clear it is from its own notes, the most played first. */
export function keysOnPath(path: readonly KeyState[], notes: NamedMelody, accidentalShare: number) {
  const table = logProbabilities(ALL_STATES, accidentalShare);
  const tallies = new Map<KeyState, {count: number; scores: number[]}>();
  for (let to = path.length, from = to - 1; to > 0; to = from--) {
    while (path[from - 1] === path[from]) {
      from -= 1;
    }
    const tally = tallies.get(path[from]) ?? {count: 0, scores: ALL_STATES.map(one => -one.cost)};
    const first = Math.max(from, to - CLEAR_KEY.mostNotes + tally.count);
    addEvidence(tally.scores, ALL_STATES, table, notes, first, to);
    tally.count += to - from;
    tallies.set(path[from], tally);
  }
  return [...tallies]
    .map(([state, {count, scores}]) => {
      const beats = (isRival: (other: KeyState) => boolean) =>
        count >= CLEAR_KEY.leastNotes &&
        scores[ALL_STATES.indexOf(state)] -
          Math.max(...scores.filter((_, s) => isRival(ALL_STATES[s]))) >=
          CLEAR_KEY.logOdds;
      const hasFlats = ({key}: KeyState) => key && key.signature < 0;
      return {
        state,
        count,
        isClear: beats(other => other !== state),
        /** It is at least clear whether it has sharps or flats. */
        isSpelled: beats(other => hasFlats(other) !== hasFlats(state)),
      };
    })
    .sort((a, b) => b.count - a.count);
}

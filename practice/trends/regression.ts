import {clamp} from '../clamp';

/** One attempt at a piece: `x` is its slot. */
export interface Observation {
  x: number;
  y: number;
  weight: number;
}

/** Level until one slot, then rising evenly by 1 until a later one, then level again. */
export interface Ramp {
  from: number;
  to: number;
}

export interface FittedRamp extends Ramp {
  size: number;
  /** Of `size`, if the weights are the true inverse variances. */
  variance: number;
}

export interface Fit {
  ramps: FittedRamp[];
  /** The weighted sum of squares that the ramps account for. */
  explained: number;
}

export const heightOf = ({from, to}: Ramp, x: number): number =>
  clamp((x - from) / (to - from), 0, 1);

/** Less than this is rounding: the pieces' levels leave nothing of such a ramp to be seen. */
const LEAST_INFORMATION = 1e-6;

function weightedMean(piece: readonly Observation[], valueOf: (each: Observation) => number) {
  let [sum, weight] = [0, 0];
  for (const each of piece) {
    sum += each.weight * valueOf(each);
    weight += each.weight;
  }
  return sum / weight;
}

/** For each slot k, the sum of `amounts[x] × (x − k)` over the later slots x. */
function hingeSums(amounts: Float64Array): Float64Array {
  const sums = new Float64Array(amounts.length);
  for (let k = amounts.length - 2, later = 0; k >= 0; k--) {
    later += amounts[k + 1];
    sums[k] = sums[k + 1] + later;
  }
  return sums;
}

/**
 * Weighted least squares with a level for each piece, and one or two ramps that all pieces share.
 * A ramp is the difference of two hinges, max(0, x − k), whose sums are worked out once, so that
 * trying another shape takes no pass over the data.
 */
export function createRegression(pieces: readonly Observation[][], slotCount: number) {
  const weights = new Float64Array(slotCount);
  const values = new Float64Array(slotCount);
  const pieceHinges = pieces.map(piece => {
    const level = weightedMean(piece, each => each.y);
    const own = new Float64Array(slotCount);
    let total = 0;
    for (const {x, y, weight} of piece) {
      own[x] += weight;
      weights[x] += weight;
      values[x] += weight * (y - level);
      total += weight;
    }
    return hingeSums(own).map(sum => sum / Math.sqrt(total));
  });
  const hinges = hingeSums(weights);
  const timesX = hingeSums(weights.map((weight, x) => weight * x));
  const timesY = hingeSums(values);

  const hingeProduct = (a: number, b: number) =>
    a > b ? timesX[a] - b * hinges[a] : timesX[b] - a * hinges[b];

  /** The weighted product of two ramps, each taken from its mean within every piece. */
  function product(a: Ramp, b: Ramp): number {
    let sum =
      hingeProduct(a.from, b.from) -
      hingeProduct(a.from, b.to) -
      hingeProduct(a.to, b.from) +
      hingeProduct(a.to, b.to);
    for (let piece = 0; piece < pieceHinges.length; piece++) {
      const own = pieceHinges[piece];
      sum -= (own[a.from] - own[a.to]) * (own[b.from] - own[b.to]);
    }
    return sum / ((a.to - a.from) * (b.to - b.from));
  }
  const productWithY = ({from, to}: Ramp) => (timesY[from] - timesY[to]) / (to - from);

  /** Null if the data can't tell the ramps from each other, or from the pieces' levels. */
  function fit(shape: readonly Ramp[]): Fit | null {
    const a = shape[0];
    const b: Ramp | undefined = shape[1];
    const [aa, ay] = [product(a, a), productWithY(a)];
    const [bb, ab, by] = b ? [product(b, b), product(a, b), productWithY(b)] : [1, 0, 0];
    const determinant = aa * bb - ab * ab;
    if (Math.min(aa, bb, determinant / Math.max(aa, bb)) < LEAST_INFORMATION) {
      return null;
    }
    const aSize = (bb * ay - ab * by) / determinant;
    const bSize = (aa * by - ab * ay) / determinant;
    const ramps = [{from: a.from, to: a.to, size: aSize, variance: bb / determinant}];
    if (b) {
      ramps.push({from: b.from, to: b.to, size: bSize, variance: aa / determinant});
    }
    return {ramps, explained: aSize * ay + bSize * by};
  }

  /** One for each slot that was played, in units of its expected deviation. */
  function residualsOf({ramps}: Fit): number[] {
    const sums = new Float64Array(slotCount);
    const leftOf = ({x, y}: Observation) =>
      ramps.reduce((left, ramp) => left - ramp.size * heightOf(ramp, x), y);
    for (const piece of pieces) {
      const level = weightedMean(piece, leftOf);
      piece.forEach(each => (sums[each.x] += each.weight * (leftOf(each) - level)));
    }
    return Array.from(sums, (sum, x) => sum / Math.sqrt(weights[x])).filter(Number.isFinite);
  }

  // A piece's level uses up a whole degree of freedom only if it has its days to itself.
  const usedByLevels = pieces.reduce(
    (used, piece) => used + weightedMean(piece, ({x, weight}) => weight / weights[x]),
    0,
  );
  const freedom = weights.filter(weight => weight > 0).length - usedByLevels;

  return {slotCount, fit, residualsOf, freedom};
}

export type Regression = ReturnType<typeof createRegression>;

import type {Partials} from './partials';

/** One harmonic series in one window: a string, a beep, a speaker. */
export const createCandidate = () => ({
  hz: 0,
  /** As a share of full scale. */
  power: 0,
  /** The power that has just appeared. */
  novelPower: 0,
  /** The sum of its partials' loudness. */
  loudness: 0,
  /** The share of its loudness that has just appeared. */
  novelty: 0,
  /** The share of its power in odd harmonics: 1 for a beep. */
  purity: 0,
  /** How far its partials lie from exact harmonics, in cents. */
  inharmonicity: 0,
});
export type Candidate = ReturnType<typeof createCandidate>;

/** A partial belongs to a candidate within half a bin and 28 cents of a harmonic. */
const SLACK_HZ = 12;
const SLACK_SHARE = 0.016;
const MOST_SLACK_OF_SPACING = 0.2;

/** Each partial is weighted by its distance from the harmonic: by a half at 30 cents. */
const AGREEMENT = 0.018;

/** Its weight is also halved at this blur, which a neighbour 8 dB softer can cause. */
const TOLERATED_BLUR = 0.3;

/** Partials that run sharp as they rise mark a stiff string, so that counts extra. */
const STRETCH_WEIGHT = 0.3;
const MOST_STRETCH_CENTS = 10;
const STRETCH_HARMONIC = 5;

const CENTS_PER_SHARE = 1200 / Math.LN2;

/** Makes a function that claims the partials of a fundamental, and measures them as one candidate. */
export function createHarmonicFit(partials: Partials, unclaimed: Float64Array) {
  const {hz, power, loudness, novelty, blur} = partials;
  /** For each partial of the candidate: its index, its harmonic, the fundamental it votes for, and its weight. */
  const members = new Uint8Array(hz.length);
  const harmonics = new Float64Array(hz.length);
  const votesHz = new Float64Array(hz.length);
  const voteWeights = new Float64Array(hz.length);
  let voteCount = 0;

  /** Fills `members` with the unclaimed partials that lie near harmonics of `roughHz`. */
  function findMembers(roughHz: number) {
    const mostSlackHz = MOST_SLACK_OF_SPACING * roughHz;
    let count = 0;
    for (let i = 0, end = partials.count; i < end; i++) {
      const partialHz = hz[i];
      const offHz = partialHz - ((partialHz / roughHz + 0.5) | 0) * roughHz;
      const missHz = offHz < 0 ? -offHz : offHz;
      if (missHz < mostSlackHz && missHz < SLACK_HZ + SLACK_SHARE * partialHz && unclaimed[i] > 0) {
        members[count++] = i;
      }
    }
    voteCount = count;
  }

  function claim(candidate: Candidate, roughHz: number) {
    let oddPower = 0;
    let sumPower = 0;
    let novelPower = 0;
    let sumLoudness = 0;
    let novelLoudness = 0;
    for (let vote = 0, end = voteCount; vote < end; vote++) {
      const i = members[vote];
      const partialHz = hz[i];
      const harmonic = (partialHz / roughHz + 0.5) | 0;
      const itsPower = power[i];
      const itsLoudness = loudness[i];
      const itsNovelty = novelty[i];
      const blurred = blur[i] / TOLERATED_BLUR;
      unclaimed[i] = 0;
      harmonics[vote] = harmonic;
      votesHz[vote] = partialHz / harmonic;
      // A high harmonic measures the fundamental more finely.
      voteWeights[vote] = (itsLoudness * harmonic) / (1 + blurred * blurred);
      oddPower += harmonic & 1 ? itsPower : 0;
      sumPower += itsPower;
      novelPower += itsPower * itsNovelty;
      sumLoudness += itsLoudness;
      novelLoudness += itsLoudness * itsNovelty;
    }
    candidate.power = sumPower;
    candidate.novelPower = novelPower;
    candidate.loudness = sumLoudness;
    candidate.novelty = novelLoudness / sumLoudness;
    candidate.purity = oddPower / sumPower;
  }

  function tuned(roughHz: number): number {
    let sumHz = 0;
    let sumWeights = 0;
    for (let i = 0, end = voteCount; i < end; i++) {
      const votedHz = votesHz[i];
      const miss = (votedHz / roughHz - 1) / AGREEMENT;
      const weight = voteWeights[i] / (1 + miss * miss);
      sumHz += weight * votedHz;
      sumWeights += weight;
    }
    return sumHz / sumWeights;
  }

  /** The mean miss, and a share of the slope of the misses over the squared harmonic number. */
  function inharmonicityAt(candidateHz: number): number {
    let weights = 0;
    let sizes = 0;
    let xs = 0;
    let ys = 0;
    let xxs = 0;
    let xys = 0;
    for (let i = 0, end = voteCount; i < end; i++) {
      const weight = voteWeights[i];
      const place = harmonics[i] / STRETCH_HARMONIC;
      const x = place * place;
      const y = CENTS_PER_SHARE * (votesHz[i] / candidateHz - 1);
      weights += weight;
      sizes += weight * (y < 0 ? -y : y);
      xs += weight * x;
      ys += weight * y;
      xxs += weight * x * x;
      xys += weight * x * y;
    }
    const spread = weights * xxs - xs * xs;
    const stretch = spread > 1e-6 * xs * xs ? (weights * xys - xs * ys) / spread : 0;
    return sizes / weights + STRETCH_WEIGHT * Math.max(0, Math.min(MOST_STRETCH_CENTS, stretch));
  }

  /** Says whether there was anything to take. */
  return function take(candidate: Candidate, roughHz: number): boolean {
    findMembers(roughHz);
    claim(candidate, roughHz);
    if (voteCount > 0) {
      candidate.hz = tuned(roughHz);
      candidate.inharmonicity = inharmonicityAt(candidate.hz);
    }
    return voteCount > 0;
  };
}

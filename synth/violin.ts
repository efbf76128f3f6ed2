// A string (one cycle of its wave, played along the finger's pitch) heard through a body (filters).
import {applyFilters, highPass, lowPass, peak, type Filter} from './filter';
import {pitchCurveOf} from './finger';
import {ease, oscillate, waveOf} from './oscillator';
import {between, createRandom, type Random} from './random';
import {strokesOf, withStartTimes, type PlayedNote, type Stroke} from './score';
import {addInto, gainOf, hzOf, samplesIn, setLevel, silence, type Sound} from './sound';

export interface Violin {
  /** Each seed is another instrument and another player. */
  seed?: number;
  /** RMS of the loudest moment, in dBFS. */
  levelDb?: number;
  a4Hz?: number;
  muted?: boolean;
  /** As a phone hears a small violin: next to nothing of the G string's fundamental. */
  thin?: boolean;
}

const {exp, sin, PI} = Math;

/** The sound goes on this long after the last note. */
const TAIL_MS = 250;
const STOPPED_STRING_RING_MS = 120;

/** The bow slows down for this long before it turns, and the string falls to this share. */
const BOW_TURN_MS = 25;
const BOW_TURN_GAIN = 0.25;

/** The air resonance, the two main wood resonances, a dip, and the hill that the bridge adds. */
const RESONANCES = [
  {hz: 280, q: 6, gainDb: 7},
  {hz: 460, q: 8, gainDb: 7},
  {hz: 550, q: 8, gainDb: 8},
  {hz: 1050, q: 5, gainDb: 6},
  {hz: 1500, q: 4, gainDb: -5},
  {hz: 2500, q: 1.5, gainDb: 9},
];

function bodyOf({muted, thin}: Violin, random: Random): Filter[] {
  return [
    highPass(260),
    ...RESONANCES.map(({hz, q, gainDb}) =>
      peak(hz * between(random, 0.94, 1.06), q, gainDb + between(random, -2, 2)),
    ),
    lowPass(muted ? 1100 : 5500),
    ...(thin ? [highPass(380), highPass(380)] : []),
  ];
}

function harmonicAmplitude(touch: PlayedNote['touch'], harmonic: number): number {
  switch (touch) {
    case 'plucked':
      return sin((harmonic * PI) / 4.3) / harmonic ** 2;
    case 'harmonic':
      return 1 / harmonic ** 3;
    default:
      // Helmholtz motion pulls on the bridge as a sawtooth.
      return 1 / harmonic;
  }
}

const decay = (ms: number, ringMs: number) => (ms <= 0 ? 1 : exp((-6.9 * ms) / ringMs));

function playStroke(stroke: Stroke, a4Hz: number, random: Random): Sound {
  const {touch, startMs} = stroke[0];
  const last = stroke[stroke.length - 1];
  const heldMs = last.startMs + last.ms - startMs;
  const ringMs = last.ringMs ?? STOPPED_STRING_RING_MS;
  const attackMs = between(random, 12, 28);
  const force = gainOf(between(random, -2, 2));
  const swellPerMs = between(random, 0.002, 0.006);
  const pitchAt = pitchCurveOf(stroke, random);
  const highestHz = hzOf(Math.max(...stroke.map(note => note.midi)), 0, a4Hz);

  const bowedGainAt = (ms: number) =>
    ease(ms, attackMs) *
    (1 + 0.08 * sin(swellPerMs * ms)) *
    (1 - (1 - BOW_TURN_GAIN) * ease(ms - heldMs + BOW_TURN_MS, BOW_TURN_MS));
  // Short strings lose their energy sooner.
  const pluckedGainAt = (ms: number) => ease(ms, 2) * decay(ms, 25_000 / highestHz ** 0.5);
  const gainAt = touch === 'plucked' ? pluckedGainAt : bowedGainAt;
  const hairNoise = touch === 'plucked' ? 0 : 0.04;

  return oscillate({
    wave: waveOf(
      highestHz,
      harmonic => harmonicAmplitude(touch, harmonic) * gainOf(between(random, -2.5, 2.5)),
    ),
    ms: heldMs + ringMs,
    hzAt: ms => hzOf(pitchAt(ms), 0, a4Hz),
    gainAt: ms => force * gainAt(ms) * decay(ms - heldMs, ringMs),
    noise: {random, shareAt: ms => (ms > heldMs ? 0 : hairNoise + 0.9 * exp(-ms / 8))},
  });
}

/** Plays one line of notes. For a double stop, mix two lines. */
export function playViolin(notes: PlayedNote[], violin: Violin = {}): Sound {
  const {seed = 1, levelDb = -18, a4Hz = 440} = violin;
  const random = createRandom(seed);
  const body = bodyOf(violin, random);
  const timed = withStartTimes(notes);
  const last = timed[timed.length - 1];
  const strings = silence(last.startMs + last.ms + TAIL_MS);
  for (const stroke of strokesOf(timed)) {
    addInto(strings, playStroke(stroke, a4Hz, random), samplesIn(stroke[0].startMs));
  }
  return setLevel(applyFilters(strings, body), levelDb);
}

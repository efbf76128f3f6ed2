import fc from 'fast-check';
import {FULL_SCALE} from '../../pitch';
import {BINS, createTransform, FIRST_BIN} from '../../pitch/frames/spectrum';

const SAMPLES = 2 * BINS;

/** The definition, scaled so that the bins add up to the mean square. */
function valueAt(signal: Float64Array, bin: number): number[] {
  const {cos, sin, PI} = Math;
  let [re, im] = [0, 0];
  signal.forEach((sample, i) => {
    const windowed = (sample / FULL_SCALE) * sin((PI * (i + 0.5)) / SAMPLES) ** 2;
    re += windowed * cos((2 * PI * bin * i) / SAMPLES);
    im -= windowed * sin((2 * PI * bin * i) / SAMPLES);
  });
  return [re, im].map(part => (Math.sqrt(16 / 3) * part) / SAMPLES);
}

const powerAt = (signal: Float64Array, bin: number) => Math.hypot(...valueAt(signal, bin)) ** 2;

test('the complex bins are right whether or not those of the hop before were asked for', () => {
  const transform = createTransform();
  const spectrum = {powers: new Float64Array(BINS), sum: 0, strongest: 0};
  const [re, im] = [new Float64Array(BINS), new Float64Array(BINS)];
  const hops = fc.sample(fc.int16Array({minLength: SAMPLES, maxLength: SAMPLES}), {
    seed: 1,
    numRuns: 4,
  });
  const errors = [true, true, false, true].flatMap((isAsked, hop) => {
    const signal = Float64Array.from(hops[hop]);
    transform.writePowers(signal, spectrum);
    if (!isAsked) {
      return [];
    }
    transform.writeBins(0, BINS - 1, re, im);
    return Array.from(re, (_, bin) => {
      const [plainRe, plainIm] = valueAt(signal, bin);
      return Math.hypot(re[bin] - plainRe, im[bin] - plainIm);
    });
  });
  expect(Math.max(...errors)).toBeLessThan(1e-12);
});

test('the fast transform gives the powers of the plain one, with their sum and the largest', () => {
  fc.assert(
    fc.property(fc.int16Array({minLength: SAMPLES, maxLength: SAMPLES}), samples => {
      const signal = Float64Array.from(samples);
      const spectrum = {powers: new Float64Array(BINS), sum: 0, strongest: 0};
      createTransform().writePowers(signal, spectrum);
      const powers = spectrum.powers.slice(FIRST_BIN, BINS - FIRST_BIN + 1);
      const errors = powers.map((power, i) => Math.abs(power - powerAt(signal, FIRST_BIN + i)));
      expect(Math.max(...errors)).toBeLessThan(1e-12);
      expect(spectrum.sum).toBeCloseTo(
        powers.reduce((sum, power) => sum + power),
        12,
      );
      expect(spectrum.strongest).toBeCloseTo(Math.max(...powers), 12);
    }),
    {seed: 1, numRuns: 5, endOnFailure: true},
  );
});

import fc from 'fast-check';
import {FULL_SCALE} from '../../pitch';
import {BINS, createTransform, FIRST_BIN} from '../../pitch/frames/spectrum';

const SAMPLES = 2 * BINS;

/** The definition, scaled so that the bins add up to the mean square. */
function powerAt(signal: Float64Array, bin: number): number {
  const {cos, sin, PI} = Math;
  let [re, im] = [0, 0];
  signal.forEach((sample, i) => {
    const windowed = (sample / FULL_SCALE) * sin((PI * (i + 0.5)) / SAMPLES) ** 2;
    re += windowed * cos((2 * PI * bin * i) / SAMPLES);
    im += windowed * sin((2 * PI * bin * i) / SAMPLES);
  });
  return ((16 / 3) * (re * re + im * im)) / SAMPLES ** 2;
}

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

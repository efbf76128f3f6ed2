import {createPeriodSearch} from '../../pitch/frames/period';
import {createCandidate, createHarmonicFit} from '../../pitch/frames/candidate';

function partialsOf(...peaks: {hz: number; loudness?: number; blur?: number}[]) {
  const column = valueOf => Float64Array.from(peaks, valueOf);
  const loudness = column(peak => peak.loudness ?? 1);
  const partials = {
    count: peaks.length,
    hz: column(peak => peak.hz),
    loudness,
    power: loudness.map(each => each ** 4),
    novelty: column(() => 0),
    blur: column(peak => peak.blur ?? 0),
  };
  return [partials, loudness.slice()];
}

test.each([
  [0, 440],
  [880, 880],
])('a trace of the octave below, after a candidate at %d Hz, is heard at %d Hz', (heldHz, hz) => {
  const findFundamentalHz = createPeriodSearch(
    ...partialsOf(
      {hz: 440, loudness: 0.28},
      {hz: 880},
      {hz: 1320, loudness: 0.22},
      {hz: 1760, loudness: 0.7},
      {hz: 2640, loudness: 0.3},
    ),
  );
  expect(findFundamentalHz(880, heldHz)).toBeCloseTo(hz);
});

test('a partial that another overlaps hardly moves its candidate', () => {
  const candidate = createCandidate();
  createHarmonicFit(...partialsOf({hz: 440}, {hz: 880}, {hz: 1326, blur: 1}))(candidate, 440);
  expect(candidate.hz).toBeLessThan(440.3);
});

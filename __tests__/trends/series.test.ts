import fc from 'fast-check';
import {finish} from '../../practice/steps';
import {scoredSeriesOf} from '../../practice/trends/series';
import {smooth} from '../../practice/trends/smoothing';
import {trendsOver} from '../support/practiceHistories';
import {sessionOn} from '../support/sessionOn';

const onCalendar = sessions => trendsOver(sessions).dated;
const seriesOf = (dated, measure) => finish(scoredSeriesOf(dated, measure));
const values = line => line.map(sample => sample.value);

describe('the smoothed line', () => {
  const level = Array.from({length: 10}, (_, time) => ({time, value: 80, count: 300}));

  test.each([
    ['among the others', 4.5],
    ['at the end', 10],
    ['alone, months later', 100],
  ])('a five-note session %s barely moves it, and a thousand-note one does', (_, time) => {
    const swingBy = count => {
      const samples = [...level, {time, value: 20, count}].sort((a, b) => a.time - b.time);
      return 80 - Math.min(...values(smooth(samples)));
    };
    expect(swingBy(5)).toBeLessThan(1);
    expect(swingBy(1000)).toBeGreaterThan(20);
  });

  test('follows a steady rise', () => {
    const rising = Array.from({length: 21}, (_, time) => ({time, value: 60 + time, count: 300}));
    for (const {time, value} of smooth(rising)) {
      expect(Math.abs(value - 60 - time)).toBeLessThan(0.01);
    }
  });

  test.each([
    [45, 7],
    [90, 15],
    [90, 7],
    [1000, 100],
  ])('ends where the sessions do, when the last of %i have stepped for %i', (length, stepped) => {
    const samples = Array.from({length}, (_, time) => ({
      time,
      value: (time < length - stepped ? 50 : 85) + (time % 2 ? 2 : -2),
      count: 300,
    }));
    const line = smooth(samples);
    expect(Math.abs(line[0].value - 50)).toBeLessThan(2.5);
    expect(Math.abs(line.at(-1).value - 85)).toBeLessThan(2.5);
  });

  test('spans the samples and never leaves their range', () => {
    const sample = fc.record({
      time: fc.nat(5000),
      value: fc.nat(100),
      count: fc.integer({min: 1, max: 20_000}),
    });
    fc.assert(
      fc.property(fc.uniqueArray(sample, {minLength: 3, selector: s => s.time}), samples => {
        samples.sort((a, b) => a.time - b.time);
        const line = smooth(samples);
        expect([line[0].time, line.at(-1).time]).toEqual([samples[0].time, samples.at(-1).time]);
        expect(Math.min(...values(line))).toBeGreaterThan(Math.min(...values(samples)) - 1e-9);
        expect(Math.max(...values(line))).toBeLessThan(Math.max(...values(samples)) + 1e-9);
      }),
      {seed: 1},
    );
  });
});

describe('a change of setting', () => {
  /** Six days of the same playing, the last three with other settings. */
  const pointsWith = later =>
    onCalendar(
      [1, 2, 3, 4, 5, 6].map(day =>
        sessionOn(`2027-01-0${day}T10:00`, {cents: [5, 15], ...(day > 3 && later)}),
      ),
    );
  const averagesOf = series =>
    series.runs.map(({line}) => [...new Set(values(line).map(Math.round))]);

  test('a wider tolerance is marked, and no accuracy line rises across it', () => {
    const points = pointsWith({toleranceCents: 20});
    const accuracy = seriesOf(points, 'accuracy');
    expect(accuracy.changes).toEqual([{time: points[3].session.localDay, toleranceCents: 20}]);
    expect(averagesOf(accuracy)).toEqual([[50], [100]]);
    expect(averagesOf(seriesOf(points, 'meanAbsCents'))).toEqual([[10]]);
  });

  test.each([{a4Hz: 442}, {temperament: 'pythagorean'}])(
    '%j is marked, and breaks every line',
    later => {
      const points = pointsWith(later);
      for (const measure of ['accuracy', 'meanAbsCents']) {
        const {changes, runs} = seriesOf(points, measure);
        expect(changes).toEqual([{time: expect.any(Number), ...later}]);
        expect(runs).toHaveLength(2);
      }
    },
  );

  test('switching to and fro gives one line for each setting, the one in force last', () => {
    const sessions = [1, 2, 3, 4, 5, 6, 7].map(day =>
      sessionOn(`2027-01-0${day}T10:00`, {cents: [5, 15], toleranceCents: day % 2 ? 10 : 20}),
    );
    expect(averagesOf(seriesOf(onCalendar(sessions), 'accuracy'))).toEqual([[100], [50]]);
  });
});

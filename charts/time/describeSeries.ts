import {extent} from 'd3-array';
import {centsFigure} from '../../format/trends';
import type {Words} from '../../format/words';
import type {Measure, Series} from '../../practice/trends/series';

/** "76.1 %", "7.2 cents", "+14.0 cents" */
export function valueText(value: number, measure: Measure, words: Words): string {
  if (measure === 'accuracy') {
    return words.percent(value);
  }
  return words.t('trends.cents', {value: centsFigure(value, measure, words)});
}

/** The warning that goes with a broken line. An unbroken one needs none. */
export function breakWarning({runs, measure}: Series, {t}: Words): string | null {
  if (runs.length < 2) {
    return null;
  }
  return t(measure === 'accuracy' ? 'trends.change.accuracyBreak' : 'trends.change.centsBreak');
}

/** The chart in words. It gives the line of the last run only, never a rise across a break. */
export function describeSeries(title: string, series: Series, words: Words): string {
  const {t, day, number} = words;
  const {points, runs, measure} = series;
  const text = (value: number) => valueText(value, measure, words);
  const [lowest = 0, highest = 0] = extent(points, point => point.value);
  const {line, points: comparable} = runs[runs.length - 1];
  const sentences = [
    t('trends.chart.spoken', {
      title,
      count: points.length,
      shown: number(points.length),
      from: day(points[0].session.localDay),
      to: day(points[points.length - 1].session.localDay),
      lowest: text(lowest),
      highest: text(highest),
    }),
    line.length > 0 &&
      t('trends.chart.spokenLine', {
        since: day(comparable[0].session.localDay),
        from: text(line[0].value),
        to: text(line[line.length - 1].value),
      }),
  ];
  return sentences.filter(Boolean).join(' ');
}

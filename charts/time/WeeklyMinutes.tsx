import {max} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import React from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {wholeMinutes} from '../../practice/sessions/session';
import type {PracticeWeek} from '../../practice/trends';
import {ChartFrame, ChartLabel} from '../ChartFrame';
import {DateAxis, MARGIN_DP, ValueAxis} from './axes';
import {labelWidthDp} from './labels';

const HEIGHT_DP = 140;
const WIDEST_BAR_DP = 56;
const BAR_SHARE = 0.7;
/** A screen reader reads out no more than about three months. */
const MOST_SPOKEN_WEEKS = 14;

const minutesOf = (week: PracticeWeek) => wholeMinutes(week.activeMs);

function Bars({weeks, widthDp}: {weeks: PracticeWeek[]; widthDp: number}) {
  const {number} = useWords();
  const theme = useTheme();
  const most = Math.max(2, max(weeks, minutesOf) ?? 0);
  // A first try of a few seconds is not shown as no practice.
  const figure = ({activeMs}: PracticeWeek) =>
    activeMs > 0 && wholeMinutes(activeMs) === 0 ? `<${number(1)}` : number(wholeMinutes(activeMs));
  // Each bar carries its figure while there is room. After that an axis takes over.
  const hasFigures = widthDp / weeks.length > labelWidthDp(number(most)) + 6;
  const x = scaleLinear(
    [weeks[0].monday, weeks[weeks.length - 1].monday + 7],
    hasFigures ? [0, widthDp] : [MARGIN_DP.left, widthDp - MARGIN_DP.right],
  );
  const y = scaleLinear([0, most], [HEIGHT_DP - MARGIN_DP.bottom, 18]);
  const centreOf = (week: PracticeWeek) => x(week.monday + 3.5);
  const barDp = Math.min(WIDEST_BAR_DP, BAR_SHARE * (x(7) - x(0)));

  return (
    <>
      {hasFigures ? (
        weeks.map(week => (
          <ChartLabel
            key={week.monday}
            x={centreOf(week)}
            y={y(minutesOf(week)) - 5}
            fill={theme.text}
          >
            {figure(week)}
          </ChartLabel>
        ))
      ) : (
        <ValueAxis x={x} y={y} ticks={y.ticks(2)} format={number} />
      )}
      <Path
        d={weeks.map(week => `M${centreOf(week)},${y(0) + 1}V${y(minutesOf(week))}`).join('')}
        stroke={theme.accent}
        strokeWidth={Math.max(1, barDp)}
      />
      <DateAxis x={x} y={y(0)} stepDays={7} widthDp={widthDp} />
    </>
  );
}

/** A bar for each of the weeks, which follow one another without a gap. */
export function WeeklyMinutes({weeks}: {weeks: PracticeWeek[]}) {
  const {t, day, duration} = useWords();
  const description = weeks
    .slice(-MOST_SPOKEN_WEEKS)
    .reverse()
    .map(week =>
      t('trends.minutes.spoken', {date: day(week.monday), duration: duration(week.activeMs)}),
    )
    .join(' ');
  return (
    <ChartFrame heightDp={HEIGHT_DP} description={description} testID="chart-minutes">
      {widthDp => <Bars weeks={weeks} widthDp={widthDp} />}
    </ChartFrame>
  );
}

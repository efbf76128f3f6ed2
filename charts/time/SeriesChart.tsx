import {bisector} from 'd3-array';
import React, {useMemo, useState, type ReactNode} from 'react';
import {Detail, Stack, useWidth} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Series, SeriesPoint} from '../../practice/trends/series';
import {ChartFrame, columnWidthDp} from '../ChartFrame';
import {Crosshair} from './Crosshair';
import {breakWarning, describeSeries, valueText} from './describeSeries';
import {scalesOf, SERIES_HEIGHT_DP, type Scales} from './scales';
import {Scrubber} from './Scrubber';
import {SeriesPlot} from './SeriesPlot';
import {SessionStepper} from './SessionStepper';

const nearestInTime = bisector((point: SeriesPoint) => point.time).center;

interface SeriesChartProps {
  title: string;
  /** With at least one point. */
  series: Series;
  /** Shades this many cents either side of zero. */
  bandCents?: number;
  onOpenSession: (sessionId: string) => void;
  /** Draws something under the dates, on the same scale. */
  renderUnder?: (scales: Scales) => ReactNode;
}

/** One value for each session over time, with a crosshair that follows the finger. */
export function SeriesChart({
  title,
  series,
  bandCents,
  onOpenSession,
  renderUnder,
}: SeriesChartProps) {
  const words = useWords();
  const {widthDp, onLayout} = useWidth(columnWidthDp());
  const {points, measure} = series;
  const scales = useMemo(() => scalesOf(series, widthDp, bandCents), [series, widthDp, bandCents]);
  const description = useMemo(() => describeSeries(title, series, words), [title, series, words]);

  // The session is kept, not its place, which a filter or a deletion would give to another.
  const [chosenId, setChosenId] = useState<string | null>(null);
  const index = chosenId === null ? -1 : points.findIndex(point => point.session.id === chosenId);
  const chosen = index < 0 ? undefined : points[index];
  const choose = (place: number) => setChosenId(points[place].session.id);
  const chooseLatestIfNone = () =>
    setChosenId(id =>
      points.some(point => point.session.id === id) ? id : points[points.length - 1].session.id,
    );

  const value = chosen ? valueText(chosen.value, measure, words) : '';
  const warning = breakWarning(series, words);
  return (
    <Stack testID={`chart-${measure}`}>
      <Scrubber
        label={description}
        onPoint={acrossDp => choose(nearestInTime(points, scales.x.invert(acrossDp)))}
        onPress={chooseLatestIfNone}
        onLayout={onLayout}
      >
        <ChartFrame heightDp={SERIES_HEIGHT_DP} description={description}>
          {() => (
            <>
              <SeriesPlot series={series} scales={scales} widthDp={widthDp} bandCents={bandCents} />
              {chosen && (
                <Crosshair
                  point={chosen}
                  text={words.t('trends.point.flag', {
                    date: words.day(chosen.session.localDay),
                    value,
                  })}
                  scales={scales}
                  widthDp={widthDp}
                />
              )}
            </>
          )}
        </ChartFrame>
      </Scrubber>
      {renderUnder?.(scales)}
      {chosen && (
        <SessionStepper
          points={points}
          index={index}
          valueText={value}
          onChoose={choose}
          onOpen={onOpenSession}
        />
      )}
      {warning && <Detail>{warning}</Detail>}
    </Stack>
  );
}

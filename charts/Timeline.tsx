import {scaleLinear, type ScaleLinear} from 'd3-scale';
import {line} from 'd3-shape';
import React, {useMemo} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../format/useWords';
import type {HeardNote} from '../pitch';
import {stretchesOf, type Stretch} from '../practice/distribution';
import {intonationOf, INTONATIONS, type Intonation} from '../practice/intonation';
import {ChartFrame, ChartLabel} from './ChartFrame';

/** More dots than this merge into a smear, so they give way to bars. */
export const MOST_DOTS = 1200;
const BARS = 48;
const SPOKEN_PARTS = 3;
/** The scale closes in to this when all that is drawn fits. */
const CLOSE_CENTS = 30;

const HEIGHT_DP = 190;
const AXIS_DP = 24;
const LEFT_DP = 30;
const MARGIN_DP = 6;

interface TimelineProps {
  notes: readonly HeardNote[];
  toleranceCents: number;
  endMs: number;
}

type MarksProps = TimelineProps & Record<'x' | 'y', ScaleLinear<number, number>>;

/** A dot is a line of no length with round ends, so each colour takes one path. */
function Dots({notes, toleranceCents, x, y}: MarksProps) {
  const theme = useTheme();
  const dotDp = scaleLinear([20, 400], [8, 3.2]).clamp(true)(notes.length);
  return INTONATIONS.map(intonation => (
    <Path
      key={intonation}
      d={notes
        .filter(({cents}) => intonationOf(cents, toleranceCents) === intonation)
        .map(({startMs, cents}) => `M${x(startMs).toFixed(1)} ${y(cents).toFixed(1)}h0.01`)
        .join('')}
      stroke={theme[intonation]}
      strokeWidth={dotDp}
      strokeLinecap="round"
    />
  ));
}

function Bars({stretches, toleranceCents, endMs, x, y}: MarksProps & {stretches: Stretch[]}) {
  const theme = useTheme();
  const xOf = (index: number) => x(((index + 0.5) * endMs) / BARS);
  const zones: Record<Intonation, [number, number]> = {
    flat: [-50, -toleranceCents],
    inTune: [-toleranceCents, toleranceCents],
    sharp: [toleranceCents, 50],
  };
  const partsWithin = ([floor, ceiling]: [number, number]) =>
    stretches
      .filter(({lowCents, highCents}) => highCents > floor && lowCents < ceiling)
      .map(
        ({index, lowCents, highCents}) =>
          `M${xOf(index)} ${y(Math.max(floor, lowCents))}V${y(Math.min(ceiling, highCents))}`,
      )
      .join('');
  const middles = line()(stretches.map(({index, middleCents}) => [xOf(index), y(middleCents)]));
  return (
    <G>
      {INTONATIONS.map(intonation => (
        <Path
          key={intonation}
          d={partsWithin(zones[intonation])}
          stroke={theme[intonation]}
          strokeOpacity={theme.dark ? 0.8 : 0.6}
          strokeWidth={0.65 * (xOf(1) - xOf(0))}
        />
      ))}
      <Path
        d={middles ?? ''}
        fill="none"
        stroke={theme.text}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}

export function Timeline(props: TimelineProps) {
  const {notes, toleranceCents, endMs} = props;
  const theme = useTheme();
  const {t, signed, clock} = useWords();
  const spoken = useMemo(() => stretchesOf(notes, endMs, SPOKEN_PARTS), [notes, endMs]);
  const parts = spoken.map(({index, lowCents, middleCents, highCents}) =>
    t('charts.timeline.part', {
      time: clock((index * endMs) / SPOKEN_PARTS),
      middle: signed(middleCents),
      low: signed(lowCents),
      high: signed(highCents),
    }),
  );
  const stretches = useMemo(
    () => (notes.length > MOST_DOTS ? stretchesOf(notes, endMs, BARS) : null),
    [notes, endMs],
  );
  const drawnCents = stretches
    ? stretches.flatMap(({lowCents, highCents}) => [lowCents, highCents])
    : notes.map(({cents}) => cents);
  const isClose = [toleranceCents, ...drawnCents].every(cents => Math.abs(cents) <= CLOSE_CENTS);
  const reach = isClose ? CLOSE_CENTS : 50;
  const y = scaleLinear([-reach, reach], [HEIGHT_DP - AXIS_DP, MARGIN_DP]);

  function draw(widthDp: number) {
    const x = scaleLinear([0, endMs], [LEFT_DP + MARGIN_DP, widthDp - MARGIN_DP]);
    return (
      <>
        <Rect
          x={LEFT_DP}
          y={y(toleranceCents)}
          width={widthDp - LEFT_DP}
          height={y(-toleranceCents) - y(toleranceCents)}
          fill={theme.band}
        />
        {[-reach, -reach / 2, 0, reach / 2, reach].map(cents => (
          <G key={cents}>
            <Path d={`M${LEFT_DP} ${y(cents)}H${widthDp}`} stroke={theme.line} strokeWidth={0.5} />
            <ChartLabel x={LEFT_DP - 5} y={y(cents) + 4} textAnchor="end">
              {signed(cents)}
            </ChartLabel>
          </G>
        ))}
        {stretches ? (
          <Bars {...props} stretches={stretches} x={x} y={y} />
        ) : (
          <Dots {...props} x={x} y={y} />
        )}
        <ChartLabel x={LEFT_DP} y={HEIGHT_DP - 4} textAnchor="start">
          {clock(0)}
        </ChartLabel>
        <ChartLabel x={widthDp} y={HEIGHT_DP - 4} textAnchor="end">
          {clock(endMs)}
        </ChartLabel>
      </>
    );
  }

  return (
    <ChartFrame
      testID="timeline"
      heightDp={HEIGHT_DP}
      description={t('charts.timeline.description', {parts: parts.join(' ')})}
    >
      {draw}
    </ChartFrame>
  );
}

import {line} from 'd3-shape';
import React from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {TimeSlice} from '../../practice/report/distribution';
import {INTONATIONS, type Intonation} from '../../practice/music/intonation';
import type {Scales} from './layout';

export const BARS = 48;

interface BarsProps extends Scales {
  slices: readonly TimeSlice[];
  toleranceCents: number;
}

/** For more notes than dots can show: the spread of each moment, and a line through the middles. */
export function Bars({slices, toleranceCents, x, y}: BarsProps) {
  const theme = useTheme();
  const [fromMs, toMs] = x.domain();
  const xOf = (index: number) => x(fromMs + ((index + 0.5) * (toMs - fromMs)) / BARS);
  const zones: Record<Intonation, [number, number]> = {
    flat: [-Infinity, -toleranceCents],
    inTune: [-toleranceCents, toleranceCents],
    sharp: [toleranceCents, Infinity],
  };
  const partsWithin = ([floor, ceiling]: [number, number]) =>
    slices
      .filter(({lowCents, highCents}) => highCents > floor && lowCents < ceiling)
      .map(
        ({index, lowCents, highCents}) =>
          `M${xOf(index)} ${y(Math.max(floor, lowCents))}V${y(Math.min(ceiling, highCents))}`,
      )
      .join('');
  const middles = line()(slices.map(({index, middleCents}) => [xOf(index), y(middleCents)]));
  return (
    <>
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
    </>
  );
}

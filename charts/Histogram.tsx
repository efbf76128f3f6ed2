import {greatest, sum} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import React from 'react';
import {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../format/useWords';
import type {CentsBin} from '../practice/report/distribution';
import {INTONATIONS, type Intonation} from '../practice/music/intonation';
import {ChartFrame, ChartLabel} from './ChartFrame';

const AXIS_DP = 20;
const HEADROOM_DP = 18;
const SIDE_DP = 16;
const GAP_DP = 2;
/** A lone wild note stays visible beside thousands. */
const LEAST_BAR_DP = 1.5;

const countOf = (bin: CentsBin) => bin.flat + bin.inTune + bin.sharp;

interface HistogramProps {
  bins: readonly CentsBin[];
  toleranceCents: number;
  heightDp: number;
}

export function Histogram({bins, toleranceCents, heightDp}: HistogramProps) {
  const theme = useTheme();
  const {t, number, signed} = useWords();
  const reachCents = -bins[0].fromCents;
  const binCents = (2 * reachCents) / bins.length;
  const tallest = greatest(bins, countOf) ?? bins[0];
  const total = (intonation: Intonation) => number(sum(bins, bin => bin[intonation]));
  const description = t('charts.histogram.description', {
    flat: total('flat'),
    inTune: total('inTune'),
    sharp: total('sharp'),
    from: signed(tallest.fromCents),
    to: signed(tallest.fromCents + binCents),
  });
  const floorDp = heightDp - AXIS_DP;
  const height = scaleLinear([0, countOf(tallest)], [0, floorDp - HEADROOM_DP]);

  function draw(widthDp: number) {
    const x = scaleLinear([-reachCents, reachCents], [SIDE_DP, widthDp - SIDE_DP]);
    const barDp = x(binCents) - x(0) - GAP_DP;
    // In a bin that straddles the tolerance, the notes in tune stand at the bottom.
    const bars = (intonation: Intonation) =>
      bins
        .filter(bin => bin[intonation] > 0)
        .map(bin => {
          const baseDp = floorDp - (intonation === 'inTune' ? 0 : height(bin.inTune));
          const tallDp = Math.max(LEAST_BAR_DP, height(bin[intonation]));
          return `M${x(bin.fromCents) + GAP_DP / 2} ${baseDp}v${-tallDp}h${barDp}v${tallDp}z`;
        })
        .join('');
    return (
      <>
        <Rect
          x={x(-toleranceCents)}
          width={x(toleranceCents) - x(-toleranceCents)}
          height={floorDp}
          fill={theme.band}
        />
        <Path d={`M${x(-reachCents)} ${floorDp + 0.5}H${x(reachCents)}`} stroke={theme.line} />
        {INTONATIONS.map(intonation => (
          <Path key={intonation} d={bars(intonation)} fill={theme[intonation]} />
        ))}
        <ChartLabel x={x(tallest.fromCents + binCents / 2)} y={HEADROOM_DP - 5} fill={theme.text}>
          {number(countOf(tallest))}
        </ChartLabel>
        {[-1, -0.5, 0, 0.5, 1]
          .map(share => share * reachCents)
          .map(cents => (
            <ChartLabel key={cents} x={x(cents)} y={heightDp - 4}>
              {signed(cents)}
            </ChartLabel>
          ))}
      </>
    );
  }

  return (
    <ChartFrame testID="histogram" heightDp={heightDp} description={description}>
      {draw}
    </ChartFrame>
  );
}

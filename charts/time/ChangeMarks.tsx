import React from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {A4_MIDI} from '../../practice/music/fingerboard';
import {MOST_BREAKS, type SettingChange} from '../../practice/trends/series';
import {ChartLabel} from '../ChartFrame';
import {keptInside, labelWidthDp} from './labels';
import type {Scales} from './scales';

const LABEL_GAP_DP = 8;

/** "±20", "A = 442 · ±20" */
const nameOf = ({toleranceCents, a4Hz, temperament}: SettingChange, {t, hertz, pitchName}: Words) =>
  [
    a4Hz && t('trends.change.a4', {a: pitchName(A4_MIDI), hz: hertz(a4Hz)}),
    toleranceCents && t('trends.change.tolerance', {tolerance: toleranceCents}),
    temperament && t(`trends.change.${temperament}`),
  ]
    .filter(Boolean)
    .join(' · ');

interface ChangeMarksProps {
  changes: SettingChange[];
  scales: Scales;
  widthDp: number;
}

/** A dashed line at each change of setting, or a tick if they are many. Where their names would collide, the later is kept. */
export function ChangeMarks({changes, scales: {x, y}, widthDp}: ChangeMarksProps) {
  const words = useWords();
  const theme = useTheme();
  const [bottom, top] = y.range();
  const places = new Set(changes.map(change => Math.round(x(change.time))));
  const endY = changes.length > MOST_BREAKS ? top : bottom;

  const labels = [];
  let freeUpTo = Infinity;
  for (const change of [...changes].reverse()) {
    if (x(change.time) < freeUpTo) {
      const name = nameOf(change, words);
      const sizeDp = labelWidthDp(name);
      const centre = keptInside(x(change.time), sizeDp, widthDp);
      if (centre + sizeDp / 2 <= freeUpTo) {
        labels.push({name, centre});
        freeUpTo = centre - sizeDp / 2 - LABEL_GAP_DP;
      }
    }
  }

  return (
    <>
      <Path
        d={[...places].map(place => `M${place},${top - 6}V${endY}`).join('')}
        stroke={theme.detail}
        strokeDasharray="6 4"
      />
      {labels.map(({name, centre}) => (
        <ChartLabel key={centre} x={centre} y={top - 11} fill={theme.text}>
          {name}
        </ChartLabel>
      ))}
    </>
  );
}

import React from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import type {TryMark} from '../../practice/report/timeline';
import {ChartLabel} from '../ChartFrame';
import {labelWidthDp, LETTER_DP, type Scales} from './layout';

const TICK_DP = 5;
/** A bracket reaches a little past its dots, but not as far as the next one. */
const OVERHANG_DP = 2;

/** A bracket under each try, with as much of its number and its cents as there is room for. */
export function TryMarks({tries, x, plotDp}: Scales & {tries: readonly TryMark[]}) {
  const theme = useTheme();
  const {t} = useWords();
  const [leftDp, rightDp] = x.range();
  const bracketDp = plotDp + TICK_DP + 1;
  let freeFromDp = 0;
  const marks = tries.map(mark => {
    const fromDp = Math.max(leftDp, x(mark.fromMs)) - OVERHANG_DP;
    const toDp = Math.min(rightDp, x(mark.toMs)) + OVERHANG_DP;
    const middleDp = (fromDp + toDp) / 2;
    const roomDp = Math.min(toDp - fromDp + LETTER_DP / 2, 2 * (middleDp - freeFromDp));
    const cents = `${mark.centsOff}¢`;
    const text = [`${t('live.try.title', {number: mark.number})} · ${cents}`, cents].find(
      words => labelWidthDp(words) <= roomDp,
    );
    freeFromDp = text ? middleDp + labelWidthDp(text) / 2 + LETTER_DP : freeFromDp;
    return {...mark, fromDp, toDp, middleDp, text};
  });
  const brackets = marks.map(
    ({fromDp, toDp}) => `M${fromDp} ${bracketDp - TICK_DP}v${TICK_DP}H${toDp}v${-TICK_DP}`,
  );
  return (
    <>
      <Path d={brackets.join('')} stroke={theme.accent} strokeWidth={1.5} fill="none" />
      {marks.map(
        ({fromMs, middleDp, text, isInTune}) =>
          text && (
            <ChartLabel
              key={fromMs}
              x={middleDp}
              y={bracketDp + 15}
              fill={isInTune ? theme.inTune : theme.text}
            >
              {text}
            </ChartLabel>
          ),
      )}
    </>
  );
}

import React from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import type {ReadNote} from '../../practice/reading';
import type {Try} from '../../practice/tries';
import {ChartLabel} from '../ChartFrame';
import {LETTER_DP, PLOT_DP, type Scale} from './layout';

const TICK_DP = 5;
const BRACKET_DP = PLOT_DP + TICK_DP + 1;
/** A bracket reaches a little past its dots, but not as far as the next one. */
const OVERHANG_DP = 2;

interface TryMarksProps {
  tries: readonly Try[];
  notes: readonly ReadNote[];
  x: Scale;
}

/** A bracket under each try, with as much of its number and its cents as there is room for. */
export function TryMarks({tries, notes, x}: TryMarksProps) {
  const theme = useTheme();
  const {t} = useWords();
  const [leftDp, rightDp] = x.range();
  const marks = tries.flatMap(attempt => {
    const fromDp = Math.max(leftDp, x(notes[attempt.fromNote].heard.startMs));
    const toDp = Math.min(rightDp, x(notes[attempt.toNote - 1].heard.startMs));
    return toDp < fromDp ? [] : {attempt, fromDp, toDp};
  });
  const brackets = marks.map(
    ({fromDp, toDp}) =>
      `M${(fromDp - OVERHANG_DP).toFixed(1)} ${BRACKET_DP - TICK_DP}v${TICK_DP}H${(toDp + OVERHANG_DP).toFixed(1)}v${-TICK_DP}`,
  );
  const fitting = (texts: string[], roomDp: number) =>
    texts.find(text => LETTER_DP * text.length <= roomDp + 4 * OVERHANG_DP);
  return (
    <>
      <Path d={brackets.join('')} stroke={theme.accent} strokeWidth={1.5} fill="none" />
      {marks
        .filter(({fromDp, toDp}) => toDp - fromDp >= LETTER_DP)
        .map(({attempt: {number, centsOff, isInTune, fromNote}, fromDp, toDp}) => {
          const cents = `${centsOff}¢`;
          const named = `${t('live.try.title', {number})} · ${cents}`;
          return (
            <ChartLabel
              key={fromNote}
              x={(fromDp + toDp) / 2}
              y={BRACKET_DP + 15}
              fill={isInTune ? theme.inTune : theme.text}
            >
              {fitting([named, cents], toDp - fromDp) ?? ''}
            </ChartLabel>
          );
        })}
    </>
  );
}

import {scaleLinear} from 'd3-scale';
import React from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {clamp} from '../../practice/statistics/clamp';
import {intonationOf, INTONATIONS} from '../../practice/music/intonation';
import {landingOf} from '../../practice/analysis/landings';
import type {MeantNote} from '../../practice/analysis';
import {ChartLabel} from '../ChartFrame';
import {LEFT_DP, LETTER_DP, MARGIN_DP, PLOT_DP, type Scales} from './layout';

const TONES = [...INTONATIONS, 'detail'] as const;
/** With less room than this for each note, names and slides would hide the dots. */
const DETAILED_DP = 13;
const DOT_DP = 9;
const SLIDE_DP = 9;
const NAME_DP = {above: -10, below: 19, height: 12};

export const toneOfNote = ({isSure, cents}: MeantNote, toleranceCents: number) =>
  isSure ? intonationOf(cents, toleranceCents) : 'detail';

interface DotsProps extends Scales {
  notes: readonly MeantNote[];
  toleranceCents: number;
}

/** The room that a name or a dot takes, about the middle of its foot. */
type Spot = Record<'xDp' | 'yDp' | 'halfDp', number>;

/** Each name stands over its dot, or else under it, or waits for a closer view. */
function Names({notes, x, y}: DotsProps) {
  const {noteName} = useWords();
  const rightDp = x.range()[1] + MARGIN_DP;
  const placed: (Spot & {key: number; name: string})[] = [];
  const taken = notes.map(({heard, cents}): Spot => ({
    xDp: x(heard.startMs),
    yDp: y(cents) + DOT_DP / 2,
    halfDp: DOT_DP / 2,
  }));
  notes.forEach(({heard, midi, spelled, cents}, key) => {
    const name = noteName(midi, spelled);
    const halfDp = (LETTER_DP * name.length) / 2;
    const xDp = clamp(x(heard.startMs), LEFT_DP + halfDp, rightDp - halfDp);
    const isFree = (atDp: number) =>
      atDp >= NAME_DP.height &&
      atDp <= PLOT_DP &&
      taken.every(
        other =>
          Math.abs(xDp - other.xDp) > halfDp + other.halfDp ||
          Math.abs(atDp - other.yDp) >= NAME_DP.height,
      );
    const yDp = [y(cents) + NAME_DP.above, y(cents) + NAME_DP.below].find(isFree);
    if (yDp !== undefined) {
      placed.push({key, name, xDp, yDp, halfDp});
      taken.push({xDp, yDp, halfDp});
    }
  });
  return placed.map(({key, name, xDp, yDp}) => (
    <ChartLabel key={key} x={xDp} y={yDp}>
      {name}
    </ChartLabel>
  ));
}

/** A dot is a line of no length with round ends, so each colour takes one path. */
export function Dots(props: DotsProps) {
  const {notes, toleranceCents, x, y} = props;
  const theme = useTheme();
  const dotDp = scaleLinear([20, 400], [DOT_DP, 3.2]).clamp(true)(notes.length);
  const isDetailed = notes.length * DETAILED_DP <= x.range()[1] - x.range()[0];
  const dotOf = ({heard, cents}: MeantNote) =>
    `M${x(heard.startMs).toFixed(1)} ${y(cents).toFixed(1)}`;
  const slideOf = (note: MeantNote) =>
    note.landedCents !== null && landingOf(note, toleranceCents) === 'corrected'
      ? `${dotOf(note)}L${x(note.heard.startMs) - SLIDE_DP} ${y(note.landedCents)}`
      : '';
  return (
    <>
      {isDetailed && <Path d={notes.map(slideOf).join('')} stroke={theme.accent} strokeWidth={2} />}
      {TONES.map(tone => (
        <Path
          key={tone}
          d={notes
            .filter(note => toneOfNote(note, toleranceCents) === tone)
            .map(note => `${dotOf(note)}h0.01`)
            .join('')}
          stroke={theme[tone]}
          strokeWidth={dotDp}
          strokeLinecap="round"
        />
      ))}
      {isDetailed && <Names {...props} />}
    </>
  );
}

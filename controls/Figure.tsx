import React, {memo} from 'react';
import styled from 'styled-components/native';
import {textDp} from '../theme';
import {Detail, Large, type Tone} from './Text';

/** Figures side by side. With large text they wrap instead of colliding. */
export const Figures = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  row-gap: 8px;
  column-gap: ${textDp(12)}px;
`;

const Cell = styled.View`
  flex-grow: 1;
  min-width: 25%;
  max-width: 100%;
`;

interface FigureProps {
  value: string;
  caption: string;
  tone?: Tone;
  /** Marks the value. */
  testID?: string;
}

// Live's counters change ten times a second, and their captions hardly ever.
const Caption = memo(Detail);

export const Figure = memo(function ValueAndCaption({value, caption, tone, testID}: FigureProps) {
  return (
    <Cell accessible>
      <Large $centred $tone={tone} testID={testID}>
        {value}
      </Large>
      <Caption $centred>{caption}</Caption>
    </Cell>
  );
});

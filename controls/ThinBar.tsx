import React from 'react';
import type {ViewProps} from 'react-native';
import styled from 'styled-components/native';
import type {Tone} from './Text';

const Track = styled.View`
  height: 4px;
  margin-top: 4px;
  background-color: ${({theme}) => theme.line};
`;

const Filled = styled.View<{$tone: Tone}>`
  height: 100%;
  background-color: ${({theme, $tone}) => theme[$tone]};
`;

interface ThinBarProps extends ViewProps {
  /** From 0 to 1. */
  share: number;
  tone: Tone;
}

/** The thin bar under a row's words, coloured from the left. */
export function ThinBar({share, tone, ...viewProps}: ThinBarProps) {
  return (
    <Track {...viewProps}>
      <Filled $tone={tone} style={{width: `${100 * share}%`}} />
    </Track>
  );
}

/** A screen reader hears how far it has come. `percent` is whole. */
export const ProgressBar = ({percent, label}: {percent: number; label: string}) => (
  <ThinBar
    share={percent / 100}
    tone="accent"
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={percent}
  />
);

import React from 'react';
import styled from 'styled-components/native';
import type {Tone} from '../controls';
import {LANDINGS, type Landing} from '../practice/analysis/landings';
import type {LandingCounts} from '../practice/analysis';

export const LANDING_TONES: Record<Landing, Tone> = {
  landed: 'inTune',
  corrected: 'accent',
  stayedOff: 'detail',
};

const Bar = styled.View`
  flex-direction: row;
  gap: 2px;
  height: 8px;
`;

const Part = styled.View<{$tone: Tone}>`
  background-color: ${({theme, $tone}) => theme[$tone]};
`;

/** Only the picture: whoever shows it says the figures. */
export function LandingBar({counts}: {counts: LandingCounts}) {
  return (
    <Bar aria-hidden>
      {LANDINGS.filter(landing => counts[landing] > 0).map(landing => (
        <Part key={landing} $tone={LANDING_TONES[landing]} style={{flex: counts[landing]}} />
      ))}
    </Bar>
  );
}

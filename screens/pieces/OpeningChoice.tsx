import React from 'react';
import styled from 'styled-components/native';
import {Opening} from '../../charts/Opening';
import {Body, Fill, Icon, Touchable} from '../../controls';

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 4px 0;
`;

const GLYPHS = {
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
} as const;

interface OpeningChoiceProps {
  role: keyof typeof GLYPHS;
  label: string;
  opening: readonly number[];
  isChosen: boolean;
  onPress: () => void;
}

/** A piece, or a part of one, in a list to choose from. */
export function OpeningChoice({role, label, opening, isChosen, onPress}: OpeningChoiceProps) {
  return (
    <Line repeats role={role} aria-checked={isChosen} aria-label={label} onPress={onPress}>
      <Icon glyph={GLYPHS[role][isChosen ? 'on' : 'off']} tone="accent" />
      <Fill>
        <Body>{label}</Body>
      </Fill>
      <Opening midis={opening} />
    </Line>
  );
}

import React from 'react';
import styled from 'styled-components/native';
import {Icon, type Glyph} from './Icon';
import {Heading, Strong, type Tone} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export const Outline = styled(Touchable)<{$danger?: boolean; $large?: boolean; $grow?: boolean}>`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  max-width: 100%;
  flex-grow: ${({$grow}) => ($grow ? 1 : 0)};
  padding: ${({$large}) => ($large ? 16 : 6)}px 12px;
  border-width: 2px;
  border-radius: 4px;
  border-color: ${({theme, $danger}) => ($danger ? theme.danger : theme.accent)};
`;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: Glyph;
  danger?: boolean;
  /** For the main action of a screen. */
  large?: boolean;
  /** Shares the spare width of its row. */
  grow?: boolean;
}

export function Button({label, icon, danger, large, grow, ...props}: ButtonProps) {
  const Label = large ? Heading : Strong;
  return (
    <Outline aria-label={label} $danger={danger} $large={large} $grow={grow} {...props}>
      {icon && <Icon glyph={icon} sizeDp={large ? 28 : 22} />}
      <Label $centred>{label}</Label>
    </Outline>
  );
}

const Square = styled(Touchable)`
  align-items: center;
`;

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: Glyph;
  tone?: Tone;
}

export function IconButton({label, icon, tone, ...props}: IconButtonProps) {
  return (
    <Square aria-label={label} {...props}>
      <Icon glyph={icon} sizeDp={26} tone={tone} />
    </Square>
  );
}

import React, {type PropsWithChildren} from 'react';
import type {TextInputProps} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {FONTS, textDp} from '../theme';
import {fieldFrame} from './fieldFrame';
import {Stack} from './layout';
import {Detail, Prose} from './Text';

const Input = styled.TextInput`
  ${fieldFrame}
  min-width: 0;
  font-family: '${FONTS.light}';
  font-size: ${textDp(20)}px;
  color: ${({theme}) => theme.text};
`;

/** `label` names it for screen readers. Wrap it in a Field to show a label too. */
export function TextField({label, ...props}: TextInputProps & {label: string}) {
  const theme = useTheme();
  return (
    <Input
      aria-label={label}
      placeholderTextColor={theme.detail}
      keyboardAppearance={theme.dark ? 'dark' : 'light'}
      {...props}
    />
  );
}

interface FieldProps {
  label: string;
  note?: string;
}

/** Any control with its label above, and its note below. */
export function Field({label, note, children}: PropsWithChildren<FieldProps>) {
  return (
    <Stack $gap={6}>
      <Prose>{label}</Prose>
      {children}
      {note ? <Detail>{note}</Detail> : null}
    </Stack>
  );
}

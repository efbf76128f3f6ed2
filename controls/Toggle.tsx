import React from 'react';
import {Platform, Switch, type ViewStyle} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {Row} from './layout';
import {Detail, Prose} from './Text';
import {Touchable} from './Touchable';

const Caption = styled(Touchable)`
  flex: 1;
`;

/** Phones size their own switch, and React Native pins that of iOS to the top of its row. */
const PLACE = Platform.select<ViewStyle>({web: {height: 26}, default: {alignSelf: 'center'}});

interface ToggleProps {
  label: string;
  note?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The platform's switch. Its caption can be tapped too, which makes the target the whole row. */
export function Toggle({label, note, value, onChange}: ToggleProps) {
  const theme = useTheme();
  const thumbColor = theme.dark ? theme.text : theme.page;
  // react-native-web takes the thumb's colour for "on" from a prop of its own.
  const thumb = {thumbColor, activeThumbColor: thumbColor};
  return (
    <Row>
      <Caption role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
        <Prose>{label}</Prose>
        {note ? <Detail>{note}</Detail> : null}
      </Caption>
      <Switch
        {...thumb}
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{false: theme.detail, true: theme.accent}}
        ios_backgroundColor={theme.detail}
        style={PLACE}
      />
    </Row>
  );
}

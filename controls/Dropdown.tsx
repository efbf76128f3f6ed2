import {Picker} from '@react-native-picker/picker';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {Button} from './Button';
import type {ChoiceProps} from './Choice';
import {Dialog} from './Dialog';
import {fieldFrame} from './fieldFrame';
import {Icon} from './Icon';
import {Prose} from './Text';
import {Touchable} from './Touchable';

const Face = styled.View<{$focused: boolean}>`
  ${fieldFrame}
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  padding-right: 4px;
  border-color: ${({theme, $focused}) => ($focused ? theme.text : theme.line)};
`;

/** The platform's own picker behind a themed face. */
export function Dropdown<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const {t} = useTranslation();
  const theme = useTheme();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  const chosenLabel = options.find(option => option.value === value)?.label;
  const items = options.map(option => <Picker.Item key={option.value} {...option} />);
  const face = (
    <Face aria-hidden $focused={open}>
      <Prose numberOfLines={2}>{chosenLabel}</Prose>
      <Icon glyph="menu-down" />
    </Face>
  );

  // iOS draws its picker as a tall wheel, which needs a dialog to stand in.
  if (Platform.OS === 'ios') {
    return (
      <View>
        <Touchable aria-label={label} aria-valuetext={chosenLabel} onPress={() => setOpen(true)}>
          {face}
        </Touchable>
        {open && (
          <Dialog title={label} onClose={close}>
            <Picker
              selectedValue={value}
              onValueChange={picked => onChange(picked)}
              itemStyle={{color: theme.text}}
            >
              {items}
            </Picker>
            <Button label={t('common.done')} onPress={close} />
          </Dialog>
        )}
      </View>
    );
  }
  return (
    <View>
      {face}
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={picked => onChange(picked)}
        onFocus={() => setOpen(true)}
        onBlur={close}
        style={styles.unseen}
      >
        {items}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips what is wholly transparent.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    fontSize: 20,
  },
});

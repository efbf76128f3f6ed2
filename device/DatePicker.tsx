import DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import type {DatePickerProps} from './types';

/** Shown while mounted: a calendar in place on iOS, and a dialog on Android. */
export function DatePicker(props: DatePickerProps) {
  // Android reopens its dialog, losing the chosen day, whenever a handler's identity changes.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  const pick = useCallback((_event: unknown, date: Date) => latest.current.onPick(date), []);
  const cancel = useCallback(() => latest.current.onCancel(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accessibilityLabel={props.label}
      value={props.value}
      minimumDate={props.minimumDate}
      locale={props.locale}
      themeVariant={props.dark ? 'dark' : 'light'}
      onValueChange={pick}
      onDismiss={cancel}
    />
  );
}

import {isValid} from 'date-fns/isValid';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {useRef, type ChangeEvent, type CSSProperties, type KeyboardEvent} from 'react';
import type {DatePickerProps} from './types';

const asInputValue = (date: Date) => lightFormat(date, 'yyyy-MM-dd');

const inputStyle = (dark: boolean): CSSProperties => ({
  colorScheme: dark ? 'dark' : 'light',
  boxSizing: 'border-box',
  minHeight: 48,
  padding: '0 12px',
  fontFamily: 'IntonationSans-Regular, sans-serif',
  fontSize: 18,
});

/**
 * The browser's date field. A day chosen in its calendar is picked at once. A typed one is picked
 * on Enter or on leaving the field, since every keystroke on the way is a valid date too.
 */
export function DatePicker(props: DatePickerProps) {
  const typed = useRef(false);

  function pick(input: HTMLInputElement) {
    const date = parseISO(input.value);
    if (isValid(date)) {
      props.onPick(date);
    }
  }

  function onKeyDown(event: KeyboardEvent<HTMLInputElement>) {
    if (event.key === 'Enter') {
      pick(event.currentTarget);
    } else if (event.key === 'Escape') {
      props.onCancel();
    } else {
      typed.current = true;
    }
  }

  function onChange(event: ChangeEvent<HTMLInputElement>) {
    if (!typed.current) {
      pick(event.currentTarget);
    }
  }

  return (
    <input
      type="date"
      autoFocus
      aria-label={props.label}
      lang={props.locale}
      defaultValue={asInputValue(props.value)}
      min={asInputValue(props.minimumDate)}
      style={inputStyle(props.dark)}
      onKeyDown={onKeyDown}
      onChange={onChange}
      onBlur={event => typed.current && pick(event.currentTarget)}
    />
  );
}

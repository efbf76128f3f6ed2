import {addMonths} from 'date-fns/addMonths';
import React, {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Button, Stack, Toggle} from '../../controls';
import {DatePicker} from '../../device/DatePicker';
import {useWords} from '../../format/useWords';
import {deadlineOn, lastDayOf} from '../../practice/goals/goalDeadline';
import type {GoalFormErrors} from '../../practice/goals/goalForm';
import {dateOfDay} from '../../practice/calendar/localDay';
import {useAppSelector} from '../../store';
import {FieldError} from './FieldError';

interface DeadlineFieldProps {
  deadline: string | null;
  error: GoalFormErrors['deadline'];
  onChange: (deadline: string | null) => void;
  /** The calendar has opened in place, perhaps out of view. */
  onCalendarShown: () => void;
}

export function DeadlineField({deadline, error, onChange, onCalendarShown}: DeadlineFieldProps) {
  const {t, day, language} = useWords();
  const {dark} = useTheme();
  const [picking, setPicking] = useState(false);
  const localDay = useAppSelector(({app}) => app.today);
  const today = useMemo(() => dateOfDay(localDay), [localDay]);

  function pick(date: Date | null) {
    setPicking(false);
    onChange(date && deadlineOn(date));
  }

  return (
    <Stack $gap={6}>
      <Toggle
        label={t('goals.form.deadline')}
        value={deadline !== null}
        onChange={on => pick(on ? addMonths(today, 1) : null)}
      />
      {deadline && (
        <Button
          label={t('goals.form.changeLastDay', {day: day(lastDayOf(deadline), true)})}
          icon="calendar-outline"
          aria-expanded={picking}
          onPress={() => setPicking(!picking)}
        />
      )}
      {deadline && picking && (
        <View onLayout={onCalendarShown}>
          <DatePicker
            label={t('goals.form.lastDay')}
            value={error ? today : dateOfDay(lastDayOf(deadline))}
            minimumDate={today}
            dark={dark}
            locale={language}
            onPick={pick}
            onCancel={() => setPicking(false)}
          />
        </View>
      )}
      <FieldError message={error && t(`goals.form.errors.${error}`)} />
    </Stack>
  );
}

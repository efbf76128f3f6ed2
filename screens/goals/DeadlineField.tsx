import {addMonths} from 'date-fns/addMonths';
import {startOfToday} from 'date-fns/startOfToday';
import React, {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Button, Detail, Stack} from '../../controls';
import {Toggle} from '../../controls/Toggle';
import {DatePicker} from '../../device/DatePicker';
import {useWords} from '../../format/useWords';
import {deadlineOn, lastDayOf} from '../../practice/goalDeadline';
import type {GoalFormErrors} from '../../practice/goalForm';
import {dateOfDay} from '../../practice/localDay';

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
  const today = useMemo(startOfToday, []);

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
      {error && (
        <Detail role="alert" $tone="danger">
          {t(`goals.form.errors.${error}`)}
        </Detail>
      )}
    </Stack>
  );
}

import React from 'react';
import {Choice, Field, TextField} from '../../controls';
import {useWords} from '../../format/useWords';
import {GOAL_METRICS, type GoalMetric} from '../../practice/goals/goal';
import {TARGET_LIMITS, type GoalDraft, type GoalFormErrors} from '../../practice/goals/goalForm';
import {FieldError} from './FieldError';
import {exactly} from './goalWords';

const EXAMPLE_TARGETS: Record<GoalMetric, number> = {
  accuracy: 80,
  meanAbsCents: 7.5,
  weeklyMinutes: 120,
};

interface TargetFieldsProps {
  draft: GoalDraft;
  error: GoalFormErrors['target'];
  onChange: (fields: Partial<GoalDraft>) => void;
}

export function TargetFields({draft: {metric, target}, error, onChange}: TargetFieldsProps) {
  const words = useWords();
  const {t} = words;
  const label = t(`goals.form.target.${metric}`);
  const example = exactly(EXAMPLE_TARGETS[metric], words);
  const {min, max} = TARGET_LIMITS[metric];
  return (
    <>
      <Choice
        label={t('goals.form.metric')}
        options={GOAL_METRICS.map(value => ({value, label: t(`goals.form.metrics.${value}`)}))}
        value={metric}
        onChange={chosen => onChange({metric: chosen})}
      />
      <Field label={label} note={error ? undefined : t(`goals.form.metWhen.${metric}`)}>
        <TextField
          label={label}
          placeholder={t('goals.form.example', {value: example})}
          inputMode="decimal"
          returnKeyType="done"
          disableFullscreenUI
          value={target}
          onChangeText={typed => onChange({target: typed})}
        />
        <FieldError
          message={
            error &&
            t(`goals.form.errors.${error}`, {
              example,
              min: exactly(min, words),
              max: exactly(max, words),
            })
          }
        />
      </Field>
    </>
  );
}

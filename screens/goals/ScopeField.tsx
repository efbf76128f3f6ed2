import {range} from 'd3-array';
import React from 'react';
import styled from 'styled-components/native';
import {Detail, Dropdown, Field, Row, Stack, Toggle} from '../../controls';
import {useWords} from '../../format/useWords';
import {HIGHEST_MIDI, LOWEST_MIDI} from '../../pitch';
import {MIN_SCOPED_NOTES, type NoteScope} from '../../practice/goals/goal';
import type {GoalFormErrors} from '../../practice/goals/goalForm';
import {FieldError} from './FieldError';

/** A5 to E6: third and fourth position on the E string. */
const FIRST_SCOPE: NoteScope = {minMidi: 81, maxMidi: 88};

const ENDS = [
  {end: 'minMidi', name: 'lowest'},
  {end: 'maxMidi', name: 'highest'},
] as const;

const Half = styled.View`
  flex: 1 1 auto;
  min-width: 45%;
`;

interface ScopeFieldProps {
  scope: NoteScope | null;
  error: GoalFormErrors['noteScope'];
  onChange: (scope: NoteScope | null) => void;
}

export function ScopeField({scope, error, onChange}: ScopeFieldProps) {
  const {t, noteName} = useWords();
  const notes = range(LOWEST_MIDI, HIGHEST_MIDI + 1).map(midi => ({
    value: String(midi),
    label: noteName(midi),
  }));
  return (
    <Stack $gap={6}>
      <Toggle
        label={t('goals.form.scope')}
        value={scope !== null}
        onChange={on => onChange(on ? FIRST_SCOPE : null)}
      />
      {scope && (
        <>
          <Row $wrap>
            {ENDS.map(({end, name}) => (
              <Half key={end}>
                <Field label={t(`goals.form.${name}`)}>
                  <Dropdown
                    label={t(`goals.form.${name}`)}
                    options={notes}
                    value={String(scope[end])}
                    onChange={midi => onChange({...scope, [end]: Number(midi)})}
                  />
                </Field>
              </Half>
            ))}
          </Row>
          <Detail>{t('goals.form.scopeNote', {needed: MIN_SCOPED_NOTES})}</Detail>
        </>
      )}
      <FieldError message={error && t(`goals.form.errors.${error}`)} />
    </Stack>
  );
}

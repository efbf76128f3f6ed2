import React from 'react';
import {Choice, Dropdown, Field, Section, Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import {LANGUAGE_NAMES} from '../../locales/languages';
import {LANGUAGES, NOTE_NAMINGS, SPELLINGS} from '../../practice/sessions/settings';
import {useSetting} from './useSetting';

/** F♯ or G♭ */
const EXAMPLE_MIDI = 66;

export function WordingSettings() {
  const {t, pitchName} = useWords();
  const language = useSetting('language');
  const noteNaming = useSetting('noteNaming');
  const spelling = useSetting('spelling');
  return (
    <Section title={t('settings.wording')}>
      <Stack $gap={16}>
        <Field label={t('settings.language.label')}>
          <Dropdown
            {...language}
            label={t('settings.language.label')}
            options={[
              {value: 'system', label: t('settings.language.system')},
              ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
            ]}
          />
        </Field>
        <Field label={t('settings.noteNaming.label')}>
          <Dropdown
            {...noteNaming}
            label={t('settings.noteNaming.label')}
            options={(['language', ...NOTE_NAMINGS] as const).map(value => ({
              value,
              label: t(`settings.noteNaming.${value}`),
            }))}
          />
        </Field>
        <Field label={t('settings.spelling.label')}>
          <Choice
            {...spelling}
            label={t('settings.spelling.label')}
            options={SPELLINGS.map(value => ({
              value,
              label: t(`settings.spelling.${value}`, {note: pitchName(EXAMPLE_MIDI, value)}),
            }))}
          />
        </Field>
      </Stack>
    </Section>
  );
}

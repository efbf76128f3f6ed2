import React from 'react';
import {Choice, Field, MessageBox, NumberSlider, Prose, Section, Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import {OPEN_STRING_MIDIS} from '../../pitch';
import {A4_HZ, TOLERANCE_CENTS} from '../../practice/sessions/settings';
import {TEMPERAMENTS} from '../../practice/music/temperament';
import {useAppSelector} from '../../store';
import {useSetting} from './useSetting';

const [, , A_STRING_MIDI] = OPEN_STRING_MIDIS;

export function ScoringSettings() {
  const {t, hertz, noteName} = useWords();
  const tolerance = useSetting('toleranceCents');
  const reference = useSetting('a4Hz');
  const temperament = useSetting('temperament');
  const inSession = useAppSelector(({live}) => live.session !== null);
  const note = noteName(A_STRING_MIDI);
  return (
    <Section
      title={t('settings.scoring.title')}
      help={[
        t('settings.scoring.cent'),
        t('settings.help.temperament.text'),
        t('settings.scoring.snapshot'),
      ]}
    >
      <Stack $gap={20}>
        <NumberSlider
          {...tolerance}
          label={t('settings.tolerance.label')}
          format={cents => t('settings.tolerance.value', {cents})}
          limits={TOLERANCE_CENTS}
          lowerLabel={t('settings.tolerance.lower')}
          raiseLabel={t('settings.tolerance.raise')}
          note={t('settings.tolerance.advice')}
        />
        <NumberSlider
          {...reference}
          label={t('settings.reference.label', {note})}
          format={hz => t('settings.reference.value', {hz: hertz(hz)})}
          limits={A4_HZ}
          lowerLabel={t('settings.reference.lower', {note})}
          raiseLabel={t('settings.reference.raise', {note})}
          note={t('settings.reference.advice')}
        />
        <Field label={t('settings.temperament.label')}>
          <Choice
            {...temperament}
            label={t('settings.temperament.label')}
            options={TEMPERAMENTS.map(value => ({
              value,
              label: t(`settings.temperament.${value}`),
            }))}
          />
        </Field>
        {inSession && (
          <MessageBox>
            <Prose>{t('settings.scoring.snapshot')}</Prose>
          </MessageBox>
        )}
      </Stack>
    </Section>
  );
}

import React from 'react';
import {MessageBox, Prose, Section, Stack} from '../../controls';
import {NumberSlider} from '../../controls/NumberSlider';
import {useWords} from '../../format/useWords';
import {OPEN_STRING_MIDIS} from '../../practice/intonation';
import {A4_HZ, TOLERANCE_CENTS} from '../../practice/settings';
import {useAppSelector} from '../../store';
import {useSetting} from './useSetting';

const [, , A_STRING_MIDI] = OPEN_STRING_MIDIS;

export function ScoringSettings() {
  const {t, hertz, noteName} = useWords();
  const tolerance = useSetting('toleranceCents');
  const reference = useSetting('a4Hz');
  const inSession = useAppSelector(({live}) => live.session !== null);
  const note = noteName(A_STRING_MIDI);
  return (
    <Section
      title={t('settings.scoring.title')}
      help={[t('settings.scoring.cent'), t('settings.scoring.snapshot')]}
    >
      <Stack $gap={20}>
        <NumberSlider
          {...tolerance}
          label={t('settings.tolerance.label')}
          shown={t('settings.tolerance.value', {cents: tolerance.value})}
          limits={TOLERANCE_CENTS}
          lowerLabel={t('settings.tolerance.lower')}
          raiseLabel={t('settings.tolerance.raise')}
          note={t('settings.tolerance.advice')}
        />
        <NumberSlider
          {...reference}
          label={t('settings.reference.label', {note})}
          shown={t('settings.reference.value', {hz: hertz(reference.value)})}
          limits={A4_HZ}
          lowerLabel={t('settings.reference.lower', {note})}
          raiseLabel={t('settings.reference.raise', {note})}
          note={t('settings.reference.advice')}
        />
        {inSession && (
          <MessageBox>
            <Prose>{t('settings.scoring.snapshot')}</Prose>
          </MessageBox>
        )}
      </Stack>
    </Section>
  );
}

import React from 'react';
import {Prose, Section, Stack, Strong} from '../../controls';
import {useWords} from '../../format/useWords';
import {OPEN_STRING_MIDIS} from '../../pitch';

const TOPICS = ['doubleStops', 'temperament', 'wrongNotes', 'vibrato', 'octaves'] as const;

export function Help() {
  const {t, noteName} = useWords();
  const [g, d, a, e] = OPEN_STRING_MIDIS.map(midi => noteName(midi));
  return (
    <Section title={t('settings.help.title')}>
      <Stack $gap={12}>
        {TOPICS.map(topic => (
          <Stack key={topic} $gap={2}>
            <Strong role="heading" aria-level={3}>
              {t(`settings.help.${topic}.title`)}
            </Strong>
            <Prose $tone="detail">{t(`settings.help.${topic}.text`, {g, d, a, e})}</Prose>
          </Stack>
        ))}
      </Stack>
    </Section>
  );
}

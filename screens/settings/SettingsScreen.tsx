import React from 'react';
import {View} from 'react-native';
import {Choice, Field, Rule, ScrollColumn, Section, Toggle} from '../../controls';
import {useWords} from '../../format/useWords';
import {THEMES} from '../../practice/sessions/settings';
import {Screen} from '../shell/Screen';
import {BackupSection} from './BackupSection';
import {DeleteAllData} from './DeleteAllData';
import {Help} from './Help';
import {ScoringSettings} from './ScoringSettings';
import {useScrollToBackup} from './useScrollToBackup';
import {useSetting} from './useSetting';
import {WordingSettings} from './WordingSettings';

export function SettingsScreen() {
  const {t} = useWords();
  const theme = useSetting('theme');
  const keepAwake = useSetting('keepAwake');
  const {scroller, onBackupLayout} = useScrollToBackup();
  return (
    <Screen title={t('screens.Settings')}>
      <ScrollColumn ref={scroller}>
        <ScoringSettings />
        <Rule />
        <WordingSettings />
        <Rule />
        <Section title={t('settings.display')}>
          <Field label={t('settings.theme.label')}>
            <Choice
              {...theme}
              label={t('settings.theme.label')}
              options={THEMES.map(value => ({value, label: t(`settings.theme.${value}`)}))}
            />
          </Field>
          <Toggle
            {...keepAwake}
            label={t('settings.keepAwake.label')}
            note={t('settings.keepAwake.note')}
          />
        </Section>
        <Rule />
        <View onLayout={onBackupLayout}>
          <BackupSection />
        </View>
        <Rule />
        <DeleteAllData />
        <Rule />
        <Help />
      </ScrollColumn>
    </Screen>
  );
}

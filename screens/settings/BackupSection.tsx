import {useFocusEffect} from '@react-navigation/native';
import React, {useCallback} from 'react';
import {Button, Detail, MessageBox, Prose, Row, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import {localDayOf} from '../../practice/calendar/localDay';
import {
  dismissBackupOutcome,
  openBackup,
  saveBackup,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {useAnnouncement} from '../shell/announce';
import {BackupDialog} from './BackupDialog';

/** How the last save or restore ended. It is said until the player leaves the screen. */
function Outcome() {
  const {t, number} = useWords();
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => () => dispatch(dismissBackupOutcome()), [dispatch]));
  const outcome = useAppSelector(({backup}) => backup.outcome);
  const added = outcome?.added;
  const sentences = outcome && [
    t(`backup.outcome.${outcome.kind}`),
    ...(added
      ? [t('backup.added', {sessions: number(added.sessionCount), goals: number(added.goalCount)})]
      : []),
  ];
  useAnnouncement(sentences?.join(' '));
  const isGood = outcome?.kind === 'saved' || outcome?.kind === 'restored';
  return (
    sentences && (
      <MessageBox role="alert" $tone={isGood ? 'inTune' : 'danger'}>
        {sentences.map(sentence => (
          <Prose key={sentence}>{sentence}</Prose>
        ))}
      </MessageBox>
    )
  );
}

export function BackupSection() {
  const {t, day} = useWords();
  const dispatch = useAppDispatch();
  const lastAt = useAppSelector(({settings}) => settings.lastBackupAt);
  const inSession = useAppSelector(({live}) => live.session !== null);
  const isBusy = useAppSelector(({backup}) => backup.step === 'handingOver');

  return (
    <Section title={t('backup.title')} help={[t('backup.help.file'), t('backup.help.merge')]}>
      <Prose $tone="detail">
        {lastAt
          ? t('backup.last', {day: day(localDayOf(new Date(lastAt)), true)})
          : t('backup.never')}
      </Prose>
      <Outcome />
      <Row $wrap>
        <Button
          grow
          label={t('backup.save')}
          icon="tray-arrow-up"
          disabled={inSession || isBusy}
          onPress={() => dispatch(saveBackup())}
        />
        <Button
          grow
          label={t('backup.open')}
          icon="tray-arrow-down"
          disabled={inSession || isBusy}
          onPress={() => dispatch(openBackup())}
        />
      </Row>
      {inSession && <Detail>{t('backup.inSession')}</Detail>}
      {isBusy && <Detail>{t('backup.step.saving')}</Detail>}
      <BackupDialog />
    </Section>
  );
}

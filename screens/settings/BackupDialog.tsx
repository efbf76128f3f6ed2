import React from 'react';
import {Body, Button, Detail, Dialog, ProgressBar, Row, Stack} from '../../controls';
import {Overlay} from '../../device/Overlay';
import {useWords} from '../../format/useWords';
import {localDayOf} from '../../practice/calendar/localDay';
import {cancelBackup, restoreBackup, useAppDispatch, useAppSelector} from '../../store';
import type {PickedBackup} from '../../store/slices/backup';

function Progress({label}: {label: string}) {
  const {t, percent: inWords} = useWords();
  const percent = useAppSelector(({backup}) => backup.percent);
  return (
    <Stack>
      <ProgressBar percent={percent} label={label} />
      <Body>{inWords(percent, 0)}</Body>
      <Detail>{t('backup.keepOpen')}</Detail>
    </Stack>
  );
}

function Contents({savedAt, sessionCount, newSessionCount, goalCount, days}: PickedBackup) {
  const {t, day, number} = useWords();
  return (
    <Stack $gap={2}>
      <Body>{t('backup.contents.savedOn', {day: day(localDayOf(new Date(savedAt)), true)})}</Body>
      <Body>{t('backup.contents.sessions', {sessions: number(sessionCount)})}</Body>
      {days && (
        <Detail>
          {[...new Set([days.first, days.last])].map(one => day(one, true)).join(' – ')}
        </Detail>
      )}
      <Body>{t('backup.contents.new', {sessions: number(newSessionCount)})}</Body>
      <Body>{t('backup.contents.goals', {goals: number(goalCount)})}</Body>
    </Stack>
  );
}

/** One dialog for all steps. It is taken down while the system asks where to save the file. */
export function BackupDialog() {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const step = useAppSelector(({backup}) => backup.step);
  const contents = useAppSelector(({backup}) => backup.contents);
  if (step === 'idle' || step === 'handingOver') {
    return null;
  }
  const title = t(`backup.step.${step}`);
  const cancel = () => dispatch(cancelBackup());
  const isConfirming = step === 'confirming' && contents;
  return (
    <Dialog title={title} onClose={cancel} host={Overlay}>
      {isConfirming ? <Contents {...contents} /> : <Progress label={title} />}
      <Row $wrap>
        <Button grow label={t('common.cancel')} onPress={cancel} />
        {isConfirming && (
          <Button
            grow
            label={t('backup.restore')}
            icon="tray-arrow-down"
            onPress={() => dispatch(restoreBackup())}
          />
        )}
      </Row>
      {isConfirming && <Detail>{t('backup.help.merge')}</Detail>}
    </Dialog>
  );
}

import React, {useState, type PropsWithChildren} from 'react';
import {Button, ConfirmDialog, Row, Stack, Toggle} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Session} from '../../practice/sessions/session';
import {deleteSession, leaveOut, useAppDispatch} from '../../store';
import {mainScreen, openScreen} from '../shell/routes';

export function Actions({session, children}: PropsWithChildren<{session: Session}>) {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const [confirming, setConfirming] = useState(false);

  function remove() {
    setConfirming(false);
    // Back to the list or chart that led here. After Stop there is none.
    const origin = mainScreen();
    openScreen(origin === 'Live' ? 'History' : origin);
    dispatch(deleteSession(session.id));
  }

  return (
    <Stack $gap={12} testID="summary-actions">
      <Toggle
        label={t('summary.leaveOut.label')}
        note={t('summary.leaveOut.note')}
        value={session.leftOut}
        onChange={leftOut => dispatch(leaveOut(session.id, leftOut))}
      />
      {children}
      <Row $wrap>
        <Button
          grow
          label={t('screens.History')}
          icon="history"
          onPress={() => openScreen('History')}
        />
        <Button
          grow
          danger
          label={t('common.delete')}
          icon="delete-outline"
          onPress={() => setConfirming(true)}
        />
      </Row>
      {confirming && (
        <ConfirmDialog
          title={t('summary.deleteTitle')}
          message={t('summary.deleteMessage')}
          confirmLabel={t('common.delete')}
          icon="delete-outline"
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </Stack>
  );
}

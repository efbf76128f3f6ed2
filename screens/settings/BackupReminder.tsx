import React from 'react';
import {Column, Detail, Icon, Row, Touchable} from '../../controls';
import {useWords} from '../../format/useWords';
import {selectIsBackupDue, useAppSelector} from '../../store';
import {openBackupSettings} from '../shell/routes';

/** One quiet line that leads to the backup's buttons. */
export function BackupReminder() {
  const label = useWords().t('backup.reminder');
  return (
    useAppSelector(selectIsBackupDue) && (
      <Column>
        <Touchable aria-label={label} onPress={openBackupSettings}>
          <Row>
            <Icon glyph="tray-arrow-up" sizeDp={20} tone="detail" />
            <Detail>{label}</Detail>
            <Icon glyph="chevron-right" sizeDp={20} tone="detail" />
          </Row>
        </Touchable>
      </Column>
    )
  );
}

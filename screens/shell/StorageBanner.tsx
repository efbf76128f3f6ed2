import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Column, Detail, IconButton, MessageBox} from '../../controls';
import {
  dismissStorageNotice,
  retryStorage,
  selectStorageNotice,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {useAnnouncement} from './announce';

const Box = styled(MessageBox)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  margin-top: 8px;
  padding: 4px 0 4px 12px;
`;

/** Says what could not be read or saved. */
export function StorageBanner() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectStorageNotice);
  const mayPass = useAppSelector(({app}) => problem === 'unsaved' || app.hasUnread);
  useAnnouncement(problem && t(`notices.${problem}`));
  if (!problem) {
    return null;
  }
  return (
    <Column>
      <Box role="alert" $tone="danger">
        <Detail $tone="text">{t(`notices.${problem}`)}</Detail>
        {mayPass && (
          <IconButton
            label={t('common.tryAgain')}
            icon="refresh"
            onPress={() => dispatch(retryStorage())}
          />
        )}
        <IconButton
          label={t('notices.dismiss')}
          icon="close"
          onPress={() => dispatch(dismissStorageNotice(problem))}
        />
      </Box>
    </Column>
  );
}

import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Column, Detail, IconButton, MessageBox} from '../../controls';
import {save, useAppDispatch, useAppSelector} from '../../store';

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
  const problem = useAppSelector(({app}) =>
    app.unsaved && (app.storageProblem ?? 'damaged') === 'damaged' ? 'unsaved' : app.storageProblem,
  );
  const [dismissed, setDismissed] = useState<typeof problem>(null);
  if (!problem || problem === dismissed) {
    return null;
  }
  return (
    <Column>
      <Box role="alert" $tone="danger">
        <Detail $tone="text">{t(`notices.${problem}`)}</Detail>
        {problem === 'unsaved' && (
          <IconButton
            label={t('common.tryAgain')}
            icon="refresh"
            onPress={() => dispatch(save())}
          />
        )}
        <IconButton
          label={t('notices.dismiss')}
          icon="close"
          onPress={() => setDismissed(problem)}
        />
      </Box>
    </Column>
  );
}

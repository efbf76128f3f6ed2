import React, {useMemo, useState} from 'react';
import {Button, Detail, Dialog, MessageBox, Row, Toggle} from '../../controls';
import {periodTextOf} from '../../format/periodText';
import {useWords} from '../../format/useWords';
import type {Trends} from '../../practice/trends';
import type {NoteReport} from '../../practice/trends/noteReport';
import {selectPendingDigests, selectPieces, useAppSelector} from '../../store';
import {useShareText} from './useShareText';

interface SharePeriodProps {
  trends: Trends;
  /** Null while it is being made. */
  report: NoteReport | null;
  onClose: () => void;
}

/** Shows what would be sent, once that is whole. The player's own names are off each time that it opens. */
export function SharePeriod({trends, report, onClose}: SharePeriodProps) {
  const words = useWords();
  const {t} = words;
  const pieces = useAppSelector(selectPieces);
  const isWhole = useAppSelector(state => selectPendingDigests(state) === 0);
  const [withNames, setWithNames] = useState(false);
  const text = useMemo(() => {
    const shared = withNames ? pieces : pieces.map(piece => ({...piece, name: ''}));
    return report && isWhole ? periodTextOf(trends, report, shared, words) : '';
  }, [trends, report, isWhole, pieces, withNames, words]);
  const share = useShareText(() => text);
  return (
    <Dialog title={t('trends.share.title')} onClose={onClose}>
      {pieces.some(({name}) => name !== '') && (
        <Toggle
          label={t('trends.share.names')}
          note={t('trends.share.namesNote')}
          value={withNames}
          onChange={setWithNames}
        />
      )}
      <Row $wrap>
        <Button grow label={t('common.cancel')} onPress={onClose} />
        {/* iOS shows the sheet over the dialog, which must stay until the sheet has gone. */}
        <Button
          grow
          label={t('summary.share')}
          icon="share-variant"
          disabled={text === ''}
          onPress={() => share().then(onClose)}
        />
      </Row>
      <MessageBox $tone="detail">
        <Detail $tone="text" testID="period-text">
          {text || t('trends.share.notReady')}
        </Detail>
      </MessageBox>
    </Dialog>
  );
}

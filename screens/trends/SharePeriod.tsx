import React, {useMemo, useState} from 'react';
import {Button, Detail, Dialog, MessageBox, Row, Toggle} from '../../controls';
import {periodTextOf} from '../../format/periodText';
import {useWords} from '../../format/useWords';
import type {Trends} from '../../practice/trends';
import {noteReportFor} from './noteReportFor';
import {useShareText} from './useShareText';

/** Shows what would be sent. Labels are off each time that it opens. */
function ShareDialog({trends, onClose}: {trends: Trends; onClose: () => void}) {
  const words = useWords();
  const {t} = words;
  const [withLabels, setWithLabels] = useState(false);
  const report = noteReportFor(trends);
  const text = useMemo(
    () => periodTextOf(trends, report, withLabels, words),
    [trends, report, withLabels, words],
  );
  const share = useShareText(() => text);
  return (
    <Dialog title={t('trends.share.title')} onClose={onClose}>
      {trends.dated.some(({session}) => session.label !== '') && (
        <Toggle
          label={t('trends.share.labels')}
          note={t('trends.share.labelsNote')}
          value={withLabels}
          onChange={setWithLabels}
        />
      )}
      <Row $wrap>
        <Button grow label={t('common.cancel')} onPress={onClose} />
        {/* iOS shows the sheet over the dialog, which must stay until the sheet has gone. */}
        <Button
          grow
          label={t('summary.share')}
          icon="share-variant"
          onPress={() => share().then(onClose)}
        />
      </Row>
      <MessageBox $tone="detail">
        <Detail $tone="text" testID="period-text">
          {text}
        </Detail>
      </MessageBox>
    </Dialog>
  );
}

export function SharePeriod({trends}: {trends: Trends}) {
  const {t} = useWords();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label={t('trends.share.title')} icon="share-variant" onPress={() => setOpen(true)} />
      {isOpen && <ShareDialog trends={trends} onClose={() => setOpen(false)} />}
    </>
  );
}

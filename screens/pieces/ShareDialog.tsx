import React, {useMemo, useState} from 'react';
import {Button, Detail, Dialog, MessageBox, Row, Toggle} from '../../controls';
import {Overlay} from '../../device/Overlay';
import {withoutNames} from '../../format/pieces';
import {useWords} from '../../format/useWords';
import type {Piece} from '../../practice/pieces';
import {selectPieces, useAppSelector} from '../../store';
import {useShareText} from '../shell/useShareText';

interface ShareDialogProps {
  title: string;
  /** Gives '' until the text is whole. */
  textOf: (pieces: readonly Piece[]) => string;
  onClose: () => void;
}

/** Shows what would be sent. The player's own names for pieces are off each time that it opens. */
export function ShareDialog({title, textOf, onClose}: ShareDialogProps) {
  const {t} = useWords();
  const pieces = useAppSelector(selectPieces);
  const [withNames, setWithNames] = useState(false);
  const text = useMemo(
    () => textOf(withNames ? pieces : withoutNames(pieces)),
    [textOf, pieces, withNames],
  );
  const share = useShareText(() => text);

  /** On iOS the overlay would cover the system's sheet. */
  function closeAndShare() {
    onClose();
    share();
  }

  return (
    <Dialog title={title} onClose={onClose} host={Overlay}>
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
        <Button
          grow
          label={t('summary.share')}
          icon="share-variant"
          disabled={text === ''}
          onPress={closeAndShare}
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

import React, {useCallback} from 'react';
import {periodTextOf} from '../../format/periodText';
import {useWords} from '../../format/useWords';
import type {Piece} from '../../practice/pieces';
import type {Trends} from '../../practice/trends';
import type {NoteReport} from '../../practice/trends/noteReport';
import {selectPendingDigests, useAppSelector} from '../../store';
import {ShareDialog} from '../pieces/ShareDialog';

interface SharePeriodProps {
  trends: Trends;
  /** Null while it is being made. */
  report: NoteReport | null;
  onClose: () => void;
}

/** Nothing can be sent until every session has been analysed. */
export function SharePeriod({trends, report, onClose}: SharePeriodProps) {
  const words = useWords();
  const isWhole = useAppSelector(state => selectPendingDigests(state) === 0);
  const textOf = useCallback(
    (pieces: readonly Piece[]) =>
      report && isWhole ? periodTextOf(trends, report, pieces, words) : '',
    [trends, report, isWhole, words],
  );
  return <ShareDialog title={words.t('trends.share.title')} {...{textOf, onClose}} />;
}

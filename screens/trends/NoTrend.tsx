import {max} from 'd3-array';
import React from 'react';
import {Button, EmptyState} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Range} from '../../practice/history/range';
import type {Session} from '../../practice/sessions/session';
import {openScreen} from '../shell/routes';

interface NoTrendProps {
  /** Those of the chosen piece, in any period. */
  sessions: Session[];
  /** The shortest period that holds a trend of them, if any does. */
  longerRange: Range | undefined;
  onRange: (range: Range) => void;
  /** Given if a piece is chosen, and all pieces together would have a trend. */
  onAllPieces?: () => void;
}

/** Says why there is no trend, and offers the smallest step that leads to one. */
export function NoTrend({sessions, longerRange, onRange, onAllPieces}: NoTrendProps) {
  const {t, day} = useWords();
  if (longerRange !== undefined) {
    const lastDay = max(sessions, session => session.localDay) ?? 0;
    return (
      <EmptyState
        icon="chart-line"
        title={t('trends.tooFew.inPeriod')}
        message={t('trends.tooFew.lastPlayed', {day: day(lastDay)})}
      >
        <Button label={t('trends.tooFew.longer')} onPress={() => onRange(longerRange)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="chart-line" title={t('trends.tooFew.title')}>
      {onAllPieces ? (
        <Button label={t('trends.piece.all')} onPress={onAllPieces} />
      ) : (
        <Button label={t('common.toLive')} icon="violin" onPress={() => openScreen('Live')} />
      )}
    </EmptyState>
  );
}

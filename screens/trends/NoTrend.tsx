import React from 'react';
import {Button, EmptyState} from '../../controls';
import {useWords} from '../../format/useWords';
import type {LocalDay} from '../../practice/calendar/localDay';
import type {Range} from '../../practice/history/range';
import {openScreen} from '../shell/routes';

interface NoTrendProps {
  /** When the chosen piece was last played, if ever. */
  lastDay: LocalDay | undefined;
  /** The shortest period that holds a trend of it, if any does. */
  longerRange: Range | undefined;
  onRange: (range: Range) => void;
  /** Given if a piece is chosen, and all pieces together would have a trend. */
  onAllPieces?: () => void;
}

/** Says why there is no trend, and offers the smallest step that leads to one. */
export function NoTrend({lastDay, longerRange, onRange, onAllPieces}: NoTrendProps) {
  const {t, day} = useWords();
  if (longerRange !== undefined && lastDay !== undefined) {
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

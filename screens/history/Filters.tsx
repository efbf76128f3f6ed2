import React, {type PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Choice, Dropdown, Row} from '../../controls';
import {useWords} from '../../format/useWords';
import {RANGES, type Range} from '../../practice/history/range';
import {useHasLargeText} from './useHasLargeText';

// Side by side on a wide screen, which in landscape leaves the page some height.
const Half = styled.View<{$isNarrow?: boolean}>`
  flex: 1 1 ${({$isNarrow}) => ($isNarrow ? 'auto' : '300px')};
  min-width: 0;
`;

/** A phone on its side. */
const LOW_WINDOW_DP = 450;

interface FiltersProps {
  range: Range;
  onRange: (range: Range) => void;
}

/** The header tools of History and Trends: the screen's own controls, then the range of days. */
export function Filters({range, onRange, children}: PropsWithChildren<FiltersProps>) {
  const {t} = useWords();
  const isLow = useWindowDimensions().height < LOW_WINDOW_DP;
  // Four buttons would take a row of their own, or two in large text, and leave the page little height.
  const RangePicker = useHasLargeText() || isLow ? Dropdown : Choice;
  return (
    <Row $wrap>
      <Half>{children}</Half>
      <Half $isNarrow={isLow}>
        <RangePicker
          label={t('history.range.label')}
          options={RANGES.map(days => ({
            value: String(days),
            label: days === 'all' ? t('history.range.all') : t('history.range.days', {count: days}),
          }))}
          value={String(range)}
          onChange={value => onRange(RANGES.find(days => String(days) === value) ?? range)}
        />
      </Half>
    </Row>
  );
}

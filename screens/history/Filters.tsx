import React, {type PropsWithChildren} from 'react';
import styled from 'styled-components/native';
import {Choice, Dropdown, Row} from '../../controls';
import {useWords} from '../../format/useWords';
import {RANGES, type Range} from '../../practice/history/range';
import {useHasLargeText} from './useHasLargeText';

// Side by side on a wide screen, which in landscape leaves the page some height.
const Half = styled.View`
  flex: 1 1 300px;
  min-width: 0;
`;

interface FiltersProps {
  range: Range;
  onRange: (range: Range) => void;
}

/** The header tools of History and Trends: the screen's own controls, then the range of days. */
export function Filters({range, onRange, children}: PropsWithChildren<FiltersProps>) {
  const {t} = useWords();
  // In large text, four buttons would wrap and leave the page little height.
  const RangePicker = useHasLargeText() ? Dropdown : Choice;
  return (
    <Row $wrap>
      <Half>{children}</Half>
      <Half>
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

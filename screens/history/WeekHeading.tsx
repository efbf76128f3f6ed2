import React from 'react';
import styled from 'styled-components/native';
import {Detail, Row} from '../../controls';
import {useWords} from '../../format/useWords';
import {weekStartOf, type LocalDay} from '../../practice/calendar/localDay';
import {sessionAccuracy} from '../../practice/sessions/session';
import type {Week} from '../../practice/history/weeks';
import {GUTTER_DP} from '../../theme';

const Line = styled(Row)`
  margin: 0 ${GUTTER_DP}px;
  padding: 18px 0 6px;
  row-gap: 0px;
  border-bottom-width: 1px;
  border-color: ${({theme}) => theme.line};
`;

export function WeekHeading({week, today}: {week: Week; today: LocalDay}) {
  const {t, day, duration, percent} = useWords();
  const {monday, activeMs} = week;
  return (
    <Line accessible role="heading" aria-level={2} $spread $wrap>
      <Detail $tone="accent">
        {monday === weekStartOf(today)
          ? t('history.week.current')
          : t('history.week.span', {from: day(monday, false), to: day(monday + 6)})}
      </Detail>
      {week.noteCount > 0 && (
        <Detail>
          {t('history.week.totals', {
            duration: duration(activeMs),
            accuracy: percent(sessionAccuracy(week)),
          })}
        </Detail>
      )}
    </Line>
  );
}

import React, {memo} from 'react';
import {SeriesChart} from '../../charts/time/SeriesChart';
import {WeeklyMinutes} from '../../charts/time/WeeklyMinutes';
import {MessageBox, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Trends} from '../../practice/trends';
import {openSummary} from '../shell/routes';
import {NoteSections} from './NoteSections';
import {VerdictText} from './VerdictText';

interface TrendsReportProps {
  /** Of two sessions or more. */
  trends: Trends;
  manyPieces: boolean;
}

export const TrendsReport = memo(function Report({trends, manyPieces}: TrendsReportProps) {
  const {t} = useWords();
  const accuracyTitle = t('trends.accuracy.title');
  const centsTitle = t('trends.centsOff.title');
  return (
    <>
      <MessageBox testID="verdict">
        <VerdictText verdict={trends.verdict} manyPieces={manyPieces} />
      </MessageBox>
      <Section
        title={accuracyTitle}
        help={[t('trends.accuracy.help'), t('trends.accuracy.helpTouch')]}
      >
        <SeriesChart title={accuracyTitle} series={trends.accuracy} onOpenSession={openSummary} />
      </Section>
      <Section
        title={centsTitle}
        help={[t('trends.centsOff.help'), t('trends.centsOff.helpVerdict')]}
      >
        <SeriesChart title={centsTitle} series={trends.meanAbsCents} onOpenSession={openSummary} />
      </Section>
      <NoteSections trends={trends} />
      <Section title={t('trends.minutes.title')} help={t('trends.minutes.help')}>
        <WeeklyMinutes weeks={trends.weeks} />
      </Section>
    </>
  );
});

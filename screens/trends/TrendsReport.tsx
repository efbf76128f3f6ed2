import React, {memo, useDeferredValue} from 'react';
import {SeriesChart} from '../../charts/time/SeriesChart';
import {WeeklyMinutes} from '../../charts/time/WeeklyMinutes';
import {Detail, MessageBox, Prose, Section} from '../../controls';
import {caveatOf, practiceInWords} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {Trends} from '../../practice/trends';
import {openSummary} from '../shell/routes';
import {NoteSections} from './NoteSections';
import {VerdictText} from './VerdictText';

const LowerSections = memo(function Lower({trends}: {trends: Trends}) {
  const words = useWords();
  const {t} = words;
  const centsTitle = t('trends.centsOff.title');
  return (
    <>
      <Section title={centsTitle} help={t('trends.centsOff.help')}>
        <SeriesChart title={centsTitle} series={trends.meanAbsCents} onOpenSession={openSummary} />
      </Section>
      <NoteSections trends={trends} />
      <Section title={t('trends.practice.title')} help={t('trends.minutes.help')}>
        <Prose>{practiceInWords(trends.dated, words)}</Prose>
        <Detail>{t('trends.minutes.title')}</Detail>
        <WeeklyMinutes weeks={trends.weeks} />
      </Section>
    </>
  );
});

/** Takes two sessions or more. */
export const TrendsReport = memo(function Report({trends}: {trends: Trends}) {
  const words = useWords();
  const {t} = words;
  const {verdict, today} = trends;
  const fingersTitle = t('trends.fingers.title');
  const accuracyTitle = t('trends.accuracy.title');
  // What lies below the first screenful follows a moment later.
  const lower = useDeferredValue<Trends | null>(trends, null);
  return (
    <>
      <MessageBox testID="verdict">
        <VerdictText
          verdict={{...verdict, measure: 'distance'}}
          today={today}
          caveat={caveatOf(trends, words)}
        />
      </MessageBox>
      {verdict.kind !== 'tooEarly' && (
        <Section
          title={fingersTitle}
          help={[t('trends.fingers.help'), t('trends.fingers.helpVerdict')]}
        >
          <SeriesChart title={fingersTitle} series={trends.fingers} onOpenSession={openSummary} />
        </Section>
      )}
      <Section
        title={accuracyTitle}
        help={[t('trends.accuracy.help'), t('trends.accuracy.helpTouch')]}
      >
        <SeriesChart title={accuracyTitle} series={trends.accuracy} onOpenSession={openSummary} />
      </Section>
      {lower && <LowerSections trends={lower} />}
    </>
  );
});

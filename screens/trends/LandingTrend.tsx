import React from 'react';
import {LandingBar} from '../../charts/LandingBar';
import {Compact, Detail, Row, Section, Stack} from '../../controls';
import {daysInWords} from '../../format/trends';
import {useWords} from '../../format/useWords';
import {landedPercent, type LandingAverage} from '../../practice/trends/landingTrend';

export function LandingTrend({averages}: {averages: LandingAverage[]}) {
  const words = useWords();
  return (
    <Section title={words.t('trends.landed.title')} help={words.t('trends.landed.help')}>
      {averages.map(average => (
        <Stack key={average.firstDay} $gap={2} accessible testID="landing-average">
          <Row $spread $wrap>
            <Detail>{daysInWords(average, words)}</Detail>
            <Compact>{words.percent(landedPercent(average), 0)}</Compact>
          </Row>
          <LandingBar counts={average.counts} />
        </Stack>
      ))}
    </Section>
  );
}

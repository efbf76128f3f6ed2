import React from 'react';
import {LandingBar} from '../../charts/LandingBar';
import {Compact, Detail, Row, Section, Stack} from '../../controls';
import {daysInWords} from '../../format/trends';
import {useWords} from '../../format/useWords';
import {landedPercent, type LandingLevel} from '../../practice/trends/landingTrend';

export function LandingTrend({levels}: {levels: LandingLevel[]}) {
  const words = useWords();
  return (
    <Section title={words.t('trends.landed.title')} help={words.t('trends.landed.help')}>
      {levels.map(level => (
        <Stack key={level.firstDay} $gap={2} accessible testID="landing-level">
          <Row $spread $wrap>
            <Detail>{daysInWords(level, words)}</Detail>
            <Compact>{words.percent(landedPercent(level), 0)}</Compact>
          </Row>
          <LandingBar counts={level.counts} />
        </Stack>
      ))}
    </Section>
  );
}

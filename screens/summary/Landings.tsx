import {sum} from 'd3-array';
import React from 'react';
import {LANDING_TONES, LandingBar} from '../../charts/LandingBar';
import {Figure, Figures, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import {LANDINGS, landingPercents} from '../../practice/analysis/landings';
import type {Charts} from '../../practice/report/charts';

/** Shares of fewer notes say nothing. */
const LEAST_NOTES = 5;

export function Landings({charts: {landings: counts, timeline}}: {charts: Charts}) {
  const {t, percent, number} = useWords();
  const count = sum(LANDINGS, landing => counts?.[landing]);
  if (!counts || count < LEAST_NOTES) {
    return null;
  }
  const percents = landingPercents(counts);
  return (
    <Section
      title={t('summary.landings.title')}
      help={t('summary.landings.help', {
        measured: number(count),
        of: number(timeline.notes.length),
      })}
    >
      <LandingBar counts={counts} />
      <Figures testID="landings">
        {LANDINGS.map(landing => (
          <Figure
            key={landing}
            value={percent(percents[landing], 0)}
            caption={t(`summary.landings.${landing}`)}
            tone={LANDING_TONES[landing]}
          />
        ))}
      </Figures>
    </Section>
  );
}

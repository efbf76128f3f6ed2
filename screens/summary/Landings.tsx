import {sum} from 'd3-array';
import React, {useMemo} from 'react';
import {LANDING_TONES, LandingBar} from '../../charts/LandingBar';
import {Figure, Figures, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import {LANDINGS, landingPercents, landingsOf} from '../../practice/landings';
import type {SessionReading} from '../../practice/reading';

/** Shares of fewer notes say nothing. */
const LEAST_NOTES = 5;

export function Landings({reading}: {reading: SessionReading}) {
  const {t, percent, number} = useWords();
  const counts = useMemo(() => landingsOf(reading), [reading]);
  const count = sum(LANDINGS, landing => counts?.[landing]);
  if (!counts || count < LEAST_NOTES) {
    return null;
  }
  const percents = landingPercents(counts);
  return (
    <Section
      title={t('summary.landings.title')}
      help={t('summary.landings.help', {measured: number(count), of: number(reading.notes.length)})}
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

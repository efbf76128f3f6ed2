import {sum} from 'd3-array';
import React, {useMemo} from 'react';
import styled from 'styled-components/native';
import {LANDING_TONES, LandingBar} from '../../charts/LandingBar';
import {Detail, Row, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import {LANDINGS, landingPercents, landingsOf} from '../../practice/landings';
import type {SessionReading} from '../../practice/reading';

/** Shares of fewer notes say nothing. */
const LEAST_NOTES = 5;

const Shares = styled(Row)`
  column-gap: 14px;
  row-gap: 0px;
`;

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
      <Shares $spread $wrap testID="landings">
        {LANDINGS.map(landing => (
          <Detail key={landing} $tone={LANDING_TONES[landing]}>
            {t(`summary.landings.${landing}`, {share: percent(percents[landing], 0)})}
          </Detail>
        ))}
      </Shares>
    </Section>
  );
}

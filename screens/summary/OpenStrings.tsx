import React from 'react';
import styled from 'styled-components/native';
import {Detail, Prose, Row, Section, Strong, type Tone} from '../../controls';
import {useWords} from '../../format/useWords';
import {OPEN_STRING_MIDIS} from '../../pitch';
import {intonationOf, wholeCents} from '../../practice/intonation';
import type {OpenString, Tuning} from '../../practice/reading';
import type {Session} from '../../practice/session';
import {atA} from './atA';

/** Green means tuned, so a string that is beyond the tolerance without being clearly off is plain. */
function toneOf({cents, isOff}: OpenString, toleranceCents: number): Tone {
  if (isOff) {
    return cents > 0 ? 'sharp' : 'flat';
  }
  return intonationOf(cents, toleranceCents) === 'inTune' ? 'inTune' : 'text';
}

const Strings = styled(Row)`
  column-gap: 16px;
  row-gap: 2px;
`;

export function OpenStrings({session, tuning}: {session: Session; tuning: Tuning}) {
  const words = useWords();
  const {t, pitchName, signed} = words;
  const {toleranceCents} = session;
  const a4Hz = tuning.differs ? Math.round(tuning.a4Hz) : session.a4Hz;
  if (tuning.strings.length === 0) {
    return null;
  }
  return (
    <Section title={t('summary.strings.title')} help={t('summary.strings.help')}>
      <Strings $spread $wrap testID="open-strings">
        {OPEN_STRING_MIDIS.map(midi => {
          const string = tuning.strings.find(heard => heard.midi === midi);
          return (
            <Prose key={midi}>
              {`${pitchName(midi)}\u00a0`}
              <Strong $tone={string ? toneOf(string, toleranceCents) : 'detail'}>
                {string ? signed(wholeCents(string.cents, toleranceCents)) : '–'}
              </Strong>
            </Prose>
          );
        })}
      </Strings>
      <Detail>{t('summary.strings.against', atA(a4Hz, words))}</Detail>
    </Section>
  );
}

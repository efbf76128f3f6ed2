import React from 'react';
import styled from 'styled-components/native';
import {Detail, Large, Row, Section, Stack, type Tone} from '../../controls';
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
  justify-content: space-around;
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
      <Strings $wrap testID="open-strings">
        {OPEN_STRING_MIDIS.map(midi => {
          const string = tuning.strings.find(heard => heard.midi === midi);
          return (
            <Stack key={midi} $gap={0} accessible>
              <Detail $centred>{pitchName(midi)}</Detail>
              <Large $centred $tone={string ? toneOf(string, toleranceCents) : 'detail'}>
                {string ? signed(wholeCents(string.cents, toleranceCents)) : '–'}
              </Large>
            </Stack>
          );
        })}
      </Strings>
      <Detail>{t('summary.strings.against', atA(a4Hz, words))}</Detail>
    </Section>
  );
}

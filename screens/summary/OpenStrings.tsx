import React from 'react';
import styled from 'styled-components/native';
import {Detail, Large, Row, Section, Stack, type Tone} from '../../controls';
import {useWords} from '../../format/useWords';
import {OPEN_STRING_MIDIS} from '../../pitch';
import {intonationOf, wholeCents} from '../../practice/music/intonation';
import type {MeantTotals, OpenString, Tuning} from '../../practice/analysis';
import type {Session} from '../../practice/sessions/session';
import {verdictOfNote} from '../../practice/report/sessionFigures';
import {atA} from './atA';

/** A string that is not clearly off is green only if the fingerboard shows its note green too. */
function toneOf(string: OpenString, rows: readonly MeantTotals[], toleranceCents: number): Tone {
  if (string.isOff) {
    return string.cents > 0 ? 'sharp' : 'flat';
  }
  const row = rows.find(({midi}) => midi === string.midi);
  const isTuned =
    intonationOf(string.cents, toleranceCents) === 'inTune' &&
    (!row || verdictOfNote(row, toleranceCents) === 'inTune');
  return isTuned ? 'inTune' : 'text';
}

interface OpenStringsProps {
  session: Session;
  tuning: Tuning;
  rows: readonly MeantTotals[];
}

const Strings = styled(Row)`
  justify-content: space-around;
`;

export function OpenStrings({session, tuning, rows}: OpenStringsProps) {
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
              <Large $centred $tone={string ? toneOf(string, rows, toleranceCents) : 'detail'}>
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

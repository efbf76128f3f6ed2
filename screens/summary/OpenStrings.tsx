import React from 'react';
import styled from 'styled-components/native';
import {Detail, Large, Row, Section, Stack, type Tone} from '../../controls';
import {useWords} from '../../format/useWords';
import {OPEN_STRING_MIDIS} from '../../pitch';
import {intonationOf, wholeCents} from '../../practice/music/intonation';
import type {MeantTotals, OpenString, Analysis} from '../../practice/analysis';
import {ownTuningOf} from '../../practice/report/advice';
import {intonationOfNote} from '../../practice/report/sessionFigures';
import {atA} from '../../format/tuning';

/** A string that is not clearly off is green only if the fingerboard shows its note green too. */
function toneOf(string: OpenString, rows: readonly MeantTotals[], toleranceCents: number): Tone {
  if (string.isOff) {
    return string.cents > 0 ? 'sharp' : 'flat';
  }
  const row = rows.find(({midi}) => midi === string.midi);
  const isTuned =
    intonationOf(string.cents, toleranceCents) === 'inTune' &&
    (!row || intonationOfNote(row, toleranceCents) === 'inTune');
  return isTuned ? 'inTune' : 'text';
}

interface OpenStringsProps {
  analysis: Analysis;
  rows: readonly MeantTotals[];
}

const Strings = styled(Row)`
  justify-content: space-around;
`;

/** From the violin's own A if that is ordinary. Strings that need retuning show how far they have to go. */
export function OpenStrings({analysis, rows}: OpenStringsProps) {
  const words = useWords();
  const {t, pitchName, signed} = words;
  const {tuning, conditions} = analysis;
  const {toleranceCents} = conditions;
  const own = ownTuningOf(analysis);
  const {a4Hz} = own?.isOrdinary ? own : conditions;
  const strings =
    own && !own.isOrdinary
      ? tuning.strings.map(string => {
          const cents = string.cents + tuning.cents;
          return {...string, cents, isOff: Math.abs(cents) > toleranceCents};
        })
      : tuning.strings;
  if (strings.length === 0) {
    return null;
  }
  return (
    <Section title={t('summary.strings.title')} help={t('summary.strings.help')}>
      <Strings $wrap testID="open-strings">
        {OPEN_STRING_MIDIS.map(midi => {
          const string = strings.find(heard => heard.midi === midi);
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

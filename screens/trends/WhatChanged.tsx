import React from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {Compact, Detail, Prose, Section, Touchable, type Tone} from '../../controls';
import {fixedPlaceLines} from '../../format/periodText';
import {
  changeInWords,
  daysInWords,
  leanFigures,
  leansInWords,
  subjectInWords,
} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {Subject} from '../../practice/analysis';
import type {NoteReport} from '../../practice/trends/noteReport';
import {isGoodNews} from '../../practice/trends/outcome';
import {isSigned, subjectKey} from '../../practice/trends/subjects';
import type {SubjectChange} from '../../practice/trends/whatChanged';
import {textDp} from '../../theme';
import {usePieceNamer} from '../pieces/usePieceNamer';

// Where the three don't fit on a line, the last wraps and keeps to the right.
const Line = styled(Touchable)`
  flex-flow: row wrap;
  justify-content: flex-start;
  align-items: center;
  align-content: center;
  column-gap: 8px;
  padding: 4px 0;
  border-bottom-width: 1px;
  border-color: ${({theme}) => theme.line};
`;

const Name = styled(Prose)`
  min-width: ${textDp(90)}px;
`;

const Outcome = styled(Compact)`
  flex-grow: 1;
  text-align: right;
`;

function toneOf({subject, outcome, now}: SubjectChange): Tone {
  if (isGoodNews(outcome)) {
    return 'inTune';
  }
  return !isSigned(subject) ? 'text' : now.cents > 0 ? 'sharp' : 'flat';
}

interface WhatChangedProps {
  report: NoteReport;
  onPress: (subject: Subject) => void;
}

export function WhatChanged({report, onPress}: WhatChangedProps) {
  const words = useWords();
  const {t} = words;
  const {changes, rows, toleranceCents} = report;
  const fixedPlaces = fixedPlaceLines(report, usePieceNamer(), words);

  function lineOf(change: SubjectChange) {
    const {subject, before, now} = change;
    const leans = leansInWords(change, toleranceCents, words);
    const outcome = changeInWords(change, words);
    const spoken = t('trends.changed.spoken', {
      subject: subjectInWords(subject, rows, words, words.spokenNote),
      outcome,
      ...leanFigures(change, toleranceCents, words),
      before: daysInWords(before, words),
      now: daysInWords(now, words),
    });
    return (
      <Line
        key={subjectKey(subject)}
        testID="change-row"
        aria-label={spoken}
        onPress={() => onPress(subject)}
      >
        <Name>{subjectInWords(subject, rows, words)}</Name>
        <Compact>{leans}</Compact>
        <Outcome $tone={toneOf(change)}>{outcome}</Outcome>
      </Line>
    );
  }

  return (
    <Section
      title={t('trends.changed.title')}
      help={[t('trends.changed.help'), t('trends.changed.helpTouch')]}
    >
      {fixedPlaces.map(line => (
        <Compact key={line} $tone="inTune">
          {line}
        </Compact>
      ))}
      {changes.length > 0 && <View>{changes.map(lineOf)}</View>}
      {changes.length + fixedPlaces.length === 0 && <Detail>{t('trends.changed.none')}</Detail>}
    </Section>
  );
}

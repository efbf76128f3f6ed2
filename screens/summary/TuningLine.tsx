import React from 'react';
import styled from 'styled-components/native';
import {Button, Detail, Icon, Row} from '../../controls';
import {tuningSentence} from '../../format/tuning';
import {useWords} from '../../format/useWords';
import type {OwnTuning} from '../../practice/report/advice';
import {changeSettings, useAppDispatch, useAppSelector} from '../../store';
import {textDp, TOUCH_DP} from '../../theme';

const Line = styled(Row)`
  min-height: ${TOUCH_DP}px;
`;

const Sentence = styled(Detail)`
  flex: 1 1 ${textDp(150)}px;
`;

/** An ordinary tuning, and a button to score later sessions at it. */
export function TuningLine({tuning}: {tuning: OwnTuning}) {
  const words = useWords();
  const dispatch = useAppDispatch();
  const {a4Hz} = tuning;
  const isUsed = useAppSelector(({settings}) => settings.a4Hz === a4Hz);
  const hz = words.hertz(a4Hz);
  return (
    <Line $wrap testID="summary-tuning" aria-live="polite">
      <Sentence $tone="text">{tuningSentence(tuning, words)}</Sentence>
      {isUsed ? (
        <Row $gap={4}>
          <Icon glyph="check" sizeDp={20} tone="detail" />
          <Detail>{words.t('summary.tuning.used', {hz})}</Detail>
        </Row>
      ) : (
        <Button
          label={words.t('summary.tuning.use', {hz})}
          onPress={() => dispatch(changeSettings({a4Hz}))}
        />
      )}
    </Line>
  );
}

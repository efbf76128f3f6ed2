import React from 'react';
import {Icon, MessageBox, Prose, Row, Strong} from '../../controls';
import {useWords} from '../../format/useWords';
import {selectGoalsMetBy, useAppSelector} from '../../store';
import {aimInWords, scopeInWords} from './goalWords';

/** The goals that one session met, if any. */
export function GoalsMet({sessionId}: {sessionId: string}) {
  const words = useWords();
  const goals = useAppSelector(state => selectGoalsMetBy(state, sessionId));
  return (
    goals.length > 0 && (
      <MessageBox $tone="inTune">
        <Row>
          <Icon glyph="trophy-outline" tone="inTune" />
          <Strong $tone="inTune">{words.t('goals.metBySession', {count: goals.length})}</Strong>
        </Row>
        {goals.map(goal => (
          <Prose key={goal.id}>
            {aimInWords(goal, words)}
            {goal.noteScope && ` · ${scopeInWords(goal.noteScope, words)}`}
          </Prose>
        ))}
      </MessageBox>
    )
  );
}

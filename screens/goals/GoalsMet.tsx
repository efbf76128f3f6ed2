import React from 'react';
import {Compact, Icon, Row} from '../../controls';
import {useWords} from '../../format/useWords';
import {selectGoalsMetBy, useAppSelector} from '../../store';
import {aimInWords, scopeInWords} from './goalWords';

/** A line for each goal that one session met. */
export function GoalsMet({sessionId}: {sessionId: string}) {
  const words = useWords();
  const goals = useAppSelector(state => selectGoalsMetBy(state, sessionId));
  return goals.map(goal => (
    <Row key={goal.id} $gap={6}>
      <Icon glyph="trophy-outline" sizeDp={22} tone="inTune" />
      <Compact $tone="inTune">
        {words.t('goals.metBySession', {goal: aimInWords(goal, words)})}
        {goal.noteScope && ` · ${scopeInWords(goal.noteScope, words)}`}
      </Compact>
    </Row>
  ));
}

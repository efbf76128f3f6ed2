import React, {useMemo} from 'react';
import {Compact, Icon, Row} from '../../controls';
import {progressSentences, type SessionProgress} from '../../format/progress';
import {taskResultSentence} from '../../format/task';
import {useWords} from '../../format/useWords';
import type {TaskReport} from '../../practice/task';
import {gainsSinceLastTime} from '../../practice/trends/lastTime';
import {useAppSelector} from '../../store';
import {usePieceNamer} from '../pieces/usePieceNamer';

function TaskLine({report}: {report: TaskReport}) {
  const sentence = taskResultSentence(report, useWords(), usePieceNamer());
  const isGood = report.result === 'fixed' || report.result === 'better';
  return (
    <Row $gap={6}>
      <Icon glyph={isGood ? 'check' : 'target'} sizeDp={22} tone={isGood ? 'inTune' : 'detail'} />
      <Compact $tone={isGood ? 'inTune' : 'text'} testID="summary-task">
        {sentence}
      </Compact>
    </Row>
  );
}

/** How the day's task went, and then whatever else has come closer. */
export function Progress(progress: SessionProgress) {
  const {session, taskReport} = progress;
  const sessions = useAppSelector(({history}) => history.sessions);
  const gains = useMemo(() => gainsSinceLastTime(session, sessions), [session, sessions]);
  const sentences = progressSentences(progress, gains, useWords(), usePieceNamer());
  return (
    <>
      {taskReport && <TaskLine report={taskReport} />}
      {sentences.map((sentence, index) => (
        <Compact key={index} $tone="inTune" testID="summary-change">
          {sentence}
        </Compact>
      ))}
    </>
  );
}

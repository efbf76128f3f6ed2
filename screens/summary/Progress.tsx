import React from 'react';
import {Compact, Icon, Row} from '../../controls';
import {taskResultSentence} from '../../format/task';
import {useWords} from '../../format/useWords';
import {subjectsOf} from '../../practice/findings';
import type {Places} from '../../practice/places';
import type {Session} from '../../practice/sessions/session';
import {isSameFault, type TaskReport} from '../../practice/task';
import {usePieceNamer} from '../pieces/usePieceNamer';
import {SinceLastTime} from '../trends/SinceLastTime';
import {FixedPlaces} from './FixedPlaces';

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

interface ProgressProps {
  session: Session;
  places: Places;
  taskReport: TaskReport | null;
}

/** How the day's task went, and then whatever else has come closer. */
export function Progress({session, places, taskReport}: ProgressProps) {
  const fault = taskReport?.task.fault;
  return (
    <>
      {taskReport && <TaskLine report={taskReport} />}
      <SinceLastTime session={session} except={fault && subjectsOf(fault)[0]} />
      <FixedPlaces places={places.fixed.filter(place => !fault || !isSameFault(place, fault))} />
    </>
  );
}

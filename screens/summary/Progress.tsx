import React, {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {Compact, Icon, Row} from '../../controls';
import {taskResultSentence} from '../../format/task';
import {useWords} from '../../format/useWords';
import {subjectsOf} from '../../practice/findings';
import type {Places} from '../../practice/places';
import {leadingUpTo} from '../../practice/report/advice';
import type {Session} from '../../practice/sessions/session';
import {isSameFault, taskReportOf, type TaskReport} from '../../practice/task';
import {useAppSelector} from '../../store';
import {usePieceNamer} from '../pieces/usePieceNamer';
import {useInSlices} from '../shell/useInSlices';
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

/** How the day's task went, and then whatever else has come closer. */
export function Progress({session, places}: {session: Session; places: Places}) {
  const sessions = useAppSelector(
    ({history}) => leadingUpTo(session.id, history.sessions),
    shallowEqual,
  );
  const told = useInSlices(
    useMemo(
      () =>
        function* tell() {
          return {report: yield* taskReportOf(sessions, places)};
        },
      [sessions, places],
    ),
  );
  const fault = told?.report?.task.fault;
  return (
    told && (
      <>
        {told.report && <TaskLine report={told.report} />}
        <SinceLastTime session={session} except={fault && subjectsOf(fault)[0]} />
        <FixedPlaces places={places.fixed.filter(place => !fault || !isSameFault(place, fault))} />
      </>
    )
  );
}

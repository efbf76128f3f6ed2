import React, {memo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import styled from 'styled-components/native';
import {Body, ConfirmDialog, Detail, IconButton, ProgressBar, Row, Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import type {LocalDay} from '../../practice/calendar/localDay';
import {isOpen, type Goal} from '../../practice/goals/goal';
import {hasPassed, lastDayOf} from '../../practice/goals/goalDeadline';
import type {GoalProgress} from '../../practice/goals/goalProgress';
import {
  archiveGoal,
  deleteGoal,
  reopenGoal,
  unarchiveGoal,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {aimInWords, outcomeInWords, progressInWords, scopeInWords} from './goalWords';

const Standing = styled(Detail)`
  padding-top: 4px;
`;

// The last target reaches into the gutter, so that its icon lines up with the bar.
const Actions = styled.View`
  flex-direction: row;
  margin-left: auto;
  margin-right: -11px;
`;

interface GoalRowProps {
  goal: Goal;
  /** An active goal has it, once it has been worked out. */
  progress?: GoalProgress;
  metOn?: LocalDay;
  onEdit: (edit: {goal: Goal}) => void;
}

function GoalWithActions({goal, progress, metOn, onEdit}: GoalRowProps) {
  const words = useWords();
  const {t} = words;
  const dispatch = useAppDispatch();
  const isOverdue = useAppSelector(({app}) => hasPassed(goal.deadline, app.today));
  const [deleting, setDeleting] = useState(false);

  const aim = {goal: aimInWords(goal, words)};
  const limits = [
    goal.noteScope && scopeInWords(goal.noteScope, words),
    goal.deadline && t('goals.until', {day: words.day(lastDayOf(goal.deadline))}),
  ].filter(Boolean);
  const percent = progress?.kind === 'measured' ? Math.floor(100 * progress.fraction) : 0;

  const isActive = goal.status === 'active';

  // With its old deadline the goal would be missed at once, so the form asks for a new one.
  const reopen = () => (isOverdue ? onEdit({goal}) : dispatch(reopenGoal(goal.id)));

  function unarchive() {
    dispatch(unarchiveGoal(goal.id));
    if (isOverdue && goal.metAt === null) {
      onEdit({goal});
    }
  }

  return (
    <Stack $gap={2} role="listitem">
      <Body>{aim.goal}</Body>
      {limits.length > 0 && <Detail>{limits.join(' · ')}</Detail>}
      {isActive && <ProgressBar percent={percent} label={t('goals.progress.label', aim)} />}
      <Row $wrap $gap={0}>
        <Standing $tone={goal.status === 'met' ? 'inTune' : 'detail'}>
          {isActive
            ? progress && progressInWords(goal, progress, words)
            : outcomeInWords(goal, metOn, words)}
        </Standing>
        <Actions>
          {isOpen(goal) && (
            <IconButton
              label={t('goals.actions.edit', aim)}
              icon="pencil-outline"
              tone="accent"
              onPress={() => onEdit({goal})}
            />
          )}
          {goal.status === 'met' && (
            <IconButton
              label={t('goals.actions.reopen', aim)}
              icon="restart"
              tone="accent"
              onPress={reopen}
            />
          )}
          {goal.status === 'archived' ? (
            <IconButton
              label={t('goals.actions.restore', aim)}
              icon="archive-arrow-up-outline"
              tone="accent"
              onPress={unarchive}
            />
          ) : (
            <IconButton
              label={t('goals.actions.archive', aim)}
              icon="archive-arrow-down-outline"
              tone="accent"
              onPress={() => dispatch(archiveGoal(goal.id))}
            />
          )}
          <IconButton
            label={t('goals.actions.delete', aim)}
            icon="delete-outline"
            tone="danger"
            onPress={() => setDeleting(true)}
          />
        </Actions>
      </Row>
      {deleting && (
        <ConfirmDialog
          title={t('goals.confirmDelete.title')}
          message={t('goals.confirmDelete.message', aim)}
          confirmLabel={t('common.delete')}
          icon="delete-outline"
          onConfirm={() => dispatch(deleteGoal(goal.id))}
          onClose={() => setDeleting(false)}
        />
      )}
    </Stack>
  );
}

/** One goal's change, or a sheet opening, redraws no other row. */
export const GoalRow = memo(
  GoalWithActions,
  (shown, next) =>
    shown.goal === next.goal &&
    shown.metOn === next.metOn &&
    shown.onEdit === next.onEdit &&
    shallowEqual(shown.progress, next.progress),
);

import {useFocusEffect} from '@react-navigation/native';
import React, {useCallback, useMemo, useState} from 'react';
import {Button, EmptyState, Loading, ScrollColumn, Section, Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Goal} from '../../practice/goal';
import {progressOf} from '../../practice/goalProgress';
import {settleGoals, useAppDispatch, useAppSelector} from '../../store';
import {useHistoryInView} from '../history/useHistoryInView';
import {Screen} from '../shell/Screen';
import {GoalRow} from './GoalRow';
import {GoalSheet} from './GoalSheet';

export function GoalsScreen() {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const goals = useAppSelector(state => state.goals);
  const {loaded, sessions, today} = useHistoryInView();
  const [editing, setEditing] = useState<{goal?: Goal} | null>(null);

  // A deadline may have passed while the app stayed open.
  useFocusEffect(
    useCallback(() => {
      dispatch(settleGoals());
    }, [dispatch]),
  );

  const active = useMemo(
    () =>
      goals
        .filter(({status}) => status === 'active')
        .map(goal => ({goal, progress: progressOf(goal, sessions, today)})),
    [goals, sessions, today],
  );
  const finished = goals.filter(({status}) => status !== 'active').reverse();
  const newGoalButton = (
    <Button label={t('goals.new')} icon="plus" onPress={() => setEditing({})} />
  );

  return (
    <Screen title={t('screens.Goals')}>
      <ScrollColumn>
        {!loaded ? (
          <Loading />
        ) : goals.length === 0 ? (
          <EmptyState
            icon="flag-outline"
            title={t('goals.empty.title')}
            message={t('goals.empty.message')}
          >
            {newGoalButton}
          </EmptyState>
        ) : (
          <>
            {newGoalButton}
            {active.length > 0 && (
              <Section
                title={t('goals.active')}
                help={[t('goals.help.checked'), t('goals.help.accuracy'), t('goals.help.weeks')]}
              >
                <Stack role="list" $gap={12}>
                  {active.map(({goal, progress}) => (
                    <GoalRow
                      key={goal.id}
                      goal={goal}
                      progress={progress}
                      onEdit={() => setEditing({goal})}
                    />
                  ))}
                </Stack>
              </Section>
            )}
            {finished.length > 0 && (
              <Section title={t('goals.finished')}>
                <Stack role="list" $gap={12}>
                  {finished.map(goal => (
                    <GoalRow key={goal.id} goal={goal} onEdit={() => setEditing({goal})} />
                  ))}
                </Stack>
              </Section>
            )}
          </>
        )}
      </ScrollColumn>
      {editing && <GoalSheet goal={editing.goal} onClosed={() => setEditing(null)} />}
    </Screen>
  );
}

import {useIsFocused} from '@react-navigation/native';
import React, {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {Button, EmptyState, Loading, ScrollColumn, Section, Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Goal} from '../../practice/goals/goal';
import {progressOfEach} from '../../practice/goals/goalProgress';
import {useAppSelector} from '../../store';
import {useHistoryInView} from '../history/useHistoryInView';
import {Screen} from '../shell/Screen';
import {useInSlices} from '../shell/useInSlices';
import {GoalRow} from './GoalRow';
import {GoalSheet} from './GoalSheet';

/** More than a screenful. */
const FIRST_GOALS = 12;

export function GoalsScreen() {
  const {t} = useWords();
  const inView = useIsFocused();
  // Out of view it keeps what it last showed, so that Stop waits for no row.
  const goals = useAppSelector(
    state => state.goals,
    (shown, latest) => shown === latest || !inView,
  );
  const {loaded, sessions, today} = useHistoryInView();
  const [editing, setEditing] = useState<{goal?: Goal} | null>(null);

  const active = useMemo(() => goals.filter(({status}) => status === 'active'), [goals]);
  const progress = useInSlices(
    useCallback(() => progressOfEach(active, sessions, today), [active, sessions, today]),
  );
  const dayOfSession = useMemo(() => {
    const ids = new Set(goals.map(goal => goal.metBySessionId));
    return new Map(sessions.filter(({id}) => ids.has(id)).map(({id, localDay}) => [id, localDay]));
  }, [goals, sessions]);
  const finished = goals.filter(({status}) => status !== 'active').reverse();
  // Each list opens on its first goals, and the others follow a moment later.
  const shownCount = useDeferredValue(Infinity, FIRST_GOALS);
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
                  {active.slice(0, shownCount).map(goal => (
                    <GoalRow
                      key={goal.id}
                      goal={goal}
                      progress={progress?.get(goal)}
                      onEdit={setEditing}
                    />
                  ))}
                </Stack>
              </Section>
            )}
            {finished.length > 0 && (
              <Section title={t('goals.finished')} help={t('goals.help.reopen')}>
                <Stack role="list" $gap={12}>
                  {finished.slice(0, shownCount).map(goal => (
                    <GoalRow
                      key={goal.id}
                      goal={goal}
                      metOn={dayOfSession.get(goal.metBySessionId ?? '')}
                      onEdit={setEditing}
                    />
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

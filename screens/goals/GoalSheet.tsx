import React, {useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View, type ScrollView} from 'react-native';
import ActionSheet, {type ActionSheetRef} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shallowEqual} from 'react-redux';
import styled, {useTheme} from 'styled-components/native';
import {Button, ConfirmDialog, countsAsTap, Heading, Row, Stack} from '../../controls';
import {nameDialogAround} from '../../device/dialogName';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import type {Goal} from '../../practice/goals/goal';
import {hasPassed} from '../../practice/goals/goalDeadline';
import {readGoalForm, takesScope, type GoalDraft} from '../../practice/goals/goalForm';
import {addGoal, editGoal, useAppDispatch, useAppSelector} from '../../store';
import {COLUMN_DP, GUTTER_DP} from '../../theme';
import {DeadlineField} from './DeadlineField';
import {exactly} from './goalWords';
import {ScopeField} from './ScopeField';
import {SheetScrollView} from './SheetScrollView';
import {TargetFields} from './TargetFields';

const Fields = styled(Stack)`
  padding: ${GUTTER_DP}px;
`;

const Footer = styled(Row)`
  padding: 8px ${GUTTER_DP}px;
  border-top-width: 1px;
  border-color: ${({theme}) => theme.line};
`;

function draftOf(goal: Goal | undefined, words: Words): GoalDraft {
  if (!goal) {
    return {metric: 'accuracy', target: '', noteScope: null, deadline: null};
  }
  const {metric, target, noteScope, deadline} = goal;
  // The form takes no thousands separator.
  return {
    metric,
    target: target < 1000 ? exactly(target, words) : String(target),
    noteScope,
    deadline,
  };
}

/** Makes a goal, or edits the given one. It opens when it is mounted. */
export function GoalSheet({goal, onClosed}: {goal?: Goal; onClosed: () => void}) {
  const words = useWords();
  const {t} = words;
  const theme = useTheme();
  const {left, right} = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const today = useAppSelector(({app}) => app.today);
  const sheet = useRef<ActionSheetRef>(null);
  const scroller = useRef<ScrollView>(null);
  const isSaved = useRef(false);

  const [original] = useState(() => draftOf(goal, words));
  const [draft, setDraft] = useState(original);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [askingToDiscard, setAskingToDiscard] = useState(false);

  useEffect(() => sheet.current?.show(), []);

  const change = (fields: Partial<GoalDraft>) => setDraft(before => ({...before, ...fields}));
  const {terms, errors} = readGoalForm(draft, today);
  const title = t(goal ? 'goals.form.editTitle' : 'goals.new');

  function submit() {
    if (!terms) {
      setWasSubmitted(true);
      Keyboard.dismiss();
      if (errors.target) {
        scroller.current?.scrollTo({y: 0});
      } else {
        scroller.current?.scrollToEnd();
      }
    } else if (!isSaved.current) {
      // The button can still be tapped while the sheet slides away.
      isSaved.current = true;
      dispatch(goal ? editGoal(goal.id, terms) : addGoal(terms));
      sheet.current?.hide();
    }
  }

  function mayClose() {
    const nothingToLose = isSaved.current || shallowEqual(draft, original);
    setAskingToDiscard(!nothingToLose);
    return nothingToLose;
  }

  const cancel = () => mayClose() && sheet.current?.hide();

  function discard() {
    setAskingToDiscard(false);
    sheet.current?.hide();
  }

  // A deadline that has passed is what has to change, so it comes first.
  const [isOverdue] = useState(hasPassed(original.deadline, today));
  const deadlineField = (
    <DeadlineField
      deadline={draft.deadline}
      error={errors.deadline}
      onChange={deadline => change({deadline})}
      onCalendarShown={() => isOverdue || scroller.current?.scrollToEnd()}
    />
  );

  return (
    <ActionSheet
      ref={sheet}
      onRequestClose={mayClose}
      onClose={onClosed}
      overlayColor={theme.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{
        accessible: false,
        tabIndex: -1,
        onPress: event => countsAsTap(event) && cancel(),
      }}
      containerStyle={{
        backgroundColor: theme.panel,
        maxWidth: COLUMN_DP + left + right,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <View ref={content => nameDialogAround(content, title)} style={styles.content}>
        <SheetScrollView ref={scroller}>
          <Fields $gap={12}>
            <Heading role="heading" aria-level={2}>
              {title}
            </Heading>
            {isOverdue && deadlineField}
            <TargetFields
              draft={draft}
              error={wasSubmitted ? errors.target : undefined}
              onChange={change}
            />
            {takesScope(draft.metric) && (
              <ScopeField
                scope={draft.noteScope}
                error={errors.noteScope}
                onChange={noteScope => change({noteScope})}
              />
            )}
            {!isOverdue && deadlineField}
          </Fields>
        </SheetScrollView>
        <Footer $wrap>
          <Button grow label={t('common.cancel')} onPress={cancel} />
          <Button grow label={t('common.save')} icon="check" onPress={submit} />
        </Footer>
      </View>
      {askingToDiscard && (
        <ConfirmDialog
          title={t('goals.form.discard.title')}
          message={t('goals.form.discard.message')}
          confirmLabel={t('goals.form.discard.confirm')}
          onConfirm={discard}
          onClose={() => setAskingToDiscard(false)}
        />
      )}
    </ActionSheet>
  );
}

// The sheet shrinks above the keyboard. The fields then scroll, and the buttons stay in view.
const styles = StyleSheet.create({content: {flexShrink: 1}});

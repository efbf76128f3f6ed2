import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {useTextScale} from '../../theme';
import type {Box} from './box';
import {fitParagraphs} from './fit';
import {SizedText} from './FittedText';
import type {ShownTask} from './useTask';

const GAP_DP = 8;
const INSET_DP = 4;

const LINES = [
  {usualDp: 18, leastDp: 13, tone: 'detail', weight: 'regular', testID: 'live-state'},
  {usualDp: 38, leastDp: 20, tone: 'text', weight: 'light', testID: 'live-task'},
  {usualDp: 20, leastDp: 14, tone: 'text', weight: 'light', testID: 'live-hint'},
  {usualDp: 16, leastDp: 13, tone: 'detail', weight: 'regular', testID: 'live-evidence'},
] as const;

function textsOf(task: ShownTask, {t}: Words): string[] {
  if (task) {
    return [task.heading, task.instruction, task.advice, task.evidence];
  }
  // The greeting waits too, or it would flash up before a task.
  return [
    t('live.today'),
    ...(task === null ? [t('live.welcome'), t('live.hint.beforeStart')] : []),
  ];
}

/** What Live says before Start: the task for today, or a greeting. */
export function Today({box, task}: {box: Box; task: ShownTask}) {
  const textScale = useTextScale();
  const lines = textsOf(task, useWords()).map((text, line) => ({
    ...LINES[line],
    text,
    wantedDp: LINES[line].usualDp * textScale,
  }));
  const sizesDp = fitParagraphs(lines, {
    width: box.width - 2 * INSET_DP,
    height: box.height - (lines.length + 1) * GAP_DP,
  });
  return (
    <View accessible style={[styles.column, box]}>
      <View style={styles.above} />
      {lines.map((line, index) => (
        <SizedText {...line} key={line.testID} sizeDp={sizesDp[index]} align="left" />
      ))}
      <View style={styles.below} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {position: 'absolute', gap: GAP_DP, paddingHorizontal: INSET_DP},
  // With room to spare, the first line stays where it is when the others come.
  above: {flex: 1, maxHeight: 64},
  below: {flex: 1},
});

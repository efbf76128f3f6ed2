import type {Words} from '../../format/words';
import {MIN_SCOPED_NOTES, type Goal, type NoteScope} from '../../practice/goals/goal';
import type {GoalProgress} from '../../practice/goals/goalProgress';
import {localDayOf, type LocalDay} from '../../practice/calendar/localDay';

const decimalsOf = (value: number) => String(value).split('.')[1]?.length ?? 0;

/** With the decimals that it has: "85", "7.5". */
export const exactly = (value: number, {number}: Words): string => number(value, decimalsOf(value));

/** "80 % of notes in tune" */
export function aimInWords({metric, target}: Goal, words: Words): string {
  const {t, percent} = words;
  return metric === 'accuracy'
    ? t('goals.aim.accuracy', {percent: percent(target, decimalsOf(target))})
    : t(`goals.aim.${metric}`, {count: target, shown: exactly(target, words)});
}

export const scopeInWords = ({minMidi, maxMidi}: NoteScope, {t, noteName}: Words): string =>
  minMidi === maxMidi
    ? t('goals.oneNoteScope', {note: noteName(minMidi)})
    : t('goals.scope', {lowest: noteName(minMidi), highest: noteName(maxMidi)});

export function progressInWords(
  {metric}: Goal,
  progress: GoalProgress,
  {t, number, percent}: Words,
): string {
  if (progress.kind === 'noSession') {
    return t('goals.progress.noSession');
  }
  if (progress.kind === 'notCounted') {
    return t(`goals.progress.notCounted.${progress.reason}`);
  }
  if (progress.kind === 'tooFewNotes') {
    return t('goals.progress.tooFewNotes', {played: progress.noteCount, needed: MIN_SCOPED_NOTES});
  }
  switch (metric) {
    case 'accuracy':
      return t('goals.progress.accuracy', {percent: percent(progress.value)});
    case 'meanAbsCents':
      return t('goals.progress.meanAbsCents', {cents: number(progress.value, 1)});
    case 'weeklyMinutes':
      return t(
        progress.fraction < 1 ? 'goals.progress.weeklyMinutes' : 'goals.progress.weekFilled',
        {
          minutes: number(progress.value),
        },
      );
  }
}

/** How a goal that is no longer active ended. `metOn` is the day of the session that met it. */
export function outcomeInWords(
  {status, metAt}: Goal,
  metOn: LocalDay | undefined,
  {t, day}: Words,
): string {
  if (metAt === null) {
    return t(status === 'missed' ? 'goals.status.missed' : 'goals.status.archived');
  }
  return t(status === 'met' ? 'goals.status.met' : 'goals.status.archivedMet', {
    day: day(metOn ?? localDayOf(new Date(metAt))),
  });
}

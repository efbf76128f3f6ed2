import {sort} from 'd3-array';
import type {MeantTotals} from '../analysis';
import {habitsOf, subjectsOf, type Finding} from '../findings';
import type {Steps} from '../steps';
import {estimateOf} from './followUp';
import {isGoodNews} from './outcome';
import {during, firstRecentDay, practiceDaysOf, type Period} from './period';
import {isFixed, speaksFor, type SubjectChange} from './whatChanged';

/** One day's form is no habit. */
const LEAST_DAYS = 3;
/** A lean has faded when the last days show less than this share of it. */
const FADED_SHARE = 0.5;

/** A lean that What changed names, as a finding. */
function findingOf({subject, midis, now}: SubjectChange, rows: readonly MeantTotals[]): Finding[] {
  const {cents, count} = now;
  const facts = {cents, count, cost: count * cents ** 2, touches: null};
  const noteOf = (midi: number) => ({
    midi,
    spelled: rows.find(row => row.midi === midi)?.spelled ?? null,
  });
  switch (subject.kind) {
    case 'hand':
      return [{kind: 'handPosition', inFirstPosition: false, ...facts}];
    case 'finger':
      return midis.length > 0 ? [{...subject, notes: midis.map(noteOf), ...facts}] : [];
    case 'note':
      return [{kind: 'biasedNote', finger: null, ...noteOf(subject.midi), ...facts}];
    case 'leap':
      return [];
  }
}

/**
 * Advice is about the present. It rests on the latest days, since the last thing got better, and
 * leaves out what is fixed or has faded. A lean that is too new to show in those days is added.
 */
export function* adviceOf(
  {dated}: Period,
  rows: readonly MeantTotals[],
  changes: readonly SubjectChange[],
  toleranceCents: number,
): Steps<Finding[]> {
  const days = practiceDaysOf(dated);
  const sessionsFrom = (day: number) => during(dated, day).map(({session}) => session);
  const [lastDaysFrom] = days.slice(-LEAST_DAYS);
  const gainDays = changes.filter(({outcome}) => isGoodNews(outcome)).map(({now}) => now.firstDay);
  const recent = sessionsFrom(Math.min(lastDaysFrom, Math.max(firstRecentDay(days), ...gainDays)));
  yield;

  const isOver = (finding: Finding) =>
    subjectsOf(finding).some(subject => {
      const late = estimateOf(subject, sessionsFrom(lastDaysFrom));
      const hasFaded = late && 'cents' in finding && late.cents / finding.cents < FADED_SHARE;
      const isOfOtherMusic = 'midi' in subject && !rows.some(({midi}) => midi === subject.midi);
      return hasFaded || isOfOtherMusic || isFixed(changes, subject);
    });
  const habits = habitsOf(
    recent.flatMap(({digest}) => digest ?? []),
    toleranceCents,
  ).filter(finding => !isOver(finding));

  const isAdvised = (change: SubjectChange) =>
    habits.some(
      habit =>
        subjectsOf(habit).some(subject => speaksFor(change, subject)) ||
        ('notes' in habit && habit.notes.some(({midi}) => change.midis.includes(midi))),
    );
  const lately = changes
    .filter(change => ['new', 'worse'].includes(change.outcome) && !isAdvised(change))
    .flatMap(change => findingOf(change, rows));
  return [...habits, ...sort(lately, finding => -finding.cost)];
}

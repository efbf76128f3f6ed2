import {max, min} from 'd3-array';
import {HIGHEST_MIDI, LOWEST_MIDI} from '../../pitch';
import {MIN_SCOPED_NOTES, wasActiveAt, type Goal} from './goal';
import {lastDayOf} from './goalDeadline';
import {weekStartOf, type LocalDay} from '../calendar/localDay';
import {accuracyPercent} from '../statistics/noteTotals';
import {wholeMinutes, type Session} from '../sessions/session';

/** 1 or more when the value reaches the target. */
export const shareOfTarget = ({metric, target}: Goal, value: number): number =>
  metric === 'meanAbsCents' ? target / value : value / target;

/** A session's sums up to each note, so that any scope costs one subtraction however many ask. */
function createRunningSums() {
  const [counts, inTune, hundredths] = [0, 0, 0].map(() => Array<number>(HIGHEST_MIDI + 1).fill(0));
  function load({noteTotals}: Session) {
    let [count, inTuneCount, sumHundredths] = [0, 0, 0];
    for (let midi = LOWEST_MIDI, next = 0, row = noteTotals[0]; midi <= HIGHEST_MIDI; midi++) {
      if (row?.midi === midi) {
        count += row.count;
        inTuneCount += row.inTuneCount;
        sumHundredths += Math.round(100 * row.sumAbsCents);
        row = noteTotals[++next];
      }
      counts[midi] = count;
      inTune[midi] = inTuneCount;
      hundredths[midi] = sumHundredths;
    }
  }
  return {counts, inTune, hundredths, load};
}

/** To the one decimal that the Summary shows. */
const scoreOf = ({metric}: Goal, count: number, inTuneCount: number, meanAbsCents: number) =>
  metric === 'accuracy' ? accuracyPercent(inTuneCount, count) : Math.round(10 * meanAbsCents) / 10;

/** `value` is null if the session has too few notes within the goal's scope. */
type OnScore = (index: number, session: Session, value: number | null, noteCount: number) => void;

interface Entry {
  index: number;
  goal: Goal;
  lastDay: LocalDay;
}

const canMeet = ({localDay, stamp}: Session, {goal, lastDay}: Entry) =>
  localDay <= lastDay && wasActiveAt(goal, stamp);

/**
 * Gives a function that scores one session after another, for the goals that have a scope. Its loop
 * can run millions of times, so it drops a session that falls short of an earlier one before any call.
 */
function scorerOfScopes(entries: readonly Entry[], onScore: OnScore) {
  const {counts, inTune, hundredths, load} = createRunningSums();
  const scopes = entries.flatMap(entry => {
    const {noteScope, metric, activeSpans} = entry.goal;
    if (!noteScope) {
      return [];
    }
    return {
      entry,
      below: noteScope.minMidi - 1,
      top: noteScope.maxMidi,
      after: min(activeSpans, span => span.after) ?? Infinity,
      until: max(activeSpans, span => span.until ?? Infinity) ?? -Infinity,
      sums: metric === 'accuracy' ? inTune : hundredths,
      /** Makes the higher mean the better one. */
      sign: metric === 'accuracy' ? 1 : -1,
      bestMean: -Infinity,
    };
  });

  return (session: Session) => {
    const {stamp} = session;
    let isLoaded = false;
    for (let at = 0; at < scopes.length; at++) {
      const scope = scopes[at];
      if (stamp <= scope.after || stamp > scope.until) {
        continue;
      }
      if (!isLoaded) {
        load(session);
        isLoaded = true;
      }
      const {below, top, sums} = scope;
      const count = counts[top] - counts[below];
      const mean =
        count < MIN_SCOPED_NOTES ? -Infinity : (scope.sign * (sums[top] - sums[below])) / count;
      if (mean >= scope.bestMean && canMeet(session, scope.entry)) {
        const {index, goal} = scope.entry;
        scope.bestMean = mean;
        const sumAbsCents = (hundredths[top] - hundredths[below]) / 100;
        const score = scoreOf(goal, count, inTune[top] - inTune[below], sumAbsCents / count);
        onScore(index, session, count < MIN_SCOPED_NOTES ? null : score, count);
      }
    }
  };
}

/**
 * Scores each goal on the sessions that can meet it, in the order they were completed. One that is
 * worse than an earlier one may be passed over. For weekly minutes the score is the week so far, with
 * the sessions from before the goal was made.
 */
export function scoreGoals(goals: readonly Goal[], sessions: readonly Session[], onScore: OnScore) {
  const entries = goals.map((goal, index) => ({index, goal, lastDay: lastDayOf(goal.deadline)}));
  const isScoped = ({goal}: Entry) => goal.noteScope !== null && goal.metric !== 'weeklyMinutes';
  const scoreScopes = scorerOfScopes(entries.filter(isScoped), onScore);
  const unscoped = entries.filter(entry => !isScoped(entry));
  const msByWeek = new Map<LocalDay, number>();
  const counted = goals.length > 0 ? sessions.filter(({leftOut}) => !leftOut) : [];

  for (const session of counted.sort((a, b) => a.stamp - b.stamp)) {
    const {localDay, noteCount, inTuneCount, meanAbsCents} = session;
    const week = weekStartOf(localDay);
    const weekMs = (msByWeek.get(week) ?? 0) + session.activeMs;
    msByWeek.set(week, weekMs);

    scoreScopes(session);
    for (const entry of unscoped) {
      if (canMeet(session, entry)) {
        const {index, goal} = entry;
        const value =
          goal.metric === 'weeklyMinutes'
            ? wholeMinutes(weekMs)
            : scoreOf(goal, noteCount, inTuneCount, meanAbsCents);
        onScore(index, session, value, noteCount);
      }
    }
  }
}

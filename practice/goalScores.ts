import {HIGHEST_MIDI, LOWEST_MIDI} from '../pitch';
import {MIN_SCOPED_NOTES, wasActiveAt, type Goal, type NoteScope} from './goal';
import {lastDayOf} from './goalDeadline';
import {weekStartOf, type LocalDay} from './localDay';
import {accuracyPercent} from './noteTotals';
import {wholeMinutes, type Session} from './session';

/** 1 or more when the value reaches the target. */
export const shareOfTarget = ({metric, target}: Goal, value: number): number =>
  metric === 'meanAbsCents' ? target / value : value / target;

/** A session's sums up to each note, so that any scope costs one subtraction however many ask. */
function createRunningSums() {
  const [counts, inTune, hundredths] = [0, 0, 0].map(() => new Float64Array(HIGHEST_MIDI + 1));
  let loaded: Session | null = null;
  const within = (sums: Float64Array, {minMidi, maxMidi}: NoteScope) =>
    sums[maxMidi] - sums[minMidi - 1];

  return {
    load(session: Session) {
      if (session === loaded) {
        return;
      }
      loaded = session;
      for (let midi = LOWEST_MIDI, next = 0; midi <= HIGHEST_MIDI; midi++) {
        const row = session.noteTotals[next]?.midi === midi ? session.noteTotals[next++] : null;
        counts[midi] = counts[midi - 1] + (row?.count ?? 0);
        inTune[midi] = inTune[midi - 1] + (row?.inTuneCount ?? 0);
        hundredths[midi] = hundredths[midi - 1] + Math.round(100 * (row?.sumAbsCents ?? 0));
      }
    },
    count: (scope: NoteScope) => within(counts, scope),
    inTuneCount: (scope: NoteScope) => within(inTune, scope),
    sumAbsCents: (scope: NoteScope) => within(hundredths, scope) / 100,
  };
}

/** To the one decimal that the Summary shows. Rounded in place: this runs millions of times. */
const scoreOf = ({metric}: Goal, count: number, inTuneCount: number, meanAbsCents: number) =>
  metric === 'accuracy' ? accuracyPercent(inTuneCount, count) : Math.round(10 * meanAbsCents) / 10;

/** `value` is null if the session has too few notes within the goal's scope. */
type OnScore = (index: number, session: Session, value: number | null, noteCount: number) => void;

/**
 * Scores each goal on every session that can meet it, in the order they were completed. For weekly
 * minutes the score is the week so far, with the sessions from before the goal was made.
 */
export function scoreGoals(goals: readonly Goal[], sessions: readonly Session[], onScore: OnScore) {
  const lastDays = goals.map(({deadline}) => lastDayOf(deadline));
  const msByWeek = new Map<LocalDay, number>();
  const sums = createRunningSums();
  const counted = goals.length > 0 ? sessions.filter(({leftOut}) => !leftOut) : [];

  for (const session of counted.sort((a, b) => a.stamp - b.stamp)) {
    const {stamp, localDay, noteCount, inTuneCount, meanAbsCents} = session;
    const week = weekStartOf(localDay);
    const weekMs = (msByWeek.get(week) ?? 0) + session.activeMs;
    msByWeek.set(week, weekMs);

    for (let index = 0; index < goals.length; index++) {
      const goal = goals[index];
      const scope = goal.noteScope;
      if (localDay > lastDays[index] || !wasActiveAt(goal, stamp)) {
        continue;
      }
      if (goal.metric === 'weeklyMinutes') {
        onScore(index, session, wholeMinutes(weekMs), noteCount);
      } else if (!scope) {
        onScore(index, session, scoreOf(goal, noteCount, inTuneCount, meanAbsCents), noteCount);
      } else {
        sums.load(session);
        const count = sums.count(scope);
        const score = scoreOf(
          goal,
          count,
          sums.inTuneCount(scope),
          sums.sumAbsCents(scope) / count,
        );
        onScore(index, session, count >= MIN_SCOPED_NOTES ? score : null, count);
      }
    }
  }
}

// The Summary's advice: a session's findings, its weak places and how its task went.
import {usualA4Of} from '../analysis/tuningOffer';
import type {Analysis} from '../analysis/types';
import {findingsOf, isOrdinaryTuning, type Finding} from '../findings';
import {LOOK_BACK_DAYS, placesOf, type Places} from '../places';
import type {Session} from '../sessions/session';
import type {Steps} from '../steps';
import {taskReportOf, type TaskReport} from '../task';
import {doubtOf} from './sessionFigures';

/** A session's analysis, and what was found in it. */
export interface Advised {
  analysis: Analysis;
  findings: readonly Finding[];
}

export interface Advice extends Advised {
  places: Places;
}

/** A session, after the earlier ones that its advice rests on. Takes the history oldest first. */
export function leadingUpTo(sessionId: string, history: readonly Session[]): Session[] {
  // From the end, since it is asked at every change of the store, and mostly about a new session.
  let last = history.length - 1;
  while (last >= 0 && history[last].id !== sessionId) {
    last -= 1;
  }
  let first = last;
  while (first > 0 && history[first - 1].localDay > history[last].localDay - LOOK_BACK_DAYS) {
    first -= 1;
  }
  return last < 0 ? [] : history.slice(first, last + 1);
}

/** The analysis is that of the last of `sessions`. Its places are judged with the days before. */
export function* advise(analysis: Analysis, sessions: readonly Session[]): Steps<Advice> {
  const places = yield* placesOf(sessions, analysis);
  return {analysis, places, findings: yield* findingsOf(analysis, places.weak)};
}

export interface TaskAdvice extends Advice {
  taskReport: TaskReport | null;
}

/** As one piece of work, so that the Summary's first screenful is laid out once. */
export function* adviseOnTask(analysis: Analysis, sessions: readonly Session[]): Steps<TaskAdvice> {
  const advice = yield* advise(analysis, sessions);
  return {...advice, taskReport: yield* taskReportOf(sessions, advice.places)};
}

/** The A at which a session was played, where that is not the A that scored it. */
export interface OwnTuning {
  /** `notes`: no open string was heard, so it may be the hand's doing. */
  source: 'strings' | 'notes';
  a4Hz: number;
  accuracy: number;
  /** People tune to this A, so it is no fault. */
  isOrdinary: boolean;
}

export function ownTuningOf({tuning}: Analysis): OwnTuning | null {
  return tuning.differs
    ? {
        source: tuning.source === 'strings' ? 'strings' : 'notes',
        a4Hz: Math.round(tuning.a4Hz),
        accuracy: tuning.accuracy,
        isOrdinary: usualA4Of(tuning) !== null,
      }
    : null;
}

/** What to practise. An ordinary tuning is told on a line of its own instead. */
export const adviceOf = ({findings}: Advised): readonly Finding[] =>
  findings.filter(finding => !isOrdinaryTuning(finding));

/** In a shorter session, finding nothing says little about the playing. */
const TELLING_NOTE_COUNT = 60;

/** A task rests on several days, so it can still be open when one session's notes prove no fault. */
export function whyNoAdvice(
  session: Session,
  {taskReport}: TaskAdvice,
): 'task' | 'tooFew' | 'none' {
  if (taskReport && ['persists', 'better', 'overshot'].includes(taskReport.result)) {
    return 'task';
  }
  return session.noteCount < TELLING_NOTE_COUNT || doubtOf(session) ? 'tooFew' : 'none';
}

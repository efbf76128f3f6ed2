import {subjectsOf} from '../practice/findings';
import type {Places} from '../practice/places';
import type {Session} from '../practice/sessions/session';
import {isSameFault, type TaskReport} from '../practice/task';
import type {Gain} from '../practice/trends/lastTime';
import {overlap} from '../practice/trends/subjects';
import {fixedPlaceSentence} from './places';
import {subjectInWords} from './trends';
import type {Words} from './words';

const MOST_GAINS = 2;

export interface SessionProgress {
  session: Session;
  places: Places;
  taskReport: TaskReport | null;
}

/** What has come closer since last time, and the places that are fixed. The day's task has its own line. */
export function progressSentences(
  {session, places, taskReport}: SessionProgress,
  gains: readonly Gain[],
  words: Words,
  nameOfPiece: (pieceId: string) => string,
): string[] {
  const {t} = words;
  const fault = taskReport?.task.fault;
  const taskSubject = fault && subjectsOf(fault)[0];
  const closer = gains
    .filter(({subject}) => !taskSubject || !overlap(subject, taskSubject))
    .slice(0, MOST_GAINS)
    .map(gain =>
      t(`trends.since.${gain.outcome}`, {
        subject: subjectInWords(gain.subject, session.digest?.rows ?? [], words),
      }),
    );
  const fixed = places.fixed
    .filter(place => !fault || !isSameFault(place, fault))
    .map(place =>
      fixedPlaceSentence(
        place,
        words,
        words.noteName,
        place.pieceId ? nameOfPiece(place.pieceId) : '',
      ),
    );
  return [...closer, ...fixed];
}

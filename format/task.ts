import {stoppedStringOf} from '../practice/music/fingerboard';
import {midisOf} from '../practice/findings/finding';
import type {Task, TaskReport} from '../practice/task';
import {findingSentences} from './findings';
import {fingerInWords} from './fingers';
import {formOf, namesOf} from './places';
import type {Words} from './words';

type PieceNamer = (pieceId: string) => string;

const sideOf = (cents: number) => (cents > 0 ? 'sharp' : 'flat');

/** What Live says of the task before Start. */
export function taskSentences(task: Task, words: Words, nameOfPiece: PieceNamer) {
  const {t, noteName} = words;
  const {fault, missCount, dayCount} = task;
  const {advice, observation, instruction = observation} = findingSentences(fault, words, noteName);
  const isPlace = fault.kind === 'place';
  return {
    heading: isPlace ? `${t('live.today')} · ${nameOfPiece(fault.pieceId ?? '')}` : t('live.today'),
    instruction: isPlace ? t(`task.place.${formOf(fault)}`, namesOf(fault, noteName)) : instruction,
    advice,
    evidence: t(`task.${missCount < dayCount ? 'days' : 'everyDay'}.${sideOf(fault.cents)}`, {
      misses: missCount,
      of: dayCount,
    }),
  };
}

function subjectOf({fault}: Task, words: Words, nameOfPiece: PieceNamer): string {
  const {t, noteName, pitchName, list} = words;
  if (fault.kind === 'handPosition') {
    return t('task.subject.hand');
  }
  if (fault.kind === 'place') {
    // No note is named, since the advice below may now begin the same place at its neighbour.
    return t('task.subject.place', {piece: nameOfPiece(fault.pieceId ?? '')});
  }
  if (fault.kind === 'biasedNote' && fault.finger === null) {
    return noteName(fault.midi, fault.spelled);
  }
  const strings = new Set(midisOf(fault).map(midi => pitchName(stoppedStringOf(midi))));
  return t('task.subject.finger', {
    finger: fault.finger && fingerInWords(fault.finger, midisOf(fault), words),
    strings: list([...strings]),
  });
}

/** "Task: 2nd finger on A. In tune now!" */
export function taskResultSentence(
  {task, result}: TaskReport,
  words: Words,
  nameOfPiece: PieceNamer,
): string {
  const {cents} = task.fault;
  const key =
    result === 'persists'
      ? sideOf(cents)
      : result === 'overshot'
        ? (`${sideOf(-cents)}Now` as const)
        : result;
  return words.t('task.line', {
    subject: subjectOf(task, words, nameOfPiece),
    result: words.t(`task.result.${key}`),
  });
}

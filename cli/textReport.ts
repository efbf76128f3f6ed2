import {createWords} from '../format/words';
import {accuracyPercent, meanCents} from '../practice/noteTotals';
import {sessionAccuracy, type Session} from '../practice/session';
import {DEFAULT_SETTINGS} from '../practice/settings';
import {isRare, MIN_RANKED_COUNT, worstFirst} from '../practice/weakestNotes';
import type {Hearing} from './hearFile';
import {printable} from './printable';

const words = createWords('en', DEFAULT_SETTINGS);

function figureLines(session: Session): string[] {
  return [
    ['Notes', words.number(session.noteCount)],
    ['Accuracy', words.percent(sessionAccuracy(session))],
    ['Mean error', `${words.number(session.meanAbsCents, 1)} cents`],
    ['Tendency', `${words.signed(session.meanSignedCents, 1)} cents`],
  ].map(([name, value]) => name.padEnd(12) + value);
}

function tableLines({noteTotals}: Session): string[] {
  const rows = worstFirst(noteTotals).map(row => [
    words.noteName(row.midi) + (isRare(row) ? ' *' : ''),
    words.number(row.count),
    words.percent(accuracyPercent(row.inTuneCount, row.count)),
    words.signed(meanCents(row), 1),
  ]);
  return [
    ...[['Note', 'Count', 'Accuracy', 'Mean cents'], ...rows].map(
      ([name, ...figures]) => name.padEnd(5) + figures.map(figure => figure.padStart(12)).join(''),
    ),
    ...(noteTotals.some(isRare) ? [`* played fewer than ${MIN_RANKED_COUNT} times`] : []),
  ];
}

export function textReport(file: string, {session}: Hearing): string {
  const heading = [printable(file), `${words.clock(session.activeMs)} · ${words.tuning(session)}`];
  const sections =
    session.noteCount === 0 ? [['Nothing heard']] : [figureLines(session), tableLines(session)];
  return [heading, ...sections].map(lines => `${lines.join('\n')}\n`).join('\n');
}

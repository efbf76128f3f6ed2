import {periodTextOf} from '../format/periodText';
import {pieceNamer} from '../format/pieces';
import {progressSentences} from '../format/progress';
import {pieceLines} from '../format/shareText';
import {taskResultSentence} from '../format/task';
import {localDayOf} from '../practice/calendar/localDay';
import {advise, adviseOnTask, leadingUpTo} from '../practice/report/advice';
import {pieceResultsOf} from '../practice/report/pieceResults';
import {doubtOf} from '../practice/report/sessionFigures';
import type {Session} from '../practice/sessions/session';
import {finish} from '../practice/steps';
import {latestDaysOf, rangeWithATrend, trendsOf} from '../practice/trends';
import {gainsSinceLastTime} from '../practice/trends/lastTime';
import {noteReportOf} from '../practice/trends/noteReport';
import {analyseBackup, type AnalysedBackup} from './analyseBackup';
import {piecesJson, placesJson, summaryJson} from './jsonReport';
import {loadBackup} from './loadBackup';
import {parseOrRefuse, Refusal, reportFileRefusal} from './refusal';
import {print, userPath, write} from './terminal';
import {plainText, textReport} from './textReport';
import {words} from './words';

const USAGE = `Usage: violin-intonation review [--json] FILE.backup

Prints what Trends says of a whole backup, and then each session's Summary, newest first.

  --json      one line of JSON, with every note, piece and weak place
  -h, --help  this text`;

/** Null if too few sessions count. */
function wholeTrendsOf({sessions: history, pieces}: AnalysedBackup) {
  const today = localDayOf(new Date());
  const filter = {range: 'all', pieceId: null, today} as const;
  const hasTrend = rangeWithATrend(latestDaysOf(history, filter), 'all', today);
  return hasTrend ? finish(trendsOf(history, pieces, filter)) : null;
}

/** Each session is printed as it is done, so that years of notes never lie in one string. */
async function printJson(backup: AnalysedBackup) {
  await write('{"sessions":[');
  for (const [index, session] of backup.sessions.entries()) {
    const {id, startedAt, label, leftOut} = session;
    const recent = leadingUpTo(id, backup.sessions);
    const summary = {session, ...finish(advise(backup.analysisOf(session), recent))};
    const entry = {
      ...{id, startedAt, label, leftOut},
      damaged: backup.isDamaged(session),
      ...summaryJson(summary),
      pieces: piecesJson(summary),
      places: placesJson(summary),
    };
    await write((index > 0 ? ',' : '') + JSON.stringify(entry));
  }
  const verdict = wholeTrendsOf(backup)?.verdict.kind ?? 'tooEarly';
  const nameOf = pieceNamer(backup.pieces, words);
  const names = Object.fromEntries(backup.pieces.map(({id}) => [id, nameOf(id)]));
  await print(`],"pieceNames":${JSON.stringify(names)},"verdict":${JSON.stringify(verdict)}}`);
}

function summaryText(session: Session, backup: AnalysedBackup, nameOf: (id: string) => string) {
  const {sessions} = backup;
  const title = [words.moment(session, true), session.label, session.leftOut && 'not in Trends'];
  const recent = leadingUpTo(session.id, sessions);
  const summary = {session, ...finish(adviseOnTask(backup.analysisOf(session), recent))};
  const gains = gainsSinceLastTime(session, sessions);
  return textReport(title.filter(Boolean).join(' · '), summary, {
    progressLines: [
      summary.taskReport ? taskResultSentence(summary.taskReport, words, nameOf) : [],
      doubtOf(session) ? [] : progressSentences(summary, gains, words, nameOf),
      backup.isDamaged(session) ? words.t('summary.damaged') : [],
    ].flat(),
    pieceLines: pieceLines({results: pieceResultsOf(session, sessions), nameOf}, words),
    nameOfPiece: nameOf,
  });
}

async function printText(backup: AnalysedBackup) {
  const trends = wholeTrendsOf(backup);
  await print(
    trends
      ? plainText(periodTextOf(trends, finish(noteReportOf(trends)), backup.pieces, words))
      : 'Too few sessions for a trend.',
  );
  const nameOf = pieceNamer(backup.pieces, words);
  for (const session of [...backup.sessions].reverse()) {
    await write(`\n────────\n\n${summaryText(session, backup, nameOf)}`);
  }
}

export async function review(args: string[]): Promise<void> {
  const {values, positionals: files} = parseOrRefuse({
    args,
    allowPositionals: true,
    options: {json: {type: 'boolean'}, help: {type: 'boolean', short: 'h'}},
  });
  if (values.help) {
    await print(USAGE);
    return;
  }
  if (files.length !== 1) {
    throw new Refusal('name one backup file; see review --help');
  }
  try {
    await (values.json ? printJson : printText)(
      analyseBackup(await loadBackup(userPath(files[0]))),
    );
  } catch (error) {
    reportFileRefusal(files[0], error);
  }
}

import {periodTextOf} from '../format/periodText';
import {localDayOf} from '../practice/calendar/localDay';
import {finish} from '../practice/steps';
import {latestDaysOf, rangeWithATrend, trendsOf} from '../practice/trends';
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
    const summary = backup.summaryOf(session);
    const entry = {
      ...{id, startedAt, label, leftOut},
      ...summaryJson(summary),
      pieces: piecesJson(summary),
      places: placesJson(summary),
    };
    await write((index > 0 ? ',' : '') + JSON.stringify(entry));
  }
  const verdict = wholeTrendsOf(backup)?.verdict.kind ?? 'tooEarly';
  await print(`],"verdict":${JSON.stringify(verdict)}}`);
}

async function printText(backup: AnalysedBackup) {
  const summaries = backup.sessions.map(session => {
    const title = [words.moment(session, true), session.label, session.leftOut && 'not in Trends'];
    return textReport(title.filter(Boolean).join(' · '), backup.summaryOf(session));
  });
  const trends = wholeTrendsOf(backup);
  const period = trends
    ? plainText(periodTextOf(trends, finish(noteReportOf(trends)), backup.pieces, words))
    : 'Too few sessions for a trend.';
  await write([`${period}\n`, ...summaries.reverse()].join('\n────────\n\n'));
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

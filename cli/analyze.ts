import {resolve} from 'node:path';
import {hearFile} from './hearFile';
import {jsonReport, liveEntryOf, type LiveEntry} from './jsonReport';
import {ANALYZE_USAGE, parseAnalyzeOptions} from './options';
import {reportRefusal} from './refusal';
import {textReport} from './textReport';

const BAD_FILE_EXIT_CODE = 1;

/** `npm run analyze` moves to the project's root first, and keeps the user's folder in INIT_CWD. */
function userFolder(): string {
  const {INIT_CWD, npm_package_json, npm_lifecycle_event} = process.env;
  const isOwnScript =
    npm_lifecycle_event === 'analyze' && npm_package_json === resolve(__dirname, '../package.json');
  return (isOwnScript && INIT_CWD) || process.cwd();
}

/** Waits for the reader, so that reports don't pile up in memory behind a slow one. */
const print = (text: string) => new Promise(done => process.stdout.write(`${text}\n`, done));

export async function analyze(args: string[]): Promise<void> {
  const {files, settings, json, help} = parseAnalyzeOptions(args);
  if (help) {
    await print(ANALYZE_USAGE);
    return;
  }
  for (const file of files) {
    try {
      const live: LiveEntry[] = [];
      const hearing = await hearFile(resolve(userFolder(), file), settings, reading => {
        if (json) {
          live.push(liveEntryOf(reading));
        }
      });
      await print(json ? jsonReport(file, hearing, live) : textReport(file, hearing));
    } catch (error) {
      reportRefusal(file, error);
      process.exitCode = BAD_FILE_EXIT_CODE;
    }
  }
}

import {resolve} from 'node:path';
import {hearFile} from './hearFile';
import {jsonReport, liveEntryOf, type LiveEntry} from './jsonReport';
import {ANALYZE_USAGE, parseAnalyzeOptions} from './options';
import {printable} from './printable';
import {createProgressLine} from './progress';
import {reportRefusal} from './refusal';
import {readSound} from './sound/readSound';
import {textReport} from './textReport';
import {createWhyNoNotes} from './whyNoNotes';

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

type Options = ReturnType<typeof parseAnalyzeOptions>;

async function analyzeFile(file: string, {conditions, json}: Options): Promise<void> {
  const live: LiveEntry[] = [];
  const whyNoNotes = createWhyNoNotes();
  const progress = createProgressLine();
  const sound = readSound(resolve(userFolder(), file), progress.show);
  const hearing = await hearFile(sound, conditions, reading => {
    whyNoNotes.add(reading);
    if (json && reading.kind === 'pitch') {
      live.push(liveEntryOf(reading));
    }
  }).finally(progress.clear);

  const report = json ? jsonReport(file, hearing, live) : textReport(file, hearing);
  if (hearing.session.noteCount > 0) {
    await print(report);
  } else if (json) {
    console.error(printable(`${file}: no notes: ${whyNoNotes.reason()}`));
    await print(report);
  } else {
    await print(`${report}No notes: ${whyNoNotes.reason()}.\n`);
  }
}

export async function analyze(args: string[]): Promise<void> {
  const options = parseAnalyzeOptions(args);
  if (options.help) {
    await print(ANALYZE_USAGE);
    return;
  }
  for (const file of options.files) {
    try {
      await analyzeFile(file, options);
    } catch (error) {
      reportRefusal(file, error);
      process.exitCode = BAD_FILE_EXIT_CODE;
    }
  }
}

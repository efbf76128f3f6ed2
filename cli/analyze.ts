import {hearFile} from './hearFile';
import {liveEntryOf, summaryJson, type LiveEntry} from './jsonReport';
import {ANALYZE_USAGE, parseAnalyzeOptions} from './options';
import {printable} from './printable';
import {createProgressLine} from './progress';
import {reportFileRefusal} from './refusal';
import {readSound} from './sound/readSound';
import {print, userPath} from './terminal';
import {textReport} from './textReport';
import {createWhyNoNotes} from './whyNoNotes';

type Options = ReturnType<typeof parseAnalyzeOptions>;

async function analyzeFile(file: string, {conditions, json}: Options): Promise<void> {
  const live: LiveEntry[] = [];
  const whyNoNotes = createWhyNoNotes();
  const progress = createProgressLine();
  const sound = readSound(userPath(file), progress.show);
  const hearing = await hearFile(sound, conditions, reading => {
    whyNoNotes.add(reading);
    if (json && reading.kind === 'pitch') {
      live.push(liveEntryOf(reading));
    }
  }).finally(progress.clear);

  const report = json
    ? JSON.stringify({file, ...summaryJson(hearing), live})
    : textReport(file, hearing);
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
      reportFileRefusal(file, error);
    }
  }
}

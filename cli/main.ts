import {Refusal, reportRefusal} from './refusal';

const USAGE = `Usage: violin-intonation COMMAND

  analyze [OPTIONS] FILE...  score the violin playing in sound files (see analyze --help)
  review [--json] FILE       print what Trends and the Summaries say of a backup
  web [--port N]             serve the app to a browser on this computer`;

const USAGE_EXIT_CODE = 2;

/** Each command loads only its own code, so that it starts sooner. */
async function run([command, ...args]: string[]): Promise<void> {
  switch (command) {
    case 'analyze':
      return (require('./analyze') as typeof import('./analyze')).analyze(args);
    case 'review':
      return (require('./review') as typeof import('./review')).review(args);
    case 'web':
      return (require('./serve') as typeof import('./serve')).serve(args);
    case '--help':
    case '-h':
      return console.log(USAGE);
    case undefined:
      process.exitCode = USAGE_EXIT_CODE;
      return console.error(USAGE);
    default:
      throw new Refusal(`unknown command '${command}'; the commands are analyze, review and web`);
  }
}

export async function main(args: string[]): Promise<void> {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A reader such as `head` has all it wants.
    if (error.code === 'EPIPE') {
      process.exit();
    }
    throw error;
  });
  try {
    await run(args);
  } catch (error) {
    reportRefusal('violin-intonation', error);
    process.exitCode = USAGE_EXIT_CODE;
  }
}

import {parseArgs, type ParseArgsConfig} from 'node:util';
import {printable} from './printable';

/** Input that can't be used. The message is the reason, in the user's terms. */
export class Refusal extends Error {}

/** Prints a refusal as one line. Any other error is a fault of ours, and keeps its stack. */
export function reportRefusal(subject: string, error: unknown): void {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  console.error(printable(`${subject}: ${error.message}`));
}

const BAD_FILE_EXIT_CODE = 1;

export function reportFileRefusal(file: string, error: unknown): void {
  reportRefusal(file, error);
  process.exitCode = BAD_FILE_EXIT_CODE;
}

export function parseOrRefuse<Config extends ParseArgsConfig>(config: Config) {
  try {
    return parseArgs(config);
  } catch (error) {
    const [firstSentence] = (error as Error).message.split(/\.\s/);
    throw new Refusal(`${firstSentence}; see --help`);
  }
}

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

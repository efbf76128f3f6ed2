import {resolve} from 'node:path';

/** `npm run` moves to the project's root first, and keeps the user's folder in INIT_CWD. */
export function userPath(file: string): string {
  const {INIT_CWD, npm_package_json, npm_lifecycle_event = ''} = process.env;
  const isOwnScript =
    ['analyze', 'review'].includes(npm_lifecycle_event) &&
    npm_package_json === resolve(__dirname, '../package.json');
  return resolve((isOwnScript && INIT_CWD) || process.cwd(), file);
}

/** Waits for the reader, so that reports don't pile up in memory behind a slow one. */
export const write = (text: string) => new Promise(done => process.stdout.write(text, done));

export const print = (text: string) => write(`${text}\n`);

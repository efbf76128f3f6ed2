import {chromium} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

/** $CHROMIUM, else the one on the PATH, else Playwright's own. */
export function chromiumPath(): string {
  const onPath = (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, 'chromium'));
  return process.env.CHROMIUM ?? onPath.find(path => existsSync(path)) ?? chromium.executablePath();
}

export const launchChromium = (args: string[] = []) =>
  chromium.launch({executablePath: chromiumPath(), args});

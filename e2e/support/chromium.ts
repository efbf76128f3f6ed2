import {chromium} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

/** $CHROMIUM, else the one on the PATH, else Playwright's own. */
export function chromiumPath(): string {
  const onPath = (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, 'chromium'));
  return process.env.CHROMIUM ?? onPath.find(path => existsSync(path)) ?? chromium.executablePath();
}

const DISABLED_FEATURES = [
  // The address bar's hidden pages take more CPU time to load than the app does.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, so it repeats those that hold back input or use the network.
  'PaintHolding',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export const launchChromium = (args: string[]) =>
  chromium.launch({
    executablePath: chromiumPath(),
    args: [`--disable-features=${DISABLED_FEATURES}`, ...args],
  });

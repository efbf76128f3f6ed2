import type {BrowserContextOptions} from '@playwright/test';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join as joinPath} from 'node:path';
import {WaveFile} from 'wavefile';
import {SAMPLE_RATE_HZ} from '../../pitch';
import {join, silence, toPcm, type Sound} from '../../synth/sound';
import {launchChromium} from './chromium';
import {replaceStored} from './replaceStored';

/** Chromium starts its file as soon as the microphone opens, a moment before the app listens. */
export const LEAD_IN_MS = 1500;

export interface AppOptions extends BrowserContextOptions {
  /** What the microphone hears, from its start, each time it is opened. Silence follows. */
  sound?: Sound;
  sampleRateHz?: number;
  /** 'prompt' leaves access undetermined. */
  microphone?: 'granted' | 'denied' | 'prompt';
  /** What the app has stored, by key. */
  stored?: Iterable<[string, string]>;
  textScale?: number;
}

/** A Chromium has one text size and one microphone file for life, so it holds one app at a time. */
export async function launchBrowser(textScale = 1) {
  const folder = mkdtempSync(joinPath(tmpdir(), 'microphone-'));
  const file = joinPath(folder, 'sound.wav');
  const browser = await launchChromium([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${file}%noloop`,
    `--blink-settings=defaultFontSize=${16 * textScale}`,
  ]);

  async function openApp(address: string, options: Omit<AppOptions, 'textScale'>) {
    const {
      sound = silence(0),
      sampleRateHz = SAMPLE_RATE_HZ,
      microphone = 'granted',
      stored,
      ...contextOptions
    } = options;
    const wave = new WaveFile();
    wave.fromScratch(1, sampleRateHz, '16', toPcm(join(silence(LEAD_IN_MS), sound, silence(500))));
    writeFileSync(file, wave.toBuffer());

    const context = await browser.newContext({
      viewport: {width: 360, height: 740},
      locale: 'en-GB',
      ...contextOptions,
    });
    if (microphone !== 'prompt') {
      await context.grantPermissions(microphone === 'granted' ? ['microphone'] : []);
    }
    const page = await context.newPage();
    const errors: string[] = [];
    context.on('weberror', thrown => errors.push(String(thrown.error().stack)));
    context.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await (stored ? replaceStored(page, stored, address) : page.goto(address));
    await page.getByTestId('live-state').waitFor({timeout: 90_000});
    return {page, errors, close: () => context.close()};
  }

  async function close() {
    await browser.close();
    rmSync(folder, {recursive: true});
  }
  return {openApp, close};
}

/** Opens the app in a Chromium of its own. */
export async function openBrowser(address: string, {textScale, ...options}: AppOptions = {}) {
  const {openApp, close} = await launchBrowser(textScale);
  return {...(await openApp(address, options)), close};
}

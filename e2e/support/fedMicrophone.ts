import type {Page} from '@playwright/test';
import {HOP_SAMPLES} from '../../pitch';
import {toPcm, type Sound} from '../../synth/sound';

/** Text, so that it also works from scripts whose compiler adds helpers to functions. */
const INTERCEPT = `{
  const {set} = Object.getOwnPropertyDescriptor(MessagePort.prototype, 'onmessage');
  Object.defineProperty(MessagePort.prototype, 'onmessage', {
    set(handler) {
      set.call(this, message => {
        if (!(message.data instanceof Int16Array)) return handler(message);
        window.hear = data => handler({data});
        // An empty chunk tells the app that the microphone is alive.
        window.hear(new Int16Array(0));
      });
    },
  });
  const {createMediaStreamSource} = AudioContext.prototype;
  AudioContext.prototype.createMediaStreamSource = function (stream) {
    window.hear = null;
    [window.microphoneTrack] = stream.getAudioTracks();
    return createMediaStreamSource.call(this, stream);
  };
}`;

/**
 * From the next Start on, the app hears only what is given to the returned function, and all of it
 * at once. Time stands still between calls, so Live keeps showing the last moment.
 */
export async function feedMicrophone(page: Page) {
  await page.addInitScript(INTERCEPT);
  await page.evaluate(INTERCEPT);
  return async function hear(sound: Sound) {
    await page.waitForFunction('window.hear && window.microphoneTrack?.readyState === "live"');
    await page.evaluate(`{
      const bytes = atob('${Buffer.from(toPcm(sound).buffer).toString('base64')}');
      const samples = new Int16Array(Uint8Array.from(bytes, byte => byte.charCodeAt(0)).buffer);
      for (let from = 0; from < samples.length; from += ${HOP_SAMPLES}) {
        hear(samples.slice(from, from + ${HOP_SAMPLES}));
      }
      new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    }`);
  };
}

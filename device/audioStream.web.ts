import {FULL_SCALE, HOP_SAMPLES, SAMPLE_RATE_HZ} from '../pitch/limits';
import workletUrl from './browser/chunkWorklet.js?url&no-inline';
import {interruptionFor, openMicrophoneSource} from './browser/microphoneSource';
import type {OpenAudioStream} from './types';

/** A computer's microphone has a level control of its own. */
export const MAKE_UP_GAIN_DB = 0;

/** A browser's microphone, cut into chunks on the audio thread. */
export const openAudioStream: OpenAudioStream = ({onOpened, onSamples, onInterrupted}) => {
  const closing = new AbortController();

  async function connect() {
    // The browser resamples the microphone to the context's rate.
    const context = new AudioContext({sampleRate: SAMPLE_RATE_HZ});
    closing.signal.addEventListener('abort', () => context.close());

    // Loaded first, so that no sound passes before there is something to take it.
    await context.audioWorklet.addModule(workletUrl);
    closing.signal.throwIfAborted();
    const chunker = new AudioWorkletNode(context, 'chunker', {
      channelCount: 1,
      channelCountMode: 'explicit',
      processorOptions: {chunkSamples: HOP_SAMPLES, fullScale: FULL_SCALE},
    });
    chunker.port.onmessage = (message: MessageEvent<Int16Array>) => onSamples(message.data);
    // Its output is silent, but a browser may skip a node that leads nowhere.
    chunker.connect(context.destination);

    const source = await openMicrophoneSource(context, closing.signal, onInterrupted);
    source.connect(chunker);
    onOpened();
  }

  connect().catch(error => onInterrupted(interruptionFor(error)));
  return {close: () => closing.abort()};
};

import {Buffer} from 'node:buffer';
import {SAMPLE_RATE_HZ} from '../../pitch/limits';

/** The least that a real microphone gives: one step of noise now and then. */
export const quietRoom = (ms: number) =>
  Int16Array.from({length: (ms * SAMPLE_RATE_HZ) / 1000}, (_, index) => (index % 400 ? 0 : -1));

interface Surroundings {
  os: 'ios' | 'android';
  emit(event: string, body: string): void;
  isAllowed(): boolean;
}

/**
 * The native half of react-native-live-audio-stream, as patched, written from its source. Calls
 * return nothing, failures arrive later as events, `bufferSize` counts bytes, Android drops its
 * first two chunks, and iOS gives zeros when it has no permission.
 */
export function createFakeAudioStream({os, emit, isAllowed}: Surroundings) {
  let chunksRead = 0;
  let unsent = Buffer.alloc(0);

  const microphone = {
    isOn: false,
    options: null as Record<string, unknown> & {bufferSize: number},
    listenerCount: 0,
    /** Set it, and the next start fails for this reason. */
    heldBy: null as string | null,

    /** Sound reaches the app only in whole chunks, and only while the microphone is on. */
    hear(samples: Int16Array) {
      const bytes = Buffer.alloc(2 * samples.length);
      if (isAllowed()) {
        samples.forEach((sample, index) => bytes.writeInt16LE(sample, 2 * index));
      }
      unsent = Buffer.concat([unsent, bytes]);
      while (microphone.isOn && unsent.length >= microphone.options.bufferSize) {
        const chunk = unsent.subarray(0, microphone.options.bufferSize);
        unsent = unsent.subarray(chunk.length);
        chunksRead += 1;
        if (os === 'ios' || chunksRead > 2) {
          microphone.deliver(chunk);
        }
      }
    },
    /** One chunk as it is: a short read, or one that was already on its way at `stop`. */
    deliver: (bytes: Buffer) => emit('data', bytes.toString('base64')),
    interrupt(reason: string) {
      microphone.isOn = false;
      emit('audioStreamInterrupted', reason);
    },
  };

  const nativeModule = {
    init(options) {
      microphone.options = options;
    },
    start() {
      if (!microphone.options) {
        throw new Error('start() before init() crashes the app');
      }
      const failure = os === 'android' && !isAllowed() ? 'failed' : microphone.heldBy;
      if (failure) {
        Promise.resolve().then(() => microphone.interrupt(failure));
        return;
      }
      microphone.isOn = true;
      chunksRead = 0;
      unsent = Buffer.alloc(0);
    },
    stop() {
      microphone.isOn = false;
    },
    addListener() {
      microphone.listenerCount += 1;
    },
    removeListeners(count: number) {
      microphone.listenerCount -= count;
    },
  };

  return {microphone, nativeModule};
}

import {FULL_SCALE, SAMPLE_RATE_HZ} from '../../pitch/limits';

/** The least that a real microphone gives: one step of noise now and then. */
export const quietRoom = (ms: number) =>
  Int16Array.from({length: (ms * SAMPLE_RATE_HZ) / 1000}, (_, index) => (index % 400 ? 0 : -1));

/**
 * The native half of react-native-audio-api's recorder, written from its source. It starts and
 * stops later than it is asked to, and answers a refusal with a status.
 */
export function createFakeRecorder(os: 'ios' | 'android', isAllowed: () => boolean) {
  const listeners = new Map<string, {event: string; listener: (body: object) => void}>();
  const emit = (name: string, body: object) =>
    [...listeners.values()].forEach(({event, listener}) => event === name && listener(body));
  let lastId = 0;
  let unsent = new Float32Array(0);

  const microphone = {
    isOn: false,
    /** All that the app has asked for. */
    options: {isSessionActive: false} as Record<string, unknown> & {bufferLength?: number},
    listeners,
    /** Set it, and the next start fails, as in a call. */
    isBusy: false,

    /** Sound reaches the app only in whole chunks, and only while the microphone is on. */
    hear(samples: Int16Array) {
      const floats = new Float32Array(unsent.length + samples.length);
      floats.set(unsent);
      samples.forEach((sample, index) => (floats[unsent.length + index] = sample / FULL_SCALE));
      unsent = floats;
      while (microphone.isOn && unsent.length >= microphone.options.bufferLength) {
        const chunk = unsent.subarray(0, microphone.options.bufferLength);
        unsent = unsent.subarray(chunk.length);
        microphone.deliver(isAllowed() ? chunk : chunk.fill(0));
      }
    },
    /** One chunk as it is, such as one that was already on its way at `stop`. */
    deliver: (chunk: Float32Array) => emit('audioReady', {buffer: hostBufferOf(chunk)}),
    interrupt: (type = 'began') => emit('interruption', {type, shouldResume: false}),
    fail: () => emit('recorderError', {message: 'ErrorInternal'}),
  };

  const hostBufferOf = (chunk: Float32Array) => ({
    length: chunk.length,
    numberOfChannels: 1,
    getChannelData: () => chunk,
  });
  const ask = (options: object) => Object.assign(microphone.options, options);

  async function turn(isOn: boolean, isRefused: boolean) {
    await Promise.resolve();
    if (isRefused || microphone.isOn === isOn) {
      return {status: 'error', message: 'Refused'};
    }
    microphone.isOn = isOn;
    unsent = new Float32Array(0);
    return {status: 'success'};
  }

  const globals = {
    createAudioRecorder: () => ({
      start: () => turn(true, microphone.isBusy || !isAllowed()),
      stop: () => turn(false, false),
      setOnAudioReady: options => ask(options) && {status: 'success'},
      clearOnAudioReady() {},
      setOnError() {},
      clearOnError() {},
    }),
    AudioEventEmitter: {
      addAudioEventListener(event, listener) {
        listeners.set(String(++lastId), {event, listener});
        return String(lastId);
      },
      removeAudioEventListener: (_event, id) => listeners.delete(id),
    },
  };

  const nativeModule = {
    install: () => Object.assign(globalThis, globals),
    setAudioSessionOptions: (iosCategory, iosMode, iosOptions) =>
      ask({iosCategory, iosMode, iosOptions}),
    observeAudioInterruptions: (focus, isObserved) => ask({focus: isObserved && focus}),
    async setAudioSessionActivity(isSessionActive) {
      if (isSessionActive && os === 'ios' && microphone.isBusy) {
        throw new Error('Failed to set audio session active state');
      }
      ask({isSessionActive});
    },
  };

  return {microphone, nativeModule};
}

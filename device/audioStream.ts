import {NativeEventEmitter, NativeModules} from 'react-native';
import LiveAudioStream from 'react-native-live-audio-stream';
import {HOP_SAMPLES, SAMPLE_RATE_HZ} from '../pitch/limits';
import {decodePcm} from './pcm';
import type {Interruption, OpenAudioStream} from './types';

/** The Android source that every phone must deliver without noise reduction or gain control. */
const VOICE_RECOGNITION_SOURCE = 6;

/** The quietest room still moves a real microphone, so three seconds of zeros mean it is cut off. */
const MUTED_AFTER_SAMPLES = 3 * SAMPLE_RATE_HZ;

/** That source puts soft playing a metre away at about −50 dBFS, which is the engine's gate. */
export const MAKE_UP_GAIN_DB = 12;

/** A phone's microphone, through the library as patches/ leaves it. */
export const openAudioStream: OpenAudioStream = ({onOpened, onSamples, onInterrupted}) => {
  let zerosInARow = 0;

  // The library's own `on` refuses the event that the patch adds.
  const events = new NativeEventEmitter(NativeModules.RNLiveAudioStream);
  const subscriptions = [
    events.addListener('data', base64 => {
      const samples = decodePcm(base64 as string);
      zerosInARow = samples.some(sample => sample !== 0) ? 0 : zerosInARow + samples.length;
      if (zerosInARow >= MUTED_AFTER_SAMPLES) {
        onInterrupted('muted');
      } else if (samples.length > 0) {
        onSamples(samples);
      }
    }),
    events.addListener('audioStreamInterrupted', reason => onInterrupted(reason as Interruption)),
  ];

  LiveAudioStream.init({
    sampleRate: SAMPLE_RATE_HZ,
    channels: 1,
    bitsPerSample: 16,
    audioSource: VOICE_RECOGNITION_SOURCE,
    bufferSize: HOP_SAMPLES * Int16Array.BYTES_PER_ELEMENT,
    // The library's types demand this, but it never writes a file.
    wavFile: '',
  });
  LiveAudioStream.start();
  onOpened();

  return {
    close() {
      // In this order: iOS warns of every chunk that finds no listener.
      LiveAudioStream.stop();
      subscriptions.forEach(subscription => subscription.remove());
    },
  };
};

import {AudioManager, AudioRecorder} from 'react-native-audio-api';
import {HOP_SAMPLES, SAMPLE_RATE_HZ} from '../pitch/limits';
import {reportCrash} from './crashReports';
import {toSixteenBit} from './pcm';
import type {OpenAudioStream} from './types';

const CHUNKS = {sampleRate: SAMPLE_RATE_HZ, bufferLength: HOP_SAMPLES, channelCount: 1};

/** The quietest room still moves a real microphone, so three seconds of zeros mean it is cut off. */
const MUTED_AFTER_SAMPLES = 3 * SAMPLE_RATE_HZ;

/**
 * Android records from its voice-recognition source, which has no gain control. That puts soft
 * playing a metre away at about −50 dBFS, which is the engine's gate.
 */
export const MAKE_UP_GAIN_DB = 12;

const recorder = new AudioRecorder();

/** The latest start or stop. Each runs on another thread, so the next one waits for it. */
let switching = Promise.resolve();

async function stop(): Promise<void> {
  recorder.clearOnAudioReady();
  recorder.clearOnError();
  AudioManager.observeAudioInterruptions(false);
  await recorder.stop();
  await AudioManager.setAudioSessionActivity(false);
}

/** A phone's microphone. */
export const openAudioStream: OpenAudioStream = ({onOpened, onSamples, onInterrupted}) => {
  let zerosInARow = 0;

  function passOn(floats: Float32Array) {
    zerosInARow = floats.some(sample => sample !== 0) ? 0 : zerosInARow + floats.length;
    if (zerosInARow >= MUTED_AFTER_SAMPLES) {
      onInterrupted('muted');
    } else {
      onSamples(toSixteenBit(floats));
    }
  }

  async function start() {
    // Measurement mode turns off iOS's speech filtering and gain control.
    AudioManager.setAudioSessionOptions({iosCategory: 'record', iosMode: 'measurement'});
    // Android tells of a call by taking the audio focus. This kind lets a drone app play on.
    AudioManager.observeAudioInterruptions('gainTransientMayDuck');
    await AudioManager.setAudioSessionActivity(true);
    recorder.onError(() => onInterrupted('failed'));
    recorder.onAudioReady(CHUNKS, ({buffer}) => passOn(buffer.getChannelData(0)));
    const {status} = await recorder.start();
    return status === 'success' ? onOpened() : onInterrupted('failed');
  }

  const interruptions = AudioManager.addSystemEventListener('interruption', ({type}) => {
    if (type === 'began') {
      onInterrupted('otherApp');
    }
  });
  switching = switching.then(start).catch(() => onInterrupted('failed'));

  return {
    close() {
      interruptions.remove();
      switching = switching.then(stop).catch(reportCrash);
    },
  };
};

// Takes the place of device/browser/microphoneSource. At `/?demo` a synthesised violin plays.
import * as real from '../device/browser/microphoneSource';
import {FULL_SCALE, SAMPLE_RATE_HZ} from '../pitch/limits';
import {demoPassage} from '../synth/passages';

let passage: AudioBuffer | undefined;

function synthesisePassage(): AudioBuffer {
  const samples = demoPassage();
  const buffer = new AudioBuffer({length: samples.length, sampleRate: SAMPLE_RATE_HZ});
  buffer.getChannelData(0).set(Float32Array.from(samples, sample => sample / FULL_SCALE));
  return buffer;
}

const synthesised: typeof real = {
  ...real,
  microphonePermission: async () => 'granted',
  async openMicrophoneSource(context) {
    passage ??= synthesisePassage();
    const source = new AudioBufferSourceNode(context, {buffer: passage, loop: true});
    // Aloud too, so that the tester hears what is being read.
    source.connect(context.destination);
    source.start();
    return source;
  },
};

export const {interruptionFor, microphonePermission, promptForMicrophone, openMicrophoneSource} =
  new URLSearchParams(location.search).has('demo') ? synthesised : real;

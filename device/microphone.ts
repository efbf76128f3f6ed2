import {openAudioStream} from './audioStream';
import {watchForStall} from './stallWatch';
import type {Interruption, Microphone, MicrophoneHandlers} from './types';

export type {Interruption};

/**
 * Turns the microphone on, and returns at once: a failure to open arrives as an interruption.
 * After `close` or an interruption the microphone is off and no handler is called again.
 */
export function openMicrophone({onSamples, onInterrupted}: MicrophoneHandlers): Microphone {
  let open = true;
  const stallWatch = watchForStall(hasOpened => interrupt(hasOpened ? 'stalled' : 'failed'));
  const stream = openAudioStream({
    onOpened: stallWatch.noteOpened,
    onSamples(samples) {
      if (open) {
        stallWatch.noteChunk();
        onSamples(samples);
      }
    },
    onInterrupted: interrupt,
  });

  function close() {
    if (open) {
      open = false;
      stallWatch.stop();
      stream.close();
    }
  }

  function interrupt(reason: Interruption) {
    if (open) {
      close();
      onInterrupted(reason);
    }
  }

  return {close};
}

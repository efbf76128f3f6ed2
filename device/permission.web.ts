import {
  interruptionFor,
  microphonePermission,
  promptForMicrophone,
} from './browser/microphoneSource';
import type {MicrophoneAccess} from './types';

/** A page cannot open the browser's settings. */
export const HAS_SYSTEM_SETTINGS: boolean = false;

export async function checkMicrophoneAccess(): Promise<MicrophoneAccess> {
  const state = await microphonePermission();
  return state === 'prompt' ? 'undetermined' : state;
}

export async function requestMicrophoneAccess(): Promise<MicrophoneAccess> {
  try {
    await promptForMicrophone();
  } catch (error) {
    if (interruptionFor(error) === 'revoked') {
      // A prompt that was only dismissed can be shown again.
      return (await microphonePermission()) === 'prompt' ? 'undetermined' : 'denied';
    }
    // A missing or busy microphone is no refusal: opening it will say what is wrong.
  }
  return 'granted';
}

export async function openSystemSettings(): Promise<void> {}

import type {Interruption} from '../types';

/** A browser's speech filters treat a held note as noise, and fade it out. */
const UNFILTERED: MediaStreamConstraints = {
  audio: {echoCancellation: false, noiseSuppression: false, autoGainControl: false},
};

const INTERRUPTIONS: Record<string, Interruption> = {
  NotAllowedError: 'revoked',
  NotReadableError: 'otherApp',
};

/** Why the microphone did not open. */
export function interruptionFor(error: unknown): Interruption {
  return (error instanceof DOMException && INTERRUPTIONS[error.name]) || 'failed';
}

export async function microphonePermission(): Promise<PermissionState> {
  return (await navigator.permissions.query({name: 'microphone'})).state;
}

/** Shows the browser's prompt if it is due, and leaves the microphone off. */
export async function promptForMicrophone(): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia(UNFILTERED);
  stream.getTracks().forEach(track => track.stop());
}

/** The microphone as an audio node, on until `closing` is aborted. */
export async function openMicrophoneSource(
  context: AudioContext,
  closing: AbortSignal,
  onInterrupted: (reason: Interruption) => void,
): Promise<AudioNode> {
  const stream = await navigator.mediaDevices.getUserMedia(UNFILTERED);
  const [track] = stream.getAudioTracks();
  if (closing.aborted) {
    track.stop();
    throw closing.reason;
  }
  closing.addEventListener('abort', () => track.stop());
  track.onmute = () => onInterrupted('muted');
  // A track ends alike when access is withdrawn and when the microphone is unplugged.
  track.onended = async () =>
    onInterrupted((await microphonePermission()) === 'granted' ? 'failed' : 'revoked');
  return context.createMediaStreamSource(stream);
}

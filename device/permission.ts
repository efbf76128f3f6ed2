import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {check, PERMISSIONS, request, type PermissionStatus} from 'react-native-permissions';
import type {MicrophoneAccess} from './types';

export type {MicrophoneAccess};

export const HAS_SYSTEM_SETTINGS: boolean = true;

/** Android admits that it will prompt no more only in answer to a request, so that is remembered. */
let androidStoppedPrompting = false;
let androidWasRefused = false;
let androidDismissals = 0;

/** Sooner than a prompt can be shown, read and dismissed. */
const NO_PROMPT_MS = 700;
/** A phone so slow that its silence passes for dismissals must still lead to the settings. */
const MOST_DISMISSALS = 2;

/**
 * React Native answers `never_ask_again` whenever no rationale is due: after the last refusal, when
 * no prompt was shown, and also when the first prompt is dismissed with Back or a tap beside it.
 */
function hasStoppedPrompting(answer: string, waitedMs: number): boolean {
  androidWasRefused ||= answer === 'denied';
  return (
    answer === 'never_ask_again' &&
    (androidWasRefused || waitedMs < NO_PROMPT_MS || ++androidDismissals > MOST_DISMISSALS)
  );
}

function androidAccess(granted: boolean): MicrophoneAccess {
  if (granted) {
    return 'granted';
  }
  return androidStoppedPrompting ? 'denied' : 'undetermined';
}

/** The library's `denied` means "not asked yet"; a refusal is `blocked`. */
function iosAccess(status: PermissionStatus): MicrophoneAccess {
  if (status === 'granted') {
    return 'granted';
  }
  return status === 'denied' ? 'undetermined' : 'denied';
}

export async function checkMicrophoneAccess(): Promise<MicrophoneAccess> {
  return Platform.OS === 'android'
    ? androidAccess(await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO))
    : iosAccess(await check(PERMISSIONS.IOS.MICROPHONE));
}

export async function requestMicrophoneAccess(): Promise<MicrophoneAccess> {
  if (Platform.OS !== 'android') {
    return iosAccess(await request(PERMISSIONS.IOS.MICROPHONE));
  }
  const askedAtMs = Date.now();
  const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  androidStoppedPrompting = hasStoppedPrompting(answer, Date.now() - askedAtMs);
  return androidAccess(answer === 'granted');
}

export function openSystemSettings(): Promise<void> {
  // The player may choose "Ask every time" there, which brings the prompt back.
  androidStoppedPrompting = androidWasRefused = false;
  return Linking.openSettings();
}

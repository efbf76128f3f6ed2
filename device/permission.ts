import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {check, PERMISSIONS, request, type PermissionStatus} from 'react-native-permissions';
import type {MicrophoneAccess} from './types';

export type {MicrophoneAccess};

export const HAS_SYSTEM_SETTINGS: boolean = true;

/** Android admits that it will prompt no more only in answer to a request, so that is remembered. */
let androidStoppedPrompting = false;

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
  const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  androidStoppedPrompting = answer === 'never_ask_again';
  return androidAccess(answer === 'granted');
}

export function openSystemSettings(): Promise<void> {
  // The player may choose "Ask every time" there, which brings the prompt back.
  androidStoppedPrompting = false;
  return Linking.openSettings();
}

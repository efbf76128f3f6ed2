import Share from 'react-native-share';
import type {ShareOutcome} from './types';

/** The library's `success` is not read: on Android it is false after most real shares. */
export async function shareText(text: string): Promise<ShareOutcome> {
  await Share.open({message: text, failOnCancel: false});
  return 'offered';
}

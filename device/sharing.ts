import Share from 'react-native-share';
import type {ShareOutcome} from './types';

export async function shareText(text: string): Promise<ShareOutcome> {
  const {success} = await Share.open({message: text, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
}

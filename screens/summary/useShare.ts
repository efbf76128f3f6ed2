import {useRef} from 'react';
import {shareText} from '../../device/sharing';
import {shareTextOf} from '../../format/shareText';
import {useWords} from '../../format/useWords';
import type {Finding} from '../../practice/findings';
import type {Session} from '../../practice/session';
import {showToast} from '../shell/Toasts';

/** Opens the share sheet. A second tap while it opens is ignored, and cancelling says nothing. */
export function useShare(session: Session, findings: readonly Finding[]): () => Promise<void> {
  const words = useWords();
  const sharing = useRef(false);
  return async () => {
    if (sharing.current) {
      return;
    }
    sharing.current = true;
    try {
      if ((await shareText(shareTextOf(session, findings, words))) === 'copied') {
        showToast(words.t('share.copied'));
      }
    } catch {
      showToast(words.t('share.failed'));
    } finally {
      sharing.current = false;
    }
  };
}

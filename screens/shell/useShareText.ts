import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {shareText} from '../../device/sharing';
import {showToast} from './Toasts';

/** Opens the share sheet. A second tap while it opens is ignored, and cancelling says nothing. */
export function useShareText(textOf: () => string): () => Promise<void> {
  const {t} = useTranslation();
  const sharing = useRef(false);
  return async () => {
    if (sharing.current) {
      return;
    }
    sharing.current = true;
    try {
      if ((await shareText(textOf())) === 'copied') {
        showToast(t('share.copied'));
      }
    } catch {
      showToast(t('share.failed'));
    } finally {
      sharing.current = false;
    }
  };
}

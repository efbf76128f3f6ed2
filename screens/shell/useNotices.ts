import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {subscribeToNotices, undoDelete, useAppDispatch, type Notice} from '../../store';
import {openSummary} from './routes';
import {showToast} from './Toasts';

/** Turns what the store announces into toasts and Summaries. Notices from the launch wait until `canShow`. */
export function useNotices(canShow: boolean): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [waiting, setWaiting] = useState<Notice[]>([]);

  useEffect(() => subscribeToNotices(notice => setWaiting(earlier => [...earlier, notice])), []);

  useEffect(() => {
    if (!canShow || waiting.length === 0) {
      return;
    }
    setWaiting(all => all.slice(waiting.length));
    for (const notice of waiting) {
      if (notice.kind === 'completed') {
        openSummary(notice.sessionId);
        if (notice.cause !== 'stop') {
          showToast(t(`notices.${notice.cause}`));
        }
      } else if (notice.kind === 'deleted') {
        showToast(t('notices.deleted'), {
          label: t('common.undo'),
          onPress: () => dispatch(undoDelete(notice.sessionId)),
        });
      } else {
        showToast(t(`notices.${notice.kind}`));
      }
    }
  }, [canShow, waiting, dispatch, t]);
}

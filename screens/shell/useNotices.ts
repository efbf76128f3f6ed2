import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {subscribeToNotices, undoDelete, useAppDispatch} from '../../store';
import {openSummary} from './routes';
import {showToast} from './Toasts';

/** Turns what the store announces into toasts and Summaries. The store holds notices until `canShow`. */
export function useNotices(canShow: boolean): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!canShow) {
      return;
    }
    return subscribeToNotices(notice => {
      if (notice.kind === 'completed') {
        openSummary(notice.sessionId);
        if (notice.cause !== 'stop') {
          showToast(t(`notices.${notice.cause}`));
        }
      } else if (notice.kind === 'deleted') {
        const undo = () => dispatch(undoDelete(notice.sessionId));
        showToast(t('notices.deleted'), {label: t('common.undo'), onPress: undo});
      } else {
        showToast(t(`notices.${notice.kind}`));
      }
    });
  }, [canShow, dispatch, t]);
}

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
    function offerUndo(count: number) {
      showToast(count > 1 ? t('notices.deletedMany', {sessions: count}) : t('notices.deleted'), {
        label: t('common.undo'),
        onPress: () => dispatch(undoDelete()),
      });
    }

    return subscribeToNotices(notice => {
      if (notice.kind === 'completed') {
        openSummary(notice.sessionId);
        if (notice.cause !== 'stop') {
          showToast(t(`notices.${notice.cause}`));
        }
      } else if (notice.kind === 'deleted') {
        offerUndo(notice.count);
      } else if (notice.kind !== 'allDeleted') {
        showToast(t(`notices.${notice.kind}`));
      }
    });
  }, [canShow, dispatch, t]);
}

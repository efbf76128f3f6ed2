import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {endUndo, subscribeToNotices, undoDelete, useAppDispatch, useAppSelector} from '../../store';
import {openSummary} from './routes';
import {hideToast, showToast} from './Toasts';

/** Turns what the store announces into toasts and Summaries. The store holds notices until `canShow`. */
export function useNotices(canShow: boolean): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  // A toast from before would cover Live's note.
  const isRunning = useAppSelector(({live}) => live.session !== null);
  useEffect(() => {
    if (isRunning) {
      hideToast();
    }
  }, [isRunning]);

  useEffect(() => {
    if (!canShow) {
      return;
    }
    function offerUndo(count: number) {
      showToast(count > 1 ? t('notices.deletedMany', {sessions: count}) : t('notices.deleted'), {
        label: t('common.undo'),
        onPress: () => dispatch(undoDelete()),
        onEnd: () => dispatch(endUndo()),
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
      } else if (notice.kind === 'allDeleted') {
        hideToast();
      } else {
        showToast(t(`notices.${notice.kind}`));
      }
    });
  }, [canShow, dispatch, t]);
}

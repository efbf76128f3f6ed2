import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {subscribeToNotices, undoDelete, useAppDispatch} from '../../store';
import {openSummary} from './routes';
import {ACTION_TOAST_MS, showToast} from './Toasts';

/** Turns what the store announces into toasts and Summaries. The store holds notices until `canShow`. */
export function useNotices(canShow: boolean): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!canShow) {
      return;
    }
    // A new toast replaces the last, so it takes over the Undo that the last still offered.
    let deleted: {id: string; atMs: number}[] = [];
    function offerUndo(id: string) {
      const atMs = Date.now();
      deleted = [...deleted.filter(earlier => atMs - earlier.atMs < ACTION_TOAST_MS), {id, atMs}];
      const count = deleted.length;
      showToast(count > 1 ? t('notices.deletedMany', {sessions: count}) : t('notices.deleted'), {
        label: t('common.undo'),
        onPress: () => deleted.splice(0).forEach(session => dispatch(undoDelete(session.id))),
      });
    }

    return subscribeToNotices(notice => {
      if (notice.kind === 'completed') {
        openSummary(notice.sessionId);
        if (notice.cause !== 'stop') {
          showToast(t(`notices.${notice.cause}`));
        }
      } else if (notice.kind === 'deleted') {
        offerUndo(notice.sessionId);
      } else {
        showToast(t(`notices.${notice.kind}`));
      }
    });
  }, [canShow, dispatch, t]);
}

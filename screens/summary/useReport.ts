import {useEffect, useMemo, useState} from 'react';
import type {HeardNote} from '../../pitch';
import {analyseSession} from '../../practice/analysis';
import {reportOf, type Report} from '../../practice/report';
import type {Session} from '../../practice/sessions/session';
import {loadNotes, useAppDispatch} from '../../store';
import {useInSlices} from '../shell/useInSlices';

export interface Reported {
  /** Null until the notes are loaded and analysed. The session's own figures don't wait for it. */
  report: Report | null;
  /** Some of the notes could not be loaded. */
  damaged: boolean;
}

export function useReport(session: Session): Reported {
  const {id, a4Hz, toleranceCents, temperament, key, noteCount, listenedMs} = session;
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{notes: HeardNote[]; damaged: boolean} | null>(null);
  useEffect(() => {
    dispatch(loadNotes(id)).then(setLoaded);
  }, [dispatch, id]);

  const analysis = useInSlices(
    useMemo(
      () =>
        loaded && (() => analyseSession({a4Hz, toleranceCents, temperament, key}, loaded.notes)),
      [loaded, a4Hz, toleranceCents, temperament, key],
    ),
  );
  const report = useInSlices(
    useMemo(
      () => analysis && (() => reportOf({noteCount, listenedMs}, analysis)),
      [analysis, noteCount, listenedMs],
    ),
  );
  return {report, damaged: loaded?.damaged ?? false};
}

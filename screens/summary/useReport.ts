import {useEffect, useMemo, useState} from 'react';
import type {HeardNote} from '../../pitch';
import {analyseSession, type Analysis} from '../../practice/analysis';
import {reportOf, type Report} from '../../practice/report';
import type {Session} from '../../practice/sessions/session';
import {finish} from '../../practice/steps';
import {loadNotes, useAppDispatch} from '../../store';

/** Each part is null until it is known. The session's own figures wait for neither. */
export interface Reported {
  report: Report | null;
  analysis: Analysis | null;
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

  const analysis = useMemo(
    () => loaded && finish(analyseSession({a4Hz, toleranceCents, temperament, key}, loaded.notes)),
    [loaded, a4Hz, toleranceCents, temperament, key],
  );
  const damaged = loaded?.damaged ?? false;
  const report = useMemo(
    () => analysis && reportOf({noteCount, listenedMs}, analysis),
    [analysis, noteCount, listenedMs],
  );
  return useMemo(() => ({report, analysis, damaged}), [report, analysis, damaged]);
}

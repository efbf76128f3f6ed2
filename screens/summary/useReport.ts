import {useEffect, useMemo, useState} from 'react';
import type {HeardNote} from '../../pitch';
import {analyseSession, type Analysis} from '../../practice/analysis';
import {reportOf, type Report} from '../../practice/report';
import {unpackReport} from '../../practice/report/stored';
import type {Session} from '../../practice/sessions/session';
import {finish} from '../../practice/steps';
import {loadNotes, useAppDispatch} from '../../store';

/** With a stored report only zooming needs the notes, so they wait until the screen is in place. */
const LOAD_AFTER_MS = 1000;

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
  const text = session.digest?.report;
  const stored = useMemo(() => (text ? unpackReport(text) : null), [text]);
  const [waitMs] = useState(stored ? LOAD_AFTER_MS : 0);
  const [loaded, setLoaded] = useState<{notes: HeardNote[]; damaged: boolean} | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => dispatch(loadNotes(id)).then(setLoaded), waitMs);
    return () => clearTimeout(timer);
  }, [dispatch, id, waitMs]);

  const analysis = useMemo(
    () => loaded && finish(analyseSession({a4Hz, toleranceCents, temperament, key}, loaded.notes)),
    [loaded, a4Hz, toleranceCents, temperament, key],
  );
  const damaged = loaded?.damaged ?? false;
  const report = useMemo(
    () => (stored && !damaged ? stored : analysis && reportOf({noteCount, listenedMs}, analysis)),
    [stored, damaged, analysis, noteCount, listenedMs],
  );
  return useMemo(() => ({report, analysis, damaged}), [report, analysis, damaged]);
}

import {useEffect, useMemo, useState} from 'react';
import type {HeardNote} from '../../pitch';
import {readSession, type SessionReading} from '../../practice/reading';
import {reportOf, type Report} from '../../practice/report';
import {unpackReport} from '../../practice/report/stored';
import type {Session} from '../../practice/session';
import {loadNotes, useAppDispatch} from '../../store';

/** With a stored report only zooming needs the notes, so they wait until the screen is in place. */
const LOAD_AFTER_MS = 1000;

/** Each part is null until it is known. The session's own figures wait for neither. */
export interface Reported {
  report: Report | null;
  reading: SessionReading | null;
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

  const reading = useMemo(
    () => loaded && readSession({a4Hz, toleranceCents, temperament, key}, loaded.notes),
    [loaded, a4Hz, toleranceCents, temperament, key],
  );
  const damaged = loaded?.damaged ?? false;
  const report = useMemo(
    () => (stored && !damaged ? stored : reading && reportOf({noteCount, listenedMs}, reading)),
    [stored, damaged, reading, noteCount, listenedMs],
  );
  return useMemo(() => ({report, reading, damaged}), [report, reading, damaged]);
}

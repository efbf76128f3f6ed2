import {useEffect, useMemo, useState} from 'react';
import type {HeardNote} from '../../pitch';
import {findingsOf, type Finding} from '../../practice/findings';
import {readSession, type SessionReading} from '../../practice/reading';
import type {Session} from '../../practice/session';
import {loadNotes, useAppDispatch} from '../../store';

export interface ReadSession {
  reading: SessionReading;
  findings: readonly Finding[];
  /** Some of its notes could not be loaded. */
  damaged: boolean;
}

/** A session's reading and findings, or null while its notes load. The figures don't wait for them. */
export function useReading(session: Session): ReadSession | null {
  const {id, a4Hz, toleranceCents, temperament, key} = session;
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{notes: HeardNote[]; damaged: boolean} | null>(null);
  useEffect(() => {
    dispatch(loadNotes(id)).then(setLoaded);
  }, [dispatch, id]);
  return useMemo(() => {
    if (!loaded) {
      return null;
    }
    const reading = readSession({a4Hz, toleranceCents, temperament, key}, loaded.notes);
    return {reading, findings: findingsOf(reading), damaged: loaded.damaged};
  }, [loaded, a4Hz, toleranceCents, temperament, key]);
}

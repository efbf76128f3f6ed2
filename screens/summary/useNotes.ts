import {useEffect, useState} from 'react';
import type {HeardNote} from '../../pitch';
import {loadNotes, useAppDispatch} from '../../store';

export interface StoredNotes {
  notes: readonly HeardNote[];
  damaged: boolean;
}

/** A session's notes, or null while they load. The figures show without waiting for them. */
export function useNotes(sessionId: string): StoredNotes | null {
  const dispatch = useAppDispatch();
  const [stored, setStored] = useState<StoredNotes | null>(null);
  useEffect(() => {
    dispatch(loadNotes(sessionId)).then(setStored);
  }, [dispatch, sessionId]);
  return stored;
}

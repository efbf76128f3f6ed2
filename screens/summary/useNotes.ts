import {useEffect, useState} from 'react';
import type {HeardNote} from '../../pitch';
import {findingsOf, type Finding} from '../../practice/findings';
import type {Session} from '../../practice/session';
import {loadNotes, useAppDispatch} from '../../store';

export interface StoredNotes {
  notes: readonly HeardNote[];
  damaged: boolean;
  findings: readonly Finding[];
}

/** A session's notes and findings, or null while they load. The figures show without waiting for them. */
export function useNotes({id, a4Hz}: Session): StoredNotes | null {
  const dispatch = useAppDispatch();
  const [stored, setStored] = useState<StoredNotes | null>(null);
  useEffect(() => {
    dispatch(loadNotes(id)).then(loaded =>
      setStored({...loaded, findings: findingsOf({a4Hz}, loaded.notes)}),
    );
  }, [dispatch, id, a4Hz]);
  return stored;
}

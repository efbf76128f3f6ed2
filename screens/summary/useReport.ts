import {useEffect, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {HeardNote} from '../../pitch';
import {analyseSession, type Analysis} from '../../practice/analysis';
import {adviseOnTask, leadingUpTo, type TaskAdvice} from '../../practice/report/advice';
import {chartsOf, type Charts} from '../../practice/report/charts';
import {pieceResultsOf, type PieceResult} from '../../practice/report/pieceResults';
import type {Session} from '../../practice/sessions/session';
import {
  analyseFirst,
  loadNotes,
  selectIsBeingAnalysed,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {useInSlices} from '../shell/useInSlices';

/** What is worked out for a session. A part is null until it is ready. */
export interface Report {
  analysis: Analysis | null;
  advice: TaskAdvice | null;
  charts: Charts | null;
  pieces: PieceResult[];
  /** Some of the notes could not be loaded. */
  damaged: boolean;
}

export function useReport(session: Session): Report {
  const {id, a4Hz, toleranceCents, temperament, key, noteCount, listenedMs} = session;
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{notes: HeardNote[]; damaged: boolean} | null>(null);
  useEffect(() => {
    dispatch(analyseFirst(id));
    dispatch(loadNotes(id)).then(setLoaded);
  }, [dispatch, id]);
  const recent = useAppSelector(({history}) => leadingUpTo(id, history.sessions), shallowEqual);
  // Advice given before the pieces are known would change while it is being read.
  const awaitsPieces = useAppSelector(state => selectIsBeingAnalysed(state, id));

  const analysis = useInSlices(
    useMemo(
      () =>
        loaded && (() => analyseSession({a4Hz, toleranceCents, temperament, key}, loaded.notes)),
      [loaded, a4Hz, toleranceCents, temperament, key],
    ),
  );
  const advice = useInSlices(
    useMemo(
      () => (analysis && !awaitsPieces ? () => adviseOnTask(analysis, recent) : null),
      [analysis, recent, awaitsPieces],
    ),
  );
  // The advice is on the first screenful, so the charts wait for it.
  const advised = advice?.analysis ?? null;
  const charts = useInSlices(
    useMemo(
      () => advised && (() => chartsOf({noteCount, listenedMs}, advised)),
      [advised, noteCount, listenedMs],
    ),
  );
  const sessions = useAppSelector(({history}) => history.sessions);
  const pieces = useMemo(() => pieceResultsOf(session, sessions), [session, sessions]);
  return {analysis, advice, charts, pieces, damaged: loaded?.damaged ?? false};
}

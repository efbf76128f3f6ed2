import {analyseSession, type Analysis} from '../practice/analysis';
import {tidyRepertoire, type Repertoire} from '../practice/pieces';
import {
  awaitsAnalysis,
  isStaleOn,
  recogniseSession,
  withCurrentPieces,
} from '../practice/sessions/recogniseSession';
import type {Session} from '../practice/sessions/session';
import {finish} from '../practice/steps';
import type {LoadedBackup} from './loadBackup';

/** About 100 MB. The analyses of more notes are made a second time instead of being kept. */
const MOST_KEPT_NOTES = 300_000;

export interface AnalysedBackup {
  /** Oldest first. */
  sessions: Session[];
  pieces: Repertoire;
  analysisOf(session: Session): Analysis;
  /** Some of its notes could not be read when the backup was saved. */
  isDamaged(session: Session): boolean;
}

/** What the app holds once it has restored a backup and caught up, newest session first. */
export function analyseBackup(backup: LoadedBackup): AnalysedBackup {
  const kept = new Map<string, Analysis>();
  const isLost = isStaleOn(backup.pieces, backup.pieces);
  let repertoire = backup.pieces;
  let noteCount = 0;

  function analysed(session: Session): Session {
    const loaded = awaitsAnalysis(session) && backup.notesOf(session);
    if (!loaded || loaded.damaged) {
      return session;
    }
    const done = finish(recogniseSession(repertoire, session, loaded.notes));
    repertoire = done.repertoire;
    if ((noteCount += loaded.notes.length) <= MOST_KEPT_NOTES) {
      kept.set(session.id, done.analysis);
    }
    return done.session;
  }

  const sessions = backup.sessions
    .map(session => withCurrentPieces(session, backup.pieces, isLost))
    .reverse()
    .map(analysed)
    .reverse()
    .map(session => withCurrentPieces(session, repertoire));
  return {
    sessions,
    pieces: finish(tidyRepertoire(repertoire, sessions)),
    analysisOf: session =>
      kept.get(session.id) ?? finish(analyseSession(session, backup.notesOf(session).notes)),
    isDamaged: session => backup.notesOf(session).damaged,
  };
}

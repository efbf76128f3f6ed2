import {analyseSession, type Analysis} from '../practice/analysis';
import {tidyRepertoire, type Repertoire} from '../practice/pieces';
import {advise, leadingUpTo, type Advice} from '../practice/report/advice';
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

/** What the Summary of one session rests on. */
export interface Summary extends Advice {
  session: Session;
  /** Some of its notes are not in the backup. */
  damaged: boolean;
}

export interface AnalysedBackup {
  /** Oldest first. */
  sessions: Session[];
  pieces: Repertoire;
  summaryOf(session: Session): Summary;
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
    summaryOf(session) {
      const {notes, damaged} = backup.notesOf(session);
      const analysis = kept.get(session.id) ?? finish(analyseSession(session, notes));
      return {session, damaged, ...finish(advise(analysis, leadingUpTo(session.id, sessions)))};
    },
  };
}

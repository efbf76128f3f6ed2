import type {HeardNote, PitchReading} from '../pitch';
import {findingsOf, type Finding} from '../practice/findings';
import {concludeSession} from '../practice/reading';
import {
  MAX_STORED_NOTES,
  newSession,
  type ScoringSettings,
  type Session,
} from '../practice/session';
import {SessionMeter} from '../practice/SessionMeter';
import {readWav} from './readWav';

export interface Hearing {
  session: Session;
  notes: HeardNote[];
  findings: Finding[];
}

/** Listens to a file as the app listens to the microphone, and makes the same session of it. */
export async function hearFile(
  path: string,
  settings: ScoringSettings,
  onPitch: (reading: PitchReading) => void,
): Promise<Hearing> {
  const meter = new SessionMeter(newSession(path, new Date(), settings), [], {
    onReading: reading => reading.kind === 'pitch' && onPitch(reading),
  });
  for await (const samples of readWav(path)) {
    meter.push(samples);
  }
  meter.pause();

  // The app keeps no more notes than these, and its findings rest on them.
  const storedNotes = meter.notes.slice(0, MAX_STORED_NOTES);
  const session = concludeSession({...meter.session, state: 'completed'}, storedNotes);
  return {session, notes: meter.notes, findings: findingsOf(session, storedNotes)};
}

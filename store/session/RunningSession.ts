import {MAKE_UP_GAIN_DB} from '../../device/audioStream';
import {openMicrophone, type Interruption} from '../../device/microphone';
import type {Microphone} from '../../device/types';
import {SAMPLE_RATE_HZ, type HeardNote, type Reading} from '../../pitch';
import {MAX_LISTENED_MS, type Session} from '../../practice/sessions/session';
import {SessionMeter} from '../../practice/sessions/SessionMeter';
import {events} from '../events';
import {RECENT_NOTE_COUNT, type Measured, type RecentNote} from '../slices/live';
import type {NoteStore} from '../storage/NoteStore';

/** Leaves a second for the chunk to end and the write to land within five. */
const CHECKPOINT_EVERY_MS = 4000;

interface ListeningEvents {
  /** The first sound has come, a note has ended, or a second has passed. At most once a chunk. */
  onProgress(): void;
  onCheckpointDue(): void;
  onTimeLimit(): void;
  onInterrupted(reason: Interruption): void;
}

const crosses = (fromMs: number, toMs: number, stepMs: number) =>
  Math.floor(toMs / stepMs) > Math.floor(fromMs / stepMs);

/** Joins the microphone to the meter of a session that has not been stopped. */
export class RunningSession {
  readonly meter: SessionMeter;

  private microphone: Microphone | null = null;
  private newestReading: Reading | null = null;
  private recent: {of: readonly HeardNote[]; count: number; notes: RecentNote[]} | null = null;
  /** The notes as they were last written, how many of them were finished, and how many in all. */
  private written: {notes: readonly HeardNote[]; finishedCount: number; noteCount: number};

  /** `notes` are those that are already stored. */
  constructor(session: Session, notes: readonly HeardNote[] = []) {
    this.meter = new SessionMeter(session, notes, {
      gainDb: MAKE_UP_GAIN_DB,
      onReading: reading => (this.newestReading = reading),
    });
    this.written = {notes: this.meter.notes, finishedCount: notes.length, noteCount: notes.length};
  }

  /** What Live shows. */
  get measured(): Measured {
    const {session, notes} = this.meter;
    if (this.recent?.of !== notes || this.recent.count !== notes.length) {
      const latest = notes.slice(-RECENT_NOTE_COUNT);
      const firstOrdinal = session.noteCount - latest.length + 1;
      const numbered = latest.map((note, index) => ({...note, ordinal: firstOrdinal + index}));
      this.recent = {of: notes, count: notes.length, notes: numbered};
    }
    return {session, recentNotes: this.recent.notes};
  }

  listen({onProgress, onCheckpointDue, onTimeLimit, onInterrupted}: ListeningEvents): void {
    const {meter} = this;
    const leftMs = Math.max(0, MAX_LISTENED_MS - meter.listenedMs);
    let samplesLeft = Math.round((leftMs * SAMPLE_RATE_HZ) / 1000);
    let isFirst = true;

    const onSamples = (chunk: Int16Array) => {
      const fromMs = meter.listenedMs;
      const noteCount = meter.notes.length;
      this.newestReading = null;
      meter.push(chunk.length > samplesLeft ? chunk.subarray(0, samplesLeft) : chunk);
      samplesLeft -= chunk.length;
      if (samplesLeft <= 0) {
        onTimeLimit();
        return;
      }
      if (isFirst || meter.notes.length > noteCount || crosses(fromMs, meter.listenedMs, 1000)) {
        isFirst = false;
        onProgress();
      }
      if (this.newestReading) {
        events.emit('reading', this.newestReading);
      }
      if (crosses(fromMs, meter.listenedMs, CHECKPOINT_EVERY_MS)) {
        onCheckpointDue();
      }
    };
    this.microphone = openMicrophone({onSamples, onInterrupted});
  }

  /** Turns the microphone off. The note that was still sounding counts. */
  pause(): void {
    const {microphone} = this;
    if (microphone) {
      this.microphone = null;
      microphone.close();
      this.meter.pause();
      events.emit('reading', {kind: 'silent', atMs: this.newestReading?.atMs ?? 0, hint: null});
    }
  }

  /** Queues the notes that have changed, the sounding one too, and gives the session they make. */
  writeNotes(store: NoteStore): Session {
    const {notes} = this.meter;
    const {session, lastNotes} = this.meter.ifStopped();
    const {written} = this;
    const firstNew = written.notes === notes ? written.finishedCount : 0;
    const noteCount = notes.length + lastNotes.length;
    if (firstNew < Math.max(noteCount, written.noteCount)) {
      store.write(session.id, notes, firstNew, lastNotes);
      store.remove({id: session.id, noteCount: written.noteCount}, noteCount);
    }
    this.written = {notes, finishedCount: notes.length, noteCount};
    return session;
  }
}

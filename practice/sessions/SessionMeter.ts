import {
  createListener,
  HOP_MS,
  SAMPLE_RATE_HZ,
  toTenths,
  type HeardNote,
  type Listener,
  type Reading,
} from '../../pitch';
import type {Key} from '../music/key';
import {createFollower, type Follower} from '../analysis/follower';
import {remeasure} from './remeasure';
import {recounted, withNotes, type Session} from './session';

const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
const LONGEST_REST_MS = 5 * 60_000;

/** A wait for the next note is practice, unless it is so long that the player had stopped. */
const idlePartOf = (waitMs: number) => (waitMs > LONGEST_REST_MS ? waitMs : 0);

/** A time that was not measured from the session's start stays unknown. */
const withHops = (ms: number | null, hops: number) =>
  ms === null ? null : ms + Math.round(hops * HOP_MS);

/** When the last note ended, and how much of the time before that was idle. */
interface Playing {
  endMs: number;
  idleMs: number;
}

const afterNote = ({endMs, idleMs}: Playing, note: HeardNote): Playing => ({
  endMs: Math.max(endMs, note.startMs + note.durationMs),
  idleMs: idleMs + idlePartOf(note.startMs - endMs),
});

interface MeterOptions {
  /** Make-up gain for a microphone that records softly. */
  gainDb?: number;
  onReading?(reading: Reading): void;
}

/** Turns sound into a session's notes, totals and times, for the app and the command line alike. */
export class SessionMeter {
  /** Every note heard. A resumed session lacks those that were too many to store. */
  notes: HeardNote[];
  follower: Follower;

  private counted: Session;
  private playing: Playing;
  /** The listener of the sound since the last pause, and when that sound began. */
  private run: {listener: Listener; startMs: number} | null = null;
  private sampleCount = 0;
  private soundingHops = 0;
  private faintHops = 0;
  private maskedHops = 0;

  /** To resume a session, give its notes so far. */
  constructor(
    session: Session,
    notes: readonly HeardNote[] = [],
    private readonly options: MeterOptions = {},
  ) {
    this.counted = session;
    this.notes = [...notes];
    this.follower = this.followNotes();
    this.playing = this.hasAllNotes
      ? notes.reduce(afterNote, {endMs: 0, idleMs: 0})
      : {endMs: session.listenedMs, idleMs: session.listenedMs - session.activeMs};
  }

  get session(): Session {
    return this.timed(this.counted, this.playing);
  }

  get listenedMs(): number {
    return this.counted.listenedMs + Math.round(this.sampleCount / SAMPLES_PER_MS);
  }

  get hasAllNotes(): boolean {
    return this.notes.length === this.counted.noteCount;
  }

  push(samples: Int16Array): void {
    this.run ??= this.beginRun();
    this.sampleCount += samples.length;
    this.run.listener.push(samples);
  }

  /** Ends the sound. The note that was still sounding counts, and later sound follows on. */
  pause(): void {
    this.run?.listener.finish();
    this.run = null;
  }

  /** The session if it were stopped now, and the notes that would then follow `notes`. */
  ifStopped(): {session: Session; lastNotes: HeardNote[]} {
    const {run} = this;
    const lastNotes = run
      ? run.listener.unfinished().map(note => ({
          ...note,
          startMs: run.startMs + note.startMs,
        }))
      : [];
    const counted = withNotes(this.counted, this.fromTargets(lastNotes));
    return {session: this.timed(counted, lastNotes.reduce(afterNote, this.playing)), lastNotes};
  }

  /** Measures the whole session at another A. Gives false if some notes are not at hand. */
  retune(a4Hz: number): boolean {
    if (!this.hasAllNotes) {
      return false;
    }
    this.pause();
    this.notes = remeasure(this.notes, this.counted.a4Hz, a4Hz);
    this.changeConditions({a4Hz}, true);
    return true;
  }

  nameAs(key: Key | null, label: string): void {
    // Only pure fifths have targets that depend on the key.
    this.changeConditions({key, label}, this.hasAllNotes && this.counted.temperament !== 'equal');
  }

  private changeConditions(change: Partial<Session>, countAgain: boolean) {
    this.counted = {...this.counted, ...change};
    this.follower = this.followNotes();
    if (countAgain) {
      this.counted = recounted(this.counted, this.fromTargets(this.notes));
    }
  }

  private beginRun() {
    const {a4Hz, toleranceCents} = this.counted;
    const startMs = this.listenedMs;
    const listener = createListener({
      a4Hz,
      toleranceCents,
      gainDb: this.options.gainDb,
      onNote: note => this.add({...note, startMs: startMs + note.startMs}),
      onReading: reading => {
        this.soundingHops += reading.kind === 'silent' ? 0 : 1;
        this.faintHops += reading.kind === 'faint' ? 1 : 0;
        this.maskedHops += reading.kind === 'masked' ? 1 : 0;
        this.options.onReading?.(reading);
      },
    });
    return {listener, startMs};
  }

  private add(note: HeardNote) {
    this.notes.push(note);
    this.follower.add(note);
    this.counted = withNotes(this.counted, this.fromTargets([note]));
    this.playing = afterNote(this.playing, note);
  }

  private followNotes() {
    const follower = createFollower(this.counted);
    this.notes.forEach(note => follower.add(note));
    return follower;
  }

  /** Notes are kept as heard, and counted from the temperament's targets. */
  private fromTargets(notes: readonly HeardNote[]) {
    return this.counted.temperament === 'equal'
      ? notes
      : notes.map(note => ({
          ...note,
          cents: toTenths(note.cents - this.follower.targetCents(note.midi)),
        }));
  }

  /** `counted` holds the times as they stood when this meter was made. */
  private timed(counted: Session, {endMs, idleMs}: Playing): Session {
    const {listenedMs} = this;
    return {
      ...counted,
      listenedMs,
      activeMs: listenedMs - idleMs - idlePartOf(listenedMs - endMs),
      soundingMs: counted.soundingMs + Math.round(this.soundingHops * HOP_MS),
      faintMs: withHops(counted.faintMs, this.faintHops),
      maskedMs: withHops(counted.maskedMs, this.maskedHops),
    };
  }
}

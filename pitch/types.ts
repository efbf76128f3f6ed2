/** A pitch, ready to show: already smoothed, and held through brief gaps. */
export interface PitchReading {
  kind: 'pitch';
  /** Time of the newest sample, from the listener's first. */
  atMs: number;
  /** May lie just outside the scored range. */
  midi: number;
  /** −50 to +50, to one decimal. */
  cents: number;
}

export interface NoPitchReading {
  /**
   * silent: nothing above the room's own noise. faint: a pitch under the level gate.
   * outOfRange: a pitch no violin plays. unclear: a clear sound with no pitch to trust.
   */
  kind: 'silent' | 'faint' | 'outOfRange' | 'unclear';
  atMs: number;
}

export type Reading = PitchReading | NoPitchReading;

/** A finished note in the scored range. */
export interface HeardNote {
  /** Whole milliseconds from the listener's first sample. */
  startMs: number;
  durationMs: number;
  midi: number;
  /** −50 to +50, to one decimal. */
  cents: number;
  /** 0 to 1, to two decimals. */
  confidence: number;
}

export interface ListenerOptions {
  a4Hz: number;
  onReading: (reading: Reading) => void;
  onNote: (note: HeardNote) => void;
}

export interface Listener {
  /** Takes mono 44.1 kHz samples, in chunks of any size. */
  push(samples: Int16Array): void;
  /** Ends the sound, and reports the note that was still sounding. */
  finish(): void;
}

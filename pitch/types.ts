/**
 * What to tell the player, already delayed and held so that it never flashes. A number is the
 * lower of the two notes that the pitch lies between.
 */
export type Hint = 'faint' | 'outOfRange' | 'masked' | number;

/** A pitch, ready to show: already smoothed, and held through brief gaps. */
export interface PitchReading {
  kind: 'pitch';
  /** Time of the newest sample, from the listener's first. */
  atMs: number;
  /** May lie just outside the scored range. */
  midi: number;
  /** −50 to +50, to one decimal. Steadied, so that neither the number nor its colour flickers. */
  cents: number;
  /** This hop's own pitch, from `midi`, with its vibrato. It may pass ±50. */
  rawCents: number;
  /** The other string of a double stop. */
  second: {midi: number; cents: number} | null;
  hint: Hint | null;
}

interface NoPitchReading {
  /**
   * silent: nothing above the room's own noise. faint: a pitch under the level gate.
   * outOfRange: a pitch no violin plays. masked: a louder sound hides the playing.
   * unclear: any other sound with no pitch to trust.
   */
  kind: 'silent' | 'faint' | 'outOfRange' | 'masked' | 'unclear';
  atMs: number;
  hint: Hint | null;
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
  /** Where the finger came down, from `midi`. It may pass ±50. Absent if the note is too short. */
  landedCents?: number;
  /** Where it was before the note's release, counted in the same way. */
  endedCents?: number;
  /** From the start until the pitch had reached `endedCents`; 0 if it landed there. */
  settleMs?: number;
  /** In a double stop, the signed interval to the other note: +386 is a pure major third above. */
  partnerCents?: number;
}

export interface ListenerOptions {
  a4Hz: number;
  /** The edge of the in-tune band, across which readings are steadied. 10 unless given. */
  toleranceCents?: number;
  /** Added to the samples' level before the gate. It is applied in floating point, and never clips. */
  gainDb?: number;
  onReading: (reading: Reading) => void;
  onNote: (note: HeardNote) => void;
}

export interface Listener {
  /** Takes mono 44.1 kHz samples, in chunks of any size. */
  push(samples: Int16Array): void;
  /** Ends the sound, and reports the note that was still sounding. */
  finish(): void;
  /** The notes that `finish` would report now. It changes nothing. */
  unfinished(): HeardNote[];
}

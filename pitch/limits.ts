/** The only rate the engine takes. The browser and the command line resample to it. */
export const SAMPLE_RATE_HZ = 44100;

/** A 16-bit sample lies from minus this to just under it. */
export const FULL_SCALE = 32768;

/** The engine gives one reading for every this many samples. */
export const HOP_SAMPLES = 512;
export const HOP_MS = (1000 * HOP_SAMPLES) / SAMPLE_RATE_HZ;

/** Scored notes run from the open G string (G3) to E7. */
export const LOWEST_MIDI = 55;
export const HIGHEST_MIDI = 100;

/** Live shows pitches from a slack G string up to high harmonics. */
export const LOWEST_HZ = 180;
export const HIGHEST_HZ = 3600;

/** The gates: a sound under −50 dBFS, or under this confidence, has no pitch. */
export const GATE_DB = -50;
export const GATE_CONFIDENCE = 0.85;

/** A shorter sound is no note. */
export const SHORTEST_NOTE_MS = 80;

/** G3, D4, A4 and E5: their pitch is set by the pegs, not by a finger. */
export const OPEN_STRING_MIDIS: readonly number[] = [55, 62, 69, 76];

/** From here on a note is almost as near its neighbour, so which was meant is unknown. */
export const AMBIGUOUS_CENTS = 40;

import type {NoPitchReading} from '../types';

/** A window in which a pitch passed every gate. */
export interface Frame {
  kind: 'pitch';
  /** Counts from 1. The window ends at `hop * HOP_MS`. */
  hop: number;
  /** In cents: 100 times the midi number. */
  pitch: number;
  confidence: number;
  /** The share of the newest 19 ms that does not repeat at this pitch: noise, or another sound. */
  roughness: number;
  /** Of this voice alone, as a share of full scale. */
  power: number;
  /** The pitch comes from YIN, on the newest part of the window; otherwise from all of it. */
  isPrompt: boolean;
  /** All its power is in one partial, as in an electronic beep. */
  isPure: boolean;
  /** The bow has left the string, and the sound is dying away. */
  isFading: boolean;
  /** For how long it had sounded beside the voice before it. */
  waitedHops: number;
  /** The second voice in the window; its power is 0 when there is none. */
  otherPitch: number;
  otherPower: number;
}

export interface NoFrame {
  kind: NoPitchReading['kind'];
  hop: number;
  /** In cents, for a pitch that is too faint or out of range; otherwise 0. */
  pitch: number;
}

import type {Figures} from '../analysis/figures';
import type {Key} from '../music/key';

/** Music that the app knows again when it is played. */
export interface Piece {
  id: string;
  /** What the player calls it, or '' until then. */
  name: string;
  kind: 'scale' | 'arpeggio' | 'music';
  key: Key | null;
  /** The MIDI numbers of its first notes, for an outline. */
  opening: number[];
}

/** In a session's listened time, from the start of the first note to the start of the last. */
export interface TimeSpan {
  fromMs: number;
  toMs: number;
}

/** All that one session holds of one piece. */
export interface PlayedPiece {
  pieceId: string;
  /** In order. Another piece, or tuning, lies between two spans. */
  spans: TimeSpan[];
  figures: Figures;
  /** How many times most of it was played. */
  tries: number;
  /**
   * Its notes in brief, as `packTrace` wrote them, so that places are followed without loading
   * notes.
   */
  trace: string;
}

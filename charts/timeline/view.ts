import {bisector} from 'd3-array';
import {clamp} from '../../practice/clamp';

/** The part of the session that is in sight. */
export interface View {
  fromMs: number;
  toMs: number;
}

/** At this width even the quickest notes have room for their names. */
const NARROWEST_MS = 1500;
/** So many notes on each side show how a place was reached and left. */
const NOTES_AROUND = 6;

type Timed = {startMs: number};

const byStart = bisector((note: Timed) => note.startMs);

export const spanOf = ({fromMs, toMs}: View): number => toMs - fromMs;

/** A view about that wide, with `atMs` at that share of its width as far as the session allows. */
export function viewAt(atMs: number, share: number, wantedMs: number, endMs: number): View {
  const spanMs = clamp(wantedMs, NARROWEST_MS, endMs);
  const fromMs = clamp(atMs - share * spanMs, 0, endMs - spanMs);
  return {fromMs, toMs: fromMs + spanMs};
}

export const canZoomIn = (view: View): boolean => spanOf(view) > NARROWEST_MS + 1;

/** Magnifies by `factor`, and keeps `atMs` where it is. */
export const zoomed = (view: View, factor: number, atMs: number, endMs: number): View =>
  viewAt(atMs, (atMs - view.fromMs) / spanOf(view), spanOf(view) / factor, endMs);

export const isInView = (atMs: number, {fromMs, toMs}: View): boolean =>
  atMs >= fromMs && atMs <= toMs;

/** The indexes of the notes in view: from the first, up to but not including the second. */
export const notesIn = (notes: readonly Timed[], view: View): [number, number] => [
  byStart.left(notes, view.fromMs),
  byStart.right(notes, view.toMs),
];

export const noteNearest = (notes: readonly Timed[], atMs: number): number =>
  byStart.center(notes, atMs);

export function viewAround(notes: readonly Timed[], index: number, endMs: number): View {
  const fromMs = notes[Math.max(0, index - NOTES_AROUND)].startMs;
  const toMs = notes[Math.min(notes.length - 1, index + NOTES_AROUND)].startMs;
  return viewAt((fromMs + toMs) / 2, 0.5, 1.15 * (toMs - fromMs), endMs);
}

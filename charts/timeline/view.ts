import {bisector} from 'd3-array';
import {tailCentsOf, type TimelineData} from '../../practice/report/timeline';
import {clamp} from '../../practice/statistics/clamp';
import {REST_MS, type TrackedNote} from '../../practice/tries';

/** The part of the session that is in sight. */
export interface View {
  fromMs: number;
  toMs: number;
}

/** At this width even the quickest notes have room for their names. */
const NARROWEST_MS = 1500;
/** So many notes on each side show how a note was reached and left. A run gets fewer. */
const NOTES_AROUND = 6;

const byStart = bisector((note: TrackedNote) => note.startMs);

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
export const notesIn = (notes: readonly TrackedNote[], view: View): [number, number] => [
  byStart.left(notes, view.fromMs),
  byStart.right(notes, view.toMs),
];

/** Among so few notes each one is looked at. */
const CLOSE_UP_NOTES = 60;

/** The ends of the scale. Close up it widens, so that no wild note or tail is held at its edge. */
export function reachIn(data: TimelineData, view: View): [number, number] {
  const [from, to] = notesIn(data.played, view);
  const cents = data.notes
    .slice(from, to - from <= CLOSE_UP_NOTES ? to : from)
    .flatMap(note => [note.cents, tailCentsOf(note, data.toleranceCents) ?? 0]);
  return [Math.min(data.lowCents, ...cents), Math.max(data.highCents, ...cents)];
}

export const noteNearest = (notes: readonly TrackedNote[], atMs: number): number =>
  byStart.center(notes, atMs);

/** All the notes of a span, with their neighbours as far as the rests on each side. */
export function viewAround(notes: readonly TrackedNote[], span: View, endMs: number): View {
  const follows = (at: number) =>
    at > 0 &&
    at < notes.length &&
    notes[at].startMs - notes[at - 1].startMs - notes[at - 1].durationMs < REST_MS;
  const [from, to] = [noteNearest(notes, span.fromMs), noteNearest(notes, span.toMs)];
  const around = Math.max(1, NOTES_AROUND - Math.floor((to - from) / 2));
  let [first, last] = [from, to];
  while (first > from - around && follows(first)) {
    first -= 1;
  }
  while (last < to + around && follows(last + 1)) {
    last += 1;
  }
  const [fromMs, toMs] = [notes[first].startMs, notes[last].startMs];
  return viewAt((fromMs + toMs) / 2, 0.5, 1.15 * (toMs - fromMs), endMs);
}

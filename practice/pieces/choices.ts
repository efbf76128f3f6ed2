// The player's corrections: naming a piece, and splitting a part off. Joining is in repertoire.ts.
import {bisector, pairs, range, sort} from 'd3-array';
import type {Analysis, MeantNote} from '../analysis/types';
import {tidyLabel} from '../sessions/label';
import type {Steps} from '../steps';
import {likenessesOf} from '../tries/likenesses';
import {lineOfPhrases, type Line} from '../tries/melodicLine';
import {SessionLine} from '../tries/SessionLine';
import {cutSpan, sizeOf} from '../tries/spans';
import type {PlayedPiece, TimeSpan} from './piece';
import {recognise, type Recognition} from './recognise';
import {
  findPiece,
  freshId,
  lineOfMelody,
  melodyOf,
  newPiece,
  OPENING_STEPS,
  packMidis,
  type Pin,
  type Repertoire,
} from './repertoire';

/** An empty name brings the plain one back. */
export function renamePiece(repertoire: Repertoire, id: string, typed: string): Repertoire {
  const renamed = findPiece(repertoire, id);
  return repertoire.map(piece =>
    piece === renamed ? {...piece, name: tidyLabel(typed), isNamedByPlayer: true} : piece,
  );
}

/** Parts are cut at the longest silences, down to a breath. */
const MOST_PARTS = 12;
const LEAST_PART_GAP_MS = 300;
const LEAST_PART_NOTES = 8;

const byStart = bisector((note: MeantNote) => note.heard.startMs);

/** The stretches of a played piece from which the player chooses one to split off. */
export function partsOf(
  {notes}: Analysis,
  {spans}: PlayedPiece,
): (TimeSpan & {opening: number[]})[] {
  return spans.flatMap(({fromMs, toMs}) => {
    const own = notes.slice(byStart.left(notes, fromMs), byStart.right(notes, toMs));
    const gapMsAt = (at: number) =>
      own[at].heard.startMs - own[at - 1].heard.startMs - own[at - 1].heard.durationMs;
    const breaths = range(1, own.length).filter(at => gapMsAt(at) >= LEAST_PART_GAP_MS);
    const cuts = own.length > 0 ? [0, own.length] : [];
    for (const at of sort(breaths, breath => -gapMsAt(breath))) {
      if (cuts.length <= MOST_PARTS && cuts.every(cut => Math.abs(cut - at) >= LEAST_PART_NOTES)) {
        cuts.push(at);
      }
    }
    return pairs(sort(cuts), (from, to) => ({
      fromMs: own[from].heard.startMs,
      toMs: own[to - 1].heard.startMs,
      opening: own.slice(from, Math.min(to, from + OPENING_STEPS)).map(note => note.midi),
    }));
  });
}

/** What is left of a pin outside another. */
const outside = (pin: Pin, taken: Pin): Pin[] =>
  [
    {...pin, toMs: Math.min(pin.toMs, taken.fromMs - 1)},
    {...pin, fromMs: Math.max(pin.fromMs, taken.toMs + 1)},
  ].filter(({fromMs, toMs}) => fromMs <= toMs);

/** A shorter likeness to the part may be chance, and a shorter remnant is its loose end. */
const LEAST_UNLEARNT_STEPS = 12;

/** A melody without the music of `part`. */
function* unlearnt(melody: string, part: Line): Steps<string> {
  const line = lineOfMelody(melody);
  const isTaken = new Uint8Array(line.length);
  for (const {own} of yield* likenessesOf(line, [part])) {
    isTaken.fill(Number(sizeOf(own) >= LEAST_UNLEARNT_STEPS), own.from, own.to);
  }
  const isCut = (step: number) => line.opensPhrase[step] || isTaken[step] !== isTaken[step - 1];
  return melodyOf(
    cutSpan({from: 0, to: line.length}, isCut)
      .filter(span => !isTaken[span.from] && sizeOf(span) >= LEAST_UNLEARNT_STEPS)
      .map(({from, to}) => packMidis(line.midis.slice(from, to))),
  );
}

/**
 * Makes a piece of its own out of a span that was taken for `pieceId`. The old piece forgets that
 * music, and both are pinned to their parts of this session, so that the choice outlasts any analysis.
 */
export function* splitOff(
  repertoire: Repertoire,
  sessionId: string,
  analysis: Analysis,
  pieceId: string,
  {fromMs, toMs}: TimeSpan,
): Steps<Recognition> {
  const before = yield* recognise(repertoire, sessionId, analysis);
  const old = findPiece(before.repertoire, pieceId);
  const line = yield* SessionLine.of(analysis.notes);
  const {from, to} = line.stepsBetween(fromMs, toMs);
  if (!old || from >= to) {
    return before;
  }
  const taken = {sessionId, fromMs, toMs};
  const spans = before.played.find(played => played.pieceId === old.id)?.spans ?? [];
  const pins = [
    ...old.pins.filter(pin => pin.sessionId !== sessionId),
    ...spans.flatMap(span => outside({sessionId, ...span}, taken)),
  ];
  const rest = yield* unlearnt(old.melody, lineOfPhrases([line.pitches.slice(from, to)]));
  // With nothing left and nothing to learn from, the old piece would lose its other sessions too.
  const melody = rest === '' && pins.length === 0 ? old.melody : rest;
  // If the opening went with the part, a new one is learnt from what is left in this session.
  const hasLostOpening = !melody.includes(packMidis(old.opening.slice(0, OPENING_STEPS / 2)));
  const opening =
    hasLostOpening && pins.some(pin => pin.sessionId === sessionId) ? [] : old.opening;
  const id = freshId(before.repertoire, sessionId, fromMs);
  const split = [
    ...before.repertoire.map(piece => (piece === old ? {...old, melody, opening, pins} : piece)),
    newPiece({id, apartFrom: [old.id], pins: [taken]}),
  ];
  return {...(yield* recognise(split, sessionId, analysis)), staleIds: [old.id]};
}

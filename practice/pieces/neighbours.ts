// What the music on both sides of a silence says about whether it is one piece.
import {quantile} from 'd3-array';
import {degreeOf} from '../music/key';
import {REST_MS} from '../tries/melodicLine';
import type {SessionLine} from '../tries/SessionLine';
import type {Group, Groups} from './Groups';
import {packMidis} from './repertoire';
import type {Segment} from './segments';
import {keyOf, styleDistance, styleOf} from './style';

/** Fewer steps are no piece of their own, and too few to show a style. */
export const LEAST_PIECE_STEPS = 16;
/**
 * How unlike in style two neighbours may be and still be one piece, by the silence between them.
 * Nine in ten pairs of parts of one étude lie within 0.15, and one in five pairs of études. A wrong
 * cut mends itself when the player next plays through it, and a wrong link doesn't, so a longer
 * silence is always a cut.
 */
const SILENCES = [
  {mostMs: 0, mostDistance: 0.2},
  {mostMs: REST_MS, mostDistance: 0.35},
  {mostMs: 2500, mostDistance: 0.15},
];
/** A fragment too short to be a piece joins its neighbour across a silence up to this long. */
const SCRAP_MS = 8000;
/** After a halt, a player goes back by a few notes, or by a few bars. */
const RESTART_STEPS = {least: 5, most: 24};
/** A style is judged by so many steps. */
const STYLE_STEPS = 400;
/** A final note lasts at least this many times as long as the shorter notes before it. */
const FINAL_LENGTHENING = 1.7;

function styleOfGroup({midis}: SessionLine, {segments}: Group) {
  const stretches: number[][] = [];
  for (let index = 0, left = STYLE_STEPS; index < segments.length && left > 0; index++) {
    const {from, to} = segments[index];
    stretches.push(midis.slice(Math.max(0, from - 1), Math.min(to, from + left)));
    left -= to - from;
  }
  return styleOf(stretches);
}

/** Whether a segment ends as a piece does: on a long tonic, or the third above it. */
export function endsOnFinal(line: SessionLine, {from, to}: Segment, group: Group): boolean {
  const notes = line.notesIn({from: Math.max(from, to - LEAST_PIECE_STEPS), to});
  const {midi, heard} = notes[notes.length - 1];
  if (
    heard.durationMs <
    FINAL_LENGTHENING * (quantile(notes, 1 / 3, note => note.heard.durationMs) ?? 0)
  ) {
    return false;
  }
  const key = keyOf(styleOfGroup(line, group), midi);
  return key !== null && [0, key.mode === 'major' ? 4 : 3].includes(degreeOf(midi, key));
}

/** Whether the music from this step on plays the last few steps before it again. */
function isRestart({midis}: SessionLine, step: number): boolean {
  const before = packMidis(midis.slice(Math.max(0, step - RESTART_STEPS.most), step));
  const after = packMidis(midis.slice(step, step + RESTART_STEPS.most));
  const wentBackTo = before.lastIndexOf(after.slice(0, RESTART_STEPS.least));
  const caughtUpAt = after.indexOf(before.slice(-RESTART_STEPS.least));
  const lostSteps = before.length - wentBackTo - (caughtUpAt + RESTART_STEPS.least);
  return wentBackTo >= 0 && caughtUpAt >= 0 && Math.abs(lostSteps) <= 1;
}

/** Whether the second of two neighbouring segments goes on from the first. */
export function goesOn(
  line: SessionLine,
  groups: Groups,
  before: Segment,
  after: Segment,
): boolean {
  const [a, b] = [groups.of(before), groups.of(after)];
  const areBothKnown = a.pieces.length > 0 && b.pieces.length > 0;
  const gapMs = line.opensPhrase[after.from] ? line.gapMsBefore(after.from) : 0;
  const silence = SILENCES.find(({mostMs}) => gapMs <= mostMs);
  if (Math.min(a.stepCount, b.stepCount) < LEAST_PIECE_STEPS) {
    return gapMs <= SCRAP_MS && !areBothKnown;
  }
  if (a === b || (gapMs >= REST_MS && endsOnFinal(line, before, a))) {
    return false;
  }
  return (
    (!areBothKnown && isRestart(line, after.from)) ||
    (silence !== undefined &&
      (gapMs === 0 || !areBothKnown) &&
      styleDistance(styleOfGroup(line, a), styleOfGroup(line, b)) <= silence.mostDistance)
  );
}

import {MOST_HOPS} from '../series';
import {forget} from '../tracks/history';
import {hopsIn} from '../units';
import type {Line} from './line';
import {entryOverOpenString} from './openStrings';
import {segmentOf, type Segment} from './segment';
import {firstStepOf} from './steps';
import {firstStrokeOf} from './strokes';

/**
 * A line that still sounds is looked at this often, and cut only with over a cycle of vibrato to
 * spare.
 */
export const REVIEW_HOPS = hopsIn(185);
const HINDSIGHT_HOPS = hopsIn(280);

/** A note that is about to outlast the memory is measured in parts of this length. */
const PART_HOPS = hopsIn(2000);

/** `isPart` is true when the note goes on in the next segment. One too short to measure is null. */
type OnSegment = (segment: Segment | null, isPart: boolean) => void;

/** Drops the line's hops before `to`. */
export function skip(line: Line, to: number) {
  line.isCutBefore = to < line.count;
  line.firstHop += to;
  forget(line, to);
}

function take(line: Line, to: number, onSegment: OnSegment, isPart = false) {
  onSegment(segmentOf(line, to), isPart);
  skip(line, to);
}

function takeStretch(line: Line, to: number, onSegment: OnSegment) {
  const entry = entryOverOpenString(line, to);
  if (entry !== null) {
    take(line, entry.at, onSegment);
    for (let i = 0; i < to - entry.at; i++) {
      line.pitch[i] += entry.raisedCents;
    }
  }
  take(line, to - (entry?.at ?? 0), onSegment);
}

function firstCutOf(line: Line): number {
  const stroke = firstStrokeOf(line);
  return firstStepOf(line, stroke || line.count) || stroke;
}

/** Takes from the line each segment that a stroke or a step has ended; all of them if it is over. */
export function cutLine(line: Line, isOver: boolean, onSegment: OnSegment) {
  const sparedHops = isOver ? 0 : HINDSIGHT_HOPS;
  while (line.count > sparedHops) {
    const to = firstCutOf(line) || line.count;
    if (to <= line.count - sparedHops) {
      takeStretch(line, to, onSegment);
    } else if (line.count >= MOST_HOPS - REVIEW_HOPS) {
      take(line, PART_HOPS, onSegment, true);
    } else {
      return;
    }
  }
}

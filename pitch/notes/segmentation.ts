import {GATE_DB} from '../limits';
import {highestOf, MOST_HOPS} from '../series';
import {forget} from '../tracks/history';
import {hopsIn, WINDOW_HOPS} from '../units';
import type {Contour} from './contour';
import {slideThrough} from './glide';
import {entryOverOpenString} from './openStrings';
import {segmentOf, type Segment} from './segment';
import {firstStepOf} from './steps';
import {firstStrokeOf} from './strokes';
import {HINDSIGHT_HOPS} from '../tracks/path';

/** A contour that still sounds is searched for cuts this often. */
export const CUTTING_HOPS = hopsIn(185);

/** A note that is about to fill the contour is measured in parts of this length. */
const PART_HOPS = hopsIn(2000);

/** `isPart` is true when the note goes on in the next segment. One too short to measure is null. */
type OnSegment = (segment: Segment | null, isPart: boolean) => void;

/** Drops the contour's hops before `to`. */
export function skip(contour: Contour, to: number) {
  contour.isCutBefore = to < contour.count;
  contour.slideBefore = slideThrough(contour, to);
  const hasSounded = to > WINDOW_HOPS && highestOf(contour.power, 0, to) > GATE_DB;
  contour.restHops = hasSounded || contour.isCutBefore ? 0 : contour.restHops + to;
  contour.firstHop += to;
  forget(contour, to);
}

function take(contour: Contour, to: number, onSegment: OnSegment, isPart = false) {
  onSegment(segmentOf(contour, to), isPart);
  skip(contour, to);
}

/** Takes the hops before `to` as one segment, or as two if a note was bowed over an open string. */
function takeStretch(contour: Contour, to: number, onSegment: OnSegment) {
  const entry = entryOverOpenString(contour, to);
  if (entry !== null) {
    take(contour, entry.at, onSegment);
    for (let i = 0; i < to - entry.at; i++) {
      contour.pitch[i] += entry.raisedCents;
    }
  }
  take(contour, to - (entry?.at ?? 0), onSegment);
}

function firstCutOf(contour: Contour): number {
  const stroke = firstStrokeOf(contour);
  return firstStepOf(contour, stroke || contour.count) || stroke;
}

/** Takes from the contour each segment that a stroke or a step has ended; all of them if it is over. */
export function cutContour(contour: Contour, isOver: boolean, onSegment: OnSegment) {
  const sparedHops = isOver ? 0 : HINDSIGHT_HOPS;
  while (contour.count > sparedHops) {
    const to = firstCutOf(contour) || contour.count;
    if (to <= contour.count - sparedHops) {
      takeStretch(contour, to, onSegment);
    } else if (contour.count >= MOST_HOPS - CUTTING_HOPS) {
      take(contour, PART_HOPS, onSegment, true);
    } else {
      return;
    }
  }
}

import {HOP_MS} from '../limits';
import {updateSpeechPrior, type Priors} from '../tracks/priors';
import {copyHop} from '../tracks/history';
import {REACH_CENTS, type Track} from '../tracks/tracks';
import {cutContour, CUTTING_HOPS, skip} from './segmentation';
import {sourceOf, type Machines} from './attribution';
import {createContour, msAt, type Contour} from './contour';
import {withPart, type LongNote} from './longNote';
import {createReporter, type OnNote} from './reporter';
import {segmentOf, type Segment} from './segment';
import {speechScore, classify} from './classify';

interface Transcriber {
  /** Takes the next hop of the path. */
  add(track: Track | null, index: number): void;
  /** Ends the sound after the hops given so far. */
  finish(): void;
  /** A transcriber that goes on from here, and changes nothing in this one. */
  fork(onNote: OnNote): Transcriber;
}

function copyOf(contour: Contour): Contour {
  const {firstHop, isCutBefore, restHops, slideBefore} = contour;
  const copy = {...createContour(), firstHop, isCutBefore, restHops, slideBefore};
  while (copy.count < contour.count) {
    copyHop(contour, copy.count, copy);
  }
  return copy;
}

/** Turns the path into notes, each once its whole course is known. */
export const createTranscriber = (priors: Priors, machines: Machines, onNote: OnNote) =>
  transcriberOf(priors, machines, createReporter(onNote), createContour(), [], null);

function transcriberOf(
  priors: Priors,
  machines: Machines,
  reporter: ReturnType<typeof createReporter>,
  contour: Contour,
  /** Notes whose source is not known yet, and those after them. */
  waiting: Segment[],
  longNote: LongNote | null,
): Transcriber {
  function judge(segment: Segment) {
    const kind = classify(segment, priors);
    if (kind === 'note') {
      waiting.push(segment);
    }
    if (kind !== 'gated' && kind !== 'short') {
      updateSpeechPrior(priors, speechScore(segment));
    }
  }

  function onSegment(segment: Segment | null, isPart: boolean) {
    if (segment !== null && (isPart || longNote !== null)) {
      longNote = withPart(longNote, segment);
    }
    const whole = longNote?.whole ?? segment;
    if (whole !== null && !isPart) {
      longNote = null;
      judge(whole);
    }
  }

  function attribute(nowMs: number) {
    while (waiting.length > 0) {
      const source = sourceOf(waiting[0], machines, nowMs);
      if (source === 'unknown') {
        return;
      }
      const segment = waiting.shift()!;
      if (source === 'player') {
        reporter.add(segment);
      }
    }
  }

  /** A note in unison with a drone continues its contour, and begins where the drone is removed. */
  function dropDrone(nowMs: number) {
    const segment = longNote?.whole ?? segmentOf(contour, contour.count);
    if (segment !== null && sourceOf(segment, machines, nowMs) === 'drone') {
      longNote = null;
      skip(contour, contour.count);
    }
  }

  return {
    add(track, index) {
      const nowMs = (contour.firstHop + contour.count) * HOP_MS;
      if (machines.drone.wasFoundAt(nowMs)) {
        dropDrone(nowMs);
      }
      const {count, pitch} = contour;
      if (count > 0 && (!track || Math.abs(track.pitch[index] - pitch[count - 1]) > REACH_CENTS)) {
        cutContour(contour, true, onSegment);
      }
      if (track === null) {
        contour.firstHop++;
        contour.restHops++;
      } else {
        copyHop(track, index, contour);
        if ((contour.firstHop + contour.count) % CUTTING_HOPS === 0) {
          cutContour(contour, false, onSegment);
        }
      }
      attribute(nowMs);
      reporter.pass(waiting[0]?.startMs ?? longNote?.whole.startMs ?? msAt(contour, -1));
    },

    finish() {
      cutContour(contour, true, onSegment);
      attribute(Infinity);
      reporter.release((contour.firstHop - 1) * HOP_MS);
    },

    fork: onNote =>
      transcriberOf(
        {...priors},
        machines,
        createReporter(onNote, {...reporter.state}),
        copyOf(contour),
        [...waiting],
        longNote,
      ),
  };
}

import {HOP_MS} from '../limits';
import {updateSpeechPrior, type Priors} from '../tracks/priors';
import {copyHop} from '../tracks/history';
import {REACH_CENTS, type Track} from '../tracks/tracks';
import type {HeardNote} from '../types';
import {cutContour, REVIEW_HOPS, skip} from './segmentation';
import {isDrone} from './drone';
import {createContour, msAt, type Contour} from './contour';
import {withPart, type LongNote} from './longNote';
import {createReporter} from './reporter';
import type {Segment} from './segment';
import {speechScore, classify} from './classify';

type OnNote = (note: HeardNote) => void;

export interface Transcriber {
  /** Takes the next hop of the path. */
  add(track: Track | null, index: number): void;
  /** Ends the sound after the hops given so far. */
  finish(): void;
  /** A transcriber that goes on from here, and changes nothing in this one. */
  fork(onNote: OnNote): Transcriber;
}

function copyOf(contour: Contour): Contour {
  const copy = {...createContour(), firstHop: contour.firstHop, isCutBefore: contour.isCutBefore};
  while (copy.count < contour.count) {
    copyHop(contour, copy.count, copy);
  }
  return copy;
}

/** Turns the path into notes, each once its whole course is known. */
export const createTranscriber = (priors: Priors, onNote: OnNote) =>
  transcriberOf(priors, createReporter(onNote), createContour(), null, null);

function transcriberOf(
  priors: Priors,
  reporter: ReturnType<typeof createReporter>,
  contour: Contour,
  lastTrack: Track | null,
  longNote: LongNote | null,
): Transcriber {
  function judge(segment: Segment) {
    const kind = classify(segment, priors);
    if (kind === 'note') {
      reporter.add(segment);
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

  function endContour(index: number) {
    if (isDrone(contour, lastTrack!, index)) {
      longNote = null;
      skip(contour, contour.count);
    }
    cutContour(contour, true, onSegment);
  }

  return {
    add(track, index) {
      const {count, pitch} = contour;
      if (count > 0 && (!track || Math.abs(track.pitch[index] - pitch[count - 1]) > REACH_CENTS)) {
        endContour(index);
      }
      if (track === null) {
        contour.firstHop++;
      } else {
        copyHop(track, index, contour);
        if ((contour.firstHop + contour.count) % REVIEW_HOPS === 0) {
          cutContour(contour, false, onSegment);
        }
      }
      lastTrack = track;
      reporter.pass(longNote?.whole.startMs ?? msAt(contour, -1));
    },

    finish() {
      cutContour(contour, true, onSegment);
      reporter.release((contour.firstHop - 1) * HOP_MS);
    },

    fork: onNote =>
      transcriberOf(
        {...priors},
        createReporter(onNote, {...reporter.state}),
        copyOf(contour),
        lastTrack,
        longNote,
      ),
  };
}

import {HOP_MS} from '../limits';
import {hearLikeness, type Company} from '../tracks/company';
import {copyHop} from '../tracks/history';
import {REACH_CENTS, type Track} from '../tracks/tracks';
import type {HeardNote} from '../types';
import {cutLine, REVIEW_HOPS, skip} from './cutter';
import {isDrone} from './drone';
import {createLine, msAt, type Line} from './line';
import {withPart, type LongNote} from './longNote';
import {createReporter} from './reporter';
import type {Segment} from './segment';
import {likenessToSpeech, verdictOn} from './verdict';

type OnNote = (note: HeardNote) => void;

export interface Scribe {
  /** Takes the next hop of the path. */
  add(track: Track | null, index: number): void;
  /** Ends the sound after the hops given so far. */
  finish(): void;
  /** A scribe that goes on from here, and changes nothing in this one. */
  fork(onNote: OnNote): Scribe;
}

function copyOf(line: Line): Line {
  const copy = {...createLine(), firstHop: line.firstHop, isCutBefore: line.isCutBefore};
  while (copy.count < line.count) {
    copyHop(line, copy.count, copy);
  }
  return copy;
}

/** Turns the path into notes, each once its whole course is known. */
export const createScribe = (company: Company, onNote: OnNote) =>
  scribeOf(company, createReporter(onNote), createLine(), null, null);

function scribeOf(
  company: Company,
  reporter: ReturnType<typeof createReporter>,
  line: Line,
  lastTrack: Track | null,
  longNote: LongNote | null,
): Scribe {
  function judge(segment: Segment) {
    const verdict = verdictOn(segment, company);
    if (verdict === 'note') {
      reporter.add(segment);
    }
    if (verdict !== 'gated' && verdict !== 'short') {
      hearLikeness(company, likenessToSpeech(segment));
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

  function endLine(index: number) {
    if (isDrone(line, lastTrack!, index)) {
      longNote = null;
      skip(line, line.count);
    }
    cutLine(line, true, onSegment);
  }

  return {
    add(track, index) {
      const {count, pitch} = line;
      if (count > 0 && (!track || Math.abs(track.pitch[index] - pitch[count - 1]) > REACH_CENTS)) {
        endLine(index);
      }
      if (track === null) {
        line.firstHop++;
      } else {
        copyHop(track, index, line);
        if ((line.firstHop + line.count) % REVIEW_HOPS === 0) {
          cutLine(line, false, onSegment);
        }
      }
      lastTrack = track;
      reporter.pass(longNote?.whole.startMs ?? msAt(line, -1));
    },

    finish() {
      cutLine(line, true, onSegment);
      reporter.release((line.firstHop - 1) * HOP_MS);
    },

    fork: onNote =>
      scribeOf(
        {...company},
        createReporter(onNote, {...reporter.state}),
        copyOf(line),
        lastTrack,
        longNote,
      ),
  };
}

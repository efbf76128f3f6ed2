import {sort} from 'd3-array';
import type {MeantNote} from '../analysis/types';
import {clamp} from '../statistics/clamp';
import {lineOfPhrases, type Line} from '../tries/melodicLine';
import type {SessionLine} from '../tries/SessionLine';
import {sizeOf, type Span} from '../tries/spans';

// A trace is phrases between spaces. A step is two printable characters: its MIDI number, and its
// finger's cents. The second is `CODES.sure` or `CODES.unsure`, as the note's name is, plus the cents
// in units of `CENTS_A_CODE`. An open string has no cents.
const CENTS_A_CODE = 3;
const MOST_CODES = 22;
const CODES = {openString: 33, sure: 57, unsure: 102};

/** NaN for an open string, unless it is so far off that it may be a finger's miss at the neighbour. */
export const stoppedCentsOf = ({isOpen, isSure, fingerCents, cents}: MeantNote): number =>
  !isOpen ? fingerCents : isSure ? NaN : cents;

/** The steps of these spans in brief. If there is no room for all, the longest phrases are kept. */
export function packTrace(line: SessionLine, spans: readonly Span[], mostCharacters: number) {
  const kept: {from: number; text: string}[] = [];
  let room = mostCharacters;
  for (const {from, to} of sort(line.phrasesIn(spans), phrase => -sizeOf(phrase))) {
    const codes: number[] = [];
    for (let step = from; step < to && codes.length + 2 <= room; step++) {
      const note = line.noteOf(step);
      const cents = stoppedCentsOf(note);
      const offset = clamp(Math.round(cents / CENTS_A_CODE), -MOST_CODES, MOST_CODES);
      codes.push(
        note.midi,
        Number.isNaN(cents) ? CODES.openString : (note.isSure ? CODES.sure : CODES.unsure) + offset,
      );
    }
    if (codes.length === 0) {
      break;
    }
    kept.push({from, text: String.fromCharCode(...codes)});
    room -= codes.length + 1;
  }
  return sort(kept, ({from}) => from)
    .map(({text}) => text)
    .join(' ');
}

/** Some playing, step by step. */
export interface Take {
  line: Line;
  midis: number[];
  /** The finger's. NaN for an open string. */
  cents: number[];
  isSure: boolean[];
}

export function unpackTrace(trace: string): Take {
  const midis: number[] = [];
  const cents: number[] = [];
  const isSure: boolean[] = [];
  const phrases = trace.split(' ').map(text => {
    const pitches: number[] = [];
    for (let at = 0; at + 1 < text.length; at += 2) {
      const midi = text.charCodeAt(at);
      const code = text.charCodeAt(at + 1);
      const inTuneCode = code <= CODES.sure + MOST_CODES ? CODES.sure : CODES.unsure;
      const offCents = code === CODES.openString ? NaN : CENTS_A_CODE * (code - inTuneCode);
      isSure.push(inTuneCode === CODES.sure);
      midis.push(midi);
      cents.push(offCents);
      pitches.push(midi + (offCents || 0) / 100);
    }
    return pitches;
  });
  return {line: lineOfPhrases(phrases), midis, cents, isSure};
}

import {sort} from 'd3-array';
import {clamp} from '../statistics/clamp';
import {BREAK_MS} from '../tries/alignment';
import {lineOfPhrases, type Line} from '../tries/melodicLine';
import type {SessionLine} from '../tries/SessionLine';
import {cutSpan, sizeOf, type Span} from '../tries/spans';

// A trace is phrases between spaces. A step is two printable characters: its MIDI number, and its
// finger's cents, counted from one code if the note's name is sure and from another if it is not.
const CENTS_A_CODE = 3;
const MOST_CODES = 22;
const CODES = {openString: 33, sure: 57, unsure: 102};

/** The steps of these spans in brief. If there is no room for all, the longest phrases are kept. */
export function packTrace(line: SessionLine, spans: readonly Span[], mostCharacters: number) {
  const phrases = spans.flatMap(span => cutSpan(span, step => line.restsMs[step] >= BREAK_MS));
  const texts: string[] = [];
  let room = mostCharacters;
  for (const {from, to} of sort(phrases, phrase => -sizeOf(phrase))) {
    const codes: number[] = [];
    for (let step = from; step < to && codes.length + 2 <= room; step++) {
      const note = line.noteOf(step);
      const offset = clamp(Math.round(note.fingerCents / CENTS_A_CODE), -MOST_CODES, MOST_CODES);
      codes.push(
        note.midi,
        note.isOpen ? CODES.openString : (note.isSure ? CODES.sure : CODES.unsure) + offset,
      );
    }
    if (codes.length === 0) {
      break;
    }
    texts.push(String.fromCharCode(...codes));
    room -= codes.length + 1;
  }
  return texts.join(' ');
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

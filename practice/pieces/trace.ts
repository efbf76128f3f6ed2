import {sort} from 'd3-array';
import {clamp} from '../statistics/clamp';
import {BREAK_MS} from '../tries/alignment';
import type {SessionLine} from '../tries/SessionLine';
import {cutSpan, sizeOf, type Span} from '../tries/spans';

// A trace is phrases between spaces. A step is two characters: its MIDI number, and its finger's cents.
const CENTS_A_CODE = 2;
const MOST_CODES = 44;
const IN_TUNE_CODE = 80;
const OPEN_STRING_CODE = 33;

/** The steps of these spans in brief. If there is no room for all, the longest phrases are kept. */
export function packTrace(line: SessionLine, spans: readonly Span[], mostCharacters: number) {
  const phrases = spans.flatMap(span => cutSpan(span, step => line.restsMs[step] >= BREAK_MS));
  const texts: string[] = [];
  let room = mostCharacters;
  for (const {from, to} of sort(phrases, phrase => -sizeOf(phrase))) {
    const codes: number[] = [];
    for (let step = from; step < to && codes.length + 2 <= room; step++) {
      const {midi, fingerCents, isOpen} = line.noteOf(step);
      const offset = clamp(Math.round(fingerCents / CENTS_A_CODE), -MOST_CODES, MOST_CODES);
      codes.push(midi, isOpen ? OPEN_STRING_CODE : IN_TUNE_CODE + offset);
    }
    if (codes.length === 0) {
      break;
    }
    texts.push(String.fromCharCode(...codes));
    room -= codes.length + 1;
  }
  return texts.join(' ');
}

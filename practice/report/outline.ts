import {toTenths} from '../../pitch';
import {timeSlicesOf, type TimeSlice, type TimedCents} from './distribution';
import type {Analysis} from '../analysis/types';
import type {Try} from '../tries';
import {triesOfAnalysis} from '../tries/ofAnalysis';

/** More dots than this merge into a smear, so the timeline draws bars. */
export const MOST_DOTS = 1200;
export const BARS = 48;
export const SPOKEN_PARTS = 3;

/** A try, from the start of its first note to the start of its last. */
export interface TryMark extends Pick<Try, 'number' | 'centsOff' | 'isInTune'> {
  fromMs: number;
  toMs: number;
}

/** What the timeline shows until it is touched. */
export interface Outline {
  endMs: number;
  /** The ends of its scale, which stay as they are on zooming. */
  lowCents: number;
  highCents: number;
  parts: TimeSlice[];
  /** Null where dots are drawn. */
  bars: TimeSlice[] | null;
  hasTries: boolean;
  /** Those that are long enough to see. */
  tries: TryMark[];
}

const REACHES_CENTS = [25, 50, 75];
const FURTHEST_CENTS = 100;
/** So many wild notes may sit at the edge, so that they don't flatten all the others. */
const OUTSIDE_SHARE = 0.01;
/** A try that is shorter than this share of the view would be only a speck. */
const LEAST_SEEN_SHARE = 1 / 80;

function reachOn(side: 1 | -1, notes: readonly TimedCents[], toleranceCents: number): number {
  const fits = (reach: number) =>
    toleranceCents < reach &&
    notes.filter(({cents}) => side * cents > reach).length <= OUTSIDE_SHARE * notes.length;
  return side * (REACHES_CENTS.find(fits) ?? FURTHEST_CENTS);
}

/** In order. A try at a few notes within a longer try gives way to it. */
export function outerTries(passages: readonly Try[][]): Try[] {
  const kept: Try[] = [];
  const lengthOf = ({fromNote, toNote}: Try) => toNote - fromNote;
  for (const attempt of passages.flat().sort((a, b) => a.fromNote - b.fromNote)) {
    const last = kept[kept.length - 1];
    if (!last || attempt.fromNote >= last.toNote) {
      kept.push(attempt);
    } else if (lengthOf(attempt) > lengthOf(last)) {
      kept[kept.length - 1] = attempt;
    }
  }
  return kept;
}

/** The tries to mark in a view from one time to another. */
export function tryMarksIn(analysis: Analysis, fromMs: number, toMs: number): TryMark[] {
  const {played, passages} = triesOfAnalysis(analysis);
  return outerTries(passages)
    .map(({number, centsOff, isInTune, fromNote, toNote}) => ({
      number,
      centsOff,
      isInTune,
      fromMs: played[fromNote].startMs,
      toMs: played[toNote - 1].startMs,
    }))
    .filter(
      mark =>
        Math.min(toMs, mark.toMs) - Math.max(fromMs, mark.fromMs) >=
        LEAST_SEEN_SHARE * (toMs - fromMs),
    );
}

/** `listenedMs` may reach past the last note. */
export function outlineOf(analysis: Analysis, listenedMs: number): Outline {
  const {played, passages} = triesOfAnalysis(analysis);
  const last = played[played.length - 1];
  const endMs = Math.max(1, listenedMs, last ? last.startMs + last.durationMs : 0);
  const slices = (count: number) =>
    timeSlicesOf(played, endMs, count).map(({index, lowCents, middleCents, highCents}) => ({
      index,
      lowCents: toTenths(lowCents),
      middleCents: toTenths(middleCents),
      highCents: toTenths(highCents),
    }));
  return {
    endMs,
    lowCents: reachOn(-1, played, analysis.conditions.toleranceCents),
    highCents: reachOn(1, played, analysis.conditions.toleranceCents),
    parts: slices(SPOKEN_PARTS),
    bars: played.length > MOST_DOTS ? slices(BARS) : null,
    hasTries: passages.length > 0,
    tries: tryMarksIn(analysis, 0, endMs),
  };
}

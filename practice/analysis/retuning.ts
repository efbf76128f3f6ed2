import {mean, median, sum} from 'd3-array';
import {centralF} from 'jstat';
import {LOWEST_MIDI, OPEN_STRING_MIDIS} from '../../pitch';
import {isOpenString, stringOf} from '../music/fingerboard';
import {nearerZero} from '../statistics/clamp';
import type {Steps} from '../steps';
import {pooledScatter, sampleOf, USUAL_SCATTER_CENTS, type Sample} from './samples';
import type {MeantNote} from './meantNote';

/** A peg that moves a string by less was not turned. */
const LEAST_TURN_CENTS = 10;
/** A string is compared over so many notes on each side of the tuning. */
const NEARBY_NOTES = 120;
const STEADIER_P_VALUE = 0.002;

/** While a peg is turned, only the strokes like the last one tell where it was left. */
const settled = (strokes: readonly number[]) =>
  strokes.filter(cents => Math.abs(cents - strokes[strokes.length - 1]) < LEAST_TURN_CENTS / 2);

/** Notes that are far steadier than the stopped ones around them were open strings (Fisher's F). */
function wereOpen(samples: readonly Sample[], centsByMidi: readonly number[][]) {
  const stopped = centsByMidi.filter((_, midi) => !isOpenString(midi)).map(sampleOf);
  const [freedom, stoppedFreedom] = [samples, stopped].map(some => sum(some, one => one.count - 1));
  const ratio = pooledScatter(stopped, 0) / pooledScatter(samples, USUAL_SCATTER_CENTS.open);
  return (
    ratio > 2 && freedom > 0 && centralF.sf(ratio ** 2, stoppedFreedom, freedom) < STEADIER_P_VALUE
  );
}

/** A string at `cents` stands apart from the other strings' notes, and its own notes go with it. */
function takesItsNotesAlong(string: number, cents: number, centsByMidi: readonly number[][]) {
  const [own, others] = [true, false].map(
    isOwn =>
      median(
        centsByMidi
          .filter((_, midi) => !isOpenString(midi) && (stringOf(midi) === string) === isOwn)
          .flat(),
      ) ?? NaN,
  );
  return (
    Math.abs(cents - others) >= 1.5 * LEAST_TURN_CENTS && (own - others) / (cents - others) > 2 / 3
  );
}

/**
 * Moves the `offsets` from before each turn of a peg to where they would lie on the violin as it
 * was left, so that one fit describes the session. Gives the time of the last turn, and by MIDI
 * number the strokes with which each string was last tuned.
 */
export function* undoRetunings(
  notes: readonly MeantNote[],
  offsets: Float64Array,
): Steps<{retunedAtMs: number | null; strokes: number[][]}> {
  function centsByMidi(from: number, to: number, isTuning: boolean) {
    const found: number[][] = [];
    for (let i = Math.max(0, from); i < Math.min(notes.length, to); i++) {
      if (notes[i].isTuning === isTuning) {
        (found[notes[i].midi] ??= []).push(offsets[i]);
      }
    }
    return found;
  }
  const strokes: number[][] = [];

  /** A peg may slip, or be turned unheard, after the last stroke. The open strings of the music then count. */
  function forgetStaleStrokes(after: readonly number[][]) {
    const moved = OPEN_STRING_MIDIS.filter(string => strokes[string] && after[string]?.length > 1)
      .map(string => ({string, ...sampleOf(after[string])}))
      .filter(
        ({string, cents}) => Math.abs(cents - sampleOf(strokes[string]).cents) >= LEAST_TURN_CENTS,
      );
    moved
      .filter(one => wereOpen(moved, after) || takesItsNotesAlong(one.string, one.cents, after))
      .forEach(({string}) => delete strokes[string]);
  }

  /** A string may have begun true and slipped. This is the change point that fits its notes best, or 0. */
  function slipIndexOf(string: number, turnCents: number, to: number): number {
    const trueCents = sampleOf(strokes[string]).cents;
    let [gain, mostGain, index] = [0, 0, 0];
    for (let i = 0; i < to; i++) {
      if (notes[i].midi === string) {
        const offCents = offsets[i] - trueCents;
        gain += Math.abs(offCents + turnCents) - Math.abs(offCents);
        index = gain > mostGain ? i + 1 : index;
        mostGain = Math.max(gain, mostGain);
      }
    }
    return index;
  }

  /** For the tuning strokes from `from` up to `to`. True if a peg was turned after some music. */
  function undoTurns(from: number, to: number): boolean {
    const run = centsByMidi(from, to, true);
    const before = centsByMidi(from - NEARBY_NOTES, from, false);
    const after = centsByMidi(to, to + NEARBY_NOTES, false);
    const moved = OPEN_STRING_MIDIS.filter(string => run[string]).flatMap(string => {
      const earlierStrokes = [...(strokes[string] ?? []), run[string][0]];
      strokes[string] = settled(run[string]);
      const inMusic = before[string]?.length > 1 ? sampleOf(before[string]) : null;
      const oldCents = inMusic?.cents ?? run[string][0];
      const cents = sampleOf(strokes[string]).cents - oldCents;
      // The old pitch was the string's own if it was a steady G3, or a tuning stroke lay there too.
      const wasSurelyOpen =
        (string === LOWEST_MIDI && (inMusic?.scatterCents ?? 0) < Math.abs(cents) / 3) ||
        earlierStrokes.some(stroke => Math.abs(stroke - oldCents) < Math.abs(cents) / 3);
      return Math.abs(cents) < LEAST_TURN_CENTS ? [] : {string, cents, inMusic, wasSurelyOpen};
    });
    const maybeStopped = moved.flatMap(({inMusic, wasSurelyOpen}) =>
      wasSurelyOpen ? [] : (inMusic ?? []),
    );
    // Such a string vouches for those that moved as it did.
    const turned = moved.filter(
      ({cents}) =>
        moved.some(one => one.wasSurelyOpen && Math.abs(one.cents - cents) < LEAST_TURN_CENTS) ||
        wereOpen(maybeStopped, before),
    );
    for (const {string, cents} of turned) {
      const isStoppedOnIt = (midi: number) => midi !== string && stringOf(midi) === string;
      const [old, now] = [before, after].map(side =>
        mean(side.filter((_, midi) => isStoppedOnIt(midi)).flat()),
      );
      // Fingers that made up for the old tuning did not move with the peg.
      const carried = old === undefined || now === undefined ? cents : nearerZero(now - old, cents);
      const shifts = Array.from({length: 128}, (_, midi) =>
        midi === string ? cents : isStoppedOnIt(midi) ? carried : 0,
      );
      for (let i = slipIndexOf(string, cents, from); i < from; i++) {
        offsets[i] += shifts[notes[i].midi];
      }
    }
    forgetStaleStrokes(after);
    return turned.length > 0 && before.length > 0;
  }

  let retunedAtMs: number | null = null;
  let tunedUpTo = 0;
  for (let from = 0, to = 1; from < notes.length; from = to++) {
    if (notes[from].isTuning) {
      while (notes[to]?.isTuning) {
        to += 1;
      }
      retunedAtMs = undoTurns(from, to) ? notes[from].heard.startMs : retunedAtMs;
      tunedUpTo = to;
      yield;
    }
  }
  forgetStaleStrokes(
    centsByMidi(Math.max(tunedUpTo, notes.length - 3 * NEARBY_NOTES), notes.length, false),
  );
  return {retunedAtMs, strokes};
}

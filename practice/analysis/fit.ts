import {LOWEST_MIDI} from '../../pitch';
import {isOpenString, staysInFirstPosition, stoppingFingerOf} from '../music/fingerboard';
import {pythagoreanCents} from '../music/temperament';
import {clamp} from '../statistics/clamp';
import {eachInSteps, type Steps} from '../steps';
import {fitTerms} from './model';
import type {OpenMean, StoppedMean, Terms} from './terms';
import {placingsOf, type Placing} from './placings';
import {undoRetunings} from './retuning';
import {pooledScatter, sampleOf, USUAL_SCATTER_CENTS, type Sample} from './samples';
import type {MeantNote} from './meantNote';
import {neededLogOdds, SURE_LOG_ODDS, UNSTOPPED_NOTES, weighUnstopped} from './unstopped';

/** The terms of a session, and what they were fitted to. */
export interface Fit extends Terms {
  placings: Placing[];
  open: OpenMean[];
  stopped: (StoppedMean & Sample & {isSurelyStopped: boolean})[];
  /** Fingers can be named only in first position. */
  inFirstPosition: boolean;
  retunedAtMs: number | null;
}

/** The placings of one note name, which here includes the octave: one MIDI number. */
interface Name {
  midi: number;
  /** One of its notes, with a spelling if any has. */
  note: MeantNote;
  cents: number[];
  pureFifthsCents: number;
  /** How many were reached by step. */
  stepCount: number;
}

/** The prior log odds that a note is not stopped. A scale does not run through a harmonic. */
const PRIOR_LOG_ODDS = {open: 1, harmonic: 0, harmonicByStep: -8};
/** A slower wander moves all notes alike, and cancels where they are compared. */
const MOST_INFLATION = 1.5;
/** Third position reaches no lower, so a stopped note below it shows first position. */
const C4_MIDI = 60;
/** If more of a note's placings were open, the rest are slips of the bow, and no stopped notes. */
const ALL_OPEN_SHARE = 0.75;

/** How far pure fifths move the note. Not at all if it has no spelling, or is in a double stop. */
export const pureFifthsCentsOf = ({midi, spelled, heard}: MeantNote): number =>
  spelled === null || heard.partnerCents !== undefined ? 0 : pythagoreanCents(midi, spelled);

function* namesOf(placings: readonly Placing[]): Steps<Name[]> {
  const names: Name[] = [];
  yield* eachInSteps(placings, ({note, midi, cents, interval}) => {
    const name = (names[midi] ??= {midi, note, cents: [], pureFifthsCents: 0, stepCount: 0});
    name.stepCount += interval !== 0 && Math.abs(interval) <= 2 ? 1 : 0;
    name.note = note.spelled === null ? name.note : note;
    name.cents.push(cents);
    name.pureFifthsCents += (pureFifthsCentsOf(note) - name.pureFifthsCents) / name.cents.length;
  });
  return names.filter(Boolean);
}

/** By how much a wandering hand inflates a mean's variance: 1 + 2 × the lag-one autocorrelation. */
function* varianceInflationOf(
  placings: readonly Placing[],
  samples: readonly Sample[],
): Steps<number> {
  let [last, products, squares] = [0, 0, 1];
  yield* eachInSteps(placings, ({midi, cents}) => {
    const residual = cents - samples[midi].cents;
    products += residual * last;
    squares += residual * residual;
    last = residual;
  });
  return 1 + clamp((2 * products) / squares, 0, MOST_INFLATION - 1);
}

/**
 * Fits the terms to the notes' `offsets`, which it corrects in place for retuning, and sets each
 * note's `isOpen`. A first fit supposes that every D4, A4 and E5 was open. Each is then judged by
 * the rest, and the fit is made again.
 */
export function* fitNotes(notes: readonly MeantNote[], offsets: Float64Array): Steps<Fit> {
  const {retunedAtMs, strokes} = yield* undoRetunings(notes, offsets);
  const placings = yield* placingsOf(notes, offsets);
  const sure = placings.filter(({note}) => note.isSure);
  // If most names are in doubt, it is by one semitone for all, and they still show the tuning.
  const used = 2 * sure.length < placings.length ? placings : sure;
  const names = yield* namesOf(used);
  const samples: Sample[] = [];
  for (const {midi, cents} of names) {
    samples[midi] = sampleOf(cents);
    yield;
  }
  const varianceInflation = yield* varianceInflationOf(used, samples);
  const scatter = {
    open: pooledScatter(
      samples.filter((_, midi) => midi === LOWEST_MIDI),
      USUAL_SCATTER_CENTS.open,
    ),
    stopped: pooledScatter(
      samples.filter((_, midi) => !isOpenString(midi)),
      USUAL_SCATTER_CENTS.stopped,
    ),
  };
  const staysLow = staysInFirstPosition(
    names.map(({midi, cents}) => ({midi, count: cents.length})),
  );

  const openMeanOf = (midi: number, sample: Sample, isSupposed = false): OpenMean => ({
    midi,
    ...sample,
    isSupposed,
    standardError: pooledScatter([sample], scatter.open) / Math.sqrt(sample.count),
  });
  const stoppedMeanOf = (
    {midi, note, pureFifthsCents}: Name,
    sample: Sample,
    hasFinger: boolean,
    isSurelyStopped = true,
  ) => ({
    isSurelyStopped,
    midi,
    ...sample,
    pureFifthsCents,
    finger: hasFinger && isSurelyStopped ? stoppingFingerOf(midi, note.spelled) : null,
    standardError:
      Math.max(scatter.stopped, pooledScatter([sample], scatter.stopped)) *
      Math.sqrt(varianceInflation / sample.count),
  });

  const maybeUnstopped = UNSTOPPED_NOTES.filter(({midi}) => samples[midi]);
  const surelyStopped = names.filter(
    ({midi}) => midi > LOWEST_MIDI && maybeUnstopped.every(one => one.midi !== midi),
  );
  const open = [
    ...strokes.flatMap((cents, midi) => openMeanOf(midi, sampleOf(cents))),
    ...(samples[LOWEST_MIDI] ? [openMeanOf(LOWEST_MIDI, samples[LOWEST_MIDI])] : []),
  ];
  const supposed = maybeUnstopped.filter(({midi}) => isOpenString(midi) && !strokes[midi]);
  const first = yield* fitTerms(
    [...open, ...supposed.map(({midi}) => openMeanOf(midi, samples[midi], true))],
    surelyStopped.map(name => stoppedMeanOf(name, samples[name.midi], staysLow)),
  );

  const judged = names.flatMap(name =>
    maybeUnstopped
      .filter(({midi}) => midi === name.midi)
      .map(({midi, string, cents}) => {
        const expected = first.expectOpen(string);
        const {logOdds, isUnstopped} = weighUnstopped(
          name.cents,
          {...expected, cents: expected.cents + cents, scatterCents: scatter.open},
          {...first.expectStopped(name), scatterCents: scatter.stopped},
        );
        const isString = midi === string;
        const isByStep = 3 * name.stepCount > name.cents.length;
        return {
          name,
          isString,
          logOdds:
            logOdds + PRIOR_LOG_ODDS[isString ? 'open' : isByStep ? 'harmonicByStep' : 'harmonic'],
          // A harmonic is flat by nature, so it must lie nearer to that pitch than to its name.
          isUnstopped: (own: number) =>
            isUnstopped(own) && (isString || own < expected.cents + cents / 2),
        };
      }),
  );
  yield;
  const inFirstPosition =
    staysLow &&
    (surelyStopped[0]?.midi < C4_MIDI ||
      judged.some(({isString, logOdds}) => isString && logOdds > 0));
  const stopped = surelyStopped.map(name =>
    stoppedMeanOf(name, samples[name.midi], inFirstPosition),
  );
  const surelyOpenCents = open.map(({cents}) => cents);
  const isOpen: ((cents: number) => boolean)[] = [];
  for (const {name, isString, logOdds, isUnstopped} of judged) {
    const isSettled =
      logOdds > (isString ? neededLogOdds(samples[name.midi].cents, surelyOpenCents) : 0);
    const unstopped = isSettled ? name.cents.filter(isUnstopped) : [];
    if (isString && unstopped.length > 0) {
      open.push(openMeanOf(name.midi, sampleOf(unstopped)));
    }
    if (unstopped.length <= ALL_OPEN_SHARE * name.cents.length) {
      const sample = isSettled
        ? sampleOf(name.cents.filter(cents => !isUnstopped(cents)))
        : samples[name.midi];
      const isSurelyStopped = isSettled || logOdds < -SURE_LOG_ODDS || !isString;
      stopped.push(stoppedMeanOf(name, sample, inFirstPosition, isSurelyStopped));
    }
    isOpen[name.midi] = logOdds > 0 ? isUnstopped : () => false;
  }
  yield* eachInSteps(notes, (note, i) => {
    note.isOpen = note.isTuning || (isOpen[note.midi]?.(offsets[i]) ?? note.midi === LOWEST_MIDI);
  });
  stopped.sort((a, b) => a.midi - b.midi);
  return {
    ...(yield* fitTerms(open, stopped, first.usualNoteCents)),
    placings,
    open,
    stopped,
    inFirstPosition,
    retunedAtMs,
  };
}

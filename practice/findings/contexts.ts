import {sum} from 'd3-array';
import {passes, type Tested} from '../analysis/falseAlarms';
import {LEAP_SEMITONES} from '../analysis/leaps';
import type {Placing} from '../analysis/placings';
import type {Analysis} from '../analysis/types';
import {eachInSteps, type Steps} from '../steps';
import {LEAST_PLACINGS, type Finding} from './finding';
import type {Table} from './shownTable';

/** A quick note ends before the ear can correct it; a held one leaves time. */
const QUICK_MS = 250;
const HELD_MS = 400;

/** A regressor from 0 to 1, such as slow to quick. NaN leaves the placing out. */
type Context = (placing: Placing, index: number) => number;

const indicator = (isOne: boolean, isZero: boolean) => (isOne ? 1 : isZero ? 0 : NaN);
const fromAbove: Context = ({interval}) => indicator(interval < 0, interval > 0);
const afterLeap: Context = ({interval}) =>
  indicator(Math.abs(interval) >= LEAP_SEMITONES, interval !== 0);
const isQuick: Context = ({note}) =>
  indicator(note.heard.durationMs <= QUICK_MS, note.heard.durationMs >= HELD_MS);

/** How many stretches a session is cut into. A hand wanders, so only these count as independent. */
const STRETCHES = {long: 14, short: 40};

/**
 * The slope of `values` on a context within each note name, so that a sharp note can't pass for
 * it. Its standard error is clustered by stretches of the session (Liang and Zeger).
 */
function* slopeOf(
  placings: readonly Placing[],
  values: ArrayLike<number>,
  context: Context,
  stretchCount: number,
): Steps<Tested & {count: number}> {
  const contexts = new Float64Array(placings.length);
  const [counts, contextSums, valueSums] = [0, 1, 2].map(() => new Float64Array(128));
  yield* eachInSteps(placings, (placing, i) => {
    const x = (contexts[i] = context(placing, i));
    if (x >= 0) {
      counts[placing.midi] += 1;
      contextSums[placing.midi] += x;
      valueSums[placing.midi] += values[i];
    }
  });
  const [squares, products] = [0, 1].map(() => new Float64Array(stretchCount));
  yield* eachInSteps(placings, ({midi}, i) => {
    if (contexts[i] >= 0) {
      const x = contexts[i] - contextSums[midi] / counts[midi];
      const stretch = Math.floor((stretchCount * i) / placings.length);
      squares[stretch] += x * x;
      products[stretch] += x * (values[i] - valueSums[midi] / counts[midi]);
    }
  });
  const information = sum(squares);
  const cents = sum(products) / information || 0;
  // Satterthwaite's degrees of freedom, since some stretches hold more information than others.
  const freedom = information ** 2 / sum(squares, own => own ** 2) - 1;
  const misfit = sum(products, (product, i) => (product - cents * squares[i]) ** 2);
  return {
    cents,
    standardError: Math.sqrt(misfit * (1 + 1 / freedom)) / information,
    freedom: information < 2 ? 0 : freedom,
    count: sum(contextSums),
  };
}

/** Notes whose pitch depends on the side from which they are reached, beyond what all notes do. */
function* approachFindings(
  placings: readonly Placing[],
  {fit}: Analysis,
  descendingCents: number,
  table: Table,
): Steps<Finding[]> {
  const sides = (['below', 'above'] as const).map(from => ({
    from,
    counts: new Float64Array(128),
    sums: new Float64Array(128),
  }));
  yield* eachInSteps(placings, (placing, i) => {
    const side = sides[fromAbove(placing, i)];
    if (side) {
      side.counts[placing.midi] += 1;
      side.sums[placing.midi] += placing.note.cents;
    }
  });
  const judged = fit.stopped.filter(({midi}) =>
    sides.every(side => side.counts[midi] >= LEAST_PLACINGS),
  );
  return judged.flatMap(({midi, count, standardError}) => {
    const [better, worse] = sides
      .map(({from, counts, sums}) => ({
        from,
        count: counts[midi],
        cents: sums[midi] / counts[midi],
      }))
      .sort((a, b) => Math.abs(a.cents) - Math.abs(b.cents));
    const gap = worse.cents - better.cents;
    const weight = 1 / (1 / worse.count + 1 / better.count);
    // The gap itself is no part of the scatter that it is judged against.
    const variance = Math.max(count * standardError ** 2 - (weight * gap ** 2) / count, 1);
    const own = gap - (worse.from === 'above' ? descendingCents : -descendingCents);
    const term = {
      cents: own * gap > 0 ? Math.min(Math.abs(own), Math.abs(gap)) : 0,
      standardError: Math.sqrt(variance / weight),
      freedom: count - 2,
    };
    return passes('approach', term, judged.length) &&
      !table.isFine(midi) &&
      !table.agrees(midi, -worse.cents)
      ? {
          kind: 'approach',
          ...table.nameOf(midi),
          ...worse,
          otherCents: better.cents,
          cost: worse.count * worse.cents ** 2,
        }
      : [];
  });
}

/** With this share of its fingered notes in tune, a session has no general weakness to work on. */
const CLEAN_SHARE = 0.97;

/** What depends on the time, the direction, the interval or the length of a stopped note. */
export function* contextFindings(analysis: Analysis, table: Table): Steps<Finding[]> {
  const placings = analysis.fit.placings.filter(({note}) => note.isSure && !note.isOpen);
  const lateness: Context = (_, i) => i / placings.length;
  const handCents = analysis.hand?.cents ?? 0;
  const offsets = placings.map(({note}) => note.fingerCents - handCents);
  const drift = yield* slopeOf(placings, offsets, lateness, STRETCHES.long);
  const descending = yield* slopeOf(placings, offsets, fromAbove, STRETCHES.short);
  const distances = offsets.map((cents, i) =>
    Math.abs(cents - drift.cents * (i / offsets.length - 0.5)),
  );
  const slopes = [
    ['drift', drift],
    ['descending', descending],
  ] as const;
  const errorRises = [
    ['leaps', yield* slopeOf(placings, distances, afterLeap, STRETCHES.short)],
    ['quickNotes', yield* slopeOf(placings, distances, isQuick, STRETCHES.short)],
    ['tiring', yield* slopeOf(placings, distances, lateness, STRETCHES.short)],
  ] as const;
  const {toleranceCents} = analysis.conditions;
  const inTune = offsets.filter(cents => Math.abs(cents + handCents) <= toleranceCents);
  const isClean = inTune.length >= CLEAN_SHARE * offsets.length;
  const matters = ({cents}: Tested) => !isClean || Math.abs(cents) > toleranceCents;
  return [
    ...slopes
      .filter(([, slope]) => matters(slope) && passes('slope', slope, slopes.length))
      .map(([kind, {cents, count}]) => ({kind, cents, cost: (count * cents ** 2) / 2})),
    // The test is one-sided, which halves the count of tests.
    ...errorRises
      .filter(
        ([, slope]) =>
          !isClean && slope.cents > 0 && passes('distance', slope, errorRises.length / 2),
      )
      .map(([kind, {cents, count}]) => ({kind, furtherCents: cents, cost: 3 * count * cents ** 2})),
    ...(yield* approachFindings(
      placings,
      analysis,
      passes('slope', descending) ? descending.cents : 0,
      table,
    )),
  ];
}

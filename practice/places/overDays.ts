import {mean} from 'd3-array';
import {unpackTrace} from '../pieces/trace';
import type {Steps} from '../steps';
import {outcomeOf} from '../trends/outcome';
import {likenessesOf} from '../tries/likenesses';
import {describeRun, type JudgedTake} from './describe';
import {Evidence} from './Evidence';
import {MOST_PLACES, type Places, type WeakPlace} from './place';
import {centsOfRun, weakRunsOf, type WeakRun} from './weakRuns';

const LEAST_MISSED_DAYS = 3;
const LEAST_MISSED_SHARE = 0.6;
/** Both takes are of one piece, so it takes little to tell where in it a stretch belongs. */
const LEAST_BITS = 24;
const STEPS_A_PAUSE = 512;

/** For each step of the take, the same note of the music on each earlier day, oldest first. */
function* earlierPlayingsOf(take: JudgedTake, traces: string[], evidence: Evidence) {
  const playings = take.midis.map((): number[] => []);
  for (const trace of traces) {
    const earlier = unpackTrace(trace);
    const first = yield* evidence.add(earlier);
    for (const {alignment, bits} of yield* likenessesOf(take.line, [earlier.line])) {
      for (let pair = 0; bits >= LEAST_BITS && pair < alignment.own.length; pair++) {
        const own = playings[alignment.own[pair]];
        // Where two likenesses overlap, the later one has reached back over a worse one.
        own[own.length - (own[own.length - 1] >= first ? 1 : 0)] = first + alignment.source[pair];
      }
    }
  }
  return playings;
}

export type PiecePlaces = Omit<Places, 'fixed'>;

/** The places of one piece, from a take of it and its traces of earlier days, oldest first. */
export function* placesOverDays(take: JudgedTake, traces: string[]): Steps<PiecePlaces> {
  if (traces.length + 1 < LEAST_MISSED_DAYS) {
    return {weak: [], followed: []};
  }
  const evidence = new Evidence();
  yield* evidence.add(take);
  const earlier = yield* earlierPlayingsOf(take, traces, evidence);
  const places: number[][] = [];
  for (let step = 0; step < earlier.length; step++) {
    const playings = evidence.atUsualNote(earlier[step].concat(step));
    if (playings.length >= LEAST_MISSED_DAYS && playings[playings.length - 1] === step) {
      places.push(playings);
    }
    if (step % STEPS_A_PAUSE === 0) {
      yield;
    }
  }

  function describe(run: WeakRun, step: number): WeakPlace {
    const newestFirst = run.playings.slice().reverse();
    const inTuneAt = newestFirst.findIndex(playing => !run.misses.includes(playing));
    const daysRunning = inTuneAt < 0 ? newestFirst.length : inTuneAt;
    return {...describeRun(run, step, evidence, take), over: 'days', daysRunning};
  }
  const {toleranceCents} = take;
  const criteria = {
    toleranceCents,
    leastMisses: LEAST_MISSED_DAYS,
    leastMissedShare: LEAST_MISSED_SHARE,
  };
  const lastOf = (playings: number[]) => playings[playings.length - 1];
  const missedLast = (run: WeakRun) => lastOf(run.misses) === lastOf(run.playings);
  const weak = (yield* weakRunsOf(evidence, places, criteria)).filter(missedLast);

  // What was weak is judged without today, so that today's playing is a fair test of it.
  const untilToday = places.map(playings => playings.slice(0, -1));
  const followed = (yield* weakRunsOf(evidence, untilToday, criteria))
    .filter(missedLast)
    .slice(0, MOST_PLACES)
    .map(run => {
      const estimateOf = (playings: number[]) => ({
        cents: mean(playings, playing => centsOfRun(evidence, playing, run.length)) ?? NaN,
        standardError: run.standardError / Math.sqrt(playings.length),
      });
      const today = places
        .filter((_, at) => lastOf(untilToday[at]) === lastOf(run.playings))
        .map(lastOf);
      const isStillWeak = weak.some(({playings, length}) =>
        today.some(
          step => step < lastOf(playings) + length && lastOf(playings) < step + run.length,
        ),
      );
      const [before, now] = [estimateOf(run.playings), estimateOf(today)];
      const outcome = outcomeOf(before, now, toleranceCents);
      return {
        place: describe(run, today[0]),
        before,
        now,
        outcome: outcome === 'fixed' && isStillWeak ? ('better' as const) : outcome,
      };
    });
  return {weak: weak.map(run => describe(run, lastOf(run.playings))), followed};
}

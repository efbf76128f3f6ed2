import {mean, mode, range, sum} from 'd3-array';
import {chisquare, studentt} from 'jstat';
import {intervalTo, LEAP_SEMITONES} from '../analysis/leaps';
import type {MeantNote, Analysis} from '../analysis/types';
import {triesOfAnalysis} from '../tries/ofAnalysis';
import {isMove, nameOf, type NamedNote} from './namedNote';
import {residualsOf, scatterAwayFrom} from './placeScatter';
import {FALSE_ALARM_SHARE, LEAST_CENTS} from './thresholds';

/** A place in a repeated passage that goes wrong in the same way, try after try. */
export interface WeakPlace extends NamedNote {
  kind: 'place';
  /** The notes that go wrong together, from the named one on. */
  midis: number[];
  /** Their mean in the tries that missed. Above zero is sharp. */
  cents: number;
  /** When each of those tries reached the place. */
  atMs: number[];
  /** How many tries there were. */
  count: number;
  lastWasInTune: boolean;
  cost: number;
}

/** A shift that falls short takes the next few notes with it. */
const LONGEST_RUN = 6;
/** A slip is wilder than a normal law allows: Student's t with this freedom for each note of a run. */
const TAIL_FREEDOM = 6;
/** Of two runs that stand out alike, the one that begins with a shift or a reach is the likelier. */
const MOVE_WEIGHT = 1.15;
const LEAST_MISSES = 2;
const LEAST_MISSED_SHARE = 0.4;
const LEAST_OTHER_NOTES = 8;
const MOST_TESTED = 4;
const MOST_FINDINGS = 2;

/** `length` notes from each try's arrival at a place. */
interface Run {
  starts: number[];
  length: number;
  sign: 1 | -1;
  /** Only ranks the runs, to choose those worth testing. */
  weight: number;
}

/** The run from this place that stands out most, on the side to which its first note errs. */
function runFrom(starts: number[], notes: readonly MeantNote[], residuals: Float64Array): Run {
  const goesOn = (index: number) =>
    index < notes.length && intervalTo(notes[index], notes[index - 1]) !== null;
  const totalAt = (ahead: number) =>
    starts.reduce((total, start) => total + (residuals[start + ahead] || 0), 0);
  let total = totalAt(0);
  const sign = total > 0 ? 1 : -1;
  let [length, weight] = [1, total ** 2];
  for (let ahead = 1; ahead < LONGEST_RUN && starts.every(at => goesOn(at + ahead)); ahead++) {
    total += totalAt(ahead);
    if (sign * total > 0 && total ** 2 / (ahead + 1) > weight) {
      [length, weight] = [ahead + 1, total ** 2 / (ahead + 1)];
    }
  }
  const prior = isMove(notes[starts[0]], notes[starts[0] - 1]) ? MOVE_WEIGHT : 1;
  return {starts, length, sign, weight: (prior * weight) / starts.length};
}

const indexesOf = ({starts, length}: Run) => starts.map(start => range(start, start + length));

/** How often chance alone puts all the tries this far to one side, by Fisher's combined test. */
function chanceOf(run: Run, notes: readonly MeantNote[], residuals: Float64Array): number {
  const tries = indexesOf(run);
  const scatter = scatterAwayFrom(new Set(tries.flat()), notes, residuals);
  if (scatter.count < LEAST_OTHER_NOTES) {
    return 1;
  }
  const logChances = tries.map(indexes => {
    const known = indexes.filter(index => !Number.isNaN(residuals[index]));
    // A note that is as far off elsewhere is a habit of that note, not of this place.
    const cents = mean(
      known,
      index =>
        run.sign * residuals[index] - Math.max(0, run.sign * scatter.biasOf(notes[index].midi)),
    );
    const interval = intervalTo(notes[indexes[0]], notes[indexes[0] - 1]) ?? 0;
    const usual = scatter.ofRun(known.length, Math.abs(interval) >= LEAP_SEMITONES);
    const freedom = Math.min(TAIL_FREEDOM * known.length, scatter.count / 2);
    return Math.log(cents === undefined ? 0.5 : studentt.sf(cents / usual, freedom));
  });
  return chisquare.sf(-2 * sum(logChances), 2 * tries.length);
}

/** What the player is told of a run, if it missed often and far enough. */
function placeOf(run: Run, {notes, conditions}: Analysis, residuals: Float64Array) {
  const {toleranceCents} = conditions;
  const tries = indexesOf(run).map(indexes => {
    const known = indexes.filter(index => !Number.isNaN(residuals[index])).map(at => notes[at]);
    const [first, before] = [notes[indexes[0]], notes[indexes[0] - 1]];
    return {first, before, known, cents: mean(known, note => note.cents) ?? 0};
  });
  const isOff = (cents: number) => run.sign * cents > toleranceCents;
  const missed = tries.filter(
    ({first, known, cents}) =>
      known[0] === first && isOff(cents) && isOff(first.cents) && isOff(first.fingerCents),
  );
  const cents = mean(missed, attempt => attempt.cents) ?? 0;
  if (
    missed.length < Math.max(LEAST_MISSES, LEAST_MISSED_SHARE * tries.length) ||
    Math.abs(cents) < LEAST_CENTS.place
  ) {
    return undefined;
  }
  const {first, before, known} = missed[0];
  const isOneMove = missed.every(
    other => isMove(other.first, other.before) && other.before.midi === before.midi,
  );
  const last = tries[tries.length - 1];
  const place: WeakPlace = {
    kind: 'place',
    ...nameOf(first, isOneMove ? before : undefined),
    midis: known.map(note => note.midi),
    cents,
    atMs: missed.map(attempt => attempt.first.heard.startMs),
    count: tries.length,
    lastWasInTune:
      last.known[0] === last.first &&
      last.known.every(note => Math.abs(note.cents) <= toleranceCents),
    cost: sum(missed, attempt => sum(attempt.known, note => note.fingerCents ** 2)),
  };
  return place;
}

export function weakPlacesOf(analysis: Analysis): WeakPlace[] {
  const {notes} = analysis;
  const {places} = triesOfAnalysis(analysis);
  if (places.length === 0) {
    return [];
  }
  const residuals = residualsOf(notes);
  const runs = places
    .map(played => {
      // A wrong note is no try at the right one.
      const {midi} = notes[played[0]];
      const meant = played.every(index => notes[index].midi === midi)
        ? midi
        : mode(played, index => notes[index].midi);
      return played.filter(index => notes[index].midi === meant);
    })
    .filter(starts => starts.length >= LEAST_MISSES && starts.some(at => residuals[at]))
    .map(starts => runFrom(starts, notes, residuals))
    .sort((a, b) => b.weight - a.weight);

  // The notes chose each run's side. They chose its length too, but the runs overlap, which makes up for it.
  const level = FALSE_ALARM_SHARE.place / (2 * runs.length);
  const found: WeakPlace[] = [];
  const taken = new Set<number>();
  let tested = 0;
  for (const run of runs) {
    const indexes = indexesOf(run).flat();
    const place = indexes.some(index => taken.has(index))
      ? undefined
      : placeOf(run, analysis, residuals);
    if (place && chanceOf(run, notes, residuals) < level) {
      found.push(place);
      indexes.forEach(index => taken.add(index));
    }
    tested += place ? 1 : 0;
    if (found.length === MOST_FINDINGS || tested === MOST_TESTED) {
      break;
    }
  }
  return found;
}

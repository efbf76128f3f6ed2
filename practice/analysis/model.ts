import {groups, range, sum} from 'd3-array';
import {OPEN_STRING_MIDIS} from '../../pitch';
import {stoppedStringOf, type Finger} from '../music/fingerboard';
import {pythagoreanCents} from '../music/temperament';
import {clamp, nearerZero} from '../statistics/clamp';
import type {Combination} from '../statistics/LeastSquares';
import {RobustFit, type Estimate, type Observation} from '../statistics/RobustFit';
import type {Steps} from '../steps';
import type {OpenMean, StoppedMean, Terms} from './terms';

/** How large each term is when nothing is wrong with it, as a standard deviation in cents. */
const USUAL = {string: 1.5, bowing: 1.5, hand: 3.5, notesOnString: 1.5, finger: 1, note: 4};
/** The wide priors of terms that may be any size. A violin is mostly near the session's A. */
const FREE = {tuning: 40, other: 300};

/**
 * The style's strength is 0 for equal temperament and 1 for pure fifths, and soloists reach 2. It
 * is taken as 0 unless it lies `leastErrors` standard errors above that.
 */
const STYLE = {usual: 0.3, deviation: 0.9, most: 2, leastErrors: 2};
/** Strings are tuned in equal fifths, in pure ones, or between. */
const STRING_FIFTHS = {usual: 0.5, deviation: 0.5};

/** One note alone may have been misheard, and can't tell the pegs from the hand. */
const LEAST_OPEN_NOTES = 2;
/** In `usualNoteCents`, how many notes the prior `USUAL.note` is worth, and its lower limit. */
const USUAL_NOTE = {count: 2, leastCents: 1.5};
/** Fewer different stopped notes can't show where the whole hand lies. */
export const LEAST_NAMES_FOR_HAND = 4;
const LEAST_NAMES_SHARING = {finger: 2, string: 3};

/** The search settles in a few steps, but could in theory go round in a circle. */
const MOST_STEPS = 40;

/** The unknowns' indices. After the four strings come the terms that stopped notes share. */
const [TUNING, HAND, STYLE_STRENGTH, FIFTHS, FIRST_STRING] = range(5);
const FIRST_SHARED = FIRST_STRING + OPEN_STRING_MIDIS.length;

const unknownOfString = (midi: number) => FIRST_STRING + OPEN_STRING_MIDIS.indexOf(midi);

const openRow = (midi: number): Combination => [
  [TUNING, 1],
  [FIFTHS, pythagoreanCents(midi)],
  [unknownOfString(midi), 1],
];

/** A finger's notes, and those of its low and its high place where it has both. */
function notesByFinger(stopped: readonly StoppedMean[]): StoppedMean[][] {
  const fingered = stopped.filter(note => note.finger !== null);
  return groups(fingered, note => note.finger)
    .flatMap(([, own]) => {
      const places = groups(own, ({midi}) => midi - stoppedStringOf(midi));
      return [own, ...(places.length > 1 ? places.map(([, same]) => same) : [])];
    })
    .filter(own => own.length >= LEAST_NAMES_SHARING.finger);
}

/** The prior that an unknown is about `cents`. */
const priorOf = (
  unknown: number,
  cents: number,
  deviation: number,
  mayBeOutlier: boolean,
): Observation => ({
  combination: [[unknown, 1]],
  cents,
  noiseVariance: 0,
  usualVariance: deviation ** 2,
  mayBeOutlier,
});

/**
 * Fits the terms to the notes' means. Beside each mean stands one pseudo-observation for each term,
 * that it is zero: a prior, which the fit drops as an outlier where the term is really off. `open`
 * may hold a string twice: as it was tuned, and as the music had it.
 */
export function* fitTerms(
  open: readonly OpenMean[],
  stopped: readonly StoppedMean[],
  usualNoteCents = USUAL.note,
): Steps<Terms> {
  const onStrings = groups(stopped, ({midi}) => stoppedStringOf(midi)).map(([, own]) => own);
  const onFingers = notesByFinger(stopped);
  const shared = [...onStrings, ...onFingers].map(own => own.map(note => note.midi));
  const isHeard = (string: number) => open.some(({midi}) => midi === string);
  const stoppedRow: (note: Parameters<Terms['expectStopped']>[0]) => Combination = note => {
    const string = stoppedStringOf(note.midi);
    const row: [number, number][] = [
      [TUNING, 1],
      [unknownOfString(string), 1],
      [HAND, 1],
      [STYLE_STRENGTH, note.pureFifthsCents],
    ];
    shared.forEach((midis, i) => {
      if (i < onStrings.length ? stoppedStringOf(midis[0]) === string : midis.includes(note.midi)) {
        row.push([FIRST_SHARED + i, 1]);
      }
    });
    return row;
  };

  const ofOpen = open.map((note): Observation => ({
    combination: openRow(note.midi),
    cents: note.cents,
    noiseVariance: note.standardError ** 2,
    usualVariance: USUAL.bowing ** 2,
    mayBeOutlier: false,
  }));
  const ofStopped = stopped.map((note): Observation => ({
    combination: stoppedRow(note),
    cents: note.cents,
    noiseVariance: note.standardError ** 2,
    usualVariance: usualNoteCents ** 2,
    mayBeOutlier: true,
  }));
  const ofStrings = OPEN_STRING_MIDIS.map((midi, i) =>
    priorOf(FIRST_STRING + i, 0, USUAL.string, isHeard(midi)),
  );
  const ofShared = shared.map((midis, i) =>
    i < onStrings.length
      ? priorOf(
          FIRST_SHARED + i,
          0,
          USUAL.notesOnString,
          midis.length >= LEAST_NAMES_SHARING.string,
        )
      : priorOf(FIRST_SHARED + i, 0, USUAL.finger, true),
  );
  // A few notes are counted straight from the strings, or with none heard from the session's A.
  const showsHand = stopped.length >= LEAST_NAMES_FOR_HAND;
  const ofHand = priorOf(HAND, 0, showsHand ? USUAL.hand : 1, showsHand && open.length > 0);
  const ofStyle = priorOf(STYLE_STRENGTH, STYLE.usual, STYLE.deviation, false);
  const observations = [
    ...(showsHand || open.length > 0 ? [] : [priorOf(TUNING, 0, 1, false)]),
    priorOf(FIFTHS, STRING_FIFTHS.usual, STRING_FIFTHS.deviation, false),
    ofStyle,
    ofHand,
  ].concat(ofStrings, ofShared, ofOpen, ofStopped);

  const fit = new RobustFit(
    range(FIRST_SHARED + shared.length).map(i => (i === TUNING ? FREE.tuning : FREE.other) ** 2),
    observations,
  );
  function* rejectOutliers(): Steps<void> {
    for (let step = 0; step < MOST_STEPS && fit.step(observations); step++) {
      yield;
    }
  }
  yield* rejectOutliers();
  const styleResidual = fit.residualOf(ofStyle);
  const {cents: freeStrength} = fit.estimateOf(ofStyle.combination);
  const strength =
    STYLE.usual - styleResidual.cents < STYLE.leastErrors * styleResidual.standardError
      ? 0
      : Math.min(freeStrength, STYLE.most);
  if (strength !== freeStrength) {
    fit.add(priorOf(STYLE_STRENGTH, strength, 0.01, false));
    yield* rejectOutliers();
  }

  /** A term's estimate without the shrinkage of its own prior of zero. */
  function termOf(prior: Observation): Estimate {
    const {cents, standardError} = fit.residualOf(prior);
    return {cents: -cents, standardError};
  }
  const sharedTerms = shared.map((midis, i) => ({midis, ...termOf(ofShared[i])}));
  const hand = termOf(ofHand);
  const isDetermined = showsHand && sum(open, ({count}) => count) >= LEAST_OPEN_NOTES;
  const notes = stopped.map((note, i) => ({...note, ...fit.residualOf(ofStopped[i])}));
  const usual = notes.filter((_, i) => !fit.isOutlier(ofStopped[i]));
  const noteVariance =
    (sum(usual, note => note.cents ** 2 - note.standardError ** 2) +
      USUAL_NOTE.count * USUAL.note ** 2) /
    (usual.length + USUAL_NOTE.count);
  const isTuningAlone = isDetermined || !showsHand;
  return {
    hand: isDetermined ? hand : null,
    tuning: fit.estimateOf(
      isTuningAlone
        ? [[TUNING, 1]]
        : [
            [TUNING, 1],
            [HAND, 1],
          ],
    ),
    strings: groups(open, ({midi}) => midi)
      .sort(([a], [b]) => a - b)
      .map(([midi, own]) => ({
        midi,
        count: sum(own, ({count}) => count),
        ...termOf(ofStrings[OPEN_STRING_MIDIS.indexOf(midi)]),
      })),
    notesOnStrings: onStrings.map((own, i) => ({
      string: stoppedStringOf(own[0].midi),
      ...sharedTerms[i],
    })),
    fingers: onFingers.map((own, i) => ({
      finger: own[0].finger as Finger,
      ...sharedTerms[onStrings.length + i],
    })),
    notes,
    usualNoteCents: Math.sqrt(
      clamp(noteVariance, USUAL_NOTE.leastCents ** 2, (1.5 * USUAL.note) ** 2),
    ),
    style: {strength, standardError: styleResidual.standardError},
    carriedCents(string) {
      const {cents} = fit.estimateOf([[unknownOfString(string), 1]]);
      const at = onStrings.findIndex(own => stoppedStringOf(own[0].midi) === string);
      return nearerZero(
        cents + (at < 0 ? 0 : fit.estimateOf([[FIRST_SHARED + at, 1]]).cents),
        cents,
      );
    },
    expectOpen(midi) {
      const inMusic = ofOpen.find((_, i) => open[i].midi === midi && open[i].isSupposed);
      if (!inMusic) {
        return widened(fit.estimateOf(openRow(midi)), USUAL.bowing);
      }
      const {cents, standardError} = fit.residualOf(inMusic);
      return widened({cents: inMusic.cents - cents, standardError}, USUAL.bowing);
    },
    expectStopped: note => widened(fit.estimateOf(stoppedRow(note)), USUAL.note),
  };
}

const widened = ({cents, standardError}: Estimate, byCents: number): Estimate => ({
  cents,
  standardError: Math.hypot(standardError, byCents),
});

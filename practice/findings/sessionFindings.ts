import {sort, sum} from 'd3-array';
import type {Analysis} from '../analysis/types';
import type {Steps} from '../steps';
import {approachesOf} from './approach';
import {oneForEachNote, shortlist, type Finding} from './finding';
import {wholeHand, type Circumstances} from './handFaults';
import {hardContextsOf, widthAmong} from './hardContexts';
import {estimatesOf} from './noteEstimates';
import {fingeredOf, noteFaultsOf, styleFindings} from './noteFaults';
import {samplesOfPlacings} from './noteSamples';
import {pegFindingsOf} from './pegFindings';
import {placeFindings, type PlaceFinding} from './placeFindings';
import {placingsOf, type Placing} from './placings';
import {tableOf, type Table} from './shownTable';
import {LEAST_PLACINGS} from './thresholds';
import {takeOutTilts} from './tilts';
import {betweenNotesOf} from './unsteadyNotes';

/** With this share of its fingered notes in tune, a session has no general weakness to work on. */
const CLEAN_SHARE = 0.97;
/** Fewer notes that all lie between two names may be one slide. */
const LEAST_UNCLEAR_NOTES = 12;

function circumstancesOf(analysis: Analysis, table: Table, dependence: number): Circumstances {
  const {tuning, referenceCents, inFirstPosition} = analysis;
  return {
    table,
    inFirstPosition,
    allowsForTuning: referenceCents !== 0,
    stringCents: tuning.cents - referenceCents,
    stringsAreOff: tuning.differs || tuning.strings.some(string => string.isOff),
    dependence,
  };
}

/** Each step takes out what it explains, so that one cause gives one finding. */
function faultsOf(placings: readonly Placing[], analysis: Analysis, table: Table) {
  const directed = placings.filter(placing => placing.hasDirection);
  const tilts = takeOutTilts(directed);
  const samples = samplesOfPlacings(directed, () => 1);
  const circumstances = circumstancesOf(analysis, table, samples.dependence);
  const plainNotes = estimatesOf(samples.notes);
  const {aim} = wholeHand(fingeredOf(plainNotes), circumstances);

  const centres = new Float64Array(128);
  plainNotes.forEach(({midi, cents}) => (centres[midi] = cents));
  const hard = hardContextsOf(placings, ({playedCents, lateness}) =>
    Math.abs(playedCents - aim.cents - tilts.driftAt(lateness)),
  );
  const widthOf = widthAmong(directed, hard, ({midi, cents}) => cents - centres[midi]);
  const notes = hard.length ? estimatesOf(samplesOfPlacings(directed, widthOf).notes) : plainNotes;
  return {
    ...noteFaultsOf(notes, circumstances),
    general: [...tilts.findings, ...hard.map(({finding}) => finding)],
    // These two explain a note better than its mean or its spread does.
    ofContext: [
      ...betweenNotesOf(placings, notes, table),
      ...approachesOf(directed, fingeredOf(notes), aim.cents, table),
    ],
  };
}

/** A place that is off to one side is left out if the table has its note off to the other. */
const placesOf = (analysis: Analysis, table: Table): PlaceFinding[] =>
  placeFindings(analysis).filter(
    finding => finding.kind !== 'place' || !table.agrees(finding.midi, -finding.cents),
  );

/** Elsewhere, a note that is at fault only in one place is off by less than this part of its miss there. */
const ELSEWHERE_PART = 0.4;

const RANKS: Partial<Record<Finding['kind'], number>> = {finger: 0, biasedNote: 4, landing: 5};

/** Of several findings on one note, the one that explains it best is kept. That is the lowest here. */
function rankOf(finding: Finding, table: Table): number {
  if (finding.kind === 'place') {
    const {midi, midis, cents, atMs} = finding;
    const {sumCents, count} = table.rowOf(midi);
    const elsewhereCents = (sumCents - cents * atMs.length) / (count - atMs.length);
    const isBetterElsewhere = count > atMs.length && elsewhereCents / cents < ELSEWHERE_PART;
    const takesOthersAlong = new Set(midis.filter(other => !table.isFine(other))).size > 2;
    return takesOthersAlong ? 1 : isBetterElsewhere ? 3 : 5;
  }
  return RANKS[finding.kind] ?? 2;
}

/** What a teacher would notice in a session: at most three findings, the costliest first. */
export function* findingsOf(analysis: Analysis): Steps<Finding[]> {
  const {notes, rows, fingered, conditions} = analysis;
  const unsureCount = sum(rows, row => row.unsureCount);
  if (unsureCount >= Math.max(LEAST_UNCLEAR_NOTES, notes.length / 2)) {
    return [{kind: 'tuningUnclear', cost: sum(rows, row => row.sumSquaredCents)}];
  }
  const table = tableOf(rows, conditions.toleranceCents, analysis);
  const placings = placingsOf(notes.filter(note => !note.isTuning));
  if (placings.length < LEAST_PLACINGS) {
    return shortlist(pegFindingsOf(analysis, [], table));
  }

  const {ofHand, ofNotes, ofContext, general} = faultsOf(placings, analysis, table);
  yield;
  const isClean = fingered.inTuneCount >= CLEAN_SHARE * fingered.count;
  const candidates = [
    ...ofHand,
    ...(isClean ? [] : general),
    ...ofContext,
    ...ofNotes,
    ...placesOf(analysis, table),
  ];
  const faults = oneForEachNote(sort(candidates, finding => rankOf(finding, table)));
  return shortlist([
    ...faults,
    ...pegFindingsOf(analysis, faults, table),
    ...styleFindings(analysis.styleCents, faults),
  ]);
}

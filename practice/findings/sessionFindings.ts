import {sort, sum} from 'd3-array';
import type {Analysis} from '../analysis/types';
import {placesOf, type WeakPlace} from '../places';
import {NO_TOTALS} from '../statistics/noteTotals';
import type {Steps} from '../steps';
import {badLandingsOf} from './badLandings';
import {contextFindings} from './contexts';
import {midisOf, oneForEachNote, shortlist, type Finding} from './finding';
import {betweenFindings, leanFindings, scatterFindings} from './noteFindings';
import {pegAndHandFindings} from './pegFindings';
import {tableOf, type Table} from './shownTable';

/** Fewer notes that all lie between two names may be one slide. */
const LEAST_UNCLEAR_NOTES = 12;

/** Playing is said to be in pure fifths from this strength, and so many standard errors, on. */
const PURE_FIFTHS = {leastStrength: 0.7, errors: 3};

/** The terms as the session's temperament judges them: with pure fifths chosen, a weaker style is a fault. */
function judgedTerms({fit, conditions}: Analysis) {
  const lacking = conditions.temperament === 'equal' ? 0 : Math.max(0, 1 - fit.style.strength);
  const notes = fit.notes.map(note => ({
    ...note,
    cents: note.cents - lacking * note.pureFifthsCents,
  }));
  return {...fit, notes};
}

/** Says that pure fifths are no fault, unless a note is blamed for leaning the way that they do. */
function styleFindings({fit, conditions}: Analysis, faults: readonly Finding[]): Finding[] {
  const {strength, standardError} = fit.style;
  const isClear =
    strength >= Math.max(PURE_FIFTHS.leastStrength, PURE_FIFTHS.errors * standardError);
  const isBlamed = faults.some(
    fault =>
      'cents' in fault &&
      fit.notes.some(
        note => midisOf(fault).includes(note.midi) && note.pureFifthsCents * fault.cents > 0,
      ),
  );
  return conditions.temperament === 'equal' && isClear && !isBlamed
    ? [{kind: 'pythagorean', cost: 0}]
    : [];
}

/** Elsewhere, a note that is at fault only in one place is off by less than this part of its miss there. */
const ELSEWHERE_PART = 0.4;

const RANKS: Partial<Record<Finding['kind'], number>> = {
  finger: 0,
  notesOnString: 0,
  biasedNote: 4,
  landing: 5,
};

/**
 * Of several findings on one note, the lowest rank is kept. A weak place ranks before a biased note
 * if it takes other notes along, or if its note is better elsewhere.
 */
function rankOf(finding: Finding, table: Table): number {
  if (finding.kind === 'place') {
    const {midi, midis, cents, spans} = finding;
    // Today's miss may be so wide that the table has it under the neighbour.
    const {sumCents, count} = table.rowOf(midi) ?? NO_TOTALS;
    const elsewhereCents = (sumCents - cents * spans.length) / (count - spans.length);
    const countThere = finding.over === 'tries' ? finding.count : spans.length;
    const isBetterElsewhere = count > countThere && elsewhereCents / cents < ELSEWHERE_PART;
    const takesOthersAlong = new Set(midis.filter(other => !table.isFine(other))).size > 2;
    return takesOthersAlong ? 1 : isBetterElsewhere ? 3 : 5;
  }
  return RANKS[finding.kind] ?? 2;
}

/**
 * What a teacher would notice in a session: at most three findings, the costliest first. Its weak
 * `places` are judged by its own tries alone, unless they are given.
 */
export function* findingsOf(analysis: Analysis, places?: readonly WeakPlace[]): Steps<Finding[]> {
  const {notes, rows, conditions} = analysis;
  const unsureCount = sum(rows, row => row.unsureCount);
  if (unsureCount >= Math.max(LEAST_UNCLEAR_NOTES, notes.length / 2)) {
    return [{kind: 'tuningUnclear', cost: sum(rows, row => row.sumSquaredCents)}];
  }
  const table = tableOf(rows, conditions.toleranceCents, analysis);
  const weakPlaces = places ?? (yield* placesOf([], analysis)).weak;
  const leans = leanFindings(judgedTerms(analysis), table);
  const leantTowards = leans.flatMap(lean =>
    midisOf(lean).map(midi => midi + Math.sign(table.centsOf(midi))),
  );
  const candidates = [
    ...leans,
    ...betweenFindings(rows).filter(finding => !leantTowards.includes(midisOf(finding)[0])),
    ...(yield* contextFindings(analysis, table)),
    ...scatterFindings(analysis.fit.stopped, table),
    // A place that is off to one side is left out if the table has its note off to the other.
    ...weakPlaces.filter(({midi, cents}) => !table.agrees(midi, -cents)),
    ...badLandingsOf(analysis),
  ];
  const faults = oneForEachNote(sort(candidates, finding => rankOf(finding, table)));
  return shortlist([
    ...faults,
    ...pegAndHandFindings(analysis, faults, table),
    ...styleFindings(analysis, faults),
  ]);
}

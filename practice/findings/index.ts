import {HIGHEST_MIDI, type HeardNote} from '../../pitch';
import {AMBIGUOUS_CENTS} from '../intonation';
import type {NoteTotals} from '../noteTotals';
import type {Session} from '../session';
import {approachesOf} from './approach';
import {biasedNotesOf} from './biasedNotes';
import {farCentreCents, namedFromCentre} from './farTuning';
import {byCost, oneForEachNote, shortlist, type Finding} from './finding';
import {hardPlacesOf, widthAmong} from './hardPlaces';
import {takeOutLeans} from './leans';
import {estimatesOf} from './noteEstimates';
import {samplesOfTotals, samplesOfTries} from './noteSamples';
import {referenceOf} from './reference';
import {LEAST_TRIES} from './thresholds';
import {triesOf, withoutTuning, type Try} from './tries';
import {betweenNotesOf, scatteredNotesOf} from './unsteadyNotes';

export {isReference} from './finding';
export type {Finding};

/** A value for each note name, worked out once and not for every try. */
function tableOf(notes: readonly {midi: number}[], valueOf: (index: number) => number) {
  const table = new Float64Array(HIGHEST_MIDI + 2);
  notes.forEach(({midi}, index) => (table[midi] = valueOf(index)));
  return table;
}

/** Each step takes out what it explains, so that one cause gives one finding. */
function findingsOfTries(tries: readonly Try[], a4Hz: number): Finding[] {
  const directed = tries.filter(attempt => attempt.hasDirection);
  const leans = takeOutLeans(directed);
  const samples = samplesOfTries(directed, () => 1);
  const plainNotes = estimatesOf(samples.notes);
  const reference = referenceOf(plainNotes, samples.dependence, a4Hz);

  const aims = tableOf(plainNotes, index => reference.placeOf(plainNotes[index].midi));
  const centres = tableOf(plainNotes, index => plainNotes[index].cents);
  const places = hardPlacesOf(tries, ({midi, heardCents, lateness}) =>
    Math.abs(heardCents - aims[midi] - leans.driftAt(lateness)),
  );
  const widthOf = widthAmong(directed, places, ({midi, cents}) => cents - centres[midi]);
  const notes = places.length ? estimatesOf(samplesOfTries(directed, widthOf).notes) : plainNotes;

  const allowsForTuning =
    reference.findings.length > 0 || leans.findings.some(({kind}) => kind === 'drift');
  // These two explain a note better than its mean or its spread does.
  const between = betweenNotesOf(tries, notes);
  const approaches = approachesOf(directed, notes, reference.placeOf);
  const rest = [
    ...biasedNotesOf(notes, reference, {allowsForTuning, a4Hz}),
    ...scatteredNotesOf(notes),
  ];
  return [
    ...reference.findings,
    ...leans.findings,
    ...places.map(place => place.finding),
    ...oneForEachNote([...between, ...approaches, ...rest.sort(byCost)]),
  ];
}

/** What a teacher would notice in a session: at most three findings, the costliest first. */
export function findingsOf({a4Hz}: Pick<Session, 'a4Hz'>, notes: readonly HeardNote[]): Finding[] {
  const music = withoutTuning(notes);
  const centreCents = farCentreCents(music);
  if (Math.abs(centreCents) >= AMBIGUOUS_CENTS) {
    return [{kind: 'tuningUnclear', cost: music.length * centreCents ** 2}];
  }
  const named = namedFromCentre(music, centreCents);
  return named.length < LEAST_TRIES
    ? []
    : shortlist(findingsOfTries(triesOf(named, centreCents), a4Hz));
}

/** The findings that totals alone can show, for notes summed over many sessions. */
export function noteHabitsOf(rows: readonly NoteTotals[]): Finding[] {
  const samples = samplesOfTotals(rows);
  const notes = estimatesOf(samples.notes);
  const reference = referenceOf(notes, samples.dependence, null);
  const allowsForTuning = reference.findings.length > 0;
  const ofNotes = [
    ...biasedNotesOf(notes, reference, {allowsForTuning, a4Hz: null}),
    ...scatteredNotesOf(notes),
  ];
  return shortlist([...reference.findings, ...oneForEachNote(ofNotes.sort(byCost))]);
}

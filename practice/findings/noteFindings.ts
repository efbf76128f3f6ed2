import {median, sum} from 'd3-array';
import {AMBIGUOUS_CENTS} from '../../pitch';
import {passes} from '../analysis/falseAlarms';
import type {NoteMean, SharedTerm, Terms} from '../analysis/terms';
import type {Sample} from '../analysis/samples';
import type {Estimate, MeantTotals} from '../analysis/types';
import type {Finger} from '../music/fingerboard';
import {meanCents, sumTotals} from '../statistics/noteTotals';
import {byCost, LEAST_PLACINGS, type Finding} from './finding';
import type {Table} from './shownTable';

/** The whole hand, if the table has most notes off to its side. Fingers that follow the app over mistuned strings are not. */
export function handFindings(
  hand: Estimate,
  {stopped, inFirstPosition}: {stopped: readonly NoteMean[]; inFirstPosition: boolean},
  table: Table,
): Finding[] {
  const {cents} = hand;
  const count = sum(stopped, note => note.count);
  const agreeing = sum(stopped, note => (table.agrees(note.midi, cents) ? note.count : 0));
  return passes('hand', hand) && 2 * agreeing >= count
    ? [{kind: 'handPosition', cents, inFirstPosition, cost: count * cents ** 2}]
    : [];
}

/** The term's notes that the table has off to its side: at least two, with 2/3 of its playings. */
function sharedFault({midis, cents}: SharedTerm, table: Table) {
  const off = midis.filter(midi => table.rowOf(midi).count > 1 && table.agrees(midi, cents));
  const [totals, all] = [off, midis].map(some => sumTotals(some.map(table.rowOf)));
  const {count} = totals;
  return off.length < 2 || 3 * count < 2 * all.count
    ? []
    : [{notes: off.map(table.nameOf), count, cents: meanCents(totals), cost: count * cents ** 2}];
}

/** The fingers, the strings' notes and the single notes that are off to one side, the widest cause first. */
export function leanFindings(
  {fingers, notesOnStrings, notes, strings}: Terms,
  table: Table,
  wasHeard = (string: number) => strings.some(({midi}) => midi === string),
): Finding[] {
  const judged = notes.filter(({count}) => count >= LEAST_PLACINGS);
  const offNotes = judged.filter(
    term => passes('note', term, judged.length) && table.agrees(term.midi, term.cents),
  );
  /** If it may be the peg, the note of the open string is no fault of a 4th finger. */
  const withOpenNote = (term: SharedTerm & {string: number}) =>
    !wasHeard(term.string) && table.agrees(term.string, term.cents)
      ? {...term, midis: [term.string, ...term.midis]}
      : term;
  /** Two notes of one finger, each off to the same side, are one thing to practise. */
  const hasTwoOff = ({midis, cents}: SharedTerm) =>
    offNotes.filter(note => midis.includes(note.midi) && note.cents * cents > 0).length > 1;
  /** The finger a semitone from each of these notes, on the side to which they must move. */
  function touchedBy(own: readonly {midi: number}[], finger: Finger, cents: number) {
    const side = Math.sign(cents);
    const touched = own.map(({midi}) =>
      notes.find(other => other.midi === midi - side && other.finger === finger - side),
    );
    return touched.every(Boolean) ? (touched[0]?.finger ?? null) : null;
  }
  return [
    ...fingers
      .filter(term => passes('finger', term, fingers.length) || hasTwoOff(term))
      .flatMap(term =>
        sharedFault(term, table).map((fault): Finding => ({
          kind: 'finger',
          finger: term.finger,
          touches: touchedBy(fault.notes, term.finger, term.cents),
          ...fault,
        })),
      )
      .sort(byCost),
    ...notesOnStrings
      .filter(term => term.midis.length > 2 && passes('notesOnString', term, notesOnStrings.length))
      .flatMap(term =>
        sharedFault(withOpenNote(term), table).map((fault): Finding => ({
          kind: 'notesOnString',
          string: term.string,
          heardString: wasHeard(term.string),
          ...fault,
        })),
      ),
    ...offNotes.map(({midi, finger, count, cents}): Finding => ({
      kind: 'biasedNote',
      ...table.nameOf(midi),
      finger,
      touches: finger && touchedBy([{midi}], finger, cents),
      count: table.rowOf(midi).count,
      cents: table.centsOf(midi),
      cost: count * cents ** 2,
    })),
  ];
}

/** A scattered note spreads at least this many times as widely as the player's other notes. */
const LEAST_SCATTER_RATIO = 1.5;

/** Notes that land all around their centre. */
export function scatterFindings(
  stopped: readonly (Sample & {midi: number})[],
  table: Table,
): Finding[] {
  const judged = stopped.filter(({count}) => count >= LEAST_PLACINGS);
  const usualSpreadCents = median(judged, note => note.scatterCents) ?? 0;
  const allCount = sum(judged, note => note.count);
  return judged.flatMap(({midi, count, scatterCents: spreadCents}) => {
    const cents = spreadCents - usualSpreadCents;
    // The log ratio is nearly normal. Its variance has 0.8 for the usual 0.5, to allow for heavy
    // tails.
    const zScore = Math.log(spreadCents / usualSpreadCents) / Math.sqrt(0.8 / count + 1 / allCount);
    return table.ratingOf(midi) === 'unsteady' &&
      spreadCents >= LEAST_SCATTER_RATIO * usualSpreadCents &&
      passes('scatter', {cents, standardError: cents / zScore}, judged.length / 2)
      ? {
          kind: 'scatteredNote',
          ...table.nameOf(midi),
          count,
          spreadCents,
          usualSpreadCents,
          cost: count * (spreadCents ** 2 - usualSpreadCents ** 2),
        }
      : [];
  });
}

/** A note must be unsure this often, and three times as often as the others. */
const LEAST_UNSURE_SHARE = 1 / 3;

/** Notes that often land too far off to tell whether they were sharp or flat. */
export function betweenFindings(rows: readonly MeantTotals[]): Finding[] {
  const [allUnsure, allCount] = [sum(rows, row => row.unsureCount), sum(rows, row => row.count)];
  return rows.flatMap(({midi, spelled, count, unsureCount}) => {
    const usualShare = (allUnsure - unsureCount + 1) / (allCount - count + 2);
    return unsureCount >=
      Math.max(LEAST_PLACINGS, count * LEAST_UNSURE_SHARE, count * 3 * usualShare)
      ? {
          kind: 'betweenNotes',
          midi,
          spelled,
          count: unsureCount,
          cost: unsureCount * AMBIGUOUS_CENTS ** 2,
        }
      : [];
  });
}

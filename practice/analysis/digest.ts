import * as v from 'valibot';
import {HIGHEST_MIDI, LOWEST_MIDI} from '../../pitch';
import {FINGERS, type Finger} from '../music/fingerboard';
import {midiSchema} from '../goals/goal';
import {isSpellingOf, keySchema, type Key} from '../music/key';
import type {Totals} from '../statistics/noteTotals';
import type {Estimate, MeantTotals} from './types';

/** Raise it when the analysis changes: stored sessions are then analysed again. */
export const DIGEST_VERSION = 3;

export interface LandingSubject {
  kind: 'landing';
  /** All notes, those after a leap, or the MIDI numbers of one note or of one move. */
  on: 'all' | 'leaps' | number[];
  side: 'flat' | 'sharp' | 'either';
}

/** What a finding asked the player to work on. */
export type Subject =
  | {kind: 'note'; midi: number}
  | {kind: 'finger'; finger: Finger; midis: number[]}
  | {kind: 'leap'; fromMidi: number; midi: number}
  | {kind: 'hand'}
  | LandingSubject;

/** Where one stopped note lay, from the hand's centre. */
export interface Term extends Estimate {
  midi: number;
}

export interface LandingCounts {
  landed: number;
  corrected: number;
  stayedOff: number;
}

/** Sums of the cents at which fingers first landed, and how many of them then slid into tune. */
export type LandedSums = [
  count: number,
  slidCount: number,
  sumCents: number,
  sumAbsCents: number,
  sumSquaredCents: number,
];

/** What is stored of an analysis, so that Trends and comparisons load no notes. */
export interface Digest {
  version: number;
  key: Key | null;
  /** What `rows` are counted from: the violin's tuning, from the session's A, or 0. */
  referenceCents: number;
  /** The percentage of notes in tune at the A that they were played at. */
  ownAccuracy: number;
  /** The hand's centre, from the open strings. Null if the two could not be told apart. */
  hand: Estimate | null;
  /** Where each stopped note lay, from the hand's centre. */
  terms: Term[];
  /** As the Summary's table shows them. */
  rows: MeantTotals[];
  inFirstPosition: boolean;
  /** Null if no note was measured for it. */
  landings: LandingCounts | null;
  /** By a `LandingSubject`'s `on`, as text. */
  landedSums: Partial<Record<string, LandedSums>>;
  /** What the session's findings asked the player to work on. */
  named: Subject[];
}

export const packTotals = (totals: Totals) => [
  totals.count,
  totals.inTuneCount,
  totals.sumCents,
  totals.sumAbsCents,
  totals.sumSquaredCents,
];

/** A row is three numbers and its totals. */
const ROW_LENGTH = 8;
const UNSPELLED = 99;

export const packDigest = (digest: Digest) => ({
  ...digest,
  terms: digest.terms.flatMap(term => [term.midi, term.cents, term.standardError]),
  rows: digest.rows.flatMap(row => [
    row.midi,
    row.spelled ?? UNSPELLED,
    row.unsureCount,
    ...packTotals(row),
  ]),
});

// Written out field by field, since a spread is slow and a long history holds 100,000 rows.
const rowAt = (flat: number[], at: number): MeantTotals => ({
  midi: flat[at],
  spelled: flat[at + 1] === UNSPELLED ? null : flat[at + 1],
  unsureCount: flat[at + 2],
  count: flat[at + 3],
  inTuneCount: flat[at + 4],
  sumCents: flat[at + 5],
  sumAbsCents: flat[at + 6],
  sumSquaredCents: flat[at + 7],
});

const termAt = (flat: number[], at: number): Term => ({
  midi: flat[at],
  cents: flat[at + 1],
  standardError: flat[at + 2],
});

const numbersSchema = (inGroupsOf: number) =>
  v.custom<number[]>(
    flat => Array.isArray(flat) && flat.length % inGroupsOf === 0 && flat.every(Number.isFinite),
  );

const listSchema = <Item>(
  length: number,
  itemAt: (flat: number[], at: number) => Item,
  isPossible: (item: Item) => boolean,
) =>
  v.pipe(
    numbersSchema(length),
    v.transform(flat => {
      const items: Item[] = [];
      for (let at = 0; at < flat.length; at += length) {
        items.push(itemAt(flat, at));
      }
      return items;
    }),
    v.check(items => items.every(isPossible)),
  );

export const isNote = (midi: number) =>
  Number.isInteger(midi) && midi >= LOWEST_MIDI && midi <= HIGHEST_MIDI;
const isPossibleRow = ({midi, spelled, count}: MeantTotals) =>
  isNote(midi) && count > 0 && (spelled === null || isSpellingOf(midi, spelled));

const ESTIMATE = {cents: v.number(), standardError: v.number()};
const countSchema = v.pipe(v.number(), v.minValue(0));

/** Reads what `packDigest` wrote. */
export const digestSchema: v.GenericSchema<unknown, Digest> = v.object({
  version: v.number(),
  key: v.nullable(keySchema),
  referenceCents: v.pipe(v.number(), v.finite()),
  ownAccuracy: v.number(),
  hand: v.nullable(v.object(ESTIMATE)),
  terms: listSchema(3, termAt, term => isNote(term.midi)),
  rows: listSchema(ROW_LENGTH, rowAt, isPossibleRow),
  inFirstPosition: v.boolean(),
  landings: v.nullable(
    v.object({landed: countSchema, corrected: countSchema, stayedOff: countSchema}),
  ),
  landedSums: v.custom<Digest['landedSums']>(
    byGroup =>
      typeof byGroup === 'object' &&
      byGroup !== null &&
      Object.values(byGroup).every(
        sums => Array.isArray(sums) && sums.length === 5 && sums.every(Number.isFinite),
      ),
  ),
  named: v.array(
    v.variant('kind', [
      v.object({kind: v.literal('note'), midi: midiSchema}),
      v.object({
        kind: v.literal('finger'),
        finger: v.picklist(FINGERS),
        midis: v.array(midiSchema),
      }),
      v.object({kind: v.literal('leap'), fromMidi: midiSchema, midi: midiSchema}),
      v.object({kind: v.literal('hand')}),
      v.object({
        kind: v.literal('landing'),
        on: v.union([v.picklist(['all', 'leaps']), v.pipe(v.array(midiSchema), v.nonEmpty())]),
        side: v.picklist(['flat', 'sharp', 'either']),
      }),
    ]),
  ),
});

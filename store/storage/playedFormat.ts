import {isNote, packTotals} from '../../practice/analysis/digest';
import type {Figures} from '../../practice/analysis/figures';
import {isSpellingOf} from '../../practice/music/key';
import type {PlayedPiece} from '../../practice/pieces';
import type {Totals} from '../../practice/statistics/noteTotals';
import {isWholeWithin} from './isWholeWithin';
import {parseJson} from './JsonStore';
import {isStored} from './upgrades';

// A long history holds millions of these numbers: too many for a schema, or for an object a row.
// So a piece's tables of notes and leaps stay text until something reads them.

const totalsOf = (row: number[]): Totals => ({
  count: row[0],
  inTuneCount: row[1],
  sumCents: row[2],
  sumAbsCents: row[3],
  sumSquaredCents: row[4],
});

const areNumbers = (value: unknown): value is number[] =>
  Array.isArray(value) && value.every(Number.isFinite);

const isRow = (value: unknown): value is number[] =>
  areNumbers(value) && value.length >= 5 && isWholeWithin(value[1], 0, value[0]);

const packTables = ({notes, leaps}: Figures) => ({
  notes: JSON.stringify(
    notes.map(row => packTotals(row).concat(row.midi, row.unsureCount, row.spelled ?? [])),
  ),
  leaps: JSON.stringify(leaps.map(row => packTotals(row).concat(row.midi, row.fromMidi))),
});

/** A damaged row is left out. */
function rowsIn(text: string): number[][] {
  const rows = parseJson(text);
  return Array.isArray(rows) ? rows.filter(row => isRow(row) && row[0] > 0 && isNote(row[5])) : [];
}

const notesIn = (text: string): Figures['notes'] =>
  rowsIn(text)
    .filter(row => row.length === 7 || isSpellingOf(row[5], row[7]))
    .map(row =>
      Object.assign(totalsOf(row), {midi: row[5], unsureCount: row[6], spelled: row[7] ?? null}),
    );

const leapsIn = (text: string): Figures['leaps'] =>
  rowsIn(text)
    .filter(row => isNote(row[6]))
    .map(row => Object.assign(totalsOf(row), {midi: row[5], fromMidi: row[6]}));

/** Hidden on the figures that were loaded. */
interface Loaded {
  texts: ReturnType<typeof packTables>;
  tables: Partial<Pick<Figures, 'notes' | 'leaps'>>;
}

const TABLES_ON_DEMAND: PropertyDescriptorMap = {
  notes: {
    enumerable: true,
    get(this: {loaded: Loaded}) {
      return (this.loaded.tables.notes ??= notesIn(this.loaded.texts.notes));
    },
  },
  leaps: {
    enumerable: true,
    get(this: {loaded: Loaded}) {
      return (this.loaded.tables.leaps ??= leapsIn(this.loaded.texts.leaps));
    },
  },
};

const textsOf = (figures: Figures & {loaded?: Loaded}) =>
  figures.loaded?.texts ?? packTables(figures);

export const packPlayed = ({pieceId, spans, tries, trace, figures}: PlayedPiece) => ({
  pieceId,
  spans: spans.flatMap(({fromMs, toMs}) => [fromMs, toMs]),
  tries,
  trace,
  all: packTotals(figures.all),
  fromStrings: figures.fromStrings && packTotals(figures.fromStrings),
  fromHand: packTotals(figures.fromHand),
  ...textsOf(figures),
});

function unpackOne(stored: unknown): PlayedPiece | null {
  if (!isStored(stored)) {
    return null;
  }
  const {pieceId, spans, tries, trace, all, fromStrings, fromHand, notes, leaps} = stored;
  const hasTexts =
    typeof pieceId === 'string' &&
    typeof trace === 'string' &&
    typeof notes === 'string' &&
    typeof leaps === 'string';
  const hasTotals = isRow(all) && isRow(fromHand) && (fromStrings === null || isRow(fromStrings));
  const hasSpans = areNumbers(spans) && spans.length > 0 && spans.length % 2 === 0;
  if (!hasTexts || !hasTotals || !hasSpans || typeof tries !== 'number') {
    return null;
  }
  const totals: Omit<Figures, 'notes' | 'leaps'> = {
    all: totalsOf(all),
    fromStrings: fromStrings && totalsOf(fromStrings),
    fromHand: totalsOf(fromHand),
  };
  const loaded: Loaded = {texts: {notes, leaps}, tables: {}};
  Object.defineProperty(totals, 'loaded', {value: loaded});
  const figures = Object.defineProperties(totals, TABLES_ON_DEMAND) as Figures;
  const played: PlayedPiece = {pieceId, spans: [], tries, trace, figures};
  for (let at = 0; at < spans.length; at += 2) {
    played.spans.push({fromMs: spans[at], toMs: spans[at + 1]});
  }
  return played;
}

/** Gives null if any is damaged, so that the session is recognised again. */
export function unpackPlayed(stored: unknown): PlayedPiece[] | null {
  const played = Array.isArray(stored) ? stored.map(unpackOne) : [null];
  return played.every(one => one !== null) ? played : null;
}

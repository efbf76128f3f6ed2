// The trace is a tape of tiles that slides to the left. Only the newest tile is drawn on, so a
// reading costs the same however much is on the screen.
import {range} from 'd3-array';
import {clamp} from '../../practice/statistics/clamp';
import type {Intonation} from '../../practice/music/intonation';

const TILE_MS = 1000;
const TILES_IN_VIEW = 4;
const TILE_COUNT = TILES_IN_VIEW + 1;

/** The tape stops this far into a rest, so that the phrase can still be read after it. */
const REST_SHOWN_MS = 200;

/** Each showing costs Android a new bitmap of the newest tile, and a browser a copy of the canvas. */
const SHOW_EVERY_MS = 45;

/** A longer step between two readings is a gap in the sound. */
const LONGEST_STEP_MS = 80;

/** A tile's drawing reaches this far beyond it, for the step that crosses its edge. */
const OVERLAP_SHARE = 0.15;

export const TRACE_RANGE_CENTS = 70;
export const STROKE_DP = 3;

interface TracePoint {
  midi: number;
  /** From the middle of the band. */
  cents: number;
  intonation: Intonation;
}

/** The line from one reading to the next, in dp from its tile's top left. A note's first is a dot. */
export interface Segment {
  fromX: number;
  fromY: number;
  toX: number;
  toY: number;
  intonation: Intonation;
}

export interface Tile {
  /** Counts from the tape's start. */
  ordinal: number;
  segments: Segment[];
}

interface TapeSize {
  viewDp: number;
  heightDp: number;
  yOf: (cents: number) => number;
}

const blankTile = (ordinal: number): Tile => ({ordinal, segments: []});

export type Tape = ReturnType<typeof createTape>;

export function createTape({viewDp, heightDp, yOf}: TapeSize) {
  const widthDp = viewDp - STROKE_DP;
  const tileDp = widthDp / TILES_IN_VIEW;
  const dpPerMs = tileDp / TILE_MS;
  const tiles = range(TILE_COUNT).map(blankTile);

  let nowMs = 0;
  let lastReadingMs = 0;
  let lastMidi: number | null = null;
  let lastY = 0;
  let lastPitchMs = -Infinity;
  let shownMs = 0;

  function tileAt(atMs: number): Tile {
    const ordinal = Math.floor(atMs / TILE_MS);
    const slot = ordinal % TILE_COUNT;
    if (tiles[slot].ordinal < ordinal) {
      tiles[slot] = blankTile(ordinal);
    }
    return tiles[slot];
  }

  const leftIn = (tile: Tile, atMs: number) => (atMs - tile.ordinal * TILE_MS) * dpPerMs;

  function draw({midi, cents, intonation}: TracePoint) {
    const tile = tileAt(nowMs);
    const goesOn = midi === lastMidi && nowMs - lastPitchMs <= LONGEST_STEP_MS;
    const toX = leftIn(tile, nowMs);
    const toY = yOf(cents);
    const fromX = goesOn ? leftIn(tile, lastPitchMs) : toX;
    tile.segments.push({fromX, fromY: goesOn ? lastY : toY, toX, toY, intonation});
    lastMidi = midi;
    lastY = toY;
    lastPitchMs = nowMs;
  }

  return {
    viewDp,
    heightDp,
    tileDp,
    overlapDp: OVERLAP_SHARE * tileDp,
    tiles,

    /** Where a tile's left edge is in the view, whose right edge is the present. */
    leftOf: (tile: Tile): number => widthDp - leftIn(tile, nowMs),

    /** Takes every reading, with null for no pitch. Says whether it is time to show the tape again. */
    add(atMs: number, point: TracePoint | null): boolean {
      // After a pause, readings count their time from zero again.
      const stepMs = clamp(atMs - lastReadingMs, 0, REST_SHOWN_MS);
      lastReadingMs = atMs;
      if (!point && nowMs - lastPitchMs >= REST_SHOWN_MS) {
        return false;
      }
      nowMs += stepMs;
      if (point) {
        draw(point);
      } else {
        lastMidi = null;
      }
      const isDue = nowMs - shownMs >= SHOW_EVERY_MS;
      shownMs = isDue ? nowMs : shownMs;
      return isDue;
    },
  };
}

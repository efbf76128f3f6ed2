import {toTenths} from '../../pitch';
import type {Intonation} from '../../practice/music/intonation';
import type {Tile} from './tape';

const pointAt = (xDp: number, yDp: number) => `${toTenths(xDp)} ${toTenths(yDp)}`;

const written = new WeakMap<Tile, {segmentCount: number; paths: Record<Intonation, string>}>();

/** A tile's SVG path for each colour. Only the segments that are new since the last call are written. */
export function pathsOf(tile: Tile): Record<Intonation, string> {
  const {segments} = tile;
  const {segmentCount = 0, paths = {flat: '', inTune: '', sharp: ''}} = written.get(tile) ?? {};
  for (let index = segmentCount; index < segments.length; index++) {
    const {fromX, fromY, toX, toY, intonation} = segments[index];
    const before = segments[index - 1];
    const goesOn = before?.intonation === intonation && before.toX === fromX;
    paths[intonation] += `${goesOn ? '' : `M${pointAt(fromX, fromY)}`}L${pointAt(toX, toY)}`;
  }
  written.set(tile, {segmentCount: segments.length, paths});
  return paths;
}

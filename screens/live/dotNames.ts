import {sort} from 'd3-array';
import {clamp} from '../../practice/statistics/clamp';
import type {MeantNote} from './display';
import {widthEm} from './fit';

interface Dot extends Pick<MeantNote, 'cents' | 'intonation'> {
  name: string;
  middleDp: number;
}

/** Names the dots that were off. Where two names would meet, the note that was further off keeps its own. */
export function placeNames(dots: Dot[], sizeDp: number, rowDp: number) {
  const placed: (Dot & {left: number; width: number})[] = [];
  for (const dot of sort(dots, ({cents}) => -Math.abs(cents))) {
    const width = Math.ceil(sizeDp * widthEm(dot.name));
    const left = clamp(dot.middleDp - width / 2, 0, rowDp - width);
    const isFree = placed.every(
      name => left >= name.left + name.width || left + width <= name.left,
    );
    if (dot.intonation !== 'inTune' && isFree) {
      placed.push({...dot, left, width});
    }
  }
  return placed;
}

import type {Size} from './box';
import {LINE_EM} from './fit';

const NAME_DP = 12;
const LEAST_NAME_DP = 10;
const MOST_NAME_ROWS = 3;
const LEAST_DOTS_DP = 30;
const DOT_DP = 16;
const NAME_GAP_DP = 2;

export interface StripLayout {
  /** The middle of the first dot, and the step to the next. */
  firstDp: number;
  stepDp: number;
  dotDp: number;
  dotsHeightDp: number;
  nameDp: number;
  nameWidthDp: number;
  nameRows: number;
  /** Notes take this many turns. Each turn is a row of names, and turns beyond the rows have no name. */
  turns: number;
}

/** Long names take turns on several rows. If those run out, some dots go unnamed: none ever overlap. */
export function layOutStrip(
  {width, height}: Size,
  slotCount: number,
  nameEm: number,
  textScale: number,
): StripLayout {
  function withNamesOf(nameDp: number): StripLayout {
    const nameWidthDp = nameEm * nameDp;
    const firstDp = Math.max(nameWidthDp, DOT_DP) / 2;
    const stepDp = (width - 2 * firstDp) / (slotCount - 1);
    const turns = Math.ceil((nameWidthDp + NAME_GAP_DP) / stepDp);
    const rowsInRoom = Math.floor((height - LEAST_DOTS_DP) / (LINE_EM * nameDp));
    const nameRows = Math.max(0, Math.min(turns, rowsInRoom, MOST_NAME_ROWS));
    const dotsHeightDp = height - nameRows * LINE_EM * nameDp;
    const dotDp = Math.min(DOT_DP, stepDp - 3, 0.4 * dotsHeightDp);
    return {firstDp, stepDp, dotDp, dotsHeightDp, nameDp, nameWidthDp, nameRows, turns};
  }

  // Names keep at least half of the growth that the user asked for.
  const leastDp = Math.round(LEAST_NAME_DP + (NAME_DP * (textScale - 1)) / 2);
  const choices = [];
  for (let nameDp = Math.round(NAME_DP * textScale); nameDp > leastDp; nameDp--) {
    choices.push(withNamesOf(nameDp));
  }
  const smallest = withNamesOf(leastDp);
  return (
    choices.find(({turns, nameRows}) => turns <= nameRows && turns <= smallest.turns) ?? smallest
  );
}

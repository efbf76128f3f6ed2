import {max} from 'd3-array';
import type {Words} from '../../format/words';
import {clamp} from '../../practice/statistics/clamp';
import {rowsOf, type Box} from './box';
import {LINE_EM, widthEm} from './fit';
import {EVERY_NAME} from './wording';

/** The accidental and the octave follow the step, at this share of its size. */
export const SUFFIX_SHARE = 0.46;
export const SUFFIX_EM = widthEm('♯5');

/** A name has no room around it, and its line is only as high as its letters. */
const NAME_HEIGHT_EM = 0.92;
const NUMBER_EM = widthEm('+50');

/** The number's size, as a share of the name's. It grows where a long name leaves room. */
const NUMBER_SHARE = {least: 0.48, most: 0.8};

/** On a narrower line the longest remarks would shrink too far, so they get a second. */
const ONE_LINE_REMARK_EM = 16.5;

interface StageLayout {
  name: Box;
  nameDp: number;
  number: Box;
  numberDp: number;
  word: Box;
  remark: Box;
  remarkDp: number;
  /** In a rest the word moves to the bottom, and the rest of the stage is a panel. */
  panel: Box;
  wordUnderPanel: Box;
}

export const widestStepEm = ({noteParts}: Words): number =>
  max(EVERY_NAME, ({midi, spelled}) => widthEm(noteParts(midi, spelled).step)) ?? 1;

/** The number stands under the name or beside it, whichever leaves the name larger. One size fits every note. */
function placeReading(room: Box, nameEm: number) {
  const rowEm = nameEm + NUMBER_SHARE.least * NUMBER_EM;
  const besideDp = Math.min(room.height / NAME_HEIGHT_EM, room.width / rowEm);
  const aboveDp = Math.min(
    room.height / (NAME_HEIGHT_EM + NUMBER_SHARE.least),
    room.width / nameEm,
  );
  const nameDp = Math.floor(Math.max(besideDp, aboveDp));
  const nameHeight = NAME_HEIGHT_EM * nameDp;
  const spareDp = room.height - nameHeight;

  if (besideDp > aboveDp) {
    const [, row] = rowsOf(room, [spareDp / 2, nameHeight]);
    const name = {
      ...row,
      left: row.left + (row.width - rowEm * nameDp) / 2,
      width: nameEm * nameDp,
    };
    const number = {...row, left: name.left + name.width, width: (rowEm - nameEm) * nameDp};
    return {name, nameDp, number, numberDp: Math.floor(NUMBER_SHARE.least * nameDp)};
  }
  const numberDp = Math.floor(
    Math.min(spareDp, room.width / NUMBER_EM, NUMBER_SHARE.most * nameDp),
  );
  const [, name, number] = rowsOf(room, [(spareDp - numberDp) / 2, nameHeight, numberDp]);
  return {name, nameDp, number, numberDp};
}

export function layOutStage(stage: Box, textScale: number, words: Words): StageLayout {
  const {width, height} = stage;
  const remarkDp = textScale * clamp(0.06 * height, 17, 22);
  const remarkLines = width / remarkDp < ONE_LINE_REMARK_EM ? 2 : 1;
  const remarkHeight = Math.ceil(Math.min(remarkLines * LINE_EM * remarkDp, 0.2 * height));
  const wordHeight = Math.ceil(clamp(LINE_EM * 24 * textScale, 0.125 * height, 0.16 * height));

  const nameEm = widestStepEm(words) + SUFFIX_SHARE * SUFFIX_EM;
  const [reading, word, remark] = rowsOf(stage, [
    height - remarkHeight - wordHeight,
    wordHeight,
    remarkHeight,
  ]);
  const lowWordHeight = Math.ceil(Math.min(LINE_EM * 20 * textScale, wordHeight));
  const [panel, wordUnderPanel] = rowsOf(stage, [height - lowWordHeight - 4, lowWordHeight], 4);
  return {...placeReading(reading, nameEm), word, remark, remarkDp, panel, wordUnderPanel};
}

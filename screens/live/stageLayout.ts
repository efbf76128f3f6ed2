import {max} from 'd3-array';
import type {Words} from '../../format/words';
import {clamp} from '../../practice/statistics/clamp';
import {rowsOf, type Box} from './box';
import {LINE_EM, widthEm} from './fit';
import {EVERY_NAME} from './wording';

/** The accidental and the octave stand one above the other, at this share of the step's size. */
export const SMALL_SHARE = 0.44;
export const SMALL_BOX_EM = 0.75;

/** A name has no room around it, and its line is only as high as its letters. */
const NAME_HEIGHT_EM = 0.92;
const NUMBER_HEIGHT_EM = 1;
const NUMBER_WIDTH_EM = 4;

/** On a narrower line the longest remarks would shrink too far, so they get a second. */
const ONE_LINE_REMARK_EM = 16.5;

export interface StageLayout {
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

/** One size fits every note, so that the name doesn't swell and shrink. */
export function layOutStage(stage: Box, textScale: number, words: Words): StageLayout {
  const {width, height} = stage;
  const remarkDp = textScale * clamp(0.06 * height, 17, 22);
  const remarkLines = width / remarkDp < ONE_LINE_REMARK_EM ? 2 : 1;
  const remarkHeight = Math.ceil(Math.min(remarkLines * LINE_EM * remarkDp, 0.2 * height));
  const wordHeight = Math.ceil(clamp(LINE_EM * 24 * textScale, 0.125 * height, 0.16 * height));

  const nameEm = widestStepEm(words) + SMALL_SHARE * SMALL_BOX_EM;
  const roomDp = height - remarkHeight - wordHeight;
  const nameDp = Math.floor(Math.min((0.68 * roomDp) / NAME_HEIGHT_EM, (0.94 * width) / nameEm));
  const nameHeight = NAME_HEIGHT_EM * nameDp;
  const numberDp = Math.floor(
    Math.min((roomDp - nameHeight) / NUMBER_HEIGHT_EM, width / NUMBER_WIDTH_EM, 0.8 * nameDp),
  );
  const numberHeight = NUMBER_HEIGHT_EM * numberDp;
  const marginDp = (roomDp - nameHeight - numberHeight) / 2;

  const [, name, number, word, remark] = rowsOf(stage, [
    marginDp,
    nameHeight,
    numberHeight,
    wordHeight,
    remarkHeight,
  ]);
  const lowWordHeight = Math.ceil(Math.min(LINE_EM * 20 * textScale, wordHeight));
  const [panel, wordUnderPanel] = rowsOf(stage, [height - lowWordHeight - 4, lowWordHeight], 4);
  return {name, nameDp, number, numberDp, word, remark, remarkDp, panel, wordUnderPanel};
}

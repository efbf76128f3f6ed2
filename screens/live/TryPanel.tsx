import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useWords} from '../../format/useWords';
import type {TryResult} from '../../practice/tries';
import {useTextScale} from '../../theme';
import {inside, rowsOf, type Box} from './box';
import {LINE_EM, widthEm} from './fit';
import {FittedText} from './FittedText';
import {wordTry} from './restWording';

const FIGURE_MOST_DP = 150;
const UNIT_SHARE = 0.36;
const UNIT_GAP_EM = 0.1;
const LINE_DP = 28;

/** In less room only the figures are shown, so that they stay large. */
const WORDS_FROM_HEIGHT_DP = 150;

/** This try in large type, over the earlier ones of the same passage. */
export function TryPanel({box, result}: {box: Box; result: TryResult}) {
  const {title, figure, unit, change, history} = wordTry(result, useWords());
  const lineDp = LINE_DP * useTextScale();
  const tone = result.isInTune ? 'inTune' : 'text';

  const hasWords = box.height >= WORDS_FROM_HEIGHT_DP;
  const lineHeight = Math.min((hasWords ? 0.18 : 0.3) * box.height, LINE_EM * lineDp);
  const wordsHeight = hasWords ? lineHeight : 0;
  const roomDp = box.height - lineHeight - 2 * wordsHeight;
  const figureEm = widthEm(figure) + UNIT_GAP_EM;
  const rowEm = figureEm + UNIT_SHARE * widthEm(unit);
  const figureDp = Math.floor(Math.min(roomDp / LINE_EM, box.width / rowEm, FIGURE_MOST_DP));
  const figureHeight = LINE_EM * figureDp;
  const [, above, middle, below, bottom] = rowsOf(inside(box), [
    (roomDp - figureHeight) / 2,
    wordsHeight,
    figureHeight,
    wordsHeight,
    lineHeight,
  ]);
  const figureBox = {
    ...middle,
    left: (box.width - rowEm * figureDp) / 2,
    width: figureEm * figureDp,
  };
  const unitBox = {
    left: figureBox.left + figureBox.width,
    top: middle.top + 0.4 * figureHeight,
    width: (rowEm - figureEm) * figureDp,
    height: 0.56 * figureHeight,
  };

  return (
    <View testID="live-try" accessible style={[styles.placed, box]}>
      {hasWords && (
        <FittedText text={title} box={above} wantedDp={0.8 * lineDp} weight="light" tone="detail" />
      )}
      <FittedText text={figure} box={figureBox} wantedDp={figureDp} tone={tone} />
      <FittedText
        text={unit}
        box={unitBox}
        wantedDp={UNIT_SHARE * figureDp}
        tone={tone}
        align="left"
      />
      {hasWords && <FittedText text={change} box={below} wantedDp={lineDp} weight="light" />}
      <FittedText text={history} box={bottom} wantedDp={lineDp} />
    </View>
  );
}

const styles = StyleSheet.create({placed: {position: 'absolute'}});

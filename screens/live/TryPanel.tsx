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

/** This try in large type, over the earlier ones of the same passage. */
export function TryPanel({box, result}: {box: Box; result: TryResult}) {
  const said = wordTry(result, useWords());
  const {figure, unit} = said;
  const lineDp = LINE_DP * useTextScale();
  const tone = result.isInTune ? 'inTune' : 'text';

  const lineHeight = Math.min(0.2 * box.height, LINE_EM * lineDp);
  const figureEm = widthEm(figure) + UNIT_GAP_EM;
  const rowEm = figureEm + UNIT_SHARE * widthEm(unit);
  const figureDp = Math.floor(
    Math.min((box.height - 3 * lineHeight) / LINE_EM, box.width / rowEm, FIGURE_MOST_DP),
  );
  const figureHeight = LINE_EM * figureDp;
  const marginDp = (box.height - 3 * lineHeight - figureHeight) / 2;
  const [, title, middle, verdict, history] = rowsOf(inside(box), [
    marginDp,
    lineHeight,
    figureHeight,
    lineHeight,
    lineHeight,
  ]);
  const left = (box.width - rowEm * figureDp) / 2;
  const unitBox = {
    left: left + figureEm * figureDp,
    top: middle.top + 0.4 * figureHeight,
    width: (rowEm - figureEm) * figureDp,
    height: 0.56 * figureHeight,
  };

  return (
    <View testID="live-try" accessible style={[styles.placed, box]}>
      <FittedText
        text={said.title}
        box={title}
        wantedDp={0.8 * lineDp}
        weight="light"
        tone="detail"
      />
      <FittedText
        text={figure}
        box={{...middle, left, width: figureEm * figureDp}}
        wantedDp={figureDp}
        tone={tone}
      />
      <FittedText
        text={unit}
        box={unitBox}
        wantedDp={UNIT_SHARE * figureDp}
        tone={tone}
        align="left"
      />
      <FittedText text={said.verdict} box={verdict} wantedDp={lineDp} weight="light" />
      <FittedText text={said.history} box={history} wantedDp={lineDp} />
    </View>
  );
}

const styles = StyleSheet.create({placed: {position: 'absolute'}});

import {max} from 'd3-array';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type Glyph} from '../../controls';
import {Outline} from '../../controls/Button';
import {useTextScale} from '../../theme';
import type {Box} from './box';
import {fitLine, widthEm} from './fit';
import {FittedText} from './FittedText';

const LABEL_DP = 20;
const BORDER_DP = 2;
const PADDING_DP = 6;
const ICON_EM = 1.3;
const ICON_AND_GAP_EM = 1.5;

interface FittedButtonProps {
  box: Box;
  label: string;
  icon?: Glyph;
  /** The labels of the buttons in its row, which all keep their icons or all lose them. */
  rowLabels?: readonly string[];
  onPress: () => void;
}

/** A button that fills a fixed box. Its icon goes before its label has to shrink. */
export function FittedButton({box, label, icon, rowLabels = [label], onPress}: FittedButtonProps) {
  const height = box.height - 2 * BORDER_DP;
  const room = {left: PADDING_DP, top: 0, width: box.width - 2 * (BORDER_DP + PADDING_DP), height};
  const wantedDp = Math.min(LABEL_DP * useTextScale(), box.height / 2);
  const labelDp = fitLine(label, room, wantedDp);
  const iconDp = ICON_EM * labelDp;
  const spareDp = room.width - labelDp * (widthEm(label) + ICON_AND_GAP_EM);
  const widestDp = wantedDp * ((max(rowLabels, widthEm) ?? 0) + ICON_AND_GAP_EM);
  const indentDp = icon && widestDp <= room.width ? ICON_AND_GAP_EM * labelDp : 0;
  return (
    <Outline aria-label={label} onPress={onPress} style={[styles.placed, box]}>
      {icon && indentDp > 0 && (
        <View style={[styles.placed, {left: room.left + spareDp / 2, top: (height - iconDp) / 2}]}>
          <Icon glyph={icon} sizeDp={iconDp} />
        </View>
      )}
      <FittedText
        text={label}
        box={{...room, left: room.left + indentDp, width: room.width - indentDp}}
        wantedDp={icon ? labelDp : wantedDp}
        wraps={!icon}
        weight="medium"
      />
    </Outline>
  );
}

const styles = StyleSheet.create({placed: {position: 'absolute'}});

import React from 'react';
import {StyleSheet} from 'react-native';
import {MessageBox} from '../../controls';
import {TOUCH_DP, useTextScale} from '../../theme';
import {rowsOf, type Box} from './box';
import {fitParagraph} from './fit';
import {FittedButton} from './FittedButton';
import {FittedText} from './FittedText';

const TEXT_DP = 24;
const BORDER_DP = 1;
const PADDING_DP = 8;
const BUTTON_SHARE = 0.38;
const BUTTON_MOST_DP = 64;

interface MessageProps {
  box: Box;
  text: string;
  action?: {label: string; onPress: () => void};
  testID?: string;
}

/** The button goes beside the text or under it, whichever leaves the text larger. */
function arrange(room: Box, text: string, wantedDp: number): {words: Box; button: Box} {
  const width = BUTTON_SHARE * room.width;
  const height = Math.max(TOUCH_DP, Math.min(room.height, BUTTON_MOST_DP));
  const beside = {
    words: {...room, width: room.width - width - PADDING_DP},
    button: {
      left: room.left + room.width - width,
      top: room.top + (room.height - height) / 2,
      width,
      height,
    },
  };
  const [words, button] = rowsOf(room, [room.height - TOUCH_DP - 4, TOUCH_DP], 4);
  const sizeIn = (box: Box) => fitParagraph(text, box, wantedDp);
  return sizeIn(words) >= sizeIn(beside.words) ? {words, button} : beside;
}

/** The bordered message box, in a fixed place. */
export function Message({box, text, action, testID}: MessageProps) {
  const wantedDp = TEXT_DP * useTextScale();
  const insetDp = 2 * (BORDER_DP + PADDING_DP);
  const room = {
    left: PADDING_DP,
    top: PADDING_DP,
    width: box.width - insetDp,
    height: box.height - insetDp,
  };
  const places = action && arrange(room, text, wantedDp);
  return (
    <MessageBox role="alert" testID={testID} style={[styles.placed, box]}>
      <FittedText
        text={text}
        box={places?.words ?? room}
        wantedDp={wantedDp}
        wraps
        weight="light"
        align="left"
      />
      {places && <FittedButton box={places.button} {...action} />}
    </MessageBox>
  );
}

const styles = StyleSheet.create({placed: {position: 'absolute'}});

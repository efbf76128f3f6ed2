import React, {type PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, Touchable} from '../../controls';
import {useWords} from '../../format/useWords';
import {selectLiveKey, useAppSelector} from '../../store';
import {TOUCH_DP, useTextScale} from '../../theme';
import {Screen} from '../shell/Screen';
import {inside, rowsOf} from './box';
import {fitLine, widthEm} from './fit';
import {FittedText} from './FittedText';
import {selectA4Hz, selectTolerance} from './useJudge';

const TITLE_DP = 30;
const DETAIL_DP = 15;
const CORNER_DP = {least: 120, most: 220};
const PADDING_DP = 4;
const ARROW_DP = 18;

/** The header keeps to one row at any text size. Its corner says what notes are judged by, and opens the key picker. */
export function LiveFrame({onPickKey, children}: PropsWithChildren<{onPickKey: () => void}>) {
  const {t, tuning, keyName} = useWords();
  const textScale = useTextScale();
  const {left, right} = useSafeAreaInsets();
  const rowDp = useWindowDimensions().width - left - right - 2 * PADDING_DP;

  const a4Hz = useAppSelector(selectA4Hz);
  const toleranceCents = useAppSelector(selectTolerance);
  const tuningText = tuning({a4Hz, toleranceCents});
  const key = useAppSelector(selectLiveKey);
  const keyText = key ? keyName(key) : t('live.key.any');

  const title = t('screens.Live');
  const titleRoom = {width: rowDp - 2 * CORNER_DP.least, height: TOUCH_DP};
  const titleDp = fitLine(title, titleRoom, TITLE_DP * textScale);
  const titleSize = {width: Math.ceil(titleDp * widthEm(title)), height: TOUCH_DP};
  const cornerDp = Math.min(CORNER_DP.most, Math.floor((rowDp - titleSize.width) / 2));
  const [upper, lower] = rowsOf(
    {left: 0, top: 2, width: cornerDp - 2 * PADDING_DP, height: 0},
    [22, 22],
  );

  return (
    <Screen
      showsSession
      title={
        <View accessible role="heading" style={titleSize}>
          <FittedText text={title} box={inside(titleSize)} wantedDp={titleDp} />
        </View>
      }
      corner={
        <Touchable
          aria-label={t('live.key.open', {tuning: tuningText, key: keyText})}
          onPress={onPickKey}
          style={{width: cornerDp}}
        >
          <FittedText
            text={tuningText}
            box={upper}
            wantedDp={DETAIL_DP * textScale}
            tone="detail"
            align="right"
          />
          <FittedText
            testID="live-key"
            text={keyText}
            box={{...lower, width: lower.width - ARROW_DP + PADDING_DP}}
            wantedDp={DETAIL_DP * textScale}
            weight="medium"
            tone="accent"
            align="right"
          />
          <View style={styles.arrow}>
            <Icon glyph="menu-down" sizeDp={ARROW_DP} tone="accent" />
          </View>
        </Touchable>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({arrow: {position: 'absolute', right: PADDING_DP, bottom: 4}});

import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../controls';
import {useTextScale} from '../../theme';
import {rowsOf, type Box} from './box';
import {FittedText} from './FittedText';

const WORD_DP = 34;
const ADVICE_DP = 18;
const ADVICE_HEIGHT_DP = 76;

/** The stage before Start. */
export function Welcome({box}: {box: Box}) {
  const {t} = useTranslation();
  const textScale = useTextScale();
  const wordDp = 0.17 * box.height;
  const adviceDp = Math.min(ADVICE_HEIGHT_DP * textScale ** 2, 0.55 * box.height);
  const [picture, word, advice] = rowsOf(box, [box.height - wordDp - adviceDp, wordDp, adviceDp]);
  return (
    <>
      <View style={[styles.picture, picture]}>
        <Icon
          glyph="music-clef-treble"
          sizeDp={Math.floor(0.85 * Math.min(picture.height, picture.width))}
          tone="accent"
        />
      </View>
      <FittedText
        testID="live-state"
        text={t('live.ready')}
        box={word}
        wantedDp={WORD_DP * textScale}
        weight="light"
        tone="detail"
      />
      <FittedText
        testID="live-hint"
        text={t('live.hint.beforeStart')}
        box={advice}
        wantedDp={ADVICE_DP * textScale}
        wraps
        weight="light"
        tone="detail"
      />
    </>
  );
}

const styles = StyleSheet.create({
  picture: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});

import React, {memo} from 'react';
import {useTheme} from 'styled-components/native';
import {Icon} from '../../controls';
import {useWords} from '../../format/useWords';
import {INTONATIONS} from '../../practice/music/intonation';
import {FONTS} from '../../theme';
import {inside, type Box} from './box';
import type {Feed} from './direct/feed';
import {DirectText, DirectView} from './direct/views';
import type {Display} from './display';
import {fitLine, LINE_EM, widthEm} from './fit';
import {feedbackOf, wordFor} from './wording';

const SIGNS = {sharp: 'triangle', flat: 'triangle-down', inTune: 'check-bold'} as const;
const SIGN_EM = 0.75;
const SIGN_AND_GAP_EM = 0.95;

interface StateWordProps {
  feed: Feed<Display>;
  box: Box;
  withoutPitch: string;
}

/** The feedback in a sign and a word, for those who can't tell the colours apart. */
export const StateWord = memo(function ShownWord({feed, box, withoutPitch}: StateWordProps) {
  const words = useWords();
  const theme = useTheme();
  const wantedDp = Math.floor(Math.min(box.height / LINE_EM, box.width / 8));
  const signDp = Math.floor(SIGN_EM * wantedDp);
  const indentDp = SIGN_AND_GAP_EM * wantedDp;
  const besideSign = {...inside(box), width: box.width - indentDp};

  return (
    <DirectView feed={feed} look={() => ({})} box={box}>
      {INTONATIONS.map(intonation => (
        <DirectView
          key={intonation}
          feed={feed}
          look={({pitch}) => {
            if (!pitch || feedbackOf(pitch) !== intonation) {
              return {hidden: true};
            }
            const word = wordFor(pitch, words);
            const wordDp = widthEm(word) * fitLine(word, besideSign, wantedDp);
            return {shiftDp: (besideSign.width - wordDp) / 2};
          }}
          box={{left: 0, top: (box.height - signDp) / 2, width: signDp, height: signDp}}
        >
          <Icon glyph={SIGNS[intonation]} sizeDp={signDp} tone={intonation} />
        </DirectView>
      ))}
      <DirectText
        testID="live-state"
        feed={feed}
        look={({pitch}) => {
          const text = pitch ? wordFor(pitch, words) : withoutPitch;
          return {
            text,
            colour: theme[pitch ? feedbackOf(pitch) : 'detail'],
            sizeDp: fitLine(text, besideSign, wantedDp),
            shiftDp: pitch ? indentDp : indentDp / 2,
          };
        }}
        box={besideSign}
        font={FONTS.light}
        align="center"
      />
    </DirectView>
  );
});

import React from 'react';
import styled from 'styled-components/native';
import {Prose} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {HIGHEST_MIDI, LOWEST_MIDI} from '../../pitch';
import {useAppSelector} from '../../store';
import {useTextScale} from '../../theme';
import type {Hint} from './display';
import {useShown, type DisplayFeed} from './displayFeed';

const LINE_DP = 24;

const Line = styled.View<{$heightDp: number}>`
  min-height: ${({$heightDp}) => $heightDp}px;
  justify-content: center;
`;

function sentenceOf(hint: Hint, {t, noteName, pitchName}: Words): string {
  return typeof hint === 'number'
    ? t('live.hint.between', {lower: pitchName(hint), upper: pitchName(hint + 1)})
    : t(`live.hint.${hint}`, {lowest: noteName(LOWEST_MIDI), highest: noteName(HIGHEST_MIDI)});
}

/** Keeps its height while empty, so that a hint never moves the note. */
export function HintLine({feed}: {feed: DisplayFeed}) {
  const words = useWords();
  const hint = useShown(feed, display => display.hint);
  const started = useAppSelector(({live}) => live.session !== null);
  const textScale = useTextScale();
  const text = started
    ? hint !== null && sentenceOf(hint, words)
    : words.t('live.hint.beforeStart');
  return (
    <Line $heightDp={LINE_DP * textScale}>
      <Prose testID="live-hint" $centred $tone="detail">
        {text}
      </Prose>
    </Line>
  );
}

import React, {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {selectLiveKey, useAppSelector} from '../../store';
import {FONTS, useTextScale} from '../../theme';
import {useAnnouncement} from '../shell/announce';
import {inside, type Box} from './box';
import type {RestNews} from './coach';
import type {Feed} from './direct/feed';
import {DirectText} from './direct/views';
import type {Display} from './display';
import {fitParagraph} from './fit';
import {Cents, NoteName} from './NoteReadout';
import {RestPanel} from './RestPanel';
import {spokenNews} from './restWording';
import {layOutStage} from './stageLayout';
import {StateWord} from './StateWord';
import {remarkOn} from './wording';

/** A microphone usually opens sooner than this, and is then not worth a word. */
const SLOW_OPENING_MS = 700;

function useIsSlowToOpen(): boolean {
  const opening = useAppSelector(({live}) => live.phase === 'opening');
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!opening) {
      return;
    }
    const timer = setTimeout(() => setSlow(true), SLOW_OPENING_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [opening]);
  return isSlow;
}

interface StageProps {
  box: Box;
  feed: Feed<Display>;
  news: RestNews | null;
}

/** The top of a running session: the note and its verdict, or in a rest what there is to say. */
export function Stage({box, feed, news}: StageProps) {
  const words = useWords();
  const {t} = words;
  const theme = useTheme();
  const textScale = useTextScale();
  const key = useAppSelector(selectLiveKey);
  const paused = useAppSelector(({live}) => live.session?.state === 'paused');
  const reason = useAppSelector(({live}) => live.pauseReason);
  const isSlowToOpen = useIsSlowToOpen();
  const layout = useMemo(() => layOutStage(inside(box), textScale, words), [box, textScale, words]);

  const banner = reason === null || reason === 'user' ? null : t(`live.pausedBy.${reason}`);
  const hasPanel = banner !== null || news !== null;
  useAnnouncement(reason === 'user' ? t('live.paused') : banner);

  // The screen reader's own voice can end a rest, and must not start the same news again.
  const [lastNews, setLastNews] = useState(news);
  if (news && news !== lastNews) {
    setLastNews(news);
  }
  useAnnouncement(lastNews && spokenNews(lastNews, words));

  return (
    <View style={[styles.placed, box]}>
      {/* Hidden and not removed, so that the first note after a rest has nothing to wait for. */}
      <View aria-hidden={hasPanel} style={[StyleSheet.absoluteFill, hasPanel && styles.hidden]}>
        <NoteName feed={feed} box={layout.name} sizeDp={layout.nameDp} />
        <Cents feed={feed} box={layout.number} sizeDp={layout.numberDp} />
      </View>
      <StateWord
        feed={feed}
        box={hasPanel ? layout.wordUnderPanel : layout.word}
        withoutPitch={t(paused ? 'live.paused' : 'live.noPitch')}
      />
      <DirectText
        testID="live-hint"
        feed={feed}
        look={display => {
          const {text, tone} = isSlowToOpen
            ? {text: t('live.hint.opening'), tone: 'text' as const}
            : remarkOn(display, key, words);
          return {
            text: hasPanel ? '' : text,
            colour: theme[tone],
            sizeDp: fitParagraph(text, layout.remark, layout.remarkDp),
          };
        }}
        box={layout.remark}
        font={FONTS.regular}
        align="center"
        wraps
      />
      {hasPanel && <RestPanel box={layout.panel} banner={banner} news={news} />}
    </View>
  );
}

const styles = StyleSheet.create({placed: {position: 'absolute'}, hidden: {opacity: 0}});

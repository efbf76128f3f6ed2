import {lruMemoize} from '@reduxjs/toolkit';
import React, {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {selectLiveKey, useAppSelector} from '../../store';
import {selectInterruption} from '../../store/slices/live';
import {FONTS, useTextScale} from '../../theme';
import {useAnnouncement} from '../shell/announce';
import {inside, type Box} from './box';
import type {RestNews} from './coach';
import type {Feed} from './direct/feed';
import {DirectLabel, DirectText} from './direct/views';
import type {Display} from './display';
import {fitParagraph} from './fit';
import {Cents, NoteName} from './NoteReadout';
import {RestPanel} from './RestPanel';
import {spokenNews} from './restWording';
import {layOutStage} from './stageLayout';
import {StateWord} from './StateWord';
import {remarkOn, wordFor} from './wording';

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
  /** The day's task, for a rest that has no news. */
  reminder?: string;
}

/** The top of a running session: the note and how it lies, or in a rest what there is to say. */
export function Stage({box, feed, news, reminder}: StageProps) {
  const words = useWords();
  const {t} = words;
  const theme = useTheme();
  const textScale = useTextScale();
  const key = useAppSelector(selectLiveKey);
  const paused = useAppSelector(({live}) => live.session?.state === 'paused');
  const reason = useAppSelector(({live}) => live.pauseReason);
  const interruption = useAppSelector(selectInterruption);
  const isSlowToOpen = useIsSlowToOpen();
  const layout = useMemo(() => layOutStage(inside(box), textScale, words), [box, textScale, words]);

  const banner = interruption && t(`live.pausedBy.${interruption}`);
  const hasPanel = banner !== null || news !== null;
  useAnnouncement(reason === 'user' ? t('live.paused') : banner);

  // The screen reader's own voice can end a rest, and must not start the same news again.
  const [lastNews, setLastNews] = useState(news);
  if (news && news !== lastNews) {
    setLastNews(news);
  }
  useAnnouncement(lastNews && spokenNews(lastNews, words));

  const withoutPitch = t(paused ? 'live.paused' : 'live.noPitch');
  const remarkOf = lruMemoize((display: Display) =>
    hasPanel
      ? ''
      : isSlowToOpen
        ? t('live.hint.opening')
        : (reminder ?? remarkOn(display, key, words)),
  );
  const remarkLook = lruMemoize((text: string) => ({
    text,
    colour: theme.text,
    sizeDp: fitParagraph(text, layout.remark, layout.remarkDp),
  }));
  function spoken(display: Display) {
    const {pitch} = display;
    const parts = pitch
      ? [
          words.spokenNote(pitch.midi, pitch.spelled),
          words.signed(pitch.cents),
          wordFor(pitch, words),
        ]
      : [withoutPitch];
    return [...parts, remarkOf(display)].filter(Boolean).join(', ');
  }

  return (
    <View style={[styles.placed, box]}>
      <DirectLabel testID="live-readout" feed={feed} look={spoken} box={inside(box)}>
        {/* Hidden and not removed, so that the first note after a rest has nothing to wait for. */}
        <View aria-hidden={hasPanel} style={[StyleSheet.absoluteFill, hasPanel && styles.hidden]}>
          <NoteName feed={feed} box={layout.name} sizeDp={layout.nameDp} />
          <Cents feed={feed} box={layout.number} sizeDp={layout.numberDp} />
        </View>
        <StateWord
          feed={feed}
          box={hasPanel ? layout.wordUnderPanel : layout.word}
          withoutPitch={withoutPitch}
        />
        <DirectText
          testID="live-hint"
          feed={feed}
          look={display => remarkLook(remarkOf(display))}
          box={layout.remark}
          font={FONTS.light}
          align="center"
          wraps
        />
      </DirectLabel>
      {hasPanel && <RestPanel box={layout.panel} banner={banner} news={news} />}
    </View>
  );
}

const styles = StyleSheet.create({placed: {position: 'absolute'}, hidden: {opacity: 0}});

import {useIsFocused} from '@react-navigation/native';
import React, {useEffect, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Fill, useSize} from '../../controls';
import {useWords, WordsContext} from '../../format/useWords';
import {selectIsAsking, useAppSelector} from '../../store';
import {useTextScale} from '../../theme';
import {navigation} from '../shell/routes';
import {Counters} from './Counters';
import {layOut, type Layout} from './layout';
import {LiveFrame} from './LiveFrame';
import {Needle} from './Needle';
import {RecentNotes} from './RecentNotes';
import {SessionButtons} from './SessionButtons';
import {Stage} from './Stage';
import {Trace} from './Trace';
import {useDisplay} from './useDisplay';
import {selectTolerance, useJudge} from './useJudge';
import {useLiveState} from './useLiveState';
import {useRestNews} from './useRestNews';
import {Welcome} from './Welcome';
import {memoizeWords} from './wording';

function Parts({layout}: {layout: Layout}) {
  const sessionId = useAppSelector(({live}) => live.session?.id);
  const toleranceCents = useAppSelector(selectTolerance);
  const isInView = useIsFocused();
  const judge = useJudge();
  const judgeInView = isInView ? judge : null;
  const feed = useDisplay(judgeInView);
  const liveFeed = useLiveState();
  const news = useRestNews(judge, isInView);

  return (
    <>
      {sessionId ? (
        <Stage box={layout.stage} feed={feed} news={news} />
      ) : (
        <Welcome box={layout.stage} />
      )}
      <Needle box={layout.needle} feed={feed} toleranceCents={toleranceCents} />
      {layout.trace && (
        <Trace
          key={sessionId}
          box={layout.trace}
          judge={judgeInView}
          toleranceCents={toleranceCents}
        />
      )}
      <RecentNotes
        feed={liveFeed}
        box={layout.strip}
        judge={judge}
        toleranceCents={toleranceCents}
      />
      <Counters feed={liveFeed} box={layout.counters} />
      <SessionButtons box={layout.buttons} />
    </>
  );
}

export function LiveScreen() {
  const window = useWindowDimensions();
  const sideways = window.width > window.height;
  const {bottom} = useSafeAreaInsets();
  const textScale = useTextScale();
  const {widthDp, heightDp, onLayout} = useSize();
  const layout = useMemo(
    () => layOut({width: widthDp, height: heightDp - bottom}, textScale, sideways),
    [widthDp, heightDp, bottom, textScale, sideways],
  );

  const words = useWords();
  const quickWords = useMemo(() => memoizeWords(words), [words]);

  const asking = useAppSelector(selectIsAsking);
  useEffect(() => {
    if (asking) {
      navigation.navigate('Permission');
    }
  }, [asking]);

  return (
    <LiveFrame>
      <Fill testID="live-page" onLayout={onLayout}>
        <WordsContext value={quickWords}>{heightDp > 0 && <Parts layout={layout} />}</WordsContext>
      </Fill>
    </LiveFrame>
  );
}

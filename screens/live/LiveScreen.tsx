import {useIsFocused} from '@react-navigation/native';
import React, {useEffect, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Fill, useSize} from '../../controls';
import {useWords, WordsContext} from '../../format/useWords';
import {selectIsAsking, useAppSelector} from '../../store';
import {useTextScale} from '../../theme';
import {navigation} from '../shell/routes';
import {Counters} from './Counters';
import {Glow} from './Glow';
import {KeyPicker} from './KeyPicker';
import {layOut, type Layout} from './layout';
import {LiveFrame} from './LiveFrame';
import {Needle} from './Needle';
import {RecentNotes} from './RecentNotes';
import {SessionButtons} from './SessionButtons';
import {Stage} from './Stage';
import {Today} from './Today';
import {Trace} from './Trace';
import {useDisplay} from './useDisplay';
import {selectTolerance, useJudge} from './useJudge';
import {useLiveState} from './useLiveState';
import {useRest} from './useRest';
import {useTask} from './useTask';
import {memoizeWords} from './wording';

function Parts({layout, isCovered}: {layout: Layout; isCovered: boolean}) {
  const toleranceCents = useAppSelector(selectTolerance);
  const isListening = useAppSelector(({live}) => live.session?.state === 'recording');
  const isFocused = useIsFocused();
  const judge = useJudge();
  const judgeOfReadings = isFocused && isListening ? judge : null;
  const {displays, glows} = useDisplay(judgeOfReadings);
  const liveFeed = useLiveState();
  const {isResting, news} = useRest(judge, isFocused && !isCovered);
  const task = useTask(isFocused);

  return (
    <>
      {judge ? (
        <>
          <Glow box={layout.glow} feed={glows} />
          <Stage
            box={layout.stage}
            feed={displays}
            news={news}
            reminder={isResting ? task?.instruction : undefined}
          />
          <Needle box={layout.needle} feed={displays} toleranceCents={toleranceCents} />
          {layout.trace && (
            <Trace box={layout.trace} judge={judgeOfReadings} toleranceCents={toleranceCents} />
          )}
          <RecentNotes box={layout.strip} feed={liveFeed} judge={judge} isResting={isResting} />
        </>
      ) : (
        <>
          <Today box={layout.beforeStart.today} task={task} />
          <Needle box={layout.beforeStart.needle} feed={displays} toleranceCents={toleranceCents} />
        </>
      )}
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

  // A dialog lies over every screen, so it must go when another comes up by itself.
  const isFocused = useIsFocused();
  const [isPicking, setPicking] = useState(false);
  if (isPicking && !isFocused) {
    setPicking(false);
  }

  return (
    <LiveFrame onPickKey={() => setPicking(true)}>
      <Fill testID="live-page" onLayout={onLayout}>
        <WordsContext value={quickWords}>
          {heightDp > bottom && <Parts layout={layout} isCovered={isPicking} />}
        </WordsContext>
      </Fill>
      {isPicking && <KeyPicker onClose={() => setPicking(false)} />}
    </LiveFrame>
  );
}

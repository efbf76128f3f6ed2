import React, {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWords} from '../../format/useWords';
import {sessionAccuracy, type Session} from '../../practice/session';
import {useAppSelector} from '../../store';
import {useTextScale} from '../../theme';
import {columnsOf, inside, rowsOf, type Box} from './box';
import {fitLine} from './fit';
import {FittedText} from './FittedText';

const VALUE_DP = 24;
const CAPTION_DP = 14;
const VALUE_SHARE = 0.62;

interface CounterProps {
  box: Box;
  value: string;
  valueDp: number;
  caption: string;
  testID: string;
}

const Counter = memo(function ValueAndCaption({
  box,
  value,
  valueDp,
  caption,
  testID,
}: CounterProps) {
  const captionDp = CAPTION_DP * useTextScale();
  const [upper, lower] = useMemo(
    () => rowsOf(inside(box), [VALUE_SHARE * box.height, (1 - VALUE_SHARE) * box.height]),
    [box],
  );
  return (
    <View accessible style={[styles.placed, box]}>
      <FittedText testID={testID} text={value} box={upper} wantedDp={valueDp} />
      <FittedText text={caption} box={lower} wantedDp={captionDp} tone="detail" />
    </View>
  );
});

const accuracyOf = (session: Session | null) =>
  session && session.noteCount > 0 ? sessionAccuracy(session) : null;

export const Counters = memo(function SessionCounters({box}: {box: Box}) {
  const {t, clock, number, percent} = useWords();
  const textScale = useTextScale();
  const seconds = useAppSelector(({live}) => Math.floor((live.session?.listenedMs ?? 0) / 1000));
  const count = useAppSelector(({live}) => live.session?.noteCount ?? 0);
  const accuracy = useAppSelector(({live}) => accuracyOf(live.session));

  // Sized for the widest value, so that no counter changes size as it runs.
  const {cells, valueDp} = useMemo(() => {
    const columns = columnsOf(box, 3, 4);
    return {cells: columns, valueDp: fitLine(percent(100), columns[0], VALUE_DP * textScale)};
  }, [box, percent, textScale]);

  return (
    <>
      <Counter
        testID="live-time"
        box={cells[0]}
        valueDp={valueDp}
        value={clock(1000 * seconds)}
        caption={t('live.time')}
      />
      <Counter
        testID="live-count"
        box={cells[1]}
        valueDp={valueDp}
        value={number(count)}
        caption={t('live.notes', {count})}
      />
      <Counter
        testID="live-accuracy"
        box={cells[2]}
        valueDp={valueDp}
        value={accuracy === null ? '–' : percent(accuracy)}
        caption={t('intonation.inTune')}
      />
    </>
  );
});

const styles = StyleSheet.create({placed: {position: 'absolute'}});

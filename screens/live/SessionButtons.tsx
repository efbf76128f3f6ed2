import pause from '@iconify-icons/mdi/pause';
import play from '@iconify-icons/mdi/play';
import stop from '@iconify-icons/mdi/stop';
import React, {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, type GestureResponderEvent} from 'react-native';
import {Button, Row} from '../../controls';
import {pauseSession, startSession, stopSession, useAppDispatch, useAppSelector} from '../../store';
import {useTextScale} from '../../theme';

const DOUBLE_TAP = {withinMs: 400, withinDp: 40};

/** On a shorter screen the note needs the room more than the buttons do. */
const ROOMY_HEIGHT_DP = 600;

export function SessionButtons() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const state = useAppSelector(({live}) => live.session?.state);
  const large = useWindowDimensions().height / useTextScale() >= ROOMY_HEIGHT_DP;
  const lastTap = useRef({atMs: 0, xDp: NaN, yDp: NaN, state});

  // A tap puts another button under the finger, which the second half of a double tap would press.
  const onSingleTap = (action: () => void) => (event?: GestureResponderEvent) => {
    const before = lastTap.current;
    const {pageX: xDp = NaN, pageY: yDp = NaN} = event?.nativeEvent ?? {};
    const tap = {atMs: event?.timeStamp ?? NaN, xDp, yDp, state};
    if (
      tap.state !== before.state &&
      tap.atMs - before.atMs < DOUBLE_TAP.withinMs &&
      Math.hypot(xDp - before.xDp, yDp - before.yDp) < DOUBLE_TAP.withinDp
    ) {
      return;
    }
    lastTap.current = tap;
    action();
  };
  const onStart = onSingleTap(() => dispatch(startSession()));
  const onPause = onSingleTap(() => dispatch(pauseSession()));
  const onStop = onSingleTap(() => dispatch(stopSession()));

  if (!state) {
    return <Button large={large} label={t('live.start')} icon={play} onPress={onStart} />;
  }
  return (
    <Row $wrap>
      {state === 'recording' ? (
        <Button large={large} grow label={t('live.pause')} icon={pause} onPress={onPause} />
      ) : (
        <Button large={large} grow label={t('live.resume')} icon={play} onPress={onStart} />
      )}
      <Button large={large} grow label={t('live.stop')} icon={stop} onPress={onStop} />
    </Row>
  );
}

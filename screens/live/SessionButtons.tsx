import React from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Button, Row, type Glyph} from '../../controls';
import {pauseSession, startSession, stopSession, useAppDispatch, useAppSelector} from '../../store';
import {useTextScale} from '../../theme';

/** On a smaller screen, or with large text, the note needs the room more than the buttons do. */
const ROOMY_HEIGHT_DP = 600;
const ICONS_FROM_WIDTH_DP = 240;

export function SessionButtons() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const state = useAppSelector(({live}) => live.session?.state);
  const {width, height} = useWindowDimensions();
  const textScale = useTextScale();

  const button = (
    name: 'start' | 'pause' | 'resume' | 'stop',
    icon: Glyph,
    onPress: () => void,
  ) => (
    <Button
      grow
      givesWay
      large={height / textScale >= ROOMY_HEIGHT_DP}
      label={t(`live.${name}`)}
      icon={width / textScale >= ICONS_FROM_WIDTH_DP ? icon : undefined}
      onPress={onPress}
    />
  );
  // The first button is one and the same throughout, so it keeps a keyboard's focus.
  return (
    <Row $wrap>
      {state === 'recording'
        ? button('pause', 'pause', () => dispatch(pauseSession()))
        : button(state ? 'resume' : 'start', 'play', () => dispatch(startSession()))}
      {state && button('stop', 'stop', () => dispatch(stopSession()))}
    </Row>
  );
}

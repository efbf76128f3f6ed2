import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Glyph} from '../../controls';
import {pauseSession, startSession, stopSession, useAppDispatch, useAppSelector} from '../../store';
import {columnsOf, type Box} from './box';
import {FittedButton} from './FittedButton';

export const SessionButtons = memo(function Buttons({box}: {box: Box}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const state = useAppSelector(({live}) => live.session?.state);
  const [first, second] = columnsOf(box, state ? 2 : 1, 8);

  const button = (
    place: Box,
    name: 'start' | 'pause' | 'resume' | 'stop',
    icon: Glyph,
    onPress: () => void,
  ) => <FittedButton box={place} label={t(`live.${name}`)} icon={icon} onPress={onPress} />;
  // The first button is one and the same throughout, so it keeps a keyboard's focus.
  return (
    <>
      {state === 'recording'
        ? button(first, 'pause', 'pause', () => dispatch(pauseSession()))
        : button(first, state ? 'resume' : 'start', 'play', () => dispatch(startSession()))}
      {state && button(second, 'stop', 'stop', () => dispatch(stopSession()))}
    </>
  );
});

import React, {memo, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Glyph} from '../../controls';
import {pauseSession, startSession, stopSession, useAppDispatch, useAppSelector} from '../../store';
import {columnsOf, inside, type Box} from './box';
import {FittedButton} from './FittedButton';

/** A tap puts another button under the finger, and a child's second tap can come this late. */
const SECOND_TAP_MS = 900;

export const SessionButtons = memo(function Buttons({box}: {box: Box}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const state = useAppSelector(({live}) => live.session?.state);
  const [first, second] = columnsOf(inside(box), state ? 2 : 1, 8);

  const [isJustTapped, setJustTapped] = useState(false);
  useEffect(() => {
    if (isJustTapped) {
      const timer = setTimeout(() => setJustTapped(false), SECOND_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [isJustTapped]);

  const firstName = state === 'recording' ? 'pause' : state ? 'resume' : 'start';
  const rowLabels = state && [t(`live.${firstName}`), t('live.stop')];
  const button = (
    place: Box,
    name: 'start' | 'pause' | 'resume' | 'stop',
    icon: Glyph,
    onPress: () => void,
  ) => (
    <FittedButton
      box={place}
      label={t(`live.${name}`)}
      icon={icon}
      rowLabels={rowLabels}
      onPress={() => {
        setJustTapped(true);
        onPress();
      }}
    />
  );
  // The first button is one and the same throughout, so it keeps a keyboard's focus.
  return (
    <View style={[styles.placed, box]}>
      {state === 'recording'
        ? button(first, firstName, 'pause', () => dispatch(pauseSession()))
        : button(first, firstName, 'play', () => dispatch(startSession()))}
      {state && button(second, 'stop', 'stop', () => dispatch(stopSession()))}
      {isJustTapped && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
});

const styles = StyleSheet.create({placed: {position: 'absolute'}});

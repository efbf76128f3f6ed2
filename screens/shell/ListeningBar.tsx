import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Icon, Strong, Touchable} from '../../controls';
import {useAppSelector} from '../../store';
import {openScreen} from './routes';

const Bar = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  background-color: ${({theme}) => theme.accent};
`;

/** Says that a session goes on, and leads back to it. */
export function ListeningBar() {
  const {t} = useTranslation();
  const state = useAppSelector(({live}) => live.session?.state);
  if (!state) {
    return null;
  }
  const listening = state === 'recording';
  return (
    <Bar accessibilityHint={t('common.toLive')} onPress={() => openScreen('Live')}>
      <Icon glyph={listening ? 'microphone' : 'pause'} tone="onColour" />
      <Strong $tone="onColour">{t(listening ? 'notices.listening' : 'notices.paused')}</Strong>
    </Bar>
  );
}

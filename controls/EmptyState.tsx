import React, {type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {Icon, type Glyph} from './Icon';
import {Large, Prose} from './Text';

const Centre = styled.View`
  align-items: center;
  gap: 16px;
  padding: 32px 0;
`;

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
}

/** What a screen shows in place of its content. The children are the way forward. */
export function EmptyState({icon, title, message, children}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Centre>
      <Icon glyph={icon} sizeDp={72} tone="accent" />
      <Large $centred>{title}</Large>
      {message ? (
        <Prose $centred $tone="detail">
          {message}
        </Prose>
      ) : null}
      {children}
    </Centre>
  );
}

export function Loading() {
  const {t} = useTranslation();
  return (
    <Centre>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useTheme().accent} />
    </Centre>
  );
}

import {
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Body, Heading, Icon, Stack, Touchable, type Glyph} from '../../controls';
import type {MainScreen} from './routes';

const ENTRIES: [MainScreen, Glyph][] = [
  ['Live', 'violin'],
  ['History', 'history'],
  ['Trends', 'chart-line'],
  ['Goals', 'flag-outline'],
  ['Settings', 'cog-outline'],
];

const AppName = styled(Heading)`
  padding: 12px 14px 16px;
`;

const Entry = styled(Touchable)<{$current: boolean}>`
  flex-direction: row;
  align-items: center;
  justify-content: flex-start;
  gap: 16px;
  padding: 12px;
  border: 2px solid ${({theme, $current}) => ($current ? theme.accent : 'transparent')};
  border-radius: 4px;
`;

export function Menu({state, navigation}: DrawerContentComponentProps) {
  const {t} = useTranslation();
  const closed = useDrawerStatus() === 'closed';
  return (
    <DrawerContentScrollView>
      <Stack role="navigation" aria-label={t('common.menu')} aria-hidden={closed} $gap={4}>
        <AppName>{t('common.appName')}</AppName>
        {ENTRIES.map(([screen, glyph]) => (
          <Entry
            key={screen}
            tabIndex={closed ? -1 : 0}
            $current={state.routes[state.index].name === screen}
            onPress={() => {
              navigation.navigate(screen);
              navigation.closeDrawer();
            }}
          >
            <Icon glyph={glyph} sizeDp={28} tone="accent" />
            <Body>{t(`screens.${screen}`)}</Body>
          </Entry>
        ))}
      </Stack>
    </DrawerContentScrollView>
  );
}

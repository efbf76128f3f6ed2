import {
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {useIsFocused} from '@react-navigation/native';
import React, {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import styled from 'styled-components/native';
import {
  Body,
  Heading,
  Icon,
  IconButton,
  onKeys,
  Stack,
  Touchable,
  useFocusRing,
  type Glyph,
} from '../../controls';
import {openMenu, type MainScreen} from './routes';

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

/** The screen that the menu leads to may not be mounted yet, so it can't watch the menu close. */
let menuHoldsFocus = false;

/** Opens the menu, and takes the keyboard's focus back when it closes. */
export function MenuButton() {
  const {t} = useTranslation();
  const button = useRef<View>(null);
  const isClosed = useDrawerStatus() === 'closed';
  const isInView = useIsFocused();
  useEffect(() => {
    if (isClosed && isInView && menuHoldsFocus) {
      menuHoldsFocus = false;
      button.current?.focus();
    }
  }, [isClosed, isInView]);
  return <IconButton ref={button} label={t('common.menu')} icon="menu" onPress={openMenu} />;
}

export function Menu({state, navigation}: DrawerContentComponentProps) {
  const {t} = useTranslation();
  const closed = useDrawerStatus() === 'closed';
  const current = ENTRIES.findIndex(([screen]) => screen === state.routes[state.index].name);
  const ring = useFocusRing(ENTRIES.length);

  const takeFocus = useEffectEvent(() => {
    menuHoldsFocus = true;
    ring.moveTo(current);
  });
  useEffect(() => {
    if (!closed) {
      takeFocus();
    }
  }, [closed]);

  return (
    <DrawerContentScrollView>
      <Stack role="navigation" aria-label={t('common.menu')} aria-hidden={closed} $gap={4}>
        <AppName>{t('common.appName')}</AppName>
        {ENTRIES.map(([screen, glyph], index) => (
          <Entry
            key={screen}
            tabIndex={closed ? -1 : 0}
            ref={ring.refAt(index)}
            // The screen behind is covered, so Tab stays in the menu. Escape closes it.
            onKeyDown={onKeys({
              ...ring.arrowsAt(index),
              Tab: withShift => ring.moveTo(index + (withShift ? -1 : 1)),
            })}
            $current={index === current}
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

import {
  createNavigationContainerRef,
  DrawerActions,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {NamedPlace} from '../../practice/report/placeSpan';

export type MainScreen = 'Live' | 'History' | 'Trends' | 'Goals' | 'Settings';
export type DrawerRoutes = Record<Exclude<MainScreen, 'Settings'>, undefined> & {
  Settings: {showsBackup: boolean} | undefined;
};

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes>;
  Summary: {sessionId: string; place?: NamedPlace};
  Permission: undefined;
};

export const navigation = createNavigationContainerRef<StackRoutes>();

/** The drawer's screen, even while another lies over it. */
export function mainScreen(): MainScreen {
  const drawer = navigation.getRootState()?.routes[0].state;
  return (drawer?.routes[drawer.index ?? 0].name as MainScreen | undefined) ?? 'Live';
}

export const openMenu = () => navigation.dispatch(DrawerActions.openDrawer());

export const openScreen = (screen: MainScreen) =>
  navigation.dispatch(StackActions.popTo('Main', {screen}));

export const openBackupSettings = () =>
  navigation.dispatch(
    StackActions.popTo('Main', {screen: 'Settings', params: {showsBackup: true}}),
  );

/** With a place, it opens on that part of the timeline. */
export const openSummary = (sessionId: string, place?: NamedPlace) =>
  navigation.navigate('Summary', {sessionId, place});

/** Closes a screen that lies over the drawer. A second tap finds nothing to close. */
export function closeScreen(): void {
  if (navigation.getRootState()?.index) {
    navigation.dispatch(StackActions.pop());
  }
}

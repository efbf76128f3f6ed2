import {
  createNavigationContainerRef,
  DrawerActions,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';

export type MainScreen = 'Live' | 'History' | 'Trends' | 'Goals' | 'Settings';
export type DrawerRoutes = Record<MainScreen, undefined>;

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes>;
  /** With `atMs`, it opens at the note that began then. */
  Summary: {sessionId: string; atMs?: number};
  Permission: undefined;
};

export const navigation = createNavigationContainerRef<StackRoutes>();

export const openMenu = () => navigation.dispatch(DrawerActions.openDrawer());

export const openScreen = (screen: MainScreen) =>
  navigation.dispatch(StackActions.popTo('Main', {screen}));

export const openSummary = (sessionId: string, atMs?: number) =>
  navigation.navigate('Summary', {sessionId, atMs});

/** Closes a screen that lies over the drawer. A second tap finds nothing to close. */
export function closeScreen(): void {
  if (navigation.getRootState()?.index) {
    navigation.dispatch(StackActions.pop());
  }
}

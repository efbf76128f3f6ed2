import {createDrawerNavigator} from '@react-navigation/drawer';
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React, {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {GoalsScreen} from '../goals/GoalsScreen';
import {HistoryScreen} from '../history/HistoryScreen';
import {LiveScreen} from '../live/LiveScreen';
import {PermissionScreen} from '../permission/PermissionScreen';
import {SettingsScreen} from '../settings/SettingsScreen';
import {SummaryScreen} from '../summary/SummaryScreen';
import {TrendsScreen} from '../trends/TrendsScreen';
import {Menu} from './Menu';
import {navigation, type DrawerRoutes, type StackRoutes} from './routes';
import {ScreenGuard} from './ScreenGuard';

const Drawer = createDrawerNavigator<DrawerRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

/** From iOS 26 a swipe anywhere goes back, which would race a drag along the timeline. */
const BACK_FROM_EDGE_ONLY = {fullScreenGestureEnabled: false};

const guarded = ({children}: {children: ReactElement}) => <ScreenGuard>{children}</ScreenGuard>;
const menu: React.ComponentProps<typeof Drawer.Navigator>['drawerContent'] = props => (
  <Menu {...props} />
);

function MainScreens() {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <Drawer.Navigator
      drawerContent={menu}
      screenLayout={guarded}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {width: 280, borderTopRightRadius: 0, borderBottomRightRadius: 0},
        overlayColor: theme.scrim,
        overlayAccessibilityLabel: t('common.closeMenu'),
      }}
    >
      <Drawer.Screen name="Live" component={LiveScreen} />
      <Drawer.Screen name="History" component={HistoryScreen} />
      <Drawer.Screen name="Trends" component={TrendsScreen} />
      <Drawer.Screen name="Goals" component={GoalsScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

/** `onReady` is called once screens can be opened from outside a screen. */
export function Navigation({onReady}: {onReady: () => void}) {
  const {dark, page, panel, text, accent, line} = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {...base.colors, background: page, card: panel, text, primary: accent, border: line},
    };
  }, [dark, page, panel, text, accent, line]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={onReady}
    >
      {/* This sets the style through the view controller, as iOS 27 demands. <StatusBar> does not. */}
      <Stack.Navigator
        screenOptions={{headerShown: false, statusBarStyle: dark ? 'light' : 'dark'}}
      >
        <Stack.Screen name="Main" component={MainScreens} />
        <Stack.Group screenLayout={guarded}>
          <Stack.Screen name="Summary" component={SummaryScreen} options={BACK_FROM_EDGE_ONLY} />
          <Stack.Screen name="Permission" component={PermissionScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import React from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Appearance} from './screens/shell/Appearance';
import {Shell} from './screens/shell/Shell';
import {createAppStore} from './store';

/** The store outlives the views: Android mounts them afresh when the text size changes, even in a session. */
export function createApp(store = createAppStore()) {
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Provider store={store}>
            <Appearance>
              <Shell />
            </Appearance>
          </Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

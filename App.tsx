import React, {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Appearance} from './screens/shell/Appearance';
import {Shell} from './screens/shell/Shell';
import {createAppStore} from './store';

export function App() {
  const [store] = useState(() => createAppStore());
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
}

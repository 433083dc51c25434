import '@/i18n';

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { PromptHost } from '@/components/ui/PromptHost';
import { enterBackground } from '@/redux/appSlice';
import { createStore } from '@/redux/store';
import { fontFiles } from '@/theme/fontFiles';

import { LaunchGate } from './LaunchGate';

interface Props {
  children: ReactNode;
}

export function AppRoot({ children }: Props) {
  const [store] = useState(createStore);
  const [fontsLoaded, fontError] = useFonts(fontFiles);

  useEffect(() => {
    // The system may end the app at any time once it is in the background.
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void store.dispatch(enterBackground());
    });
    return () => listener.remove();
  }, [store]);

  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <StatusBar style="dark" />
        <PromptHost>
          <LaunchGate fontsSettled={fontsLoaded || fontError !== null}>{children}</LaunchGate>
        </PromptHost>
      </GestureHandlerRootView>
    </Provider>
  );
}

import { Stack } from 'expo-router';

import { AppRoot } from '@/components/AppRoot/AppRoot';
import { ScreenBoundary } from '@/components/AppRoot/ScreenBoundary';

export { CrashScreen as ErrorBoundary } from '@/components/AppRoot/CrashScreen';

// A screen opened by its address still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppRoot>
      <Stack
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      />
    </AppRoot>
  );
}

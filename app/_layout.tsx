import { Stack } from 'expo-router';

import { AppRoot } from '@/components/AppRoot/AppRoot';

export { CrashScreen as ErrorBoundary } from '@/components/AppRoot/CrashScreen';

// A screen opened by its address still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppRoot>
      <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
    </AppRoot>
  );
}

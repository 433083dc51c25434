import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/AppRoot/TabBar';
import { selectNeedsSetup } from '@/redux/appSlice';
import { useAppSelector } from '@/redux/hooks';

export default function TabsLayout() {
  if (useAppSelector(selectNeedsSetup)) return <Redirect href="/setup" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

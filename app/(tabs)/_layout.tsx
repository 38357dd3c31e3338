import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TabBar } from '../../src/components/app/TabBar';
import { useServices } from '../../src/contexts/ServicesContext';

export default function TabsLayout(): ReactElement {
  const { settings } = useServices();
  const hasCompletedOnboarding = useStore(settings.store, (state) => state.hasCompletedOnboarding);
  if (!hasCompletedOnboarding) return <Redirect href="/onboarding" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

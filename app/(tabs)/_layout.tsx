import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import { usePreference } from '@/providers/ServicesProvider';

export default function TabLayout(): ReactNode {
  if (!usePreference('isOnboardingComplete')) return <Redirect href="/onboarding" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

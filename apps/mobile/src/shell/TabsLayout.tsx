import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { OnboardingGate } from '../features/onboarding/OnboardingGate';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  return (
    <OnboardingGate>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      />
    </OnboardingGate>
  );
}

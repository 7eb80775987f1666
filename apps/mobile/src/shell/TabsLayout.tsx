import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { OnboardingGate } from '../features/onboarding/OnboardingGate';
import { TabsCoveredContext } from '../store/tabVisibility';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const isFocused = useIsFocused();
  return (
    <OnboardingGate>
      <TabsCoveredContext value={!isFocused}>
        <Tabs
          tabBar={(props) => <TabBar {...props} />}
          screenOptions={{ headerShown: false, freezeOnBlur: true }}
        />
      </TabsCoveredContext>
    </OnboardingGate>
  );
}

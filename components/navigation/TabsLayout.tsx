import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { usePermissions } from '@/hooks/usePermissions';

import { canOpenRoute } from './routeAccess';
import { TabPill, TABS } from './TabPill';

export function TabsLayout(): ReactElement {
  const permissions = usePermissions();
  return (
    <Tabs tabBar={(props) => <TabPill {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Protected key={routeName} guard={canOpenRoute(permissions, routeName)}>
          <Tabs.Screen name={routeName} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabPill } from './TabPill';

export function TabsLayout(): ReactElement {
  return <Tabs tabBar={(props) => <TabPill {...props} />} screenOptions={{ headerShown: false }} />;
}

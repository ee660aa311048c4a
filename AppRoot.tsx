import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/startup/AppProviders';
import type { Stores } from '@/stores/createStores';
import type { Services } from '@/types/services';

const routes = require.context('./app');

// useStartup hides the splash screen.
void preventAutoHideAsync();

export function AppRoot({
  services,
  stores,
}: {
  services: Services;
  stores: Stores;
}): ReactElement {
  return (
    <AppProviders services={services} stores={stores}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}

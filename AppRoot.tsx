import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';

import { AppProviders } from '@/components/startup/AppProviders';
import { createStores } from '@/stores/createStores';
import type { Services } from '@/types/services';

const routes = require.context('./app');

// useStartup hides the splash screen.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));
  return (
    <AppProviders services={services} stores={stores}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}

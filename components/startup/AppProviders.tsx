import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createQueryClient } from '@/api/queryClient';
import { FormatContext } from '@/context/FormatContext';
import { ServicesContext } from '@/context/ServicesContext';
import { StoresContext } from '@/context/StoresContext';
import { i18n } from '@/locales/i18n';
import { recordError } from '@/storage/errorLog';
import type { Stores } from '@/stores/createStores';
import type { Services } from '@/types/services';

import { StartupFailure } from './StartupFailure';
import { useDataCleanup } from './useDataCleanup';
import { useDeviceFormatter } from './useDeviceFormatter';
import { useStartup } from './useStartup';

interface AppProvidersProps {
  services: Services;
  stores: Stores;
  /** Rendered once the fonts and the stored data are loaded. */
  children: ReactNode;
}

export function AppProviders({ services, stores, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(() =>
    createQueryClient((error) => void recordError(services, 'request', error)),
  );
  useDataCleanup(stores, queryClient, services.documents);
  const status = useStartup(services, stores);
  const formatter = useDeviceFormatter();

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <FormatContext value={formatter}>{status === 'ready' && children}</FormatContext>
            {status === 'failed' && <StartupFailure />}
          </I18nextProvider>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}

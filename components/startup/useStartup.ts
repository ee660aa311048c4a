import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { recordError } from '@/storage/errorLog';
import type { Stores } from '@/stores/createStores';
import type { DataServices } from '@/types/services';

const FONT_SOURCES = {
  Quicksand_500Medium,
  Quicksand_600SemiBold,
  Quicksand_700Bold,
  ...Ionicons.font,
};

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Loads what the first screen needs behind the splash screen; history and sync follow its paint. */
export function useStartup(services: DataServices, stores: Stores): StartupStatus {
  const [status, setStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    Promise.all([loadAsync(FONT_SOURCES), stores.load()]).then(
      () => setStatus('ready'),
      (error: unknown) => {
        setStatus('failed');
        void recordError(services, 'startup', error);
      },
    );
    return () => void stores.stop();
  }, [services, stores]);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
    if (status === 'ready') stores.startSync();
  }, [status, stores]);

  return status;
}

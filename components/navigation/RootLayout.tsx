import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DeviceSyncManager } from '@/components/devices/DeviceSyncManager';
import { ReminderManager } from '@/components/reminders/ReminderManager';
import { EndedProfilesProvider } from '@/components/syncStatus/EndedProfilesContext';
import { ResearchContributor } from '@/components/research/ResearchContributor';
import { AppThemeProvider } from '@/components/ui/AppThemeProvider';
import { OverlayHost } from '@/components/ui/Overlay';
import { TapShield } from '@/components/ui/TapShield';
import { ToastHost } from '@/components/ui/ToastHost';

import { RootNavigator } from './RootNavigator';

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <AppThemeProvider>
        <OverlayHost>
          <EndedProfilesProvider>
            <RootNavigator />
          </EndedProfilesProvider>
        </OverlayHost>
        <ToastHost />
        <TapShield />
        <ReminderManager />
        <DeviceSyncManager />
        <ResearchContributor />
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}

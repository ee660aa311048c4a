import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui';
import { AppThemeProvider } from '@/components/ui/AppThemeProvider';
import { createThemedStyles } from '@/context/ThemeContext';

function CrashMessage(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="bandage-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: 'refresh', onPress: () => reloadAppAsync() }}
      />
    </View>
  );
}

/** Replaces the root layout, its providers included, after an error during rendering. */
export function CrashScreen(): ReactElement {
  return (
    <AppThemeProvider>
      <CrashMessage />
    </AppThemeProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));

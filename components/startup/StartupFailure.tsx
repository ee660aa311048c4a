import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

export function StartupFailure(): ReactElement {
  const { t } = useTranslation('startup');
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="file-tray-outline"
        title={t('title')}
        message={t('message')}
        action={{ label: t('restart'), onPress: () => reloadAppAsync() }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', padding: SPACING.md, backgroundColor: colors.page },
}));

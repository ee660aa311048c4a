import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppThemeProvider } from './AppThemeProvider';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface FatalErrorScreenProps {
  icon: IconName;
  title: string;
  message: string;
  restartLabel: string;
}

function FatalErrorMessage({ restartLabel, ...stateProps }: FatalErrorScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        {...stateProps}
        tone="warning"
        action={{ label: restartLabel, icon: 'refresh', onPress: () => reloadAppAsync() }}
      />
    </ScrollView>
  );
}

/** Renders in place of the root layout, so it provides the theme itself. */
export function FatalErrorScreen(props: FatalErrorScreenProps): ReactElement {
  return (
    <AppThemeProvider>
      <FatalErrorMessage {...props} />
    </AppThemeProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
}));

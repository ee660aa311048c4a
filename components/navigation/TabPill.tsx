import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { applyOpacity, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { usePermissions } from '@/hooks/usePermissions';

import { MoreMenu } from './MoreMenu';
import { canOpenRoute } from './routeAccess';
import { TAB_PILL_HEIGHT, TAB_PILL_MARGIN } from './tabBarMetrics';
import { TabButton } from './TabButton';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.today', icon: 'today' },
  { routeName: 'health', labelKey: 'tabs.health', icon: 'medkit' },
  { routeName: 'trends', labelKey: 'tabs.trends', icon: 'stats-chart' },
  { routeName: 'discover', labelKey: 'tabs.discover', icon: 'compass' },
] as const;

/** Android's blur needs a target view and is costly, so its pill is opaque. */
const HAS_BLUR = Platform.OS === 'ios';

export function TabPill({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const permissions = usePermissions();
  const tabs = TABS.filter(({ routeName }) => canOpenRoute(permissions, routeName));
  const sideMargin = useIsNarrowWindow() ? SPACING.md : SPACING.xl;

  function selectTab(routeName: string): void {
    // The event lets the focused tab scroll to its top.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      style={[
        styles.pill,
        { left: sideMargin, right: sideMargin, bottom: insets.bottom + TAB_PILL_MARGIN },
      ]}
    >
      {HAS_BLUR && <BlurView intensity={80} tint={isDark ? 'dark' : 'light'} style={styles.blur} />}
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ routeName, labelKey, icon }) => {
          const isSelected = !isMenuOpen && state.routes[state.index]?.name === routeName;
          return (
            <TabButton
              key={routeName}
              label={t(labelKey)}
              icon={isSelected ? icon : `${icon}-outline`}
              isSelected={isSelected}
              onPress={() => selectTab(routeName)}
            />
          );
        })}
        <TabButton
          label={t('tabs.more')}
          icon={isMenuOpen ? 'ellipsis-horizontal' : 'ellipsis-horizontal-outline'}
          isSelected={isMenuOpen}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && <MoreMenu onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    position: 'absolute',
    height: TAB_PILL_HEIGHT,
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.high,
  },
  blur: { ...StyleSheet.absoluteFill, borderRadius: TAB_PILL_HEIGHT / 2, overflow: 'hidden' },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: HAS_BLUR ? applyOpacity(colors.frosted, 0.7) : colors.frosted,
  },
}));

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable } from '@/components/ui';
import { Overlay, OVERLAY_DURATION_MS } from '@/components/ui/Overlay';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { usePermissions } from '@/hooks/usePermissions';

import { canOpenRoute } from './routeAccess';
import { TAB_BAR_HEIGHT } from './tabBarMetrics';

const MENU_ITEMS = [
  { href: '/care-team', labelKey: 'more.careTeam', icon: 'people-outline' },
  { href: '/reports', labelKey: 'more.reports', icon: 'document-text-outline' },
  { href: '/devices', labelKey: 'more.devices', icon: 'watch-outline' },
  { href: '/research', labelKey: 'more.research', icon: 'flask-outline' },
  { href: '/emergency-card', labelKey: 'more.emergencyCard', icon: 'warning-outline' },
  { href: '/settings', labelKey: 'more.settings', icon: 'settings-outline' },
] as const;

export function MoreMenu({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const permissions = usePermissions();
  const items = MENU_ITEMS.filter(({ href }) => canOpenRoute(permissions, href.slice(1)));

  return (
    <Overlay onDismiss={onClose}>
      <Animated.View
        role="menu"
        aria-label={t('tabs.more')}
        entering={FadeInDown.duration(OVERLAY_DURATION_MS)}
        style={[styles.menu, { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.sm }]}
      >
        {items.map(({ href, labelKey, icon }, index) => (
          <Touchable
            key={href}
            role="menuitem"
            onPress={() => {
              onClose();
              router.push(href);
            }}
            style={[styles.item, index > 0 && styles.divided]}
          >
            <Icon name={icon} color={href === '/emergency-card' ? 'danger' : 'accent'} />
            <Text weight="semibold" style={styles.label}>
              {t(labelKey)}
            </Text>
          </Touchable>
        ))}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: {
    position: 'absolute',
    right: SPACING.md,
    minWidth: 210,
    maxWidth: '90%',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.high,
  },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.ms,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  label: { flexShrink: 1 },
}));

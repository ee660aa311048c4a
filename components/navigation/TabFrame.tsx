import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TeamNotices } from '@/components/careTeam/TeamNotices';
import { SyncBanners } from '@/components/syncStatus/SyncBanners';
import { Row, Text } from '@/components/ui';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { useToastClearance, useToastHeight } from '@/components/ui/overlayStore';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { EdgeFade } from './EdgeFade';
import { ProfileCapsule } from './ProfileCapsule';
import { TAB_BAR_HEIGHT } from './tabBarMetrics';

/** Surrounds a tab's scroll view. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toastHeight = useToastHeight();
  useToastClearance(TAB_BAR_HEIGHT);

  return (
    <KeyboardSafeView style={{ backgroundColor: colors.page }}>
      {children}
      {toastHeight > 0 && <View style={{ height: insets.bottom + TAB_BAR_HEIGHT + toastHeight }} />}
      <EdgeFade edge="top" height={insets.top + SPACING.sm} />
      <EdgeFade edge="bottom" height={insets.bottom + TAB_BAR_HEIGHT / 2} />
    </KeyboardSafeView>
  );
}

export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <>
      <Row justify="space-between" style={{ marginBottom: -SPACING.xs }}>
        <Row gap="none">
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </Text>
          {children}
        </Row>
        <ProfileCapsule />
      </Row>
      <SyncBanners />
      <TeamNotices />
    </>
  );
}

/** Keeps scrolling content clear of the status bar and the tab pill. */
export function useTabContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.md,
    paddingHorizontal: SPACING.md,
  };
}

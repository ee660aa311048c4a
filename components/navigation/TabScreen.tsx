import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBanners } from '@/components/syncStatus/SyncBanners';
import { Row, Text } from '@/components/ui';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { useToastClearance } from '@/components/ui/overlayStore';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { EdgeFade } from './EdgeFade';
import { ProfileCapsule } from './ProfileCapsule';
import { TAB_BAR_HEIGHT } from './tabBarMetrics';

interface TabScreenProps {
  title: string;
  children: ReactNode;
}

/** A scrolling tab whose header scrolls away with the content. */
export function TabScreen({ title, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useToastClearance(TAB_BAR_HEIGHT);

  return (
    <KeyboardSafeView style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + SPACING.sm,
            paddingBottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.md,
          },
        ]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </Text>
          <ProfileCapsule />
        </Row>
        <SyncBanners />
        {children}
      </ScrollView>
      <EdgeFade edge="top" height={insets.top + SPACING.sm} />
      <EdgeFade edge="bottom" height={insets.bottom + TAB_BAR_HEIGHT / 2} />
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, paddingHorizontal: SPACING.md, gap: SPACING.sm },
  header: { marginBottom: -SPACING.xs },
}));

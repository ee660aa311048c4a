import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { useToastClearance, useToastHeight } from '@/components/ui/overlayStore';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

export interface ScreenFrameProps {
  /** Pinned at the top. It adds the top inset itself. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False gives an unpadded full-height body, for a virtualized list. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The layout of every screen outside the tabs. */
export function ScreenFrame({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const toastHeight = useToastHeight();
  const isContentAtBottom = isScrollable && !footer && toastHeight === 0;
  useToastClearance(footer ? footerHeight : 0);

  return (
    <KeyboardSafeView style={styles.screen}>
      {header ?? <View style={{ height: insets.top }} />}
      {isScrollable ? (
        <FormScrollView
          bottomInset={isContentAtBottom ? insets.bottom : 0}
          hasFooter={Boolean(footer)}
          contentStyle={[styles.content, contentStyle]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      <View
        style={{ paddingTop: toastHeight, paddingBottom: isContentAtBottom ? 0 : insets.bottom }}
      >
        {footer ? (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.page },
  body: { flex: 1 },
  content: { padding: SPACING.md, gap: SPACING.ms },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.ms,
    paddingHorizontal: SPACING.md,
  },
}));

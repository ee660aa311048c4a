import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Scrolls a descendant of the nearest `FormScrollView` to the top. Null outside one. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface FormScrollViewProps {
  /** Added below the content, for a view that reaches the bottom of the screen. */
  bottomInset?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view whose controls work with the keyboard open and whose fields can scroll it. */
export function FormScrollView({
  bottomInset = 0,
  contentStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xl) }),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.filled, { paddingBottom: bottomInset }]}
    >
      <View ref={contentRef} collapsable={false} style={[styles.filled, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filled: { flexGrow: 1 },
});

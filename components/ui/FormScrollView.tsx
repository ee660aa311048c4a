import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { useKeyboardHeight } from './useKeyboardHeight';

/** Room for a field's label above its input and for its error below. */
const FIELD_MARGIN = SPACING.xl;

/** Scrolls a descendant of the nearest `FormScrollView` to the top. Null outside one. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface FormScrollViewProps {
  /** Added below the content, for a view that reaches the bottom of the screen. */
  bottomInset?: number;
  /** Draws a line above a pinned footer while the content overflows behind it. */
  hasFooter?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view whose controls work with the keyboard open and whose fields can scroll it. */
export function FormScrollView({
  bottomInset = 0,
  hasFooter = false,
  contentStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const isKeyboardOpen = useKeyboardHeight() > 0;

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - FIELD_MARGIN) }),
    );
  }, []);

  /** The keyboard shortens the viewport after the input has taken the focus. */
  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isKeyboardOpen || !contentRef.current) return;
    // The callback does not run for an input outside the content, such as one in the footer.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + FIELD_MARGIN - layout.height);
        if (y > scrollOffset.current) scrollRef.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      style={hasFooter && [styles.edge, isOverflowing && styles.visibleEdge]}
      onLayout={(event) => {
        setViewportHeight(event.nativeEvent.layout.height);
        revealFocusedInput(event);
      }}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      contentContainerStyle={[styles.filled, { paddingBottom: bottomInset }]}
    >
      <View ref={contentRef} collapsable={false} style={[styles.filled, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filled: { flexGrow: 1 },
  edge: { borderBottomWidth: 1, borderBottomColor: 'transparent' },
  visibleEdge: { borderBottomColor: colors.line },
}));

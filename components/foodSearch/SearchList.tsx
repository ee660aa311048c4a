import { type ReactElement, type RefObject, useCallback, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, Keyboard, StyleSheet, type View } from 'react-native';

import { ScrollToViewContext } from '@/components/ui/FormScrollView';
import { SPACING } from '@/constants/theme';

/** In screen heights. Every letter replaces the rows, so few are rendered ahead. */
const WINDOW_SIZE = 3;

interface SearchListProps<Item> extends FlatListProps<Item> {
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey?: string;
}

/** A virtualized list whose rows take the first tap while the keyboard is open. */
export function SearchList<Item>({
  scrollResetKey,
  ...listProps
}: SearchListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      listRef.current?.scrollToOffset({ offset: top }),
    );
  }, []);

  return (
    <ScrollToViewContext value={scrollToView}>
      <FlatList
        {...listProps}
        ref={listRef}
        innerViewRef={contentRef as RefObject<View>}
        contentContainerStyle={styles.content}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </ScrollToViewContext>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.md } });

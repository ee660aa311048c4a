import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, Keyboard, StyleSheet } from 'react-native';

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

  return (
    <FlatList
      {...listProps}
      ref={listRef}
      contentContainerStyle={styles.content}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.md } });

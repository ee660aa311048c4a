import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

interface SearchListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey?: unknown;
}

/** A virtualized list whose rows take the first tap while the keyboard is open. */
export function SearchList<Item>({
  scrollResetKey,
  ...listProps
}: SearchListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      // Anchoring a row would hide the better results that the next letter puts above it.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

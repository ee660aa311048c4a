import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { FlatList, type FlatListProps, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { TabFrame, TabHeader, useTabContentStyle } from './TabFrame';

export interface TabListScreenProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  title: string;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  /** Shown between the header and the items. */
  children: ReactNode;
}

/** A `TabScreen` that ends in a virtualized list. */
export function TabListScreen<Item>({
  title,
  onRefresh,
  children,
  ...listProps
}: TabListScreenProps<Item>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = useTabContentStyle();
  const listRef = useRef<FlatList<Item>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useScrollToTop(listRef);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    <TabFrame>
      <FlatList
        {...listProps}
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        // Clipping detaches a search field in the header, which then loses focus on Android.
        removeClippedSubviews={false}
        contentContainerStyle={contentStyle}
        ItemSeparatorComponent={Separator}
        refreshControl={
          <RefreshControl
            enabled={onRefresh !== undefined}
            refreshing={isRefreshing}
            onRefresh={refreshList}
            progressViewOffset={insets.top}
            tintColor={colors.muted}
            colors={[colors.accent.fill]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponent={
          <Column style={styles.header}>
            <TabHeader title={title} />
            {children}
          </Column>
        }
      />
    </TabFrame>
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  separator: { height: SPACING.sm },
});

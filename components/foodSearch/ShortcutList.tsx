import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FoodIcon } from '@/components/nutrition/FoodIcon';
import { QuickEntryButtons } from '@/components/quickAdd/QuickEntryButtons';
import { EmptyState, ListRow, SectionHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { MealSlot } from '@/domain/nutrition/portions';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useFoodLogger } from '@/hooks/useFoodLogger';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { joinDetails } from '@/utils/text';

import { CardRow } from './CardRow';
import { openPortion } from './foodRoutes';
import { QuickLogRow } from './QuickLogRow';
import { SearchList } from './SearchList';
import { type Shortcut, useShortcuts } from './useShortcuts';

interface ShortcutListProps {
  slot: MealSlot;
  onBrowseLowProtein(): void;
}

/** Favorites and recent foods, shown before anything is typed. */
export function ShortcutList({ slot, onBrowseLowProtein }: ShortcutListProps): ReactElement {
  const { t } = useTranslation('search');
  const { formatPortion } = useNutrientFormat();
  const { logPortions } = useFoodLogger();
  const day = useDayStatus(slot);
  const shortcuts = useShortcuts();
  const [hasLargeText, isNarrow] = [useHasLargeText(), useIsNarrowWindow()];

  function renderRow({ food, portion }: Shortcut): ReactElement {
    const amountText = portion ? formatPortion(portion) : t('shortcuts.chooseAmount');
    const rowProps = {
      title: food.name,
      subtitle: joinDetails([food.description, amountText]),
      onPress: () => openPortion(food.id, slot),
    };
    if (!portion)
      return (
        <ListRow
          {...rowProps}
          leading={!hasLargeText && !isNarrow && <FoodIcon foodId={food.id} food={food} />}
          hasChevron
        />
      );

    const label = t('shortcuts.add', { name: food.name, portion: amountText });
    const logButton = { label, onPress: () => logPortions([portion], slot) };
    return (
      <QuickLogRow
        {...rowProps}
        portions={[portion]}
        day={day}
        logButton={logButton}
        hasDivider={false}
      />
    );
  }

  return (
    <SearchList
      data={shortcuts}
      keyExtractor={({ food }) => food.id}
      renderItem={({ item, index }) => (
        <>
          {item.section !== shortcuts[index - 1]?.section && (
            <SectionHeader placement="list" title={t(`shortcuts.${item.section}`)} />
          )}
          <CardRow
            isFirst={item.section !== shortcuts[index - 1]?.section}
            isLast={item.section !== shortcuts[index + 1]?.section}
          >
            {renderRow(item)}
          </CardRow>
        </>
      )}
      ListHeaderComponent={
        <View style={styles.buttons}>
          <QuickEntryButtons slot={slot} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="nutrition-outline"
          title={t('shortcuts.emptyTitle')}
          message={t('shortcuts.emptyMessage')}
          action={{ label: t('shortcuts.browse'), variant: 'tinted', onPress: onBrowseLowProtein }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
});

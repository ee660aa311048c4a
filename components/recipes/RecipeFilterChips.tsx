import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui';
import { MEALS } from '@/constants/nutrients';
import { SPACING } from '@/constants/theme';
import type { Meal } from '@/types/records';

export interface RecipeFilters {
  meal: Meal | null;
  mustFit: boolean;
}

interface RecipeFilterChipsProps {
  filters: RecipeFilters;
  hasLimits: boolean;
  onChange(filters: RecipeFilters): void;
}

export function RecipeFilterChips({
  filters,
  hasLimits,
  onChange,
}: RecipeFilterChipsProps): ReactElement {
  const { t } = useTranslation(['recipes', 'nutrition']);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {hasLimits && (
        <Chip
          icon={filters.mustFit ? 'checkmark-circle' : 'checkmark-circle-outline'}
          label={t('fit.fits')}
          isSelected={filters.mustFit}
          onPress={() => onChange({ ...filters, mustFit: !filters.mustFit })}
        />
      )}
      {MEALS.map((meal) => (
        <Chip
          key={meal}
          label={t(`nutrition:meals.${meal}`)}
          isSelected={filters.meal === meal}
          onPress={() => onChange({ ...filters, meal: filters.meal === meal ? null : meal })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});

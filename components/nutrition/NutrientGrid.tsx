import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Stat } from '@/components/ui';
import { NUTRIENTS } from '@/constants/nutrients';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { getContribution } from '@/domain/nutrition/contribution';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Composition, TargetNutrient } from '@/types/records';
import { clamp } from '@/utils/math';

/** The widths that "Methionine" and "Phenylalanine" need at the default text size. */
const MIN_CELL_WIDTH = 76;
const MIN_CELL_WIDTH_WITH_PHENYLALANINE = 94;
const MAX_COLUMN_COUNT = 4;
/** The screen's gutters and a card's padding, until the grid has been measured. */
const ESTIMATED_MARGIN = 4 * SPACING.md;

interface NutrientGridProps {
  food: Composition;
  grams: number;
  /** A nutrient that the parent shows already. */
  omittedNutrient?: TargetNutrient;
}

/** The eight values of `grams` of `food`, and its formula protein if it has any. */
export function NutrientGrid({ food, grams, omittedNutrient }: NutrientGridProps): ReactElement {
  const { t } = useTranslation('nutrition');
  const styles = useStyles();
  const { formatAmount, formatValue } = useNutrientFormat();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowWidth - ESTIMATED_MARGIN);

  const nutrients: TargetNutrient[] = [...NUTRIENTS];
  if (food.formulaProtein > 0) nutrients.push('formula_protein');
  const minCellWidth =
    omittedNutrient === 'phe' ? MIN_CELL_WIDTH : MIN_CELL_WIDTH_WITH_PHENYLALANINE;
  const fittingColumnCount = Math.floor(gridWidth / (minCellWidth * fontScale));
  const columnCount = clamp(fittingColumnCount, 1, MAX_COLUMN_COUNT);

  return (
    <View style={styles.grid} onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}>
      {nutrients
        .filter((nutrient) => nutrient !== omittedNutrient)
        .map((nutrient) => {
          const amount = getContribution(food, grams, nutrient);
          return (
            <Stat
              key={nutrient}
              variant="bodyStrong"
              label={t(`nutrients.${nutrient}`)}
              value={(nutrient === 'kcal' ? formatValue : formatAmount)(nutrient, amount)}
              style={{ width: `${Math.floor(100 / columnCount)}%` }}
            />
          );
        })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.ms,
    paddingVertical: SPACING.ms,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accent.tint,
  },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { getUsualServing, isRealisticAmount } from '@/domain/foodLibrary/usualServing';
import type { Allowance } from '@/domain/nutrition/allowance';
import { getContribution, type IntakeNutrient } from '@/domain/nutrition/contribution';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Food } from '@/types/food';
import type { TargetNutrient } from '@/types/records';
import { toNonBreaking } from '@/utils/text';

interface ServingLineProps {
  food: Food;
  nutrient: TargetNutrient;
  /** What the target for `nutrient` counts. */
  countedNutrient: IntakeNutrient;
  allowance?: Allowance;
}

/** "1 medium · 11 mg · up to 204 g". */
export function ServingLine({
  food,
  nutrient,
  countedNutrient,
  allowance,
}: ServingLineProps): ReactElement | null {
  const { t } = useTranslation('search');
  const { formatAmount, formatGrams } = useNutrientFormat();
  const serving = getUsualServing(food);
  const amount = serving && getContribution(food, serving.grams, countedNutrient);

  function formatAllowance(): string {
    if (allowance?.kind !== 'grams' || !isRealisticAmount(allowance.grams, serving)) return '';
    if (allowance.grams === 0) return t('results.noRoom');
    const quantity = food.isWeightNominal
      ? t('results.milliliters', { count: allowance.grams })
      : formatGrams(allowance.grams);
    return t(allowance.isEstimated ? 'results.upToEstimated' : 'results.upTo', { quantity });
  }

  const allowanceText = toNonBreaking(formatAllowance());
  if (!serving && allowanceText === '') return null;
  return (
    <Text variant="caption" color="muted" style={styles.line}>
      {serving?.label.replace(/\s*\(.*$/, '')}
      {amount && !amount.hasUnknown && (
        <>
          {' · '}
          <Text variant="captionStrong" color="muted">
            {toNonBreaking(formatAmount(nutrient, amount))}
          </Text>
        </>
      )}
      {serving && allowanceText !== '' && ' · '}
      {allowanceText}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1 } });

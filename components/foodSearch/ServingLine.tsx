import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { getUsualServing, isRealisticAmount } from '@/domain/foodLibrary/usualServing';
import type { Allowance } from '@/domain/nutrition/allowance';
import { getContribution, type IntakeNutrient } from '@/domain/nutrition/contribution';
import { createExchangeServing } from '@/domain/nutrition/exchangeWeight';
import {
  getFittingQuantity,
  getMeasureSymbol,
  listMeasureUnits,
} from '@/domain/nutrition/portionUnits';
import { useExchangeSize } from '@/hooks/useExchangeSize';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { usePreferences } from '@/hooks/usePreferences';
import type { Food } from '@/types/food';
import type { TargetNutrient } from '@/types/records';
import { joinDetails, toNonBreaking } from '@/utils/text';

interface ServingLineProps {
  food: Food;
  nutrient: TargetNutrient;
  /** What the target for `nutrient` counts. */
  countedNutrient: IntakeNutrient;
  allowance?: Allowance;
}

/** "1 medium · 11 mg · 1 exchange = 21 g · up to 204 g". */
export function ServingLine({
  food,
  nutrient,
  countedNutrient,
  allowance,
}: ServingLineProps): ReactElement | null {
  const { t } = useTranslation(['search', 'nutrition']);
  const { formatAmount, formatExchangeWeight } = useNutrientFormat();
  const { formatNumber } = useFormat();
  const { weightUnit } = usePreferences();
  const exchangeSize = useExchangeSize(nutrient);
  const exchange = exchangeSize && createExchangeServing(food, countedNutrient, exchangeSize);
  const serving = getUsualServing(food);
  const amount = serving && getContribution(food, serving.grams, countedNutrient);

  function formatAllowance(): string {
    if (allowance?.kind !== 'grams' || !isRealisticAmount(allowance.grams, serving)) return '';
    const unit = listMeasureUnits(food)[weightUnit === 'oz' ? 1 : 0];
    const symbol = unit === undefined ? undefined : getMeasureSymbol(unit);
    if (unit === undefined || symbol === undefined) return '';
    const count = getFittingQuantity(allowance.grams, unit);
    if (count === 0) return t('results.noRoom');
    const quantity = `${formatNumber(count)} ${t(`nutrition:portionUnits.${symbol}`)}`;
    return t(allowance.isEstimated ? 'results.upToEstimated' : 'results.upTo', { quantity });
  }

  const allowanceText = toNonBreaking(formatAllowance());
  const notes = joinDetails([
    exchange ? toNonBreaking(formatExchangeWeight(exchange, food)) : '',
    allowanceText,
  ]);
  if (!serving && notes === '') return null;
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
      {serving && notes !== '' && ' · '}
      {notes}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1 } });

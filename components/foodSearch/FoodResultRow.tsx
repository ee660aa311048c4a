import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/nutrition/AmountText';
import { FoodBadges } from '@/components/nutrition/FoodBadges';
import { Badge, Column, ListRow, Row, Text } from '@/components/ui';
import { getAllowance } from '@/domain/nutrition/allowance';
import { getContribution } from '@/domain/nutrition/contribution';
import { needsAspartameWarning } from '@/domain/nutrition/dayStatus';
import { createSnapshot } from '@/domain/nutrition/portions';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import type { Food } from '@/types/food';
import { joinDetails, toNonBreaking } from '@/utils/text';

export interface FoodResultRowProps {
  food: Food;
  /** The day whose limits give "Up to N g". Without it, that line is left out. */
  date?: LocalDate;
  onSelect(food: Food): void;
  /** Marks a custom food as the user's own, where library foods are listed beside it. */
  showsSource?: boolean;
  action?: ReactNode;
}

export const FoodResultRow = memo(function FoodResultRow({
  food,
  date,
  onSelect,
  showsSource = true,
  action,
}: FoodResultRowProps): ReactElement {
  const { t } = useTranslation(['search', 'nutrition']);
  const { formatAllowance, formatAmount } = useNutrientFormat();
  const today = useToday();
  const { primaryNutrient, statuses, targets } = useDayStatus(date ?? today);
  const isCounted = useFoodLookup().isCounted(food.id);

  const amount = getContribution(food, 100, primaryNutrient);
  const allowance =
    date && formatAllowance(getAllowance(food, statuses, isCounted), date === today);
  const source = showsSource && food.source === 'custom' ? toNonBreaking(t('results.myFood')) : '';
  const description = joinDetails([food.description, source]);
  const secondaryAmount =
    primaryNutrient === 'protein'
      ? formatAmount('kcal', getContribution(food, 100, 'kcal'))
      : t('results.protein', {
          amount: formatAmount('protein', getContribution(food, 100, 'protein')),
        });

  return (
    <ListRow
      title={
        <>
          {food.name}
          {description ? <Text color="muted"> {description}</Text> : null}
        </>
      }
      subtitle={
        <Row gap="xs" canWrap>
          {allowance ? (
            <Text variant="caption" color="muted">
              {allowance}
            </Text>
          ) : null}
          <FoodBadges snapshot={createSnapshot(food, isCounted)} isEstimated={amount.isEstimated} />
          {needsAspartameWarning(food, targets) && (
            <Badge tone="danger" label={t('nutrition:labels.aspartame')} />
          )}
          {food.isRetired && <Badge label={t('results.retired')} />}
        </Row>
      }
      trailing={
        <Column gap="none" align="flex-end">
          <AmountText nutrient={primaryNutrient} amount={amount} />
          <Text variant="caption" color="muted">
            {secondaryAmount}
          </Text>
        </Column>
      }
      action={action}
      hasDivider
      onPress={() => onSelect(food)}
    />
  );
});

import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/nutrition/AmountText';
import { FoodBadges } from '@/components/nutrition/FoodBadges';
import { FoodIcon } from '@/components/nutrition/FoodIcon';
import { Badge, Column, ListRow, Row, Text } from '@/components/ui';
import { getAllowance } from '@/domain/nutrition/allowance';
import { getContribution, getCountedNutrient } from '@/domain/nutrition/contribution';
import { needsAspartameWarning } from '@/domain/nutrition/dayStatus';
import { createSnapshot, type MealSlot } from '@/domain/nutrition/portions';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useToday } from '@/hooks/useToday';
import type { Food } from '@/types/food';
import { joinDetails, toNonBreaking } from '@/utils/text';

import { ServingLine } from './ServingLine';

export interface FoodResultRowProps {
  food: Food;
  /** Its day's limits give "up to N g". Without it, that part is left out. */
  slot?: MealSlot;
  onSelect(food: Food): void;
  /** Marks a custom food as the user's own, where library foods are listed beside it. */
  showsSource?: boolean;
  /** A last line, such as where a product's values come from. */
  note?: string;
  action?: ReactNode;
}

export const FoodResultRow = memo(function FoodResultRow({
  food: listedFood,
  slot,
  onSelect,
  showsSource = true,
  note,
  action,
}: FoodResultRowProps): ReactElement {
  const { t } = useTranslation(['search', 'nutrition']);
  const { formatAmount } = useNutrientFormat();
  const today = useToday();
  const { primaryNutrient, primaryStatus, statuses, targets } = useDayStatus(
    slot ?? { localDate: today },
  );
  const lookup = useFoodLookup();
  const [hasLargeText, isNarrow] = [useHasLargeText(), useIsNarrowWindow()];
  const food = lookup.getFood(listedFood.id) ?? listedFood;
  const isCounted = lookup.isCounted(food.id);

  const countedNutrient = getCountedNutrient(primaryNutrient, primaryStatus?.target);
  const source = showsSource && food.source === 'custom' ? toNonBreaking(t('results.myFood')) : '';
  const description = joinDetails([food.description, source]);
  const protein = getContribution(food, 100, 'protein');
  // A formula's own protein is shown, although the limit counts only the natural part.
  const showsProtein = primaryNutrient !== 'protein' || food.formulaProtein > 0;
  const secondaryAmount = showsProtein
    ? t(primaryNutrient === 'protein' ? 'results.totalProtein' : 'results.protein', {
        amount: formatAmount('protein', protein),
      })
    : food.per100g.kcal !== null && formatAmount('kcal', getContribution(food, 100, 'kcal'));

  return (
    <ListRow
      leading={!hasLargeText && !isNarrow && <FoodIcon foodId={food.id} food={food} />}
      title={
        <>
          {food.name}
          {description ? (
            <Text variant="label" weight="medium" color="muted">
              {' '}
              {description}
            </Text>
          ) : null}
        </>
      }
      subtitle={
        <>
          <Row gap="xs" canWrap>
            <ServingLine
              food={food}
              nutrient={primaryNutrient}
              countedNutrient={countedNutrient}
              allowance={slot ? getAllowance(food, statuses, isCounted) : undefined}
            />
            <FoodBadges snapshot={createSnapshot(food, isCounted)} isEstimated={false} />
            {needsAspartameWarning(food, targets) && (
              <Badge tone="danger" label={t('nutrition:labels.aspartame')} />
            )}
            {food.isRetired && <Badge label={t('results.retired')} />}
          </Row>
          {note ? (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          ) : null}
        </>
      }
      trailing={
        <Column gap="none" align="flex-end">
          <AmountText
            nutrient={primaryNutrient}
            amount={getContribution(food, 100, countedNutrient)}
          />
          {[secondaryAmount, food.isWeightNominal && t('results.per100mL')].map(
            (text) =>
              text && (
                <Text key={text} variant="caption" color="muted">
                  {text}
                </Text>
              ),
          )}
        </Column>
      }
      action={action}
      onPress={() => onSelect(food)}
    />
  );
});

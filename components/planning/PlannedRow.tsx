import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText } from '@/components/nutrition/AmountText';
import { FoodIcon } from '@/components/nutrition/FoodIcon';
import { Button, CheckCircle, ListRow, Row, Text } from '@/components/ui';
import type { CountingRule } from '@/domain/nutrition/contribution';
import { getPortionAmount } from '@/domain/nutrition/portionPreview';
import type { PlanOutcome } from '@/domain/planning/plans';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { PlannedEntry, TargetNutrient } from '@/types/records';
import { joinDetails, toNonBreaking } from '@/utils/text';

const FAINT_OPACITY = 0.55;

interface PlannedRowProps {
  plan: PlannedEntry;
  nutrient: TargetNutrient;
  rule?: CountingRule;
  /** Absent before the plan's day. */
  onConfirm?(outcome: PlanOutcome): unknown;
  onEdit?(): void;
}

export function PlannedRow({
  plan: { portion },
  nutrient,
  rule,
  onConfirm,
  onEdit,
}: PlannedRowProps): ReactElement {
  const { t } = useTranslation(['planning', 'nutrition']);
  const { formatAmount, formatPortion } = useNutrientFormat();
  const isNarrow = useIsNarrowWindow();
  const hasIcon = !useHasLargeText() && !(isNarrow && onConfirm);
  const { name, isCounted } = portion.snapshot;
  const amount = getPortionAmount(portion, nutrient, rule);

  return (
    <ListRow
      hasDivider
      leading={
        hasIcon && (
          <View style={{ opacity: FAINT_OPACITY }}>
            <FoodIcon foodId={portion.foodId} food={portion.snapshot} />
          </View>
        )
      }
      title={<Text weight="semibold">{name}</Text>}
      subtitle={joinDetails([
        onConfirm ? formatPortion(portion) : t('planned', { portion: formatPortion(portion) }),
        onConfirm && toNonBreaking(formatAmount(nutrient, amount)),
        !isCounted && t('nutrition:labels.uncounted'),
      ])}
      trailing={!onConfirm && <AmountText nutrient={nutrient} amount={amount} color="muted" />}
      action={
        onConfirm && (
          <Row gap="none">
            {(['none', 'half'] as const).map((outcome) => (
              <Button
                key={outcome}
                variant="text"
                size="small"
                tone="neutral"
                label={t(`outcomes.${outcome}`)}
                aria-label={t(`confirm.${outcome}`, { name })}
                onPress={() => onConfirm(outcome)}
              />
            ))}
            <CheckCircle label={t('confirm.all', { name })} onPress={() => onConfirm('all')} />
          </Row>
        )
      }
      onPress={onEdit}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getAllowance } from '@/domain/nutrition/allowance';
import { previewPortion } from '@/domain/nutrition/portionPreview';
import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import type { LoggedDay } from '@/hooks/useDayStatus';
import { useExcessFormat } from '@/hooks/useLimitWarning';
import type { LocalDate } from '@/types/dates';
import type { Portion } from '@/types/records';

import { AmountField } from './AmountField';
import { AmountShortcuts } from './AmountShortcuts';
import { DayEffect } from './DayEffect';
import type { AmountForm } from './useAmountForm';

interface AmountCardProps {
  amountForm: AmountForm;
  food: Pick<Portion, 'foodId' | 'snapshot'>;
  day: LoggedDay;
  date: LocalDate;
  autoFocus: boolean;
}

/** The amount, what it holds, and what it does to the day. It fits above the keypad. */
export function AmountCard({ date, ...fieldProps }: AmountCardProps): ReactElement {
  const { t } = useTranslation(['food', 'recipes']);
  const formatExcesses = useExcessFormat();
  const { amountForm, food, day } = fieldProps;
  const { snapshot } = food;
  const { eatenAmount } = amountForm;
  const preview = eatenAmount && previewPortion({ ...food, ...eatenAmount }, day);
  const passedLimits = preview?.passedLimits ?? [];
  const status = day.primaryStatus;

  return (
    <>
      <Card aria-label={t('preview.title')} contentStyle={{ gap: SPACING.ms }}>
        <AmountField {...fieldProps} />
        {status && <DayEffect before={status} after={preview?.statusAfter ?? status} date={date} />}
        <AmountShortcuts
          amountForm={amountForm}
          snapshot={snapshot}
          allowance={getAllowance(snapshot, day.statuses, snapshot.isCounted)}
        />
        {isRecipeFoodId(food.foodId) && (
          <Text variant="caption" color="muted">
            {t('recipes:entry.servingsOnly')}
          </Text>
        )}
      </Card>
      {passedLimits.length > 0 && (
        <Banner
          tone="danger"
          message={t('preview.over', {
            count: passedLimits.length,
            excesses: formatExcesses(passedLimits),
          })}
        />
      )}
    </>
  );
}

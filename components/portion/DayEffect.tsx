import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStatusStyle } from '@/components/nutrition/bandStyles';
import { Column, ProgressBar, Row, Text } from '@/components/ui';
import { isUndetermined, type TargetStatus } from '@/domain/nutrition/targetStatus';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';

interface DayEffectProps {
  before: TargetStatus;
  after: TargetStatus;
  date: LocalDate;
}

/** The day's main target without and with a portion. */
export function DayEffect({ before, after, date }: DayEffectProps): ReactElement {
  const { t } = useTranslation('food');
  const formatDate = useDateFormat();
  const { formatAmount, formatValue, formatRemaining } = useNutrientFormat();
  const today = useToday();
  const { nutrient, dailyLimit } = after.target;
  const { tone } = getStatusStyle(after);
  const remaining = formatRemaining(after);

  return (
    <Column gap="xs">
      <ProgressBar
        tone={tone}
        fraction={before.fraction}
        addedFraction={after.fraction - before.fraction}
      />
      <Row justify="space-between" canWrap style={{ rowGap: 0 }}>
        <Text variant="caption" color="muted">
          {t(date === today ? 'preview.totalToday' : 'preview.totalOnDate', {
            total: formatValue(nutrient, after.consumed),
            target: formatAmount(nutrient, dailyLimit),
            date: formatDate(date, 'weekdayShort'),
          })}
        </Text>
        <Text variant="label" weight="bold" color={tone}>
          {isUndetermined(after) ? t('preview.incomplete') : t('preview.afterThis', { remaining })}
        </Text>
      </Row>
    </Column>
  );
}

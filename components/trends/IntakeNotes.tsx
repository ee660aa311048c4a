import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';

interface IntakeNotesProps {
  trend: IntakeTrend;
  /** Sentences to add at the end. */
  otherNotes?: readonly (string | false | null)[];
}

/** Says which days the average leaves out, and gives that of the sick days. */
export function IntakeNotes({ trend, otherNotes = [] }: IntakeNotesProps): ReactElement | null {
  const { t } = useTranslation('trends');
  const { formatAmount } = useNutrientFormat();
  const { nutrient, summary, points, latestTarget } = trend;
  const { sickAverage, sickDayCount, formulaOnlyDayCount } = summary;
  const isMixed = points.some((point) => point.amount !== point.comparableAmount);
  const sentences = [
    sickAverage &&
      t('notes.sickAverage', { count: sickDayCount, amount: formatAmount(nutrient, sickAverage) }),
    formulaOnlyDayCount > 0 && t('notes.formulaOnly', { count: formulaOnlyDayCount }),
    isMixed && t(latestTarget?.includesFormula ? 'notes.withFormula' : 'notes.withoutFormula'),
    ...otherNotes,
  ].filter(Boolean);
  if (sentences.length === 0) return null;

  return (
    <Text variant="caption" color="muted">
      {sentences.join(' ')}
    </Text>
  );
}

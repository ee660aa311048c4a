import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChecklist } from '@/components/medications/useChecklist';
import { Badge, Icon } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { LocalDate } from '@/types/dates';

interface MedicationActionIconProps {
  date: LocalDate;
  size: number;
}

/** Shows the count of doses to give now in place of the icon, for when a reminder was missed. */
export function MedicationActionIcon({ date, size }: MedicationActionIconProps): ReactElement {
  const { t } = useTranslation('today');
  const { slots } = useChecklist(date, useNow());
  const dueSlots = slots.filter(({ state }) => state === 'due' || state === 'overdue');
  if (dueSlots.length === 0) return <Icon name="medical-outline" size={size} color="accent" />;
  return (
    <Badge
      tone={dueSlots.some(({ state }) => state === 'overdue') ? 'warning' : 'accent'}
      label={t('actions.dueDoses', { count: dueSlots.length })}
      style={{ minHeight: size }}
    />
  );
}

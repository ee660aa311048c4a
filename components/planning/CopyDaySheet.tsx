import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayName } from '@/components/today/useDayName';
import { Card, EmptyState, ListRow, Sheet, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createPlannedEntry, listCopyableDays, type MealPortion } from '@/domain/planning/plans';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useDateFormat } from '@/hooks/useDateFormat';
import { usePendingPlans } from '@/hooks/usePendingPlans';
import { useRecordsInRange } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import { addDays, toInstant } from '@/utils/dates';

const SOURCE_DAY_COUNT = 14;

interface CopyDaySheetProps {
  /** The day to plan. */
  date: LocalDate;
  onClose(): void;
}

export function CopyDaySheet({ date, onClose }: CopyDaySheetProps): ReactElement {
  const { t } = useTranslation(['planning', 'food']);
  const { getTime } = useServices();
  const formatDate = useDateFormat();
  const getDayName = useDayName();
  const { saveRecords } = useRecordWriter();
  const toast = useToast();
  const today = useToday();
  const days = listCopyableDays(
    useRecordsInRange('food_log', addDays(today, -SOURCE_DAY_COUNT), today),
    usePendingPlans(today, addDays(date, -1)),
  );
  const { refreshPortion } = useFoodLookup(
    days.flatMap(({ entries }) => entries.map(({ portion }) => portion)),
  );

  async function copyDay(entries: readonly MealPortion[]): Promise<void> {
    const now = getTime();
    const saved = await saveRecords(
      entries.map(({ portion, meal }, index) => ({
        entity: 'planned_entry',
        data: createPlannedEntry(
          refreshPortion(portion),
          { meal, localDate: date },
          toInstant(now + index),
        ),
      })),
    );
    if (!saved) return;
    onClose();
    const name = t('food:foodCount', { count: entries.length });
    toast.showSuccess(t('toast.copied', { name }), { onUndo: saved.undo });
  }

  return (
    <Sheet
      title={t('copyDay.title')}
      subtitle={t('copyDay.subtitle', { date: formatDate(date, 'long') })}
      onClose={onClose}
    >
      {days.length === 0 ? (
        <EmptyState
          icon="copy-outline"
          title={t('copyDay.emptyTitle')}
          message={t('copyDay.emptyMessage')}
        />
      ) : (
        <Card isFlush>
          {days.map((day, index) => (
            <ListRow
              key={day.date}
              title={getDayName(day.date, 'long')}
              subtitle={
                <Text variant="caption" color="muted" numberOfLines={2}>
                  {day.entries.map(({ portion }) => portion.snapshot.name).join(', ')}
                </Text>
              }
              hasDivider={index > 0}
              hasChevron
              onPress={() => copyDay(day.entries)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, IconButton, ListRow, SectionHeader } from '@/components/ui';
import { NEW_CHANGE } from '@/domain/medications/timingForm';
import type { Resolved } from '@/domain/medications/types';
import { useFormat } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/utils/text';

import type { CourseEntity, CourseRevision, CourseView } from './courseView';
import { useMedicationFormat } from './useMedicationFormat';

interface PlannedChangesCardProps<E extends CourseEntity> {
  view: CourseView<E>;
  planned: readonly Resolved<CourseRevision<E>>[];
}

/** The steps of a taper. Each can be edited or cancelled without the others. */
export function PlannedChangesCard<E extends CourseEntity>({
  view,
  planned,
}: PlannedChangesCardProps<E>): ReactElement | null {
  const { t } = useTranslation('medications');
  const { formatTerms, formatDay } = useMedicationFormat();
  const { formatDate } = useFormat();
  const { deleteRecord } = useRecordWriter();
  const canWrite = usePermissions().canWrite(view.entity);
  const today = useToday();
  const toast = useToast();
  if (!canWrite && planned.length === 0) return null;

  async function cancelChange(id: string): Promise<void> {
    const saved = await deleteRecord(view.entity, id);
    if (saved) toast.showInfo(t('toast.changeCancelled'), { onUndo: saved.undo });
  }

  return (
    <Card isFlush>
      {planned.length > 0 && <SectionHeader title={t('detail.plannedChanges')} placement="list" />}
      {planned.map((change) => {
        const day = formatDay(change.effectiveFrom, today);
        return (
          <ListRow
            key={change.id}
            title={t('phase.changes', { day })}
            subtitle={joinDetails([
              formatTerms(view.formatAmount(change), change.schedule),
              change.endDate && t('conflict.until', { date: formatDate(change.endDate) }),
              !change.isActive && t('detail.inactiveChange'),
            ])}
            leading={<Icon name="calendar-outline" size={24} color="info" />}
            hasDivider
            onPress={canWrite ? () => view.openForm(change.id) : undefined}
            action={
              canWrite && (
                <IconButton
                  icon="trash-outline"
                  label={t('detail.cancelChange', { day })}
                  onPress={() => cancelChange(change.id)}
                />
              )
            }
          />
        );
      })}
      {canWrite && (
        <ListRow
          title={t(planned.length > 0 ? 'detail.planNextChange' : 'detail.planChange')}
          titleColor="accent"
          leading={<Icon name="add" size={24} color="accent" />}
          hasDivider={planned.length > 0}
          onPress={() => view.openForm(NEW_CHANGE)}
        />
      )}
    </Card>
  );
}

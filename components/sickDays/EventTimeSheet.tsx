import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { Button, DateField, FormSheet, TimeField } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { checkBeforeBirth } from '@/domain/plausibility/rules';
import { createEventTimeSchema } from '@/domain/sickDays/events';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { SickDayEvent } from '@/types/records';

interface EventTimeSheetProps {
  title: string;
  event: SickDayEvent;
  onClose(): void;
}

export function EventTimeSheet({ title, event, onClose }: EventTimeSheetProps): ReactElement {
  const { t } = useTranslation(['sickDays', 'wellbeing', 'common']);
  const { getTime } = useServices();
  const { birthDate } = useActiveProfile();
  const today = useToday();
  const toast = useToast();
  const { saveRecord } = useRecordWriter();
  const deleteEvent = useDeleteWithUndo('sick_day_event', t('history.deleted'));
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { localDate: event.localDate, localTime: event.localTime },
    resolver: zodResolver(createEventTimeSchema(event, useRecords('sick_day_event'), getTime)),
  });

  const submitForm = handleSubmit(async (time) => {
    if (!(await confirmPlausible([checkBeforeBirth(time.localDate, birthDate)]))) return;
    const saved = await saveRecord('sick_day_event', { ...event, ...time }, { base: event });
    if (!saved) return;
    onClose();
    toast.showSuccess(t('history.saved'), { onUndo: saved.undo });
  });

  return (
    <>
      <FormSheet
        title={title}
        formState={formState}
        submitLabel={t('common:save')}
        onSubmit={submitForm}
        onClose={onClose}
      >
        <DateField
          control={control}
          name="localDate"
          label={t('wellbeing:entry.date')}
          maximumDate={today}
        />
        <TimeField
          control={control}
          name="localTime"
          label={t('wellbeing:entry.time')}
          hint={t('history.timeHint')}
        />
        <Button
          variant="text"
          tone="danger"
          icon="trash-outline"
          label={t('history.delete')}
          onPress={async () => (await deleteEvent(event)) && onClose()}
        />
      </FormSheet>
      {plausibilityDialog}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReminderPermission } from '@/components/reminders/useReminderPermission';
import {
  Button,
  ChipGroup,
  Column,
  DateField,
  FormSheet,
  NumberField,
  TimeField,
} from '@/components/ui';
import {
  createSampleScheduleSchema,
  type SampleScheduleData,
  type SampleScheduleValues,
} from '@/domain/labs/sampleSchedule';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { SampleSchedule } from '@/types/records';
import { API_LIMITS } from '@/types/apiLimits';
import { DAYS_SYNTAX } from '@/utils/parseNumber';

const INTERVAL_SHORTCUTS = ['7', '14', '28'] as const;
const DEFAULT_TIME = '07:00';

interface SampleScheduleSheetProps {
  /** As it was when the sheet opened. */
  schedule?: SampleSchedule;
  onClose(): void;
}

/** No interval is preselected: how often to test is the clinic's decision. */
export function SampleScheduleSheet({ schedule, onClose }: SampleScheduleSheetProps): ReactElement {
  const { t } = useTranslation('labs');
  const { decimalSeparator, formatInput } = useFormat();
  const today = useToday();
  const { saveRecord } = useRecordWriter();
  const deleteSchedule = useDeleteWithUndo('sample_schedule', t('schedule.deleted'));
  const { requestPermission } = useReminderPermission();
  const toast = useToast();
  const form = useForm<SampleScheduleValues, unknown, SampleScheduleData>({
    resolver: zodResolver(createSampleScheduleSchema(decimalSeparator)),
    defaultValues: {
      startDate: schedule?.startDate ?? today,
      intervalDays: formatInput(schedule?.intervalDays ?? null),
      time: schedule?.time ?? DEFAULT_TIME,
    },
  });
  const { control } = form;
  const { field: intervalField } = useController({ control, name: 'intervalDays' });

  const submitForm = form.handleSubmit(async (data) => {
    const saved = await saveRecord('sample_schedule', data, { base: schedule ?? null });
    if (!saved) return;
    onClose();
    toast.showSuccess(t('schedule.saved'), { onUndo: saved.undo });
    await requestPermission();
  });

  return (
    <FormSheet
      title={t('schedule.title')}
      subtitle={t('schedule.subtitle')}
      formState={form.formState}
      submitLabel={t('schedule.save')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Column gap="xs">
        <NumberField
          control={control}
          name="intervalDays"
          syntax={DAYS_SYNTAX}
          keyboardType="number-pad"
          label={t('schedule.intervalDays')}
          errorValues={{ max: API_LIMITS.maxIntervalDays }}
        />
        <ChipGroup
          label={t('schedule.shortcuts')}
          options={INTERVAL_SHORTCUTS.map((value) => ({
            value,
            label: t(`schedule.shortcutLabels.${value}`),
          }))}
          value={intervalField.value}
          onChange={intervalField.onChange}
        />
      </Column>
      <DateField control={control} name="startDate" label={t('schedule.startDate')} />
      <TimeField control={control} name="time" label={t('schedule.time')} />
      {schedule && (
        <Button
          variant="text"
          tone="danger"
          label={t('schedule.delete')}
          onPress={async () => (await deleteSchedule(schedule)) && onClose()}
        />
      )}
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DateField, FormSheet, Text, TimeField } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import {
  createEntryTimeSchema,
  type EntryTime,
  type SlotTime,
} from '@/domain/nutrition/entryTimeForm';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { usePermissions } from '@/hooks/usePermissions';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import { toLocalTime } from '@/utils/dates';

import { DetailRow } from './DetailRow';

interface EntryTimeRowProps {
  value: SlotTime;
  /** A plan has a date and no time. A date after today is always a plan. */
  isPlanned?: boolean;
  maximumDate: LocalDate;
  onChange(value: SlotTime): void;
}

function EntryTimeSheet({
  value,
  isPlanned,
  maximumDate,
  onChange,
  onClose,
}: EntryTimeRowProps & { value: EntryTime; onClose(): void }): ReactElement {
  const { t } = useTranslation(['food', 'common']);
  const { getTime } = useServices();
  const today = useToday();
  const { can } = usePermissions();
  const { control, handleSubmit, formState } = useForm<EntryTime>({
    resolver: zodResolver(createEntryTimeSchema(value, getTime)),
    defaultValues: value,
  });
  const date = useWatch({ control, name: 'localDate' });
  const hasTime = date < today || (date === today && !isPlanned);

  return (
    <FormSheet
      title={t('time.title')}
      formState={formState}
      submitLabel={t('common:done')}
      onSubmit={handleSubmit((time) => {
        onChange(hasTime ? time : { localDate: time.localDate });
        onClose();
      })}
      onClose={onClose}
    >
      {hasTime && <TimeField control={control} name="localTime" label={t('time.label')} />}
      <DateField
        control={control}
        name="localDate"
        label={t('date')}
        minimumDate={can('view_history') ? undefined : today}
        maximumDate={maximumDate}
      />
    </FormSheet>
  );
}

/** When the entry was eaten. Until a time is chosen, an entry for today follows the clock. */
export function EntryTimeRow(props: EntryTimeRowProps): ReactElement {
  const { t } = useTranslation(['food', 'common']);
  const { formatTime } = useFormat();
  const formatDate = useDateFormat();
  const today = useToday();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const isNow = props.value.localDate === today && !props.isPlanned;
  const { localDate, localTime = isNow ? toLocalTime(now) : null } = props.value;
  const day = localDate === today ? t('common:today') : formatDate(localDate, 'weekdayShort');
  const text = localTime ? t('time.dayAndTime', { day, time: formatTime(localTime) }) : day;

  return (
    <>
      <DetailRow
        icon="time-outline"
        trailingIcon="chevron-forward"
        label={t('common:field.labelWithValue', { label: t('time.title'), value: text })}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Text>{text}</Text>
      </DetailRow>
      {isOpen && (
        <EntryTimeSheet
          {...props}
          value={{ localDate, localTime }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

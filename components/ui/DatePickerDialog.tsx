import type { ReactElement } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocalDate } from '@/types/dates';
import { toLocalDate, toWallClockDate } from '@/utils/dates';

interface DatePickerDialogProps {
  title: string;
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange(value: LocalDate): void;
  /** Called after a choice and after a cancellation. */
  onClose(): void;
}

/** The platform's date picker, in local dates. It is open while it is mounted. */
export function DatePickerDialog({
  title,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerDialogProps): ReactElement {
  const { DatePicker } = useServices();
  return (
    <DatePicker
      mode="date"
      title={title}
      value={toWallClockDate(value)}
      minimumDate={minimumDate ? toWallClockDate(minimumDate, '00:00') : undefined}
      maximumDate={maximumDate ? toWallClockDate(maximumDate, '23:59') : undefined}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onChange(toLocalDate(date));
      }}
    />
  );
}

import type { ReactElement } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocalDate } from '@/types/dates';
import { toLocalDate, toWallClockDate } from '@/utils/dates';

/** Android's range. iOS has none, and the server refuses a record dated centuries away. */
const EARLIEST_DATE: LocalDate = '1900-01-01';
const LATEST_DATE: LocalDate = '2100-12-31';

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
  minimumDate = EARLIEST_DATE,
  maximumDate = LATEST_DATE,
  onChange,
  onClose,
}: DatePickerDialogProps): ReactElement {
  const { DatePicker } = useServices();
  return (
    <DatePicker
      mode="date"
      title={title}
      value={toWallClockDate(value)}
      minimumDate={toWallClockDate(minimumDate, '00:00')}
      maximumDate={toWallClockDate(maximumDate, '23:59')}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onChange(toLocalDate(date));
      }}
    />
  );
}

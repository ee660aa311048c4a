import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import type { DateBarProps } from '@/components/ui/DateBar';
import { DatePickerDialog } from '@/components/ui/DatePickerDialog';
import { useDateFormat } from '@/hooks/useDateFormat';

export function CalendarButton({ date, lastDate, onChange }: DateBarProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <IconButton
        icon="calendar-outline"
        iconSize={20}
        label={t('dateBar.choose', { date: formatDate(date, 'long') })}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePickerDialog
          title={t('dateBar.title')}
          value={date}
          maximumDate={lastDate}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import type { DatePickerProps } from '@/types/services';

const TEXT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Takes the date or time as text, for the browser and the screen tests. */
export function TypedDatePicker(props: DatePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const initialValue = dayjs(value);
  const [text, setText] = useState(initialValue.format(TEXT_FORMATS[mode]));
  const typedValue = dayjs(
    mode === 'date'
      ? `${text}T${initialValue.format(TEXT_FORMATS.time)}`
      : `${initialValue.format(TEXT_FORMATS.date)}T${text}`,
  );
  const isSelectable =
    typedValue.format(TEXT_FORMATS[mode]) === text &&
    !(minimumDate && typedValue.isBefore(minimumDate, 'day')) &&
    !(maximumDate && typedValue.isAfter(maximumDate, 'day'));

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="OK"
          isDisabled={!isSelectable}
          onPress={() => onConfirm(typedValue.toDate())}
        />
      }
    >
      <Input aria-label={TEXT_FORMATS[mode]} variant="figure" value={text} onChangeText={setText} />
    </Sheet>
  );
}

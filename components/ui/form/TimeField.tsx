import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import type { LocalTime } from '@/types/dates';
import { toLocalTime, toWallClockDate } from '@/utils/dates';

import {
  type FieldFocusProps,
  type FieldFrameProps,
  type FormFieldProps,
  useFormField,
} from './Field';
import { PickerBox } from './PickerBox';

/** A date without a daylight-saving change, so that every time of day can be picked. */
const PICKER_DATE = '2024-01-10';

interface TimeBoxProps extends FieldFrameProps, FieldFocusProps {
  value: LocalTime | null;
  error?: string;
  onChange(value: LocalTime): void;
  onClear?(): void;
}

/** A labelled time of day that is not bound to a form. */
export function TimeBox({ value, onChange, ...boxProps }: TimeBoxProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker, getTime } = useServices();
  const { formatTime } = useFormat();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <PickerBox
        {...boxProps}
        icon="time-outline"
        text={value ? formatTime(value) : null}
        placeholder={t('field.chooseTime')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          mode="time"
          title={boxProps.label}
          value={toWallClockDate(PICKER_DATE, value || toLocalTime(getTime()))}
          onCancel={() => setIsPicking(false)}
          onConfirm={(time) => {
            setIsPicking(false);
            onChange(toLocalTime(time));
          }}
        />
      )}
    </>
  );
}

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  ...boxProps
}: FormFieldProps<Values, Output> & Pick<TimeBoxProps, 'onClear'>): ReactElement {
  const { field, error } = useFormField({ control, name, errorValues });
  return (
    <TimeBox
      {...boxProps}
      value={field.value}
      error={error}
      focusRef={field.ref}
      onChange={field.onChange}
    />
  );
}

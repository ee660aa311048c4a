import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import type { LocalDate } from '@/types/dates';
import { toLocalDate } from '@/utils/dates';

import { DatePickerDialog } from '../DatePickerDialog';
import {
  type FieldDependency,
  type FieldFocusProps,
  type FieldFrameProps,
  type FormFieldProps,
  useFormField,
} from './Field';
import { PickerBox } from './PickerBox';

interface DateBounds {
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

interface DateBoxProps extends FieldFrameProps, FieldFocusProps, DateBounds {
  value: LocalDate | null;
  error?: string;
  onChange(value: LocalDate): void;
  onClear?(): void;
}

/** A labelled date that is not bound to a form. */
function DateBox({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...boxProps
}: DateBoxProps): ReactElement {
  const { t } = useTranslation();
  const { getTime } = useServices();
  const { formatDate } = useFormat();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <PickerBox
        {...boxProps}
        icon="calendar-outline"
        text={value ? formatDate(value, 'medium') : null}
        placeholder={t('field.chooseDate')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePickerDialog
          title={boxProps.label}
          value={value || toLocalDate(getTime())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** `isClearable` adds a button that sets the value to null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  dependentField,
  isClearable = false,
  ...boxProps
}: FormFieldProps<Values, Output> &
  FieldDependency<Values> &
  DateBounds & { isClearable?: boolean }): ReactElement {
  const { field, error } = useFormField({ control, name, errorValues, dependentField });
  return (
    <DateBox
      {...boxProps}
      value={field.value}
      error={error}
      focusRef={field.ref}
      onChange={field.onChange}
      onClear={isClearable ? () => field.onChange(null) : undefined}
    />
  );
}

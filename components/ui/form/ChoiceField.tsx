import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipGroup } from '../ChipGroup';
import type { ChoiceOption, ChoiceValue } from '../choice';
import { OptionList } from '../OptionList';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { Field, type FieldDependency, type FormFieldProps, useFormField } from './Field';

const CONTROLS = { chips: ChipGroup, segments: SegmentedControl, list: OptionList };

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  options,
  variant = 'chips',
  dependentField,
  isClearable = false,
  onSelect,
  ...frameProps
}: FormFieldProps<Values, Output> & {
  options: readonly ChoiceOption<ChoiceValue>[];
  variant?: keyof typeof CONTROLS;
  isLabelHidden?: boolean;
  /** Choosing the selected option again sets the value to null. */
  isClearable?: boolean;
  /** Called with the chosen value, before the form has it. */
  onSelect?(value: ChoiceValue): void;
} & FieldDependency<Values>): ReactElement {
  const { field, error } = useFormField({ control, name, errorValues, dependentField });
  const Control = CONTROLS[variant];
  return (
    <Field {...frameProps} error={error} focusRef={field.ref}>
      <Control
        label={frameProps.label}
        options={options}
        value={field.value}
        onChange={(value) => {
          onSelect?.(value);
          field.onChange(isClearable && value === field.value ? null : value);
        }}
      />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Pick<FormFieldProps<Values, Output>, 'control' | 'name'> &
  Omit<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  const { field } = useFormField({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}

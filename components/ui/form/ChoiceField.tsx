import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipGroup, MultiChipGroup } from '../ChipGroup';
import type { ChoiceOption, ChoiceValue } from '../choice';
import { OptionList } from '../OptionList';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { Field, type FieldDependency, type FormFieldProps, useFormField } from './Field';

const CONTROLS = { chips: ChipGroup, segments: SegmentedControl, list: OptionList };

type ChoiceFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  options: readonly ChoiceOption<ChoiceValue>[];
};

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  options,
  variant = 'chips',
  dependentField,
  ...frameProps
}: ChoiceFieldProps<Values, Output> & {
  variant?: keyof typeof CONTROLS;
} & FieldDependency<Values>): ReactElement {
  const { field, error } = useFormField({ control, name, errorValues, dependentField });
  const Control = CONTROLS[variant];
  return (
    <Field {...frameProps} error={error} focusRef={field.ref}>
      <Control
        label={frameProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function MultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  options,
  ...frameProps
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, error } = useFormField({ control, name, errorValues });
  return (
    <Field {...frameProps} error={error} focusRef={field.ref}>
      <MultiChipGroup
        label={frameProps.label}
        options={options}
        values={field.value}
        onChange={field.onChange}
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

import type { ReactElement } from 'react';

import { Chip, ChipRow } from './Chip';
import type { ChoiceProps, ChoiceValue } from './choice';

export function ChipGroup<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

interface MultiChipGroupProps<Value extends ChoiceValue> extends Pick<
  ChoiceProps<Value>,
  'label' | 'options'
> {
  values: readonly Value[];
  onChange(values: Value[]): void;
}

export function MultiChipGroup<Value extends ChoiceValue>({
  label,
  options,
  values,
  onChange,
}: MultiChipGroupProps<Value>): ReactElement {
  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <ChipRow label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </ChipRow>
  );
}

import type { IconName } from './Icon';

export type ChoiceValue = string | number | boolean;

export interface ChoiceOption<Value extends ChoiceValue> {
  value: Value;
  label: string;
  /** Shown by `OptionList` only. */
  description?: string;
  icon?: IconName;
}

/** The props that every single-choice control shares. */
export interface ChoiceProps<Value extends ChoiceValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { TargetData } from '@/domain/nutrition/targets';
import {
  createTargetFormValues,
  createTargetSchema,
  formatTargetInput,
  type TargetFormUnit,
  type TargetFormValues,
} from '@/domain/profiles/targetForm';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import type { LocalDate } from '@/types/dates';
import type { TargetNutrient } from '@/types/records';

export interface TargetForm {
  form: UseFormReturn<TargetFormValues, unknown, TargetData>;
  unit: TargetFormUnit;
  /** Converts the saved amounts to the other unit. A number that was just typed stays. */
  selectExchangeSize(exchangeSize: number | null): void;
}

/** Until the user picks a date, the form follows `defaultDate`, past midnight too. */
export function useTargetForm(
  nutrient: TargetNutrient,
  openedTarget: TargetData | undefined,
  defaultDate: LocalDate,
): TargetForm {
  const { decimalSeparator } = useFormat();
  const [exchangeSize, setExchangeSize] = useState<number | null>(null);
  const unit = { nutrient, exchangeSize, decimalSeparator };
  const form = useForm({
    resolver: zodResolver(createTargetSchema(unit)),
    defaultValues: createTargetFormValues(openedTarget, unit, useActiveProfile(), defaultDate),
  });
  const { resetField } = form;
  const { dirtyFields } = form.formState;
  const isDatePicked = dirtyFields.effectiveFrom === true;

  useEffect(() => {
    if (!isDatePicked) resetField('effectiveFrom', { defaultValue: defaultDate });
  }, [defaultDate, isDatePicked, resetField]);

  function selectExchangeSize(nextSize: number | null): void {
    setExchangeSize(nextSize);
    const savedAmounts = { amount: openedTarget?.dailyLimit, minimum: openedTarget?.dailyMinimum };
    for (const name of ['amount', 'minimum'] as const) {
      const text = formatTargetInput(savedAmounts[name], { ...unit, exchangeSize: nextSize });
      if (!dirtyFields[name]) resetField(name, { defaultValue: text });
    }
  }

  return { form, unit, selectExchangeSize };
}

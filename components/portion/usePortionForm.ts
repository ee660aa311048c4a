import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import {
  createPortionFormSchema,
  type PortionFormInput,
  type PortionFormOutput,
} from '@/domain/nutrition/portionForm';
import { type PortionAmount } from '@/domain/nutrition/portionUnits';
import type { MealSlot } from '@/domain/nutrition/portions';
import { useFormat } from '@/hooks/useFormat';

export type PortionForm = UseFormReturn<PortionFormInput, unknown, PortionFormOutput>;

interface PortionFormState extends MealSlot {
  form: PortionForm;
  /** Null while the typed amount is invalid. */
  eatenAmount: PortionAmount | null;
}

export function usePortionForm(
  { grams, serving }: PortionAmount,
  slot: MealSlot,
): PortionFormState {
  const { decimalSeparator, formatInput } = useFormat();
  const schema = useMemo(() => createPortionFormSchema(decimalSeparator), [decimalSeparator]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      quantity: formatInput(serving?.quantity ?? grams),
      unit: serving && { label: serving.label, grams: serving.grams },
      leftoverGrams: '',
      meal: slot.meal,
      localDate: slot.localDate,
    },
  });
  const { control } = form;
  const [meal, localDate] = useWatch({ control, name: ['meal', 'localDate'] });
  const { data } = schema.safeParse(useWatch({ control }));

  return {
    form,
    meal,
    localDate,
    eatenAmount: data ? { grams: data.grams, serving: data.serving } : null,
  };
}

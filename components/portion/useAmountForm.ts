import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import {
  type AmountInput,
  convertQuantity,
  createAmountFormSchema,
  findAmountUnit,
} from '@/domain/nutrition/portionForm';
import {
  getMeasureSymbol,
  type PortionAmount,
  type PortionUnit,
} from '@/domain/nutrition/portionUnits';
import { useFormat } from '@/hooks/useFormat';
import { splitNumber } from '@/utils/parseNumber';

export interface AmountForm {
  form: UseFormReturn<AmountInput, unknown, PortionAmount>;
  input: AmountInput;
  units: readonly PortionUnit[];
  /** The chosen unit, or the one typed after the number. */
  unit: PortionUnit;
  /** Null while the typed amount is invalid. */
  eatenAmount: PortionAmount | null;
  typeQuantity(text: string): void;
  /** A number just typed stays. A saved or computed amount is converted. */
  selectUnit(unit: PortionUnit): void;
  /** Replaces what was eaten, so leftovers no longer apply. */
  setAmount(quantity: number, unit: PortionUnit): void;
}

/** `isSaved` is false for a prefilled suggestion, which becomes one of any serving chosen. */
export function useAmountForm(
  initialAmount: PortionAmount,
  units: readonly PortionUnit[],
  isSaved: boolean,
): AmountForm {
  const { decimalSeparator, formatInput } = useFormat();
  const { grams, serving } = initialAmount;
  const schema = createAmountFormSchema(decimalSeparator, units);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      quantity: formatInput(serving?.quantity ?? grams),
      unit: serving && { label: serving.label, grams: serving.grams },
      leftovers: '',
    },
  });
  const input = useWatch({ control: form.control, compute: (values: AmountInput) => values });
  const eatenAmount = schema.safeParse(input).data ?? null;
  const origin = useRef<'suggested' | 'typed' | 'set'>(isSaved ? 'set' : 'suggested');
  // Each conversion starts from this weight, so that switching back restores the number.
  const convertedGrams = useRef<number | null>(null);

  function setValues(quantity: string, unit: PortionUnit, leftovers: string): void {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('unit', unit && { label: unit.label, grams: unit.grams }, options);
    form.setValue('leftovers', leftovers, options);
    form.setValue('quantity', quantity, options);
  }

  function typeQuantity(text: string): void {
    origin.current = 'typed';
    setValues(text, input.unit, input.leftovers);
  }

  function setAmount(quantity: number, unit: PortionUnit): void {
    if (origin.current === 'typed' || getMeasureSymbol(unit)) origin.current = 'set';
    convertedGrams.current = null;
    setValues(formatInput(quantity), unit, '');
  }

  function selectUnit(unit: PortionUnit): void {
    if (origin.current === 'typed' || eatenAmount === null) {
      const { digits, unit: typedUnit } = splitNumber(input.quantity);
      return setValues(typedUnit === '' ? input.quantity : digits, unit, input.leftovers);
    }
    if (origin.current === 'suggested' && !getMeasureSymbol(unit)) return setAmount(1, unit);
    if (convertedGrams.current === null || input.leftovers !== '') {
      convertedGrams.current = eatenAmount.grams;
    }
    setValues(formatInput(convertQuantity(convertedGrams.current, unit)), unit, '');
  }

  const unit = findAmountUnit(input.quantity, input.unit, units);
  return { form, input, units, unit, eatenAmount, typeQuantity, selectUnit, setAmount };
}

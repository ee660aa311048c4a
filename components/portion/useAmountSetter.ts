import type { PortionUnit } from '@/domain/nutrition/portionUnits';
import { useFormat } from '@/hooks/useFormat';

import type { PortionForm } from './usePortionForm';

/** Returns a function that replaces the form's quantity and unit together. */
export function useAmountSetter(
  form: PortionForm,
): (quantity: number | null, unit: PortionUnit) => void {
  const { formatInput } = useFormat();
  const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  return (quantity, unit) => {
    form.setValue('unit', unit && { label: unit.label, grams: unit.grams }, options);
    form.setValue('quantity', formatInput(quantity), options);
  };
}

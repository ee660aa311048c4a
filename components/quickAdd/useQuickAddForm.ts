import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useWatchedValues } from '@/components/customFoods/useWatchedValues';
import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import {
  checkQuickTotal,
  createQuickAddInput,
  createQuickAddSchema,
  type QuickAddInput,
  type QuickAddOptions,
} from '@/domain/quickAdd/quickAddForm';
import {
  createQuickPortion,
  type QuickTotal,
  readQuickTotal,
} from '@/domain/quickAdd/quickAddPortion';
import { useExchangeSize } from '@/hooks/useExchangeSize';
import { useFormat } from '@/hooks/useFormat';
import type { Portion, TargetNutrient } from '@/types/records';

type NamedTotal = QuickTotal & { name: string };

export interface QuickAddForm {
  form: UseFormReturn<QuickAddInput, unknown, NamedTotal>;
  options: QuickAddOptions;
  /** Null while the total is missing or invalid. */
  portion: Portion | null;
  plausibilityDialog: ReactElement;
  /** Validates, asks about an anomaly, and then calls `save`. */
  submitPortion(save: (portion: Portion) => Promise<unknown>): Promise<void>;
}

export function useQuickAddForm(
  name: string,
  primaryNutrient: TargetNutrient,
  savedPortion?: Portion,
): QuickAddForm {
  const { t } = useTranslation(['feeds', 'nutrition']);
  const { decimalSeparator } = useFormat();
  const options = {
    decimalSeparator,
    primaryNutrient,
    exchangeSize: useExchangeSize(primaryNutrient),
  };
  const schema = createQuickAddSchema(options);
  const savedTotal = savedPortion ? readQuickTotal(savedPortion, primaryNutrient) : null;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: createQuickAddInput(name, savedTotal, options),
  });
  const { data: typedTotal } = schema.safeParse(useWatchedValues(form));
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const { isDirty } = form.formState;

  function createPortion(total: NamedTotal): Portion {
    if (savedPortion && !isDirty) return savedPortion;
    return createQuickPortion(total.name || t('quickAdd.title'), total, t('quickAdd.serving'));
  }

  const submitPortion: QuickAddForm['submitPortion'] = (save) =>
    form.handleSubmit(async (total) => {
      const subject = t(`nutrition:nutrients.${total.nutrient}`);
      const anomaly = total.value === savedTotal?.value ? null : checkQuickTotal(total, subject);
      if (await confirmPlausible([anomaly])) await save(createPortion(total));
    })();

  const portion = typedTotal ? createPortion(typedTotal) : null;
  return { form, options, portion, plausibilityDialog, submitPortion };
}

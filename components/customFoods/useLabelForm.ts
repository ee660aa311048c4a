import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NUTRIENTS } from '@/constants/nutrients';
import type { LabelEntry, SourceFood } from '@/domain/customFoods/labelComposition';
import { createLabelFormSchema, type CustomFoodData } from '@/domain/customFoods/labelForm';
import {
  getNutrientSyntax,
  type LabelFormInput,
  readLabelEntry,
} from '@/domain/customFoods/labelInput';
import { convertSavedValues } from '@/domain/customFoods/savedLabelValues';
import { useFormat } from '@/hooks/useFormat';
import { useProfileAminoAcids } from '@/hooks/useProfileAminoAcids';
import type { AminoAcid, Nutrient } from '@/types/records';
import { parseNumber } from '@/utils/parseNumber';

import { useWatchedValues } from './useWatchedValues';

export interface LabelForm {
  form: UseFormReturn<LabelFormInput, unknown, CustomFoodData>;
  input: LabelFormInput;
  /** The form as typed so far. Its protein is meaningful only when `hasProtein` is true. */
  entry: LabelEntry;
  hasProtein: boolean;
  /** The prefilled values, in the form's present basis. */
  initialEntry: LabelEntry;
  source: SourceFood | undefined;
  restrictedAminoAcids: readonly AminoAcid[];
}

/** Keeps each field that still shows its prefilled value in step with `savedValues`. */
function useSavedValues(
  { getValues, setValue }: LabelForm['form'],
  savedValues: Record<Nutrient, string>,
): void {
  const shownValues = useRef(savedValues);
  useEffect(() => {
    for (const nutrient of NUTRIENTS) {
      const [shownText, text] = [shownValues.current[nutrient], savedValues[nutrient]];
      if (text !== shownText && getValues(nutrient) === shownText) setValue(nutrient, text);
    }
    shownValues.current = savedValues;
  }, [savedValues, getValues, setValue]);
}

export function useLabelForm(defaultValues: LabelFormInput, source?: SourceFood): LabelForm {
  const { t } = useTranslation('customFoods');
  const { decimalSeparator } = useFormat();
  const restrictedAminoAcids = useProfileAminoAcids();
  const defaultServingLabel = t('label.defaultServingLabel');
  const schema = useMemo(
    () =>
      createLabelFormSchema({
        decimalSeparator,
        restrictedAminoAcids,
        defaultServingLabel,
        source,
      }),
    [decimalSeparator, restrictedAminoAcids, defaultServingLabel, source],
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const input = useWatchedValues(form);
  const savedValues = convertSavedValues(defaultValues, input, decimalSeparator, source);
  useSavedValues(form, savedValues);
  const proteinSyntax = { decimalSeparator, ...getNutrientSyntax('protein') };

  return {
    form,
    input,
    entry: readLabelEntry(input, decimalSeparator, source),
    hasProtein: parseNumber(input.protein, proteinSyntax) !== null,
    initialEntry: readLabelEntry({ ...defaultValues, ...savedValues }, decimalSeparator, source),
    source,
    restrictedAminoAcids,
  };
}

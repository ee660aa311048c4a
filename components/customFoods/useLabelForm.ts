import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LabelEntry, SourceFood } from '@/domain/customFoods/labelComposition';
import {
  createLabelFormSchema,
  type CustomFoodData,
  type LabelFormInput,
  readLabelEntry,
} from '@/domain/customFoods/labelForm';
import { useFormat } from '@/hooks/useFormat';
import type { AminoAcid } from '@/types/records';
import { parseNumber } from '@/utils/parseNumber';

import { useRestrictedAminoAcids } from './useRestrictedAminoAcids';
import { useWatchedValues } from './useWatchedValues';

export interface LabelForm {
  form: UseFormReturn<LabelFormInput, unknown, CustomFoodData>;
  input: LabelFormInput;
  /** The form as typed so far. Its protein is meaningful only when `hasProtein` is true. */
  entry: LabelEntry;
  hasProtein: boolean;
  initialEntry: LabelEntry;
  source: SourceFood | undefined;
  restrictedAminoAcids: readonly AminoAcid[];
}

export function useLabelForm(defaultValues: LabelFormInput, source?: SourceFood): LabelForm {
  const { t } = useTranslation('customFoods');
  const { decimalSeparator } = useFormat();
  const restrictedAminoAcids = useRestrictedAminoAcids();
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

  return {
    form,
    input,
    entry: readLabelEntry(input, decimalSeparator),
    hasProtein: parseNumber(input.protein, { decimalSeparator }) !== null,
    initialEntry: readLabelEntry(defaultValues, decimalSeparator),
    source,
    restrictedAminoAcids,
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createLabFormSchema,
  formatRangeInputs,
  type LabFormValues,
  type LabResultData,
  splitComparator,
} from '@/domain/labs/labForm';
import {
  getRangeInUnit,
  getRememberedRange,
  type RangeWithUnit,
} from '@/domain/labs/labSuggestions';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import type { LabResult } from '@/types/records';

import { useLabFormat } from './useLabFormat';

export type LabFormStart = { result: LabResult } | { analyte: string; collectedAt?: LocalDate };

export interface LabForm {
  form: UseFormReturn<LabFormValues, unknown, LabResultData>;
  changeAnalyte(analyte: string): void;
  changeValue(text: string): void;
  changeUnit(unit: string): void;
  applyRange(range: RangeWithUnit): void;
  /** Stops the range from following the analyte and the unit. */
  markRangeTyped(): void;
}

/**
 * A prefilled unit and range follow the analyte, and a prefilled range is converted when the unit
 * changes. What the user typed, or saved earlier, is never replaced.
 */
export function useLabForm(start: LabFormStart): LabForm {
  const today = useToday();
  const { decimalSeparator, formatInput } = useFormat();
  const { formatAnalyte } = useLabFormat();
  const { labUnit } = usePreferences();
  const results = useRecords('lab_result');
  const saved = 'result' in start ? start.result : null;
  const { analyte, collectedAt = today } = 'result' in start ? start.result : start;
  const [initialRange] = useState(() => saved ?? getRememberedRange(analyte, results, labUnit));
  const [prefilledRange, setPrefilledRange] = useState(saved ? null : initialRange);
  const [isUnitTyped, setIsUnitTyped] = useState(saved !== null);

  const form = useForm<LabFormValues, unknown, LabResultData>({
    resolver: zodResolver(createLabFormSchema({ today, decimalSeparator })),
    defaultValues: {
      analyte: formatAnalyte(analyte),
      comparator: saved?.comparator ?? 'exact',
      value: formatInput(saved?.value ?? null),
      unit: initialRange.unit,
      collectedAt,
      ...formatRangeInputs(initialRange, decimalSeparator),
      note: saved?.note ?? '',
    },
  });

  const { isSubmitted } = form.formState;

  function setField(name: keyof LabFormValues, value: string): void {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function applyRange(range: RangeWithUnit): void {
    const values = form.getValues();
    const convertedRange = getRangeInUnit(values.analyte, range, values.unit);
    const { rangeLow, rangeHigh } = formatRangeInputs(convertedRange, decimalSeparator);
    setPrefilledRange(range);
    setField('rangeLow', rangeLow);
    setField('rangeHigh', rangeHigh);
  }

  function changeAnalyte(name: string): void {
    const rememberedRange = getRememberedRange(name, results, labUnit);
    setField('analyte', name);
    if (!isUnitTyped) setField('unit', rememberedRange.unit);
    if (prefilledRange) applyRange(rememberedRange);
  }

  function changeUnit(unit: string): void {
    setIsUnitTyped(true);
    setField('unit', unit);
    if (prefilledRange) applyRange(prefilledRange);
  }

  function markRangeTyped(): void {
    setPrefilledRange(null);
    // The order of the bounds is reported on the upper one, whichever was edited.
    if (isSubmitted) void form.trigger('rangeHigh');
  }

  function changeValue(text: string): void {
    const { comparator, rest } = splitComparator(text);
    if (comparator === null) return;
    setField('comparator', comparator);
    setField('value', rest);
  }

  return {
    form,
    changeAnalyte,
    changeValue,
    changeUnit,
    applyRange,
    markRangeTyped,
  };
}

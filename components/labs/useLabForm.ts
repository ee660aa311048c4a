import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/ServicesContext';
import {
  createLabFormSchema,
  type EnteredResult,
  type LabFormValues,
  type ResultValues,
} from '@/domain/labs/labForm';
import {
  getInitialUnit,
  getRememberedRange,
  listCompanionAnalytes,
} from '@/domain/labs/labSuggestions';
import { createRangeSource, getBoundInUnit } from '@/domain/labs/unitChange';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { LabResult, PendingSample } from '@/types/records';

import { useLabFormat } from './useLabFormat';

export type LabFormStart =
  { result: LabResult } | { result?: undefined; analyte: string; pendingSample?: PendingSample };

export interface LabForm {
  form: UseFormReturn<LabFormValues, unknown, EnteredResult[]>;
  /** A stable key for each of the form's `results`. */
  rowKeys: string[];
  addRow(analyte: string): void;
  removeRow(index: number): void;
}

/** A new sample starts with the analytes that the last one had, in their last units and ranges. */
export function useLabForm(start: LabFormStart): LabForm {
  const today = useToday();
  const { getTime } = useServices();
  const { decimalSeparator, formatInput } = useFormat();
  const { formatAnalyte } = useLabFormat();
  const { labUnit } = usePreferences();
  const results = useRecords('lab_result');

  function createRow(analyte: string, saved?: LabResult): ResultValues {
    const range = saved ?? getRememberedRange(analyte, results);
    const unit = saved?.unit ?? getInitialUnit(analyte, range.unit, labUnit);
    const { rangeLow, rangeHigh } = createRangeSource(range);
    return {
      analyte: formatAnalyte(analyte),
      comparator: saved?.comparator ?? 'exact',
      value: formatInput(saved?.value ?? null),
      unit,
      rangeLow: formatInput(getBoundInUnit(analyte, rangeLow, unit)),
      rangeHigh: formatInput(getBoundInUnit(analyte, rangeHigh, unit)),
    };
  }

  const [defaultValues] = useState((): LabFormValues => {
    const sample = start.result ?? start.pendingSample;
    return {
      collectedAt: sample?.collectedAt ?? today,
      collectedTime: sample?.collectedTime ?? null,
      note: sample?.note ?? '',
      results: start.result
        ? [createRow(start.result.analyte, start.result)]
        : [start.analyte, ...listCompanionAnalytes(start.analyte, results)].map((analyte) =>
            createRow(analyte),
          ),
    };
  });
  const form = useForm<LabFormValues, unknown, EnteredResult[]>({
    resolver: zodResolver(createLabFormSchema({ getTime, decimalSeparator })),
    defaultValues,
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'results' });

  return {
    form,
    rowKeys: fields.map((field) => field.id),
    addRow: (analyte) =>
      append(createRow(analyte), {
        focusName: `results.${fields.length}.${analyte === '' ? 'analyte' : 'value'}`,
      }),
    removeRow: remove,
  };
}

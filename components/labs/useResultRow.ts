import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { findAnalyteCode, getAnalyteKey } from '@/domain/labs/analyteNames';
import { type ResultValues, splitComparator } from '@/domain/labs/labForm';
import { getInitialUnit, getRememberedRange } from '@/domain/labs/labSuggestions';
import {
  createRangeSource,
  getBoundInUnit,
  getSavedValueInUnit,
  type RangeSource,
} from '@/domain/labs/unitChange';
import type { RangeWithUnit } from '@/domain/labs/units';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import type { LabResult } from '@/types/records';
import { parseNumber } from '@/utils/parseNumber';

import type { LabForm } from './useLabForm';

export const BOUND_NAMES = ['rangeLow', 'rangeHigh'] as const;

export interface ResultRow {
  control: LabForm['form']['control'];
  values: ResultValues;
  getFieldName<Name extends keyof ResultValues>(name: Name): `results.${number}.${Name}`;
  changeAnalyte(analyte: string): void;
  changeValue(text: string): void;
  changeUnit(unit: string): void;
  changeBound(name: keyof RangeSource, text: string): void;
  applyRange(range: RangeWithUnit): void;
}

/** One analyte of the form. Its range belongs to its analyte and unit, and follows both. */
export function useResultRow({ form }: LabForm, index: number, saved?: LabResult): ResultRow {
  const { decimalSeparator, formatInput } = useFormat();
  const { labUnit } = usePreferences();
  const results = useRecords('lab_result');
  const { control, formState } = form;
  const values = useWatch({ control, name: `results.${index}` });
  const findRange = (analyte: string): RangeWithUnit =>
    saved && getAnalyteKey(saved.analyte) === getAnalyteKey(analyte)
      ? saved
      : getRememberedRange(analyte, results);
  const [rangeSource, setRangeSource] = useState(() =>
    createRangeSource(findRange(values.analyte)),
  );
  const [isValueTyped, setIsValueTyped] = useState(false);
  const [isUnitTyped, setIsUnitTyped] = useState(false);

  function setField(name: keyof ResultValues, value: string): void {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    form.setValue(`results.${index}.${name}`, value, options);
  }

  function showRange(source: RangeSource, analyte: string, unit: string): void {
    setRangeSource(source);
    for (const name of BOUND_NAMES) {
      setField(name, formatInput(getBoundInUnit(analyte, source[name], unit)));
    }
  }

  function changeAnalyte(analyte: string): void {
    setField('analyte', analyte);
    if (getAnalyteKey(analyte) === getAnalyteKey(values.analyte)) return;

    const range = findRange(analyte);
    // Correcting the spelling of a new test's name must not discard what was typed for it.
    const isRespelling = range.unit === '' && findAnalyteCode(values.analyte) === null;
    if (isRespelling && BOUND_NAMES.some((name) => rangeSource[name]?.isTyped)) return;
    const keepsUnit = isUnitTyped || saved !== undefined;
    const unit = keepsUnit ? values.unit : getInitialUnit(analyte, range.unit, labUnit);
    setField('unit', unit);
    showRange(createRangeSource(range), analyte, unit);
  }

  function changeUnit(unit: string): void {
    setIsUnitTyped(true);
    setField('unit', unit);
    showRange(rangeSource, values.analyte, unit);
    if (saved && !isValueTyped) {
      const value = getSavedValueInUnit({ ...saved, analyte: values.analyte }, unit);
      setField('value', formatInput(value));
    }
  }

  function changeBound(name: keyof RangeSource, text: string): void {
    const { unit } = values;
    const value = parseNumber(text, { decimalSeparator, unit });
    setRangeSource({
      ...rangeSource,
      [name]: value === null ? null : { value, unit, isTyped: true },
    });
    // The order of the bounds is reported on the upper one, whichever was edited.
    if (formState.isSubmitted) void form.trigger(`results.${index}.rangeHigh`);
  }

  function changeValue(text: string): void {
    setIsValueTyped(true);
    // A blank form is reported on the first row, whichever is filled in.
    if (formState.isSubmitted) void form.trigger('results.0.value');
    const { comparator, rest } = splitComparator(text);
    if (comparator === null) return;
    setField('comparator', comparator);
    setField('value', rest);
  }

  return {
    control,
    values,
    getFieldName: (name) => `results.${index}.${name}`,
    changeAnalyte,
    changeValue,
    changeUnit,
    changeBound,
    applyRange: (range) => showRange(createRangeSource(range), values.analyte, values.unit),
  };
}

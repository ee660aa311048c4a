import type { TFunction } from 'i18next';

import type { LabResult } from '@/types/records';
import type { Formatter } from '@/utils/format';

import { findAnalyteCode } from './analyteNames';
import type { LabRange } from './units';

/** Lab values are shown as typed, and some are far below 0.001. */
const MAX_DECIMAL_COUNT = 6;

type LabValue = Pick<LabResult, 'value' | 'comparator'>;

export interface LabFormatter {
  /** The translated name of a known analyte, else the typed name. */
  formatAnalyte(analyte: string): string;
  formatNumber(value: number): string;
  /** "420" or "<5". */
  formatValue(labValue: LabValue): string;
  /** "420 µmol/L". */
  formatMeasurement(labValue: LabValue & { unit: string }): string;
  /** "120–360", "up to 100" or "at least 30"; null without a bound. */
  formatRange(range: LabRange): string | null;
  /** "+85", "−12" or "0". */
  formatChange(change: number): string;
}

export function createLabFormatter(format: Formatter, t: TFunction<'labs'>): LabFormatter {
  function formatAnalyte(analyte: string): string {
    const code = findAnalyteCode(analyte);
    return code ? t(`analytes.${code}`) : analyte;
  }

  function formatNumber(value: number): string {
    return format.formatNumber(value, MAX_DECIMAL_COUNT);
  }

  function formatValue({ value, comparator }: LabValue): string {
    return `${comparator ?? ''}${formatNumber(value)}`;
  }

  function formatRange({ rangeLow, rangeHigh }: LabRange): string | null {
    const low = rangeLow === null ? null : formatNumber(rangeLow);
    const high = rangeHigh === null ? null : formatNumber(rangeHigh);
    if (low !== null && high !== null) return t('range.between', { low, high });
    if (high !== null) return t('range.upTo', { high });
    return low === null ? null : t('range.atLeast', { low });
  }

  function formatChange(change: number): string {
    const sign = change > 0 ? '+' : change < 0 ? '−' : '';
    return `${sign}${formatNumber(Math.abs(change))}`;
  }

  return {
    formatAnalyte,
    formatNumber,
    formatValue,
    formatMeasurement: (labValue) => `${formatValue(labValue)} ${labValue.unit}`,
    formatRange,
    formatChange,
  };
}

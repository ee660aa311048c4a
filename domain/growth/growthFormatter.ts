import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { LocalDate } from '@/types/dates';
import type { BodyUnits } from '@/types/preferences';
import { getDaysBetween, MONTHS_PER_YEAR } from '@/utils/dates';
import type { Formatter } from '@/utils/format';

import type { GrowthData, GrowthKind } from './growthTypes';
import { getGrowthUnit, MAX_INFANT_KILOGRAMS, splitPounds } from './growthUnits';
import { CDC_START_DAYS } from './lms';

type Measurement = Pick<GrowthData, 'kind' | 'value'>;

export interface GrowthFormatter {
  /** A child is measured lying down ("Length") until two, and then standing ("Height"). */
  formatKind(kind: GrowthKind, birthDate: LocalDate, date: LocalDate): string;
  /** "5.4" and "kg", or "11 lb 14" and "oz". */
  splitMeasurement(measurement: Measurement): { value: string; unit: string };
  formatMeasurement(measurement: Measurement): string;
  /** "40th", "below 1st" or "above 99th". */
  formatOrdinal(percentile: number): string;
  /** "Birth", "12 d", "4 mo", "2 y" or "2 y 6 mo". */
  formatAge(birthDate: LocalDate, date: LocalDate): string;
}

/** Hermes has no `Intl.PluralRules`, which i18next's ordinals need. */
function getOrdinalForm(number: number): 'st' | 'nd' | 'rd' | 'th' {
  const isTeen = Math.floor(number / 10) === 1;
  return (!isTeen && (['th', 'st', 'nd', 'rd'] as const)[number % 10]) || 'th';
}

export function createGrowthFormatter(
  format: Formatter,
  t: TFunction<'growth'>,
  bodyUnits: BodyUnits,
): GrowthFormatter {
  function splitMeasurement({ kind, value }: Measurement): { value: string; unit: string } {
    const { symbol, size } = getGrowthUnit(kind, bodyUnits);
    const isInfantWeight = kind === 'weight' && value < MAX_INFANT_KILOGRAMS;
    if (symbol === 'lb' && isInfantWeight) {
      const { pounds, ounces } = splitPounds(value);
      const text = t('poundsAndOunces', { pounds, ounces: format.formatNumber(ounces, 1) });
      return { value: text, unit: t('units.oz') };
    }
    const decimalCount = symbol === 'kg' || symbol === 'in' ? 2 : 1;
    return { value: format.formatNumber(value / size, decimalCount), unit: t(`units.${symbol}`) };
  }

  function formatOrdinal(percentile: number): string {
    if (percentile < 1) return t('ordinals.belowFirst');
    if (percentile > 99) return t('ordinals.aboveLast');
    const number = Math.round(percentile);
    return t(`ordinals.${getOrdinalForm(number)}`, { number });
  }

  function formatAge(birthDate: LocalDate, date: LocalDate): string {
    const dayCount = getDaysBetween(birthDate, date);
    const monthCount = dayjs(date).diff(birthDate, 'month');
    const [years, months] = [
      Math.floor(monthCount / MONTHS_PER_YEAR),
      monthCount % MONTHS_PER_YEAR,
    ];
    if (dayCount === 0) return t('age.birth');
    if (monthCount < 2) return t('age.days', { days: dayCount });
    if (years < 2) return t('age.months', { months: monthCount });
    return t(months === 0 ? 'age.years' : 'age.yearsAndMonths', { years, months });
  }

  return {
    formatKind: (kind, birthDate, date) =>
      kind === 'length'
        ? t(getDaysBetween(birthDate, date) < CDC_START_DAYS ? 'length' : 'height')
        : t(`kinds.${kind}`),
    splitMeasurement,
    formatMeasurement(measurement) {
      const { value, unit } = splitMeasurement(measurement);
      return `${value} ${unit}`;
    },
    formatOrdinal,
    formatAge,
  };
}

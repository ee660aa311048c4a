import type { TFunction } from 'i18next';

import { checkRange, type PlausibleRange } from '@/domain/plausibility/rules';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import { roundDecimal } from '@/utils/rounding';

import type { CheckInValues, Glucose, Temperature } from './checkIns';

export type Reading = Temperature | Glucose;

export const TEMPERATURE_UNITS = ['°C', '°F'] as const;
export const GLUCOSE_UNITS = ['mg/dL', 'mmol/L'] as const;
export const KETONE_UNIT = 'mmol/L';

/** Glucose's molar mass, 180.16 g/mol, gives this many mg/dL in 1 mmol/L. */
const GLUCOSE_FACTOR = 18.016;

/** Outside these, a value is refused. */
export const POSSIBLE_RANGES: Record<Reading['unit'], PlausibleRange> = {
  '°C': { min: 25, max: 46 },
  '°F': { min: 77, max: 115 },
  'mg/dL': { min: 1, max: 2000 },
  'mmol/L': { min: 0.1, max: 111 },
};

/** Outside these, a value is asked about. They catch typos, and are not clinical thresholds. */
const LIKELY_RANGES: Record<Reading['unit'], PlausibleRange> = {
  '°C': { min: 34, max: 42 },
  '°F': { min: 93, max: 107.6 },
  'mg/dL': { min: 20, max: 500 },
  'mmol/L': { min: 1.1, max: 28 },
};
const LIKELY_KETONE_RANGE = { min: 0, max: 8 };

const CONVERSIONS: Record<Reading['unit'], (valueInOtherUnit: number) => number> = {
  '°C': (value) => roundDecimal((value - 32) / 1.8, 1),
  '°F': (value) => roundDecimal(value * 1.8 + 32, 1),
  'mg/dL': (value) => Math.round(value * GLUCOSE_FACTOR),
  'mmol/L': (value) => roundDecimal(value / GLUCOSE_FACTOR, 1),
};

export function convertReading(reading: Reading, unit: Reading['unit']): number {
  return reading.unit === unit ? reading.value : CONVERSIONS[unit](reading.value);
}

export function checkReadings(
  { temperature, glucose, bloodKetones }: CheckInValues,
  t: TFunction<'sickDays'>,
): AnomalyCheck[] {
  return [
    temperature &&
      checkRange({
        ...temperature,
        subject: t('checkIn.temperature'),
        range: LIKELY_RANGES[temperature.unit],
      }),
    glucose &&
      checkRange({
        ...glucose,
        subject: t('checkIn.glucose'),
        range: LIKELY_RANGES[glucose.unit],
        otherUnits: [
          glucose.unit === 'mg/dL'
            ? { unit: 'mmol/L', factor: GLUCOSE_FACTOR }
            : { unit: 'mg/dL', factor: 1 / GLUCOSE_FACTOR },
        ],
      }),
    checkRange({
      subject: t('checkIn.bloodKetones'),
      value: bloodKetones ?? 0,
      unit: KETONE_UNIT,
      range: LIKELY_KETONE_RANGE,
    }),
  ];
}

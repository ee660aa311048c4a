import { useMemo } from 'react';

import { findMeasurementOn, listMeasurements } from '@/domain/growth/measurements';
import type { GrowthMeasurement } from '@/types/records';

import { useRecords } from './useRecords';
import { useToday } from './useToday';

/** `value` is in kilograms. It needs no history, so it is there offline and at launch. */
export function useLatestWeight(): GrowthMeasurement | null {
  const measurements = useRecords('growth_measurement');
  const today = useToday();
  return useMemo(
    () => findMeasurementOn(listMeasurements(measurements, 'weight'), today),
    [measurements, today],
  );
}

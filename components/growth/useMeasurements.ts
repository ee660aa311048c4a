import { useMemo } from 'react';

import type { GrowthKind } from '@/domain/growth/growthTypes';
import { listMeasurements } from '@/domain/growth/measurements';
import { useRecords } from '@/hooks/useRecords';
import type { GrowthMeasurement } from '@/types/records';

/** Oldest first. */
export function useMeasurements(kind: GrowthKind): GrowthMeasurement[] {
  const measurements = useRecords('growth_measurement');
  return useMemo(() => listMeasurements(measurements, kind), [measurements, kind]);
}

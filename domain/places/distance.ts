import type { DistanceUnit } from '@/types/preferences';
import { roundDecimal } from '@/utils/rounding';

const METERS_PER_UNIT = { km: 1000, mi: 1609.344 };
/** A phone's position is no more precise than this, and "0 km" would read as an error. */
const MIN_DISPLAYED_DISTANCE = 0.1;

export function convertDistance(meters: number, unit: DistanceUnit): number {
  return Math.max(MIN_DISPLAYED_DISTANCE, roundDecimal(meters / METERS_PER_UNIT[unit], 1));
}

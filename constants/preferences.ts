import type { DistanceUnit, LabUnitPreference, WeightUnit } from '@/types/preferences';

export const WEIGHT_UNITS = ['g', 'oz'] as const satisfies readonly WeightUnit[];
export const DISTANCE_UNITS = ['km', 'mi'] as const satisfies readonly DistanceUnit[];
export const LAB_UNIT_PREFERENCES = [
  'as_entered',
  'molar',
  'mass',
] as const satisfies readonly LabUnitPreference[];

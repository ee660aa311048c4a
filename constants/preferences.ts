import type { BodyUnits, DistanceUnit, LabUnitPreference, WeightUnit } from '@/types/preferences';

export const WEIGHT_UNITS = ['g', 'oz'] as const satisfies readonly WeightUnit[];
export const DISTANCE_UNITS = ['km', 'mi'] as const satisfies readonly DistanceUnit[];
export const LAB_UNIT_PREFERENCES = [
  'as_entered',
  'molar',
  'mass',
] as const satisfies readonly LabUnitPreference[];
export const BODY_UNITS = ['metric', 'us'] as const satisfies readonly BodyUnits[];

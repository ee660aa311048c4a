import type { EntityData, RecordEdit } from '@/types/records';

import { getDateDaysAgo } from './sampleRecords';

/** Newest first, one a week. */
export const PHENYLALANINE_LEVELS = [
  420, 335, 240, 310, 180, 265, 210, 104, 190, 285, 372, 298, 255,
];
const TYROSINE_LEVELS = [58, 64, 49, 71];

/** A phenylalanine result with the usual PKU range, unless `overrides` say otherwise. */
export function createLabResultEdit(
  value: number,
  daysAgo: number,
  overrides: Partial<EntityData['lab_result']> = {},
): RecordEdit {
  return {
    entity: 'lab_result',
    data: {
      analyte: 'phenylalanine',
      value,
      comparator: null,
      unit: 'µmol/L',
      collectedAt: getDateDaysAgo(daysAgo),
      rangeLow: 120,
      rangeHigh: 360,
      note: '',
      collectedTime: null,
      enteredAt: null,
      ...overrides,
    },
  };
}

/** Three months of invented PKU monitoring. */
export function createLabHistoryEdits(): RecordEdit[] {
  return [
    ...PHENYLALANINE_LEVELS.map((value, index) =>
      createLabResultEdit(value, 2 + index * 7, { note: index === 0 ? 'Had a cold' : '' }),
    ),
    ...TYROSINE_LEVELS.map((value, index) =>
      createLabResultEdit(value, 2 + index * 28, {
        analyte: 'tyrosine',
        rangeLow: 30,
        rangeHigh: 120,
      }),
    ),
    createLabResultEdit(26, 58, {
      analyte: 'Vitamin D',
      unit: 'ng/mL',
      rangeLow: 30,
      rangeHigh: null,
    }),
  ];
}

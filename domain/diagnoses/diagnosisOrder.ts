import type { EntityData } from '@/types/records';

/** The most recent diagnosis first, then those without a date. Equal dates are ordered by label. */
export function sortDiagnoses<Item extends EntityData['diagnosis']>(
  diagnoses: readonly Item[],
): Item[] {
  return [...diagnoses].sort(
    (left, right) =>
      (right.diagnosedOn ?? '').localeCompare(left.diagnosedOn ?? '') ||
      left.label.localeCompare(right.label),
  );
}

import { createTargetSchedule } from '@/domain/nutrition/targetSchedule';
import type { TargetData } from '@/domain/nutrition/targets';

import type { ImportedRecord } from './importTypes';

function isSameTarget(left: TargetData, right: TargetData): boolean {
  return left.effectiveFrom === right.effectiveFrom && left.dailyLimit === right.dailyLimit;
}

/**
 * The targets from a profile's setup cover all earlier days, and would repaint an imported
 * history. Where the profile has one, the file's own initial target becomes a change that starts
 * with the file's first entry.
 */
export function redateInitialTargets(
  records: readonly ImportedRecord[],
  existingTargets: readonly TargetData[],
): readonly ImportedRecord[] {
  const targets = records.flatMap(({ entity, data }) => (entity === 'target' ? [data] : []));
  if (targets.length === 0) return records;
  const { initialTargets } = createTargetSchedule(targets);
  const existingInitialTargets = createTargetSchedule(existingTargets).initialTargets;

  function redateTarget(target: TargetData): TargetData | null {
    const existing = existingInitialTargets.find(({ nutrient }) => nutrient === target.nutrient);
    if (!initialTargets.includes(target) || !existing || isSameTarget(existing, target))
      return target;
    const effectiveFrom = records.reduce(
      (firstDate, { entity, data }) =>
        entity === 'food_log' && data.localDate < firstDate ? data.localDate : firstDate,
      target.effectiveFrom,
    );
    const isSuperseded = targets.some(
      (other) =>
        other !== target &&
        other.nutrient === target.nutrient &&
        other.effectiveFrom === effectiveFrom,
    );
    return isSuperseded ? null : { ...target, effectiveFrom, isInitial: false };
  }

  return records.flatMap((record): ImportedRecord[] => {
    if (record.entity !== 'target') return [record];
    const data = redateTarget(record.data);
    return data ? [{ ...record, data }] : [];
  });
}

import { compareOccurrences, toOccurrence } from '@/domain/medications/occurrences';
import type { Occurrence } from '@/domain/medications/types';
import type { EntityData } from '@/types/records';
import { addDays, getDaysBetween } from '@/utils/dates';
import { compareText } from '@/utils/text';
import { convertUnit } from '@/utils/units';

import type { SupplyItem } from './supplyItems';

const FORECAST_DAY_COUNT = 366;
/** Absorbs floating-point error in a sum of shares. */
const AMOUNT_TOLERANCE = 1e-6;

export type SupplyData = EntityData['supply'];

export type SupplyStatus = { remainingPackageCount: number } & (
  | {
      kind: 'runsOut';
      /** The first dose or feed that the stock does not cover. */
      runOut: Occurrence;
      /** Whole days until `runOut`. */
      dayCount: number;
      isReorderDue: boolean;
    }
  /** `otherUnit`: the dose is now in a unit that the count does not convert to. */
  | { kind: 'lasts' | 'otherUnit' }
);

/** Counts the stock down through each dose or feed since it was counted, planned changes included. */
export function getSupplyStatus(supply: SupplyData, item: SupplyItem, now: number): SupplyStatus {
  const moment = toOccurrence(now);
  const counted = { date: supply.countedOn, time: supply.countedTime };
  const lastDate = addDays(moment.date, FORECAST_DAY_COUNT);
  let packageCount = supply.packageCount;
  let remainingPackageCount = packageCount;

  for (let date = counted.date; date <= lastDate; date = addDays(date, 1)) {
    const uses = item.listUses(date).sort((left, right) => compareText(left.time, right.time));
    for (const { time, amount, unit } of uses) {
      if (compareOccurrences({ date, time }, counted) < 0) continue;
      const contentAmount = convertUnit(amount, unit, supply.unit);
      const usedCount =
        contentAmount === null
          ? convertUnit(amount, unit, supply.packageName)
          : contentAmount / supply.packageAmount;
      if (usedCount === null) return { kind: 'otherUnit', remainingPackageCount };
      packageCount -= usedCount;
      if (compareOccurrences({ date, time }, moment) < 0) {
        remainingPackageCount = Math.max(0, packageCount);
      }
      if (packageCount >= -AMOUNT_TOLERANCE) continue;
      const dayCount = Math.max(
        0,
        getDaysBetween(moment.date, date) - (time < moment.time ? 1 : 0),
      );
      const isReorderDue = getDaysBetween(moment.date, date) <= supply.reorderDays;
      return {
        kind: 'runsOut',
        remainingPackageCount,
        runOut: { date, time },
        dayCount,
        isReorderDue,
      };
    }
  }
  return { kind: 'lasts', remainingPackageCount };
}

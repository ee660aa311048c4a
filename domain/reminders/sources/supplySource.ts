import { createFoodResolver } from '@/domain/nutrition/foodResolver';
import { createMedicationItem, listFormulaItems } from '@/domain/supplies/supplyItems';
import { getSupplyStatus } from '@/domain/supplies/supplyStatus';
import { addDays } from '@/utils/dates';

import type { ReminderContext, ReminderEvent } from '../reminderSource';
import { readFeedCourses, readHistories } from './courses';

const REORDER_TIME = '10:00';
/** A second reminder comes this many days before the stock runs out, unless it is recounted. */
const LAST_CALL_DAY_COUNT = 2;

export function listSupplyEvents(context: ReminderContext): ReminderEvent[] {
  const { profile, readRecords, now, format, translations, includesMedications } = context;
  const supplies = readRecords('supply');
  if (!includesMedications || supplies.length === 0) return [];
  const t = translations.getFixedT(null, 'supplies');
  const customFoods = readRecords('custom_food');
  const { renewPortion } = createFoodResolver({
    customFoods,
    customServings: readRecords('custom_serving'),
    typedValues: [],
  });
  const items = [
    ...listFormulaItems(readFeedCourses(context), { customFoods, renewPortion }, now),
    ...readHistories(context).map((history) => createMedicationItem(history, now)),
  ];

  return supplies.flatMap((supply) => {
    const item = items.find(({ id }) => id === supply.itemId);
    const status = item && getSupplyStatus(supply, item, now);
    if (!item || status?.kind !== 'runsOut') return [];
    const { date } = status.runOut;
    const dayCounts = new Set([
      supply.reorderDays,
      Math.min(supply.reorderDays, LAST_CALL_DAY_COUNT),
    ]);
    return [...dayCounts].map((dayCount) => ({
      topic: `supply/${item.id}`,
      section: 'medications',
      date: addDays(date, -dayCount),
      time: REORDER_TIME,
      contentKey: date,
      createText: () => ({
        title: t('reminder.title', { name: profile.displayName }),
        body: t('reminder.body', {
          item: item.name,
          date: format.formatDate(date, 'weekdayShort'),
        }),
      }),
    }));
  });
}

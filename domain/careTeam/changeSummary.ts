import type { LocalDate } from '@/types/dates';
import type { EntityData, EntityName } from '@/types/records';

export type RecordContents = {
  [E in EntityName]: { entity: E; data: EntityData[E] | null };
}[EntityName];

/** What lets a user recognize a change, beyond its entity. */
export interface ChangeSummary {
  name?: string;
  amount?: { value: number; unit: string };
  date?: LocalDate;
  /** A dose that was not given. */
  isSkipped?: boolean;
  /** The medication or food whose name the record does not hold itself. */
  itemId?: string;
}

/** A deletion carries no data, so its summary is empty. */
export function summarizeChange({ entity, data }: RecordContents): ChangeSummary {
  if (data === null) return {};
  switch (entity) {
    case 'food_log':
      return {
        name: data.snapshot.name,
        amount: { value: data.grams, unit: 'g' },
        date: data.localDate,
      };
    case 'med_dose':
      if (data.status === 'skipped') {
        return { name: data.medicationName, isSkipped: true, date: data.localDate };
      }
      return {
        name: data.medicationName,
        amount: { value: data.amount, unit: data.unit },
        date: data.localDate,
      };
    case 'prescription':
      return {
        itemId: data.medicationId,
        amount: { value: data.dose, unit: data.unit },
        date: data.effectiveFrom,
      };
    case 'supply':
      return { itemId: data.itemId };
    case 'formula_plan':
      return { name: data.portion.snapshot.name, date: data.effectiveFrom };
    case 'growth_measurement':
      return {
        amount: { value: data.value, unit: data.kind === 'weight' ? 'kg' : 'cm' },
        date: data.measuredOn,
      };
    case 'pending_sample':
      return { date: data.collectedAt };
    case 'lab_result':
      return { amount: { value: data.value, unit: data.unit }, date: data.collectedAt };
    case 'skipped_plan':
    case 'skipped_feed':
    case 'breastfeed':
    case 'mood_entry':
    case 'symptom_entry':
    case 'check_in':
    case 'device_sample':
      return { date: data.localDate };
    case 'sick_day_event':
      return { name: data.stage?.name, date: data.localDate };
    case 'planned_entry':
      return { name: data.portion.snapshot.name, date: data.localDate };
    case 'target':
      return { date: data.effectiveFrom };
    case 'custom_food':
    case 'saved_meal':
    case 'sick_day_stage':
    case 'medication':
      return { name: data.name };
    case 'custom_serving':
    case 'diagnosis':
      return { name: data.label };
    case 'profile':
      return { name: data.displayName };
    default:
      return {};
  }
}

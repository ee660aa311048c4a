import { v5 as deriveUuid } from 'uuid';

import type { LocalDate } from '@/types/dates';
import type { DatedEntityName, EntityData, EntityName } from '@/types/records';

interface EntityRules<Data> {
  /** The date that the record is filed under. */
  getDate?(data: Data): LocalDate;
  /** Orders the records of one date. */
  getInstant?(data: Data): string;
  /** Records with equal natural keys get equal IDs, so two phones write the same record. */
  getNaturalKey?(data: Data): string[];
}

type EntityRegistry = {
  [E in EntityName]: EntityRules<EntityData[E]> &
    (E extends DatedEntityName ? { getDate: unknown } : { getDate?: never });
};

const ENTITIES: { [E in EntityName]: EntityRules<EntityData[E]> } = {
  profile: {},
  // A change on the day of setup must not replace the initial target, which covers earlier days.
  target: {
    getNaturalKey: (data) => [data.nutrient, data.isInitial ? 'initial' : data.effectiveFrom],
  },
  exchange_unit: { getNaturalKey: (data) => [data.nutrient] },
  custom_food: {},
  favorite_food: { getNaturalKey: (data) => [data.foodId] },
  uncounted_food: { getNaturalKey: (data) => [data.foodId] },
  counted_food: { getNaturalKey: (data) => [data.foodId] },
  diet_settings: { getNaturalKey: () => [] },
  planned_entry: { getDate: (data) => data.localDate, getInstant: (data) => data.plannedAt },
  skipped_plan: {
    getDate: (data) => data.localDate,
    getNaturalKey: (data) => [data.plannedEntryId],
  },
  custom_serving: {},
  saved_meal: {},
  food_log: { getDate: (data) => data.localDate, getInstant: (data) => data.loggedAt },
  mood_entry: { getDate: (data) => data.localDate, getInstant: (data) => data.at },
  symptom_entry: { getDate: (data) => data.localDate, getInstant: (data) => data.at },
  medication: {},
  prescription: {},
  med_dose: { getDate: (data) => data.localDate, getInstant: (data) => data.takenAt },
  lab_result: { getDate: (data) => data.collectedAt },
  pending_sample: {},
  sample_schedule: { getNaturalKey: () => [] },
  growth_measurement: { getNaturalKey: (data) => [data.kind, data.measuredOn] },
  growth_reference: { getNaturalKey: () => [] },
  diagnosis: {},
  emergency_plan: { getNaturalKey: () => [] },
  device_sample: {
    getDate: (data) => data.localDate,
    getNaturalKey: (data) => [data.kind, data.source, data.localDate],
  },
} satisfies EntityRegistry;

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export function isEntityName(value: unknown): value is EntityName {
  return typeof value === 'string' && value in ENTITIES;
}

export function isDatedEntity(entity: EntityName): entity is DatedEntityName {
  return ENTITIES[entity].getDate !== undefined;
}

export function getRecordDate<E extends EntityName>(
  entity: E,
  data: EntityData[E],
): LocalDate | undefined {
  return ENTITIES[entity].getDate?.(data);
}

export function getRecordInstant<E extends EntityName>(entity: E, data: EntityData[E]): string {
  return ENTITIES[entity].getInstant?.(data) ?? '';
}

/** Returns undefined for an entity without a natural key, whose IDs are random. */
export function deriveRecordId<E extends EntityName>(
  profileId: string,
  entity: E,
  data: EntityData[E],
): string | undefined {
  if (entity === 'profile') return profileId;
  const naturalKey = ENTITIES[entity].getNaturalKey?.(data);
  return naturalKey && deriveUuid([entity, ...naturalKey].join('/'), profileId);
}

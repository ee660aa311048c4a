import { v5 as deriveUuid } from 'uuid';

import type { LocalDate } from '@/types/dates';
import type { DatedEntityName, EntityData, EntityName } from '@/types/records';

/** How two phones' edits of one record combine. */
interface MergeRules<Data> {
  /** Fields that mean something only together, such as an amount and its unit, merge as one. */
  fieldGroups?: (keyof Data & string)[][];
  /** By field: identifies the items of a list that merges item by item. */
  getItemKeys?: { [Field in keyof Data]?: (item: never) => string };
  /** Records with equal natural keys get equal IDs, so two phones write the same record. */
  getNaturalKey?(data: Data): string[] | undefined;
  /** Two creations of one natural key that agree on these fields are one, whenever each was recorded. */
  identityFields?: (keyof Data & string)[];
  /** The objects in these fields, or in their lists, merge field by field. */
  nestedFields?: (keyof Data & string)[];
  /** Fields that no user sets, so that their conflicts are not reported. */
  silentFields?: (keyof Data & string)[];
  /** A stop beats an edit of the same group that did not see it. */
  isStopped?(values: Partial<Data>): boolean;
  /** Who is told about a conflict. By default, the person whose value was replaced. */
  conflictAudience?: 'both' | 'nobody';
}

interface EntityRules<Data> extends MergeRules<Data> {
  /** By field: what to show for a value that only a newer release knows. Without one, nothing. */
  fallbacks?: Partial<Data>;
  /** A new record copies earlier ones, so none can be saved while one is unreadable. */
  copiesEarlierRecords?: boolean;
  /** The date that the record is filed under. */
  getDate?(data: Data): LocalDate;
  /** Orders the records of one date. */
  getInstant?(data: Data): string;
}

type EntityRegistry = {
  [E in EntityName]: EntityRules<EntityData[E]> &
    (E extends DatedEntityName ? { getDate: unknown } : { getDate?: never });
};

/** An unknown schedule has no slots, rather than those of the prescription before it. */
const COURSE_RULES = {
  fallbacks: { schedule: { kind: 'as_needed', isUnknown: true } as const, changedTerms: null },
  copiesEarlierRecords: true,
};

const ENTITIES: { [E in EntityName]: EntityRules<EntityData[E]> } = {
  profile: {
    fallbacks: { disorder: 'unknown', relationship: 'dependent' },
    fieldGroups: [['disorder', 'subtype']],
  },
  // A change on the day of setup must not replace the initial target, which covers earlier days.
  target: {
    getNaturalKey: (data) => [data.nutrient, data.isInitial ? 'initial' : data.effectiveFrom],
    fieldGroups: [['dailyLimit', 'dailyMinimum', 'kind']],
    isStopped: (values) => values.dailyLimit === null,
    conflictAudience: 'both',
  },
  exchange_unit: { getNaturalKey: (data) => [data.nutrient] },
  custom_food: {
    fieldGroups: [
      [
        'per100g',
        'provenance',
        'formulaProtein',
        'isFormula',
        'containsAspartame',
        'servings',
        'servingRenames',
        'label',
        'ingredients',
        'finishedGrams',
        'finishedMilliliters',
        'density',
        'isWeightNominal',
      ],
    ],
  },
  favorite_food: { getNaturalKey: (data) => [data.foodId] },
  uncounted_food: { getNaturalKey: (data) => [data.foodId] },
  counted_food: { getNaturalKey: (data) => [data.foodId] },
  diet_settings: {
    fallbacks: { dayLayout: null },
    getNaturalKey: () => [],
    nestedFields: ['freeFoodRule'],
  },
  planned_entry: {
    fallbacks: { meal: 'snack' },
    getDate: (data) => data.localDate,
    getInstant: (data) => data.plannedAt,
  },
  skipped_plan: {
    getDate: (data) => data.localDate,
    getNaturalKey: (data) => [data.plannedEntryId],
    identityFields: ['plannedEntryId'],
  },
  custom_serving: {},
  typed_value: {
    getNaturalKey: (data) => [data.foodId, data.nutrient],
    fieldGroups: [['milligrams', 'protein', 'isFormula', 'containsAspartame']],
  },
  saved_meal: {},
  food_log: {
    fallbacks: { meal: 'snack' },
    getDate: (data) => data.localDate,
    getInstant: (data) => data.eatenAt ?? data.loggedAt,
    getNaturalKey: (data) => (data.plannedEntryId ? [data.plannedEntryId] : undefined),
    identityFields: ['plannedEntryId', 'foodId', 'grams'],
    fieldGroups: [
      ['grams', 'serving'],
      ['foodId', 'snapshot'],
      ['localDate', 'eatenAt', 'localTime'],
    ],
  },
  breastfeed: {
    fallbacks: { side: null },
    getDate: (data) => data.localDate,
    getInstant: (data) => data.at,
    fieldGroups: [['at', 'localDate', 'localTime']],
  },
  mood_entry: {
    getDate: (data) => data.localDate,
    getInstant: (data) => data.at,
    fieldGroups: [['at', 'localDate', 'localTime']],
  },
  symptom_entry: {
    getDate: (data) => data.localDate,
    getInstant: (data) => data.at,
    fieldGroups: [['at', 'localDate', 'localTime']],
    getItemKeys: { symptoms: (symptom: string) => symptom },
  },
  medication: { fieldGroups: [['name', 'labelSetId', 'genericName']] },
  prescription: {
    ...COURSE_RULES,
    fieldGroups: [
      ['dose', 'unit'],
      ['effectiveFrom', 'effectiveTime'],
    ],
    getItemKeys: { changedTerms: (term: string) => term },
    conflictAudience: 'both',
  },
  med_dose: {
    // A recorded dose must not show as due.
    fallbacks: { status: 'taken' },
    getDate: (data) => data.localDate,
    getInstant: (data) => data.takenAt,
    fieldGroups: [
      ['amount', 'unit'],
      ['takenAt', 'localDate', 'localTime'],
    ],
    conflictAudience: 'both',
  },
  formula_plan: {
    ...COURSE_RULES,
    fieldGroups: [['effectiveFrom', 'effectiveTime']],
    getItemKeys: { changedTerms: (term: string) => term },
    conflictAudience: 'both',
  },
  skipped_feed: {
    getDate: (data) => data.localDate,
    getNaturalKey: (data) => [data.planId, data.localDate, data.localTime],
    identityFields: ['planId', 'localDate', 'localTime'],
  },
  supply: {
    getNaturalKey: (data) => [data.itemId],
    fieldGroups: [
      ['packageCount', 'packageName', 'packageAmount', 'unit', 'countedOn', 'countedTime'],
    ],
  },
  lab_result: {
    getDate: (data) => data.collectedAt,
    silentFields: ['enteredAt'],
    fieldGroups: [
      ['value', 'comparator', 'unit', 'rangeLow', 'rangeHigh', 'analyte'],
      ['collectedAt', 'collectedTime'],
    ],
  },
  pending_sample: { fieldGroups: [['collectedAt', 'collectedTime']] },
  sample_schedule: { getNaturalKey: () => [], fieldGroups: [['startDate', 'intervalDays']] },
  growth_measurement: { getNaturalKey: (data) => [data.kind, data.measuredOn] },
  growth_reference: { getNaturalKey: () => [] },
  diagnosis: { fieldGroups: [['code', 'label']] },
  emergency_plan: {
    getNaturalKey: () => [],
    getItemKeys: { contacts: ({ label }: { label: string }) => label },
    conflictAudience: 'both',
  },
  sick_day_stage: {
    getItemKeys: {
      targets: ({ nutrient }: { nutrient: string }) => nutrient,
      feeds: ({ id }: { id: string }) => id,
    },
    nestedFields: ['feeds'],
    conflictAudience: 'both',
  },
  // Undated, because a stage runs until it is ended, however long ago it started.
  sick_day_event: { fieldGroups: [['at', 'localDate', 'localTime']] },
  check_in: {
    getDate: (data) => data.localDate,
    getInstant: (data) => data.at,
    fieldGroups: [['at', 'localDate', 'localTime']],
  },
  import_part: { getDate: (data) => data.localDate, conflictAudience: 'nobody' },
  device_sample: {
    getDate: (data) => data.localDate,
    getNaturalKey: (data) => [data.kind, data.source, data.localDate],
    conflictAudience: 'nobody',
  },
} satisfies EntityRegistry;

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export const DATED_ENTITY_NAMES = ENTITY_NAMES.filter(isDatedEntity);

export function isEntityName(value: unknown): value is EntityName {
  return typeof value === 'string' && value in ENTITIES;
}

/** A stored record can be of an entity that only a newer release knows. */
export function getRules<E extends EntityName>(entity: E): EntityRules<EntityData[E]> {
  return ENTITIES[entity] ?? {};
}

export function isDatedEntity(entity: EntityName): entity is DatedEntityName {
  return getRules(entity).getDate !== undefined;
}

export function getMergeRules(entity: EntityName): MergeRules<Record<string, unknown>> {
  return getRules(entity) as MergeRules<Record<string, unknown>>;
}

export function getRecordDate<E extends EntityName>(
  entity: E,
  data: EntityData[E],
): LocalDate | undefined {
  return getRules(entity).getDate?.(data);
}

export function getRecordInstant<E extends EntityName>(entity: E, data: EntityData[E]): string {
  return getRules(entity).getInstant?.(data) ?? '';
}

/** Returns undefined for an entity without a natural key, whose IDs are random. */
export function deriveRecordId<E extends EntityName>(
  profileId: string,
  entity: E,
  data: EntityData[E],
): string | undefined {
  if (entity === 'profile') return profileId;
  const naturalKey = getRules(entity).getNaturalKey?.(data);
  return naturalKey && deriveUuid([entity, ...naturalKey].join('/'), profileId);
}

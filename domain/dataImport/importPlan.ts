import { parse as parseUuid, v5 as deriveUuid } from 'uuid';

import type { ProfileRecords } from '@/domain/dataExport/profileData';
import type { LocalDate } from '@/types/dates';
import type { EntityName } from '@/types/records';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { getFoodKey } from './foodRows';
import { DAILY_TOTAL_FOOD_ID, isDayPlaceholder } from './importedFoodIds';
import { redateInitialTargets } from './importedTargets';
import {
  type EntityRecord,
  forEachInSteps,
  type ImportedRecord,
  type ImportProblem,
  type ImportResult,
  type ProblemCode,
  type Steps,
} from './importTypes';
import { getLabResultKey } from './measurementRows';

export type Addition = EntityRecord & { id: string };

/** What an import would do. It only adds: no record of the profile is changed. */
export interface ImportPlan {
  additions: Addition[];
  /** The records that the profile already has. */
  duplicateCount: number;
  /** The days that have entries already, and would get more. */
  overlappingDayCount: number;
  problems: ImportProblem[];
}

export interface Destination {
  profileId: string;
  /** All the records of each entity that the file has. */
  records: Partial<ProfileRecords>;
  /** Undefined for an entity without a natural key. */
  getNaturalId(record: EntityRecord): string | undefined;
}

/** Equal rows of one file are separate records, so each is numbered. */
function createIdDeriver({ profileId, getNaturalId }: Destination) {
  const namespace = parseUuid(profileId);
  const occurrenceCounts = new Map<string, number>();
  return (record: ImportedRecord): string => {
    const naturalId = getNaturalId(record);
    if (naturalId !== undefined) return naturalId;
    if ('id' in record) return record.id;
    const occurrenceCount = (occurrenceCounts.get(record.key) ?? 0) + 1;
    occurrenceCounts.set(record.key, occurrenceCount);
    return deriveUuid(`${record.key}/${occurrenceCount}`, namespace);
  };
}

function indexExistingRecords({ records }: Destination): Map<string, object> {
  const index = new Map<string, object>();
  for (const [entity, list] of Object.entries(records)) {
    for (const record of list) index.set(`${entity}/${record.id}`, record);
  }
  // A result or a food that was typed by hand has an unrelated ID.
  for (const result of records.lab_result ?? []) index.set(getLabResultKey(result), result);
  for (const food of records.custom_food ?? []) index.set(getFoodKey(food), food);
  return index;
}

/** The fields that decide whether an existing record says the same as an imported one. */
const COMPARED_FIELDS: Partial<Record<EntityName, string[]>> = {
  lab_result: ['value', 'unit'],
  custom_food: ['per100g'],
  food_log: ['grams', 'snapshot'],
};

function hasSameValues({ entity, data }: EntityRecord, other: object): boolean {
  const fields =
    COMPARED_FIELDS[entity] ?? Object.keys(data).filter((name) => name !== 'enteredAt');
  return fields.every((field) => isJsonEqual(Reflect.get(data, field), Reflect.get(other, field)));
}

/** A day has either a daily total or entries: both would count its food twice. */
function createDayChecker({ records }: Destination) {
  const logs = records.food_log ?? [];
  const loggedDates = new Set(logs.map(({ localDate }) => localDate));
  const totalDates = new Set(
    logs.filter(({ foodId }) => foodId === DAILY_TOTAL_FOOD_ID).map(({ localDate }) => localDate),
  );
  const overlappingDates = new Set<LocalDate>();

  function checkDay({ entity, data }: EntityRecord): ProblemCode | null {
    if (entity !== 'food_log' || !loggedDates.has(data.localDate)) return null;
    if (data.foodId === DAILY_TOTAL_FOOD_ID) return 'dayHasEntries';
    if (totalDates.has(data.localDate)) return 'dayHasTotal';
    if (!isDayPlaceholder(data.foodId)) overlappingDates.add(data.localDate);
    return null;
  }
  return { checkDay, overlappingDates };
}

export function* planImport(result: ImportResult, destination: Destination): Steps<ImportPlan> {
  const deriveId = createIdDeriver(destination);
  const existingRecords = indexExistingRecords(destination);
  const { checkDay, overlappingDates } = createDayChecker(destination);
  const additions = new Map<string, Addition>();
  const problems = new Map(result.problems.map((problem) => [problem.row, problem]));
  let duplicateCount = 0;

  const records = redateInitialTargets(result.records, destination.records.target ?? []);
  yield* forEachInSteps(records, (record) => {
    const { row, entity, data } = record;
    if (problems.get(row)?.code === 'dayHasEntries') return;
    const id = deriveId(record);
    const address = `${entity}/${id}`;
    const existing =
      existingRecords.get(address) ?? ('key' in record ? existingRecords.get(record.key) : null);
    const duplicate = existing ?? additions.get(address)?.data;
    const conflictCode = existing ? 'keptExisting' : 'conflictsInFile';
    const code = duplicate ? !hasSameValues(record, duplicate) && conflictCode : checkDay(record);
    if (code) problems.set(row, { row, code });
    else if (duplicate) duplicateCount += 1;
    else additions.set(address, { entity, data, id } as Addition);
  });

  return {
    additions: [...additions.values()],
    duplicateCount,
    overlappingDayCount: overlappingDates.size,
    problems: [...problems.values()].sort((left, right) => left.row - right.row),
  };
}

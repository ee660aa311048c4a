import type { Addition } from '@/domain/dataImport/importPlan';
import type { EntityData, RecordEdit, SyncedRecord } from '@/types/records';
import { toLocalDate } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/math';
import { compareText } from '@/utils/text';

import { getRecordDate, isEntityName } from './entities';

type ImportPart = EntityData['import_part'];

type ImportOrigin = Pick<ImportPart, 'importId' | 'fileName' | 'importedAt'>;

/** Few enough that one save does not freeze the screen. At most `maxRecordsPerImportPart`. */
export const IMPORT_BATCH_SIZE = 250;

/** Joins consecutive groups into batches. Only a group above `IMPORT_BATCH_SIZE` is split. */
function packGroups<Item>(groups: readonly Item[][]): Item[][] {
  const batches: Item[][] = [];
  for (const group of groups) {
    for (let start = 0; start < group.length; start += IMPORT_BATCH_SIZE) {
      const items = group.slice(start, start + IMPORT_BATCH_SIZE);
      const batch = batches.at(-1);
      if (batch && batch.length + items.length <= IMPORT_BATCH_SIZE) batch.push(...items);
      else batches.push(items);
    }
  }
  return batches;
}

/** In the order of the partitions, so that uploading a batch rewrites few of them. */
function groupByDate(additions: readonly Addition[]): Addition[][] {
  const groups = groupBy(additions, ({ entity, id, data }) => getRecordDate(entity, data) ?? id);
  return [...groups.keys()].sort().map((key) => groups.get(key) ?? []);
}

/** A part is filed under its first record's date, so that launch does not read a long import's. */
function createPartEdits(batch: readonly Addition[], origin: ImportOrigin): RecordEdit[] {
  return [...groupBy(batch, ({ entity }) => entity)].map(([recordEntity, records]) => {
    const firstDate = records[0] && getRecordDate(records[0].entity, records[0].data);
    const localDate = firstDate ?? toLocalDate(origin.importedAt);
    const recordIds = records.map(({ id }) => id);
    return { entity: 'import_part', data: { ...origin, localDate, recordEntity, recordIds } };
  });
}

/**
 * Each batch is one save, with the parts that list its records for undoing. The entities with the
 * fewest records come first, so that an interruption leaves targets and prescriptions whole.
 */
export function createImportBatches(
  additions: readonly Addition[],
  origin: ImportOrigin,
): RecordEdit[][] {
  const groups = [...groupBy(additions, ({ entity }) => entity).values()]
    .sort((left, right) => left.length - right.length)
    .flatMap((records) => (records.length > IMPORT_BATCH_SIZE ? groupByDate(records) : [records]));
  return packGroups(groups).map((batch) => [...createPartEdits(batch, origin), ...batch]);
}

interface ImportSummary extends ImportPart {
  recordCount: number;
  parts: SyncedRecord<'import_part'>[];
}

/** Newest first. */
export function listImports(allParts: readonly SyncedRecord<'import_part'>[]): ImportSummary[] {
  return [...groupBy(allParts, ({ importId }) => importId).values()]
    .flatMap((parts) => {
      const recordCount = sumBy(parts, ({ recordIds }) => recordIds.length);
      return parts[0] ? [{ ...parts[0], recordCount, parts }] : [];
    })
    .sort((left, right) => compareText(right.importedAt, left.importedAt));
}

/** Deletes each part after the records that it lists, so that an interrupted undo can resume. */
export function createUndoBatches(parts: readonly SyncedRecord<'import_part'>[]): RecordEdit[][] {
  const groups = parts.map(({ id: partId, recordEntity: entity, recordIds }): RecordEdit[] => [
    ...(isEntityName(entity)
      ? recordIds.map((id) => ({ entity, id, data: null }) as RecordEdit)
      : []),
    { entity: 'import_part', id: partId, data: null },
  ]);
  return packGroups(groups);
}

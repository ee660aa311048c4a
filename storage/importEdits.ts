import type { Addition } from '@/domain/dataImport/importPlan';
import { API_LIMITS } from '@/types/apiLimits';
import type { EntityData, RecordEdit, SyncedRecord } from '@/types/records';
import { toLocalDate } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/math';
import { compareText } from '@/utils/text';

import { getRecordDate, isEntityName } from './entities';

type ImportPart = EntityData['import_part'];

/**
 * The additions, and the parts that list them for undoing. A part is filed under the date of its
 * first record, so that a long import's list is spread over the history and not read at launch.
 */
export function createImportEdits(
  additions: readonly Addition[],
  origin: Pick<ImportPart, 'importId' | 'fileName' | 'importedAt'>,
): RecordEdit[] {
  const parts: RecordEdit[] = [];
  for (const [recordEntity, records] of groupBy(additions, ({ entity }) => entity)) {
    for (let start = 0; start < records.length; start += API_LIMITS.maxRecordsPerImportPart) {
      const slice = records.slice(start, start + API_LIMITS.maxRecordsPerImportPart);
      const firstDate = slice[0] && getRecordDate(slice[0].entity, slice[0].data);
      const localDate = firstDate ?? toLocalDate(origin.importedAt);
      const recordIds = slice.map(({ id }) => id);
      parts.push({
        entity: 'import_part',
        data: { ...origin, localDate, recordEntity, recordIds },
      });
    }
  }
  return [...parts, ...additions];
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

/** Deletes what the `parts` of one import list, and then the parts. */
export function createUndoImportEdits(parts: readonly SyncedRecord<'import_part'>[]): RecordEdit[] {
  const deletions = parts.flatMap(({ recordEntity: entity, recordIds }) =>
    isEntityName(entity) ? recordIds.map((id) => ({ entity, id, data: null }) as RecordEdit) : [],
  );
  return [
    ...deletions,
    ...parts.map(({ id }): RecordEdit => ({ entity: 'import_part', id, data: null })),
  ];
}

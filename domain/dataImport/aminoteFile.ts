import { z } from 'zod';

import { FORMAT_VERSION, JSON_FORMATS, pickData } from '@/domain/dataExport/jsonExport';
import recordRules from '@/types/apiRecordRules.json';
import { RECORD_SCHEMAS } from '@/types/apiRecords';
import type { EntityData, EntityName } from '@/types/records';
import { createParser } from '@/utils/createParser';
import { toInstant } from '@/utils/dates';
import { memoizeByValue } from '@/utils/memoizeByValue';

import {
  forEachInSteps,
  type ImportedRecord,
  type ImportResult,
  MAX_ROW_COUNT,
  type Steps,
  toProblem,
  UnreadableError,
} from './importTypes';

/** A profile's export, or a file of shared foods. */
export interface AminoteFile {
  /** Whose export it is. */
  profile: EntityData['profile'] | null;
  rows: { number: number; entity: string; value: unknown }[];
}

const MAX_TIME = Date.UTC(2999, 0);

const documentSchema = z.object({
  format: z.enum(JSON_FORMATS),
  formatVersion: z.number(),
  records: z.record(z.string(), z.array(z.unknown())),
});
const identifiedSchema = z.object({
  id: z.guid(),
  updatedAt: z.number().min(0).max(MAX_TIME).catch(0),
});

/** These describe the exported profile itself, and how its records got there. */
const SKIPPED_ENTITIES: readonly string[] = ['profile', 'import_part'] satisfies EntityName[];

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnreadableError('damagedJson');
  }
}

export function parseAminoteFile(text: string): AminoteFile {
  const { data: document } = documentSchema.safeParse(parseJson(text));
  if (!document) throw new UnreadableError('otherJson');
  if (document.formatVersion > FORMAT_VERSION) throw new UnreadableError('newerFile');
  const rows = Object.entries(document.records)
    .flatMap(([entity, values]) => values.map((value) => ({ entity, value })))
    .map((row, index) => ({ ...row, number: index + 1 }))
    .filter(({ entity }) => !SKIPPED_ENTITIES.includes(entity));
  if (rows.length > MAX_ROW_COUNT) throw new UnreadableError('tooManyRows', { max: MAX_ROW_COUNT });
  const profile = RECORD_SCHEMAS.profile.safeParse(document.records.profile?.[0]).data;
  return { profile: (profile as EntityData['profile'] | undefined) ?? null, rows };
}

const getParsers = memoizeByValue((entity: EntityName) => {
  const rules = { ...recordRules.entities[entity], $defs: recordRules.$defs };
  return {
    parseFields: createParser<Record<string, unknown>>(RECORD_SCHEMAS[entity]),
    // The server's limits on each field. `RECORD_SCHEMAS` has only the types and the defaults.
    checkRules: createParser(z.fromJSONSchema(rules as z.core.JSONSchema.JSONSchema)),
  };
});

function getParsedValue<Output>({ data, error }: z.ZodSafeParseResult<Output>): Output {
  if (error)
    throw new UnreadableError('invalidField', { field: error.issues[0]?.path.join('.') || 'id' });
  return data;
}

function readRecord({ number: row, entity, value }: AminoteFile['rows'][number]): ImportedRecord {
  if (!Object.keys(RECORD_SCHEMAS).includes(entity)) throw new UnreadableError('newerRecord');
  const name = entity as EntityName;
  const { id, updatedAt } = getParsedValue(identifiedSchema.safeParse(value));
  const { parseFields, checkRules } = getParsers(name);
  const fields = getParsedValue(parseFields(value));
  getParsedValue(checkRules(fields));
  const data = pickData(name, fields);
  // Without it, records are ordered by their last write, which the import replaces.
  if (data.enteredAt === null) data.enteredAt = toInstant(updatedAt);
  return { row, entity, id, data } as ImportedRecord;
}

export function* readAminoteFile({ rows }: AminoteFile): Steps<ImportResult> {
  const result: ImportResult = { records: [], problems: [] };
  yield* forEachInSteps(rows, (row) => {
    try {
      result.records.push(readRecord(row));
    } catch (error) {
      result.problems.push(toProblem(row.number, error));
    }
  });
  return result;
}

import type { LocalDate } from '@/types/dates';
import type { EntityData, EntityName } from '@/types/records';

import type importText from '../../locales/en/dataImport.json';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;
export const MAX_ROW_COUNT = 200_000;

export type ProblemCode = keyof (typeof importText)['problems'];

/** Why a row, or with `row` 0 the whole file, cannot be imported. */
export interface ImportProblem {
  /** As a spreadsheet numbers it. In a JSON file, the record's position. */
  row: number;
  code: ProblemCode;
  /** The interpolation values of the code's message. */
  values?: Record<string, string | number>;
}

export class UnreadableError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly values?: ImportProblem['values'],
  ) {
    super(`The input is unreadable: ${code}.`);
  }
}

/** Rethrows any error but an `UnreadableError`. */
export function toProblem(row: number, error: unknown): ImportProblem {
  if (!(error instanceof UnreadableError)) throw error;
  return { row, code: error.code, values: error.values };
}

export type EntityRecord = { [E in EntityName]: { entity: E; data: EntityData[E] } }[EntityName];

/** `key` identifies the record in this file and in any later export of the same data. */
export type KeyedRecord = EntityRecord & { key: string };

/** A record of an Aminote file keeps its `id`, which other records refer to. */
export type ImportedRecord = EntityRecord & { row: number } & ({ key: string } | { id: string });

export interface ImportResult {
  records: ImportedRecord[];
  problems: ImportProblem[];
}

export interface ImportContext {
  today: LocalDate;
  birthDate?: LocalDate;
  /** The names of the entries that stand for a daily total and for what a diary left out. */
  entryNames: { dailyTotal: string; notLogged: string };
}

/** A computation that yields its completed fraction, so that its caller can pause it. */
export type Steps<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 500;

export function* forEachInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Steps<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    yield start / items.length;
    items.slice(start, start + ITEMS_PER_STEP).forEach((item) => visitItem(item));
  }
}

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

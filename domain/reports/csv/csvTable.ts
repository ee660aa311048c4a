import type { CsvRow } from '@/domain/documents/csv';

/** The file holds several tables, one under another. */
export interface CsvTable {
  title: string;
  header: readonly string[];
  rows: readonly CsvRow[];
}

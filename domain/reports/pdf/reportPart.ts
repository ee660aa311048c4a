import type { Html } from '@/domain/documents/html';
import type { Table } from '@/domain/documents/table';

/** One titled item of a section. A `table` may run over several pages; `content` never breaks. */
export type ReportPart = { title: string; note?: string } & ({ table: Table } | { content: Html });

/** The cell of a value that does not exist. */
export const NO_VALUE = '–';

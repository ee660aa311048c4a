import { type AminoteFile, parseAminoteFile } from './aminoteFile';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, UnreadableError } from './importTypes';
import { parseTable, type Table } from './table';

export type SourceFile = ({ format: 'aminote' } & AminoteFile) | { format: 'table'; table: Table };

const WORKBOOK_NAME = /\.(xlsx?|ods|numbers)$/i;
/** What bytes that are not UTF-8 text decode to. */
const UNDECODED_CHARACTER = /[\0\ufffd]/;

/** Refuses a file without reading it. */
export function checkFile(name: string, byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES)
    throw new UnreadableError('tooLarge', { max: MAX_FILE_MEGABYTES });
  if (WORKBOOK_NAME.test(name)) throw new UnreadableError('workbook');
}

export function parseSourceFile(text: string): SourceFile {
  // A byte order mark counts as white space.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new UnreadableError('emptyFile');
  if (trimmedText.startsWith('{')) return { format: 'aminote', ...parseAminoteFile(trimmedText) };
  if (UNDECODED_CHARACTER.test(text)) throw new UnreadableError('notUtf8');
  return { format: 'table', table: parseTable(text) };
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Papa from 'papaparse';

import { runServerCommand, type ServerEnvironment } from '../stack/serverProcess';

/** Imports `rows` as a CSV file with the operator's command. Repeating it adds nothing. */
export async function importRows(
  dataset: 'places' | 'products',
  rows: readonly object[],
  environment: ServerEnvironment,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'aminote-import-'));
  try {
    const filePath = path.join(directory, `${dataset}.csv`);
    await writeFile(filePath, Papa.unparse([...rows]));
    await runServerCommand([dataset, 'import', filePath], environment);
  } finally {
    await rm(directory, { recursive: true });
  }
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Papa from 'papaparse';

import type { Account } from '../stack/account';
import { DATABASE_URL } from '../stack/database';
import { runServerCommand, type ServerEnvironment } from '../stack/serverProcess';
import { SAMPLE_PLACES, SAMPLE_SUGGESTION } from './samplePlaces';

/** Imports the invented places with the operator's command. Repeating it adds nothing. */
export async function importSamplePlaces(
  environment: ServerEnvironment = { DATABASE_URL },
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'aminote-places-'));
  try {
    const filePath = path.join(directory, 'places.csv');
    await writeFile(filePath, Papa.unparse(SAMPLE_PLACES));
    await runServerCommand(['places', 'import', filePath], environment);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export async function suggestSamplePlace({ api }: Account): Promise<void> {
  await api.POST('/places/suggestions', { body: SAMPLE_SUGGESTION });
}

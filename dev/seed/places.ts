import type { Account } from '../stack/account';
import { DATABASE_URL } from '../stack/database';
import type { ServerEnvironment } from '../stack/serverProcess';
import { importRows } from './importRows';
import { SAMPLE_PLACES, SAMPLE_SUGGESTION } from './samplePlaces';

export function importSamplePlaces(
  environment: ServerEnvironment = { DATABASE_URL },
): Promise<void> {
  return importRows('places', SAMPLE_PLACES, environment);
}

export async function suggestSamplePlace({ api }: Account): Promise<void> {
  await api.POST('/places/suggestions', { body: SAMPLE_SUGGESTION });
}

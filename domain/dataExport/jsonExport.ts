import { NUTRIENT_UNITS } from '@/constants/nutrients';
import type { Instant } from '@/types/dates';

import type { ProfileData } from './profileData';

const FORMAT_VERSION = 1;

/** The records as they are stored, in the shapes of the API's schema. Unknown values are null. */
export function createJsonExport({ members, records }: ProfileData, exportedAt: Instant): string {
  const document = {
    format: 'aminote-profile',
    formatVersion: FORMAT_VERSION,
    exportedAt,
    nutrientUnits: NUTRIENT_UNITS,
    members,
    records,
  };
  return JSON.stringify(document, null, 2);
}

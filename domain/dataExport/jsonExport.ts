import { NUTRIENT_UNITS } from '@/constants/nutrients';
import { RECORD_SCHEMAS } from '@/types/apiRecords';
import type { Instant } from '@/types/dates';
import type { EntityName } from '@/types/records';

import type { ProfileData, ProfileRecords } from './profileData';

export const FORMAT_VERSION = 1;
export const JSON_FORMATS = ['aminote-profile', 'aminote-foods'] as const;

/** The records as they are stored, in the shapes of the API's schema. Unknown values are null. */
export function createJsonExport(
  { members, formerMembers, records }: ProfileData,
  exportedAt: Instant,
): string {
  const document = {
    format: 'aminote-profile',
    formatVersion: FORMAT_VERSION,
    exportedAt,
    nutrientUnits: NUTRIENT_UNITS,
    members,
    formerMembers,
    records: {
      ...records,
      // With `needsUpdate`, `status` is this release's fallback and not the stored value.
      med_dose: records.med_dose.map((dose) =>
        dose.needsUpdate ? { ...dose, status: null } : dose,
      ),
    },
  };
  return JSON.stringify(document, null, 2);
}

/** A profile's own foods and their servings, without anything that names the profile or a member. */
export function createFoodsExport(
  records: Pick<ProfileRecords, 'custom_food' | 'custom_serving'>,
): string {
  const foodIds = new Set(records.custom_food.map(({ id }) => id));
  const servings = records.custom_serving.filter(({ foodId }) => foodIds.has(foodId));
  const document = {
    format: 'aminote-foods',
    formatVersion: FORMAT_VERSION,
    nutrientUnits: NUTRIENT_UNITS,
    records: {
      custom_food: records.custom_food.map((food) => ({
        id: food.id,
        ...pickData('custom_food', food),
      })),
      custom_serving: servings.map((serving) => ({
        id: serving.id,
        ...pickData('custom_serving', serving),
      })),
    },
  };
  return JSON.stringify(document, null, 2);
}

/** The fields of the entity's schema, without metadata such as the profile and the author. */
export function pickData(entity: EntityName, record: object): Record<string, unknown> {
  const fields = Object.keys(RECORD_SCHEMAS[entity].shape);
  return Object.fromEntries(fields.map((field) => [field, Reflect.get(record, field)]));
}

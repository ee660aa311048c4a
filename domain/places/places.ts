import type { Schemas } from '@/types/records';

export type PlaceType = Schemas['PlaceResult']['type'];
/** A result of the city search has no distance. */
export type Place = Schemas['PlaceResult'] & { distanceMeters?: number };
export type PlaceSuggestion = Schemas['PendingPlace'];

export const PLACE_TYPES = ['store', 'restaurant'] as const satisfies readonly PlaceType[];

/** The distinct credits that the licenses of `places` require. */
export function listAttributions(places: readonly Place[]): string[] {
  return [...new Set(places.flatMap(({ attribution }) => attribution ?? []))];
}

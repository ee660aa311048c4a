import { randomUUID } from 'node:crypto';

import { splitWords } from '@/domain/foodSearch/terms';
import { API_LIMITS } from '@/types/apiLimits';
import type { Coordinates } from '@/types/location';
import type { Schemas } from '@/types/records';
import type { User } from '@/types/sync';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { SAMPLE_PLACES } from '../seed/samplePlaces';
import { BackendError, defineRoute, type Route } from './routing';

const METERS_PER_DEGREE = 111_195;

const PLACES: Schemas['PlaceResult'][] = SAMPLE_PLACES.map((place) => ({
  ...place,
  id: randomUUID(),
  attribution: null,
}));

/** By user ID, which is unique across backends. Newest first. */
const suggestionsByUser = new Map<string, Schemas['PendingPlace'][]>();

function listSuggestions(user: User): Schemas['PendingPlace'][] {
  return suggestionsByUser.get(user.id) ?? [];
}

function listPlaces(type: string | null | undefined): Schemas['PlaceResult'][] {
  return PLACES.filter((place) => !type || place.type === type);
}

/** An equirectangular approximation, exact enough within the search radius. */
function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const eastDegrees = (to.longitude - from.longitude) * Math.cos((from.latitude * Math.PI) / 180);
  return Math.round(Math.hypot(eastDegrees, to.latitude - from.latitude) * METERS_PER_DEGREE);
}

export const placeRoutes: Route[] = [
  defineRoute('get', '/places', ({ query: { city = '', type } }) =>
    listPlaces(type).filter((place) => {
      const [placeCity, query] = [splitWords(place.city).join(' '), splitWords(city).join(' ')];
      return placeCity.startsWith(query) || query.startsWith(`${placeCity} `);
    }),
  ),
  defineRoute('post', '/places/nearby', ({ body }) =>
    listPlaces(body.type)
      .map((place) => ({ ...place, distanceMeters: getDistanceMeters(body, place) }))
      .filter(({ distanceMeters }) => distanceMeters <= API_LIMITS.nearbyRadiusMeters)
      .sort((left, right) => left.distanceMeters - right.distanceMeters),
  ),
  defineRoute('get', '/places/suggestions', ({ user }) => listSuggestions(user)),
  defineRoute('post', '/places/suggestions', ({ user, body }) => {
    const earlier = listSuggestions(user).find((other) =>
      isJsonEqual(other, { ...body, id: other.id }),
    );
    if (earlier) return earlier;
    if (listSuggestions(user).length >= API_LIMITS.maxPendingSuggestions) {
      throw new BackendError(409, 'suggestion_limit_reached');
    }
    const suggestion = { ...body, id: randomUUID() };
    suggestionsByUser.set(user.id, [suggestion, ...listSuggestions(user)]);
    return suggestion;
  }),
  defineRoute('delete', '/places/suggestions/{suggestionId}', ({ user, path }) => {
    const remainingSuggestions = listSuggestions(user).filter(({ id }) => id !== path.suggestionId);
    suggestionsByUser.set(user.id, remainingSuggestions);
  }),
];

import { randomUUID } from 'node:crypto';

import { matchesQuery } from '@/domain/foodSearch/nameLists';
import { API_LIMITS } from '@/types/apiLimits';
import type { Schemas } from '@/types/records';

import { SAMPLE_PRODUCTS } from '../seed/sampleProducts';
import { BackendError, defineRoute, type Route } from './routing';

/** By user ID, which is unique across backends. Oldest first. */
const offersByUser = new Map<string, Schemas['PendingProduct'][]>();

export const productRoutes: Route[] = [
  defineRoute('get', '/products', ({ query: { query = '' } }) => ({
    products: SAMPLE_PRODUCTS.filter(
      ({ id, name, brand }) =>
        id.endsWith(`:${query.replace(/^0+/, '')}`) || matchesQuery(`${name} ${brand}`, query),
    ),
    isCatalogEmpty: false,
  })),
  defineRoute('get', '/products/suggestions', ({ user }) => offersByUser.get(user.id) ?? []),
  defineRoute('post', '/products/suggestions', ({ user, body }) => {
    const otherOffers = (offersByUser.get(user.id) ?? []).filter(
      ({ name, brand }) => name !== body.name || brand !== body.brand,
    );
    if (otherOffers.length >= API_LIMITS.maxPendingSuggestions) {
      throw new BackendError(409, 'suggestion_limit_reached');
    }
    const offer = { ...body, id: randomUUID() };
    offersByUser.set(user.id, [...otherOffers, offer]);
    return offer;
  }),
  defineRoute('delete', '/products/suggestions/{suggestionId}', ({ user, path }) => {
    const offers = offersByUser.get(user.id) ?? [];
    offersByUser.set(
      user.id,
      offers.filter(({ id }) => id !== path.suggestionId),
    );
  }),
];

import { expect } from '@playwright/test';

import { getData } from '@/api/client';
import { importRows } from '@/dev/seed/importRows';
import { SAMPLE_PRODUCT_ROWS, SAMPLE_PRODUCTS } from '@/dev/seed/sampleProducts';

import { getTestUrls } from '../support/testUrls';
import { describeEachBackend, test } from './fixtures';

const [POUCH] = SAMPLE_PRODUCTS;
const { name, brand, label, serving, isFormula, containsAspartame } = POUCH;
const OFFER = { name, brand, label, serving, isFormula, containsAspartame };

const listOffers = ({ api }) => getData(api.GET('/products/suggestions'));
const sendOffer = ({ api }) => getData(api.POST('/products/suggestions', { body: OFFER }));

test.beforeAll(() => importRows('products', SAMPLE_PRODUCT_ROWS, getTestUrls().serverEnvironment));

describeEachBackend(() => {
  for (const [query, products] of [
    ['sample pouc', [POUCH]],
    ['0020000001', [POUCH]],
    ['apple quavers', []],
  ]) {
    test(`searches products for "${query}"`, async ({ owner }) => {
      const result = await getData(owner.api.GET('/products', { params: { query: { query } } }));

      expect(result).toEqual({ products, isCatalogEmpty: false });
    });
  }

  test('keeps one pending offer of a product, for its author only', async ({
    owner,
    caregiver,
  }) => {
    await sendOffer(owner);
    const { id } = await sendOffer(owner);

    expect(await listOffers(owner)).toEqual([{ ...OFFER, id }]);
    expect(await listOffers(caregiver)).toEqual([]);
  });

  test('withdraws an offer', async ({ owner }) => {
    const path = { suggestionId: (await sendOffer(owner)).id };

    await owner.api.DELETE('/products/suggestions/{suggestionId}', { params: { path } });

    expect(await listOffers(owner)).toEqual([]);
  });
});

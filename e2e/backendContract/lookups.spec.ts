import { expect } from '@playwright/test';

import { getData } from '@/api/client';
import { API_LIMITS } from '@/types/apiLimits';

import { describeEachBackend, test } from './fixtures';
import { expectError } from './requests';

const SUGGESTION = { type: 'store', city: 'Köln', address: '', notes: '' };

const search = ({ api }, path, query) => getData(api.GET(path, { params: { query: { query } } }));
const getArticle = ({ api }, code) =>
  getData(api.GET('/diagnoses/{code}/article', { params: { path: { code } } }));
const suggestPlace = ({ api }, name = 'Shop') =>
  getData(api.POST('/places/suggestions', { body: { ...SUGGESTION, name } }));
const listSuggestions = ({ api }) => getData(api.GET('/places/suggestions'));

describeEachBackend(() => {
  test('finds a drug by the start of its brand name, in any letter case', async ({ owner }) => {
    const [drug] = await search(owner, '/drugs', 'KUV');

    expect(drug).toMatchObject({
      name: 'Kuvan',
      genericName: expect.stringMatching(/^sapropterin/i),
    });
  });

  test('finds a diagnosis by its code or its common name', async ({ owner }) => {
    for (const query of ['E70.0', 'pku']) {
      const [diagnosis] = await search(owner, '/diagnoses', query);

      expect(diagnosis).toMatchObject({ code: 'E70.0', label: 'Classical phenylketonuria' });
    }
  });

  test('answers a word that nothing has with an empty list', async ({ owner }) => {
    expect(await search(owner, '/drugs', 'qqqqzzzz')).toEqual([]);
    expect(await search(owner, '/diagnoses', 'qqqqzzzz')).toEqual([]);
  });

  test('serves the article of a code’s category, or 404', async ({ owner }) => {
    expect(await getArticle(owner, 'J45.20')).toMatchObject({ matchedCode: 'J45' });
    await expectError(getArticle(owner, 'W56.01XA'), 404, 'not_found');
  });

  test('lists recipes with their ingredients in grams', async ({ owner }) => {
    const [recipe] = await getData(owner.api.GET('/recipes'));

    expect(recipe.ingredients[0]).toEqual({
      foodId: expect.any(String),
      grams: expect.any(Number),
      text: expect.any(String),
    });
  });

  test('finds no place in an unknown city or at sea', async ({ owner: { api } }) => {
    const body = { latitude: 0, longitude: -30, type: null };

    expect(await getData(api.GET('/places', { params: { query: { city: 'Qqz' } } }))).toEqual([]);
    expect(await getData(api.POST('/places/nearby', { body }))).toEqual([]);
  });

  test('shows a suggestion only to its author, until withdrawn', async ({ owner, caregiver }) => {
    const { id: suggestionId } = await suggestPlace(owner);
    expect(await listSuggestions(owner)).toMatchObject([{ id: suggestionId, name: 'Shop' }]);
    expect(await listSuggestions(caregiver)).toEqual([]);

    await owner.api.DELETE('/places/suggestions/{suggestionId}', {
      params: { path: { suggestionId } },
    });

    expect(await listSuggestions(owner)).toEqual([]);
  });

  test('stores a repeated suggestion once', async ({ owner }) => {
    expect(await suggestPlace(owner)).toEqual(await suggestPlace(owner));
  });

  test('limits a user’s pending suggestions', async ({ owner }) => {
    for (let count = 0; count < API_LIMITS.maxPendingSuggestions; count += 1) {
      await suggestPlace(owner, `Shop ${count}`);
    }

    await expectError(suggestPlace(owner), 409, 'suggestion_limit_reached');
  });
});

import { BAKED_APPLES } from '@/dev/backend/recipeRoutes';
import { importSamplePlaces } from '@/dev/seed/places';
import { SAMPLE_POSITION, SAMPLE_SUGGESTION } from '@/dev/seed/samplePlaces';
import { createFoodLogEdit } from '@/dev/seed/sampleRecords';
import { LOCATION_PERMISSION_KEY } from '@/dev/standIns/location';
import { MILLISECONDS_PER_HOUR } from '@/utils/dates';

import { expect, test } from '../support/fixtures';
import { getTestUrls } from '../support/testUrls';
import { captureScreen } from './captureScreen';

const NEARBY_PATH = '/discover?section=nearby';
const EXPIRED_CACHE_AGE_MS = 7 * MILLISECONDS_PER_HOUR;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const isRecipesUrl = (url: URL) => url.pathname === '/recipes';

test.beforeAll(() => importSamplePlaces(getTestUrls().serverEnvironment));

test('browsing and logging recipes', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ records: [createFoodLogEdit('09040', 430)] });
  const page = await openPhone(owner, { path: '/discover' });
  await expect(page.getByText('24 recipes')).toBeVisible();
  await captureScreen(page, 'recipes-list');
  await captureScreen(page, 'recipes-all', { height: 3800 });

  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No matching recipes')).toBeVisible();
  await captureScreen(page, 'recipes-no-match');

  await page.getByRole('searchbox').fill('pancakes');
  await page.getByRole('button', { name: /Banana pancakes/ }).click();
  await expect(page.getByText('Recipe by Aminote')).toBeVisible();
  await captureScreen(page, 'recipe-detail');
  await page.getByRole('checkbox', { name: /Mash the banana/ }).click();
  await captureScreen(page, 'recipe-detail-full', { height: 1900 });

  await page.getByRole('button', { name: 'Log a serving' }).click();
  await page.getByRole('button', { name: '1½', exact: true }).click();
  await captureScreen(page, 'recipe-log');
});

test('recipes without a connection or without values', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, {
    path: '/discover',
    prepare: (newPage) => newPage.route(isRecipesUrl, (route) => route.abort()),
  });
  await expect(page.getByText('Offline — try later')).toBeVisible();
  await captureScreen(page, 'recipes-offline');

  const unknownRecipe = {
    ...BAKED_APPLES,
    id: 'unknown',
    title: 'Slow-baked orchard fruit with cinnamon, vanilla and a low-protein crumble topping',
    ingredients: [...BAKED_APPLES.ingredients, { foodId: 'new', grams: 50, text: 'Crumble mix' }],
  };
  const json = [BAKED_APPLES, unknownRecipe];
  await page.route(isRecipesUrl, (route) => route.fulfill({ json, headers: CORS_HEADERS }), {
    times: 1,
  });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('2 recipes')).toBeVisible();
  await page.clock.setFixedTime(Date.now() + EXPIRED_CACHE_AGE_MS);
  await page.reload();
  await expect(page.getByText('saved on this phone')).toBeVisible();
  await captureScreen(page, 'recipes-cached');

  await page.getByRole('button', { name: /Slow-baked/ }).click();
  await expect(page.getByText('No values for this recipe')).toBeVisible();
  await captureScreen(page, 'recipe-no-values');
});

test('places near the user', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, { path: NEARBY_PATH, geolocation: SAMPLE_POSITION });
  await expect(page.getByText('Low-protein food nearby')).toBeVisible();
  await captureScreen(page, 'nearby-intro');

  await page.context().grantPermissions(['geolocation']);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Little Fern Market')).toBeVisible();
  await captureScreen(page, 'nearby-list');

  await page.getByRole('button', { name: 'Suggest a place' }).click();
  await page.getByLabel('Name', { exact: true }).fill(SAMPLE_SUGGESTION.name);
  await page.getByRole('button', { name: 'Send suggestion' }).click();
  await expect(page.getByText('Enter the city.')).toBeVisible();
  await captureScreen(page, 'nearby-suggest');

  await page.getByLabel('Street address').fill(SAMPLE_SUGGESTION.address);
  await page.getByRole('textbox', { name: 'City' }).fill(SAMPLE_SUGGESTION.city);
  await page.getByRole('button', { name: 'Send suggestion' }).click();
  await expect(page.getByText('Awaiting review', { exact: true })).toBeVisible();
  await captureScreen(page, 'nearby-suggested');
});

test('places by city', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, { path: NEARBY_PATH, permissions: [] });
  await expect(page.getByText('Where are you looking?')).toBeVisible();
  await captureScreen(page, 'nearby-denied');

  await page.getByRole('searchbox').fill('san');
  await expect(page.getByText('5 places')).toBeVisible();
  await captureScreen(page, 'nearby-city');

  await page.getByRole('searchbox').fill('Atlantis');
  await expect(page.getByText('No places in')).toBeVisible();
  await captureScreen(page, 'nearby-empty');

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('Lyon');
  await expect(page.getByText('Offline — try later')).toBeVisible();
  await captureScreen(page, 'nearby-offline');
});

test('loading recipes, and a server without any', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, {
    path: '/discover',
    prepare: (newPage) => newPage.route(isRecipesUrl, () => {}),
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'recipes-loading');

  await page.route(isRecipesUrl, (route) => route.fulfill({ json: [], headers: CORS_HEADERS }));
  await page.reload();
  await expect(page.getByText(/^No recipes/)).toBeVisible();
  await captureScreen(page, 'recipes-empty');
});

test('a blocked location, and loading places', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, {
    path: NEARBY_PATH,
    prepare: (newPage) =>
      newPage.addInitScript((key) => localStorage.setItem(key, 'blocked'), LOCATION_PERMISSION_KEY),
  });
  await expect(page.getByRole('button', { name: /settings/i })).toBeVisible();
  await captureScreen(page, 'nearby-blocked');

  await page.route(
    (url) => url.pathname === '/places',
    () => {},
  );
  await page.getByRole('searchbox').fill('Lyon');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'nearby-loading');
});

import { importSamplePlaces } from '@/dev/seed/places';
import { SAMPLE_POSITION } from '@/dev/seed/samplePlaces';

import { expect, test } from './support/fixtures';
import { getTestUrls } from './support/testUrls';

test.beforeAll(() => importSamplePlaces(getTestUrls().serverEnvironment));

test('acceptance 9: with location denied, Nearby shows the city search and no error', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  // Chromium denies every permission that is not in the list.
  const page = await openPhone(owner, { permissions: [] });
  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('tab', { name: 'Nearby' }).click();

  await expect(page.getByRole('searchbox', { name: 'City' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.getByRole('searchbox', { name: 'City' }).fill('SAN JOSE');
  await expect(page.getByText('Little Fern Market')).toBeVisible();
  await expect(page.getByText('Harbor Light Grocer')).toBeHidden();
});

test('with location granted, places within 10 km are listed nearest first', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, {
    path: '/discover?section=nearby',
    geolocation: SAMPLE_POSITION,
    permissions: ['geolocation'],
  });
  await expect(page.getByRole('button', { name: /^Directions to/ })).toHaveCount(4);
  await expect(page.getByText(/^[\d.]+ km$/)).toHaveText(['0.4 km', '1.4 km', '2.8 km', '6.4 km']);
});

test('a recipe loaded earlier is logged while the API is unreachable, and then syncs', async ({
  createFamily,
  openPhone,
}) => {
  const { owner, profileId } = await createFamily();
  const page = await openPhone(owner, { path: '/discover' });
  await expect(page.getByText('24 recipes')).toBeVisible();
  const apiPattern = `${getTestUrls().apiUrl}/**`;
  await page.route(apiPattern, (route) => route.abort());
  await page.reload();

  await page.getByRole('button', { name: /Banana pancakes/ }).click();
  await page.getByRole('button', { name: 'Log a serving' }).click();
  await page.getByRole('radio', { name: 'Breakfast' }).click();
  await page.getByRole('button', { name: 'Add to Breakfast' }).click();
  await expect(page.getByText('1 serving · recipe')).toBeVisible();

  await page.unroute(apiPattern);
  await page.reload();
  await expect(async () => {
    await owner.syncRecords();
    const logs = owner.stores.data.getState().index.getEntityIndex(profileId, 'food_log');
    expect(logs?.listRecords()).toMatchObject([{ snapshot: { name: 'Banana pancakes' } }]);
  }).toPass();
});

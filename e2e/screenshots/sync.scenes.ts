import { createDailySchedule, createSampleMedication } from '@/dev/seed/medications';
import { createFoodLogEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { createEmergencyPlanEdit } from '@/dev/seed/wellbeing';
import { toLocalTime } from '@/utils/dates';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const BANANA_ID = '09040';
const isSyncUrl = (url) => url.pathname === '/sync';

test('conflicts', async ({ createFamily, createAccount, openPhone }) => {
  const records = [
    createFoodLogEdit(BANANA_ID, 55),
    createFoodLogEdit('09003', 80, 'snack'),
    createEmergencyPlanEdit(),
  ];
  const { owner, profileId } = await createFamily({ records });
  const dad = await createAccount('Dad');
  await owner.addCaregiver(profileId, dad);
  const session = owner.stores.session.getSession();
  const [banana, apple] = await session.readRecords(profileId, 'food_log');
  const [plan] = await session.readRecords(profileId, 'emergency_plan');
  const edit = (entity, base, changes) => ({
    entity,
    id: base.id,
    base,
    data: changes && { ...base, ...changes },
  });
  await owner.saveRecords(profileId, [
    edit('food_log', banana, { grams: 150 }),
    edit('emergency_plan', plan, {
      instructions: 'Stop protein and give the emergency drink every two hours.',
    }),
    edit('food_log', apple, { grams: 95 }),
  ]);
  await dad.saveRecords(profileId, [
    edit('food_log', banana, { grams: 200 }),
    edit('emergency_plan', plan, { instructions: 'Call the on-call dietitian first.' }),
    edit('food_log', apple, null),
  ]);

  const page = await openPhone(owner);
  await expect(page.getByText('3 changes overlapped')).toBeVisible();
  await captureScreen(page, 'sync-conflict-banner', { height: 1300 });
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Amount: 150 g')).toBeVisible();
  await captureScreen(page, 'sync-conflicts', { height: 1300 });
});

test('records of a newer release', async ({ createFamily, openPhone }) => {
  const { owner, profileId } = await createFamily({ records: [createFoodLogEdit(BANANA_ID, 55)] });
  const page = await openPhone(owner);
  await page.route(isSyncUrl, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replace('"kind":"limit"', '"kind":"range"'),
    });
  });
  const session = owner.stores.session.getSession();
  const target = (await session.readRecords(profileId, 'target')).find(
    ({ nutrient }) => nutrient === 'protein',
  );
  await owner.saveRecords(profileId, [{ entity: 'target', data: { ...target, dailyLimit: 8 } }]);
  await expect(page.getByText('Update Aminote to see this')).toBeVisible();
  await captureScreen(page, 'sync-unreadable');
});

test('an outdated app', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ records: createSampleMedication('Sapropterin').edits });
  const prepare = (page) =>
    page.route(isSyncUrl, (route) =>
      route.continue({ headers: { ...route.request().headers(), 'aminote-schema-version': '1' } }),
    );
  const page = await openPhone(owner, { prepare });
  await expect(page.getByText('Update Aminote to sync')).toBeVisible();
  await captureScreen(page, 'sync-outdated');

  await page.goto('/medications/doses');
  await expect(page.getByText('This phone isn’t synced')).toBeVisible();
  await captureScreen(page, 'sync-doses-stale');
});

test('a history that is still arriving', async ({ createFamily, createAccount, openPhone }) => {
  const records = Array.from({ length: 600 }, (_, index) =>
    createFoodLogEdit(BANANA_ID, 60, 'lunch', getDateDaysAgo(Math.floor(index / 3))),
  );
  const { owner, profileId } = await createFamily({ profile: { displayName: 'Leo' }, records });
  const { owner: grandmother } = await createFamily();
  const page = await openPhone(grandmother);
  await page.route(isSyncUrl, (route) =>
    // Only the cursor of an unfinished download has a second part.
    new URL(route.request().url()).searchParams.get('since')?.includes('.')
      ? route.abort()
      : route.continue(),
  );
  await owner.addCaregiver(profileId, grandmother);
  await page.getByRole('button', { name: /Switch profile$/ }).click();
  await page.getByText('Leo', { exact: true }).click();
  await expect(page.getByText('Leo’s history is still arriving')).toBeVisible();
  await captureScreen(page, 'sync-downloading');
});

test('a dose with a status of a newer release', async ({ createFamily, openPhone }) => {
  const { edits, createDoseEdit } = createSampleMedication('Sapropterin');
  const { owner, profileId } = await createFamily({ records: edits });
  const page = await openPhone(owner);
  await page.route(isSyncUrl, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('"status":"taken"', '"status":"vomited"');
    await route.fulfill({ response, body });
  });
  await owner.saveRecords(profileId, [createDoseEdit(getDateDaysAgo(0), '08:00')]);

  await page.goto('/medications/doses');
  await expect(page.getByText(/update Aminote to see this dose/)).toBeVisible();
  await captureScreen(page, 'sync-dose-unknown');
});

test('a removed caregiver’s unsent dose', async ({ createFamily, createAccount, openPhone }) => {
  const schedule = createDailySchedule(toLocalTime(Date.now()));
  const records = createSampleMedication('Sapropterin', { schedule }).edits;
  const { owner, profileId } = await createFamily({ records });
  const dad = await createAccount('Dad');
  await owner.addCaregiver(profileId, dad);
  const page = await openPhone(dad);
  const takeButton = page.getByLabel(/^Mark as taken: Sapropterin/).first();
  await expect(takeButton).toBeVisible();
  await page.route(isSyncUrl, (route) => route.abort());
  await takeButton.click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await owner.stores.session.getSession().api.DELETE('/profiles/{profileId}/members/{userId}', {
    params: { path: { profileId, userId: dad.stores.session.getState().user.id } },
  });
  await page.unroute(isSyncUrl);
  await page.reload();

  await expect(page.getByText('The family hasn’t seen a dose that you recorded')).toBeVisible();
  await captureScreen(page, 'sync-unsent-dose-banner');
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Dose: Sapropterin')).toBeVisible();
  await captureScreen(page, 'sync-unsent-dose');
});

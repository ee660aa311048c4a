import type { Locator, Page } from '@playwright/test';

import { createCustomFoodEdit, createFood } from '@/__tests__/support/nutritionFixtures';
import { getColors } from '@/constants/theme';
import { createFoodLogEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { expect, test } from './support/fixtures';

const BANANA = '09040';
const STRAWBERRY = '09316';
const { success, danger } = getColors('light', 'green');
const crackerEdit = createCustomFoodEdit(
  createFood({ phe: 80, protein: 1.6 }, { name: 'Zesty crackers' }),
);

function getPhenylalanineRing(page: Page) {
  return page.getByRole('button', { name: /^Phenylalanine:/ });
}

async function expectRing(page: Page, consumed: number, color: string) {
  const ring = getPhenylalanineRing(page);
  await expect(ring).toHaveText(`${consumed}of 300 mg`);
  await expect(ring.locator('circle').last()).toHaveAttribute('stroke', color);
}

/** Uses touch events, since a mouse drag ends in a click. */
async function swipeLeft(row: Locator) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const devTools = await row.page().context().newCDPSession(row.page());
  for (let distance = 0; distance <= 120; distance += 20) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 - distance, y: y + height / 2 }],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function logCrackers(page: Page, amount: string) {
  await page.getByRole('button', { name: 'Add food to Lunch' }).click();
  await page.getByRole('searchbox').fill('zesty crackers');
  await page.getByRole('button', { name: /^Zesty crackers.*protein/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await page.getByRole('button', { name: 'Add to Lunch' }).click();
}

test('acceptance 2: 50 g at 80 mg per 100 g reads 40 of 300 mg, green', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({ records: [crackerEdit] });
  const page = await openPhone(owner);

  await logCrackers(page, '50');

  await expectRing(page, 40, success.fill);
});

test('acceptance 3: 310 mg turns the ring red with a banner, and logging goes on', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({ records: [crackerEdit] });
  const page = await openPhone(owner);

  await logCrackers(page, '387.5');
  await expectRing(page, 310, danger.fill);
  await expect(
    page.getByRole('alert').filter({ hasText: 'Phenylalanine is 10 mg over today’s limit' }),
  ).toBeVisible();

  await logCrackers(page, '50');
  await expectRing(page, 350, danger.fill);
});

test('an entry survives a restart without the server, then appears on a second device', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({ records: [crackerEdit] });
  const page = await openPhone(owner, { locale: 'de-DE' });
  await page.route(/\/sync(\?|$)/, (route) => route.abort());

  await logCrackers(page, '62,5');
  await expectRing(page, 50, success.fill);
  await page.reload();
  await expect(page.getByText('62,5 g')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Mia. Synced. Switch profile' })).toBeVisible();
  await expectRing(await openPhone(owner), 50, success.fill);
});

test('dinner in Los Angeles stays on its date for a caregiver in Berlin', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({ records: [crackerEdit] });
  // 19:30 on 1 March in Los Angeles, and 04:30 on 2 March in Berlin.
  const prepare = (page: Page) => page.clock.setSystemTime('2026-03-02T03:30:00Z');
  const losAngelesPage = await openPhone(owner, { timezoneId: 'America/Los_Angeles', prepare });
  await logCrackers(losAngelesPage, '50');
  await expectRing(losAngelesPage, 40, success.fill);

  const berlinPage = await openPhone(owner, { timezoneId: 'Europe/Berlin', prepare });
  await expect(berlinPage.getByText('Log your first food')).toBeVisible();
  await berlinPage.getByRole('button', { name: 'Previous day' }).click();

  await expect(berlinPage.getByText('Sunday, March 1')).toBeVisible();
  await expectRing(berlinPage, 40, success.fill);
});

test('yesterday’s meal is logged again in 1 tap', async ({ createFamily, openPhone }) => {
  const records = [BANANA, STRAWBERRY].map((foodId) =>
    createFoodLogEdit(foodId, 100, 'breakfast', getDateDaysAgo(1)),
  );
  const page = await openPhone((await createFamily({ records })).owner);

  await page.getByRole('button', { name: 'Copy yesterday’s Breakfast' }).click();

  await expectRing(page, 68, success.fill);
});

test('swiping an entry reveals Delete, and Undo restores it', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({ records: [createFoodLogEdit(BANANA, 100, 'breakfast')] });
  const page = await openPhone(owner);

  await swipeLeft(page.getByRole('button', { name: /^Banana/ }));
  await page.getByRole('button', { name: 'Delete Banana' }).click();
  await expect(getPhenylalanineRing(page)).toHaveText('0of 300 mg');
  await page.getByRole('button', { name: 'Undo' }).click();

  await expectRing(page, 49, success.fill);
});

test('swiping the week strip to the right opens the week before', async ({
  createFamily,
  openPhone,
}) => {
  const page = await openPhone((await createFamily()).owner);
  const { x, y, height } = await page.getByRole('group', { name: 'Week' }).boundingBox();

  await page.mouse.move(x + 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 230, y + height / 2, { steps: 8 });
  await page.mouse.up();

  const dayOfMonth = Number(getDateDaysAgo(7).slice(8));
  await expect(page.locator('[aria-current=date]')).toHaveText(new RegExp(`\\D${dayOfMonth}$`));
});

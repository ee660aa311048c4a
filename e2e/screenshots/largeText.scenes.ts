import type { Page } from '@playwright/test';

import { createMsudToddler, createPkuInfant } from '@/dev/seed/clinicVisits';
import { createDemoProfile } from '@/dev/seed/demoProfiles';

import { expect, test } from '../support/fixtures';
import { emulateFontScale } from '../support/largeText';
import { captureScreen } from './captureScreen';

const prepare = (page: Page) => emulateFontScale(page, 2);
const { data: profile, edits: records } = createDemoProfile('PKU', 30);
const TALL = { height: 1500 };

test('the tabs with text at 200%', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ profile, targets: [], records });
  const page = await openPhone(owner, { prepare });
  await expect(page.getByText('Banana').first()).toBeVisible();
  await captureScreen(page, 'large-text-today', { height: 2200 });

  await page.getByRole('tab', { name: 'Trends' }).click();
  await captureScreen(page, 'large-text-trends', TALL);

  await page.getByRole('tab', { name: 'Health' }).click();
  await captureScreen(page, 'large-text-medications', TALL);

  await page.getByRole('tab', { name: 'Labs' }).click();
  await captureScreen(page, 'large-text-labs', TALL);

  await page.getByRole('tab', { name: 'Discover' }).click();
  await captureScreen(page, 'large-text-discover', TALL);

  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'large-text-menu');

  await page.getByRole('menuitem', { name: 'Settings' }).click();
  await captureScreen(page, 'large-text-settings', TALL);
});

test('growth and blood spots with text at 200%', async ({ createFamily, openPhone }) => {
  const { data, edits } = createPkuInfant();
  const { owner } = await createFamily({ profile: data, targets: [], records: edits });
  const page = await openPhone(owner, { path: '/health?section=growth', prepare });
  await expect(page.getByText('mg Phe')).toBeVisible();
  await captureScreen(page, 'large-text-growth', { height: 2000 });

  await page.getByRole('tab', { name: 'Labs' }).click();
  await captureScreen(page, 'large-text-blood-spots', { height: 2400 });

  await page.getByRole('button', { name: /^Sample reminder/ }).click();
  await captureScreen(page, 'large-text-sample-reminder');
});

test('trends with sick days and text at 200%', async ({ createFamily, openPhone }) => {
  const { data, edits } = createMsudToddler();
  const { owner } = await createFamily({ profile: data, targets: [], records: edits });
  const page = await openPhone(owner, { path: '/trends', prepare });
  await expect(page.getByRole('slider', { name: 'Leucine level chart' })).toBeVisible();
  await captureScreen(page, 'large-text-trends-sick-days', { height: 2200 });
});

test('logging a food with text at 200%', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, { path: '/food/search', prepare });
  await page.getByRole('searchbox').fill('banana');
  await captureScreen(page, 'large-text-search');

  await page.getByText('Banana').first().click();
  await captureScreen(page, 'large-text-portion', TALL);
});

const PATHS = [
  '/food/quick',
  '/food/breastfeed',
  '/labs/edit',
  '/growth/edit',
  '/medications/edit',
  '/symptom',
  '/food/custom',
  '/targets',
  '/care-team',
  '/emergency-card',
  '/reports',
];

for (const path of PATHS) {
  test(`${path} with text at 200%`, async ({ createFamily, openPhone }) => {
    const { owner } = await createFamily();
    const page = await openPhone(owner, { path, prepare });
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await captureScreen(page, `large-text${path.replaceAll('/', '-')}`, TALL);
  });
}

test('signing in with text at 200%', async ({ openPhone }) => {
  const page = await openPhone(null, { prepare });
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, 'large-text-sign-in');
});

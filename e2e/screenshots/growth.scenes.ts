import { createMsudToddler, createPkuInfant } from '@/dev/seed/clinicVisits';
import { createMeasurementEdit } from '@/dev/seed/growth';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const GROWTH_PATH = '/health?section=growth';

test('an infant with PKU', async ({ createFamily, openPhone }) => {
  const { data, edits } = createPkuInfant();
  const { owner } = await createFamily({ profile: data, targets: [], records: edits });
  const page = await openPhone(owner, { path: GROWTH_PATH });
  await expect(page.getByText('mg Phe')).toBeVisible();
  await captureScreen(page, 'growth-infant', { height: 1200 });

  await page.getByRole('tab', { name: 'Labs' }).click();
  await captureScreen(page, 'labs-blood-spots', { height: 1500 });
  await page.getByRole('button', { name: /^Sample reminder/ }).click();
  await captureScreen(page, 'labs-reminder-sheet');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Record a sent sample/ }).click();
  await captureScreen(page, 'labs-sample-sheet');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Enter the result/ }).click();
  await page.getByLabel('Result', { exact: true }).fill('4.2');
  await page.getByRole('textbox', { name: 'Tyrosine' }).fill('61');
  await captureScreen(page, 'labs-form-two-analytes', { height: 1450 });
  await page.getByRole('button', { name: 'Save result' }).click();
  await expect(page.getByText('Is this right?')).toBeVisible();
  await captureScreen(page, 'labs-form-question');
});

test('a toddler with MSUD', async ({ createFamily, openPhone }) => {
  const { data, edits } = createMsudToddler();
  const { owner } = await createFamily({ profile: data, targets: [], records: edits });
  const page = await openPhone(owner, { path: '/trends' });
  await expect(page.getByRole('slider', { name: 'Leucine level chart' })).toBeVisible();
  await captureScreen(page, 'trends-sick-days', { height: 1300 });

  await page.goto('/growth/series?kind=length');
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'growth-series');

  await page.goto('/reports');
  await expect(page.getByRole('switch', { name: 'Sick days' })).toBeVisible();
  await captureScreen(page, 'reports-all-sections', { height: 1300 });
});

test('the first measurement', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path: GROWTH_PATH });
  await captureScreen(page, 'growth-empty');

  await page.getByRole('button', { name: 'Add measurement' }).click();
  await page.getByRole('radio', { name: 'lb and in' }).click();
  await page.getByLabel('Weight').fill('46');
  await page.getByLabel('Height').fill('460');
  await page.getByRole('button', { name: 'Save measurement' }).click();
  await captureScreen(page, 'growth-form-errors');

  await page.getByLabel('Height').fill('46');
  await page.getByRole('button', { name: 'Save measurement' }).click();
  await expect(page.getByRole('radio', { name: 'Female' })).toBeVisible();
  await captureScreen(page, 'growth-without-sex');
});

test('an adult', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    profile: { displayName: 'Sam', birthDate: '1994-08-03', relationship: 'self' },
    records: [71.2, 70.4, 72, 73.1].map((value, index) =>
      createMeasurementEdit('weight', value, index * 150),
    ),
  });
  const page = await openPhone(owner, { path: GROWTH_PATH });
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'growth-adult');
});

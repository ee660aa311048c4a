import { createLabHistoryEdits, createLabResultEdit } from '@/dev/seed/labs';
import { createFoodLogEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const MEALS = [
  ['09040', 120, 'breakfast'],
  ['11508', 150, 'lunch'],
  ['11124', 80, 'snack'],
];

function createMeals(daysAgo, scale) {
  return MEALS.map(([foodId, grams, meal]) =>
    createFoodLogEdit(foodId, grams * scale, meal, getDateDaysAgo(daysAgo)),
  );
}

async function openLabs(openPhone, owner) {
  const page = await openPhone(owner, { path: '/health' });
  await page.getByRole('tab', { name: 'Labs' }).click();
  return page;
}

test('labs with history', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    records: [
      ...createLabHistoryEdits(),
      createLabResultEdit(7.1, 120, { unit: 'mg/dL', rangeLow: 2, rangeHigh: 6 }),
      ...createMeals(3, 1.3),
      ...createMeals(4, 1.1),
      ...createMeals(5, 0.9),
    ],
  });
  const page = await openLabs(openPhone, owner);
  await expect(page.getByRole('slider', { name: /^Phenylalanine chart/ })).toBeVisible();
  await captureScreen(page, 'labs-filled');

  await page.getByRole('button', { name: /^All \d+ results/ }).click();
  await captureScreen(page, 'labs-series', { height: 1200 });

  await page.getByRole('button', { name: /^420/ }).click();
  await captureScreen(page, 'labs-result');
});

test('labs without results, and the form', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const page = await openLabs(openPhone, owner);
  await captureScreen(page, 'labs-empty');

  await page.getByRole('button', { name: 'Add result' }).click();
  await page.getByLabel('Result', { exact: true }).fill('420');
  await page.getByRole('button', { name: /US guideline/ }).click();
  await captureScreen(page, 'labs-form', { height: 1150 });

  await page.getByLabel('Result', { exact: true }).fill('4x');
  await page.getByLabel('Lowest').fill('400');
  await page.getByRole('button', { name: 'Save result' }).click();
  await captureScreen(page, 'labs-form-errors', { height: 1150 });

  await page.getByLabel('Result', { exact: true }).fill('420');
  await page.getByLabel('Lowest').fill('120');
  await page.getByRole('button', { name: 'Save result' }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'labs-first-result');
});

test('labs with one-sided ranges and long text', async ({ createFamily, openPhone }) => {
  const homocysteine = { analyte: 'homocysteine', rangeLow: null, rangeHigh: 100 };
  const longAnalyte =
    'Urine organic acids: 3-hydroxypropionic and methylcitric acid, first morning';
  const { owner } = await createFamily({
    profile: { disorder: 'HCU' },
    records: [
      createLabResultEdit(60, 700, homocysteine),
      createLabResultEdit(5, 400, { ...homocysteine, comparator: '<' }),
      createLabResultEdit(88, 90, homocysteine),
      createLabResultEdit(130, 3, homocysteine),
      createLabResultEdit(125000, 9, { analyte: longAnalyte, unit: 'mmol/mol creatinine' }),
      createLabResultEdit(200, 30, {
        analyte: longAnalyte,
        comparator: '<',
        note: 'Taken at the hospital after a night of vomiting. The lab asked for a repeat.',
      }),
    ],
  });
  const page = await openLabs(openPhone, owner);
  await captureScreen(page, 'labs-one-sided', { height: 1100 });

  await page.getByRole('button', { name: /<200/ }).click();
  await captureScreen(page, 'labs-series-long', { height: 1100 });

  await page.getByRole('button', { name: /^<200/ }).click();
  await captureScreen(page, 'labs-result-long', { height: 1100 });

  await page.goto('/labs/result?id=unknown');
  await expect(page.getByText('This result was deleted')).toBeVisible();
  await captureScreen(page, 'labs-result-missing');
});

import { createIntakeEdit } from '@/__tests__/support/intakeEdits';
import { createLabHistoryEdits, createLabResultEdit } from '@/dev/seed/labs';
import { createTargetEdit, getDateDaysAgo, SAMPLE_TARGET_EDITS } from '@/dev/seed/sampleRecords';
import { createDeviceHistoryEdits, createMoodHistoryEdits } from '@/dev/seed/trends';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

/** Newest first, repeating. Null is an unlogged day. */
const DAILY_PHE = [
  184,
  null,
  296,
  342,
  255,
  288,
  262,
  231,
  248,
  205,
  276,
  222,
  240,
  259,
  198,
  245,
  251,
];

function createIntakeHistory(dayCount) {
  return Array.from({ length: dayCount }, (_, daysAgo) => {
    const phe = DAILY_PHE[daysAgo % DAILY_PHE.length];
    if (phe === null) return [];
    const values = { phe, protein: Math.round(phe / 4.6) / 10, kcal: 500 + phe * 3.8 };
    const unknownEntries = daysAgo % 23 === 12 ? [createIntakeEdit(daysAgo, { phe: null })] : [];
    return [createIntakeEdit(daysAgo, values), ...unknownEntries];
  }).flat();
}

test('trends with history', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    targets: [
      ...SAMPLE_TARGET_EDITS,
      createTargetEdit('phe', 350, { effectiveFrom: getDateDaysAgo(200) }),
      createTargetEdit('phe', 300, { effectiveFrom: getDateDaysAgo(40) }),
    ],
    records: [
      ...createIntakeHistory(90),
      ...createLabHistoryEdits(),
      ...createMoodHistoryEdits(90),
      ...createDeviceHistoryEdits(90),
    ],
  });
  const page = await openPhone(owner, { path: '/trends' });
  const chart = page.getByRole('slider', { name: 'Phenylalanine chart' });
  await expect(chart).toBeVisible();
  await captureScreen(page, 'trends-30-days', { height: 2300 });

  await page.getByRole('tab', { name: '7 days' }).click();
  await captureScreen(page, 'trends-7-days');

  await page.getByRole('tab', { name: '1 year' }).click();
  await captureScreen(page, 'trends-1-year');

  await page.getByRole('tab', { name: '90 days' }).click();
  await chart.click({ position: { x: 255, y: 90 } });
  await captureScreen(page, 'trends-90-days-selected');

  await page.getByRole('tab', { name: /^Steps/ }).click();
  await page.getByRole('slider', { name: 'Steps chart' }).click();
  await captureScreen(page, 'trends-devices-selected', { height: 2100 });
});

test('trends in exchanges, with little data', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    records: [
      { entity: 'exchange_unit', data: { nutrient: 'phe', milligrams: 50 } },
      ...createIntakeHistory(5),
      createLabResultEdit(420, 2),
      ...createMoodHistoryEdits(1),
      ...createDeviceHistoryEdits(1),
    ],
  });
  const page = await openPhone(owner, { path: '/trends' });
  await page.getByRole('slider', { name: 'Phenylalanine chart' }).click();
  await captureScreen(page, 'trends-sparse', { height: 1700 });
});

test('trends without data', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path: '/trends' });
  await expect(page.getByRole('button', { name: 'Log mood' })).toBeVisible();
  await captureScreen(page, 'trends-empty');
});

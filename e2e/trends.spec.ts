import { createIntakeEdit } from '@/__tests__/support/intakeEdits';

import { expect, test } from './support/fixtures';

/** The total of each day is 100 mg plus its age in days, and its food is named after that age. */
const NINETY_DAYS = Array.from({ length: 90 }, (_, daysAgo) =>
  createIntakeEdit(daysAgo, { phe: 100 + daysAgo }, { name: `Meal ${daysAgo}` }),
);

async function openNinetyDays(createFamily, openPhone) {
  const { owner } = await createFamily({ records: NINETY_DAYS });
  const page = await openPhone(owner, { path: '/trends' });
  await page.getByRole('tab', { name: '90 days' }).click();
  return { page, chart: page.getByRole('slider', { name: 'Phenylalanine chart' }) };
}

test('a tap selects one of 90 bars, and leads to that day on Today', async ({
  createFamily,
  openPhone,
}) => {
  const { page, chart } = await openNinetyDays(createFamily, openPhone);

  await chart.click({ position: { x: 10, y: 80 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /189 of 300 mg/);
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(chart).toHaveAttribute('aria-valuetext', /188 of 300 mg/);
  await page.getByRole('button', { name: /^Open \w+day/ }).click();

  await expect(page.getByText('Meal 88')).toBeVisible();
});

test('a drag across the chart moves the selected day', async ({ createFamily, openPhone }) => {
  const { page, chart } = await openNinetyDays(createFamily, openPhone);
  const { x, y, width } = (await chart.boundingBox())!;

  await page.mouse.move(x + 100, y + 80);
  await page.mouse.down();
  await page.mouse.move(x + width - 1, y + 80, { steps: 8 });
  await page.mouse.up();

  await expect(chart).toHaveAttribute('aria-valuetext', /100 of 300 mg, So far today/);
});

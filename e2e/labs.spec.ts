import { createLabResultEdit } from '@/dev/seed/labs';

import { expect, test } from './support/fixtures';

const LABS_PATH = '/health?section=labs';

test('acceptance 7: the Labs chart marks a result above its range', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, { path: LABS_PATH });

  await page.getByRole('button', { name: 'Add result' }).click();
  await page.getByLabel('Test', { exact: true }).fill('phenylalanine');
  await page.getByLabel('Result', { exact: true }).fill('420');
  await page.getByLabel('Unit', { exact: true }).fill('µmol/L');
  await page.getByLabel('Lowest').fill('120');
  await page.getByLabel('Highest').fill('360');
  await page.getByRole('button', { name: 'Save result' }).click();

  const chart = page.getByRole('slider', { name: 'Phenylalanine chart' });
  await expect(chart).toHaveAttribute('aria-valuetext', /420 µmol\/L, Above range/);
  await expect(chart.getByTestId('chart-above')).toBeVisible();
  const mark = await chart.getByTestId('chart-above').boundingBox();
  const band = await chart.getByTestId('chart-band').boundingBox();
  expect(mark!.y + mark!.height).toBeLessThan(band!.y);
});

test('a collection date is the same in Los Angeles and Auckland', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  const losAngeles = await openPhone(owner, { path: LABS_PATH, timezoneId: 'America/Los_Angeles' });
  const auckland = await openPhone(owner, { path: LABS_PATH, timezoneId: 'Pacific/Auckland' });

  await losAngeles.getByRole('button', { name: 'Add result' }).click();
  await losAngeles.getByLabel('Result', { exact: true }).fill('240');
  await losAngeles.getByRole('button', { name: /^Collection date/ }).click();
  await losAngeles.getByLabel('YYYY-MM-DD').fill('2025-03-01');
  await losAngeles.getByRole('button', { name: 'OK' }).click();
  await losAngeles.getByRole('button', { name: 'Save result' }).click();

  for (const page of [losAngeles, auckland]) {
    const chart = page.getByRole('slider');
    await expect(chart).toHaveAttribute('aria-valuetext', /^Mar 1, 2025:/);
    await expect(chart.getByText('Mar 1', { exact: true })).toBeVisible();
  }
});

test('a tap on the chart shows an earlier result in the unit of the series', async ({
  createFamily,
  openPhone,
}) => {
  const earlierResult = { analyte: 'Phe', unit: 'mg/dL', rangeLow: 2, rangeHigh: 6 };
  const { owner } = await createFamily({
    records: [createLabResultEdit(6, 30, earlierResult), createLabResultEdit(420, 1)],
  });
  const page = await openPhone(owner, { path: LABS_PATH });
  const chart = page.getByRole('slider', { name: 'Phenylalanine chart, 2 results' });

  await chart.click({ position: { x: 70, y: 80 } });

  await expect(chart).toHaveAttribute('aria-valuetext', /363 µmol\/L, In range/);
});

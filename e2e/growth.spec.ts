import { getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { expect, test } from './support/fixtures';

test('a weight entered in pounds reaches a second phone in kilograms, with its percentile', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({ profile: { birthDate: getDateDaysAgo(61) } });
  const page = await openPhone(owner, { path: '/health?section=growth' });
  const otherPhone = await openPhone(owner, { path: '/health?section=growth' });

  await page.getByRole('button', { name: 'Add measurement' }).click();
  await page.getByRole('radio', { name: 'lb and in' }).click();
  await page.getByLabel('Weight').fill('11');
  await page.getByLabel('Plus ounces').fill('14.5');
  await page.getByRole('button', { name: 'Save measurement' }).click();
  await page.getByRole('radio', { name: 'Male', exact: true }).click();

  await expect(otherPhone.getByRole('slider', { name: 'Weight chart' })).toHaveAttribute(
    'aria-valuetext',
    /^5.4 kg, .* 40th percentile$/,
  );
});

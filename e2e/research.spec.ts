import { getData } from '@/api/client';
import { createFoodLogEdit, SAMPLE_TARGET_EDITS } from '@/dev/seed/sampleRecords';
import { createMoodHistoryEdits } from '@/dev/seed/trends';

import { expect, test } from './support/fixtures';

const APPLE_ID = '09003';

test('acceptance 11: after Withdraw the status is withdrawn and no further records upload', async ({
  createFamily,
  openPhone,
}) => {
  const { owner, profileId } = await createFamily({ records: createMoodHistoryEdits(2) });
  const params = { query: { profileId } };
  const targetCount = SAMPLE_TARGET_EDITS.length;
  const page = await openPhone(owner, {
    path: '/research',
    prepare: (newPage) => newPage.clock.install(),
  });

  await page.getByRole('switch', { name: 'Share with research' }).click();
  await page.getByRole('dialog').getByRole('switch', { name: 'Diet' }).click();
  await page.getByRole('button', { name: 'I agree, start sharing' }).click();
  await expect(page.getByText(`${targetCount} entries shared`)).toBeVisible();
  await owner.saveRecords(profileId, [createFoodLogEdit(APPLE_ID, 100)]);
  await expect(page.getByText(`${targetCount + 1} entries shared`)).toBeVisible();

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Share with research' })).not.toBeChecked();

  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  const pull = page.waitForResponse(
    async (response) =>
      response.url().includes('/sync?') && (await response.text()).includes('dinner'),
  );
  await owner.saveRecords(profileId, [createFoodLogEdit(APPLE_ID, 50, 'dinner')]);
  await pull;
  await page.clock.runFor(5000);

  await expect(owner.api.POST('/research/contribute', { params })).rejects.toMatchObject({
    code: 'consent_required',
  });
  expect(await getData(owner.api.GET('/research/consent', { params }))).toMatchObject({
    status: 'withdrawn',
    contributedCount: targetCount + 1,
  });
  expect(requestedUrls.filter((url) => url.includes('/research/contribute'))).toEqual([]);
});

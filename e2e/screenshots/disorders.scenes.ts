import { DISORDERS } from '@/constants/disorders';
import { createDemoProfile } from '@/dev/seed/demoProfiles';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

for (const disorder of DISORDERS) {
  test(`a month with ${disorder}`, async ({ createFamily, openPhone }) => {
    const { data, edits } = createDemoProfile(disorder, 30);
    const { owner } = await createFamily({ profile: data, targets: [], records: edits });
    const page = await openPhone(owner);
    await expect(page.getByText('Banana').first()).toBeVisible();
    await captureScreen(page, `disorder-${disorder}-today`);

    await page.getByRole('tab', { name: 'Trends' }).click();
    await page.getByText('30 days', { exact: true }).click();
    await captureScreen(page, `disorder-${disorder}-trends`);

    await page.getByRole('tab', { name: 'Health' }).click();
    await page.getByRole('tab', { name: 'Labs' }).click();
    await captureScreen(page, `disorder-${disorder}-labs`);
  });
}

import { expect, test } from './support/fixtures';

test('data from the health store reaches the server and shows in Trends', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, { path: '/devices' });
  await page.getByRole('switch', { name: 'Apple Health' }).click();
  const upload = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('device_sample')),
  );
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await upload;
  await page.getByRole('button', { name: 'See it in Trends' }).click();
  await expect(page.getByRole('tab', { name: /^Sleep, .* h a night/ })).toBeVisible();

  const otherPhone = await openPhone(owner, { path: '/trends' });
  await expect(otherPhone.getByRole('tab', { name: /bpm on average/ })).toBeVisible();
});

import { expect, test } from './support/fixtures';

const PANEL_PATH = '/health?section=diagnoses';

test('acceptance 12: a diagnosis has health text online and says so offline', async ({
  createFamily,
  openPhone,
}) => {
  const page = await openPhone((await createFamily()).owner, { path: PANEL_PATH });
  await page.getByRole('button', { name: 'Add diagnosis' }).click();
  await page.getByRole('searchbox').fill('E70.0');
  await page.getByRole('button', { name: /Classical phenylketonuria/ }).click();
  await page.getByRole('button', { name: 'Save diagnosis' }).click();

  const infoButton = page.getByRole('button', { name: 'Info about Classical phenylketonuria' });
  await infoButton.click();
  await expect(page.getByText(/In PKU, the body cannot break down phenylalanine/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Read more on MedlinePlus' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.context().setOffline(true);
  await infoButton.click();
  await expect(page.getByText('Offline — try later')).toBeVisible();
});

test('a diagnosis found by a misspelled name reaches a second phone', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, { path: '/diagnoses/edit' });
  await page.getByRole('searchbox').fill('exzema');
  await page.getByRole('button', { name: /Atopic dermatitis, unspecified/ }).click();
  await page.getByRole('button', { name: 'Save diagnosis' }).click();

  const secondPage = await openPhone(owner, { path: PANEL_PATH });
  await expect(secondPage.getByRole('button', { name: /Atopic dermatitis.*L20\.9/ })).toBeVisible();
});

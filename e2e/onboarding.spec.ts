import dayjs from 'dayjs';

import { createTestEmail } from '@/dev/backend/testServer';

import { expect, test } from './support/fixtures';
import {
  fillPersonStep,
  pressContinue,
  requestSignInCode,
  submitSignInCode,
} from './support/onboarding';

const EIGHT_YEARS_AGO = dayjs().subtract(8, 'year').format('YYYY-MM-DD');

test('acceptance 1: a first sign-in leads through setup to an empty Today', async ({
  openPhone,
}) => {
  const page = await openPhone(null);
  await submitSignInCode(page, await requestSignInCode(page, createTestEmail()));

  await expect(page.getByRole('heading', { name: 'Who is this profile for?' })).toBeVisible();
  await fillPersonStep(page, {
    relationship: 'Someone I care for',
    name: 'Mia',
    birthDate: EIGHT_YEARS_AGO,
  });
  await pressContinue(page);
  await page.getByRole('radio', { name: 'Phenylketonuria (PKU)' }).click();
  await pressContinue(page);
  await page.getByRole('textbox', { name: 'Phenylalanine' }).fill('300');
  await page.getByRole('textbox', { name: 'Protein', exact: true }).fill('7');
  await page.getByRole('textbox', { name: 'Calories' }).fill('1500');
  await page.getByRole('button', { name: 'Finish' }).dblclick({ delay: 80 });

  await expect(page.getByText('Log your first food')).toBeVisible();
  await expect(page.getByText('of 300 mg')).toBeVisible();
  await expect(page.getByText('300 mg left')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mia. Synced. Switch profile' })).toBeVisible();
});

test('acceptance 4: an 8-year-old cannot set up their own profile', async ({
  createAccount,
  openPhone,
}) => {
  const page = await openPhone(await createAccount(), { viewport: { width: 320, height: 568 } });

  await fillPersonStep(page, { relationship: 'Myself', name: 'Mia', birthDate: EIGHT_YEARS_AGO });
  await pressContinue(page);

  await expect(page.getByRole('alert')).toContainText('A parent or guardian has to set up');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Mia');
  await expect(page.getByRole('heading', { name: 'Which disorder?' })).toBeHidden();
});

test('a later sign-in goes to Today without setup', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const page = await openPhone(null);

  await submitSignInCode(page, await requestSignInCode(page, owner.email));

  await expect(page.getByText('of 300 mg')).toBeVisible();
});

import { createTestEmail } from '@/dev/backend/testServer';
import { createFoodLogEdit, createTargetEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { expect, test } from '../support/fixtures';
import {
  fillPersonStep,
  pressContinue,
  requestSignInCode,
  submitSignInCode,
} from '../support/onboarding';
import { captureScreen } from './captureScreen';

test('sign-in', async ({ openPhone }) => {
  const page = await openPhone(null);
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await captureScreen(page, 'sign-in');

  await requestSignInCode(page, createTestEmail());
  await submitSignInCode(page, '00000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code');
});

test('first download fails', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const page = await openPhone(null, {
    prepare: (newPage) =>
      newPage.route(
        (url) => url.pathname === '/sync',
        (route) => route.abort(),
      ),
  });
  await submitSignInCode(page, await requestSignInCode(page, owner.email));
  await page.getByText('Offline — try later').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('setup', async ({ createAccount, openPhone }) => {
  const page = await openPhone(await createAccount());
  await fillPersonStep(page, {
    relationship: 'Myself',
    name: 'Mia',
    birthDate: getDateDaysAgo(3000),
  });
  await pressContinue(page);
  await captureScreen(page, 'setup-person');

  await page.getByRole('radio', { name: 'Someone I care for' }).click();
  await pressContinue(page);
  await page.getByRole('radio', { name: 'Urea cycle disorder' }).click();
  await captureScreen(page, 'setup-disorder');

  await pressContinue(page);
  await page.getByRole('textbox', { name: 'Calories' }).fill('1,400');
  await page.getByRole('button', { name: 'Finish' }).click();
  await captureScreen(page, 'setup-targets');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Phenylketonuria (PKU)' }).click();
  await pressContinue(page);
  await page.getByRole('switch', { name: 'My clinic counts in exchanges' }).click();
  await page.getByRole('textbox', { name: 'One exchange' }).fill('50');
  await page.getByRole('textbox', { name: 'Exchanges a day' }).fill('6');
  await captureScreen(page, 'setup-exchanges');

  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByText('Add a formula plan').waitFor();
  await captureScreen(page, 'setup-offers');
});

test('targets', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    records: [
      createTargetEdit('phe', 325, { dailyMinimum: 250, effectiveFrom: getDateDaysAgo(20) }),
      createTargetEdit('protein', 7.5, { effectiveFrom: getDateDaysAgo(-5) }),
      { entity: 'exchange_unit', data: { nutrient: 'phe', milligrams: 15 } },
    ],
  });
  const page = await openPhone(owner, { path: '/targets' });
  await page.getByRole('heading', { name: 'History' }).waitFor();
  await captureScreen(page, 'targets', { height: 1500 });

  await page.getByRole('button', { name: /^Your clinic’s rule/ }).click();
  await captureScreen(page, 'targets-free-foods');
  await page.getByRole('button', { name: 'Close' }).click();

  await page
    .getByRole('button', { name: /^Delete Phenylalanine/ })
    .first()
    .click();
  await captureScreen(page, 'targets-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: /^Phenylalanine \d/ }).click();
  await page.getByRole('textbox', { name: 'Daily amount' }).fill('350');
  await captureScreen(page, 'targets-edit');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'targets-discard');

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen(page, 'targets-saved');
});

test('shell', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    profile: { displayName: 'Maximiliana Wolfeschlegelstein' },
    records: [createFoodLogEdit('09040', 101, 'breakfast')],
  });
  const page = await openPhone(owner);
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'more-menu');

  await page.goto('/no-such-page');
  await page.getByRole('button', { name: 'Go to Today' }).waitFor();
  await captureScreen(page, 'not-found');
});

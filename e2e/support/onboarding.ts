import type { Page } from '@playwright/test';

import { getSignInCode, receiveEmail } from '@/dev/stack/mailInbox';

import { getTestUrls } from './testUrls';

/** Submits `email` on the sign-in screen and returns the code that the inbox receives. */
export async function requestSignInCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  const message = await receiveEmail(getTestUrls().inboxUrl, email, () =>
    page.getByRole('button', { name: 'Sign in' }).click(),
  );
  return getSignInCode(message);
}

export async function submitSignInCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await pressContinue(page);
}

export function pressContinue(page: Page) {
  return page.getByRole('button', { name: 'Continue' }).click();
}

export async function fillPersonStep(
  page: Page,
  person: { relationship: string; name: string; birthDate: string },
) {
  await page.getByRole('radio', { name: person.relationship }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(person.name);
  await page.getByRole('button', { name: /^Birth date/ }).click();
  await page.getByLabel('YYYY-MM-DD').fill(person.birthDate);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

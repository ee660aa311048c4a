import type { Page } from '@playwright/test';

/** The header capsule, whose name starts with the active profile and the sync state. */
export function getCapsule(page: Page) {
  return page.getByRole('button', { name: /Switch profile$/ });
}

export async function submitInvite(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Their email' }).fill(email);
  await page.getByRole('button', { name: 'Send invite' }).click();
}

export async function submitInviteCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

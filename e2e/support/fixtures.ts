import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';

import { createTestEmail } from '@/dev/backend/testServer';
import { SAMPLE_PROFILE, SAMPLE_TARGET_EDITS } from '@/dev/seed/sampleRecords';
import { Account } from '@/dev/stack/account';
import type { EntityData, RecordEdit } from '@/types/records';

import { type PhoneSession, seedLocalStorage } from './localStorage';
import { getTestUrls } from './testUrls';

const LAUNCH_TIMEOUT_MS = 120_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface PhoneOptions extends BrowserContextOptions {
  /** The route to open. */
  path?: string;
  apiUrl?: string;
  /** Runs before the app loads, for `page.route` and `page.clock`. */
  prepare?(page: Page): Promise<unknown>;
}

interface FamilyOptions {
  profile?: Partial<EntityData['profile']>;
  targets?: RecordEdit[];
  records?: RecordEdit[];
}

interface Fixtures {
  createAccount(displayName?: string): Promise<Account>;
  /** An owner with one profile, by default the sample PKU profile and its targets. */
  createFamily(options?: FamilyOptions): Promise<{ owner: Account; profileId: string }>;
  /** Opens the app in a browser context of its own, signed in and synced unless `account` is null. */
  openPhone(account: Account | null, options?: PhoneOptions): Promise<Page>;
}

/** Signs in once more, so that each phone has its own session. */
async function createPhoneSession({ email }: Account): Promise<PhoneSession> {
  const account = await Account.signIn(getTestUrls(), email);
  await account.close();
  const { keyValueStore, services } = account.phone;
  return { token: await services.tokenStore.getToken(), entries: keyValueStore.entries };
}

export const test = base.extend<Fixtures>({
  createAccount: async ({}, use) => {
    const accounts: Account[] = [];
    await use(async (displayName) => {
      const account = await Account.signIn(getTestUrls(), createTestEmail());
      accounts.push(account);
      if (displayName) await account.setDisplayName(displayName);
      return account;
    });
    await Promise.all(accounts.map((account) => account.close()));
  },

  createFamily: async ({ createAccount }, use) => {
    await use(async ({ profile, targets = SAMPLE_TARGET_EDITS, records = [] } = {}) => {
      const owner = await createAccount('Mom');
      const profileId = await owner.createProfile({ ...SAMPLE_PROFILE, ...profile }, [
        ...targets,
        ...records,
      ]);
      return { owner, profileId };
    });
  },

  openPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await use(async (account, { path = '/', apiUrl, prepare, ...contextOptions } = {}) => {
      const urls = getTestUrls();
      const session = account ? await createPhoneSession(account) : { token: null };
      const context = await browser.newContext({ baseURL: urls.appUrl, ...contextOptions });
      contexts.push(context);
      await seedLocalStorage(context, { ...urls, apiUrl: apiUrl ?? urls.apiUrl }, session);
      // Metro's Fast Refresh would reload the app in the middle of a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await prepare?.(page);
      await page.goto(path, { timeout: LAUNCH_TIMEOUT_MS });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

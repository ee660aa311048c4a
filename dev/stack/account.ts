import { type ApiClient, getData } from '@/api/client';
import { createStores, type Stores } from '@/stores/createStores';
import type { EntityData, RecordEdit, Schemas } from '@/types/records';

import { MemoryPhone, type Transport } from '../backend/memoryPhone';
import { getSignInCode, receiveEmail } from './mailInbox';
import type { StackUrls } from './testStack';

/** A user of the real server, driven through the app's own stores on a phone without screens. */
export class Account {
  private constructor(
    readonly email: string,
    readonly phone: MemoryPhone,
    readonly stores: Stores,
  ) {}

  /** Signs in with the emailed code, which creates the account if it is new. */
  static async signIn(
    { apiUrl, inboxUrl }: StackUrls,
    email: string,
    fetch: Transport['fetch'] = globalThis.fetch,
  ): Promise<Account> {
    // It syncs on demand, so it needs no live updates.
    const openSocket = () => ({ send() {}, close() {} });
    const phone = new MemoryPhone({ apiUrl, fetch, openSocket });
    const stores = createStores(phone.services);
    await stores.start();

    let challengeId = '';
    const message = await receiveEmail(inboxUrl, email, async () => {
      challengeId = await stores.session.actions.requestCode(email);
    });
    await stores.session.actions.signIn(challengeId, getSignInCode(message));
    const account = new Account(email, phone, stores);
    await account.syncRecords();
    return account;
  }

  get api(): ApiClient {
    return this.stores.session.getSession().api;
  }

  setDisplayName(displayName: string): Promise<void> {
    return this.stores.session.actions.updateDisplayName(displayName);
  }

  /** Resolves to the profile's ID once the server has it. */
  async createProfile(
    data: EntityData['profile'],
    edits: readonly RecordEdit[] = [],
  ): Promise<string> {
    const profileId = await this.stores.session.getSession().createProfile(data, edits);
    await this.syncRecords();
    return profileId;
  }

  /** Resolves to the records' IDs once the server has them. */
  async saveRecords(profileId: string, edits: readonly RecordEdit[]): Promise<string[]> {
    const ids = await this.stores.session.getSession().saveEdits(profileId, edits);
    await this.syncRecords();
    return ids;
  }

  async addCaregiver(
    profileId: string,
    caregiver: Account,
    terms: Omit<Schemas['InviteRequest'], 'email'> = {},
  ): Promise<void> {
    const { code } = await getData(
      this.api.POST('/profiles/{profileId}/invites', {
        params: { path: { profileId } },
        body: { email: caregiver.email, ...terms },
      }),
    );
    await caregiver.api.POST('/invites/accept', { body: { code } });
    await caregiver.syncRecords();
  }

  /** Throws if the sync fails or the server has refused a write. */
  async syncRecords(): Promise<void> {
    const isSynced = await this.stores.session.getSession().syncNow();
    const { refusals } = this.stores.data.getState();
    if (!isSynced || refusals.length > 0) {
      throw new Error(`Sync failed for ${this.email}; refusals: ${JSON.stringify(refusals)}.`);
    }
  }

  close(): Promise<void> {
    return this.stores.stop();
  }
}

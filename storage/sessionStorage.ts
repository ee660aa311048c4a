import { z } from 'zod';

import type { TokenStore } from '@/types/services';
import type { User } from '@/types/sync';

import { CHECKPOINT_KEY, getUserPrefix, OUTBOX_PREFIX, SESSION_KEY, USERS_PREFIX } from './keys';
import { parseStoredJson, type ScopedStore } from './scopedStore';

export interface Credentials {
  user: User;
  token: string;
}

const userSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
});

/** The signed-in user, in the key-value store, and the token, in the secure store. */
export class SessionStorage {
  constructor(
    private readonly storage: ScopedStore,
    private readonly tokenStore: TokenStore,
  ) {}

  /** The iOS keychain outlives an uninstall, so a token without a user is deleted. */
  async readCredentials(): Promise<Credentials | null> {
    const user = parseStoredJson(await this.storage.readValue(SESSION_KEY), userSchema);
    if (!user) {
      // A keychain failure must not block sign-in, and the next launch tries again.
      await this.tokenStore.deleteToken().catch(() => undefined);
      return null;
    }
    const token = await this.tokenStore.getToken();
    return token ? { user, token } : null;
  }

  /** The user is removed first and written last, so it is never paired with another's token. */
  async writeCredentials({ user, token }: Credentials): Promise<void> {
    await this.storage.removeKeys([SESSION_KEY]);
    await this.tokenStore.setToken(token);
    await this.writeUser(user);
  }

  writeUser(user: User): Promise<void> {
    return this.storage.writeJson(SESSION_KEY, user);
  }

  async removeCredentials(): Promise<void> {
    await this.storage.removeKeys([SESSION_KEY]);
    await this.tokenStore.deleteToken();
  }

  async removeUserData(userId: string): Promise<void> {
    const keys = await this.storage.listKeys();
    await this.removeDataKeys(keys.filter((key) => key.startsWith(getUserPrefix(userId))));
  }

  /**
   * Removes what other users' expired sessions left, except their unsent writes. Resolves to
   * whether there was anything.
   */
  async removeOtherUsersData(userId: string): Promise<boolean> {
    const keys = (await this.storage.listKeys()).filter(
      (key) =>
        key.startsWith(USERS_PREFIX) &&
        !key.startsWith(getUserPrefix(userId)) &&
        !key.includes(`/${OUTBOX_PREFIX}`),
    );
    await this.removeDataKeys(keys);
    return keys.length > 0;
  }

  /** Checkpoints go first: a cursor that outlived its records would never pull them again. */
  private async removeDataKeys(keys: readonly string[]): Promise<void> {
    await this.storage.removeKeys(keys.filter((key) => key.endsWith(`/${CHECKPOINT_KEY}`)));
    await this.storage.removeKeys(keys);
  }
}

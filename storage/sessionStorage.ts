import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';
import type { TokenStore } from '@/types/services';
import type { User } from '@/types/sync';

import {
  CHALLENGE_KEY,
  CHECKPOINT_KEY,
  getUserPrefix,
  OUTBOX_PREFIX,
  RECEIPTS_KEY,
  SESSION_EXPIRED_KEY,
  SESSION_KEY,
  USERS_PREFIX,
} from './keys';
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

const challengeSchema = z.object({ id: z.string(), email: z.string(), expiresAt: z.number() });

/** A sign-in whose code has been emailed. */
export type Challenge = z.infer<typeof challengeSchema>;

function isOutboxKey(key: string): boolean {
  return key.includes(`/${OUTBOX_PREFIX}`);
}

/**
 * The user, in the key-value store, and the token, in the secure store. An expired session keeps its
 * token, to learn of the account's deletion. A token without a user has yet to be revoked: its user
 * signed out offline, or the iOS keychain kept it through an uninstall.
 */
export class SessionStorage {
  constructor(
    private readonly storage: ScopedStore,
    private readonly tokenStore: TokenStore,
  ) {}

  async readUser(): Promise<User | undefined> {
    return parseStoredJson(await this.storage.readValue(SESSION_KEY), userSchema);
  }

  async isExpired(): Promise<boolean> {
    return parseStoredJson(await this.storage.readValue(SESSION_EXPIRED_KEY), z.boolean()) ?? false;
  }

  markExpired(): Promise<void> {
    return this.storage.writeJson(SESSION_EXPIRED_KEY, true);
  }

  async readTokenToRevoke(): Promise<string | null> {
    return (await this.readUser()) ? null : this.tokenStore.getToken();
  }

  /** The user is removed first and written last, so it is never paired with another's token. */
  async writeCredentials({ user, token }: Credentials): Promise<void> {
    await this.storage.removeKeys([SESSION_KEY, SESSION_EXPIRED_KEY, CHALLENGE_KEY]);
    await this.tokenStore.setToken(token);
    await this.writeUser(user);
  }

  writeUser(user: User): Promise<void> {
    return this.storage.writeJson(SESSION_KEY, user);
  }

  /** The data goes first: after a crash in between, the user is signed in and can sign out again. */
  async removeUser(userId: string, { keepsOutbox }: { keepsOutbox: boolean }): Promise<void> {
    await this.removeDataKeys(
      (key) => key.startsWith(getUserPrefix(userId)) && !(keepsOutbox && isOutboxKey(key)),
    );
    await this.storage.removeKeys([SESSION_KEY, SESSION_EXPIRED_KEY]);
  }

  /**
   * Removes what other users' expired sessions left, except their unsent writes. Resolves to
   * whether there was anything.
   */
  removeOtherUsersData(userId: string): Promise<boolean> {
    return this.removeDataKeys(
      (key) =>
        key.startsWith(USERS_PREFIX) && !key.startsWith(getUserPrefix(userId)) && !isOutboxKey(key),
    );
  }

  async readChallenge(): Promise<Challenge | undefined> {
    return parseStoredJson(await this.storage.readValue(CHALLENGE_KEY), challengeSchema);
  }

  writeChallenge(challenge: Challenge | null): Promise<void> {
    return challenge
      ? this.storage.writeJson(CHALLENGE_KEY, challenge)
      : this.storage.removeKeys([CHALLENGE_KEY]);
  }

  /** Receipts hold only IDs, and outlive sign-out and account deletion. */
  async readReceipts(): Promise<string[]> {
    return parseStoredJson(await this.storage.readValue(RECEIPTS_KEY), z.array(z.string())) ?? [];
  }

  async addReceipt(receipt: string): Promise<void> {
    const receipts = [...(await this.readReceipts()), receipt];
    await this.storage.writeJson(RECEIPTS_KEY, receipts.slice(-API_LIMITS.maxReceipts));
  }

  /** Checkpoints go first: a cursor that outlived its records would never pull them again. */
  private async removeDataKeys(isRemoved: (key: string) => boolean): Promise<boolean> {
    const keys = (await this.storage.listKeys()).filter(isRemoved);
    await this.storage.removeKeys(keys.filter((key) => key.endsWith(`/${CHECKPOINT_KEY}`)));
    await this.storage.removeKeys(keys);
    return keys.length > 0;
  }
}

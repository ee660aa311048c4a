import type { ZodType } from 'zod';

import { LOCAL_STATE_PREFIX } from './keys';
import { parseStoredJson, type ScopedStore } from './scopedStore';

/** A value that stays on this phone. Declare it once, as a module constant. */
export interface LocalStateDefinition<T> {
  name: string;
  /** `user` state is wiped at sign-out; `profile` state also when access to the profile ends. */
  scope: 'user' | 'profile';
  /** A stored value that does not match reads as `defaultValue`. */
  schema: ZodType<T>;
  defaultValue: T;
}

function getKey({ name, scope }: LocalStateDefinition<unknown>, profileId: string | null): string {
  return `${LOCAL_STATE_PREFIX}${scope === 'profile' ? profileId : 'user'}/${name}`;
}

export class LocalState {
  /** Each text is parsed on first use, so a large cache costs no parsing at launch. */
  private readonly storedTexts = new Map<string, string>();
  private readonly values = new Map<string, unknown>();

  constructor(private readonly store: ScopedStore) {}

  async loadEntries(keys: readonly string[]): Promise<void> {
    for (const [key, text] of await this.store.readEntries(keys)) this.storedTexts.set(key, text);
  }

  getValue<T>(definition: LocalStateDefinition<T>, profileId: string | null): T {
    const key = getKey(definition, profileId);
    if (!this.values.has(key)) {
      const value = parseStoredJson(this.storedTexts.get(key) ?? null, definition.schema);
      this.values.set(key, value === undefined ? definition.defaultValue : value);
    }
    return this.values.get(key) as T;
  }

  async setValue<T>(
    definition: LocalStateDefinition<T>,
    profileId: string | null,
    value: T,
  ): Promise<void> {
    const key = getKey(definition, profileId);
    await this.store.writeJson(key, value);
    this.values.set(key, value);
  }

  async removeProfile(profileId: string): Promise<void> {
    const keys = [...new Set([...this.storedTexts.keys(), ...this.values.keys()])].filter((key) =>
      key.startsWith(LOCAL_STATE_PREFIX + profileId),
    );
    await this.store.removeKeys(keys);
    for (const key of keys) {
      this.storedTexts.delete(key);
      this.values.delete(key);
    }
  }
}

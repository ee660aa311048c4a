/** The layout of the key-value store. docs/sync.md describes what each key holds. */

export const USERS_PREFIX = 'user/';
export const SESSION_KEY = 'session';
export const SESSION_EXPIRED_KEY = 'sessionExpired';
export const CHALLENGE_KEY = 'signInChallenge';
export const RECEIPTS_KEY = 'receipts';
export const PREFERENCES_KEY = 'preferences';

/** Outside the format version and the users' data: it is public, and can be downloaded again. */
export const RECIPE_CACHE_PREFIX = 'recipeCache/';

/** Outside the format version, so that a failed migration can be recorded. */
export const ERROR_LOG_KEY = 'errorLog';

export const CHECKPOINT_KEY = 'checkpoint';
/** Sorts before the prefixes below, so that one key range holds all that launch reads. */
export const DATED_RECORDS_PREFIX = 'dated/';
export const OUTBOX_PREFIX = 'outbox/';
export const UNDATED_RECORDS_PREFIX = 'undated/';
export const LOCAL_STATE_PREFIX = 'local/';

export function getVersionPrefix(formatVersion: number): string {
  return `v${formatVersion}/`;
}

export function getUserPrefix(userId: string): string {
  return `${USERS_PREFIX}${userId}/`;
}

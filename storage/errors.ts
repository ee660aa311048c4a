/** The phone's key-value store rejected a write, typically because it is full. */
export class StorageError extends Error {
  readonly code = 'storage_failed';

  constructor(cause: unknown) {
    super('The key-value store rejected a write.', { cause });
  }
}

/** A write outlived its session or the user's access to its profile. */
export class AccessEndedError extends Error {
  readonly code = 'not_a_member';
}

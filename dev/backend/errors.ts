import type { Schemas } from '@/types/records';

export class BackendError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
  ) {
    super(`The in-memory backend answered ${status} ${code}.`);
  }
}

/** The code of a request that got no answer: no connection, or a timeout. */
export const OFFLINE_CODE = 'offline';
/** The code of an answer that is not the API's own, such as a proxy's error page. */
export const SERVER_ERROR_CODE = 'server_error';

export class ApiError extends Error {
  constructor(
    /** The server's stable error code, `offline` or `server_error`. */
    readonly code: string,
    /** The HTTP status; 0 without an answer. */
    readonly status: number,
    /** Maps the path of each invalid field to its violation. */
    readonly fields: Readonly<Record<string, string>> = {},
  ) {
    super(`The request failed with code ${code} (status ${status}).`);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isSessionEndedError(error: unknown): boolean {
  return hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'session_revoked');
}

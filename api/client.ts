import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';
import type { paths } from '@/types/apiSchema';
import type { DataServices } from '@/types/services';

import { ApiError, isSessionEndedError, OFFLINE_CODE, SERVER_ERROR_CODE } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;
const LOOKUP_TIMEOUT_MS = 8000;
export const RECEIPT_HEADER = 'Aminote-Receipt';

const errorBodySchema = z.object({
  code: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

/** Every call rejects with `ApiError` unless the server answers with a success status. */
export type ApiClient = Client<paths>;

/** A client keeps one token for life, so no request can go out under the next user's session. */
export interface Authorization {
  token: string;
  /** A revoked session's data must be erased; an expired one's is kept. */
  onUnauthorized(isRevoked: boolean): void;
  /** Receives the signed record of a deletion, a removal or a transfer. It must not reject. */
  onReceipt?(receipt: string): Promise<void>;
}

/** A user waits on a lookup, and can safely repeat it. A page of sync may be large. */
function getTimeout({ method, url }: Request): number {
  const [path = ''] = url.split('?');
  const isLookup = method === 'GET' ? !path.endsWith('/sync') : path.endsWith('/places/nearby');
  return isLookup ? LOOKUP_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

/** Reads the body too, so that the timeout covers a connection that stalls after the headers. */
async function fetchWithTimeout(fetch: DataServices['fetch'], request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), getTimeout(request));
  request.signal?.addEventListener('abort', () => controller.abort());
  // On Android, expo/fetch never settles `text()` after an abort or a dropped connection.
  const abortPromise = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', reject);
  });
  async function readResponse(): Promise<Response> {
    const response = await fetch(new Request(request, { signal: controller.signal }));
    const receipt = response.headers.get(RECEIPT_HEADER);
    return new Response((await response.text()) || null, {
      status: response.status,
      headers: receipt === null ? {} : { [RECEIPT_HEADER]: receipt },
    });
  }
  try {
    return await Promise.race([readResponse(), abortPromise]);
  } catch {
    throw new ApiError(OFFLINE_CODE, 0);
  } finally {
    clearTimeout(timer);
  }
}

async function readApiError(response: Response): Promise<ApiError> {
  const { data: body } = errorBodySchema.safeParse(await response.json().catch(() => null));
  return new ApiError(body?.code ?? SERVER_ERROR_CODE, response.status, body?.fields ?? {});
}

export function createApiClient(
  { apiUrl, fetch }: Pick<DataServices, 'apiUrl' | 'fetch'>,
  authorization?: Authorization,
): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: {
      'Aminote-Schema-Version': API_LIMITS.schemaVersion,
      ...(authorization && { Authorization: `Bearer ${authorization.token}` }),
    },
    fetch: async (request) => {
      const response = await fetchWithTimeout(fetch, request);
      const receipt = response.headers.get(RECEIPT_HEADER);
      if (receipt !== null) await authorization?.onReceipt?.(receipt);
      if (response.ok) return response;
      const error = await readApiError(response);
      // The code, not the status: a 401 from a captive portal must not end the session.
      if (isSessionEndedError(error))
        authorization?.onUnauthorized(error.code === 'session_revoked');
      throw error;
    },
  });
}

/** Resolves to the body of a call: `await getData(api.GET('/account'))`. */
export async function getData<T>(call: Promise<{ data?: T; response: Response }>): Promise<T> {
  const { data, response } = await call.catch((error: Error) => {
    // A captive portal answers 200 with a page that is not JSON.
    throw error.name === 'SyntaxError' ? new ApiError(SERVER_ERROR_CODE, 200) : error;
  });
  if (data === undefined) throw new ApiError(SERVER_ERROR_CODE, response.status);
  return data;
}

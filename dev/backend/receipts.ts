import { RECEIPT_HEADER } from '@/api/client';

import type { RouteContext } from './routing';

export type ReceiptEvent =
  | { kind: 'account_deleted'; userId: string; profileIds: string[] }
  | { kind: 'profile_deleted'; profileId: string }
  | { kind: 'membership_ended' | 'profile_transferred'; profileId: string; userId: string };

export type Receipt = ReceiptEvent & { issuedAt: number };

/** Encoded like the server's, but not signed. */
export function issueReceipt({ state, responseHeaders }: RouteContext, event: ReceiptEvent): void {
  responseHeaders[RECEIPT_HEADER] = btoa(JSON.stringify({ ...event, issuedAt: state.getTime() }));
}

export function decodeReceipt(text: string): Receipt {
  return JSON.parse(atob(text));
}

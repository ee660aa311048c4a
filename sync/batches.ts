import { API_LIMITS } from '@/types/apiLimits';
import type { Change, Write } from '@/types/sync';

/** Far below the server's limit, so that a batch uploads within the timeout on a weak signal. */
export const MAX_BATCH_BYTE_COUNT = 256 * 1024;

const textEncoder = new TextEncoder();

function toWrite({ writeId, entity, profileId, id, updatedAt, data }: Change): Write {
  return { writeId, entity, profileId, id, updatedAt, data } as Write;
}

/** The longest prefix of `changes` that fits in one request. It has at least one write. */
export function takeBatch(changes: readonly Change[]): Write[] {
  const writes: Write[] = [];
  let byteCount = 0;
  for (const change of changes.slice(0, API_LIMITS.maxWritesPerBatch)) {
    const write = toWrite(change);
    byteCount += textEncoder.encode(JSON.stringify(write)).length;
    if (byteCount > MAX_BATCH_BYTE_COUNT && writes.length > 0) break;
    writes.push(write);
  }
  return writes;
}

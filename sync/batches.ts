import { getFiledDate } from '@/storage/changes';
import { API_LIMITS } from '@/types/apiLimits';
import type { Change, Write } from '@/types/sync';

/** Far below the server's limit, so that a batch uploads within the timeout on a weak signal. */
export const MAX_BATCH_BYTE_COUNT = 256 * 1024;

const textEncoder = new TextEncoder();

/** A version to upload, and the version that it replaces. */
export interface Upload {
  change: Change;
  baseWriteId: string | null;
}

export function toWrite({ change, baseWriteId }: Upload): Write {
  const { enteredBy: _enteredBy, ...version } = change;
  return { ...version, baseWriteId, filedOn: getFiledDate(change) } as Write;
}

/** The longest prefix of `uploads` that fits in one request. It has at least one. */
export function takeBatch<T extends Upload>(uploads: Iterable<T>): T[] {
  const batch: T[] = [];
  let byteCount = 0;
  for (const upload of uploads) {
    byteCount += textEncoder.encode(JSON.stringify(toWrite(upload))).length;
    if (byteCount > MAX_BATCH_BYTE_COUNT && batch.length > 0) break;
    if (batch.push(upload) === API_LIMITS.maxWritesPerBatch) break;
  }
  return batch;
}

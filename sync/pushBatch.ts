import { type ApiClient, getData } from '@/api/client';
import { ApiError, SERVER_ERROR_CODE } from '@/api/errors';
import type { Change, PushRequest, PushResponse, WriteResult } from '@/types/sync';

import { toWrite, type Upload } from './batches';

export interface PushOutcome<T extends Upload> extends Omit<PushResponse, 'results'> {
  /** For the first writes of the batch. The server leaves the rest when its answer grows large. */
  answers: (T & { result: WriteResult })[];
  /** Every version that the answers can confirm. */
  changes: Change[];
}

export async function pushBatch<T extends Upload>(
  api: ApiClient,
  batch: readonly T[],
  fields: Omit<PushRequest, 'writes'>,
): Promise<PushOutcome<T>> {
  const { results, ...response } = await getData(
    api.POST('/sync', { body: { ...fields, writes: batch.map(toWrite) } }),
  );
  const answers = batch.slice(0, Math.max(1, results.length)).map((upload, index) => {
    const result = results[index];
    // An unanswered write would be resent in a tight loop.
    if (result?.writeId !== upload.change.writeId) throw new ApiError(SERVER_ERROR_CODE, 200);
    return { ...upload, result };
  });
  const changes = answers.flatMap(({ change, result }) =>
    result.outcome === 'applied' ? change : (result.record ?? []),
  );
  return { ...response, answers, changes };
}

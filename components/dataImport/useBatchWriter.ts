import { useState } from 'react';

import { useActiveProfile } from '@/hooks/useProfiles';
import { useUserSession } from '@/hooks/useSession';
import { useStorageAction } from '@/hooks/useStorageAction';
import type { RecordEdit } from '@/types/records';
import { yieldToInterface } from '@/utils/yieldToInterface';

interface BatchWriter {
  /** The share of the batches that is stored; null while none are being saved. */
  savedFraction: number | null;
  /** Resolves to how many batches are stored. It stops at a failure, and shows the error. */
  saveBatches(batches: readonly RecordEdit[][]): Promise<number>;
}

/** Saving continues, into the same profile, if the screen closes. */
export function useBatchWriter(): BatchWriter {
  const session = useUserSession();
  const { id: profileId } = useActiveProfile();
  const runStorageAction = useStorageAction();
  const [savedFraction, setSavedFraction] = useState<number | null>(null);

  async function saveBatches(batches: readonly RecordEdit[][]): Promise<number> {
    let savedCount = 0;
    for (const batch of batches) {
      setSavedFraction(savedCount / batches.length);
      await yieldToInterface();
      if (!(await runStorageAction(session.saveEdits(profileId, batch)))) break;
      savedCount += 1;
    }
    setSavedFraction(null);
    return savedCount;
  }

  return { savedFraction, saveBatches };
}

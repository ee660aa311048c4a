import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';
import type { Collection } from '@/storage/partitionKeys';
import type { DateSpan } from '@/types/dates';
import type { EntityName } from '@/types/records';

/** Starts loading the stored records of `entities` in `span`, or of every date without one. */
export function useProfilesHistoryRequest(
  profileIds: readonly string[],
  entities: readonly EntityName[],
  span?: DateSpan,
): void {
  const session = useStore(useStores().session, (state) => state.session);
  const collections = profileIds.flatMap((profileId) =>
    entities.map((entity) => ({ profileId, entity })),
  );
  // Callers pass literals, which are new objects on every render.
  const requestJson = JSON.stringify({ collections, span });

  useEffect(() => {
    const request: { collections: Collection[]; span?: DateSpan } = JSON.parse(requestJson);
    for (const collection of request.collections) {
      session?.requestHistory(collection, request.span);
    }
  }, [session, requestJson]);
}

/** The same for the active profile, whose ID it returns. */
export function useHistoryRequest(
  entities: readonly EntityName[],
  span?: DateSpan,
): string | undefined {
  const profileId = useStore(useStores().data, (state) => state.activeProfile?.id);
  useProfilesHistoryRequest(profileId ? [profileId] : [], entities, span);
  return profileId;
}

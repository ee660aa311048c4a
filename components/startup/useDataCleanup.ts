import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Stores } from '@/stores/createStores';
import type { DocumentService } from '@/types/documents';

/** Drops cached responses and exported files when the user can no longer see their source. */
export function useDataCleanup(
  { session, events }: Stores,
  queryClient: QueryClient,
  documents: DocumentService,
): void {
  // Not sooner: the app that received a shared file may read it after the share sheet has closed.
  useEffect(() => void documents.deleteTemporaryDocuments(), [documents]);

  useEffect(() => {
    const unsubscribeFunctions = [
      session.subscribe((state, previousState) => {
        if (state.session !== previousState.session) queryClient.clear();
      }),
      events.signedOut.subscribe(() => void documents.deleteAllDocuments()),
      events.profilePurged.subscribe(
        (profileId) => void documents.deleteProfileDocuments(profileId),
      ),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [session, events, queryClient, documents]);
}

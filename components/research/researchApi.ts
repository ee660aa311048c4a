import type { UseQueryOptions } from '@tanstack/react-query';

import { type ApiClient, getData } from '@/api/client';
import {
  type CategoryPreview,
  type Consent,
  type ConsentChange,
  setCategory,
} from '@/domain/research/consent';

/** The prefix of every research query of the profile. */
export function getResearchKey(profileId: string): string[] {
  return ['research', profileId];
}

function fetchConsent(api: ApiClient, profileId: string): Promise<Consent> {
  return getData(api.GET('/research/consent', { params: { query: { profileId } } }));
}

export function getConsentQuery(api: ApiClient, profileId: string): UseQueryOptions<Consent> {
  return {
    queryKey: [...getResearchKey(profileId), 'consent'],
    queryFn: () => fetchConsent(api, profileId),
  };
}

export function getPreviewQuery(
  api: ApiClient,
  profileId: string,
): UseQueryOptions<CategoryPreview[]> {
  return {
    queryKey: [...getResearchKey(profileId), 'preview'],
    queryFn: () => getData(api.GET('/research/preview', { params: { query: { profileId } } })),
  };
}

export async function sendConsentChange(
  api: ApiClient,
  profileId: string,
  change: ConsentChange,
): Promise<Consent> {
  const params = { query: { profileId } };
  switch (change.kind) {
    case 'deleteData':
      return getData(api.DELETE('/research/data', { params }));
    case 'withdraw':
      return getData(api.PUT('/research/consent', { params, body: { status: 'withdrawn' } }));
    case 'consent': {
      const body = { status: 'active', categories: change.categories, isConfirmed: true } as const;
      return getData(api.PUT('/research/consent', { params, body }));
    }
    case 'addCategory':
    case 'removeCategory': {
      // A cached list could switch a category back on that another phone has switched off.
      const consent = await fetchConsent(api, profileId);
      const isSelected = change.kind === 'addCategory';
      const categories = setCategory(consent.categories, change.category, isSelected);
      const body = { status: 'active', categories, isConfirmed: false } as const;
      return getData(api.PUT('/research/consent', { params, body }));
    }
  }
}

/** Resolves to the number of entries that the server added to the dataset. */
export async function contributeEntries(api: ApiClient, profileId: string): Promise<number> {
  const { addedCount, hasMore } = await getData(
    api.POST('/research/contribute', { params: { query: { profileId } } }),
  );
  return hasMore ? addedCount + (await contributeEntries(api, profileId)) : addedCount;
}

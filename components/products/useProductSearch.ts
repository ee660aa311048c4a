import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { getData } from '@/api/client';
import type { Product } from '@/domain/products/productFood';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocalState } from '@/hooks/useLocalState';
import { useApi } from '@/hooks/useSession';
import type { LocalStateDefinition } from '@/storage/localState';
import { API_LIMITS } from '@/types/apiLimits';

const MIN_QUERY_LENGTH = 3;
const STALE_TIME_MS = 5 * 60_000;
const NO_PRODUCTS: readonly Product[] = [];

/** Remembered so that a server without a catalog shows no offline notice for it. */
const IS_CATALOG_EMPTY: LocalStateDefinition<boolean> = {
  name: 'isCatalogEmpty',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
};

export interface ProductSearch {
  status: 'hidden' | 'loading' | 'offline' | 'loaded';
  /** Never those of an earlier query. */
  products: readonly Product[];
  retry(): unknown;
}

export function useProductSearch(text: string): ProductSearch {
  const api = useApi();
  const [wasCatalogEmpty, updateIsCatalogEmpty] = useLocalState(IS_CATALOG_EMPTY);
  const query = text.trim().slice(0, API_LIMITS.maxNameLength);
  const isSettled = useDebouncedValue(query) === query;
  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const { data, isError, refetch } = useQuery({
    queryKey: ['products', query],
    queryFn: ({ signal }) =>
      getData(api.GET('/products', { params: { query: { query } }, signal })),
    enabled: isSearchable && isSettled,
    staleTime: STALE_TIME_MS,
  });

  const isCatalogEmpty = data?.isCatalogEmpty ?? wasCatalogEmpty;
  useEffect(() => {
    if (isCatalogEmpty !== wasCatalogEmpty) void updateIsCatalogEmpty(() => isCatalogEmpty);
  }, [isCatalogEmpty, wasCatalogEmpty, updateIsCatalogEmpty]);

  function getStatus(): ProductSearch['status'] {
    if (!isSearchable || isCatalogEmpty) return 'hidden';
    if (data) return 'loaded';
    return isError ? 'offline' : 'loading';
  }

  return { status: getStatus(), products: data?.products ?? NO_PRODUCTS, retry: refetch };
}

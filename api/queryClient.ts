import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

export function createQueryClient(onUnexpectedError: (error: Error) => void): QueryClient {
  // A request that fails shows its offline state at once, with a button to try again.
  const options = { networkMode: 'always', retry: false } as const;

  function onError(error: Error): void {
    if (!(error instanceof ApiError)) onUnexpectedError(error);
  }

  return new QueryClient({
    defaultOptions: { queries: options, mutations: options },
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
  });
}

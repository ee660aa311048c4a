import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // A request that fails shows its offline state at once, with a button to try again.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

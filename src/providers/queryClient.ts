import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 5 * 60_000;

/** A failure shows at once with Retry, so nothing is retried or paused automatically. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

import { QueryClient } from '@tanstack/react-query';
import { HOUR_MS } from '../domain/durations.js';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Screens offer Retry, and the connectivity service says what is offline.
      queries: { retry: false, networkMode: 'always', staleTime: HOUR_MS },
    },
  });
}

import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Listeners keep the data fresh, and the live query store shares records by id.
        staleTime: Infinity,
        gcTime: Infinity,
        structuralSharing: false,
        retry: false,
      },
      // An offline action fails at once with its own message; it must not wait for a connection.
      mutations: { networkMode: 'always' },
    },
  });
}
